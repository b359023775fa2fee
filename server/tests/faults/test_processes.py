from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
import time_machine

from dev.processes import run_worker
from tests.support.events import receive_event, subscribe_to_events
from tests.support.media import create_photo, upload_photo
from tests.support.trees import build_tree_upload, create_tree
from tests.support.waiting import wait_until
from treeward.config import get_settings
from treeward.trees.models import Tree
from treeward.trees.tasks import requeue_overdue_recognitions
from treeward.users.models import User


def test_pin_reaches_a_socket_on_another_api_process(ranger, start_api):
    _, remote_ranger = start_api()

    with subscribe_to_events(ranger) as socket:
        tree = create_tree(remote_ranger)

        assert receive_event(socket, "pinChanged")["pin"]["id"] == tree["id"]


def test_photo_is_stored_once_when_the_api_is_killed_during_its_upload(ranger, start_api):
    process, remote_ranger = start_api()
    photo = create_photo()
    request = httpx.Request("POST", "/media", files={"file": photo})

    def stream_until_killed():
        yield request.read()[:300]
        process.kill()
        process.wait()
        yield request.read()[300:]

    with pytest.raises(httpx.TransportError):
        headers = {"Content-Type": request.headers["Content-Type"]}
        remote_ranger.post("/media", content=stream_until_killed(), headers=headers)
    key = upload_photo(ranger, photo)

    assert {path.name[:32] for path in get_settings().media_directory.glob("*/*")} == {key}


def test_scan_is_paid_once_when_the_api_is_killed_inside_its_transaction(
    ranger, start_api, hold_row_lock, count_trees_and_awards
):
    process, remote_ranger = start_api()
    path, upload = f"/trees/{uuid4()}", build_tree_upload(ranger)
    with ThreadPoolExecutor() as executor, hold_row_lock(User, ranger.id) as wait_for_writer:
        executor.submit(remote_ranger.put, path, json=upload)
        wait_for_writer()
        process.kill()
        process.wait()
    assert count_trees_and_awards() == (0, 0)

    ranger.put(path, json=upload).raise_for_status()

    assert count_trees_and_awards() == (1, 1)


def test_scan_is_recognised_after_a_worker_dies_in_its_task(
    ranger, hold_row_lock, count_trees_and_awards
):
    tree = create_tree(ranger, speciesTaxonId=None)
    with hold_row_lock(Tree, tree["id"]) as wait_for_writer, run_worker() as worker:
        wait_for_writer()
        worker.kill()

    with time_machine.travel(timedelta(minutes=2)):
        requeue_overdue_recognitions()
    with run_worker():
        wait_until(lambda: ranger.get(f"/trees/{tree['id']}").json()["status"] == "active", 120)

    assert count_trees_and_awards() == (1, 1)
