"""Resumable training in rounds."""

from collections.abc import Iterator, Sequence
from pathlib import Path

import torch
from torch import nn
from tqdm import tqdm

from training.optimiser import Optimiser


def save_atomically(value: object, path: Path) -> None:
    temporary_path = path.with_suffix(".tmp")
    torch.save(value, temporary_path)
    temporary_path.replace(path)


def iterate_rounds(
    round_count: int, components: Sequence[nn.Module | Optimiser], checkpoint_path: Path
) -> Iterator[tuple[int, tqdm]]:
    """Restore `components`, yield the index of each remaining round, and save after each one."""
    first_index = 0
    if checkpoint_path.exists():
        first_index, states = torch.load(checkpoint_path)
        for component, state in zip(components, states, strict=True):
            component.load_state_dict(state)
    with tqdm(desc=checkpoint_path.stem, total=round_count, initial=first_index) as progress_bar:
        for index in range(first_index, round_count):
            yield index, progress_bar
            states = [component.state_dict() for component in components]
            save_atomically((index + 1, states), checkpoint_path)
            progress_bar.update()
