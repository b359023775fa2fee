"""Stage 2: trains the assembled student on the labels and on the teacher's outputs."""

from concurrent.futures import Executor
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel

from training.checkpoints import iterate_rounds
from training.linear_head import compute_log_frequencies
from training.network import BLOCK_STRIDES, EMBEDDING_SIZE, Student
from training.optimiser import Optimiser, compute_rate_factor
from training.teacher import Teacher, get_block_output_name
from training.teacher_correction import join_teacher_outputs
from training.training_set import TrainingSet

CROP_SIZE = 224
FROZEN_BLOCK_COUNT = 7
BATCH_SIZE = 48
# Shards run on separate workers, which synchronise once per step instead of once per operator.
SHARD_SIZE = 12
STEPS_PER_ROUND = 50
MUON_RATE = 0.0015
ADAM_RATE = 0.0005
HEAD_RATE = 0.0005
RIDGE_PENALTY = 0.02
TEMPERATURE = 2.0
LOSS_WEIGHTS = {"feature_map": 2.0, "logits": 2.0, "distribution": 0.2, "label": 1.0}


class Samples(NamedTuple):
    frozen_features: Tensor
    targets: Tensor
    teacher_feature_maps: Tensor
    teacher_logits: Tensor
    corrected_logits: Tensor


@torch.no_grad()
def fit_ridge_regression(layer: nn.Linear, inputs: Tensor, targets: Tensor) -> None:
    centred = inputs - inputs.mean(dim=0)
    penalty = RIDGE_PENALTY * len(inputs) * torch.eye(inputs.shape[1])
    layer.weight.copy_(torch.linalg.solve(centred.T @ centred + penalty, centred.T @ targets).T)
    layer.bias.copy_(targets.mean(dim=0) - layer.weight @ inputs.mean(dim=0))


class FineTuner:
    def __init__(
        self,
        student: Student,
        teacher_directory: Path,
        correction: tuple[Tensor, Tensor],
        training_set: TrainingSet,
        executor: Executor,
    ) -> None:
        self.student = student
        self.correction = correction
        self.training_set = training_set
        self.executor = executor
        last_block_output = get_block_output_name(len(BLOCK_STRIDES) - 1)
        self.teacher = Teacher(teacher_directory, [last_block_output, "embedding", "logits"])
        self.frozen_blocks = student.blocks[:FROZEN_BLOCK_COUNT]
        self.trained_blocks = student.blocks[FROZEN_BLOCK_COUNT:]
        self.log_frequencies = compute_log_frequencies(
            training_set.targets,
            torch.from_numpy(training_set.sampling_probabilities),
            len(training_set.labels),
        )
        heads = [*student.species_head.parameters(), *student.teacher_head.parameters()]
        self.optimisers = [Optimiser(heads, MUON_RATE, HEAD_RATE)] + [
            Optimiser(module.parameters(), MUON_RATE, ADAM_RATE)
            for module in (student.final_layer, *self.trained_blocks[::-1])
        ]

    def train(self, *, round_count: int, seed: int, checkpoint_path: Path) -> None:
        """Leave the student with the mean of its weights after each round, which overfits less."""
        average = AveragedModel(self.student)
        components = [self.student, *self.optimisers, average]
        for round_index, progress_bar in iterate_rounds(round_count, components, checkpoint_path):
            random = np.random.default_rng([seed, 2, round_index])
            generators = random.spawn(STEPS_PER_ROUND * BATCH_SIZE // SHARD_SIZE)
            shards = list(self.executor.map(self._prepare_shard, generators))
            if round_index == 0:
                self._initialise_heads(shards)
            shard_count = BATCH_SIZE // SHARD_SIZE
            losses = torch.zeros(len(LOSS_WEIGHTS))
            for step in range(STEPS_PER_ROUND):
                rate_factor = compute_rate_factor(
                    round_index * STEPS_PER_ROUND + step, round_count * STEPS_PER_ROUND
                )
                losses += self._run_step(shards[step * shard_count :][:shard_count], rate_factor)
            average.update_parameters(self.student)
            mean_losses = (losses / STEPS_PER_ROUND).tolist()
            progress_bar.set_postfix(
                dict(zip(LOSS_WEIGHTS, mean_losses, strict=True)), refresh=False
            )
        self.student.load_state_dict(average.module.state_dict())

    @torch.no_grad()
    def _prepare_shard(self, random: np.random.Generator) -> Samples:
        rows = []
        for _ in range(SHARD_SIZE):
            crop, target = self.training_set.sample_crop(CROP_SIZE, random)
            image = torch.from_numpy(crop[None]).contiguous(memory_format=torch.channels_last)
            features = self.frozen_blocks(image * 2 - 1)
            rows.append([features, torch.tensor([target]), *self.teacher.compute_outputs(crop)])
        features, targets, feature_maps, embeddings, logits = map(
            torch.cat, zip(*rows, strict=True)
        )
        outputs = join_teacher_outputs(embeddings, logits)
        weight, bias = self.correction
        return Samples(
            features, targets, feature_maps, outputs[:, EMBEDDING_SIZE:], outputs @ weight + bias
        )

    @torch.no_grad()
    def _initialise_heads(self, shards: list[Samples]) -> None:
        student = self.student
        embeddings = torch.cat(
            [student.pool_features(self.trained_blocks(shard.frozen_features)) for shard in shards]
        )
        teacher_logits = torch.cat([shard.teacher_logits for shard in shards])
        corrected_logits = torch.cat([shard.corrected_logits for shard in shards])
        fit_ridge_regression(student.teacher_head, embeddings, teacher_logits)
        fit_ridge_regression(student.species_head, embeddings, corrected_logits)

    def _compute_losses(self, shard: Samples) -> Tensor:
        """Return the losses in the order of LOSS_WEIGHTS."""
        feature_maps = self.trained_blocks(shard.frozen_features)
        embeddings = self.student.pool_features(feature_maps)
        logits = self.student.species_head(embeddings)
        divergence = functional.kl_div(
            (logits / TEMPERATURE).log_softmax(dim=1),
            (shard.corrected_logits / TEMPERATURE).softmax(dim=1),
            reduction="batchmean",
        )
        return torch.stack(
            [
                functional.mse_loss(feature_maps, shard.teacher_feature_maps)
                / shard.teacher_feature_maps.var(),
                functional.mse_loss(self.student.teacher_head(embeddings), shard.teacher_logits)
                / shard.teacher_logits.var(),
                divergence * TEMPERATURE**2,
                functional.cross_entropy(logits + self.log_frequencies, shard.targets),
            ]
        )

    def _run_step(self, shards: list[Samples], rate_factor: float) -> Tensor:
        parameters = [value for optimiser in self.optimisers for value in optimiser.parameters]

        def compute_gradients(shard: Samples) -> tuple[Tensor, dict[Tensor, Tensor]]:
            losses = self._compute_losses(shard) / len(shards)
            total_loss = losses @ torch.tensor(list(LOSS_WEIGHTS.values()))
            gradients = torch.autograd.grad(total_loss, parameters)
            return losses.detach(), dict(zip(parameters, gradients, strict=True))

        shard_losses, shard_gradients = zip(
            *self.executor.map(compute_gradients, shards), strict=True
        )

        def update_parameters(optimiser: Optimiser) -> None:
            gradients = (
                sum(by_parameter[parameter] for by_parameter in shard_gradients)
                for parameter in optimiser.parameters
            )
            optimiser.apply_gradients(gradients, rate_factor)

        list(self.executor.map(update_parameters, self.optimisers))
        return torch.stack(shard_losses).sum(dim=0)
