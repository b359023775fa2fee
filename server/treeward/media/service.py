import hashlib
import secrets
from datetime import timedelta
from functools import partial

from anyio import from_thread
from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.database import acquire_advisory_lock, run_after_commit
from treeward.errors import InvalidInputError, NotFoundError
from treeward.media import photos
from treeward.media.audio import measure_audio_duration
from treeward.media.models import Media, MediaKind
from treeward.media.storage import Variant, delete_media_files, write_media_files
from treeward.users.models import User

UNATTACHED_MEDIA_LIFETIME = timedelta(days=7)


def store_media(session: Session, owner: User, content: bytes) -> Media:
    """The same bytes from the same owner return the same media until it is attached.

    Call it from a request thread: the files are written on the event loop.
    """
    content_hash = hashlib.sha256(content).hexdigest()
    acquire_advisory_lock(session, f"media:{owner.id}:{content_hash}")
    existing_media = session.scalar(
        select(Media).where(
            Media.owner_id == owner.id, Media.content_hash == content_hash, ~Media.is_attached
        )
    )
    if existing_media is not None:
        return existing_media

    media = Media(key=secrets.token_hex(16), owner_id=owner.id, content_hash=content_hash)
    try:
        image = photos.decode_photo(content)
    except photos.UnsupportedFormatError:
        media.kind = MediaKind.AUDIO
        media.duration_seconds = measure_audio_duration(content)
        files = {Variant.AUDIO: content}
    else:
        media.kind = MediaKind.PHOTO
        files = {
            Variant.PHOTO: photos.encode_jpeg(image, photos.FULL_SIZE_PIXELS),
            Variant.THUMBNAIL: photos.encode_jpeg(image, photos.THUMBNAIL_SIZE_PIXELS),
        }
    from_thread.run(write_media_files, media.key, files)
    session.add(media)
    return media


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
