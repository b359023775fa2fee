import csv
import json

import pytest
from typer.testing import CliRunner

from tests.support.community import create_item
from tests.support.trees import create_tree
from treeward.cli import app


@pytest.fixture
def export_files(database, tmp_path):
    def run_export():
        output_directory = tmp_path / "export"
        CliRunner().invoke(app, ["export-open-data", str(output_directory)], catch_exceptions=False)
        return {path.name: path.read_text("utf-8-sig") for path in output_directory.iterdir()}

    return run_export


def parse_csv(content):
    return list(csv.DictReader(content.splitlines(keepends=True)))


def test_empty_database_gives_six_valid_files(export_files):
    files = export_files()

    assert len(files) == 6
    assert json.loads(files["trees.geojson"]) == {"type": "FeatureCollection", "features": []}


def test_geojson_has_longitude_first(ranger, export_files):
    create_tree(ranger, lat=-33.9, lng=151.2)

    (feature,) = json.loads(export_files()["trees.geojson"])["features"]

    assert feature["geometry"]["coordinates"] == [151.2, -33.9]


def test_files_hold_no_personal_data(ranger, export_files):
    ranger.put(f"/trees/{create_tree(ranger)['id']}/guardian")
    create_item(ranger, "report")
    create_item(ranger, "planting")

    files = export_files()

    assert all(
        len(parse_csv(files[f"{name}.csv"])) == 1 for name in ("trees", "plantings", "reports")
    )
    content = "".join(files.values())
    assert not any(value in content for value in (str(ranger.id), ranger.email, "Ranger"))


@pytest.mark.parametrize("note", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_note_that_looks_like_a_formula_stays_text(ranger, export_files, note):
    create_item(ranger, "report", note=note)

    assert parse_csv(export_files()["reports.csv"])[0]["note"] == f"'{note}"


def test_note_with_separators_and_other_scripts_stays_one_cell(ranger, export_files):
    note = 'Müll; "viel",\nهنا 🌳'
    create_item(ranger, "report", note=note)

    assert parse_csv(export_files()["reports.csv"])[0]["note"] == note


def test_negative_coordinate_stays_a_number(ranger, export_files):
    create_tree(ranger, lat=-33.9)

    assert parse_csv(export_files()["trees.csv"])[0]["lat"] == "-33.9"


def test_deleted_trees_and_rejected_reports_are_left_out(ranger, moderator, export_files):
    ranger.delete(f"/trees/{create_tree(ranger)['id']}")
    decision = {
        "itemType": "report",
        "itemId": create_item(ranger, "report").id,
        "action": "reject",
    }
    moderator.post("/moderation/decisions", json=decision).raise_for_status()

    files = export_files()

    assert parse_csv(files["trees.csv"]) == parse_csv(files["reports.csv"]) == []
