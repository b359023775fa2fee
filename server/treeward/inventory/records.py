"""Validates an inventory row and converts it to a tree."""

import re
from typing import NamedTuple

from treeward.inventory.columns import Field
from treeward.inventory.errors import InventoryFileError, RowError
from treeward.inventory.readers import SourceRow
from treeward.inventory.species_names import match_species, starts_with_known_genus

MAX_TEXT_LENGTH = 200
PLANTING_YEARS = range(1000, 2200)
# No slip in typing degrees gives both coordinates this magnitude, but a metric grid does.
MIN_PROJECTED_MAGNITUDE = 1000
MISSING_VALUE_MARKERS = {"", "-", "–", "na", "n/a", "#n/a", "null", "none", "unknown", "unbekannt"}

NUMBER_PATTERN = re.compile(r"[+-]?([0-9]+([.,][0-9]*)?|[.,][0-9]+)([eE][+-]?[0-9]{1,2})?")
THOUSANDS_PATTERN = re.compile(r"[1-9][.,][0-9]{3}")
WHOLE_NUMBER_PATTERN = re.compile(r"^([0-9]+)[.,]0$")
ROUNDED_ID_PATTERN = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+")


class InventoryTree(NamedTuple):
    source_id: str
    lat: float
    lng: float
    species_taxon_id: str | None
    species_name: str | None
    planting_year: int | None
    circumference_cm: float | None


def create_row_error(row: SourceRow, field: Field, problem: str) -> RowError:
    return RowError(row.location, row.columns.get(field), problem)


def read_text(row: SourceRow, field: Field) -> str | None:
    column_name = row.columns.get(field)
    text = row.cells.get(column_name, "").strip() if column_name else ""
    if len(text) > MAX_TEXT_LENGTH or "\0" in text:
        raise create_row_error(
            row, field, f"the value has NUL or over {MAX_TEXT_LENGTH} characters."
        )
    return None if text.casefold() in MISSING_VALUE_MARKERS else text


def read_number(row: SourceRow, field: Field) -> float | None:
    """Accept a decimal point or a decimal comma, and no thousands separator."""
    text = read_text(row, field)
    if text is None:
        return None
    if not NUMBER_PATTERN.fullmatch(text):
        raise create_row_error(row, field, f"{text!r} is not a plain decimal number.")
    if field in (Field.YEAR, Field.CIRCUMFERENCE) and THOUSANDS_PATTERN.fullmatch(text):
        raise create_row_error(
            row, field, f"{text!r} is ambiguous; remove the thousands separator."
        )
    return float(text.replace(",", "."))


def read_source_id(row: SourceRow) -> str:
    source_id = read_text(row, Field.ID)
    if source_id is None:
        raise create_row_error(row, Field.ID, "the ID is empty. See --id-column.")
    if ROUNDED_ID_PATTERN.fullmatch(source_id):
        raise create_row_error(row, Field.ID, f"a spreadsheet has rounded the ID to {source_id!r}.")
    # Some tools save the integer 12 as 12.0. Kept as it is, it would duplicate the tree.
    return WHOLE_NUMBER_PATTERN.sub(r"\1", source_id)


def read_position(row: SourceRow) -> tuple[float, float]:
    lat, lng = read_number(row, Field.LAT), read_number(row, Field.LNG)
    if lat is None or lng is None:
        raise create_row_error(row, Field.LAT if lat is None else Field.LNG, "the value is empty.")
    if min(abs(lat), abs(lng)) >= MIN_PROJECTED_MAGNITUDE:
        raise InventoryFileError(
            f"{row.location}: ({lng}, {lat}) are projected coordinates, not degrees. "
            "Export the file in WGS 84 (EPSG:4326)."
        )
    if abs(lat) > 90:
        raise create_row_error(row, Field.LAT, f"{lat} is not a latitude in degrees.")
    if abs(lng) > 180:
        raise create_row_error(row, Field.LNG, f"{lng} is not a longitude in degrees.")
    if lat == 0 and lng == 0:
        raise create_row_error(row, Field.LAT, "0, 0 stands for a missing position.")
    return lat, lng


def read_species_name(row: SourceRow) -> str | None:
    if name := read_text(row, Field.SPECIES):
        return name
    # This column holds genus-only names ("Tilia spec."), but also remarks such as "to be planted".
    original_name = read_text(row, Field.ORIGINAL_NAME)
    return original_name if original_name and starts_with_known_genus(original_name) else None


def read_planting_year(row: SourceRow) -> int | None:
    """Inventories write 0 for an unknown year."""
    year = read_number(row, Field.YEAR)
    if year and not (year.is_integer() and int(year) in PLANTING_YEARS):
        raise create_row_error(row, Field.YEAR, f"{year:g} is not a four-digit year.")
    return int(year) if year else None


def read_circumference(row: SourceRow) -> float | None:
    circumference = read_number(row, Field.CIRCUMFERENCE)
    if circumference and circumference < 0:
        raise create_row_error(row, Field.CIRCUMFERENCE, f"{circumference:g} is negative.")
    return circumference or None


def convert_row(row: SourceRow) -> InventoryTree:
    lat, lng = read_position(row)
    name = read_species_name(row)
    species = match_species(name) if name else None
    return InventoryTree(
        source_id=read_source_id(row),
        lat=lat,
        lng=lng,
        species_taxon_id=species.taxon_id if species else None,
        species_name=species.scientific_name if species else name,
        planting_year=read_planting_year(row),
        circumference_cm=read_circumference(row),
    )
