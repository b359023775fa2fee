from typing import Annotated, Literal

from fastapi import APIRouter, Query, Request
from sqlalchemy.orm import Session

from treeward.auth.dependencies import BearerToken, CurrentUser
from treeward.auth.sessions import authenticate_token
from treeward.dependencies import DatabaseSession, run_in_transaction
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
async def get_map(
    request: Request,
    token: BearerToken,
    bbox: Annotated[str, Query(max_length=200, examples=["16.36,48.19,16.38,48.21"])],
    types: Annotated[list[PinType | Literal[""]] | None, Query(alias="type")] = None,
    species: Annotated[StorableText, Query(max_length=100, description="A taxon ID.")] = "",
) -> MapContents:
    """At most 300 entries, which account for every item in the box. An empty filter is ignored."""
    pin_filter = PinFilter(
        types=[pin_type for pin_type in types or [] if pin_type != ""] or list(PinType),
        species_taxon_id=species or None,
    )

    def read_map(session: Session) -> MapContents:
        authenticate_token(session, token)
        return get_map_contents(session, parse_bounds(bbox), pin_filter)

    # This is the busiest route. The usual dependencies would switch threads five times, not once.
    return await run_in_transaction(request, read_map)


@router.get("/missions")
def list_missions(
    position: Annotated[Position, Query()], _user: CurrentUser, session: DatabaseSession
) -> ItemList[NearbyMission]:
    return ItemList(items=list_nearby_missions(session, position))
