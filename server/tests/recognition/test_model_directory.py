import json
import shutil

import pytest

from treeward.config import get_settings
from treeward.recognition.model_directory import (
    BUNDLED_MODEL_DIRECTORY,
    ModelDirectoryError,
    load_image_model,
    read_metadata,
)
from treeward.recognition.service import load_recogniser

BUNDLED_LABELS = read_metadata(BUNDLED_MODEL_DIRECTORY).labels


@pytest.fixture
def model_directory(tmp_path):
    return shutil.copytree(BUNDLED_MODEL_DIRECTORY, tmp_path / "model")


def update_metadata(model_directory, **fields):
    path = model_directory / "model.json"
    path.write_text(json.dumps(json.loads(path.read_text()) | fields))


def test_bundled_model_has_at_most_20_megabytes():
    assert (BUNDLED_MODEL_DIRECTORY / "model.onnx").stat().st_size <= 20_000_000


def test_configured_directory_replaces_the_bundled_model(model_directory, monkeypatch):
    update_metadata(model_directory, labels=BUNDLED_LABELS[::-1])
    monkeypatch.setattr(get_settings(), "recognition_model_directory", model_directory)

    assert load_recogniser.__wrapped__().model.metadata.labels == BUNDLED_LABELS[::-1]


@pytest.mark.parametrize("file_name", ["model.json", "model.onnx"])
def test_a_missing_file_is_named(model_directory, file_name):
    (model_directory / file_name).unlink()

    with pytest.raises(ModelDirectoryError, match=f"RECOGNITION_MODEL_DIRECTORY=.*{file_name}"):
        load_image_model(model_directory)


@pytest.mark.parametrize("file_name", ["model.json", "model.onnx"])
def test_a_corrupt_file_is_named(model_directory, file_name):
    (model_directory / file_name).write_bytes(b"\xff corrupt")

    with pytest.raises(ModelDirectoryError, match=file_name):
        load_image_model(model_directory)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"labels": ["Quercus robur"]}, "'Quercus robur'.* not taxon IDs"),
        ({"labels": ["quercus-robur", "quercus-robur"]}, "more than once"),
        ({"labels": ["not_plant"]}, "at least one taxon ID"),
        ({"labels": BUNDLED_LABELS[1:]}, "'logits' has the shape"),
        ({"imageSize": 64}, r"shape \(1, 3, 64, 64\)"),
        ({"temperature": 0}, "temperature"),
        ({"temprature": 1}, "temprature"),
    ],
)
def test_metadata_that_breaks_the_contract_is_explained(model_directory, fields, expected_message):
    update_metadata(model_directory, **fields)

    with pytest.raises(ModelDirectoryError, match=expected_message):
        load_image_model(model_directory)
