import struct
from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_photo(size=(64, 48)):
    """A JPEG whose bytes differ from those of every other call."""
    return encode_image(Image.new("RGB", size, "green"), comment=uuid4().hex)


def create_audio(duration_seconds=5):
    """A minimal MP4 container that declares `duration_seconds`, with unique bytes."""

    def create_box(box_type, content):
        return struct.pack(">I4s", len(content) + 8, box_type) + content

    timescale = 1000
    movie_header = struct.pack(">5I", 0, 0, 0, timescale, round(duration_seconds * timescale))
    return (
        create_box(b"ftyp", b"M4A \0\0\0\0M4A isom")
        + create_box(b"moov", create_box(b"mvhd", movie_header + bytes(80)))
        + create_box(b"mdat", uuid4().bytes)
    )


def post_media(account, content):
    return account.post("/media", files={"file": ("upload.jpg", content, "image/jpeg")})


def upload_photo(account, content=None):
    return post_media(account, content or create_photo()).json()["photoKey"]


def upload_audio(account, duration_seconds=5):
    return post_media(account, create_audio(duration_seconds)).json()["audioKey"]
