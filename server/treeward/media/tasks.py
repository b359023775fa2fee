from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.database import open_transaction
from treeward.jobs import celery_app
from treeward.media.models import KEY_LENGTH, Media
from treeward.media.service import UNATTACHED_MEDIA_LIFETIME, delete_unattached_media
from treeward.media.storage import delete_media_files, list_media_directories


def delete_orphaned_files(session: Session) -> None:
    """A process that dies between writing a file and committing leaves a file without a row."""
    expiry_timestamp = (get_current_time() - UNATTACHED_MEDIA_LIFETIME).timestamp()
    for directory in list_media_directories():
        old_keys = {
            path.name[:KEY_LENGTH]
            for path in directory.iterdir()
            if path.stat().st_mtime < expiry_timestamp
        }
        stored_keys = session.scalars(select(Media.key).where(Media.key.startswith(directory.name)))
        for key in old_keys.difference(stored_keys):
            delete_media_files(key)


@celery_app.task
def clean_up_media() -> None:
    with open_transaction() as session:
        delete_unattached_media(session)
        delete_orphaned_files(session)
