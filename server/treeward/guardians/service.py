"""Both functions need a locked tree, so that simultaneous requests have exactly one effect."""

from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.errors import ConflictError, ForbiddenError
from treeward.trees.models import Tree
from treeward.trees.service import publish_tree, require_active_tree
from treeward.users.models import User


def assign_guardian(session: Session, tree: Tree, user: User) -> None:
    if tree.guardian_id == user.id:
        return
    if tree.guardian_id is not None:
        raise ConflictError("ALREADY_GUARDED", "Already guarded")
    require_active_tree(tree)
    tree.guardian_id = user.id
    tree.guarded_since = get_current_time()
    publish_tree(session, tree)


def release_guardian(session: Session, tree: Tree, user: User) -> None:
    if tree.guardian_id is None:
        return
    if tree.guardian_id != user.id:
        raise ForbiddenError("NOT_GUARDIAN", "Only the guardian can release a tree.")
    tree.guardian_id = tree.guarded_since = None
    publish_tree(session, tree)
