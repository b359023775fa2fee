import json
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response

from treeward.dependencies import DatabaseSession
from treeward.errors import NotFoundError
from treeward.open_data.formats import ResponseFormat, create_list_response
from treeward.open_data.open311 import RequestQuery, fetch_requests_json, list_services
from treeward.rate_limits import enforce_rate_limit, get_client_address

FEED_LIMIT_PER_IP_ADDRESS = "300/minute"


def limit_feed_rate(request: Request) -> None:
    enforce_rate_limit(FEED_LIMIT_PER_IP_ADDRESS, "Open311", get_client_address(request))


router = APIRouter(
    prefix="/open311/v2",
    tags=["open311"],
    dependencies=[Depends(limit_feed_rate)],
    default_response_class=Response,
)


@router.get("/services.{response_format}")
def list_open311_services(response_format: ResponseFormat) -> Response:
    return create_list_response(response_format, "services", "service", json.dumps(list_services()))


@router.get("/requests.{response_format}")
def list_open311_requests(
    response_format: ResponseFormat,
    query: Annotated[RequestQuery, Query()],
    session: DatabaseSession,
) -> Response:
    requests_json = fetch_requests_json(session, query)
    return create_list_response(response_format, "service_requests", "request", requests_json)


@router.get("/requests/{request_id}.{response_format}")
def get_open311_request(
    request_id: UUID, response_format: ResponseFormat, session: DatabaseSession
) -> Response:
    requests_json = fetch_requests_json(session, RequestQuery(service_request_id=[str(request_id)]))
    if requests_json == "[]":
        raise NotFoundError("REPORT_NOT_FOUND", "No verified report has this ID.")
    return create_list_response(response_format, "service_requests", "request", requests_json)
