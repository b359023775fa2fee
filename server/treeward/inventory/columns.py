"""Finds an inventory's columns by their headers."""

import unicodedata
from collections.abc import Mapping, Sequence
from enum import StrEnum

from treeward.inventory.errors import InventoryFileError


class Field(StrEnum):
    """The value is the prefix of the field's `--<value>-column` option."""

    ID = "id"
    LAT = "lat"
    LNG = "lng"
    SPECIES = "species"
    ORIGINAL_NAME = "original-name"
    YEAR = "year"
    CIRCUMFERENCE = "circumference"


ColumnNames = Mapping[Field, str]

# Normalised headers. An earlier group takes precedence; two matches in one group are ambiguous.
HEADER_GROUPS: dict[Field, list[set[str]]] = {
    Field.ID: [{"sourceid"}, {"treeid", "baumid"}, {"id"}, {"objectid", "baumnummer", "baumnr"}],
    Field.LAT: [{"lat", "latitude", "breite", "breitengrad"}, {"y", "northing", "hochwert"}],
    Field.LNG: [
        {"lng", "lon", "long", "longitude", "lange", "langengrad", "laengengrad"},
        {"x", "easting", "rechtswert"},
    ],
    Field.SPECIES: [
        {
            "scientificname",
            "botanicalname",
            "latinname",
            "botanischername",
            "wissenschaftlichername",
        },
        {"species", "speciesname", "gattungart", "baumart"},
    ],
    Field.ORIGINAL_NAME: [{"originalname"}],
    Field.YEAR: [{"plantingyear", "yearplanted", "pflanzjahr"}],
    Field.CIRCUMFERENCE: [{"circumferencecm", "stammumfangcm", "umfangcm"}],
}


def normalise_header(header: str) -> str:
    """Ignore letter case, accents, spaces and punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", header).casefold()))


def list_matching_headers(
    headers: Sequence[str], field: Field, overrides: ColumnNames
) -> list[str]:
    groups = [{normalise_header(overrides[field])}] if field in overrides else HEADER_GROUPS[field]
    for group in groups:
        if matches := [header for header in headers if normalise_header(header) in group]:
            return matches
    return []


def resolve_columns(headers: Sequence[str], overrides: ColumnNames) -> ColumnNames:
    """Map each field that the file has to its header."""
    columns = {}
    for field in Field:
        matches = list_matching_headers(headers, field, overrides)
        if len(matches) > 1:
            raise InventoryFileError(
                f"The columns {matches} could each be the {field} column. "
                f"Rename one, or choose with --{field}-column."
            )
        if matches:
            columns[field] = matches[0]
        elif field in overrides or field in (Field.ID, Field.LAT, Field.LNG):
            raise InventoryFileError(
                f"No {field} column was found among {list(headers)}. Name it with --{field}-column."
            )
    return columns
