import pytest

from tests.support.errors import get_error
from tests.support.rewards import grant
from treeward.leaderboards.tasks import compact_point_tallies


def list_names(entries):
    return [(entry["position"], entry["user"]["displayName"]) for entry in entries]


def test_board_orders_by_rank_points_and_the_earlier_result_wins_a_tie(create_user):
    late, early, best = (create_user(display_name=name) for name in ("Late", "Early", "Best"))
    grant(early, 10)
    grant(late, 10)
    grant(best, 11)

    board = late.get("/leaderboards/world").json()

    assert list_names(board["topEntries"]) == [(1, "Best"), (2, "Early"), (3, "Late")]


def test_own_position_and_neighbours_agree_with_the_top_list_for_every_user(create_user):
    accounts = [create_user(rank_points=points) for points in (5, 9, 5, 0, 5, 7, 0, 5)]

    for account in accounts:
        board = account.get("/leaderboards/world").json()
        index = board["topEntries"].index(board["ownEntry"])

        assert board["neighbourEntries"] == board["topEntries"][max(0, index - 2) : index + 3]


def test_user_below_the_top_list_gets_an_own_entry(create_user, ranger, monkeypatch):
    monkeypatch.setattr("treeward.leaderboards.service.TOP_ENTRY_COUNT", 2)
    for points in (1, 2, 3):
        create_user(rank_points=points)

    board = ranger.get("/leaderboards/world").json()

    assert (len(board["topEntries"]), board["ownEntry"]["position"]) == (2, 4)


@pytest.mark.parametrize(
    ("scope", "column"),
    [("neighbourhood", "neighbourhood_id"), ("city", "city_id"), ("country", "country_code")],
)
def test_area_board_holds_only_that_area(create_user, scope, column):
    local = create_user(display_name="Local", **{column: "here"})
    create_user(display_name="Distant", **{column: "there"})

    assert list_names(local.get(f"/leaderboards/{scope}").json()["topEntries"]) == [(1, "Local")]


def test_area_board_needs_a_home_area(ranger):
    assert get_error(ranger.get("/leaderboards/city")) == (409, "HOME_AREA_REQUIRED")


def test_user_without_a_name_is_not_listed(create_user):
    board = create_user(display_name=None).get("/leaderboards/world").json()

    assert board == {"topEntries": [], "ownEntry": None, "neighbourEntries": []}


def test_position_follows_awards_and_deletions_across_a_compaction(create_user):
    ranger, overtaker, leaver = (create_user(rank_points=points) for points in (5, 1, 9))
    compact_point_tallies()
    grant(overtaker, 10)
    leaver.delete("/me")

    assert ranger.get("/leaderboards/world").json()["ownEntry"]["position"] == 2
    compact_point_tallies()
    assert ranger.get("/leaderboards/world").json()["ownEntry"]["position"] == 2


def test_position_on_an_area_board_ignores_other_areas(create_user):
    create_user(city_id="there", rank_points=9)
    create_user(city_id="here", rank_points=9)

    board = create_user(city_id="here").get("/leaderboards/city").json()

    assert board["ownEntry"]["position"] == 2
