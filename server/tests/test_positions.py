from tests.support.errors import get_error
from tests.support.trees import create_tree, put_tree
from treeward.map.tasks import update_map_cells

SMALLEST_FLOAT = 5e-324


def test_subnormal_coordinate_is_counted_on_the_world_map(ranger):
    tree = create_tree(ranger, lat=SMALLEST_FLOAT)

    update_map_cells()

    assert ranger.get("/map?bbox=-180,-90,180,90").json()["pins"][0]["id"] == tree["id"]


def test_two_subnormal_coordinates_are_refused_as_the_origin(ranger):
    response = put_tree(ranger, lat=SMALLEST_FLOAT, lng=-SMALLEST_FLOAT)

    assert get_error(response) == (422, "INVALID_REQUEST")
