"""Decodes uploaded photos and encodes the stored variants."""

import math
import threading
from io import BytesIO

from pi_heif import register_heif_opener
from PIL import Image, ImageOps, UnidentifiedImageError

from treeward.errors import InvalidInputError

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PHOTO_PIXELS = 60_000_000
FULL_SIZE_PIXELS = 1600
THUMBNAIL_SIZE_PIXELS = 400
JPEG_QUALITY = 82
PHOTO_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]

# A decoded 60-megapixel image takes 240 MB, so this bounds the memory of one process.
decoding_semaphore = threading.BoundedSemaphore(2)

register_heif_opener()


class UnsupportedFormatError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("MEDIA_UNSUPPORTED", "file is not a JPEG, PNG, WebP or HEIC photo.")


class PhotoTooLargeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("PHOTO_TOO_LARGE", "A photo can have at most 15 MB and 60 megapixels.")


def decode_photo(content: bytes, max_side_pixels: int = FULL_SIZE_PIXELS) -> Image.Image:
    """Return an upright RGB image whose longer side is at most `max_side_pixels`."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError
    try:
        with decoding_semaphore, Image.open(BytesIO(content), formats=PHOTO_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_PIXELS:
                raise PhotoTooLargeError
            scale = max_side_pixels / max(image.size)
            image.draft("RGB", (math.ceil(image.width * scale), math.ceil(image.height * scale)))
            image.thumbnail((max_side_pixels, max_side_pixels))
            return convert_to_rgb(ImageOps.exif_transpose(image))
    except UnidentifiedImageError as error:
        raise UnsupportedFormatError from error
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidInputError("PHOTO_DAMAGED", "The photo is truncated or corrupt.") from error


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def encode_jpeg(image: Image.Image, max_side_pixels: int) -> bytes:
    """Pillow drops EXIF and XMP by default, but keeps a JPEG comment unless it is overridden."""
    resized_image = image.copy()
    resized_image.thumbnail((max_side_pixels, max_side_pixels))
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return output.getvalue()
