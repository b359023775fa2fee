"""A regularised linear classifier on embeddings, on top of the reference model's labels."""

from collections.abc import Sequence

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.manifest import get_genus

ITERATION_COUNT = 60


def build_label_mappings(labels: Sequence[str], teacher_labels: Sequence[str]) -> Tensor:
    """Return two matrices that map teacher logits to `labels`: by species and by genus mean.

    The species matrix holds the difference from the genus mean, so a species that the
    teacher lacks receives the logit of its genus.
    """
    mappings = torch.zeros(2, len(teacher_labels), len(labels))
    teacher_genera = [get_genus(label) for label in teacher_labels]
    for column, label in enumerate(labels):
        genus = get_genus(label)
        rows = [row for row, teacher_genus in enumerate(teacher_genera) if teacher_genus == genus]
        if rows:
            mappings[1, rows, column] = 1 / len(rows)
        if label in teacher_labels:
            mappings[0, teacher_labels.index(label), column] = 1
            mappings[0, :, column] -= mappings[1, :, column]
    return mappings


def compute_log_frequencies(targets: Tensor, weights: Tensor, label_count: int) -> Tensor:
    """Return the smoothed log class frequencies, for a logit-adjusted loss."""
    counts = torch.bincount(targets, weights / weights.mean(), label_count) + 2
    return (counts / counts.mean()).log().float()


def fit_linear_head(
    embeddings: Tensor,
    base_logits: Tensor,
    targets: Tensor,
    weights: Tensor,
    labels: Sequence[str],
    penalty: float,
) -> tuple[Tensor, Tensor, Tensor]:
    """Fit `scales . base_logits + embeddings @ weight + bias` and return (scales, weight, bias).

    `base_logits` has the shape (term, photo, label). Species of one genus share a weight
    vector besides their own, which helps species with few photos.
    """
    genera = sorted({get_genus(label) for label in labels})
    genus_indices = torch.tensor([genera.index(get_genus(label)) for label in labels])
    mean, deviation = embeddings.mean(dim=0), embeddings.std(dim=0)
    deviation = (deviation + deviation.mean()) / 2
    features = (embeddings - mean) / deviation
    base_mean = base_logits.mean(dim=1, keepdim=True)
    centred_logits = base_logits - base_mean
    log_frequencies = compute_log_frequencies(targets, weights, len(labels))

    scales = nn.Parameter(torch.full((len(base_logits),), 0.5))
    species_weight = nn.Parameter(torch.zeros(features.shape[1], len(labels)))
    genus_weight = nn.Parameter(torch.zeros(features.shape[1], len(genera)))
    bias = nn.Parameter(torch.zeros(len(labels)))
    optimiser = torch.optim.LBFGS(
        [scales, species_weight, genus_weight, bias],
        max_iter=ITERATION_COUNT,
        history_size=10,
        line_search_fn="strong_wolfe",
    )

    def combine_weights() -> Tensor:
        return (species_weight + genus_weight[:, genus_indices]) / features.shape[1] ** 0.5

    def compute_loss() -> Tensor:
        optimiser.zero_grad()
        logits = torch.tensordot(scales, centred_logits, 1) + features @ combine_weights() + bias
        losses = functional.cross_entropy(logits + log_frequencies, targets, reduction="none")
        squared_norm = sum(value.square().sum() for value in (species_weight, genus_weight, bias))
        loss = (losses * weights).sum() / weights.sum() + penalty * squared_norm
        loss.backward()
        return loss

    optimiser.step(compute_loss)
    with torch.no_grad():
        weight = combine_weights() / deviation[:, None]
        return scales.detach(), weight, bias - mean @ weight - scales @ base_mean[:, 0]
