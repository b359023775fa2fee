"""Validates uploaded voice recordings."""

from io import BytesIO

from tinytag import TinyTag, TinyTagException

from treeward.errors import InvalidInputError

MAX_AUDIO_BYTES = 2 * 1024 * 1024
MAX_AUDIO_SECONDS = 60
AUDIO_TOLERANCE_SECONDS = 1
# An MP4 box starts with a 32-bit size and a four-letter type.
BOX_HEADER_BYTES = 8
# A box's size is this value when the real size follows in 64 bits, and 0 when it ends the file.
LARGE_SIZE_MARKER = 1


def has_complete_samples(content: bytes) -> bool:
    """TinyTag reads only the header, which declares the full duration of a truncated file too."""
    offset = 0
    while offset + BOX_HEADER_BYTES <= len(content):
        box_size = int.from_bytes(content[offset : offset + 4])
        if box_size == LARGE_SIZE_MARKER:
            box_size = int.from_bytes(content[offset + 8 : offset + 16])
        if content[offset + 4 : offset + 8] == b"mdat":
            return offset + box_size <= len(content)
        offset += max(box_size, BOX_HEADER_BYTES)
    return False


def measure_audio_duration(content: bytes) -> float:
    """Return the length in seconds of an MP4 audio file, capped at `MAX_AUDIO_SECONDS`."""
    try:
        duration = TinyTag.get("recording.m4a", file_obj=BytesIO(content), tags=False).duration
    except TinyTagException:
        duration = None
    if not duration or not has_complete_samples(content):
        raise InvalidInputError(
            "MEDIA_UNSUPPORTED",
            "file is not a JPEG, PNG, WebP or HEIC photo, or complete MP4 audio.",
        )
    if len(content) > MAX_AUDIO_BYTES or duration > MAX_AUDIO_SECONDS + AUDIO_TOLERANCE_SECONDS:
        raise InvalidInputError("AUDIO_TOO_LONG", "A recording can have at most 2 MB and 60 s.")
    return min(duration, MAX_AUDIO_SECONDS)
