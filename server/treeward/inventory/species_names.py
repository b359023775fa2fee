"""Matches an inventory's species names to the catalogue."""

import re
from collections.abc import Mapping
from functools import cache, lru_cache

from treeward.species.catalogue import Species, list_species

HYBRID_SIGN = "x"
# Older or misspelt names that inventories still use, and the catalogue's names for them.
SYNONYMS = {
    "Aesculus rubicunda": "Aesculus x carnea",
    "Cladrastis lutea": "Cladrastis kentukea",
    "Gymnocladus dioica": "Gymnocladus dioicus",
    "Magnolia x soulangiana": "Magnolia x soulangeana",
    "Malus pumila": "Malus domestica",
    "Platanus x acerifolia": "Platanus x hispanica",
    "Platanus x hybrida": "Platanus x hispanica",
    "Quercus pedunculata": "Quercus robur",
    "Sophora japonica": "Styphnolobium japonicum",
    "Tilia x intermedia": "Tilia x europaea",
    "Tilia x vulgaris": "Tilia x europaea",
}


def extract_binomial(name: str) -> tuple[str, ...]:
    """Return the genus and the epithet in lower case, without hybrid sign, cultivar or author."""
    name_without_cultivar = re.split(r"['\"‘’„“(]", name)[0]
    words = re.findall(r"[^\W\d_]+(?:-[^\W\d_]+)*", name_without_cultivar.casefold())
    return tuple(word for word in words if word != HYBRID_SIGN)[:2]


@cache
def load_species_by_binomial() -> Mapping[tuple[str, ...], Species]:
    species = {extract_binomial(entry.scientific_name): entry for entry in list_species()}
    synonyms = {
        extract_binomial(synonym): species[extract_binomial(name)]
        for synonym, name in SYNONYMS.items()
    }
    return synonyms | species


@lru_cache(maxsize=10_000)
def match_species(name: str) -> Species | None:
    return load_species_by_binomial().get(extract_binomial(name))


@lru_cache(maxsize=10_000)
def starts_with_known_genus(name: str) -> bool:
    genus = extract_binomial(name)[:1]
    return any(binomial[:1] == genus for binomial in load_species_by_binomial())
