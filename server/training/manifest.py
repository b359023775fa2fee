"""Photo manifests, their splits and the label set."""

import csv
import zlib
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

NOT_PLANT_LABEL = "not_plant"
COMMON_SPECIES_COUNT = 150

# Whole sources are held out, because photos of one source resemble each other.
CALIBRATION_SOURCES = frozenset(
    {
        "unstated_botanica_visu",
        "unstated_fito",
        "unstated_logicalsharky",
        "unstated_pahin",
        "unstated_plantenkennis",
        "unstated_securkeys",
        "unstated_vmo_kiosk",
    }
)


@dataclass(frozen=True)
class Photo:
    path: Path
    split: str
    label: str
    source: str
    has_plain_background: bool


def assign_split(row: dict[str, str]) -> str:
    """Return "train", "calibration" or "validation" for a manifest row.

    The manifest has no non-plant validation photos, so a path hash moves one sixth of
    them to calibration and one sixth to validation.
    """
    if row["split"] != "train":
        return row["split"]
    if row["scientific_name"] == NOT_PLANT_LABEL:
        bucket = zlib.crc32(row["path"].encode()) % 6
        return {0: "calibration", 1: "validation"}.get(bucket, "train")
    return "calibration" if row["source"] in CALIBRATION_SOURCES else "train"


def read_manifest(manifest_path: Path) -> list[Photo]:
    """Read a manifest, skipping photos that are labelled with a genus only."""
    with manifest_path.open(encoding="utf-8", newline="") as manifest_file:
        return [
            Photo(
                path=manifest_path.parent / row["path"],
                split=assign_split(row),
                label=row["scientific_name"],
                source=row["source"],
                has_plain_background=row["background"] == "plain",
            )
            for row in csv.DictReader(manifest_file)
            if " " in row["scientific_name"] or row["scientific_name"] == NOT_PLANT_LABEL
        ]


def select_split(photos: Sequence[Photo], split: str) -> list[Photo]:
    return [photo for photo in photos if photo.split == split]


def read_common_species(data_directory: Path) -> list[str]:
    """Return the first COMMON_SPECIES_COUNT scientific names of species.csv."""
    with (data_directory / "species.csv").open(encoding="utf-8", newline="") as species_file:
        names = [row["scientific_name"] for row in csv.DictReader(species_file)]
    return names[:COMMON_SPECIES_COUNT]


def list_labels(photos: Sequence[Photo], common_species: Sequence[str]) -> list[str]:
    """Return every training label, including species outside the catalogue."""
    return sorted(
        {photo.label for photo in photos if photo.split != "validation"} | {*common_species}
    )


def get_genus(label: str) -> str:
    return label.split()[0]
