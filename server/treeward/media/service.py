from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.database import run_after_commit
from treeward.errors import InvalidInputError, NotFoundError
from treeward.media.models import Media, MediaKind
from treeward.media.storage import delete_media_files
from treeward.users.models import User

UNATTACHED_MEDIA_LIFETIME = timedelta(days=7)


def attach_media(session: Session, owner: User, key: str, kind: MediaKind) -> Media:
    """Claim an upload for one item."""
    media = session.scalar(
        update(Media)
        .where(Media.key == key, Media.owner_id == owner.id, Media.kind == kind, ~Media.is_attached)
        .values(is_attached=True)
        .returning(Media)
    )
    if media is None:
        raise InvalidInputError(
            "MEDIA_KEY_UNAVAILABLE", f"The key is not an unattached {kind} of this user."
        )
    return media


def get_visible_media_or_raise(session: Session, key: str, viewer: User | None) -> Media:
    media = session.get(Media, key)
    if media is not None and (
        media.is_public
        or (viewer is not None and (viewer.is_moderator or viewer.id == media.owner_id))
    ):
        return media
    raise NotFoundError("MEDIA_NOT_FOUND", "No media has this key.")


def set_media_visibility(session: Session, key: str | None, *, is_public: bool) -> None:
    if key is not None:
        session.execute(update(Media).where(Media.key == key).values(is_public=is_public))


def delete_media_where(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Delete the rows now and the files after the commit."""
    for key in session.scalars(delete(Media).where(*conditions).returning(Media.key)):
        run_after_commit(session, partial(delete_media_files, key))


def delete_media(session: Session, key: str | None) -> None:
    if key is not None:
        delete_media_where(session, Media.key == key)


def delete_unattached_media(session: Session) -> None:
    expiry_time = get_current_time() - UNATTACHED_MEDIA_LIFETIME
    delete_media_where(session, ~Media.is_attached, Media.created_at < expiry_time)
