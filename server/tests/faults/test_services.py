import errno
import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import make_url

from dev.processes import find_free_port
from tests.support.errors import get_error
from tests.support.events import receive_event, subscribe_to_events
from tests.support.media import create_photo, post_media
from tests.support.proxy import ServiceProxy, connect_to_address
from tests.support.trees import build_tree_upload, create_tree
from treeward.config import get_settings
from treeward.users.models import User


def redirect_url(url, proxy, **parts):
    return url.set(host="127.0.0.1", port=proxy.port, **parts).render_as_string(hide_password=False)


@pytest.fixture
def redis_outage(start_api):
    """Returns a proxy in front of Redis, and a ranger whose API process uses that proxy."""
    url = make_url(get_settings().redis_url)
    with closing(ServiceProxy(partial(connect_to_address, url.host, url.port or 6379))) as proxy:
        yield proxy, start_api(REDIS_URL=redirect_url(url, proxy))[1]


@pytest.fixture
def postgresql_outage(start_api, session):
    info = session.connection().connection.driver_connection.info
    url = make_url(get_settings().database_url).difference_update_query(["host", "port"])
    with closing(ServiceProxy(partial(connect_to_address, info.host, info.port))) as proxy:
        yield proxy, start_api(DATABASE_URL=redirect_url(url, proxy, username=info.user))[1]


def test_sign_in_uploads_and_reads_work_while_redis_is_down(redis_outage):
    proxy, ranger = redis_outage
    proxy.stop_service()

    ranger.client.post("/auth/code", json={"email": ranger.email}).raise_for_status()
    tree = create_tree(ranger, speciesTaxonId=None)

    assert [pin["id"] for pin in ranger.get("/map?bbox=16,48,17,49").json()["pins"]] == [tree["id"]]
    assert ranger.get_balance() == 5


def test_open_socket_resumes_when_redis_returns(redis_outage):
    proxy, ranger = redis_outage
    with subscribe_to_events(ranger) as socket:
        create_tree(ranger)
        receive_event(socket, "balanceChanged")
        proxy.stop_service()
        create_tree(ranger)

        proxy.start_service()
        receive_event(socket, "mapChanged")
        tree = create_tree(ranger)

        assert receive_event(socket, "pinChanged")["pin"]["id"] == tree["id"]


def test_scan_is_paid_once_when_postgresql_restarts_inside_its_transaction(
    postgresql_outage, hold_row_lock, count_trees_and_awards
):
    proxy, ranger = postgresql_outage
    path, upload = f"/trees/{uuid4()}", build_tree_upload(ranger)
    with ThreadPoolExecutor() as executor, hold_row_lock(User, ranger.id) as wait_for_writer:
        interrupted_request = executor.submit(ranger.put, path, json=upload)
        wait_for_writer()
        proxy.stop_service()
        assert get_error(interrupted_request.result()) == (503, "DATABASE_UNAVAILABLE")

    proxy.start_service()
    ranger.put(path, json=upload).raise_for_status()

    assert count_trees_and_awards() == (1, 1)


def test_smtp_outage_keeps_the_previous_code_and_the_hourly_allowance(client, inbox, monkeypatch):
    body = {"email": "outage@example.org"}
    client.post("/auth/code", json=body)
    code = re.search(r"\d{6}", inbox.list_messages(body["email"])[0]["text"]).group()
    monkeypatch.setattr(get_settings(), "smtp_port", find_free_port())

    errors = {get_error(client.post("/auth/code", json=body)) for _ in range(6)}

    assert errors == {(503, "MAIL_UNAVAILABLE")}
    assert client.post("/auth/verify", json=body | {"code": code}).status_code == 200


@pytest.fixture
def full_disk(monkeypatch):
    def raise_no_space(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    with monkeypatch.context() as patch:
        patch.setattr("os.fsync", raise_no_space)
        yield patch


def test_full_disk_gives_503_and_leaves_no_partial_file(ranger, full_disk):
    assert get_error(post_media(ranger, create_photo())) == (503, "STORAGE_UNAVAILABLE")
    assert list(get_settings().media_directory.glob("*/*")) == []


def test_upload_succeeds_once_the_disk_has_space_again(ranger, full_disk):
    photo = create_photo()
    post_media(ranger, photo)
    full_disk.undo()

    key = post_media(ranger, photo).json()["photoKey"]

    assert ranger.get(f"/media/{key}").status_code == 200
