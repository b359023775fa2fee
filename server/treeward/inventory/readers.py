"""Streams the rows of CSV and GeoJSON inventories as text."""

import csv
from collections.abc import Iterator, Mapping
from itertools import chain
from typing import Any, NamedTuple, TextIO

import ijson

from treeward.inventory.columns import ColumnNames, Field, list_matching_headers, resolve_columns
from treeward.inventory.errors import InventoryFileError, RowError

CSV_DELIMITERS = ",;\t|"
MAX_LINES_BEFORE_HEADER = 50
CHUNK_LENGTH = 64 * 1024
# The names under which a feature's own members join its properties.
FEATURE_ID = "feature id"
GEOMETRY_COLUMNS = {Field.LNG: "geometry longitude", Field.LAT: "geometry latitude"}


class SourceRow(NamedTuple):
    location: str
    cells: Mapping[str, str]
    columns: ColumnNames


def find_header(file: TextIO, overrides: ColumnNames) -> tuple[int, str, list[str]]:
    """Consume the lines up to the header, and return its line number, delimiter and cells."""
    first_line = ""
    for line_number, line in zip(range(1, MAX_LINES_BEFORE_HEADER + 1), file, strict=False):
        first_line = first_line or line.strip()
        for delimiter in CSV_DELIMITERS:
            try:
                headers = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True), [])
            except csv.Error as error:
                raise InventoryFileError(f"Invalid CSV in line {line_number}: {error}.") from error
            if all(list_matching_headers(headers, field, overrides) for field in GEOMETRY_COLUMNS):
                return line_number, delimiter, headers
    raise InventoryFileError(
        "No header row with a latitude and a longitude column was found. Name them with "
        f"--lat-column and --lng-column. The file begins with {first_line[:200]!r}."
    )


def read_csv_rows(file: TextIO, overrides: ColumnNames) -> Iterator[SourceRow | RowError]:
    header_line_number, delimiter, headers = find_header(file, overrides)
    columns = resolve_columns(headers, overrides)
    # Without `strict`, an unclosed quote would silently swallow the rows after it.
    reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        for cells in reader:
            if cells == headers or not "".join(cells).strip():
                continue
            location = f"line {header_line_number + reader.line_num}"
            # A surplus cell shifts the others, even when it leaves the last cell empty.
            if len(cells) != len(headers):
                yield RowError(
                    location,
                    None,
                    f"{len(cells)} cells, but the header has {len(headers)}. "
                    f"A value that contains {delimiter!r} must be in quotes.",
                )
            else:
                yield SourceRow(location, dict(zip(headers, cells, strict=True)), columns)
    except csv.Error as error:
        raise InventoryFileError(
            f"Invalid CSV at or before line {header_line_number + reader.line_num}: {error}."
        ) from error


def stream_features(file: TextIO) -> Iterator[Any]:
    features = ijson.sendable_list()
    parser = ijson.items_coro(features, "features.item")
    try:
        while chunk := file.read(CHUNK_LENGTH):
            parser.send(chunk.encode())
            yield from features
            features.clear()
        parser.close()
    except ijson.JSONError as error:
        raise InventoryFileError(f"Invalid JSON: {error}") from error
    yield from features


def convert_feature(feature: Any) -> dict[str, str] | None:
    """Flatten a Point feature into cells. Any other value gives None."""
    match feature:
        case {"geometry": {"type": "Point", "coordinates": [lng, lat, *_]}}:
            properties = feature.get("properties")
            values = chain(
                properties.items() if isinstance(properties, dict) else [],
                zip(GEOMETRY_COLUMNS.values(), (lng, lat), strict=True),
                [(FEATURE_ID, feature.get("id"))],
            )
            return {name: "" if value is None else str(value) for name, value in values}
    return None


def resolve_feature_columns(names: tuple[str, ...], overrides: ColumnNames) -> ColumnNames:
    has_id_property = Field.ID in overrides or list_matching_headers(names, Field.ID, overrides)
    id_column = {} if has_id_property else {Field.ID: FEATURE_ID}
    return resolve_columns(names, {**overrides, **id_column, **GEOMETRY_COLUMNS})


def read_geojson_rows(file: TextIO, overrides: ColumnNames) -> Iterator[SourceRow | RowError]:
    # A feature may omit its empty properties, so columns are resolved from all names so far.
    known_names: dict[str, None] = {}
    columns: ColumnNames = {}
    for number, feature in enumerate(stream_features(file), start=1):
        location = f"feature {number}"
        cells = convert_feature(feature)
        if cells is None:
            yield RowError(location, "geometry", "the feature has no Point geometry.")
            continue
        if not cells.keys() <= known_names.keys():
            known_names |= dict.fromkeys(cells)
            columns = resolve_feature_columns(tuple(known_names), overrides)
        yield SourceRow(location, cells, columns)
