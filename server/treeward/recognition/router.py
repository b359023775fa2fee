from functools import partial
from typing import Annotated

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Form, Request, UploadFile
from sqlalchemy.orm import Session

from treeward.auth.dependencies import BearerToken
from treeward.auth.sessions import authenticate_token
from treeward.dependencies import run_in_transaction
from treeward.errors import InvalidInputError
from treeward.geography import Latitude, Longitude, Position
from treeward.media.photos import MAX_PHOTO_BYTES, RECOGNITION_SIZE_PIXELS, decode_photo
from treeward.media.router import MULTIPART_OVERHEAD_BYTES
from treeward.rate_limits import enforce_rate_limit
from treeward.recognition.location_prior import Neighbour
from treeward.recognition.schemas import Recognition
from treeward.recognition.service import list_neighbours, load_recogniser

MAX_PHOTO_COUNT = 3
RECOGNITION_LIMIT_PER_USER = "2000/hour"

# Further recognitions wait without a worker thread, so that they cannot stall other routes.
inference_limiter = CapacityLimiter(2)

router = APIRouter(prefix="/scans", tags=["recognition"])


def parse_position(lat: float | None, lng: float | None) -> Position | None:
    if lat is None and lng is None:
        return None
    if lat is None or lng is None:
        raise InvalidInputError("INVALID_REQUEST", "lat and lng must be sent together.")
    return Position(lat=lat, lng=lng)


def authorise_and_list_neighbours(
    session: Session, token: str, position: Position | None
) -> list[Neighbour]:
    user = authenticate_token(session, token)
    enforce_rate_limit(RECOGNITION_LIMIT_PER_USER, "recognition", str(user.id))
    return list_neighbours(session, position)


def recognise_uploads(uploads: list[UploadFile], neighbours: list[Neighbour]) -> Recognition:
    images = [decode_photo(upload.file.read(), RECOGNITION_SIZE_PIXELS) for upload in uploads]
    return load_recogniser().recognise_images(images, neighbours)


@router.post(
    "/recognise",
    max_body_size=MAX_PHOTO_COUNT * (MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES),
    form_limits={"max_files": MAX_PHOTO_COUNT},
)
async def recognise_scan(
    request: Request,
    token: BearerToken,
    file: list[UploadFile],
    lat: Annotated[Latitude | None, Form()] = None,
    lng: Annotated[Longitude | None, Form()] = None,
) -> Recognition:
    """Suggest species for one to three photos of one tree. The photos are not stored."""
    position = parse_position(lat, lng)
    neighbours = await run_in_transaction(
        request, partial(authorise_and_list_neighbours, token=token, position=position)
    )
    return await to_thread.run_sync(recognise_uploads, file, neighbours, limiter=inference_limiter)
