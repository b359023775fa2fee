import threading
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pillow_heif
import pytest
from PIL import ExifTags, Image

from tests.support.errors import get_error
from tests.support.media import create_photo, encode_image, post_media, upload_photo
from tests.support.waiting import wait_until
from treeward.database import POOL_SIZE

# The transposition that a camera applies to an upright scene, by EXIF orientation.
SENSOR_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_marked_image():
    """A black landscape image with a white top-left corner."""
    image = Image.new("RGB", (96, 64))
    image.paste("white", (0, 0, 32, 32))
    return image


def encode_heic(image):
    output = BytesIO()
    pillow_heif.from_pillow(image).save(output)
    return output.getvalue()


def download_image(account, key, suffix=""):
    return Image.open(BytesIO(account.get(f"/media/{key}{suffix}").content))


@pytest.mark.parametrize("orientation", SENSOR_TRANSPOSITIONS)
def test_photo_is_stored_upright(ranger, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    sensor_image = create_marked_image().transpose(SENSOR_TRANSPOSITIONS[orientation])

    image = download_image(ranger, upload_photo(ranger, encode_image(sensor_image, exif=exif)))

    assert image.size == (96, 64)
    assert min(image.getpixel((8, 8))) > 200


@pytest.mark.parametrize(
    "content",
    [
        encode_heic(create_marked_image()),
        encode_image(create_marked_image().convert("RGBA"), "PNG"),
        encode_image(create_marked_image().convert("P"), "PNG"),
        encode_image(create_marked_image(), "WEBP"),
        encode_image(create_marked_image().convert("CMYK")),
    ],
    ids=["heic", "rgba-png", "palette-png", "webp", "cmyk-jpeg"],
)
def test_other_formats_named_jpg_are_converted(ranger, content):
    image = download_image(ranger, upload_photo(ranger, content))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (96, 64))


@pytest.mark.parametrize(
    ("suffix", "expected_size"), [("", (1600, 1200)), ("/thumbnail", (400, 300))]
)
def test_large_photo_is_reduced(ranger, suffix, expected_size):
    key = upload_photo(ranger, create_photo((4000, 3000)))

    assert download_image(ranger, key, suffix).size == expected_size


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_served_variant_has_no_metadata(ranger, suffix):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (48.0, 12.0, 30.0)
    content = encode_image(create_marked_image(), exif=exif, comment="48.2", xmp=b"<x>48.2</x>")

    image = download_image(ranger, upload_photo(ranger, content), suffix)

    assert {"exif", "comment", "xmp"}.isdisjoint(image.info)


def test_truncated_photo_is_refused(ranger):
    content = encode_image(Image.effect_noise((400, 400), 80))

    assert get_error(post_media(ranger, content[: len(content) // 2])) == (422, "PHOTO_DAMAGED")


@pytest.mark.parametrize("side_pixels", [8000, 14000])
def test_photo_over_60_megapixels_is_refused(ranger, side_pixels):
    content = encode_image(Image.new("1", (side_pixels, side_pixels)), "PNG")

    assert get_error(post_media(ranger, content)) == (422, "PHOTO_TOO_LARGE")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg onload='alert(1)'/>", encode_image(create_marked_image(), "GIF")],
    ids=["empty", "svg", "gif"],
)
def test_unsupported_content_is_refused(ranger, content):
    assert get_error(post_media(ranger, content)) == (422, "MEDIA_UNSUPPORTED")


def test_upload_over_15_megabytes_is_refused(ranger):
    assert get_error(post_media(ranger, bytes(16 * 1024 * 1024))) == (413, "BODY_TOO_LARGE")


@pytest.mark.parametrize("size", [(2, 5000), (5000, 2)])
def test_narrow_photo_keeps_at_least_one_pixel(ranger, size):
    key = upload_photo(ranger, create_photo(size))

    assert sorted(download_image(ranger, key, "/thumbnail").size) == [1, 400]


def test_16_bit_greyscale_photo_keeps_its_brightness(ranger):
    content = encode_image(Image.new("I;16", (64, 48), 0x8000), "PNG")

    assert download_image(ranger, upload_photo(ranger, content)).getpixel((0, 0)) == (128,) * 3


def test_photo_with_a_malformed_exif_tag_is_stored_upright(ranger):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Software: "Camera"})
    # Renumbers the text tag Software (0x0131) to XResolution (0x011A), which must be a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x31", b"\x01\x1a")

    key = upload_photo(ranger, encode_image(create_marked_image(), exif=malformed_exif))

    assert download_image(ranger, key).size == (64, 96)


def test_uploads_that_wait_for_decoding_do_not_block_other_routes(ranger, monkeypatch):
    upload_count = POOL_SIZE + 1
    admitted_uploads = []
    monkeypatch.setattr(
        "treeward.media.router.enforce_rate_limit", lambda *_: admitted_uploads.append(True)
    )
    decoding_lock = threading.Lock()
    monkeypatch.setattr("treeward.media.photos.decoding_semaphore", decoding_lock)

    with ThreadPoolExecutor(upload_count) as executor, decoding_lock:
        for _ in range(upload_count):
            executor.submit(upload_photo, ranger)
        wait_until(lambda: len(admitted_uploads) == upload_count, timeout_seconds=20)

        assert ranger.get("/me").status_code == 200
