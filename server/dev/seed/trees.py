"""Lines the town's streets and fills its parks with scanned and inventory trees."""

import math
from collections.abc import Iterator
from itertools import pairwise
from uuid import UUID

from sqlalchemy.orm import Session

from dev.seed.town import Town, convert_to_position, load_town_plan, store_photo, travel_back
from treeward.clock import get_current_time
from treeward.species.catalogue import get_species_or_raise
from treeward.trees.models import SpeciesState, Tree
from treeward.trees.scans import create_tree
from treeward.trees.schemas import TreeUpload
from treeward.trees.service import publish_tree

# Metres east and north of the centre.
Point = tuple[float, float]

STREET_TREE_SPACING_METRES = 85
PARK_TREE_SPACING_METRES = 36
MIN_TREE_DISTANCE_METRES = 27
# The location stand-in starts at the centre, where a scan must find no other tree.
CLEAR_CENTRE_RADIUS_METRES = 22
SCANNED_AREA_RADIUS_METRES = 330
TOWN_RADIUS_METRES = 750

STREET_SPECIES = (
    "tilia-cordata",
    "acer-platanoides",
    "platanus-x-hispanica",
    "aesculus-hippocastanum",
    "prunus-serrulata",
    "fraxinus-excelsior",
    "carpinus-betulus",
)
PARK_SPECIES = (
    "quercus-robur",
    "betula-pendula",
    "picea-abies",
    "prunus-serrulata",
    "salix-alba",
    "acer-platanoides",
    "pinus-sylvestris",
    "fagus-sylvatica",
    "ginkgo-biloba",
    "sorbus-aucuparia",
    "quercus-robur",
    "populus-nigra",
)


def is_inside_polygon(point: Point, polygon: list[Point]) -> bool:
    east, north = point
    crossing_count = sum(
        (y1 > north) != (y2 > north) and east < x1 + (north - y1) * (x2 - x1) / (y2 - y1)
        for (x1, y1), (x2, y2) in pairwise([*polygon, polygon[0]])
    )
    return crossing_count % 2 == 1


def generate_park_sites(town: Town) -> Iterator[tuple[Point, str]]:
    for park in load_town_plan()["parks"]:
        easts, norths = zip(*park["polygon"], strict=True)
        for east in range(int(min(easts)), int(max(easts)), PARK_TREE_SPACING_METRES):
            for north in range(int(min(norths)), int(max(norths)), PARK_TREE_SPACING_METRES):
                point = (east + town.random.uniform(6, 22), north + town.random.uniform(6, 22))
                if is_inside_polygon(point, park["polygon"]):
                    yield point, town.random.choice(PARK_SPECIES)


def generate_street_sites(town: Town) -> Iterator[tuple[Point, str]]:
    for street in load_town_plan()["streets"]:
        street_species = town.random.choice(STREET_SPECIES)
        for (x1, y1), (x2, y2) in pairwise(street["points"]):
            length = math.hypot(x2 - x1, y2 - y1)
            along_east, along_north = (x2 - x1) / length, (y2 - y1) / length
            for step in range(0, int(length), STREET_TREE_SPACING_METRES):
                distance = step + town.random.uniform(0, 30)
                offset = (street["widthMetres"] / 2 + 2) * town.random.choice([-1, 1])
                point = (
                    x1 + along_east * distance - along_north * offset,
                    y1 + along_north * distance + along_east * offset,
                )
                is_typical = town.random.random() < 0.6
                yield point, street_species if is_typical else town.random.choice(PARK_SPECIES)


def choose_sites(town: Town) -> list[tuple[Point, str]]:
    sites: list[tuple[Point, str]] = []
    waters = load_town_plan()["water"]
    for point, taxon_id in [*generate_park_sites(town), *generate_street_sites(town)]:
        if (
            CLEAR_CENTRE_RADIUS_METRES < math.hypot(*point) < TOWN_RADIUS_METRES
            and not any(is_inside_polygon(point, water["polygon"]) for water in waters)
            and all(math.dist(point, other) > MIN_TREE_DISTANCE_METRES for other, _ in sites)
        ):
            sites.append((point, taxon_id))
    return sorted(sites, key=lambda site: math.hypot(*site[0]))


def generate_tree_id(town: Town) -> UUID:
    return UUID(int=town.random.getrandbits(128), version=4)


def seed_scanned_tree(session: Session, town: Town, point: Point, taxon_id: str) -> None:
    users = list(town.users.values())
    user = town.random.choices(users, weights=range(len(users), 0, -1))[0]
    asset_name = f"tree-{get_species_or_raise(taxon_id).crown_form}.jpg"
    with travel_back(town.random.triangular(0, 25, 0)):
        upload = TreeUpload(
            **convert_to_position(*point).model_dump(),
            photo_key=store_photo(session, user, asset_name),
            captured_at=get_current_time(),
            accuracy_metres=town.random.randint(3, 9),
            species_taxon_id=taxon_id,
            confidence=round(town.random.uniform(0.55, 0.97), 2),
        )
        town.trees.append(create_tree(session, user, generate_tree_id(town), upload))
        session.flush()


def seed_inventory_tree(session: Session, town: Town, point: Point, taxon_id: str) -> None:
    tree_id = generate_tree_id(town)
    age_years = town.random.randint(8, 90)
    tree = Tree(
        id=tree_id,
        **convert_to_position(*point).model_dump(),
        species_state=SpeciesState.CONFIRMED,
        species_taxon_id=taxon_id,
        species_name=get_species_or_raise(taxon_id).scientific_name,
        source_name="Sample town tree register",
        source_id=tree_id.hex,
        planting_year=get_current_time().year - age_years,
        circumference_cm=round(age_years * town.random.uniform(2, 3)),
    )
    publish_tree(session, tree)
    session.add(tree)


def seed_trees(session: Session, town: Town) -> None:
    for point, taxon_id in choose_sites(town):
        is_near_centre = math.hypot(*point) < SCANNED_AREA_RADIUS_METRES
        if town.random.random() < (0.85 if is_near_centre else 0.08):
            seed_scanned_tree(session, town, point, taxon_id)
        else:
            seed_inventory_tree(session, town, point, taxon_id)
