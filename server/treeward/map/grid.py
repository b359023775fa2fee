"""Divides a bounding box into precomputed cells and a thin margin, without gap or overlap.

A cell at `level` has a side of 2 ** level degrees. Dividing by a power of two is exact in
floating point, so Python and PostgreSQL always assign a position to the same cell.
"""

import math
from dataclasses import dataclass
from typing import NamedTuple

from treeward.map.bounds import Bounds

# From 32 degrees down to about 200 m. Changing this needs a rebuild of `map_cells`.
CELL_LEVELS = (5, 3, 1, -1, -3, -5, -7, -9)
MAX_CLUSTERS_PER_SIDE = 12
MIN_CLUSTER_LEVEL = -24


class Rectangle(NamedTuple):
    """Includes its west and south edges, and excludes its east and north edges."""

    west: float
    south: float
    east: float
    north: float

    @property
    def is_empty(self) -> bool:
        return self.west >= self.east or self.south >= self.north


@dataclass
class Partition:
    cell_rectangles: list[tuple[int, Rectangle]]
    # The union of `cell_rectangles`.
    interiors: list[Rectangle]
    # The remainder, whose pins are counted one by one.
    margins: list[Rectangle]


def choose_cluster_level(bounds: Bounds) -> int:
    width = sum(part.east - part.west for part in bounds.split_at_antimeridian())
    cell_side = max(width, bounds.north - bounds.south) / MAX_CLUSTERS_PER_SIDE
    return math.ceil(math.log2(max(cell_side, 2.0**MIN_CLUSTER_LEVEL)))


def shrink_to_cells(rectangle: Rectangle, level: int) -> Rectangle:
    side = 2.0**level
    return Rectangle(
        math.ceil(rectangle.west / side) * side,
        math.ceil(rectangle.south / side) * side,
        math.floor(rectangle.east / side) * side,
        math.floor(rectangle.north / side) * side,
    )


def subtract_rectangle(outer: Rectangle, inner: Rectangle | None) -> list[Rectangle]:
    if inner is None:
        return [outer]
    strips = [
        outer._replace(east=inner.west),
        outer._replace(west=inner.east),
        inner._replace(south=outer.south, north=inner.south),
        inner._replace(south=inner.north, north=outer.north),
    ]
    return [strip for strip in strips if not strip.is_empty]


def convert_to_rectangles(bounds: Bounds) -> list[Rectangle]:
    return [
        Rectangle(west, south, math.nextafter(east, math.inf), math.nextafter(north, math.inf))
        for west, south, east, north in bounds.split_at_antimeridian()
    ]


def partition_bounds(bounds: Bounds, max_level: int) -> Partition:
    """Cover the centre with the largest cells, and surround it with rings of smaller ones."""
    partition = Partition(cell_rectangles=[], interiors=[], margins=[])
    for rectangle in convert_to_rectangles(bounds):
        interior = None
        for level in CELL_LEVELS:
            aligned = shrink_to_cells(rectangle, level)
            if level <= max_level and not aligned.is_empty:
                ring = subtract_rectangle(aligned, interior)
                partition.cell_rectangles += [(level, strip) for strip in ring]
                interior = aligned
        if interior is not None:
            partition.interiors.append(interior)
        partition.margins += subtract_rectangle(rectangle, interior)
    return partition
