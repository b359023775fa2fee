from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.trees.service import get_tree_or_raise
from treeward.votes import service
from treeward.votes.schemas import TreeOfTheDay, VoteDetail, VoteRequest

router = APIRouter(tags=["votes"])


@router.post("/votes")
def cast_vote(request: VoteRequest, user: CurrentUser, session: DatabaseSession) -> VoteDetail:
    tree = get_tree_or_raise(session, request.tree_id, user, for_update=True)
    return service.cast_vote(session, tree, user)


@router.get("/tree-of-the-day")
def get_tree_of_the_day(user: CurrentUser, session: DatabaseSession) -> TreeOfTheDay:
    return service.build_tree_of_the_day(session, user)
