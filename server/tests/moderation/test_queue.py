from unittest.mock import Mock

import pytest
from sqlalchemy import event

from tests.support.community import (
    COLLECTION_PATHS,
    create_item,
    flag_item,
    hide_item,
    list_queue_entries,
    post_decision,
)
from tests.support.trees import DEGREES_PER_METRE, MAPLE
from treeward.database import get_engine


@pytest.mark.parametrize("item_type", COLLECTION_PATHS)
def test_flagged_item_is_listed_once_with_its_reasons(ranger, moderator, create_user, item_type):
    item = create_item(ranger, item_type)
    for reason in ("privacy", "spam", "spam"):
        flag_item(create_user(), item, reason)

    [entry] = list_queue_entries(moderator, "flagged")

    assert (entry["item"]["itemType"], entry["item"]["id"]) == (item_type, item.id)
    assert entry["item"]["author"]["id"] == str(ranger.id)
    assert entry["flags"] == [
        {"reason": "spam", "flagCount": 2},
        {"reason": "privacy", "flagCount": 1},
    ]


@pytest.mark.parametrize("item_type", COLLECTION_PATHS)
def test_deleted_item_leaves_the_queue(ranger, other_ranger, moderator, item_type):
    item = create_item(ranger, item_type)
    flag_item(other_ranger, item)

    ranger.delete(item.path)

    assert list_queue_entries(moderator, "flagged") == []
    assert moderator.get("/moderation/counts").json()["flagged"] == 0


def test_hidden_item_stays_queued_when_its_flaggers_delete_their_accounts(
    ranger, moderator, create_user
):
    for account in hide_item(create_user, create_item(ranger, "post")):
        account.delete("/me").raise_for_status()

    assert len(list_queue_entries(moderator, "flagged")) == 1


def test_duplicate_is_listed_beside_its_original(ranger, other_ranger, moderator):
    original = create_item(ranger, "tree", lat=48.3)
    duplicate = create_item(other_ranger, "tree", lat=48.3 + 2 * DEGREES_PER_METRE)

    [entry] = list_queue_entries(moderator, "duplicates")

    assert entry["item"]["id"] == duplicate.id
    assert entry["duplicate"]["original"]["id"] == original.id
    assert entry["duplicate"]["distanceMetres"] == 2


def test_duplicate_leaves_the_queue_when_its_original_gets_another_species(ranger, moderator):
    original = create_item(ranger, "tree", lat=48.3)
    create_item(ranger, "tree", lat=48.3)

    ranger.put(f"{original.path}/species", json={"speciesTaxonId": MAPLE}).raise_for_status()

    assert list_queue_entries(moderator, "duplicates") == []


def test_report_moves_through_the_sections_with_its_actions(ranger, moderator):
    report = create_item(ranger, "report", type="hazard", note="Split trunk")
    [open_entry] = list_queue_entries(moderator, "openReports")

    post_decision(moderator, report, "verify")

    [verified_entry] = list_queue_entries(moderator, "verifiedReports")
    assert (open_entry["item"]["reportType"], open_entry["item"]["text"]) == (
        "hazard",
        "Split trunk",
    )
    assert (open_entry["actions"], verified_entry["actions"]) == (["verify", "reject"], ["resolve"])
    assert list_queue_entries(moderator, "openReports") == []


def test_counts_omit_the_moderators_own_items(ranger, other_ranger, moderator):
    for author, lat in ((ranger, 48.3), (moderator, 48.4)):
        flag_item(other_ranger, create_item(author, "report"))
        create_item(other_ranger, "tree", lat=lat)
        create_item(author, "tree", lat=lat)

    counts = moderator.get("/moderation/counts").json()

    assert counts == {"flagged": 1, "duplicates": 1, "openReports": 1, "verifiedReports": 0}


@pytest.mark.parametrize("section", ["flagged", "duplicates", "openReports"])
def test_query_count_does_not_grow_with_the_entries(other_ranger, moderator, create_user, section):
    def add_entries_and_count_queries(lat):
        create_item(create_user(), "tree", lat=lat)
        flag_item(other_ranger, create_item(create_user(), "tree", lat=lat))
        flag_item(other_ranger, create_item(create_user(), "report"))
        record_statement = Mock()
        event.listen(get_engine(), "after_execute", record_statement)
        list_queue_entries(moderator, section)
        event.remove(get_engine(), "after_execute", record_statement)
        return record_statement.call_count

    assert add_entries_and_count_queries(48.3) == add_entries_and_count_queries(48.4)
