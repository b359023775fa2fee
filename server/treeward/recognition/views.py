"""The model's inputs for one photo. Training imports this module without the server's packages."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

CLOSE_UP_FRACTION = 0.65


def convert_to_array(image: Image.Image) -> NDArray[np.float32]:
    """Return an RGB `image` as CHW values in [0, 1]."""
    channels = np.ascontiguousarray(np.asarray(image).transpose(2, 0, 1), dtype=np.float32)
    return channels / np.float32(255)


def crop_centre(image: Image.Image, size: int, fraction: float = 1.0) -> Image.Image:
    """Resize the central square, whose side is `fraction` of the shorter side, to `size`."""
    side = min(image.size) * fraction
    left, top = (image.width - side) / 2, (image.height - side) / 2
    box = (left, top, left + side, top + side)
    return image.resize((size, size), Image.Resampling.BICUBIC, box=box)


def create_views(image: Image.Image, size: int) -> NDArray[np.float32]:
    """Return an NCHW batch: the central square, the mirrored whole photo and a close-up."""
    views = (
        crop_centre(image, size),
        ImageOps.mirror(image.resize((size, size), Image.Resampling.BICUBIC)),
        crop_centre(image, size, CLOSE_UP_FRACTION),
    )
    return np.stack([convert_to_array(view) for view in views])
