from datetime import timedelta

import pytest
import time_machine

from tests.support.errors import get_error
from tests.support.media import create_photo, upload_audio, upload_photo
from tests.support.trees import create_tree, put_tree
from tests.support.waiting import run_concurrently
from treeward.config import get_settings
from treeward.media.service import set_media_visibility
from treeward.media.storage import Variant, get_media_path
from treeward.media.tasks import clean_up_media


def list_stored_files():
    return list(get_settings().media_directory.glob("*/*"))


def test_repeated_upload_returns_one_key_and_stores_one_photo(ranger):
    content = create_photo()

    keys = run_concurrently([lambda: upload_photo(ranger, content)] * 3)

    assert len(set(keys)) == 1
    assert len(list_stored_files()) == 2


def test_same_bytes_get_a_new_key_once_attached(ranger):
    content = create_photo()
    tree = create_tree(ranger, photoKey=upload_photo(ranger, content))

    assert upload_photo(ranger, content) != tree["photoKey"]


def test_key_of_another_user_cannot_be_attached(ranger, other_ranger):
    response = put_tree(ranger, photoKey=upload_photo(other_ranger))

    assert get_error(response) == (422, "MEDIA_KEY_UNAVAILABLE")


def test_key_cannot_be_attached_twice(ranger):
    response = put_tree(ranger, photoKey=create_tree(ranger)["photoKey"])

    assert get_error(response) == (422, "MEDIA_KEY_UNAVAILABLE")


def test_audio_key_cannot_be_attached_as_a_photo(ranger):
    response = put_tree(ranger, photoKey=upload_audio(ranger))

    assert get_error(response) == (422, "MEDIA_KEY_UNAVAILABLE")


@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [("client", 404), ("other_ranger", 404), ("ranger", 200), ("moderator", 200)],
)
def test_hidden_media_is_served_only_to_its_owner_and_moderators(
    request, ranger, session, caller, expected_status
):
    key = upload_photo(ranger)
    set_media_visibility(session, key, is_public=False)

    assert request.getfixturevalue(caller).get(f"/media/{key}").status_code == expected_status


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(6, 2), (8, 0)])
def test_clean_up_deletes_unattached_media_after_seven_days(ranger, age_days, expected_file_count):
    upload_photo(ranger)

    with time_machine.travel(timedelta(days=age_days)):
        clean_up_media()

    assert len(list_stored_files()) == expected_file_count


def test_clean_up_keeps_attached_media(ranger):
    key = create_tree(ranger)["photoKey"]

    with time_machine.travel(timedelta(days=8)):
        clean_up_media()

    assert ranger.get(f"/media/{key}").status_code == 200


def test_clean_up_deletes_an_old_file_without_a_row(database):
    path = get_media_path("ab" * 16, Variant.PHOTO)
    path.parent.mkdir(parents=True)
    path.write_bytes(create_photo())

    with time_machine.travel(timedelta(days=8)):
        clean_up_media()

    assert not path.exists()
