from itertools import count
from uuid import uuid4

from tests.support.media import upload_photo

OAK = "quercus-robur"
MAPLE = "acer-platanoides"
DEGREES_PER_METRE = 1 / 111_200

tree_indices = count()


def build_tree_upload(account, **fields):
    """A confirmed oak with a new photo, at least 20 m from the other default positions."""
    return {
        "lat": 48.2 + next(tree_indices) % 500 * 20 * DEGREES_PER_METRE,
        "lng": 16.37,
        "photoKey": fields.get("photoKey") or upload_photo(account),
        "capturedAt": "2027-01-11T10:00:00+01:00",
        "speciesTaxonId": OAK,
    } | fields


def put_tree(account, tree_id=None, **fields):
    return account.put(f"/trees/{tree_id or uuid4()}", json=build_tree_upload(account, **fields))


def create_tree(account, **fields):
    return put_tree(account, **fields).raise_for_status().json()
