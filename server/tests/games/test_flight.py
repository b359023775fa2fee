import json
from datetime import date, timedelta

import pytest

from dev.flight_solver import solve_route
from dev.flight_vectors import VECTORS_PATH, replay_vector
from treeward.games.flight.replay import grade_flight, replay_flight
from treeward.games.flight.route import create_route
from treeward.games.flight.schemas import MAX_TICK_COUNT, FlightPlay, FlightSetup
from treeward.games.grade import InvalidPlayError

VECTORS = json.loads(VECTORS_PATH.read_text())
YEAR_OF_DAYS = [date(2027, 1, 1) + timedelta(days=index) for index in range(365)]
ROUTE = create_route(YEAR_OF_DAYS[0])


def create_play(flap_ticks, end_tick):
    return FlightPlay(game="flight", flap_ticks=flap_ticks, end_tick=end_tick)


@pytest.mark.parametrize("vector", VECTORS["flights"], ids=lambda vector: vector["name"])
def test_replay_matches_the_shared_vector(vector):
    route = FlightSetup.model_validate(VECTORS["route"])
    assert replay_vector(route, vector["flapTicks"]) == vector["expected"]


def test_every_route_of_a_year_can_be_completed():
    assert [day for day in YEAR_OF_DAYS if solve_route(create_route(day)) is None] == []


def test_a_solved_route_is_graded_as_a_full_flight():
    grade = grade_flight(ROUTE, solve_route(ROUTE))
    assert grade.min_duration_ms == 120_000
    assert grade.score > 0.75 * len(ROUTE.acorns)


def test_route_depends_only_on_the_day():
    create_route.cache_clear()
    assert create_route(YEAR_OF_DAYS[0]) == ROUTE


def test_each_day_has_its_own_route():
    assert len({create_route(day).model_dump_json() for day in YEAR_OF_DAYS}) == 365


def test_gaps_narrow_along_the_route():
    gaps = [
        gate.tree_tip_y - gate.branch_tip_y
        for gate in ROUTE.gates
        if gate.tree_tip_y and gate.branch_tip_y
    ]
    assert gaps == sorted(gaps, reverse=True)
    assert gaps[0] > 1.4 * gaps[-1]


def test_a_flight_without_a_flap_collides_and_scores_nothing():
    state = replay_flight(ROUTE, set(), MAX_TICK_COUNT)
    assert (state.has_collided, state.acorn_count) == (True, 0)


@pytest.mark.parametrize(
    ("flap_ticks", "end_tick", "message"),
    [
        ([20, 10], 30, "strictly increasing"),
        ([10, 10], 30, "strictly increasing"),
        ([30], 30, "below endTick=30"),
        ([0], MAX_TICK_COUNT, "after the flight's end"),
    ],
)
def test_grade_flight_refuses_impossible_input(flap_ticks, end_tick, message):
    with pytest.raises(InvalidPlayError, match=message):
        grade_flight(ROUTE, create_play(flap_ticks, end_tick))
