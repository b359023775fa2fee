"""The page of a challenge link, and the static export of guest/ that it leads to."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from treeward.config import get_settings
from treeward.dependencies import DatabaseSession
from treeward.errors import GoneError, NotFoundError
from treeward.games.challenges import get_open_challenge_or_raise
from treeward.games.models import Challenge
from treeward.languages import Language, RequestLanguage
from treeward.sharing.pages import STATIC_PATH, PageLink, SharePage, render_share_page
from treeward.sharing.previews import get_user_name
from treeward.sharing.routing import SharePageRoute
from treeward.sharing.texts import translate_text

# Must equal `baseUrl` in guest/app.json.
GUEST_GAME_PATH = "/play"


def require_guest_game_directory() -> None:
    if not get_settings().guest_game_directory.is_dir():
        raise NotFoundError(
            "NOT_CONFIGURED", "GUEST_GAME_DIRECTORY does not exist. Run `npm run build:guest`."
        )


static_router = APIRouter(dependencies=[Depends(require_guest_game_directory)])
static_router.frontend(
    GUEST_GAME_PATH, directory=get_settings().guest_game_directory, fallback=None, check_dir=False
)

router = APIRouter(include_in_schema=False, route_class=SharePageRoute)
router.include_router(static_router)


def build_challenge_page(language: Language, challenge: Challenge) -> SharePage:
    name = get_user_name(language, challenge.challenger)
    game = translate_text(language, f"game.{challenge.game}")
    score = challenge.challenger_score
    return SharePage(
        path=f"/c/{challenge.id}",
        label=game,
        title=translate_text(language, "challenge.title", name=name),
        description=translate_text(language, "challenge.description", game=game, score=score),
        highlight=translate_text(language, "challenge.score", score=score),
        image_path=f"{STATIC_PATH}/game-{challenge.game}.jpg",
        primary_link=PageLink(
            translate_text(language, "challenge.play"),
            f"{GUEST_GAME_PATH}/?challenge={challenge.id}",
        ),
    )


def build_expired_page(language: Language) -> SharePage:
    return SharePage(
        path="/games",
        title=translate_text(language, "challenge.expired.title"),
        description=translate_text(language, "challenge.expired.description"),
        image_path=f"{STATIC_PATH}/game-flight.jpg",
    )


@router.get("/c/{challenge_id}")
def get_challenge_page(
    challenge_id: UUID, language: RequestLanguage, session: DatabaseSession
) -> HTMLResponse:
    try:
        challenge = get_open_challenge_or_raise(session, challenge_id)
    except GoneError:
        return render_share_page(language, build_expired_page(language), HTTPStatus.GONE)
    return render_share_page(language, build_challenge_page(language, challenge))
