from base64 import urlsafe_b64encode
from datetime import timedelta

import pytest
import time_machine
from jose import jwt

from tests.support.errors import get_error


def test_missing_token_gives_401(client):
    assert get_error(client.get("/me")) == (401, "UNAUTHORISED")


def test_token_signed_with_another_key_gives_401(ranger):
    ranger.token = jwt.encode(jwt.get_unverified_claims(ranger.token), "another-key")

    assert ranger.get("/me").status_code == 401


def test_sign_out_revokes_the_token(ranger):
    ranger.post("/auth/sign-out").raise_for_status()

    assert ranger.get("/me").status_code == 401


def test_session_expires_after_30_idle_days(ranger):
    with time_machine.travel(timedelta(days=30, minutes=1)):
        assert ranger.get("/me").status_code == 401


def test_use_extends_the_session(ranger):
    with time_machine.travel(timedelta(days=20)):
        ranger.get("/me")

    with time_machine.travel(timedelta(days=45)):
        assert ranger.get("/me").status_code == 200


@pytest.mark.parametrize(
    "header",
    [b"[" * 20_000, b"[]", b'{"alg": []}', b"\xff"],
    ids=["nested", "list", "alg", "bytes"],
)
def test_token_with_a_malformed_header_gives_401(ranger, header):
    ranger.token = f"{urlsafe_b64encode(header).decode()}.e30.e30"

    assert get_error(ranger.get("/me")) == (401, "UNAUTHORISED")
