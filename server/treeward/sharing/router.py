"""Public pages and files. They are for browsers, so they are not in the API contract."""

from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from treeward.dependencies import DatabaseSession
from treeward.friends.schemas import InviteCode
from treeward.languages import RequestLanguage
from treeward.rate_limits import enforce_rate_limit, get_client_address
from treeward.sharing import app_links, previews
from treeward.sharing.pages import STATIC_DIRECTORY, STATIC_PATH, render_share_page
from treeward.sharing.routing import SharePageRoute

# The page names the inviter, so guessing codes must be slow. A school class stays below this.
INVITE_PAGE_LIMIT_PER_ADDRESS = "600/hour"

router = APIRouter(include_in_schema=False, route_class=SharePageRoute)
router.include_router(app_links.router)
router.mount(STATIC_PATH, StaticFiles(directory=STATIC_DIRECTORY))


@router.get("/t/{tree_id}")
def get_tree_page(
    tree_id: UUID, language: RequestLanguage, session: DatabaseSession
) -> HTMLResponse:
    return render_share_page(language, previews.build_tree_page(session, language, tree_id))


@router.get("/r/{report_id}")
def get_report_page(
    report_id: UUID, language: RequestLanguage, session: DatabaseSession
) -> HTMLResponse:
    return render_share_page(language, previews.build_report_page(session, language, report_id))


@router.get("/p/{planting_id}")
def get_planting_page(
    planting_id: UUID, language: RequestLanguage, session: DatabaseSession
) -> HTMLResponse:
    return render_share_page(language, previews.build_planting_page(session, language, planting_id))


@router.get("/n/{post_id}")
def get_post_page(
    post_id: UUID, language: RequestLanguage, session: DatabaseSession
) -> HTMLResponse:
    return render_share_page(language, previews.build_post_page(session, language, post_id))


@router.get("/i/{invite_code}")
def get_invite_page(
    invite_code: InviteCode, request: Request, language: RequestLanguage, session: DatabaseSession
) -> HTMLResponse:
    enforce_rate_limit(INVITE_PAGE_LIMIT_PER_ADDRESS, "invite page", get_client_address(request))
    return render_share_page(language, previews.build_invite_page(session, language, invite_code))
