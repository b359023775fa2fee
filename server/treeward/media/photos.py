"""Decodes uploaded photos and encodes the stored variants."""

import struct
import threading
from io import BytesIO

from pi_heif import register_heif_opener
from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from treeward.errors import InvalidInputError

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PHOTO_PIXELS = 60_000_000
FULL_SIZE_PIXELS = 1600
RECOGNITION_SIZE_PIXELS = 640
THUMBNAIL_SIZE_PIXELS = 400
JPEG_QUALITY = 82
PHOTO_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]
# What Pillow and libheif raise on malformed pixel data or metadata.
DECODING_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    IndexError,
    struct.error,
)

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
            image.draft("RGB", fit_size(image, max_side_pixels))
            reduced_image = convert_to_rgb(reduce_image(image, max_side_pixels))
            return apply_orientation(reduced_image, image.getexif())
    except UnidentifiedImageError as error:
        raise UnsupportedFormatError from error
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except DECODING_ERRORS as error:
        raise InvalidInputError("PHOTO_DAMAGED", "The photo is truncated or corrupt.") from error


def fit_size(image: Image.Image, max_side_pixels: int) -> tuple[int, int]:
    """`Image.thumbnail` would round the shorter side of a narrow image to 0."""
    scale = min(1, max_side_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def reduce_image(image: Image.Image, max_side_pixels: int) -> Image.Image:
    return image.resize(fit_size(image, max_side_pixels), reducing_gap=2)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` would clip the 16-bit values at 255.
        return image.point(lambda value: value / 256).convert("RGB")
    if not image.has_transparency_data:
        return image.convert("RGB")
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def apply_orientation(image: Image.Image, exif: Image.Exif) -> Image.Image:
    # `exif_transpose` serialises the tags in `info` again, and raises on any malformed one.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = exif.get(ExifTags.Base.Orientation, 1)
    return ImageOps.exif_transpose(image)


def encode_jpeg(image: Image.Image, max_side_pixels: int) -> bytes:
    """Pillow drops EXIF and XMP by default, but keeps a JPEG comment unless it is overridden."""
    output = BytesIO()
    reduce_image(image, max_side_pixels).save(output, "JPEG", quality=JPEG_QUALITY, comment=b"")
    return output.getvalue()
