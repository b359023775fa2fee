from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.items.service import find_deletable_item, get_item_or_raise
from treeward.pagination import Cursor, Page, fetch_page
from treeward.plantings import service
from treeward.plantings.models import Planting
from treeward.plantings.schemas import PlantingDetail, PlantingSummary, PlantingUpload

router = APIRouter(tags=["plantings"])


@router.put("/plantings/{planting_id}")
def put_planting(
    planting_id: UUID, upload: PlantingUpload, user: CurrentUser, session: DatabaseSession
) -> PlantingDetail:
    planting = service.store_planting(session, user, planting_id, upload)
    return service.build_planting_detail(session, planting, user)


@router.get("/plantings/{planting_id}")
def get_planting(planting_id: UUID, user: CurrentUser, session: DatabaseSession) -> PlantingDetail:
    planting = get_item_or_raise(session, Planting, planting_id, user)
    return service.build_planting_detail(session, planting, user)


@router.delete("/plantings/{planting_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_planting(planting_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    if planting := find_deletable_item(session, Planting, planting_id, user):
        service.remove_planting(session, planting)


@router.get("/me/plantings")
def list_own_plantings(
    user: CurrentUser, session: DatabaseSession, cursor: Cursor = None
) -> Page[PlantingSummary]:
    statement = select(Planting).where(Planting.created_by == user.id)
    plantings, next_cursor = fetch_page(
        session, statement, Planting.created_at, Planting.id, cursor
    )
    items = [PlantingSummary.model_validate(planting) for planting in plantings]
    return Page(items=items, next_cursor=next_cursor)
