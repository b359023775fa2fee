"""Train the species model and write a model directory. Repeat the command to resume."""

import argparse
from concurrent.futures import Executor, ThreadPoolExecutor
from pathlib import Path

import torch
from torch import nn

from training import calibration
from training.block_distillation import distil_blocks
from training.checkpoints import save_atomically
from training.export import export_model
from training.fine_tuning import FineTuner
from training.manifest import (
    NOT_PLANT_LABEL,
    list_labels,
    read_common_species,
    read_manifest,
    select_split,
)
from training.network import Student
from training.teacher import read_teacher_labels
from training.teacher_correction import fit_teacher_correction
from training.training_set import TrainingSet


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--backbone", type=Path, required=True, help="the npm tarball")
    parser.add_argument("--checkpoint-directory", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    parser.add_argument(
        "--extra-manifest",
        type=Path,
        action="append",
        default=[],
        help="more photos, such as those of `treeward export-confirmed-scans`; repeatable",
    )
    parser.add_argument("--distillation-rounds", type=int, default=110, help="384 crops each")
    parser.add_argument("--fine-tuning-rounds", type=int, default=12, help="2,400 crops each")
    parser.add_argument("--workers", type=int, default=2, help="threads")
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def train_student(
    arguments: argparse.Namespace, training_set: TrainingSet, executor: Executor
) -> Student:
    teacher_directory = arguments.data_directory / "reference-model"
    teacher_label_count = len(read_teacher_labels(teacher_directory))
    student = Student(arguments.backbone, len(training_set.labels), teacher_label_count)
    distil_blocks(
        student,
        teacher_directory,
        training_set,
        executor,
        round_count=arguments.distillation_rounds,
        seed=arguments.seed,
        checkpoint_path=arguments.checkpoint_directory / "block-distillation.pt",
    )
    correction_path = arguments.checkpoint_directory / "teacher-correction.pt"
    if not correction_path.exists():
        save_atomically(
            fit_teacher_correction(teacher_directory, training_set, executor), correction_path
        )
    FineTuner(
        student, teacher_directory, torch.load(correction_path), training_set, executor
    ).train(
        round_count=arguments.fine_tuning_rounds,
        seed=arguments.seed,
        checkpoint_path=arguments.checkpoint_directory / "fine-tuning.pt",
    )
    return student


def build_model_directory(arguments: argparse.Namespace, executor: Executor) -> None:
    manifest_paths = [
        arguments.data_directory / "photos" / "manifest.csv",
        *arguments.extra_manifest,
    ]
    photos = [photo for path in manifest_paths for photo in read_manifest(path)]
    common_species = read_common_species(arguments.data_directory)
    labels = list_labels(photos, common_species)
    training_set = TrainingSet(select_split(photos, "train"), labels, common_species)
    student = train_student(arguments, training_set, executor)

    taxon_ids = calibration.read_column(calibration.CATALOGUE_PATH, "taxon_id")
    species_names = sorted(taxon_ids.keys() & {photo.label for photo in training_set.photos})
    head = calibration.build_catalogue_head(
        student, labels, species_names, arguments.data_directory
    )
    model = nn.Sequential(student, head).eval()
    temperature, not_plant_threshold = calibration.calibrate_model(
        model, species_names, select_split(photos, "calibration"), executor
    )
    export_model(
        model,
        arguments.output_directory,
        labels=[*(taxon_ids[name] for name in species_names), NOT_PLANT_LABEL],
        image_size=calibration.IMAGE_SIZE,
        temperature=temperature,
        not_plant_threshold=not_plant_threshold,
    )
    print(f"Wrote {arguments.output_directory} with {len(species_names)} species.")


def main() -> None:
    arguments = parse_arguments()
    arguments.checkpoint_directory.mkdir(parents=True, exist_ok=True)
    torch.manual_seed(arguments.seed)
    torch.set_flush_denormal(True)
    # Parallelism comes from the executor, so every operator is single-threaded.
    torch.set_num_threads(1)
    with ThreadPoolExecutor(
        arguments.workers, initializer=torch.set_num_threads, initargs=(1,)
    ) as executor:
        build_model_directory(arguments, executor)


if __name__ == "__main__":
    main()
