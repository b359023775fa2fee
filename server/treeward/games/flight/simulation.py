"""The flight game's 60 Hz integer simulation.

src/games/flight/simulation.ts is the same simulation; test/flight-vectors.json pins the two
together. Routes are in world units, with y pointing down. The bird's state is in subunits.
"""

from dataclasses import dataclass

from treeward.games.flight.schemas import MAX_TICK_COUNT, FlightSetup, Gate

SUBUNITS_PER_UNIT = 100

CEILING_Y = 70
GROUND_Y = 756
START_Y = 480
BIRD_RADIUS = 14
ACORN_REACH = 36
OBSTACLE_MAX_HALF_WIDTH = 34
OBSTACLE_DEPTH_PER_HALF_WIDTH = 3

# Subunits per tick; GRAVITY is per tick squared.
START_SPEED = 230
SPEED_INCREASE = 140
FLAP_VELOCITY = -660
MAX_FALL_VELOCITY = 800
GRAVITY = 33


@dataclass(slots=True)
class FlightState:
    tick: int = 0
    x: int = 0
    y: int = START_Y * SUBUNITS_PER_UNIT
    velocity: int = 0
    has_flapped: bool = False
    has_collided: bool = False
    acorn_count: int = 0
    next_acorn_index: int = 0
    next_gate_index: int = 0

    @property
    def is_finished(self) -> bool:
        return self.has_collided or self.tick >= MAX_TICK_COUNT


def get_speed(tick: int) -> int:
    return START_SPEED + SPEED_INCREASE * tick // MAX_TICK_COUNT


def advance_tick(state: FlightState, route: FlightSetup, is_flapping: bool) -> None:
    """Advance `state` in place. Gravity applies from the first flap."""
    if is_flapping:
        state.has_flapped = True
        state.velocity = FLAP_VELOCITY
    elif state.has_flapped:
        state.velocity = min(state.velocity + GRAVITY, MAX_FALL_VELOCITY)
    state.x += get_speed(state.tick)
    state.y = max(state.y + state.velocity, CEILING_Y * SUBUNITS_PER_UNIT)
    state.tick += 1

    x, y = state.x // SUBUNITS_PER_UNIT, state.y // SUBUNITS_PER_UNIT
    if state.next_acorn_index < len(route.acorns):
        acorn = route.acorns[state.next_acorn_index]
        is_collected = (x - acorn.x) ** 2 + (y - acorn.y) ** 2 <= ACORN_REACH**2
        state.acorn_count += is_collected
        state.next_acorn_index += is_collected or x > acorn.x + ACORN_REACH

    state.has_collided = y + BIRD_RADIUS >= GROUND_Y
    if state.next_gate_index < len(route.gates):
        gate = route.gates[state.next_gate_index]
        state.has_collided |= _is_touching_gate(x, y, gate)
        state.next_gate_index += x > gate.x + OBSTACLE_MAX_HALF_WIDTH + BIRD_RADIUS


def _is_touching_gate(x: int, y: int, gate: Gate) -> bool:
    """An obstacle is a cone that widens from its tip to OBSTACLE_MAX_HALF_WIDTH."""
    tree_depth = 0 if gate.tree_tip_y is None else y + BIRD_RADIUS - gate.tree_tip_y
    branch_depth = 0 if gate.branch_tip_y is None else gate.branch_tip_y - (y - BIRD_RADIUS)
    depth = max(tree_depth, branch_depth)
    half_width = min(depth // OBSTACLE_DEPTH_PER_HALF_WIDTH, OBSTACLE_MAX_HALF_WIDTH)
    return depth > 0 and abs(x - gate.x) < half_width + BIRD_RADIUS
