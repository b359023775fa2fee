"""Weighted sampling of augmented training crops."""

from collections.abc import Sequence

import numpy as np
import torch

from training.augmentation import crop_randomly, draw_synthetic_non_plant, load_image
from training.manifest import NOT_PLANT_LABEL, Photo

SYNTHETIC_FRACTION = 0.01
COMMON_SPECIES_FACTOR = 1.7
LOW_DIVERSITY_SOURCES = frozenset({"unstated_species_grids", "gpl_urban_street"})


def compute_photo_weight(photo: Photo) -> float:
    """Weight a photo by how much it resembles a user's outdoor photo."""
    if photo.has_plain_background and photo.label != NOT_PLANT_LABEL:
        return 0.2
    return 0.6 if photo.source in LOW_DIVERSITY_SOURCES else 1.0


class TrainingSet:
    def __init__(
        self, photos: Sequence[Photo], labels: Sequence[str], common_species: Sequence[str]
    ) -> None:
        self.photos = photos
        self.labels = labels
        self.targets = torch.tensor([labels.index(photo.label) for photo in photos])
        self.weights = torch.tensor([compute_photo_weight(photo) for photo in photos])
        factors = [
            COMMON_SPECIES_FACTOR if photo.label in common_species else 1 for photo in photos
        ]
        sampling_weights = self.weights.double().numpy() * factors
        self.sampling_probabilities = sampling_weights / sampling_weights.sum()

    def sample_crop(self, size: int, random: np.random.Generator) -> tuple[np.ndarray, int]:
        """Return a CHW crop and the index of its label."""
        if random.random() < SYNTHETIC_FRACTION:
            image, label = draw_synthetic_non_plant(random), NOT_PLANT_LABEL
        else:
            photo = self.photos[random.choice(len(self.photos), p=self.sampling_probabilities)]
            image, label = load_image(photo.path), photo.label
        return crop_randomly(image, size, random), self.labels.index(label)
