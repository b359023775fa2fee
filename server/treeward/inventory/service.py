import gzip
import io
import zlib
from collections import Counter
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import BinaryIO

from treeward.inventory.columns import ColumnNames, Field
from treeward.inventory.errors import InventoryFileError, RowError
from treeward.inventory.readers import SourceRow, read_csv_rows, read_geojson_rows
from treeward.inventory.records import InventoryTree, convert_row, create_row_error

GEOJSON_SUFFIXES = {".geojson", ".json"}


@dataclass
class ReadReport:
    tree_count: int = 0
    matched_count: int = 0
    bad_row_count: int = 0
    unmatched_name_counts: Counter[str] = field(default_factory=Counter)
    first_tree: InventoryTree | None = None
    columns: ColumnNames = field(default_factory=dict)

    def count_tree(self, tree: InventoryTree) -> None:
        self.tree_count += 1
        self.first_tree = self.first_tree or tree
        if tree.species_taxon_id is not None:
            self.matched_count += 1
        elif tree.species_name is not None:
            self.unmatched_name_counts[tree.species_name] += 1


def read_rows(
    path: Path, file: BinaryIO, encoding: str, overrides: ColumnNames
) -> Iterator[SourceRow | RowError]:
    """The suffixes of `path` decide the compression and the format."""
    suffixes = [suffix.lower() for suffix in path.suffixes]
    binary_file = gzip.GzipFile(fileobj=file) if ".gz" in suffixes else file
    text_file = io.TextIOWrapper(binary_file, encoding=encoding, newline="")
    read_format = read_geojson_rows if GEOJSON_SUFFIXES.intersection(suffixes) else read_csv_rows
    try:
        yield from read_format(text_file, overrides)
    except UnicodeError as error:
        raise InventoryFileError(
            f"The file is not {encoding} text ({error}). Save it as CSV UTF-8, or name its "
            "encoding, such as --encoding cp1252 or --encoding utf-16."
        ) from error
    except (gzip.BadGzipFile, zlib.error, EOFError) as error:
        raise InventoryFileError(f"The gzip file is damaged: {error}.") from error


def convert_rows(
    rows: Iterable[SourceRow | RowError],
    report: ReadReport,
    report_error: Callable[[RowError], None],
) -> Iterator[InventoryTree]:
    """Yield the valid trees, and pass each bad row to `report_error`."""
    seen_source_ids: set[str] = set()
    for row in rows:
        try:
            if isinstance(row, RowError):
                raise row
            tree = convert_row(row)
            if tree.source_id in seen_source_ids:
                raise create_row_error(
                    row, Field.ID, f"an earlier row has the ID {tree.source_id!r}."
                )
        except RowError as error:
            report.bad_row_count += 1
            report_error(error)
            continue
        seen_source_ids.add(tree.source_id)
        report.columns = row.columns
        report.count_tree(tree)
        yield tree
    if report.tree_count == 0:
        raise InventoryFileError("The file has no valid tree.")
