from typing import Annotated

from fastapi import APIRouter, Depends, Response, UploadFile
from fastapi.responses import FileResponse

from treeward.auth.dependencies import CurrentUser, OptionalUser
from treeward.dependencies import DatabaseSession
from treeward.media.models import Media, MediaKind
from treeward.media.photos import MAX_PHOTO_BYTES
from treeward.media.schemas import AudioUpload, MediaKey, PhotoUpload
from treeward.media.service import get_visible_media_or_raise, store_media
from treeward.media.storage import Variant, get_existing_path_or_raise, read_media_file
from treeward.rate_limits import enforce_rate_limit

MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_LIMIT_PER_USER = "1000/hour"
# "private" keeps shared caches from serving the media of an item that is later removed.
MEDIA_HEADERS = {"Cache-Control": "private, max-age=86400", "X-Content-Type-Options": "nosniff"}

router = APIRouter(prefix="/media", tags=["media"])


@router.post(
    "", max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES, form_limits={"max_files": 1}
)
def upload_media(
    file: UploadFile, user: CurrentUser, session: DatabaseSession
) -> PhotoUpload | AudioUpload:
    enforce_rate_limit(UPLOAD_LIMIT_PER_USER, "upload", str(user.id))
    media = store_media(session, user, file.file.read())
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
