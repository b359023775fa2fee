from dataclasses import dataclass
from uuid import uuid4

from tests.support.media import upload_audio, upload_photo
from tests.support.trees import create_tree

POSITION = {"lat": 48.21, "lng": 16.38}
CAPTURED_AT = "2027-01-11T10:00:00+01:00"
COLLECTION_PATHS = {
    "tree": "/trees",
    "report": "/reports",
    "planting": "/plantings",
    "post": "/posts",
    "story": "/stories",
}
PAGE_PATHS = {"tree": "/t", "report": "/r", "planting": "/p", "post": "/n"}
PINNED_ITEM_TYPES = ["tree", "report", "planting"]


@dataclass
class Item:
    type: str
    body: dict

    @property
    def id(self):
        return self.body["id"]

    @property
    def path(self):
        return f"{COLLECTION_PATHS[self.type]}/{self.id}"

    @property
    def page_path(self):
        return f"{PAGE_PATHS[self.type]}/{self.id}"

    @property
    def media_path(self):
        return f"/media/{self.body.get('photoKey') or self.body['audioKey']}"


def build_upload(account, item_type, **fields):
    if item_type == "story":
        tree_id = fields.get("treeId") or create_tree(account)["id"]
        return {"treeId": tree_id, "audioKey": upload_audio(account)} | fields
    located_fields = POSITION | {"capturedAt": CAPTURED_AT}
    defaults = {
        "report": located_fields | {"type": "dumping", "note": "Two bags by the gate."},
        "planting": located_fields | {"speciesName": "Quercus robur", "plantedOn": "2027-01-10"},
        "post": {"text": "The linden is in bloom."},
    }
    return defaults[item_type] | {"photoKey": upload_photo(account)} | fields


def put_item(account, item_type, item_id=None, **fields):
    path = f"{COLLECTION_PATHS[item_type]}/{item_id or uuid4()}"
    return account.put(path, json=build_upload(account, item_type, **fields))


def create_item(account, item_type, **fields):
    if item_type == "tree":
        return Item("tree", create_tree(account, **fields))
    return Item(item_type, put_item(account, item_type, **fields).raise_for_status().json())


def is_visible(account, item):
    if item.type == "story":
        return item.id in list_ids(account, f"/trees/{item.body['treeId']}/stories")
    return account.get(item.path).is_success


def list_ids(account, path, **params):
    page = account.get(path, params=params).raise_for_status().json()
    return [entry["id"] for entry in page["items"]]


def find_pin(account, item):
    pins = account.get("/map", params={"bbox": "16,48,17,49"}).raise_for_status().json()["pins"]
    return next((pin for pin in pins if pin["id"] == item.id), None)


def flag_item(account, item, reason="spam"):
    return account.post("/flags", json={"itemType": item.type, "itemId": item.id, "reason": reason})


def hide_item(create_user, item):
    """Flag `item` from three new accounts, and return them."""
    accounts = [create_user() for _ in range(3)]
    for account in accounts:
        flag_item(account, item).raise_for_status()
    return accounts


def post_decision(account, item, action):
    request = {"itemType": item.type, "itemId": item.id, "action": action}
    return account.post("/moderation/decisions", json=request)


def list_queue_entries(moderator, section):
    response = moderator.get("/moderation/queue", params={"section": section})
    return response.raise_for_status().json()["items"]


def create_report(account, **fields):
    return create_item(account, "report", **fields).body


def create_planting(account, **fields):
    return create_item(account, "planting", **fields).body


def create_post(account, **fields):
    return create_item(account, "post", **fields).body


def create_story(account, tree_id):
    return create_item(account, "story", treeId=tree_id).body
