"""Muon in float32. torch.optim.Muon computes in bfloat16, which is slow on AVX2 processors."""

from collections.abc import Iterable
from typing import Any

import torch
from torch import Tensor, nn

MOMENTUM = 0.9
WEIGHT_DECAY = 0.02
WARMUP_STEP_COUNT = 20
DECAY_FRACTION = 0.85
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_ITERATION_COUNT = 4


def orthogonalise_matrix(matrix: Tensor) -> Tensor:
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalise_matrix(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-9)
    for _ in range(NEWTON_SCHULZ_ITERATION_COUNT):
        gram = matrix @ matrix.T
        polynomial = torch.addmm(gram, gram, gram, beta=cubic, alpha=quintic)
        matrix = torch.addmm(matrix, polynomial, matrix, beta=linear)
    return matrix


class Optimiser:
    """Muon for the pointwise convolutions of `parameters`, and Adam for the others."""

    def __init__(
        self, parameters: Iterable[nn.Parameter], muon_rate: float, adam_rate: float
    ) -> None:
        self.parameters = list(parameters)
        self.muon_rate = muon_rate
        self.adam_rate = adam_rate
        self._pointwise = [value for value in self.parameters if value.shape[2:] == (1, 1)]
        self._momenta = [torch.zeros_like(value) for value in self._pointwise]
        others = [value for value in self.parameters if value.shape[2:] != (1, 1)]
        self._adam = torch.optim.Adam(others, betas=(0.9, 0.98), fused=True)

    @torch.no_grad()
    def apply_gradients(self, gradients: Iterable[Tensor], rate_factor: float) -> None:
        for parameter, gradient in zip(self.parameters, gradients, strict=True):
            # Fused Adam requires a gradient with the strides of its parameter.
            parameter.grad = torch.empty_like(parameter).copy_(gradient)
        self._adam.param_groups[0]["lr"] = self.adam_rate * rate_factor
        self._adam.step()
        learning_rate = self.muon_rate * rate_factor
        for parameter, momentum in zip(self._pointwise, self._momenta, strict=True):
            momentum.lerp_(parameter.grad, 1 - MOMENTUM)
            update = orthogonalise_matrix(parameter.grad.lerp(momentum, MOMENTUM).flatten(1))
            scale = max(1, update.shape[0] / update.shape[1]) ** 0.5
            parameter.mul_(1 - learning_rate * WEIGHT_DECAY)
            parameter.sub_(update.reshape(parameter.shape), alpha=learning_rate * scale)

    def state_dict(self) -> dict[str, Any]:
        return {"adam": self._adam.state_dict(), "momenta": self._momenta}

    def load_state_dict(self, state: dict[str, Any]) -> None:
        self._adam.load_state_dict(state["adam"])
        self._momenta = state["momenta"]


def compute_rate_factor(step: int, step_count: int) -> float:
    """Warm up, stay constant, then decay linearly towards 0 at `step_count`."""
    return min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - step / step_count) / DECAY_FRACTION)
