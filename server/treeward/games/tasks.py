from treeward.database import open_transaction
from treeward.games.payout import list_unpaid_days, pay_day
from treeward.games.runs import delete_abandoned_runs
from treeward.jobs import celery_app


@celery_app.task
def pay_unpaid_days() -> None:
    with open_transaction() as session:
        unpaid_days = list_unpaid_days(session)
    for day in unpaid_days:
        with open_transaction() as session:
            pay_day(session, day)


@celery_app.task
def clean_up_runs() -> None:
    with open_transaction() as session:
        delete_abandoned_runs(session)
