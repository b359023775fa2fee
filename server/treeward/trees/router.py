from contextlib import suppress
from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.geography import Position
from treeward.items.service import ItemRemovedError
from treeward.pagination import Cursor, ItemList, Page, fetch_page
from treeward.trees import service
from treeward.trees.details import build_tree_detail
from treeward.trees.models import Tree, TreeStatus
from treeward.trees.scans import store_scan
from treeward.trees.schemas import NearbyTree, SpeciesUpdate, TreeDetail, TreeSummary, TreeUpload

router = APIRouter(tags=["trees"])


@router.get("/trees/nearby")
def list_nearby_trees(
    position: Annotated[Position, Query()], _user: CurrentUser, session: DatabaseSession
) -> ItemList[NearbyTree]:
    return ItemList(items=service.list_nearby_trees(session, position))


@router.put("/trees/{tree_id}")
def put_tree(
    tree_id: UUID, upload: TreeUpload, user: CurrentUser, session: DatabaseSession
) -> TreeDetail:
    """With `existingTreeId`, the response is that tree."""
    tree = store_scan(session, user, tree_id, upload)
    return build_tree_detail(session, tree, user, scan_id=tree_id)


@router.get("/trees/{tree_id}")
def get_tree(tree_id: UUID, user: CurrentUser, session: DatabaseSession) -> TreeDetail:
    return build_tree_detail(session, service.get_tree_or_raise(session, tree_id, user), user)


@router.put("/trees/{tree_id}/species")
def set_tree_species(
    tree_id: UUID, update: SpeciesUpdate, user: CurrentUser, session: DatabaseSession
) -> TreeDetail:
    tree = service.get_tree_or_raise(session, tree_id, user, for_update=True)
    service.correct_species(session, tree, user, update.species_taxon_id)
    return build_tree_detail(session, tree, user)


@router.delete("/trees/{tree_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_tree(tree_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    # A repeat succeeds, because the first response may have been lost.
    with suppress(ItemRemovedError):
        tree = service.get_tree_or_raise(session, tree_id, user, for_update=True)
        service.delete_own_tree(session, tree, user)


@router.get("/me/trees")
def list_own_trees(
    relation: Literal["scanned", "guarded"],
    user: CurrentUser,
    session: DatabaseSession,
    cursor: Cursor = None,
) -> Page[TreeSummary]:
    if relation == "scanned":
        statement = select(Tree).where(
            Tree.created_by == user.id, Tree.status != TreeStatus.REMOVED
        )
        trees, next_cursor = fetch_page(session, statement, Tree.created_at, Tree.id, cursor)
    else:
        statement = select(Tree).where(Tree.guardian_id == user.id, service.IS_TREE_PUBLIC)
        trees, next_cursor = fetch_page(session, statement, Tree.guarded_since, Tree.id, cursor)
    return Page(items=[TreeSummary.model_validate(tree) for tree in trees], next_cursor=next_cursor)
