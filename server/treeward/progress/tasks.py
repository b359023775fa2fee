from datetime import timedelta

from treeward.clock import get_current_day
from treeward.database import open_transaction
from treeward.jobs import celery_app
from treeward.progress.missions import store_badges
from treeward.progress.oasis import grant_due_trees


@celery_app.task
def grant_rainforest_trees() -> None:
    with open_transaction() as session:
        grant_due_trees(session)


@celery_app.task
def store_mission_badges() -> None:
    month = get_current_day().replace(day=1)
    previous_month = (month - timedelta(days=1)).replace(day=1)
    with open_transaction() as session:
        store_badges(session, previous_month)
        store_badges(session, month)
