"""Weights a photo's species probabilities by the species of nearby trees."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from treeward.recognition.species_index import SpeciesIndex

NEIGHBOUR_RADIUS_METRES = 1000
MAX_NEIGHBOUR_COUNT = 300
# GPS error hides which of the trees within this distance is the nearest.
MIN_DISTANCE_METRES = 15
DISTANCE_EXPONENT = 2.5
# The uniform prior weighs as much as one tree at this distance, so sparse data has little effect.
UNIFORM_PRIOR_DISTANCE_METRES = 50
MIN_UNIFORM_SHARE = 0.1
GENUS_SHARE = 0.05
CLEAR_PHOTO_EXPONENT = 4


class Neighbour(NamedTuple):
    taxon_id: str
    distance_metres: float


def compute_location_prior(
    index: SpeciesIndex, neighbours: Sequence[Neighbour]
) -> NDArray[np.float64]:
    """Return a distribution over the catalogue, which is uniform without `neighbours`."""
    weights = np.zeros(len(index.species))
    for taxon_id, distance_metres in neighbours:
        relative_distance = (
            max(distance_metres, MIN_DISTANCE_METRES) / UNIFORM_PRIOR_DISTANCE_METRES
        )
        weights[index.indices[taxon_id]] += relative_distance**-DISTANCE_EXPONENT
    weights = (1 - GENUS_SHARE) * weights + GENUS_SHARE * index.average_by_genus(weights)
    weights += (1 + MIN_UNIFORM_SHARE * weights.sum()) / len(weights)
    return weights / float(weights.sum())


def apply_location_prior(
    photo_probabilities: NDArray[np.float64], prior: NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return the posterior, blended with the photo's own result by how clear the photo is.

    Without the blend, a street of one species outweighs any photo. With it, a species that
    has a probability of at least 0.88 from the photo stays first for every `prior`.
    """
    posterior = photo_probabilities * prior
    posterior /= posterior.sum()
    photo_share = float(photo_probabilities.max()) ** CLEAR_PHOTO_EXPONENT
    return photo_share * photo_probabilities + (1 - photo_share) * posterior
