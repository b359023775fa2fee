import gzip
import json

import pytest

HEADER = "source_id,lat,lng,scientific_name,planting_year,circumference_cm\n"
FIRST_ROW = "1,48.201,16.371,Quercus robur,1950,210.5\n"
CLEAN_CSV = HEADER + FIRST_ROW + "2,48.202,16.372,Götterbaum,,\n"
EXPECTED_TREES = [
    ("1", 48.201, 16.371, "Quercus robur", 1950, 210.5),
    ("2", 48.202, 16.372, "Götterbaum", None, None),
]
SEMICOLON_CSV = CLEAN_CSV.replace(",", ";").replace(".", ",")

EQUIVALENT_FILES = {
    "clean": CLEAN_CSV,
    "semicolons-and-decimal-commas": SEMICOLON_CSV,
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "quoted-decimal-comma": CLEAN_CSV.replace("48.201", '"48,201"'),
    "byte-order-mark": f"\ufeff{CLEAN_CSV}",
    "crlf": CLEAN_CSV.replace("\n", "\r\n"),
    "upper-case-header": CLEAN_CSV.replace(HEADER, HEADER.upper().replace("_", " ")),
    "german-header": CLEAN_CSV.replace(
        HEADER, "Baum-ID,Breite,Länge,Baumart,Pflanzjahr,Umfang (cm)\n"
    ),
    "empty-rows": SEMICOLON_CSV.replace("\n", "\n\n;;;;;\n"),
    "title": f"Tree register, 2027;;;;;\n\n{SEMICOLON_CSV}",
    "separator-hint": f"sep=;\n{SEMICOLON_CSV}",
    "padded-cells": CLEAN_CSV.replace(",", " , "),
    "whole-numbers-with-point": CLEAN_CSV.replace("\n1,", "\n1.0,").replace("1950", "1950.0"),
    "zero-for-unknown": CLEAN_CSV.replace(",,", ",0,0"),
}


def create_feature(coordinates, properties, **members):
    geometry = {"type": "Point", "coordinates": coordinates}
    return {"type": "Feature", "geometry": geometry, "properties": properties, **members}


def create_geojson(*features):
    return json.dumps({"type": "FeatureCollection", "features": features})


@pytest.mark.parametrize("form", EQUIVALENT_FILES)
def test_file_as_a_clerk_saves_it_gives_the_same_trees(import_file, list_trees, form):
    result = import_file(EQUIVALENT_FILES[form])

    assert (result.exit_code, list_trees()) == (0, EXPECTED_TREES)


def test_gzip_file_is_read(import_file, list_trees):
    import_file(gzip.compress(CLEAN_CSV.encode()), name="trees.csv.gz")

    assert list_trees() == EXPECTED_TREES


def test_geojson_gives_the_same_trees_although_features_omit_properties(import_file, list_trees):
    oak = {"species": "Quercus robur", "planting_year": 1950, "circumference_cm": 210.5}
    content = create_geojson(
        create_feature([16.372, 48.202], {"species": "Götterbaum"}, id=2),
        create_feature([16.371, 48.201, 170], oak, id=1),
    )

    import_file(content, name="trees.geojson")

    assert list_trees() == EXPECTED_TREES


def test_feature_without_a_point_is_reported(import_file):
    content = create_geojson(create_feature([16, 48], {"id": 1}), {"geometry": None})

    assert "feature 2, column 'geometry'" in import_file(content, name="trees.geojson").output


def test_truncated_geojson_imports_nothing(import_file, list_trees):
    content = create_geojson(create_feature([16, 48], {"id": 1}))[:-2]

    result = import_file(content, name="trees.geojson")

    assert "Invalid JSON" in result.output
    assert list_trees() == []


def test_encoding_option_decodes_the_file(import_file, list_trees):
    import_file(CLEAN_CSV.encode("cp1252"), "--encoding", "cp1252")

    assert list_trees() == EXPECTED_TREES


def test_column_options_name_unusual_headers(import_file, list_trees):
    content = CLEAN_CSV.replace("source_id,lat,lng", "Nr,N,O")

    import_file(content, "--id-column", "nr", "--lat-column", "N", "--lng-column", "O")

    assert list_trees() == EXPECTED_TREES


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (CLEAN_CSV.encode("cp1252"), "--encoding cp1252"),
        ("id,x,y\n1,2683000,1247000\n", "projected coordinates"),
        ("id,north,east\n1,48,16\n", "--lat-column"),
        ("lat,lng\n48,16\n", "--id-column"),
        ("id,lat,latitude,lng\n1,48,47,16\n", "could each be the lat column"),
        (CLEAN_CSV.replace("Götterbaum", '"Götterbaum'), "Invalid CSV"),
        (HEADER, "no valid tree"),
        ("x" * 200_000, "Invalid CSV"),
    ],
    ids=[
        "encoding",
        "projected",
        "no-position",
        "no-id",
        "two-latitudes",
        "open-quote",
        "no-rows",
        "long-line",
    ],
)
def test_unreadable_file_imports_nothing_and_names_the_cause(
    import_file, list_trees, content, expected_message
):
    result = import_file(content)

    assert expected_message in result.output
    assert (result.exit_code, list_trees()) == (1, [])


@pytest.mark.parametrize(
    ("bad_row", "expected_message"),
    [
        ("2,north,16,,,", "line 5, column 'lat'"),
        ("2,48.202.123,16,,,", "line 5, column 'lat'"),
        ("2,nan,16,,,", "line 5, column 'lat'"),
        ("2,48,190,,,", "line 5, column 'lng'"),
        ("2,48,,,,", "line 5, column 'lng'"),
        ("2,0,0,,,", "line 5, column 'lat'"),
        ("2,48,16,,87,", "line 5, column 'planting_year'"),
        ("2,48,16,,,1.234", "line 5, column 'circumference_cm'"),
        ("1,48,16,,,", "line 5, column 'source_id'"),
        ("8.3E+11,48,16,,,", "line 5, column 'source_id'"),
        ("2,48,2,16,3,,,", "line 5: 8 cells"),
    ],
)
def test_bad_row_is_skipped_and_reported_with_its_line_and_column(
    import_file, list_trees, bad_row, expected_message
):
    result = import_file(f"Title\n{HEADER}{FIRST_ROW}\n{bad_row}\n")

    assert expected_message in result.output
    assert (result.exit_code, list_trees()) == (1, EXPECTED_TREES[:1])
