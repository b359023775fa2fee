"""Streams rows to CSV and GeoJSON files."""

import csv
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import Any

from pydantic_core import to_json

FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")

Rows = Iterable[Sequence[Any]]


def escape_formula(value: object) -> object:
    """A spreadsheet would run text that starts like a formula. Numbers stay numbers."""
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


def write_csv(path: Path, column_names: Sequence[str], rows: Rows) -> None:
    # Excel needs the byte order mark to read the file as UTF-8.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        # Quotes keep text in one cell for a spreadsheet that splits at semicolons or tabs too.
        writer = csv.writer(file, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(column_names)
        writer.writerows(map(escape_formula, row) for row in rows)


def write_geojson(path: Path, column_names: Sequence[str], rows: Rows) -> None:
    with path.open("wb") as file:
        file.write(b'{"type":"FeatureCollection","features":[')
        for index, row in enumerate(rows):
            properties = dict(zip(column_names, row, strict=True))
            coordinates = [properties.pop("lng"), properties.pop("lat")]
            feature = {
                "type": "Feature",
                "id": properties.pop("id"),
                "geometry": {"type": "Point", "coordinates": coordinates},
                "properties": properties,
            }
            file.write((b",\n" if index else b"\n") + to_json(feature))
        file.write(b"\n]}\n")
