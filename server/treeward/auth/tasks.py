from treeward.auth.codes import delete_expired_codes
from treeward.auth.sessions import delete_expired_sessions
from treeward.database import open_transaction
from treeward.jobs import celery_app


@celery_app.task
def delete_expired_credentials() -> None:
    with open_transaction() as session:
        delete_expired_codes(session)
        delete_expired_sessions(session)
