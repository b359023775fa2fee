"""The species catalogue, read from the packaged CSV files."""

import csv
from collections.abc import Mapping
from enum import StrEnum
from functools import cache
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from treeward.errors import InvalidInputError

DATA_DIRECTORY = Path(__file__).parent / "data"


class CrownForm(StrEnum):
    """The tree drawing that most resembles a species."""

    OAK = "oak"
    MAPLE = "maple"
    LINDEN = "linden"
    PLANE = "plane"
    BIRCH = "birch"
    CHERRY = "cherry"
    WILLOW = "willow"
    SPRUCE = "spruce"
    PINE = "pine"
    POPLAR = "poplar"
    CHESTNUT = "chestnut"
    CYPRESS = "cypress"
    GINKGO = "ginkgo"
    ROWAN = "rowan"


class LeafType(StrEnum):
    """The leaf drawing that most resembles a species' leaf."""

    ENGLISH_OAK = "english-oak"
    SESSILE_OAK = "sessile-oak"
    RED_OAK = "red-oak"
    NORWAY_MAPLE = "norway-maple"
    SYCAMORE_MAPLE = "sycamore-maple"
    FIELD_MAPLE = "field-maple"
    PLANE = "plane"
    LINDEN = "linden"
    BIRCH = "birch"
    GINKGO = "ginkgo"
    BEECH = "beech"
    HORNBEAM = "hornbeam"
    ELM = "elm"
    HAZEL = "hazel"
    ALDER = "alder"
    POPLAR = "poplar"
    WILLOW = "willow"
    CHERRY = "cherry"
    HORSE_CHESTNUT = "horse-chestnut"
    SWEET_CHESTNUT = "sweet-chestnut"
    ASH = "ash"
    ROWAN = "rowan"
    BLACK_LOCUST = "black-locust"
    WALNUT = "walnut"
    HAWTHORN = "hawthorn"
    HOLLY = "holly"
    TULIP_TREE = "tulip-tree"
    SWEETGUM = "sweetgum"
    MAGNOLIA = "magnolia"
    CATALPA = "catalpa"
    PINE = "pine"
    SPRUCE = "spruce"
    YEW = "yew"
    LARCH = "larch"
    CYPRESS = "cypress"


class Species(BaseModel):
    """Trees store `taxon_id`, so it stays the same when `scientific_name` is revised."""

    model_config = ConfigDict(frozen=True)

    taxon_id: str
    scientific_name: str
    name_en: str
    name_de: str
    crown_form: CrownForm
    leaf_type: LeafType
    hint_en: str
    hint_de: str

    @property
    def genus(self) -> str:
        return self.scientific_name.split()[0]


class Genus(BaseModel):
    """The names include the indefinite article, such as "an oak" and "eine Eiche"."""

    model_config = ConfigDict(frozen=True)

    scientific_name: str
    name_en: str
    name_de: str


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


@cache
def load_species_by_taxon_id() -> Mapping[str, Species]:
    return {row["taxon_id"]: Species.model_validate(row) for row in read_rows("species.csv")}


@cache
def load_genera_by_name() -> Mapping[str, Genus]:
    return {row["scientific_name"]: Genus.model_validate(row) for row in read_rows("genera.csv")}


def list_species() -> list[Species]:
    """Return the catalogue, ordered by scientific name."""
    return list(load_species_by_taxon_id().values())


def find_species(taxon_id: str) -> Species | None:
    return load_species_by_taxon_id().get(taxon_id)


def get_species_or_raise(taxon_id: str) -> Species:
    species = find_species(taxon_id)
    if species is None:
        raise InvalidInputError("SPECIES_UNKNOWN", f"No species has the taxon ID {taxon_id!r}.")
    return species


def find_genus(scientific_name: str) -> Genus | None:
    """Only genera with several species in the catalogue have an entry."""
    return load_genera_by_name().get(scientific_name)
