from typing import Annotated, Literal

from fastapi import APIRouter, Query

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.geography import Position
from treeward.map.bounds import parse_bounds
from treeward.map.clusters import PinFilter
from treeward.map.models import PinType
from treeward.map.schemas import MapContents, NearbyMission
from treeward.map.service import get_map_contents, list_nearby_missions
from treeward.pagination import ItemList
from treeward.schemas import StorableText

router = APIRouter(prefix="/map", tags=["map"])


@router.get("")
def get_map(
    _user: CurrentUser,
    session: DatabaseSession,
    bbox: Annotated[str, Query(max_length=200, examples=["16.36,48.19,16.38,48.21"])],
    types: Annotated[list[PinType | Literal[""]] | None, Query(alias="type")] = None,
    species: Annotated[StorableText, Query(max_length=100, description="A taxon ID.")] = "",
) -> MapContents:
    """At most 300 entries, which account for every item in the box. An empty filter is ignored."""
    pin_filter = PinFilter(
        types=[pin_type for pin_type in types or [] if pin_type != ""] or list(PinType),
        species_taxon_id=species or None,
    )
    return get_map_contents(session, parse_bounds(bbox), pin_filter)


@router.get("/missions")
def list_missions(
    position: Annotated[Position, Query()], _user: CurrentUser, session: DatabaseSession
) -> ItemList[NearbyMission]:
    return ItemList(items=list_nearby_missions(session, position))
