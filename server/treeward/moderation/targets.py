"""The operations of moderation, dispatched to the domain of each item type."""

from uuid import UUID

from sqlalchemy.orm import Session

from treeward.items.models import ItemType, UserItem
from treeward.items.service import delete_item, get_item_or_raise
from treeward.media.service import set_media_visibility
from treeward.plantings.models import Planting
from treeward.plantings.service import publish_planting, remove_planting
from treeward.posts.models import Post
from treeward.reports.models import Report
from treeward.reports.service import publish_report, remove_report
from treeward.stories.models import Story
from treeward.trees.models import Tree
from treeward.trees.service import get_tree_or_raise, publish_tree, remove_tree
from treeward.users.models import User

Target = Tree | UserItem

USER_ITEM_MODELS: dict[ItemType, type[UserItem]] = {
    model.item_type: model for model in (Report, Planting, Post, Story)
}


def lock_target(session: Session, item_type: ItemType, item_id: UUID, viewer: User) -> Target:
    if item_type is ItemType.TREE:
        return get_tree_or_raise(session, item_id, viewer, for_update=True)
    return get_item_or_raise(session, USER_ITEM_MODELS[item_type], item_id, viewer, for_update=True)


def set_target_visibility(session: Session, target: Target, *, is_hidden: bool) -> None:
    target.is_hidden = is_hidden
    set_media_visibility(session, target.media_key, is_public=target.is_public)
    match target:
        case Tree():
            publish_tree(session, target)
        case Report():
            publish_report(session, target)
        case Planting():
            publish_planting(session, target)


def remove_target(session: Session, target: Target) -> None:
    match target:
        case Tree():
            remove_tree(session, target)
        case Report():
            remove_report(session, target)
        case Planting():
            remove_planting(session, target)
        case _:
            delete_item(session, target)
