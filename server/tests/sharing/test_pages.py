from html.parser import HTMLParser

import pytest

from tests.support.community import PAGE_PATHS, create_item, hide_item
from treeward.config import get_settings

MARKUP_TEXTS = ["<script>alert(1)</script>", '"><img src=x>', "{{ 7 * 7 }} {name} &amp;"]


class ParsedPage(HTMLParser):
    def __init__(self, response):
        super().__init__()
        self.elements = []
        self.text = ""
        self.feed(response.text)

    def handle_starttag(self, tag, attributes):
        self.elements.append((tag, dict(attributes)))

    def handle_data(self, text):
        self.text += text

    def list_tags(self):
        return [tag for tag, _ in self.elements]

    def list_values(self, tag, attribute_name):
        return [attributes[attribute_name] for name, attributes in self.elements if name == tag]

    def get_property(self, name):
        return next(entry["content"] for _, entry in self.elements if entry.get("property") == name)


@pytest.mark.parametrize("item_type", PAGE_PATHS)
def test_page_has_the_photo_and_both_links(client, ranger, item_type):
    item = create_item(ranger, item_type)

    page = ParsedPage(client.get(item.page_path))

    assert page.get_property("og:image") == get_settings().public_url + item.media_path
    assert page.get_property("og:url") == get_settings().public_url + item.page_path
    assert page.list_values("a", "href") == [f"treeward:/{item.page_path}"]


@pytest.mark.parametrize(("language", "expected"), [("en-GB", "English oak"), ("de-AT", "Stiel")])
def test_page_follows_the_browsers_language(client, ranger, language, expected):
    tree = create_item(ranger, "tree")

    page = ParsedPage(client.get(tree.page_path, headers={"Accept-Language": language}))

    assert page.get_property("og:title").startswith(expected)


@pytest.mark.parametrize("text", MARKUP_TEXTS)
@pytest.mark.parametrize(
    ("item_type", "field_name", "property_name"),
    [
        ("report", "note", "og:description"),
        ("post", "text", "og:description"),
        ("planting", "speciesName", "og:title"),
    ],
)
def test_markup_in_an_item_stays_text(client, ranger, item_type, field_name, property_name, text):
    plain_page = ParsedPage(client.get(create_item(ranger, item_type).page_path))

    page = ParsedPage(client.get(create_item(ranger, item_type, **{field_name: text}).page_path))

    assert page.list_tags() == plain_page.list_tags()
    assert page.get_property(property_name) == text
    assert text in page.text


@pytest.mark.parametrize("text", MARKUP_TEXTS)
def test_markup_in_a_display_name_stays_text(client, create_user, text):
    inviter = create_user(display_name=text)

    page = ParsedPage(client.get(f"/i/{inviter.invite_code}"))

    assert page.get_property("og:title") == f"{text} invites you to Treeward"
    assert text in page.text


def test_invite_page_shows_the_code_whatever_the_links_letter_case(client, ranger):
    page = ParsedPage(client.get(f"/i/{ranger.invite_code.lower()}"))

    assert ranger.invite_code in page.text


def test_invite_page_limits_guesses(client, monkeypatch):
    monkeypatch.setattr("treeward.sharing.router.INVITE_PAGE_LIMIT_PER_ADDRESS", "1/hour")

    status_codes = [client.get(path).status_code for path in ("/i/AAAAAAAA", "/i/BBBBBBBB")]

    assert status_codes == [404, 429]


def test_page_loads_only_files_of_its_own_origin(client, ranger):
    response = client.get(create_item(ranger, "post", photoKey=None).page_path)

    page = ParsedPage(response)

    paths = page.list_values("img", "src") + page.list_values("link", "href")
    assert {(path[0], client.get(path).status_code) for path in paths} == {("/", 200)}
    assert response.headers["Content-Security-Policy"].startswith("default-src 'none';")


@pytest.mark.parametrize("item_type", PAGE_PATHS)
def test_page_of_a_deleted_item_says_so(client, ranger, item_type):
    item = create_item(ranger, item_type)
    ranger.delete(item.path)

    response = client.get(item.page_path)

    assert response.status_code == 410
    assert "This was deleted" in ParsedPage(response).text


@pytest.mark.parametrize("item_type", PAGE_PATHS)
def test_page_of_a_hidden_item_is_not_public(client, ranger, create_user, item_type):
    item = create_item(ranger, item_type)
    hide_item(create_user, item)

    response = client.get(item.page_path)

    assert response.status_code == 404
    assert item.media_path not in response.text


@pytest.mark.parametrize("path", ["/t/3f2a", f"/r/{'0' * 32}", "/i/UNKNOWN2", "/i/%00"])
def test_malformed_or_unknown_link_shows_a_page(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert "This is not available" in ParsedPage(response).text
