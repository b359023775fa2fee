from treeward.database import open_transaction
from treeward.jobs import celery_app
from treeward.map.clusters import apply_count_changes


@celery_app.task
def update_map_cells() -> None:
    with open_transaction() as session:
        apply_count_changes(session)
