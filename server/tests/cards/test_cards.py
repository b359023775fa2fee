from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.community import Item, create_item, list_ids
from tests.support.errors import get_error
from tests.support.trees import MAPLE, OAK
from tests.support.waiting import run_concurrently
from treeward.cards.models import Card
from treeward.cards.rarity import classify_rarity
from treeward.database import open_transaction
from treeward.map.clusters import apply_count_changes
from treeward.species.catalogue import find_species
from treeward.trees.models import SpeciesState, Tree
from treeward.trees.service import publish_tree


def insert_trees(tree_count, species, **columns):
    """`species` is a taxon ID, a name that the catalogue lacks, or None for Unknown."""
    trees = [
        Tree(
            id=uuid4(),
            lat=10,
            lng=10,
            species_state=SpeciesState.CONFIRMED if species else SpeciesState.UNKNOWN,
            species_taxon_id=species if find_species(species) else None,
            species_name=species,
            **columns,
        )
        for _ in range(tree_count)
    ]
    with open_transaction() as session:
        for tree in trees:
            publish_tree(session, tree)
        session.add_all(trees)
    return Item("tree", {"id": str(trees[0].id)})


def craft_card(account, tree):
    return account.put(f"{tree.path}/card").raise_for_status().json()


@pytest.mark.parametrize(
    ("species_tree_count", "total_tree_count", "expected"),
    [
        (1, 99, "common"),
        (1, 100, "uncommon"),
        (1, 101, "rare"),
        (5, 101, "uncommon"),
        (5, 100, "common"),
    ],
)
def test_rarity_thresholds(species_tree_count, total_tree_count, expected):
    assert classify_rarity(species_tree_count, total_tree_count) == expected


def test_rarity_counts_cells_and_changes_that_cells_do_not_yet_include(ranger):
    insert_trees(60, MAPLE)
    with open_transaction() as session:
        apply_count_changes(session)
    insert_trees(40, MAPLE)
    oak = insert_trees(1, OAK)

    assert ranger.get(oak.path).json()["rarity"] == "rare"


def test_rarity_counts_species_that_the_catalogue_lacks(ranger):
    insert_trees(98, "Arbor vulgaris")
    tree = insert_trees(2, "Arbor rara")

    assert craft_card(ranger, tree)["rarity"] == "uncommon"


def test_rarity_ignores_unknown_hidden_and_duplicate_trees(ranger):
    maple = insert_trees(98, MAPLE)
    insert_trees(1, None)
    insert_trees(1, MAPLE, is_hidden=True)
    insert_trees(1, MAPLE, duplicate_of_id=maple.id)
    oak = insert_trees(1, OAK)

    assert craft_card(ranger, oak)["rarity"] == "common"


def test_tree_detail_names_only_the_callers_card(ranger, other_ranger):
    tree = create_item(ranger, "tree")

    card = craft_card(ranger, tree)

    assert ranger.get(tree.path).json()["myCardId"] == card["id"]
    assert other_ranger.get(tree.path).json()["myCardId"] is None


def test_simultaneous_crafts_create_one_card(ranger, session):
    tree = create_item(ranger, "tree")

    cards = run_concurrently([partial(craft_card, ranger, tree)] * 10)

    assert len({card["id"] for card in cards}) == 1
    assert session.scalar(select(func.count(Card.id))) == 1


def test_unknown_tree_gives_no_card(ranger):
    tree = insert_trees(1, None)

    assert get_error(ranger.put(f"{tree.path}/card")) == (409, "TREE_HAS_NO_SPECIES")


def test_possible_duplicate_gives_no_card(ranger):
    tree = insert_trees(1, OAK, duplicate_of_id=insert_trees(1, OAK).id)

    assert get_error(ranger.put(f"{tree.path}/card")) == (409, "TREE_NOT_ACTIVE")


def test_deleted_card_leaves_the_collection(ranger):
    card = craft_card(ranger, create_item(ranger, "tree"))

    ranger.delete(f"/cards/{card['id']}")

    assert list_ids(ranger, "/cards") == []
    assert get_error(ranger.get(f"/cards/{card['id']}")) == (410, "CARD_REMOVED")


def test_crafting_after_deletion_restores_the_card_with_its_rarity(ranger):
    tree = create_item(ranger, "tree")
    card = craft_card(ranger, tree)
    ranger.delete(f"/cards/{card['id']}")
    insert_trees(100, MAPLE)

    assert craft_card(ranger, tree) == card
    assert list_ids(ranger, "/cards") == [card["id"]]


def test_card_outlives_its_tree(ranger, other_ranger):
    tree = create_item(ranger, "tree")
    card = craft_card(other_ranger, tree)

    ranger.delete(tree.path)

    expected = card | {"photoKey": None, "isTreeAvailable": False}
    assert other_ranger.get(f"/cards/{card['id']}").json() == expected


def test_collection_is_filtered_and_summarised_by_rarity(ranger):
    craft_card(ranger, insert_trees(100, MAPLE))
    craft_card(ranger, insert_trees(1, MAPLE))
    rare_card = craft_card(ranger, insert_trees(1, OAK))

    assert list_ids(ranger, "/cards", rarity="rare") == [rare_card["id"]]
    assert ranger.get("/cards/summary").json() == {
        "cardCount": 3,
        "speciesCount": 2,
        "rarityCounts": {"common": 2, "uncommon": 0, "rare": 1},
    }
