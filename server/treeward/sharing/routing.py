from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute

from treeward.errors import GoneError, NotFoundError
from treeward.languages import get_request_language
from treeward.sharing.pages import render_unavailable_page


class SharePageRoute(APIRoute):
    """Answers a malformed, unknown or deleted link with a page in place of the JSON error."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (GoneError, NotFoundError, RequestValidationError) as error:
                language = await get_request_language(request.headers.get("Accept-Language", ""))
                return render_unavailable_page(language, is_deleted=isinstance(error, GoneError))

        return handle_page_request
