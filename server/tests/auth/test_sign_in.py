import asyncio
import re
import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from tests.support.errors import get_error
from tests.support.waiting import run_concurrently, wait_until
from treeward.auth.models import SignInCode
from treeward.config import get_settings
from treeward.users.models import User

EMAIL = "new@example.org"


@pytest.fixture
def request_code(client, inbox):
    def request(email=EMAIL):
        client.post("/auth/code", json={"email": email}).raise_for_status()
        return re.search(r"\d{6}", inbox.list_messages()[0]["text"]).group()

    return request


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_mailed_code_signs_in_a_new_ranger(client, request_code, verify_code):
    token = verify_code(request_code()).json()["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (profile["email"], profile["role"], profile["displayName"]) == (EMAIL, "ranger", None)


def test_capitalised_email_with_trailing_space_is_the_same_account(
    request_code, verify_code, session
):
    verify_code(request_code()).raise_for_status()
    verify_code(request_code("New@Example.org "), " NEW@example.org").raise_for_status()

    assert session.scalar(select(func.count(User.id))) == 1


def test_whitespace_in_code_is_ignored(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


def test_leading_zeros_are_part_of_the_code(request_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 42)

    assert request_code() == "000042"


def test_code_is_hashed_at_rest(request_code, session):
    request_code()

    assert session.scalar(select(SignInCode.code_hash)).startswith("$pbkdf2-sha256$")


def test_code_works_once_under_simultaneous_requests(request_code, verify_code):
    code = request_code()

    responses = run_concurrently([lambda: verify_code(code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_new_code_invalidates_the_previous_one(request_code, verify_code):
    first_code = request_code()
    request_code()

    assert get_error(verify_code(first_code)) == (400, "CODE_INVALID")


@pytest.mark.parametrize(("wrong_entry_count", "expected_status"), [(4, 200), (5, 400)])
def test_fifth_wrong_entry_invalidates_the_code(
    request_code, verify_code, wrong_entry_count, expected_status
):
    code = request_code()
    for _ in range(wrong_entry_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_code_expires_after_ten_minutes(request_code, verify_code):
    code = request_code()

    with time_machine.travel(timedelta(minutes=10)):
        assert get_error(verify_code(code)) == (400, "CODE_INVALID")


def test_sixth_code_in_an_hour_is_refused(client, request_code):
    for _ in range(5):
        request_code()

    assert get_error(client.post("/auth/code", json={"email": EMAIL})) == (429, "TOO_MANY_CODES")


def test_ip_address_limit_spans_email_addresses(client, request_code, monkeypatch):
    monkeypatch.setattr(get_settings(), "sign_in_codes_per_ip_hour", 1)
    request_code("first@example.org")

    assert get_error(client.post("/auth/code", json={"email": EMAIL})) == (429, "RATE_LIMITED")


def test_response_is_the_same_for_known_and_unknown_addresses(client, ranger):
    responses = [
        client.post("/auth/code", json={"email": email}) for email in (ranger.email, EMAIL)
    ]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_mail_uses_the_request_language(client, inbox):
    client.post("/auth/code", json={"email": EMAIL}, headers={"Accept-Language": "de-AT"})

    assert "dein Treeward-Code" in inbox.list_messages()[0]["subject"]


def test_smtp_credentials_are_not_sent_without_tls(client, inbox, monkeypatch):
    monkeypatch.setattr(get_settings(), "smtp_username", "mailer")

    response = client.post("/auth/code", json={"email": "tls@example.org"})

    assert get_error(response) == (503, "MAIL_UNAVAILABLE")
    assert inbox.list_messages("tls@example.org") == []


def test_unresponsive_mail_server_does_not_block_other_routes(client, ranger, monkeypatch):
    request_count = 45  # More than the 40 threads that run the routes.
    pending_addresses = []
    is_released = threading.Event()

    async def send_after_release(email, _code, _language):
        pending_addresses.append(email)
        while not is_released.is_set():
            await asyncio.sleep(0.05)

    monkeypatch.setattr("treeward.auth.router.send_code_mail", send_after_release)
    with ThreadPoolExecutor(request_count) as executor:
        for index in range(request_count):
            executor.submit(client.post, "/auth/code", json={"email": f"{index}@example.org"})
        try:
            wait_until(lambda: len(pending_addresses) == request_count, timeout_seconds=20)

            assert ranger.get("/me").status_code == 200
        finally:
            is_released.set()


def test_address_with_an_encoded_word_is_refused(client):
    response = client.post("/auth/code", json={"email": "=?utf-8?q?a=0Ab?=@example.org"})

    assert get_error(response) == (422, "INVALID_REQUEST")
