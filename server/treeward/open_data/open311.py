"""Verified reports as Open311 GeoReport v2 service requests."""

from datetime import timedelta
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, Field
from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session

from treeward.clock import get_current_time
from treeward.config import get_settings
from treeward.database import aggregate_as_json
from treeward.map.models import ReportType
from treeward.reports.models import Report, ReportStatus
from treeward.schemas import DeviceTime

DEFAULT_DATE_SPAN = timedelta(days=90)
MAX_PAGE_SIZE = 1000

SERVICE_TEXTS = {
    ReportType.DUMPING: ("Illegal dumping", "Rubbish left where it does not belong."),
    ReportType.HAZARD: ("Dangerous tree", "A tree that leans, has split or drops branches."),
    ReportType.RAGWEED: ("Ragweed", "Ambrosia plants, whose pollen causes allergies."),
}


class RequestStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


REQUEST_STATUSES = {
    ReportStatus.VERIFIED: RequestStatus.OPEN,
    ReportStatus.RESOLVED: RequestStatus.CLOSED,
}


def split_at_commas(values: list[str]) -> list[str]:
    return [part for value in values for part in value.split(",") if part]


CommaSeparated = BeforeValidator(split_at_commas)


class RequestQuery(BaseModel):
    service_request_id: Annotated[list[UUID], CommaSeparated] = Field(default=[], max_length=100)
    service_code: Annotated[list[ReportType], CommaSeparated] = []
    status: Annotated[list[RequestStatus], CommaSeparated] = []
    start_date: DeviceTime | None = None
    end_date: DeviceTime | None = None
    page: int = Field(default=1, ge=1, le=100_000)
    page_size: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


def list_services() -> list[dict[str, Any]]:
    return [
        {
            "service_code": report_type.value,
            "service_name": name,
            "description": description,
            "metadata": False,
            "type": "realtime",
            "keywords": report_type.value,
            "group": "Environment",
        }
        for report_type, (name, description) in SERVICE_TEXTS.items()
    ]


def build_conditions(query: RequestQuery) -> list[ColumnElement[bool]]:
    # The standard lets service_request_id override every other parameter.
    if query.service_request_id:
        return [Report.id.in_(query.service_request_id), Report.status.in_(REQUEST_STATUSES)]
    end_date = query.end_date or get_current_time()
    statuses = [
        report_status
        for report_status, request_status in REQUEST_STATUSES.items()
        if not query.status or request_status in query.status
    ]
    return [
        Report.created_at.between(query.start_date or end_date - DEFAULT_DATE_SPAN, end_date),
        Report.type.in_(query.service_code or list(ReportType)),
        Report.status.in_(statuses),
    ]


def fetch_requests_json(session: Session, query: RequestQuery) -> str:
    service_names = {report_type: name for report_type, (name, _) in SERVICE_TEXTS.items()}
    updated_at = func.coalesce(Report.resolved_at, Report.created_at)
    requests = (
        select(
            Report.id.label("service_request_id"),
            case(REQUEST_STATUSES, value=Report.status).label("status"),
            case(service_names, value=Report.type).label("service_name"),
            Report.type.label("service_code"),
            Report.note.label("description"),
            func.date_trunc("second", Report.created_at).label("requested_datetime"),
            func.date_trunc("second", updated_at).label("updated_datetime"),
            Report.lat,
            Report.lng.label("long"),
            (f"{get_settings().public_url}/media/" + Report.photo_key).label("media_url"),
        )
        .where(~Report.is_hidden, *build_conditions(query))
        .order_by(Report.created_at.desc(), Report.id.desc())
        .offset((query.page - 1) * query.page_size)
        .limit(query.page_size)
    )
    return session.scalars(aggregate_as_json(requests)).one()
