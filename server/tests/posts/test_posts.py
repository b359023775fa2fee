from uuid import uuid4

import pytest

from tests.support.community import create_item, hide_item, list_ids, put_item
from tests.support.errors import get_error
from tests.support.rewards import befriend
from treeward.pagination import PAGE_SIZE


def test_post_needs_no_photo_and_earns_nothing(ranger):
    post = create_item(ranger, "post", photoKey=None)

    assert ranger.get(post.path).json() == post.body
    assert ranger.get_balance() == 0


def test_text_may_have_300_code_points(ranger):
    assert create_item(ranger, "post", text="🌳" * 300).body["text"] == "🌳" * 300


@pytest.mark.parametrize("text", [" \n", "x" * 301, "a\0"])
def test_invalid_text_is_refused(ranger, text):
    assert get_error(put_item(ranger, "post", text=text)) == (422, "INVALID_REQUEST")


def test_city_feed_has_the_posts_of_the_callers_city_newest_first(create_user):
    reader = create_user(city_id="vienna")
    own_post = create_item(reader, "post")
    neighbours_post = create_item(create_user(city_id="vienna"), "post")
    create_item(create_user(city_id="graz"), "post")

    assert list_ids(reader, "/posts", scope="city") == [neighbours_post.id, own_post.id]


def test_city_feed_has_every_city_without_a_home_area(ranger, create_user):
    post = create_item(create_user(city_id="graz"), "post")

    assert list_ids(ranger, "/posts", scope="city") == [post.id]


def test_friends_feed_has_friends_and_own_posts_only(ranger, other_ranger, create_user):
    befriend(ranger, other_ranger)
    own_post, friends_post = create_item(ranger, "post"), create_item(other_ranger, "post")
    create_item(create_user(), "post")

    assert list_ids(ranger, "/posts", scope="friends") == [friends_post.id, own_post.id]


def test_feed_shows_a_hidden_post_only_to_its_author(ranger, other_ranger, create_user):
    post = create_item(ranger, "post")

    hide_item(create_user, post)

    assert list_ids(ranger, "/posts") == [post.id]
    assert list_ids(other_ranger, "/posts") == []


def test_next_page_continues_the_feed(ranger):
    def put_post():
        return ranger.put(f"/posts/{uuid4()}", json={"text": "Hello"}).json()["id"]

    post_ids = [put_post() for _ in range(PAGE_SIZE + 1)]

    cursor = ranger.get("/posts").json()["nextCursor"]

    assert list_ids(ranger, "/posts", cursor=cursor) == post_ids[:1]


def test_posting_is_rate_limited(ranger, monkeypatch):
    monkeypatch.setattr("treeward.posts.service.POST_LIMIT_PER_USER", "1/hour")
    create_item(ranger, "post")

    assert get_error(put_item(ranger, "post")) == (429, "RATE_LIMITED")
