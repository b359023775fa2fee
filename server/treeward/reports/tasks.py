from treeward.database import open_transaction
from treeward.jobs import celery_app
from treeward.reports.service import remove_expired_pins


@celery_app.task
def expire_resolved_reports() -> None:
    with open_transaction() as session:
        remove_expired_pins(session)
