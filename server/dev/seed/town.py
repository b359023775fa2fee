"""The state and the helpers that the seed modules share."""

import json
import math
import secrets
from dataclasses import dataclass, field
from datetime import timedelta
from functools import cache
from pathlib import Path
from random import Random
from typing import Any

import time_machine
from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.geography import Position
from treeward.map.bounds import METRES_PER_DEGREE
from treeward.media.models import Media, MediaKind
from treeward.media.photos import THUMBNAIL_SIZE_PIXELS, decode_photo, encode_jpeg
from treeward.media.storage import Variant, get_media_path
from treeward.trees.models import Tree
from treeward.users.models import User

ASSET_DIRECTORY = Path(__file__).parents[1] / "assets"
# The development map draws the same streets and parks.
TOWN_PLAN_PATH = Path(__file__).parents[3] / "dev" / "map" / "town.json"


@dataclass
class Town:
    random: Random = field(default_factory=lambda: Random(2027))
    # By display name. "Maya" is the ranger login and "Lena" the moderator login.
    users: dict[str, User] = field(default_factory=dict)
    # The trees that users scanned, nearest to the centre first.
    trees: list[Tree] = field(default_factory=list)


@cache
def load_town_plan() -> dict[str, Any]:
    plan: dict[str, Any] = json.loads(TOWN_PLAN_PATH.read_text(encoding="utf-8"))
    return plan


def convert_to_position(east_metres: float, north_metres: float) -> Position:
    centre = load_town_plan()["centre"]
    metres_per_lng_degree = METRES_PER_DEGREE * math.cos(math.radians(centre["lat"]))
    return Position(
        lat=round(centre["lat"] + north_metres / METRES_PER_DEGREE, 7),
        lng=round(centre["lng"] + east_metres / metres_per_lng_degree, 7),
    )


def travel_back(days: float) -> time_machine.travel:
    """A context manager under which the real services write history."""
    return time_machine.travel(get_current_time() - timedelta(days=days))


@cache
def load_photo_files(asset_name: str) -> dict[Variant, bytes]:
    content = (ASSET_DIRECTORY / asset_name).read_bytes()
    thumbnail = encode_jpeg(decode_photo(content), THUMBNAIL_SIZE_PIXELS)
    return {Variant.PHOTO: content, Variant.THUMBNAIL: thumbnail}


def store_files(session: Session, media: Media, files: dict[Variant, bytes]) -> str:
    """Store an unattached upload. Its hash is random, so that a reused drawing earns EIT."""
    media.key = secrets.token_hex(16)
    media.content_hash = secrets.token_hex(32)
    for variant, content in files.items():
        path = get_media_path(media.key, variant)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
    session.add(media)
    return media.key


def store_photo(session: Session, owner: User, asset_name: str) -> str:
    media = Media(kind=MediaKind.PHOTO, owner_id=owner.id)
    return store_files(session, media, load_photo_files(asset_name))
