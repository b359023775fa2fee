"""The model's inputs for one photo. Training imports this module without the server's packages."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps


def convert_to_array(image: Image.Image) -> NDArray[np.float32]:
    """Return an RGB `image` as CHW values in [0, 1]."""
    channels = np.ascontiguousarray(np.asarray(image).transpose(2, 0, 1), dtype=np.float32)
    return channels / np.float32(255)


def crop_centre(image: Image.Image, size: int) -> Image.Image:
    """Resize the largest central square to `size`."""
    return ImageOps.fit(image, (size, size), Image.Resampling.BICUBIC)


def create_views(image: Image.Image, size: int) -> NDArray[np.float32]:
    """Return an NCHW batch: the central square, and the whole photo mirrored."""
    views = (
        crop_centre(image, size),
        ImageOps.mirror(image.resize((size, size), Image.Resampling.BICUBIC)),
    )
    return np.stack([convert_to_array(view) for view in views])
