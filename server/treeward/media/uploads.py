"""Converts an uploaded file and records it as unattached media."""

import hashlib
import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.database import acquire_advisory_lock
from treeward.media import photos
from treeward.media.audio import measure_audio_duration
from treeward.media.models import KEY_LENGTH, Media, MediaKind
from treeward.media.storage import Variant, delete_media_files


def convert_upload(owner_id: UUID, content: bytes) -> tuple[Media, dict[Variant, bytes]]:
    """Return an unsaved row and the contents of its files."""
    media = Media(
        key=secrets.token_hex(KEY_LENGTH // 2),
        owner_id=owner_id,
        content_hash=hashlib.sha256(content).hexdigest(),
    )
    try:
        image = photos.decode_photo(content)
    except photos.UnsupportedFormatError:
        media.kind = MediaKind.AUDIO
        media.duration_seconds = measure_audio_duration(content)
        return media, {Variant.AUDIO: content}
    media.kind = MediaKind.PHOTO
    return media, {
        Variant.PHOTO: photos.encode_jpeg(image, photos.FULL_SIZE_PIXELS),
        Variant.THUMBNAIL: photos.encode_jpeg(image, photos.THUMBNAIL_SIZE_PIXELS),
    }


def record_upload(session: Session, media: Media) -> Media:
    """The same bytes from the same owner return the same media until it is attached."""
    acquire_advisory_lock(session, f"media:{media.owner_id}:{media.content_hash}")
    earlier_media = session.scalar(
        select(Media).filter_by(
            owner_id=media.owner_id, content_hash=media.content_hash, is_attached=False
        )
    )
    if earlier_media is not None:
        delete_media_files(media.key)
        return earlier_media
    session.add(media)
    return media
