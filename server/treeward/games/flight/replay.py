"""Grades a flight by replaying its flaps."""

from collections.abc import Set

from treeward.games.flight.schemas import TICKS_PER_SECOND, FlightPlay, FlightSetup
from treeward.games.flight.simulation import FlightState, advance_tick
from treeward.games.grade import Grade, InvalidPlayError


def replay_flight(route: FlightSetup, flap_ticks: Set[int], end_tick: int) -> FlightState:
    """Return the state at `end_tick`, or at the end of the flight if that comes first."""
    state = FlightState()
    while state.tick < end_tick and not state.is_finished:
        advance_tick(state, route, state.tick in flap_ticks)
    return state


def grade_flight(route: FlightSetup, play: FlightPlay) -> Grade:
    flap_ticks = set(play.flap_ticks)
    if play.flap_ticks != sorted(flap_ticks):
        raise InvalidPlayError("flapTicks must be strictly increasing")
    if flap_ticks and max(flap_ticks) >= play.end_tick:
        raise InvalidPlayError(f"flapTicks must be below endTick={play.end_tick}")
    state = replay_flight(route, flap_ticks, play.end_tick)
    if state.tick != play.end_tick:
        raise InvalidPlayError(
            f"endTick={play.end_tick} is after the flight's end at tick {state.tick}"
        )
    return Grade(
        score=state.acorn_count,
        correct_count=state.acorn_count,
        round_count=len(route.acorns),
        min_duration_ms=state.tick * 1000 // TICKS_PER_SECOND,
    )
