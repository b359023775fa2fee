"""Renders the page that a link shows to someone who does not have the app."""

from dataclasses import dataclass
from functools import partial
from http import HTTPStatus
from pathlib import Path
from typing import NamedTuple

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from treeward.config import get_settings
from treeward.languages import Language
from treeward.sharing.texts import translate_text

STATIC_DIRECTORY = Path(__file__).parent / "static"
STATIC_PATH = "/share-assets"
DEFAULT_IMAGE_PATH = f"{STATIC_PATH}/tree-oak.jpg"
APP_SCHEME = "treeward://"

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    # A page stops being public as soon as its item is hidden or deleted.
    "Cache-Control": "no-cache",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
    "Vary": "Accept-Language",
}

templates = Environment(
    loader=PackageLoader("treeward.sharing"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class PageLink(NamedTuple):
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class SharePage:
    """Every field is plain text, which the template escapes."""

    # The link's path, which is the same on the public origin and in the app's scheme.
    path: str
    title: str
    description: str
    image_path: str = DEFAULT_IMAGE_PATH
    # Shown above the title.
    label: str | None = None
    scientific_name: str | None = None
    status: str | None = None
    # An invite code or a score, in large type.
    highlight: str | None = None
    # When set, "Open in app" becomes the secondary button.
    primary_link: PageLink | None = None


def render_share_page(
    language: Language, page: SharePage, status_code: int = HTTPStatus.OK
) -> HTMLResponse:
    content = templates.get_template("page.html").render(
        page=page,
        language=language,
        public_url=get_settings().public_url,
        static_path=STATIC_PATH,
        app_url=APP_SCHEME + page.path.removeprefix("/"),
        translate=partial(translate_text, language),
    )
    return HTMLResponse(content, status_code, PAGE_HEADERS)


def render_unavailable_page(language: Language, *, is_deleted: bool) -> HTMLResponse:
    key = "deleted" if is_deleted else "missing"
    page = SharePage(
        path="/",
        title=translate_text(language, f"{key}.title"),
        description=translate_text(language, f"{key}.description"),
        image_path=f"{STATIC_PATH}/tree-unknown.jpg",
    )
    return render_share_page(
        language, page, HTTPStatus.GONE if is_deleted else HTTPStatus.NOT_FOUND
    )
