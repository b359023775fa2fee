from pathlib import Path

import pytest
from PIL import Image

from tests.recognition.factories import POSITION, add_tree
from tests.support.errors import get_error
from tests.support.media import encode_image
from treeward.species.catalogue import find_species

LEAF_PHOTO = (Path(__file__).parents[3] / "dev" / "assets" / "leaf.jpg").read_bytes()


def post_photos(caller, *contents, **fields):
    files = [("file", ("photo.jpg", content, "image/jpeg")) for content in contents]
    return caller.post("/scans/recognise", files=files, data=fields)


def test_a_leaf_gets_three_catalogue_species(ranger):
    suggestions = post_photos(ranger, LEAF_PHOTO).json()["suggestions"]

    assert len(suggestions) == 3
    for suggestion in suggestions:
        species = find_species(suggestion["taxonId"])
        assert suggestion["name"] == species.name_en
        assert suggestion["scientificName"] == species.scientific_name


def test_three_photos_give_one_result(ranger):
    assert len(post_photos(ranger, *[LEAF_PHOTO] * 3).json()["suggestions"]) == 3


@pytest.mark.parametrize("colour", ["black", "white", "grey", "green", "skyblue"])
def test_a_blank_photo_gets_no_suggestions(ranger, colour):
    recognition = post_photos(ranger, encode_image(Image.new("RGB", (640, 480), colour))).json()

    assert (recognition["isPlant"], recognition["suggestions"]) == (False, [])


@pytest.mark.parametrize("size", [(1, 1), (1, 5000), (5000, 1)])
def test_a_degenerate_size_is_accepted(ranger, size):
    assert post_photos(ranger, encode_image(Image.new("L", size), "PNG")).status_code == 200


def test_confirmed_trees_nearby_raise_the_confidence_of_their_species(ranger, session):
    second = post_photos(ranger, LEAF_PHOTO).json()["suggestions"][1]
    add_tree(session, second["taxonId"])

    suggestions = post_photos(ranger, LEAF_PHOTO, **POSITION.model_dump()).json()["suggestions"]

    confidences = {suggestion["taxonId"]: suggestion["confidence"] for suggestion in suggestions}
    assert confidences[second["taxonId"]] > second["confidence"]


def test_an_empty_area_gives_the_result_of_the_photo_alone(ranger):
    with_position = post_photos(ranger, LEAF_PHOTO, **POSITION.model_dump())

    assert with_position.json() == post_photos(ranger, LEAF_PHOTO).json()


def test_recognise_requires_sign_in(client):
    assert get_error(post_photos(client, LEAF_PHOTO)) == (401, "UNAUTHORISED")


def test_recognise_refuses_an_invalid_token(ranger):
    ranger.token = "invalid"

    assert post_photos(ranger, LEAF_PHOTO).status_code == 401


def test_recognise_refuses_a_request_without_a_photo(ranger):
    assert get_error(post_photos(ranger)) == (422, "INVALID_REQUEST")


def test_recognise_refuses_a_fourth_photo(ranger):
    assert post_photos(ranger, *[LEAF_PHOTO] * 4).status_code == 400


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "MEDIA_UNSUPPORTED"),
        (b"text", "MEDIA_UNSUPPORTED"),
        (LEAF_PHOTO[:5000], "PHOTO_DAMAGED"),
    ],
    ids=["empty", "text", "truncated"],
)
def test_recognise_refuses_an_undecodable_file(ranger, content, expected_code):
    assert get_error(post_photos(ranger, content)) == (422, expected_code)


@pytest.mark.parametrize(
    "fields", [{"lat": 48.2}, {"lng": 16.4}, {"lat": 91, "lng": 0}, {"lat": "nan", "lng": 0}]
)
def test_recognise_refuses_an_invalid_position(ranger, fields):
    assert get_error(post_photos(ranger, LEAF_PHOTO, **fields)) == (422, "INVALID_REQUEST")
