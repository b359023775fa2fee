"""Regenerates the flights on which the app's and the server's simulations must agree.

Run `python -m dev.flight_vectors` after changing the simulation.
"""

import json
from datetime import date
from pathlib import Path
from random import Random

from dev.flight_solver import simulate_player, solve_route
from treeward.games.flight.replay import replay_flight
from treeward.games.flight.route import create_route
from treeward.games.flight.schemas import MAX_TICK_COUNT, FlightSetup

VECTORS_PATH = Path(__file__).parents[2] / "test" / "flight-vectors.json"
ROUTE_DAY = date(2027, 3, 1)
IMPRECISE_FLIGHT_COUNT = 12


def replay_vector(route: FlightSetup, flap_ticks: list[int]) -> dict[str, int]:
    state = replay_flight(route, set(flap_ticks), MAX_TICK_COUNT)
    return {
        "tick": state.tick,
        "x": state.x,
        "y": state.y,
        "velocity": state.velocity,
        "acornCount": state.acorn_count,
        "hasCollided": state.has_collided,
    }


def write_vectors() -> None:
    route = create_route(ROUTE_DAY)
    solution = solve_route(route)
    assert solution is not None, f"the route of {ROUTE_DAY} has no solution"
    flights = {
        "no flap": [],
        "one flap, then the ground": [0],
        "constant flapping along the ceiling": list(range(0, 1200, 10)),
        "the whole route": solution.flap_ticks,
    }
    for seed in range(IMPRECISE_FLIGHT_COUNT):
        play = simulate_player(route, timing_error_ms=160, random=Random(seed))
        flights[f"imprecise player {seed}"] = play.flap_ticks
    vectors = [
        {"name": name, "flapTicks": flap_ticks, "expected": replay_vector(route, flap_ticks)}
        for name, flap_ticks in flights.items()
    ]
    content = {"route": route.model_dump(mode="json"), "flights": vectors}
    VECTORS_PATH.write_text(json.dumps(content) + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_vectors()
