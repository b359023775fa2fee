"""Generates the flight route of a UTC day."""

from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from random import Random

from treeward.games.flight.schemas import MAX_TICK_COUNT, Acorn, FlightSetup, Gate
from treeward.games.flight.simulation import SUBUNITS_PER_UNIT, get_speed

ROUTE_LENGTH = sum(map(get_speed, range(MAX_TICK_COUNT))) // SUBUNITS_PER_UNIT
FINISH_CLEARANCE = 150
GATE_SPACING = 330
MIN_BRANCH_TIP_Y = 170
MAX_TREE_TIP_Y = 660

# The opening is the same every day: its acorns and its tree lie above the glide path, so a run
# without a flap scores 0.
FIRST_GATE = Gate(x=700, tree_tip_y=470, branch_tip_y=None)
FIRST_GAP_CENTRE_Y = 350
OPENING_ACORNS = (
    Acorn(x=400, y=430),
    Acorn(x=500, y=390),
    Acorn(x=600, y=360),
    Acorn(x=700, y=350),
)
TREE_ONLY_GATE_COUNT = 3


@dataclass(frozen=True)
class Ramp:
    """A value that changes linearly from the route's start to its end."""

    start: int
    end: int

    def get_value(self, x: int) -> int:
        return self.start + (self.end - self.start) * x // ROUTE_LENGTH


GAP_HEIGHT = Ramp(270, 160)
MAX_GAP_SHIFT = Ramp(130, 170)
SINGLE_OBSTACLE_PCT = Ramp(55, -25)
ACORN_ARC_HEIGHT = Ramp(45, 75)


@lru_cache(maxsize=16)
def create_route(day: date) -> FlightSetup:
    random = Random(f"flight:{day.isoformat()}")
    gates, acorns = [FIRST_GATE], list(OPENING_ACORNS)
    previous = Acorn(x=FIRST_GATE.x, y=FIRST_GAP_CENTRE_Y)
    for x in range(FIRST_GATE.x + GATE_SPACING, ROUTE_LENGTH - FINISH_CLEARANCE, GATE_SPACING):
        centre = Acorn(x=x, y=_choose_gap_centre_y(random, x, previous.y))
        gates.append(_create_gate(random, centre, is_tree_only=len(gates) < TREE_ONLY_GATE_COUNT))
        acorns += [*_create_acorn_arc(random, previous, centre), centre]
        previous = centre
    return FlightSetup(game="flight", gates=gates, acorns=acorns)


def _choose_gap_centre_y(random: Random, x: int, previous_y: int) -> int:
    half_gap, max_shift = GAP_HEIGHT.get_value(x) // 2, MAX_GAP_SHIFT.get_value(x)
    return random.randint(
        max(previous_y - max_shift, MIN_BRANCH_TIP_Y + half_gap),
        min(previous_y + max_shift, MAX_TREE_TIP_Y - half_gap),
    )


def _create_gate(random: Random, centre: Acorn, is_tree_only: bool) -> Gate:
    half_gap = GAP_HEIGHT.get_value(centre.x) // 2
    tree_tip_y, branch_tip_y = centre.y + half_gap, centre.y - half_gap
    is_single = random.randrange(100) < SINGLE_OBSTACLE_PCT.get_value(centre.x)
    if is_tree_only or (is_single and random.randrange(3) > 0):
        return Gate(x=centre.x, tree_tip_y=tree_tip_y, branch_tip_y=None)
    return Gate(x=centre.x, tree_tip_y=None if is_single else tree_tip_y, branch_tip_y=branch_tip_y)


def _create_acorn_arc(random: Random, start: Acorn, end: Acorn) -> list[Acorn]:
    """Two acorns between the gap centres; the smaller the climb or descent, the higher the arc."""
    arc_height = max(ACORN_ARC_HEIGHT.get_value(end.x) - abs(end.y - start.y) // 2, 0)
    offset_y = random.choice((-arc_height, 0, arc_height))
    return [
        Acorn(
            x=start.x + (end.x - start.x) * step // 3,
            y=start.y + (end.y - start.y) * step // 3 + offset_y,
        )
        for step in (1, 2)
    ]
