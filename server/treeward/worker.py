"""The worker and the scheduler: `celery -A treeward.worker worker --beat`."""

from datetime import timedelta

from celery.schedules import crontab

from treeward.discovery import import_domain_modules
from treeward.jobs import celery_app as app

import_domain_modules("models")
import_domain_modules("tasks")

# Every task derives its work from the database, so it is safe to run twice and its next run
# catches up after downtime.
SCHEDULES = {
    "treeward.map.tasks.update_map_cells": timedelta(seconds=30),
    "treeward.leaderboards.tasks.compact_point_tallies": timedelta(minutes=1),
    "treeward.trees.tasks.requeue_overdue_recognitions": timedelta(minutes=1),
    "treeward.friends.tasks.refresh_boost_slots": crontab(minute="1"),
    "treeward.progress.tasks.grant_rainforest_trees": crontab(minute="2"),
    "treeward.progress.tasks.store_mission_badges": crontab(minute="*/15"),
    # The run at 00:05 pays the previous day; the others catch up after downtime.
    "treeward.games.tasks.pay_unpaid_days": crontab(minute="5"),
    "treeward.games.tasks.clean_up_runs": crontab(hour="3", minute="45"),
    "treeward.reports.tasks.expire_resolved_reports": crontab(minute="10"),
    "treeward.auth.tasks.delete_expired_credentials": crontab(minute="20"),
    "treeward.media.tasks.clean_up_media": crontab(hour="3", minute="30"),
}

app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in SCHEDULES.items()
}
