from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.leaderboards.schemas import Leaderboard, Scope
from treeward.leaderboards.service import get_area_leaderboard

router = APIRouter(tags=["leaderboards"])


@router.get("/leaderboards/{scope}")
def get_leaderboard(scope: Scope, user: CurrentUser, session: DatabaseSession) -> Leaderboard:
    return get_area_leaderboard(session, user, scope)
