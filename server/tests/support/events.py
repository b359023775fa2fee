import json
from contextlib import contextmanager

from websockets.sync.client import connect

WORLD = [-180, -90, 180, 90]


def connect_socket(base_url):
    return connect(f"{str(base_url).replace('http', 'ws', 1).rstrip('/')}/events", proxy=None)


def receive_event(socket, *event_types):
    """Return the next event that has one of `event_types`, skipping the others."""
    while (event := json.loads(socket.recv(timeout=30)))["type"] not in event_types:
        pass
    return event


@contextmanager
def subscribe_to_events(account, bbox=WORLD, base_url=None):
    with connect_socket(base_url or account.client.base_url) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": account.token}))
        socket.send(json.dumps({"type": "subscribe", "bbox": bbox}))
        receive_event(socket, "subscribed")
        yield socket
