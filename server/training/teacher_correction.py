"""The corrected teacher: the reference model plus a linear head for our labels."""

from concurrent.futures import Executor
from pathlib import Path

import torch
from torch import Tensor
from tqdm import tqdm

from training.augmentation import load_image
from training.linear_head import build_label_mappings, fit_linear_head
from training.manifest import Photo
from training.network import EMBEDDING_SIZE
from training.teacher import Teacher, read_teacher_labels
from training.training_set import TrainingSet
from treeward.recognition.views import convert_to_array, crop_centre

IMAGE_SIZE = 256
PENALTY = 1.5e-4


def join_teacher_outputs(embeddings: Tensor, logits: Tensor) -> Tensor:
    """Return the input of the correction: the embedding, then the centred logits."""
    return torch.cat([embeddings, logits - logits.mean(dim=1, keepdim=True)], dim=1)


def fit_teacher_correction(
    teacher_directory: Path, training_set: TrainingSet, executor: Executor
) -> tuple[Tensor, Tensor]:
    """Return the (weight, bias) that map `join_teacher_outputs` to logits of our labels."""
    teacher = Teacher(teacher_directory, ["embedding", "logits"])

    def compute_features(photo: Photo) -> Tensor:
        image = convert_to_array(crop_centre(load_image(photo.path), IMAGE_SIZE))
        return join_teacher_outputs(*teacher.compute_outputs(image))

    rows = executor.map(compute_features, training_set.photos)
    features = torch.cat(list(tqdm(rows, "teacher-correction", len(training_set.photos))))
    mappings = build_label_mappings(training_set.labels, read_teacher_labels(teacher_directory))
    scales, weight, bias = fit_linear_head(
        features[:, :EMBEDDING_SIZE],
        features[:, EMBEDDING_SIZE:] @ mappings,
        training_set.targets,
        training_set.weights,
        training_set.labels,
        PENALTY,
    )
    return torch.cat([weight, torch.tensordot(scales, mappings, 1)]), bias
