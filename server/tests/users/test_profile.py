import re

import pytest
from typer.testing import CliRunner

from tests.support.errors import get_error
from treeward.cli import app
from treeward.users.service import generate_invite_code


@pytest.mark.parametrize("name", ["Zoë Müller", "ليلى", "山田", "🌳" * 30, "<b>Jo</b>"])
def test_display_name_is_stored_unchanged(ranger, name):
    ranger.patch("/me", json={"displayName": name})

    assert ranger.get("/me").json()["displayName"] == name


@pytest.mark.parametrize(
    "name", ["A", " A ", "x" * 31, "a\x00b", "a\nb", "a\u2028b", "\u200b\u200b", None]
)
def test_invalid_display_name_is_refused(ranger, name):
    assert get_error(ranger.patch("/me", json={"displayName": name})) == (422, "INVALID_REQUEST")


def test_profile_update_cannot_set_the_role(ranger):
    response = ranger.patch("/me", json={"displayName": "Maya", "role": "moderator"})

    assert response.json()["role"] == "ranger"


def test_invite_codes_omit_ambiguous_characters():
    assert all(re.fullmatch("[2-9A-HJ-NP-Z]{8}", generate_invite_code()) for _ in range(200))


def test_grant_moderator_changes_the_role(ranger):
    CliRunner().invoke(app, ["grant-moderator", ranger.email.upper()])

    assert ranger.get("/me").json()["role"] == "moderator"


def test_grant_moderator_fails_for_an_unknown_address(database):
    result = CliRunner().invoke(app, ["grant-moderator", "nobody@example.org"])

    assert result.exit_code == 2
    assert "nobody@example.org" in result.output
