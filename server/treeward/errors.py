"""Errors that reach the client as `{code, message, requestId}`."""

from http import HTTPStatus

from treeward.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str
    request_id: str


class ApiError(Exception):
    """`code` is stable: the app translates errors by it."""

    status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorisedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class GoneError(ApiError):
    status_code = HTTPStatus.GONE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
