import pytest
from typer.testing import CliRunner

from tests.recognition.factories import add_tree
from tests.support.media import upload_photo
from tests.support.trees import MAPLE, OAK
from training.manifest import read_manifest
from treeward.cli import app
from treeward.media.storage import Variant, get_media_path
from treeward.trees.models import SpeciesState


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "export"


def export_photos(output_directory):
    result = CliRunner().invoke(app, ["export-confirmed-scans", str(output_directory)])
    assert result.exit_code == 0, result.output
    return read_manifest(output_directory / "manifest.csv")


def test_training_reads_an_exported_scan(ranger, session, output_directory):
    photo_key = upload_photo(ranger)
    add_tree(session, OAK, photo_key=photo_key)

    [photo] = export_photos(output_directory)

    assert (photo.label, photo.split) == ("Quercus robur", "train")
    assert photo.path.read_bytes() == get_media_path(photo_key, Variant.PHOTO).read_bytes()


def test_export_omits_suggested_species_and_trees_without_a_photo(
    ranger, session, output_directory
):
    add_tree(session, OAK, photo_key=upload_photo(ranger), species_state=SpeciesState.SUGGESTED)
    add_tree(session, MAPLE)

    assert export_photos(output_directory) == []


def test_export_skips_a_photo_whose_file_is_missing(ranger, session, output_directory):
    missing_key = upload_photo(ranger)
    get_media_path(missing_key, Variant.PHOTO).unlink()
    add_tree(session, MAPLE, photo_key=missing_key)
    add_tree(session, OAK, photo_key=upload_photo(ranger))

    assert [photo.label for photo in export_photos(output_directory)] == ["Quercus robur"]


def test_export_does_not_overwrite_a_directory_with_files(output_directory):
    output_directory.mkdir()
    (output_directory / "manifest.csv").write_text("earlier export")

    result = CliRunner().invoke(app, ["export-confirmed-scans", str(output_directory)])

    assert result.exit_code == 2
    assert (output_directory / "manifest.csv").read_text() == "earlier export"
