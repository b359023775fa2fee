import pytest

from tests.support.community import create_item
from tests.support.rewards import grant
from tests.support.trees import MAPLE, OAK, create_tree
from treeward.rewards.models import Activity


def get_progress(account):
    return account.get("/me/progress").json()


@pytest.mark.parametrize(
    ("rank_points", "expected_rank", "expected_next_points"),
    [(0, "seed", 50), (49, "seed", 50), (50, "sprout", 200), (1499, "youngTree", 1500)],
)
def test_rank_and_next_goal_follow_the_points(
    create_user, rank_points, expected_rank, expected_next_points
):
    progress = get_progress(create_user(rank_points=rank_points))

    assert progress["rank"]["id"] == expected_rank
    assert progress["nextRank"]["minPoints"] == expected_next_points


def test_highest_rank_has_no_next_goal(ranger):
    grant(ranger, 5000, Activity.DAILY_TOP_FIVE)

    assert get_progress(ranger)["nextRank"] is None


def test_co2_counts_guarded_trees_and_plantings_but_not_scans(ranger):
    create_tree(ranger)
    ranger.put(f"/trees/{create_tree(ranger)['id']}/guardian")
    create_item(ranger, "planting")

    assert get_progress(ranger)["co2KgPerYear"] == 44


def test_species_include_sightings_of_existing_trees(ranger, other_ranger):
    maple = create_tree(other_ranger, speciesTaxonId=MAPLE)
    create_tree(ranger, lat=maple["lat"], existingTreeId=maple["id"])
    create_tree(ranger)
    create_tree(ranger)

    species = ranger.get("/me/species").json()["items"]

    assert [(entry["taxonId"], entry["treeCount"]) for entry in species] == [(OAK, 2), (MAPLE, 1)]


def test_deleted_tree_no_longer_counts_for_species(ranger):
    ranger.delete(f"/trees/{create_tree(ranger)['id']}")

    assert get_progress(ranger)["speciesCount"] == 0
