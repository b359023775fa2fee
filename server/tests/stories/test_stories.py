import pytest

from tests.support.community import create_item, put_item
from tests.support.errors import get_error
from tests.support.media import upload_audio, upload_photo


def test_story_is_listed_and_counted_on_its_tree(ranger, other_ranger):
    tree = create_item(ranger, "tree")

    story = create_item(other_ranger, "story", treeId=tree.id)

    assert ranger.get(f"{tree.path}/stories").json()["items"] == [story.body | {"isOwn": False}]
    assert ranger.get(tree.path).json()["storyCount"] == 1


@pytest.mark.parametrize(("measured_seconds", "expected"), [(0.3, 1), (41.6, 42), (60.9, 60)])
def test_duration_is_measured_and_clamped(ranger, measured_seconds, expected):
    story = create_item(ranger, "story", audioKey=upload_audio(ranger, measured_seconds))

    assert story.body["durationSec"] == expected


def test_photo_is_refused_as_audio(ranger):
    response = put_item(ranger, "story", audioKey=upload_photo(ranger))

    assert get_error(response) == (422, "MEDIA_KEY_UNAVAILABLE")


def test_story_for_a_deleted_tree_is_refused(ranger):
    tree = create_item(ranger, "tree")
    ranger.delete(tree.path)

    assert get_error(put_item(ranger, "story", treeId=tree.id)) == (410, "TREE_REMOVED")


def test_deleting_a_tree_deletes_its_recordings(ranger, other_ranger):
    tree = create_item(ranger, "tree")
    story = create_item(other_ranger, "story", treeId=tree.id)

    ranger.delete(tree.path).raise_for_status()

    assert other_ranger.get(story.media_path).status_code == 404
