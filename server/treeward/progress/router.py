from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.pagination import ItemList, Page
from treeward.progress.rainforest import RainforestCursor, fetch_member_page
from treeward.progress.scans import list_found_species
from treeward.progress.schemas import FoundSpecies, Progress, RainforestMember
from treeward.progress.service import describe_progress

router = APIRouter(tags=["progress"])


@router.get("/me/progress")
def get_progress(user: CurrentUser, session: DatabaseSession) -> Progress:
    return describe_progress(session, user)


@router.get("/me/species")
def list_own_species(user: CurrentUser, session: DatabaseSession) -> ItemList[FoundSpecies]:
    return ItemList(items=list_found_species(session, user.id))


@router.get("/rainforest")
def list_rainforest_members(
    _user: CurrentUser, session: DatabaseSession, cursor: RainforestCursor = None
) -> Page[RainforestMember]:
    return fetch_member_page(session, cursor)
