"""Plays the flight game, exactly or with a human's imprecise timing.

`python -m dev.flight_solver` prints the score distribution per timing error.
"""

from copy import copy
from datetime import date, timedelta
from random import Random
from statistics import quantiles

from treeward.games.flight.replay import replay_flight
from treeward.games.flight.route import create_route
from treeward.games.flight.schemas import TICKS_PER_SECOND, FlightPlay, FlightSetup
from treeward.games.flight.simulation import (
    GRAVITY,
    MAX_FALL_VELOCITY,
    SUBUNITS_PER_UNIT,
    FlightState,
    advance_tick,
    get_speed,
)

# At most five taps a second, which a child can keep up.
MIN_FLAP_INTERVAL_TICKS = 12
# The solver taps on a 100 ms grid, so no solution needs frame-exact timing.
DECISION_INTERVAL_TICKS = 6
# A flap climbs about 70 units, so flapping this far below an acorn centres the arc on it.
FLAP_OFFSET_Y = 33
REACTION_TICKS = 15
SAMPLE_DAY_COUNT = 200


def is_flap_due(state: FlightState, route: FlightSetup, lookahead_ticks: int) -> bool:
    """True if the bird, left to fall for `lookahead_ticks`, sinks too far below the next acorn."""
    x = (state.x + lookahead_ticks * get_speed(state.tick)) // SUBUNITS_PER_UNIT
    upcoming_acorns = route.acorns[state.next_acorn_index : state.next_acorn_index + 2]
    acorn = next((acorn for acorn in upcoming_acorns if acorn.x > x), route.acorns[-1])
    floor_y = acorn.y + FLAP_OFFSET_Y
    for gate in route.gates[state.next_gate_index : state.next_gate_index + 1]:
        if gate.tree_tip_y is not None and gate.x < acorn.x:
            floor_y = min(floor_y, gate.tree_tip_y - FLAP_OFFSET_Y)
    y = state.y + sum(
        min(state.velocity + GRAVITY * step, MAX_FALL_VELOCITY)
        for step in range(1, lookahead_ticks + 2)
    )
    return y > floor_y * SUBUNITS_PER_UNIT


def solve_route(route: FlightSetup) -> FlightPlay | None:
    """Find a flight without a collision by depth-first search, following the acorns first."""
    stack: list[tuple[FlightState, tuple[int, ...]]] = [(FlightState(), ())]
    visited: set[tuple[int, int, int]] = set()
    while stack:
        start, flap_ticks = stack.pop()
        state = copy(start)
        for _ in range(DECISION_INTERVAL_TICKS):
            if not state.is_finished:
                advance_tick(state, route, state.tick in flap_ticks[-1:])
        key = (state.tick, state.y, state.velocity)
        if state.has_collided or key in visited:
            continue
        if state.is_finished:
            return FlightPlay(game="flight", flap_ticks=list(flap_ticks), end_tick=state.tick)
        visited.add(key)
        options = [(state, flap_ticks)]
        if not flap_ticks or state.tick - flap_ticks[-1] >= MIN_FLAP_INTERVAL_TICKS:
            is_preferred = is_flap_due(state, route, DECISION_INTERVAL_TICKS // 2)
            options.insert(1 if is_preferred else 0, (state, (*flap_ticks, state.tick)))
        stack += options
    return None


def simulate_player(route: FlightSetup, timing_error_ms: int, random: Random) -> FlightPlay:
    """Commit to each flap REACTION_TICKS ahead, and miss its tick by a normal error."""
    state = FlightState()
    flap_ticks: list[int] = []
    planned_tick: int | None = None
    while not state.is_finished:
        if planned_tick is None and is_flap_due(state, route, REACTION_TICKS):
            lead_ticks = next(
                ticks for ticks in range(REACTION_TICKS + 1) if is_flap_due(state, route, ticks)
            )
            error_ticks = round(random.gauss(0, timing_error_ms * TICKS_PER_SECOND / 1000))
            earliest_tick = flap_ticks[-1] + MIN_FLAP_INTERVAL_TICKS if flap_ticks else 0
            planned_tick = max(state.tick + max(lead_ticks + error_ticks, 0), earliest_tick)
        is_flapping = state.tick == planned_tick
        if is_flapping:
            flap_ticks.append(state.tick)
            planned_tick = None
        advance_tick(state, route, is_flapping)
    return FlightPlay(game="flight", flap_ticks=flap_ticks, end_tick=state.tick)


def print_score_distribution() -> None:
    first_day = date(2027, 1, 1)
    routes = [create_route(first_day + timedelta(index)) for index in range(SAMPLE_DAY_COUNT)]
    for timing_error_ms in (0, 30, 50, 80, 120):
        random = Random(timing_error_ms)
        states = []
        for route in routes:
            play = simulate_player(route, timing_error_ms, random)
            states.append(replay_flight(route, set(play.flap_ticks), play.end_tick))
        seconds = quantiles([state.tick // TICKS_PER_SECOND for state in states])
        scores = quantiles([state.acorn_count for state in states])
        finished_pct = 100 * sum(not state.has_collided for state in states) // len(states)
        print(
            f"±{timing_error_ms} ms: quartiles {seconds} s, {scores} acorns; {finished_pct}% finish"
        )


if __name__ == "__main__":
    print_score_distribution()
