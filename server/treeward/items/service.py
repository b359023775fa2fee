"""Visibility, idempotent upload and deletion of a `UserItem`."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import Session

from treeward.database import acquire_advisory_lock
from treeward.errors import ConflictError, ForbiddenError, GoneError, NotFoundError
from treeward.items.models import ItemType, Tombstone, UserItem
from treeward.media.service import delete_media
from treeward.users.models import User

Item = TypeVar("Item", bound=UserItem)


class ItemRemovedError(GoneError):
    def __init__(self, item_type: ItemType) -> None:
        super().__init__(f"{item_type.name}_REMOVED", f"The {item_type} was deleted.")


class ItemNotFoundError(NotFoundError):
    def __init__(self, item_type: ItemType) -> None:
        super().__init__(f"{item_type.name}_NOT_FOUND", f"No {item_type} has this ID.")


def is_author_or_moderator(author_id: UUID | None, viewer: User | None) -> bool:
    return viewer is not None and (viewer.is_moderator or viewer.id == author_id)


def is_visible_to(model: type[UserItem], viewer: User) -> ColumnElement[bool]:
    """The list filter that matches `get_item_or_raise`."""
    return true() if viewer.is_moderator else ~model.is_hidden | (model.created_by == viewer.id)


def require_same_user(author_id: UUID | None, user: User) -> None:
    if author_id != user.id:
        raise ConflictError("ID_IN_USE", "Another user's item has this ID.")


def find_item(
    session: Session, model: type[Item], item_id: UUID, *, for_update: bool = False
) -> Item | None:
    """Raise `ItemRemovedError` if the ID has a tombstone."""
    item = session.get(
        model,
        item_id,
        with_for_update={"key_share": True} if for_update else None,
        populate_existing=for_update,
    )
    if item is not None:
        return item
    if session.get(Tombstone, {"item_type": model.item_type, "item_id": item_id}) is not None:
        raise ItemRemovedError(model.item_type)
    return None


def get_item_or_raise(
    session: Session,
    model: type[Item],
    item_id: UUID,
    viewer: User | None,
    *,
    for_update: bool = False,
) -> Item:
    item = find_item(session, model, item_id, for_update=for_update)
    if item is None:
        raise ItemNotFoundError(model.item_type)
    if item.is_public or is_author_or_moderator(item.created_by, viewer):
        return item
    # A hidden item may return after review. One that a moderator rejected does not.
    error_class = ItemNotFoundError if item.is_hidden else ItemRemovedError
    raise error_class(model.item_type)


def find_earlier_upload(
    session: Session, model: type[Item], item_id: UUID, user: User
) -> Item | None:
    """Serialise the uploads of `item_id`, and return the item if one of them has stored it."""
    acquire_advisory_lock(session, f"{model.item_type}:{item_id}")
    item = find_item(session, model, item_id)
    if item is not None:
        require_same_user(item.created_by, user)
    return item


def find_deletable_item(
    session: Session, model: type[Item], item_id: UUID, user: User
) -> Item | None:
    """Lock the user's own item. None means already deleted: a repeated DELETE succeeds."""
    try:
        item = get_item_or_raise(session, model, item_id, user, for_update=True)
    except ItemRemovedError:
        return None
    if item.created_by != user.id:
        raise ForbiddenError("NOT_OWNER", f"Only the author can delete a {model.item_type}.")
    return item


def delete_item(session: Session, item: UserItem) -> None:
    """Replace a locked item and its media with a tombstone."""
    session.add(Tombstone(item_type=item.item_type, item_id=item.id))
    session.delete(item)
    delete_media(session, item.media_key)
