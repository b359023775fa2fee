"""Validates uploaded voice recordings."""

from io import BytesIO

from tinytag import TinyTag, TinyTagException

from treeward.errors import InvalidInputError

MAX_AUDIO_BYTES = 2 * 1024 * 1024
MAX_AUDIO_SECONDS = 60
AUDIO_TOLERANCE_SECONDS = 1


def measure_audio_duration(content: bytes) -> float:
    """Return the length in seconds of an MP4 audio file, capped at `MAX_AUDIO_SECONDS`."""
    try:
        duration = TinyTag.get("recording.m4a", file_obj=BytesIO(content), tags=False).duration
    except TinyTagException:
        duration = None
    if not duration:
        raise InvalidInputError(
            "MEDIA_UNSUPPORTED", "file is not a JPEG, PNG, WebP or HEIC photo, or MP4 audio."
        )
    if len(content) > MAX_AUDIO_BYTES or duration > MAX_AUDIO_SECONDS + AUDIO_TOLERANCE_SECONDS:
        raise InvalidInputError("AUDIO_TOO_LONG", "A recording can have at most 2 MB and 60 s.")
    return min(duration, MAX_AUDIO_SECONDS)
