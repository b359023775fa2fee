from functools import partial
from uuid import uuid4

import pytest

from tests.support.community import (
    COLLECTION_PATHS,
    PAGE_PATHS,
    PINNED_ITEM_TYPES,
    build_upload,
    create_item,
    find_pin,
    put_item,
)
from tests.support.errors import get_error
from tests.support.media import upload_photo
from tests.support.waiting import run_concurrently

UPLOADED_ITEM_TYPES = ["report", "planting", "post", "story"]
AWARDS = [("tree", 5), ("report", 5), ("planting", 10)]


@pytest.mark.parametrize("item_type", UPLOADED_ITEM_TYPES)
def test_simultaneous_repeats_of_an_upload_all_return_one_item(ranger, item_type):
    path = f"{COLLECTION_PATHS[item_type]}/{uuid4()}"
    send_upload = partial(ranger.put, path, json=build_upload(ranger, item_type))

    responses = run_concurrently([send_upload] * 6)

    assert {response.status_code for response in responses} == {200}
    assert len({response.json()["createdAt"] for response in responses}) == 1


@pytest.mark.parametrize(("item_type", "amount"), AWARDS[1:])
def test_repeated_upload_is_rewarded_once(ranger, item_type, amount):
    item = create_item(ranger, item_type)

    response = put_item(ranger, item_type, item.id)

    assert response.json()["award"]["amount"] == amount
    assert ranger.get_balance() == amount


@pytest.mark.parametrize("item_type", UPLOADED_ITEM_TYPES)
def test_upload_under_another_users_id_returns_409(ranger, other_ranger, item_type):
    item = create_item(ranger, item_type)

    assert get_error(put_item(other_ranger, item_type, item.id)) == (409, "ID_IN_USE")


@pytest.mark.parametrize("item_type", ["report", "planting", "post"])
def test_upload_with_another_users_photo_is_refused(ranger, other_ranger, item_type):
    response = put_item(ranger, item_type, photoKey=upload_photo(other_ranger))

    assert get_error(response) == (422, "MEDIA_KEY_UNAVAILABLE")


@pytest.mark.parametrize("item_type", UPLOADED_ITEM_TYPES)
def test_late_upload_does_not_recreate_a_deleted_item(ranger, item_type):
    item = create_item(ranger, item_type)
    ranger.delete(item.path)

    assert get_error(put_item(ranger, item_type, item.id)) == (410, f"{item_type.upper()}_REMOVED")


@pytest.mark.parametrize("item_type", PAGE_PATHS)
def test_deleted_item_returns_410(ranger, other_ranger, item_type):
    item = create_item(ranger, item_type)
    ranger.delete(item.path)

    assert get_error(other_ranger.get(item.path)) == (410, f"{item_type.upper()}_REMOVED")


@pytest.mark.parametrize("item_type", PAGE_PATHS)
def test_unknown_id_returns_404(ranger, item_type):
    response = ranger.get(f"{COLLECTION_PATHS[item_type]}/{uuid4()}")

    assert get_error(response) == (404, f"{item_type.upper()}_NOT_FOUND")


@pytest.mark.parametrize("item_type", COLLECTION_PATHS)
def test_deletion_deletes_the_media(ranger, item_type):
    item = create_item(ranger, item_type)

    ranger.delete(item.path)

    assert ranger.get(item.media_path).status_code == 404


@pytest.mark.parametrize("item_type", COLLECTION_PATHS)
def test_simultaneous_deletions_all_succeed(ranger, item_type):
    item = create_item(ranger, item_type)

    responses = run_concurrently([partial(ranger.delete, item.path)] * 4)

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize(("item_type", "amount"), AWARDS)
def test_deletion_reverses_only_that_items_award(ranger, item_type, amount):
    create_item(ranger, item_type)
    item = create_item(ranger, item_type)

    ranger.delete(item.path)

    assert ranger.get_balance() == amount


@pytest.mark.parametrize("item_type", PINNED_ITEM_TYPES)
def test_deletion_removes_the_pin(ranger, item_type):
    item = create_item(ranger, item_type)
    assert find_pin(ranger, item)["type"] == item_type

    ranger.delete(item.path)

    assert find_pin(ranger, item) is None
