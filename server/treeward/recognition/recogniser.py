"""Turns photos and nearby trees into suggestions. It uses no database."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from treeward.languages import LocalisedText
from treeward.recognition.location_prior import (
    Neighbour,
    apply_location_prior,
    compute_location_prior,
)
from treeward.recognition.model_directory import NOT_PLANT_LABEL, ImageModel
from treeward.recognition.schemas import GenusSuggestion, Recognition, Suggestion
from treeward.recognition.species_index import SpeciesIndex
from treeward.recognition.views import create_views
from treeward.species.catalogue import find_genus, list_species

SUGGESTION_COUNT = 3
CONFIDENT_SPECIES_PROBABILITY = 0.6
CONFIDENT_GENUS_PROBABILITY = 0.75
# Photos of one tree are correlated: n photos count as n ** exponent independent ones.
PHOTO_COUNT_EXPONENT = 0.5
# A species without a model output receives this fraction of its genus' mean probability.
UNLABELLED_SPECIES_FACTOR = 0.5
# Every species keeps some probability, so that the location can still raise it.
UNIFORM_SHARE = 0.01
BLANK_CHANNEL_RANGE = 12


def compute_softmax(logits: NDArray[np.float64]) -> NDArray[np.float64]:
    exponentials: NDArray[np.float64] = np.exp(logits - logits.max())
    return exponentials / float(exponentials.sum())


def is_blank(image: Image.Image) -> bool:
    """A covered lens or a clear sky is unlike any training photo, so the logits are arbitrary."""
    ranges = (np.ptp(np.asarray(channel)) for channel in image.split())
    return all(value <= BLANK_CHANNEL_RANGE for value in ranges)


class Recogniser:
    def __init__(self, model: ImageModel) -> None:
        self.model = model
        self.index = SpeciesIndex(list_species())
        labels = model.metadata.labels
        self._is_species_label = np.array([label != NOT_PLANT_LABEL for label in labels])
        self._catalogue_indices = [
            self.index.indices[label] for label in labels if label != NOT_PLANT_LABEL
        ]

    def recognise_images(
        self, images: Sequence[Image.Image], neighbours: Sequence[Neighbour] = ()
    ) -> Recognition:
        """Return one result for RGB `images` of one tree."""
        photo_logits = [self.compute_photo_logits(image) for image in images if not is_blank(image)]
        return self.recognise_logits(photo_logits, neighbours)

    def compute_photo_logits(self, image: Image.Image) -> NDArray[np.float64]:
        """Return the calibrated logits of the model's labels, averaged over the views."""
        metadata = self.model.metadata
        views = create_views(image, metadata.image_size)
        logits = sum((self.model.compute_logits(view)[0] for view in views), np.zeros(1))
        return logits / (len(views) * metadata.temperature)

    def recognise_logits(
        self, photo_logits: Sequence[NDArray[np.float64]], neighbours: Sequence[Neighbour] = ()
    ) -> Recognition:
        """Combine results of `compute_photo_logits`, ignoring the photos without a plant."""
        plant_logits = [logits for logits in photo_logits if self._is_plant(logits)]
        if not plant_logits:
            return Recognition(suggestions=[], genus=None, is_plant=False, is_low_confidence=True)
        probabilities = apply_location_prior(
            self.compute_species_probabilities(plant_logits),
            compute_location_prior(self.index, neighbours),
        )
        return self._create_recognition(probabilities)

    def compute_species_probabilities(
        self, photo_logits: Sequence[NDArray[np.float64]]
    ) -> NDArray[np.float64]:
        """Return the distribution over the catalogue that the photos alone give."""
        logits = np.mean(photo_logits, axis=0) * len(photo_logits) ** PHOTO_COUNT_EXPONENT
        label_probabilities = compute_softmax(logits[self._is_species_label])
        probabilities = np.zeros(len(self.index.species))
        probabilities[self._catalogue_indices] = label_probabilities
        probabilities = UNLABELLED_SPECIES_FACTOR * self.index.average_by_genus(probabilities)
        probabilities[self._catalogue_indices] = label_probabilities
        probabilities /= probabilities.sum()
        return (1 - UNIFORM_SHARE) * probabilities + UNIFORM_SHARE / len(probabilities)

    def _is_plant(self, logits: NDArray[np.float64]) -> bool:
        not_plant_probability = compute_softmax(logits)[~self._is_species_label].sum()
        return bool(not_plant_probability <= self.model.metadata.not_plant_threshold)

    def _create_recognition(self, probabilities: NDArray[np.float64]) -> Recognition:
        best_indices = np.argsort(-probabilities, kind="stable")[:SUGGESTION_COUNT]
        suggestions = [
            Suggestion(
                taxon_id=self.index.species[index].taxon_id,
                name=self.index.species[index].name_en,
                scientific_name=self.index.species[index].scientific_name,
                confidence=round(probabilities[index], 4),
            )
            for index in best_indices
        ]
        is_low_confidence = suggestions[0].confidence < CONFIDENT_SPECIES_PROBABILITY
        return Recognition(
            suggestions=suggestions,
            genus=self._suggest_genus(probabilities) if is_low_confidence else None,
            is_plant=True,
            is_low_confidence=is_low_confidence,
        )

    def _suggest_genus(self, probabilities: NDArray[np.float64]) -> GenusSuggestion | None:
        genus_probabilities = self.index.sum_by_genus(probabilities)
        genus = find_genus(self.index.species[int(genus_probabilities.argmax())].genus)
        if genus is None or genus_probabilities.max() < CONFIDENT_GENUS_PROBABILITY:
            return None
        return GenusSuggestion(
            scientific_name=genus.scientific_name,
            names=LocalisedText(en=genus.name_en, de=genus.name_de),
        )
