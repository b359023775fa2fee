"""Evaluate the server's recogniser beside the reference model. It does not need PyTorch."""

import argparse
from collections.abc import Sequence
from itertools import combinations
from pathlib import Path

import numpy as np
import onnxruntime
from PIL import Image

from training.location_simulation import read_identified_trees, simulate_scans
from training.manifest import NOT_PLANT_LABEL, read_common_species, read_manifest, select_split
from treeward.media.photos import decode_photo
from treeward.recognition.location_prior import apply_location_prior, compute_location_prior
from treeward.recognition.model_directory import BUNDLED_MODEL_DIRECTORY, load_image_model
from treeward.recognition.recogniser import Recogniser, compute_softmax
from treeward.recognition.schemas import Recognition
from treeward.recognition.views import convert_to_array, crop_centre
from treeward.species.catalogue import list_species

REFERENCE_IMAGE_SIZE = 320
CALIBRATION_BIN_COUNT = 10
SPECIES_NAMES = np.array([species.scientific_name for species in list_species()])

# Scientific names with their confidence, best first. It is empty for a refused photo.
Ranking = list[tuple[str, float]]


def rank_probabilities(probabilities: np.ndarray) -> Ranking:
    shares = probabilities / probabilities.sum()
    return [(SPECIES_NAMES[index], shares[index]) for index in np.argsort(-shares)[:3]]


def rank_suggestions(recognition: Recognition) -> Ranking:
    return [(item.scientific_name, item.confidence) for item in recognition.suggestions]


def compute_calibration_error(confidences: np.ndarray, outcomes: np.ndarray) -> float:
    bins = np.minimum(confidences * CALIBRATION_BIN_COUNT, CALIBRATION_BIN_COUNT - 1).astype(int)
    return float(np.abs(np.bincount(bins, confidences - outcomes)).sum() / len(outcomes))


def print_scores(title: str, rankings: Sequence[Ranking], labels: Sequence[str]) -> None:
    pairs = list(zip(rankings, labels, strict=True))
    answers = np.array([(top[0][1], top[0][0] == label) for top, label in pairs if top])
    top_1 = answers[:, 1].sum() / len(pairs)
    top_3 = np.mean([label in dict(ranking) for ranking, label in pairs])
    error = compute_calibration_error(*answers.T)
    print(f"{title:<52} n={len(pairs):<5} top-1 {top_1:.1%}  top-3 {top_3:.1%}  ECE {error:.3f}")


def print_share(title: str, outcomes: Sequence[bool]) -> None:
    count, total = sum(outcomes), len(outcomes)
    print(f"{title:<52} {count} of {total} ({count / max(total, 1):.1%})")


def compute_reference_probabilities(directory: Path, images: Sequence[Image.Image]) -> np.ndarray:
    """Return distributions over the catalogue, with 0 for the species that the model lacks."""
    session = onnxruntime.InferenceSession(directory / "model.onnx")
    labels = (directory / "labels.txt").read_text(encoding="utf-8").splitlines()
    is_known = np.isin(SPECIES_NAMES, labels)
    columns = [labels.index(name) for name in SPECIES_NAMES[is_known]]
    probabilities = np.zeros((len(images), len(SPECIES_NAMES)))
    for row, image in zip(probabilities, images, strict=True):
        view = convert_to_array(crop_centre(image, REFERENCE_IMAGE_SIZE))
        row[is_known] = compute_softmax(
            session.run(["logits"], {"image": view[None]})[0][0, columns]
        )
    return probabilities


def evaluate_model(recogniser: Recogniser, data_directory: Path, split: str) -> None:
    photos = select_split(read_manifest(data_directory / "photos" / "manifest.csv"), split)
    images = [decode_photo(photo.path.read_bytes()) for photo in photos]
    all_logits = [recogniser.compute_photo_logits(image) for image in images]
    is_refused = np.array([not recogniser.recognise_logits([row]).is_plant for row in all_logits])
    is_not_plant = np.array([photo.label == NOT_PLANT_LABEL for photo in photos])
    print_share("Non-plant photos refused", list(is_refused[is_not_plant]))
    print_share("Tree photos refused", list(is_refused[~is_not_plant]))

    common_species = read_common_species(data_directory)
    is_common = np.isin(SPECIES_NAMES, common_species)
    indices = [index for index, photo in enumerate(photos) if photo.label in common_species]
    labels = [photos[index].label for index in indices]
    logits = [all_logits[index] for index in indices]
    reference = compute_reference_probabilities(
        data_directory / "reference-model", [images[index] for index in indices]
    )
    recognitions = [recogniser.recognise_logits([row]) for row in logits]
    print_scores(
        "Photo, whole catalogue: Treeward", list(map(rank_suggestions, recognitions)), labels
    )
    print_scores(
        "Photo, whole catalogue: reference", list(map(rank_probabilities, reference)), labels
    )
    restricted = [
        rank_probabilities(recogniser.compute_species_probabilities([row]) * is_common)
        if recognition.is_plant
        else []
        for row, recognition in zip(logits, recognitions, strict=True)
    ]
    print_scores("Photo, among the 150: Treeward", restricted, labels)
    print_scores(
        "Photo, among the 150: reference",
        list(map(rank_probabilities, reference * is_common)),
        labels,
    )
    print_share(
        "Genus lines that are right",
        [
            label.split()[0] == recognition.genus.scientific_name
            for recognition, label in zip(recognitions, labels, strict=True)
            if recognition.genus
        ],
    )

    pairs = [(a, b) for a, b in combinations(range(len(labels)), 2) if labels[a] == labels[b]]
    print_scores(
        "Two photos of a species: Treeward",
        [rank_suggestions(recogniser.recognise_logits([logits[a], logits[b]])) for a, b in pairs],
        [labels[a] for a, _ in pairs],
    )

    for inventory_path in sorted((data_directory / "inventories").glob("*.csv.gz")):
        city = inventory_path.name.split(".")[0].title()
        trees = read_identified_trees(inventory_path)
        is_covered = np.isin([tree["scientific_name"] for tree in trees], SPECIES_NAMES)
        print_share(f"{city}: identified trees in the catalogue", is_covered.tolist())
        rankings, reference_rankings, scan_labels = [], [], []
        for index, neighbours in simulate_scans(trees, labels, np.random.default_rng(0)):
            prior = compute_location_prior(recogniser.index, neighbours)
            rankings.append(
                rank_suggestions(recogniser.recognise_logits([logits[index]], neighbours))
            )
            reference_rankings.append(
                rank_probabilities(apply_location_prior(reference[index], prior))
            )
            scan_labels.append(labels[index])
        print_scores(f"{city}, photo and location: Treeward", rankings, scan_labels)
        print_scores(f"{city}, photo and location: reference", reference_rankings, scan_labels)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--model-directory", type=Path, default=BUNDLED_MODEL_DIRECTORY)
    parser.add_argument("--split", choices=["validation", "calibration"], default="validation")
    arguments = parser.parse_args()
    recogniser = Recogniser(load_image_model(arguments.model_directory))
    evaluate_model(recogniser, arguments.data_directory, arguments.split)


if __name__ == "__main__":
    main()
