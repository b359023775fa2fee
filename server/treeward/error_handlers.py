"""Converts every failure into the API's JSON error body."""

import logging
import secrets
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import DeadlockDetected, ForeignKeyViolation
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from treeward.errors import ApiError, ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5


def create_error_response(status_code: int, code: str, message: str) -> JSONResponse:
    """Log the error under a new request ID, which the user can quote to the operator."""
    request_id = secrets.token_hex(6)
    if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("Request %s failed with %s", request_id, code, exc_info=True)
    body = ErrorResponse(code=code, message=message, request_id=request_id)
    headers = {"WWW-Authenticate": "Bearer"} if status_code == HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(body.model_dump(), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input is not echoed: NaN and lone surrogates cannot be serialised.
        details = [
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        ]
        message = "; ".join(details).encode(errors="replace").decode()
        return create_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, "INVALID_REQUEST", message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name
        response = create_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "DATABASE_UNAVAILABLE", "The database is unavailable."
        )

    @app.exception_handler(exc.DBAPIError)
    async def handle_database_error(request: Request, error: exc.DBAPIError) -> JSONResponse:
        # Services check each row that they reference, so a violation means it was deleted since.
        if isinstance(error.orig, DeadlockDetected | ForeignKeyViolation):
            return create_error_response(
                HTTPStatus.SERVICE_UNAVAILABLE,
                "CONCURRENT_CHANGE",
                "A concurrent request changed the same rows. Repeat this request.",
            )
        if isinstance(error, exc.OperationalError):
            return await handle_database_outage(request, error)
        raise error


class JsonErrorMiddleware:
    """Covers the two failures that bypass exception handlers: a crash and Starlette's 413."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        has_response_started = False
        is_body_too_large = False

        async def send_unless_body_too_large(message: Message) -> None:
            nonlocal has_response_started, is_body_too_large
            if message["type"] == "http.response.start":
                has_response_started = True
                is_body_too_large = message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
            if not is_body_too_large:
                await send(message)

        try:
            await self.app(scope, receive, send_unless_body_too_large)
        except Exception:
            if has_response_started:
                raise
            response = create_error_response(
                HTTPStatus.INTERNAL_SERVER_ERROR, "INTERNAL_ERROR", "Unexpected server error."
            )
            await response(scope, receive, send)
        if is_body_too_large:
            response = create_error_response(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                "BODY_TOO_LARGE",
                "The request body exceeds this route's size limit.",
            )
            await response(scope, receive, send)
