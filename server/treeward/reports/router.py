from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from treeward.auth.dependencies import CurrentUser
from treeward.dependencies import DatabaseSession
from treeward.items.service import find_deletable_item, get_item_or_raise
from treeward.pagination import ItemList
from treeward.reports import service
from treeward.reports.models import Report
from treeward.reports.schemas import NearbyReport, NearbyReportQuery, ReportDetail, ReportUpload

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/nearby")
def list_nearby_reports(
    query: Annotated[NearbyReportQuery, Query()], _user: CurrentUser, session: DatabaseSession
) -> ItemList[NearbyReport]:
    return ItemList(items=service.list_nearby_reports(session, query))


@router.put("/{report_id}")
def put_report(
    report_id: UUID, upload: ReportUpload, user: CurrentUser, session: DatabaseSession
) -> ReportDetail:
    report = service.store_report(session, user, report_id, upload)
    return service.build_report_detail(session, report, user)


@router.get("/{report_id}")
def get_report(report_id: UUID, user: CurrentUser, session: DatabaseSession) -> ReportDetail:
    report = get_item_or_raise(session, Report, report_id, user)
    return service.build_report_detail(session, report, user)


@router.delete("/{report_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_report(report_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    if report := find_deletable_item(session, Report, report_id, user):
        service.remove_report(session, report)
