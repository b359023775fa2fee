import logging
from uuid import uuid4

import pytest

from tests.support.errors import get_error
from treeward.main import strip_query_string

JSON_HEADERS = {"Content-Type": "application/json"}


def test_error_body_has_a_code_a_message_and_a_request_id(client):
    assert set(client.get("/no-such-route").json()) == {"code", "message", "requestId"}


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"[]",
        b"\xff\xfe",
        b'{"lat": NaN, "lng": 1e999}',
        b'{"photoKey": "\\ud800"}',
        b"[" * 50_000,
    ],
    ids=["truncated", "array", "not-utf8", "not-finite", "surrogate", "nested"],
)
def test_malformed_json_gets_a_client_error_with_a_code(ranger, content):
    response = ranger.put(f"/trees/{uuid4()}", content=content, headers=JSON_HEADERS)

    assert get_error(response) in [(400, "BAD_REQUEST"), (422, "INVALID_REQUEST")]


@pytest.mark.parametrize(
    "content", [bytes(200_000), iter([bytes(100_000)] * 2)], ids=["sized", "chunked"]
)
def test_oversized_body_gets_a_json_413(client, content):
    response = client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "BODY_TOO_LARGE")


def test_unexpected_exception_gets_a_json_500_without_its_text(ranger, monkeypatch):
    def raise_error(_user):
        raise RuntimeError("internal detail")

    monkeypatch.setattr("treeward.users.router.build_profile", raise_error)

    response = ranger.get("/me")

    assert get_error(response) == (500, "INTERNAL_ERROR")
    assert "internal detail" not in response.text


def test_access_log_omits_the_query_string():
    record = logging.makeLogRecord({"msg": "%s %d", "args": ("/map?bbox=16,48,17,49", 200)})

    strip_query_string(record)

    assert record.getMessage() == "/map 200"
