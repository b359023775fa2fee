"""Exports confirmed scans in the manifest format of the training command."""

import csv
import logging
import shutil
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from treeward.media.storage import Variant, get_media_path
from treeward.recognition.service import IS_CONFIRMED_TREE
from treeward.species.catalogue import get_species_or_raise
from treeward.trees.models import Tree

logger = logging.getLogger(__name__)

MANIFEST_COLUMNS = (
    "path",
    "split",
    "scientific_name",
    "source",
    "organ",
    "background",
    "group_id",
    "licence",
    "author",
    "source_url",
)
SOURCE_NAME = "treeward_scans"


def write_confirmed_scans(session: Session, output_directory: Path) -> int:
    """Write the photos and manifest.csv, without users or positions, and return the photo count."""
    trees = session.execute(
        select(Tree.id, Tree.species_taxon_id, Tree.photo_key)
        .where(IS_CONFIRMED_TREE, Tree.photo_key.is_not(None))
        .order_by(Tree.species_taxon_id, Tree.id)
    )
    rows: list[dict[str, str]] = []
    for tree in trees:
        # A tree ID in the name would link the photo to a position and a user.
        relative_path = Path(SOURCE_NAME, tree.species_taxon_id, f"{len(rows) + 1}.jpg")
        (output_directory / relative_path).parent.mkdir(parents=True, exist_ok=True)
        try:
            shutil.copyfile(
                get_media_path(tree.photo_key, Variant.PHOTO), output_directory / relative_path
            )
        except FileNotFoundError:
            logger.warning("Tree %s was skipped: its photo is not in MEDIA_DIRECTORY", tree.id)
            continue
        rows.append(
            {
                "path": relative_path.as_posix(),
                "split": "train",
                "scientific_name": get_species_or_raise(tree.species_taxon_id).scientific_name,
                "source": SOURCE_NAME,
                "organ": "unknown",
                "background": "natural",
                "group_id": f"{SOURCE_NAME}:{len(rows) + 1}",
            }
        )
    output_directory.mkdir(parents=True, exist_ok=True)
    with (output_directory / "manifest.csv").open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, MANIFEST_COLUMNS)
        writer.writeheader()
        writer.writerows(rows)
    return len(rows)
