from uuid import UUID

from fastapi import APIRouter

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.guardians.service import assign_guardian, release_guardian
from treeward.trees.details import build_tree_detail
from treeward.trees.schemas import TreeDetail
from treeward.trees.service import get_tree_or_raise

router = APIRouter(prefix="/trees/{tree_id}/guardian", tags=["guardians"])


@router.put("")
def protect_tree(tree_id: UUID, user: CurrentUser, session: DatabaseSession) -> TreeDetail:
    tree = get_tree_or_raise(session, tree_id, user, for_update=True)
    assign_guardian(session, tree, user)
    return build_tree_detail(session, tree, user)


@router.delete("")
def release_tree(tree_id: UUID, user: CurrentUser, session: DatabaseSession) -> TreeDetail:
    tree = get_tree_or_raise(session, tree_id, user, for_update=True)
    release_guardian(session, tree, user)
    return build_tree_detail(session, tree, user)
