from treeward.database import open_transaction
from treeward.friends.boost import refresh_slots
from treeward.jobs import celery_app


@celery_app.task
def refresh_boost_slots() -> None:
    """An award raises a slot at once; this task lowers it as active days leave the window."""
    with open_transaction() as session:
        refresh_slots(session)
