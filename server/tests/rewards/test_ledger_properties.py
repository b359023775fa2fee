"""Random sequences of create, re-send, delete and moderate, through the real API."""

from dataclasses import dataclass
from uuid import uuid4

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import func, select

from tests.support.media import create_photo, upload_photo
from tests.support.rewards import befriend, grant
from treeward.rewards.models import LedgerEntry

ITEM_FIELDS = {
    "tree": {"speciesTaxonId": "quercus-robur"},
    "report": {"type": "dumping", "note": ""},
    "planting": {"speciesName": "Quercus robur", "plantedOn": "2027-01-10"},
}
COMMON_FIELDS = {"lat": 48.2, "lng": 16.37, "capturedAt": "2027-01-11T10:00:00Z"}


@dataclass
class Item:
    type: str
    id: str
    body: dict
    amount: int

    @property
    def path(self):
        return f"/{self.type}s/{self.id}"


def test_balance_equals_the_ledger_and_the_awards_of_live_items(create_user, moderator, session):
    class LedgerMachine(RuleBasedStateMachine):
        items = Bundle("items")

        def __init__(self):
            super().__init__()
            self.user = create_user()
            self.photos = [create_photo() for _ in range(4)]
            self.live_items = {}

        @rule(
            target=items,
            item_type=st.sampled_from(list(ITEM_FIELDS)),
            photo_index=st.integers(0, 3),
        )
        def create_item(self, item_type, photo_index):
            photo_key = upload_photo(self.user, self.photos[photo_index])
            body = COMMON_FIELDS | ITEM_FIELDS[item_type] | {"photoKey": photo_key}
            item = Item(item_type, str(uuid4()), body, amount=0)
            item.amount = self.user.put(item.path, json=body).json()["award"]["amount"]
            self.live_items[item.id] = item
            return item

        @rule(item=items)
        def resend_item(self, item):
            assert self.user.put(item.path, json=item.body).status_code in (200, 410)

        @rule(item=items)
        def delete_item(self, item):
            self.user.delete(item.path).raise_for_status()
            self.live_items.pop(item.id, None)

        @rule(item=items, action=st.sampled_from(["keep", "remove", "verify", "reject"]))
        def moderate_item(self, item, action):
            reference = {"itemType": item.type, "itemId": item.id}
            create_user().post("/flags", json=reference | {"reason": "spam"})
            response = moderator.post("/moderation/decisions", json=reference | {"action": action})
            assert response.status_code < 500
            if response.is_success and action in ("remove", "reject"):
                self.live_items.pop(item.id, None)

        @rule()
        def raise_boost(self):
            friend = create_user()
            grant(friend)
            befriend(self.user, friend)

        @invariant()
        def check_balance(self):
            ledger_sum = session.scalar(
                select(func.sum(LedgerEntry.amount)).where(LedgerEntry.user_id == self.user.id)
            )
            live_sum = sum(item.amount for item in self.live_items.values())
            assert self.user.get_balance() == (ledger_sum or 0) == live_sum

    run_state_machine_as_test(
        LedgerMachine, settings=settings(max_examples=15, stateful_step_count=20)
    )
