from functools import partial
from uuid import uuid4

import pytest

from tests.support.community import (
    COLLECTION_PATHS,
    PINNED_ITEM_TYPES,
    Item,
    create_item,
    find_pin,
    flag_item,
    hide_item,
    is_visible,
    post_decision,
)
from tests.support.errors import get_error
from tests.support.waiting import run_concurrently


@pytest.mark.parametrize("item_type", COLLECTION_PATHS)
def test_three_flags_hide_an_item_from_all_but_author_and_moderators(
    ranger, other_ranger, moderator, create_user, item_type
):
    item = create_item(ranger, item_type)

    hide_item(create_user, item)

    visibilities = [is_visible(account, item) for account in (other_ranger, ranger, moderator)]
    assert visibilities == [False, True, True]


@pytest.mark.parametrize("item_type", COLLECTION_PATHS)
def test_hidden_media_is_served_only_to_author_and_moderators(
    client, ranger, other_ranger, moderator, create_user, item_type
):
    item = create_item(ranger, item_type)

    hide_item(create_user, item)

    callers = (client, other_ranger, ranger, moderator)
    assert [caller.get(item.media_path).status_code for caller in callers] == [404, 404, 200, 200]


@pytest.mark.parametrize("item_type", PINNED_ITEM_TYPES)
def test_hidden_item_leaves_the_map(ranger, create_user, item_type):
    item = create_item(ranger, item_type)

    hide_item(create_user, item)

    assert find_pin(ranger, item) is None


def test_repeated_flags_of_two_users_hide_nothing(ranger, other_ranger, create_user):
    post = create_item(ranger, "post")

    for account in [other_ranger, create_user()] * 2:
        flag_item(account, post).raise_for_status()

    assert is_visible(other_ranger, post)


def test_three_simultaneous_flags_hide_an_item(ranger, other_ranger, create_user):
    post = create_item(ranger, "post")

    run_concurrently([partial(flag_item, create_user(), post) for _ in range(3)])

    assert not is_visible(other_ranger, post)


def test_same_users_cannot_hide_a_kept_item_again(ranger, other_ranger, moderator, create_user):
    post = create_item(ranger, "post")
    accounts = hide_item(create_user, post)
    post_decision(moderator, post, "keep")

    for account in accounts:
        flag_item(account, post).raise_for_status()

    assert is_visible(other_ranger, post)


def test_author_cannot_flag_their_own_item(ranger):
    assert get_error(flag_item(ranger, create_item(ranger, "post"))) == (403, "OWN_ITEM")


def test_flag_on_an_unknown_item_returns_404(ranger):
    response = flag_item(ranger, Item("story", {"id": str(uuid4())}))

    assert get_error(response) == (404, "STORY_NOT_FOUND")
