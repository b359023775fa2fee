"""Stage 3: the catalogue's classifier, its temperature and its not-plant threshold."""

import csv
import math
from collections.abc import Sequence
from concurrent.futures import Executor
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.augmentation import load_image
from training.manifest import NOT_PLANT_LABEL, Photo
from training.network import EMBEDDING_SIZE, Student
from treeward.recognition.views import create_views

CATALOGUE_PATH = Path(__file__).parents[1] / "treeward" / "species" / "data" / "species.csv"
IMAGE_SIZE = 288
# The counts come from European inventories, so they are flattened to stay usable elsewhere.
FREQUENCY_EXPONENT = 0.3
FREQUENCY_SMOOTHING_COUNT = 200
TEMPERATURES = torch.arange(0.4, 2, 0.01)


def read_column(csv_path: Path, column: str) -> dict[str, str]:
    """Return the values of `column` by scientific name."""
    with csv_path.open(encoding="utf-8", newline="") as file:
        return {row["scientific_name"]: row[column] for row in csv.DictReader(file)}


@torch.no_grad()
def build_catalogue_head(
    student: Student, labels: Sequence[str], species_names: Sequence[str], data_directory: Path
) -> nn.Linear:
    """Return the rows of `species_names` and then not_plant, favouring common urban trees."""
    tree_counts = read_column(data_directory / "species.csv", "inventory_tree_count")
    counts = torch.tensor([int(tree_counts.get(name) or 0) for name in species_names])
    log_prior = FREQUENCY_EXPONENT * (counts + FREQUENCY_SMOOTHING_COUNT).log()
    rows = [labels.index(label) for label in (*species_names, NOT_PLANT_LABEL)]
    head = nn.Linear(EMBEDDING_SIZE, len(rows))
    head.weight.copy_(student.species_head.weight[rows])
    head.bias.copy_(student.species_head.bias[rows])
    head.bias[:-1] += log_prior - log_prior.mean()
    return head


def compute_logits(model: nn.Module, photos: Sequence[Photo], executor: Executor) -> Tensor:
    @torch.no_grad()
    def compute_photo_logits(photo: Photo) -> Tensor:
        views = torch.from_numpy(create_views(load_image(photo.path), IMAGE_SIZE))
        return model(views.contiguous(memory_format=torch.channels_last)).mean(dim=0)

    return torch.stack(list(executor.map(compute_photo_logits, photos)))


def fit_temperature(species_logits: Tensor, targets: Tensor) -> float:
    """Return the temperature whose top confidence best predicts whether that answer is right."""
    outcomes = (species_logits.argmax(dim=1) == targets).float()
    losses = [
        functional.binary_cross_entropy(
            (species_logits / value).softmax(dim=1).amax(dim=1), outcomes
        )
        for value in TEMPERATURES
    ]
    return float(TEMPERATURES[torch.stack(losses).argmin()])


def fit_not_plant_threshold(logits: Tensor, is_not_plant: Tensor) -> float:
    """Return the midpoint, in log odds, between the hardest plants and the hardest non-plants."""
    log_odds = logits[:, -1] - logits[:, :-1].logsumexp(dim=1)
    midpoint = (log_odds[~is_not_plant].quantile(0.99) + log_odds[is_not_plant].quantile(0.05)) / 2
    return 1 / (1 + math.exp(-midpoint))


def calibrate_model(
    model: nn.Module, species_names: Sequence[str], photos: Sequence[Photo], executor: Executor
) -> tuple[float, float]:
    """Return the temperature and the not-plant threshold for held-out `photos`."""
    labels = [*species_names, NOT_PLANT_LABEL]
    photos = [photo for photo in photos if photo.label in labels]
    targets = torch.tensor([labels.index(photo.label) for photo in photos])
    logits = compute_logits(model, photos, executor)
    is_not_plant = targets == len(species_names)
    temperature = fit_temperature(logits[~is_not_plant, :-1], targets[~is_not_plant])
    return temperature, fit_not_plant_threshold(logits / temperature, is_not_plant)
