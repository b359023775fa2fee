from random import Random
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, insert, select

from tests.support.errors import get_error
from tests.support.trees import DEGREES_PER_METRE, MAPLE, OAK, create_tree
from treeward.map.bounds import Bounds
from treeward.map.models import MapPin, Mission, PinType
from treeward.map.tasks import update_map_cells

WORLD = "-180,-90,180,90"
# Vienna, the antimeridian at Taveuni, and the corner that all grid levels share.
PIN_CENTRES = [(48.2, 16.37), (-16.8, 180), (0, 0)]


def insert_pins(session, positions, **columns):
    defaults = {"type": PinType.TREE, "mission": Mission.NEEDS_PHOTO, "species_taxon_id": OAK}
    rows = [
        {"id": uuid4(), "lat": lat, "lng": lng, **defaults, **columns} for lat, lng in positions
    ]
    session.execute(insert(MapPin), rows)


def wrap_longitude(lng):
    return (lng + 180) % 360 - 180


def scatter_positions(random, count):
    positions = []
    for _ in range(count):
        lat, lng = random.choice(PIN_CENTRES)
        spread = 10 ** random.uniform(-3, 1.3)
        # Multiples of 1/1024 degree often lie exactly on a cell edge.
        lat, lng = (round(random.uniform(x - spread, x + spread) * 1024) / 1024 for x in (lat, lng))
        positions.append((lat, wrap_longitude(lng)))
    return positions


@st.composite
def draw_viewport(draw):
    lat, lng = draw(st.sampled_from(PIN_CENTRES))
    margins = st.one_of(
        st.floats(-3.5, 2.2).map(lambda x: 10**x), st.integers(-9, 6).map(lambda x: 2.0**x)
    )
    west, south, east, north = (draw(margins) for _ in range(4))
    return Bounds(
        wrap_longitude(lng - west),
        max(-90, lat - south),
        wrap_longitude(lng + east),
        min(90, lat + north),
    )


@pytest.fixture
def scattered_pins(session):
    """Includes additions and removals that the cells do not yet reflect."""
    random = Random(1)
    insert_pins(session, scatter_positions(random, 1500))
    insert_pins(session, scatter_positions(random, 700), species_taxon_id=MAPLE)
    insert_pins(session, scatter_positions(random, 500), type=PinType.REPORT, species_taxon_id=None)
    update_map_cells()
    insert_pins(session, scatter_positions(random, 300), species_taxon_id=MAPLE)
    session.execute(delete(MapPin).where(MapPin.lat.between(48.2, 48.21)))
    return session.execute(
        select(MapPin.lat, MapPin.lng, MapPin.type, MapPin.species_taxon_id)
    ).all()


def get_map(account, bbox, **filters):
    return account.get("/map", params={"bbox": bbox, **filters}).raise_for_status().json()


def count_items(contents):
    return len(contents["pins"]) + sum(cluster["pinCount"] for cluster in contents["clusters"])


@settings(max_examples=120, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    bounds=draw_viewport(),
    pin_type=st.sampled_from(["", "tree", "report"]),
    species=st.sampled_from(["", "", MAPLE]),
)
def test_any_viewport_accounts_for_exactly_its_items(
    ranger, scattered_pins, bounds, pin_type, species
):
    expected_count = sum(
        bounds.contains_position(pin.lat, pin.lng)
        and pin_type in ("", pin.type)
        and species in ("", pin.species_taxon_id)
        for pin in scattered_pins
    )

    contents = get_map(ranger, ",".join(map(repr, bounds)), type=pin_type, species=species)

    assert count_items(contents) == expected_count
    assert len(contents["pins"]) + len(contents["clusters"]) <= 300


def test_world_view_counts_every_item(ranger, scattered_pins):
    assert count_items(get_map(ranger, WORLD)) == len(scattered_pins)


def test_folding_changes_into_cells_keeps_the_counts(ranger, scattered_pins):
    update_map_cells()

    assert count_items(get_map(ranger, WORLD)) == len(scattered_pins)


def test_scanned_tree_is_a_pin_with_its_species_and_mission(ranger):
    tree = create_tree(ranger)

    (pin,) = get_map(ranger, WORLD)["pins"]

    assert (pin["id"], pin["speciesTaxonId"], pin["mission"]) == (tree["id"], OAK, "needsGuardian")


def test_deleted_tree_leaves_the_map(ranger):
    ranger.delete(f"/trees/{create_tree(ranger)['id']}")

    assert get_map(ranger, WORLD) == {"pins": [], "clusters": []}


def test_isolated_item_stays_a_pin_beside_clusters(ranger, session):
    insert_pins(session, [(48.2, 16.37)] * 301 + [(-33.9, 151.2)])
    update_map_cells()

    contents = get_map(ranger, WORLD)

    assert [pin["lat"] for pin in contents["pins"]] == [-33.9]
    assert [cluster["pinCount"] for cluster in contents["clusters"]] == [301]


def test_edges_are_inclusive_to_the_centimetre(ranger, session):
    insert_pins(session, [(48.2, 16.37), (48.2 + 0.01 * DEGREES_PER_METRE, 16.37)])

    assert [pin["lat"] for pin in get_map(ranger, "16.36,48.19,16.37,48.2")["pins"]] == [48.2]


@pytest.mark.parametrize("bbox", ["", "1,2,3", "a,b,c,d", "0,50,1,40", "nan,0,1,1", "0,0,181,1"])
def test_invalid_bbox_is_refused(ranger, bbox):
    assert get_error(ranger.get("/map", params={"bbox": bbox})) == (422, "INVALID_BBOX")


def test_missions_are_open_pins_nearest_first(ranger, session):
    insert_pins(session, [(48.2 + metres * DEGREES_PER_METRE, 16.37) for metres in (300, 20, 5000)])
    insert_pins(session, [(48.2, 16.37)], mission=Mission.GUARDED)

    missions = ranger.get("/map/missions", params={"lat": 48.2, "lng": 16.37}).json()["items"]

    assert [round(mission["distanceMetres"]) for mission in missions] == [20, 300]
