"""Each test holds one transaction open until a request waits for one of its locks."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from uuid import UUID

import pytest

from tests.support.community import create_item
from tests.support.errors import get_error
from tests.support.media import create_photo, post_media
from tests.support.rewards import befriend
from tests.support.trees import create_tree
from tests.support.waiting import COUNT_BLOCKED_CONNECTIONS, wait_until
from treeward.account.deletion import delete_account
from treeward.database import open_transaction
from treeward.items.models import ItemType
from treeward.moderation.targets import lock_target, remove_target
from treeward.users.models import User


@pytest.fixture
def open_blocking_transaction(session):
    """Yields a transaction, and a function that starts a request and waits until it blocks."""

    @contextmanager
    def open_with_executor():
        with ThreadPoolExecutor(1) as executor, open_transaction() as transaction:

            def start_request(send_request):
                future = executor.submit(send_request)
                wait_until(lambda: future.done() or session.scalar(COUNT_BLOCKED_CONNECTIONS))
                return future

            yield transaction, start_request

    return open_with_executor


@pytest.fixture
def send_during_deletion(ranger, open_blocking_transaction):
    def send(send_request):
        with open_blocking_transaction() as (transaction, start_request):
            delete_account(transaction, transaction.get(User, ranger.id))
            future = start_request(send_request)
        return future.result()

    return send


def test_upload_during_the_callers_deletion_gets_a_retryable_error(ranger, send_during_deletion):
    response = send_during_deletion(partial(post_media, ranger, create_photo()))

    assert get_error(response) == (503, "CONCURRENT_CHANGE")


def test_rename_during_the_callers_deletion_gives_401(ranger, send_during_deletion):
    response = send_during_deletion(partial(ranger.patch, "/me", json={"displayName": "Maya"}))

    assert get_error(response) == (401, "UNAUTHORISED")


def test_invite_code_of_a_user_in_deletion_is_unknown(ranger, other_ranger, send_during_deletion):
    response = send_during_deletion(partial(befriend, other_ranger, ranger))

    assert get_error(response) == (404, "INVITE_CODE_UNKNOWN")


def test_tree_is_deleted_during_the_deletion_of_a_user_who_sighted_it(
    ranger, other_ranger, send_during_deletion
):
    tree = create_tree(other_ranger)
    create_tree(ranger, lat=tree["lat"], existingTreeId=tree["id"])

    response = send_during_deletion(partial(other_ranger.delete, f"/trees/{tree['id']}"))

    assert response.status_code == 204


@pytest.mark.parametrize("item_type", ["tree", "report", "planting", "post", "story"])
def test_deletion_succeeds_while_a_moderator_removes_an_item_of_the_user(
    ranger, moderator, open_blocking_transaction, item_type
):
    item = create_item(ranger, item_type)

    with open_blocking_transaction() as (transaction, start_request):
        viewer = transaction.get(User, moderator.id)
        target = lock_target(transaction, ItemType(item_type), UUID(item.id), viewer)
        future = start_request(partial(ranger.delete, "/me"))
        remove_target(transaction, target)

    assert future.result().status_code == 204
