"""Random training crops, and synthetic images without a plant."""

import io
import math
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter, ImageOps

from treeward.recognition.views import convert_to_array

SYNTHETIC_IMAGE_SIZE = 320
QUARTER_TURNS = (Image.Transpose.ROTATE_90, Image.Transpose.ROTATE_180, Image.Transpose.ROTATE_270)


def load_image(path: Path) -> Image.Image:
    with Image.open(path) as image:
        return ImageOps.exif_transpose(image).convert("RGB")


def crop_randomly(image: Image.Image, size: int, random: np.random.Generator) -> np.ndarray:
    """Return a `size` x `size` crop with random scale, orientation, colour and JPEG quality."""
    short_side = min(image.size)
    minimum_scale = 0.4 if short_side > size else 0.65
    side = short_side * random.uniform(minimum_scale, 1)
    aspect = math.exp(random.uniform(-0.1, 0.1))
    width, height = min(side * aspect, image.width), min(side / aspect, image.height)
    left, top = random.uniform(0, image.width - width), random.uniform(0, image.height - height)
    box = (left, top, left + width, top + height)
    crop = image.resize((size, size), Image.Resampling.BICUBIC, box=box)
    if random.random() < 0.5:
        crop = ImageOps.mirror(crop)
    if random.random() < 0.35:
        crop = crop.transpose(QUARTER_TURNS[random.integers(3)])
    for enhancer in (ImageEnhance.Brightness, ImageEnhance.Contrast, ImageEnhance.Color):
        crop = enhancer(crop).enhance(random.uniform(0.75, 1.25))
    if random.random() < 0.15:
        buffer = io.BytesIO()
        crop.save(buffer, "JPEG", quality=int(random.integers(40, 90)))
        crop = Image.open(buffer)
    white_balance = random.uniform(0.93, 1.07, (3, 1, 1)).astype(np.float32)
    return np.minimum(convert_to_array(crop) * white_balance, 1)


def draw_synthetic_non_plant(random: np.random.Generator) -> Image.Image:
    """Draw a flat colour or a gradient, with optional boxes, text, blur and sensor noise."""

    def draw_colour() -> tuple[int, ...]:
        channels = random.uniform(0, 255) + random.normal(0, random.uniform(0, 80), 3)
        return tuple(int(channel) for channel in channels.clip(0, 255))

    size, grid_size = SYNTHETIC_IMAGE_SIZE, int(random.integers(1, 4))
    image = Image.new("RGB", (grid_size, grid_size))
    image.putdata([draw_colour() for _ in range(grid_size**2)])
    image = image.resize((size, size), Image.Resampling.BICUBIC)
    canvas = ImageDraw.Draw(image)
    for _ in range(random.choice([0, 0, 4, 20])):
        left, top, width, height = random.uniform(0, size, 4).tolist()
        canvas.rectangle((left, top, left + width / 2, top + height / 2), fill=draw_colour())
    if random.random() < 0.3:
        lines = ("".join(map(chr, random.integers(32, 123, 60))) for _ in range(20))
        canvas.text((0, 0), "\n".join(lines), draw_colour(), font_size=int(random.integers(10, 40)))
    image = image.filter(ImageFilter.GaussianBlur(float(random.choice([0, 0.7, 3]))))
    noise = random.normal(0, random.choice([0, 3, 10, 60]), (size, size, random.choice([1, 3])))
    return Image.fromarray((np.asarray(image) + noise).clip(0, 255).astype(np.uint8))
