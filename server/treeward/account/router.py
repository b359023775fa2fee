from http import HTTPStatus
from typing import Any

from fastapi import APIRouter

from treeward.account.deletion import delete_account
from treeward.account.export import export_account
from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession

router = APIRouter(tags=["account"])


@router.get("/me/export")
def export_own_account(user: CurrentUser, session: DatabaseSession) -> dict[str, Any]:
    return export_account(session, user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_own_account(user: CurrentUser, session: DatabaseSession) -> None:
    delete_account(session, user)
