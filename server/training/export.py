"""Writes a model directory. docs/recognition.md states the contract."""

import json
from pathlib import Path

import onnx
import torch
from torch import nn


def export_model(
    model: nn.Module,
    output_directory: Path,
    *,
    labels: list[str],
    image_size: int,
    temperature: float,
    not_plant_threshold: float,
) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    program = torch.onnx.export(
        model,
        (torch.zeros(1, 3, image_size, image_size),),
        input_names=["image"],
        output_names=["logits"],
        verbose=False,
    )
    onnx_model = program.model_proto
    # The exporter's metadata holds stack traces with this machine's paths.
    graph = onnx_model.graph
    for item in (
        graph,
        *graph.node,
        *graph.initializer,
        *graph.value_info,
        *graph.input,
        *graph.output,
    ):
        item.ClearField("metadata_props")
    onnx.save(onnx_model, output_directory / "model.onnx")
    metadata = {
        "imageSize": image_size,
        "temperature": round(temperature, 4),
        "notPlantThreshold": round(not_plant_threshold, 6),
        "labels": labels,
    }
    (output_directory / "model.json").write_text(json.dumps(metadata, indent=2) + "\n")
