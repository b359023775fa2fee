from typing import Annotated, Literal

from pydantic import Field

from treeward.schemas import ApiModel

TICKS_PER_SECOND = 60
MAX_TICK_COUNT = 120 * TICKS_PER_SECOND

Tick = Annotated[int, Field(ge=0, le=MAX_TICK_COUNT)]


class Gate(ApiModel):
    """A dry tree that stands on the ground, a branch that hangs from above, or both."""

    x: int
    tree_tip_y: int | None
    branch_tip_y: int | None


class Acorn(ApiModel):
    x: int
    y: int


class FlightSetup(ApiModel):
    """A route in world units, with y pointing down. Both lists are ordered by x."""

    game: Literal["flight"]
    gates: list[Gate]
    acorns: list[Acorn]


class FlightPlay(ApiModel):
    game: Literal["flight"]
    flap_ticks: list[Tick] = Field(max_length=MAX_TICK_COUNT)
    end_tick: Tick = Field(description="The number of ticks that were simulated.")
