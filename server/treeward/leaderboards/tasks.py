from treeward.database import open_transaction
from treeward.jobs import celery_app
from treeward.leaderboards.tallies import compact_tallies


@celery_app.task
def compact_point_tallies() -> None:
    with open_transaction() as session:
        compact_tallies(session)
