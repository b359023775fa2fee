"""Loads and validates a model directory. docs/recognition.md states the contract."""

from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from pydantic import ConfigDict, Field, ValidationError, field_validator

from treeward.schemas import ApiModel
from treeward.species.catalogue import find_species

BUNDLED_MODEL_DIRECTORY = Path(__file__).parent / "model"
METADATA_FILE_NAME = "model.json"
MODEL_FILE_NAME = "model.onnx"
NOT_PLANT_LABEL = "not_plant"


class ModelDirectoryError(Exception):
    def __init__(self, directory: Path, problem: str) -> None:
        super().__init__(
            f"RECOGNITION_MODEL_DIRECTORY={directory} does not follow the contract in "
            f"docs/recognition.md: {problem}"
        )


class ModelMetadata(ApiModel):
    model_config = ConfigDict(extra="forbid")

    labels: list[str]
    image_size: int = Field(ge=32, le=1024)
    temperature: float = Field(default=1, gt=0)
    not_plant_threshold: float = Field(default=0.5, gt=0, le=1)

    @field_validator("labels")
    @classmethod
    def validate_labels(cls, labels: list[str]) -> list[str]:
        taxon_ids = [label for label in labels if label != NOT_PLANT_LABEL]
        if not taxon_ids:
            raise ValueError("must contain at least one taxon ID")
        if unknown_ids := [taxon_id for taxon_id in taxon_ids if not find_species(taxon_id)]:
            raise ValueError(f"{unknown_ids} are not taxon IDs of the catalogue")
        if duplicates := [label for label, count in Counter(labels).items() if count > 1]:
            raise ValueError(f"{duplicates} occur more than once")
        return labels


@dataclass(frozen=True)
class ImageModel:
    metadata: ModelMetadata
    session: onnxruntime.InferenceSession

    def compute_logits(self, view: NDArray[np.float32]) -> NDArray[np.float64]:
        """Return the logits of one CHW `view`, with the shape (1, label count)."""
        return np.asarray(self.session.run(["logits"], {"image": view[None]})[0], np.float64)


def read_metadata(directory: Path) -> ModelMetadata:
    try:
        return ModelMetadata.model_validate_json((directory / METADATA_FILE_NAME).read_bytes())
    except ValidationError as error:
        problems = (
            ": ".join([METADATA_FILE_NAME, *map(str, detail["loc"]), detail["msg"]])
            for detail in error.errors()
        )
        raise ModelDirectoryError(directory, "; ".join(problems)) from error
    except OSError as error:
        raise ModelDirectoryError(directory, f"{METADATA_FILE_NAME}: {error.strerror}") from error


def load_image_model(directory: Path) -> ImageModel:
    """Load the model and run it once, so that a mismatch fails at start-up."""
    metadata = read_metadata(directory)
    options = onnxruntime.SessionOptions()
    # One thread for each recognition leaves the other cores to other requests.
    options.intra_op_num_threads = 1
    input_shape = (1, 3, metadata.image_size, metadata.image_size)
    try:
        session = onnxruntime.InferenceSession(
            directory / MODEL_FILE_NAME, options, providers=["CPUExecutionProvider"]
        )
        model = ImageModel(metadata, session)
        logits = model.compute_logits(np.full(input_shape[1:], 0.5, np.float32))
    except Exception as error:  # ONNX Runtime's exceptions have no narrower common base class.
        raise ModelDirectoryError(
            directory,
            f"{MODEL_FILE_NAME} must map the float32 input 'image' of shape {input_shape} "
            f"to the output 'logits': {error}",
        ) from error
    expected_shape = (1, len(metadata.labels))
    if logits.shape != expected_shape:
        raise ModelDirectoryError(
            directory, f"'logits' has the shape {logits.shape}, but labels implies {expected_shape}"
        )
    if not np.isfinite(logits).all():
        raise ModelDirectoryError(directory, "'logits' contains NaN or infinity")
    return model
