from fastapi import APIRouter

from treeward.atlas import service
from treeward.atlas.schemas import WasteAtlas
from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession

router = APIRouter(tags=["atlas"])


@router.get("/atlas")
def get_waste_atlas(session: DatabaseSession, user: CurrentUser) -> WasteAtlas:
    """List every waste kind, with the time at which the caller first sorted it correctly."""
    return service.get_atlas(session, user.id)
