"""The species of the Leaf game. The app holds each one's drawing, name and clue."""

from typing import Literal

LeafSpecies = Literal[
    "english-oak",
    "sessile-oak",
    "red-oak",
    "hawthorn",
    "holly",
    "norway-maple",
    "sycamore-maple",
    "field-maple",
    "plane",
    "sweetgum",
    "tulip-tree",
    "linden",
    "hazel",
    "catalpa",
    "birch",
    "poplar",
    "alder",
    "ginkgo",
    "beech",
    "hornbeam",
    "elm",
    "cherry",
    "magnolia",
    "sweet-chestnut",
    "willow",
    "ash",
    "rowan",
    "black-locust",
    "walnut",
    "horse-chestnut",
    "pine",
    "spruce",
    "yew",
    "larch",
    "cypress",
]

# Each species is in exactly one group. The harder rounds take wrong choices from the same group.
SIMILAR_LEAF_GROUPS: tuple[tuple[LeafSpecies, ...], ...] = (
    ("english-oak", "sessile-oak", "red-oak", "hawthorn", "holly"),
    ("norway-maple", "sycamore-maple", "field-maple", "plane", "sweetgum", "tulip-tree"),
    ("linden", "hazel", "catalpa", "birch", "poplar", "alder", "ginkgo"),
    ("beech", "hornbeam", "elm", "cherry", "magnolia", "sweet-chestnut", "willow"),
    ("ash", "rowan", "black-locust", "walnut", "horse-chestnut"),
    ("pine", "spruce", "yew", "larch", "cypress"),
)

ALL_LEAF_SPECIES = tuple(species for group in SIMILAR_LEAF_GROUPS for species in group)

# The first rounds ask for these, because their leaves are well known or unmistakable.
EASY_LEAF_SPECIES: tuple[LeafSpecies, ...] = (
    "english-oak",
    "norway-maple",
    "horse-chestnut",
    "ginkgo",
    "holly",
    "linden",
    "willow",
    "pine",
    "birch",
    "rowan",
)


def get_similar_species(species: LeafSpecies) -> list[LeafSpecies]:
    group = next(group for group in SIMILAR_LEAF_GROUPS if species in group)
    return [candidate for candidate in group if candidate != species]
