import json

import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.events import connect_socket, receive_event, subscribe_to_events
from tests.support.trees import create_tree, put_tree
from treeward.events.hub import MAP_CHANGED_JSON, MAX_QUEUED_EVENTS, Subscriber


def get_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_event(socket)
    return closure.value.rcvd.code


def test_only_pins_in_the_bbox_are_sent(ranger, other_ranger):
    with subscribe_to_events(other_ranger, [179, -20, -179, -10]) as socket:
        create_tree(ranger, lat=-16, lng=0)
        inside_tree = create_tree(ranger, lat=-16, lng=-179.5)

        assert receive_event(socket, "pinChanged")["pin"]["id"] == inside_tree["id"]


def test_deletion_is_sent_as_a_removed_pin(ranger, other_ranger):
    tree = create_tree(ranger)

    with subscribe_to_events(other_ranger) as socket:
        ranger.delete(f"/trees/{tree['id']}")

        assert receive_event(socket, "pinRemoved")["id"] == tree["id"]


def test_balance_event_reaches_only_its_user(ranger, other_ranger):
    with subscribe_to_events(ranger) as socket:
        create_tree(other_ranger)
        own_tree = create_tree(ranger)

        assert receive_event(socket, "balanceChanged")["refId"] == own_tree["id"]


def test_rolled_back_request_sends_no_event(ranger, monkeypatch):
    def raise_error(*_arguments, **_options):
        raise RuntimeError

    with subscribe_to_events(ranger) as socket:
        with monkeypatch.context() as patch:
            patch.setattr("treeward.trees.scans.grant_award", raise_error)
            put_tree(ranger)
        stored_tree = create_tree(ranger)

        assert receive_event(socket, "pinChanged")["pin"]["id"] == stored_tree["id"]


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        (json.dumps({"type": "authenticate", "token": "wrong"}), 4401),
        (json.dumps({"type": "subscribe", "bbox": [0, 0, 1, 1]}), 1008),
        (b"binary", 1008),
        ("x" * 5000, 1009),
    ],
    ids=["wrong-token", "no-token", "binary", "oversized"],
)
def test_bad_first_message_closes_the_socket(client, message, expected_code):
    with connect_socket(client.base_url) as socket:
        socket.send(message)

        assert get_close_code(socket) == expected_code


def test_sign_out_closes_an_open_socket(ranger, monkeypatch):
    monkeypatch.setattr("treeward.events.router.SESSION_CHECK_INTERVAL_SECONDS", 0.05)

    with subscribe_to_events(ranger) as socket:
        ranger.post("/auth/sign-out")

        assert get_close_code(socket) == 4401


def test_socket_beyond_the_limit_is_closed(client, monkeypatch):
    monkeypatch.setattr("treeward.events.router.MAX_SOCKETS_PER_PROCESS", 0)

    with connect_socket(client.base_url) as socket:
        assert get_close_code(socket) == 1013


def test_backlog_of_a_slow_client_is_replaced_by_map_changed():
    subscriber = Subscriber()

    for index in range(MAX_QUEUED_EVENTS + 1):
        subscriber.enqueue_event(str(index))

    assert (subscriber.outbox.qsize(), subscriber.outbox.get_nowait()) == (2, MAP_CHANGED_JSON)
