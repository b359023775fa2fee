"""The reference model as a distillation teacher. Training reads only its activations."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch

RESIDUAL_BLOCK_INDICES = (2, 4, 5, 7, 8, 9, 11, 12, 14, 15)
FINAL_LAYER_OUTPUT = "MobilenetV2/Conv_1/act_quant/FakeQuantWithMinMaxVars"


def get_block_output_name(index: int) -> str:
    scope = f"MobilenetV2/expanded_conv_{index}" if index else "MobilenetV2/expanded_conv"
    if index in RESIDUAL_BLOCK_INDICES:
        return f"{scope}/add"
    return f"{scope}/project/act_quant/FakeQuantWithMinMaxVars"


class Teacher:
    def __init__(self, model_directory: Path, output_names: Sequence[str]) -> None:
        self.output_names = list(output_names)
        model = onnx.load(model_directory / "model.onnx")
        del model.graph.output[:]
        model.graph.output.extend(
            onnx.helper.make_tensor_value_info(name, onnx.TensorProto.FLOAT, None)
            for name in output_names
        )
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(model.SerializeToString(), options)

    def compute_outputs(self, image: np.ndarray) -> list[torch.Tensor]:
        """Return the outputs for one CHW `image` in [0, 1], each as a batch of one."""
        outputs = self._session.run(self.output_names, {"image": image[None]})
        return [torch.from_numpy(output) for output in outputs]


def read_teacher_labels(model_directory: Path) -> list[str]:
    return (model_directory / "labels.txt").read_text(encoding="utf-8").splitlines()
