"""The order of the catalogue's species in probability vectors."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from treeward.species.catalogue import Species


class SpeciesIndex:
    def __init__(self, species: Sequence[Species]) -> None:
        self.species = species
        self.indices = {item.taxon_id: index for index, item in enumerate(species)}
        self._genus_indices = np.unique([item.genus for item in species], return_inverse=True)[1]

    def sum_by_genus(self, values: NDArray[np.float64]) -> NDArray[np.float64]:
        """Return, for each species, the sum of `values` over its genus."""
        return np.bincount(self._genus_indices, values).astype(np.float64)[self._genus_indices]

    def average_by_genus(self, values: NDArray[np.float64]) -> NDArray[np.float64]:
        return self.sum_by_genus(values) / self.sum_by_genus(np.ones_like(values))
