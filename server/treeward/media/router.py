from functools import partial
from typing import Annotated
from uuid import UUID

from anyio import CapacityLimiter
from fastapi import APIRouter, Depends, Request, Response, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from treeward.auth.dependencies import BearerToken, OptionalUser
from treeward.auth.sessions import authenticate_token
from treeward.dependencies import DatabaseSession, run_in_transaction
from treeward.media.models import Media, MediaKind
from treeward.media.photos import MAX_PHOTO_BYTES
from treeward.media.schemas import AudioUpload, MediaKey, PhotoUpload
from treeward.media.service import get_visible_media_or_raise
from treeward.media.storage import (
    Variant,
    get_existing_path_or_raise,
    read_media_file,
    write_media_files,
)
from treeward.media.uploads import convert_upload, record_upload
from treeward.rate_limits import enforce_rate_limit

MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_LIMIT_PER_USER = "1000/hour"
# "private" keeps shared caches from serving the media of an item that is later removed.
MEDIA_HEADERS = {"Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff"}

# Further uploads wait on disk, without a thread.
conversion_limiter = CapacityLimiter(4)

router = APIRouter(prefix="/media", tags=["media"])


def authorise_upload(session: Session, token: str) -> UUID:
    user = authenticate_token(session, token)
    enforce_rate_limit(UPLOAD_LIMIT_PER_USER, "upload", str(user.id))
    return user.id


@router.post(
    "", max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES, form_limits={"max_files": 1}
)
async def upload_media(
    file: UploadFile, token: BearerToken, request: Request
) -> PhotoUpload | AudioUpload:
    # Two short transactions, so that a burst of uploads cannot hold every database connection.
    owner_id = await run_in_transaction(request, partial(authorise_upload, token=token))
    async with conversion_limiter:
        new_media, files = await run_in_threadpool(convert_upload, owner_id, await file.read())
    await write_media_files(new_media.key, files)
    media = await run_in_transaction(request, partial(record_upload, media=new_media))
    if media.kind is MediaKind.AUDIO:
        return AudioUpload(audio_key=media.key)
    return PhotoUpload(photo_key=media.key)


def get_requested_media(key: MediaKey, viewer: OptionalUser, session: DatabaseSession) -> Media:
    return get_visible_media_or_raise(session, key, viewer)


RequestedMedia = Annotated[Media, Depends(get_requested_media)]


async def create_photo_response(key: str, variant: Variant) -> Response:
    content = await read_media_file(key, variant)
    return Response(content, media_type="image/jpeg", headers=MEDIA_HEADERS)


@router.get("/{key}", response_class=Response)
async def get_media(media: RequestedMedia) -> Response:
    if media.kind is MediaKind.AUDIO:
        # Native audio players need the range requests that FileResponse implements.
        path = await get_existing_path_or_raise(media.key, Variant.AUDIO)
        return FileResponse(path, media_type="audio/mp4", headers=MEDIA_HEADERS)
    return await create_photo_response(media.key, Variant.PHOTO)


@router.get("/{key}/thumbnail", response_class=Response)
async def get_thumbnail(media: RequestedMedia) -> Response:
    return await create_photo_response(media.key, Variant.THUMBNAIL)
