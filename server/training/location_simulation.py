"""Pairs inventory trees with photos of their species, to simulate scans with a location."""

import csv
import gzip
from collections.abc import Iterator, Sequence
from pathlib import Path

import numpy as np

from treeward.recognition.location_prior import (
    MAX_NEIGHBOUR_COUNT,
    NEIGHBOUR_RADIUS_METRES,
    Neighbour,
)
from treeward.species.catalogue import list_species

METRES_PER_DEGREE = 111_195
EXCLUDED_RADIUS_METRES = 15
SIMULATED_SCAN_COUNT = 3000


def read_identified_trees(inventory_path: Path) -> list[dict[str, str]]:
    with gzip.open(inventory_path, "rt", encoding="utf-8", newline="") as file:
        return [row for row in csv.DictReader(file) if row["scientific_name"]]


def simulate_scans(
    trees: Sequence[dict[str, str]], photo_labels: Sequence[str], random: np.random.Generator
) -> Iterator[tuple[int, list[Neighbour]]]:
    """Yield an index into `photo_labels` and the neighbours of a random tree of that species."""
    taxon_ids = {species.scientific_name: species.taxon_id for species in list_species()}
    trees = [tree for tree in trees if tree["scientific_name"] in taxon_ids]
    names = np.array([tree["scientific_name"] for tree in trees])
    north, east = np.array([(tree["lat"], tree["lng"]) for tree in trees], float).T.copy()
    east *= np.cos(np.radians(north.mean()))
    for index in random.choice(np.flatnonzero(np.isin(names, photo_labels)), SIMULATED_SCAN_COUNT):
        distances = (
            np.sqrt((north - north[index]) ** 2 + (east - east[index]) ** 2) * METRES_PER_DEGREE
        )
        nearby = np.flatnonzero(
            (distances > EXCLUDED_RADIUS_METRES) & (distances <= NEIGHBOUR_RADIUS_METRES)
        )
        nearest = nearby[np.argsort(distances[nearby])[:MAX_NEIGHBOUR_COUNT]]
        photo_index = random.choice(np.flatnonzero(np.array(photo_labels) == names[index]))
        yield (
            int(photo_index),
            [Neighbour(taxon_ids[names[row]], distances[row]) for row in nearest],
        )
