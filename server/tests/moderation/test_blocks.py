from uuid import uuid4

import pytest

from tests.support.community import create_item, is_visible, list_ids
from tests.support.errors import get_error


@pytest.mark.parametrize("item_type", ["post", "story"])
def test_block_hides_the_item_from_the_blocker_only(ranger, other_ranger, create_user, item_type):
    item = create_item(other_ranger, item_type)

    ranger.put(f"/blocks/{other_ranger.id}")

    assert not is_visible(ranger, item)
    assert is_visible(create_user(), item)


def test_block_does_not_hide_reports_which_would_reveal_their_author(ranger, other_ranger):
    report = create_item(other_ranger, "report")

    ranger.put(f"/blocks/{other_ranger.id}")

    assert is_visible(ranger, report)


def test_unblock_returns_the_posts_to_the_feed(ranger, other_ranger):
    post = create_item(other_ranger, "post")
    ranger.put(f"/blocks/{other_ranger.id}")
    assert list_ids(ranger, "/posts") == []

    ranger.delete(f"/blocks/{other_ranger.id}")

    assert list_ids(ranger, "/posts") == [post.id]


def test_repeated_block_is_listed_once_and_only_to_the_blocker(ranger, other_ranger):
    for _ in range(2):
        ranger.put(f"/blocks/{other_ranger.id}").raise_for_status()

    assert list_ids(ranger, "/blocks") == [str(other_ranger.id)]
    assert list_ids(other_ranger, "/blocks") == []


def test_blocking_oneself_is_refused(ranger):
    assert get_error(ranger.put(f"/blocks/{ranger.id}")) == (422, "CANNOT_BLOCK_SELF")


def test_blocking_an_unknown_user_returns_404(ranger):
    assert get_error(ranger.put(f"/blocks/{uuid4()}")) == (404, "USER_NOT_FOUND")
