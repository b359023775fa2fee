"""Stage 1: each student block learns to map the teacher's input of that block to its output.

The blocks are independent regression problems, which converge far faster on a CPU than
distillation through the whole network.
"""

from concurrent.futures import Executor
from functools import partial
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.checkpoints import iterate_rounds
from training.network import BLOCK_STRIDES, EMBEDDING_SIZE, ConvolutionLayer, Student
from training.optimiser import Optimiser, compute_rate_factor
from training.teacher import FINAL_LAYER_OUTPUT, Teacher, get_block_output_name
from training.training_set import TrainingSet

CROP_SIZE = 192
CROPS_PER_ROUND = 384
STEPS_PER_ROUND = 48
# One entry for each block and one for the final layer. Early blocks have more positions per crop.
BATCH_SIZES = (1, 1, 1, 2, 4, 4, 6, 8, 8, 8, 8, 8, 8, 12, 16, 16, 16, 8)
MUON_RATE = 0.025
ADAM_RATE = 0.008


class AdaptedFinalLayer(nn.Module):
    """The final layer with an adapter to the teacher's channels, which only this stage uses."""

    def __init__(self, final_layer: ConvolutionLayer) -> None:
        super().__init__()
        self.final_layer = final_layer
        self.adapter = nn.Linear(EMBEDDING_SIZE, EMBEDDING_SIZE)
        nn.init.zeros_(self.adapter.weight)

    def forward(self, inputs: Tensor) -> Tensor:
        features = self.final_layer(inputs).permute(0, 2, 3, 1)
        # The divisor scales Adam's step to the adapter's fan-in.
        return self.adapter(features / 10).permute(0, 3, 1, 2)

    @torch.no_grad()
    def initialise_scales(self, inputs: Tensor, targets: Tensor) -> None:
        self.final_layer.standardise_outputs(inputs)
        self.adapter.bias.copy_(targets.mean(dim=(0, 2, 3)))


def distil_blocks(
    student: Student,
    teacher_directory: Path,
    training_set: TrainingSet,
    executor: Executor,
    *,
    round_count: int,
    seed: int,
    checkpoint_path: Path,
) -> None:
    block_outputs = map(get_block_output_name, range(len(BLOCK_STRIDES)))
    teacher = Teacher(teacher_directory, [*block_outputs, FINAL_LAYER_OUTPUT])
    modules = [*student.blocks, AdaptedFinalLayer(student.final_layer)]
    optimisers = [Optimiser(module.parameters(), MUON_RATE, ADAM_RATE) for module in modules]

    def compute_activations(random: np.random.Generator) -> list[Tensor]:
        crop, _ = training_set.sample_crop(CROP_SIZE, random)
        activations = [torch.from_numpy(crop[None]) * 2 - 1, *teacher.compute_outputs(crop)]
        return [value.contiguous(memory_format=torch.channels_last) for value in activations]

    def train_module(samples: list[list[Tensor]], round_index: int, index: int) -> float:
        """Return the unexplained fraction of the variance of the module's last batch."""

        def get_batch(start: int, size: int) -> tuple[Tensor, Tensor]:
            rows = [samples[(start + offset) % len(samples)] for offset in range(size)]
            return torch.cat([row[index] for row in rows]), torch.cat(
                [row[index + 1] for row in rows]
            )

        module, optimiser, batch_size = modules[index], optimisers[index], BATCH_SIZES[index]
        if round_index == 0:
            module.initialise_scales(*get_batch(0, 48))
        for step in range(STEPS_PER_ROUND):
            inputs, targets = get_batch(step * batch_size, batch_size)
            loss = functional.mse_loss(module(inputs), targets)
            rate_factor = compute_rate_factor(
                round_index * STEPS_PER_ROUND + step, round_count * STEPS_PER_ROUND
            )
            optimiser.apply_gradients(torch.autograd.grad(loss, optimiser.parameters), rate_factor)
        return float(loss.detach() / targets.var(dim=(0, 2, 3)).mean())

    components = [*modules, *optimisers]
    for round_index, progress_bar in iterate_rounds(round_count, components, checkpoint_path):
        generators = np.random.default_rng([seed, 1, round_index]).spawn(CROPS_PER_ROUND)
        train = partial(
            train_module, list(executor.map(compute_activations, generators)), round_index
        )
        errors = list(executor.map(train, reversed(range(len(modules)))))
        del train
        progress_bar.set_postfix_str(
            " ".join(f"{error:.3f}" for error in errors[::-1]), refresh=False
        )
