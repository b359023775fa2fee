import pytest

from tests.support.errors import get_error
from tests.support.media import create_audio, post_media, upload_audio


def test_recording_within_the_tolerance_is_accepted(ranger):
    assert list(post_media(ranger, create_audio(60.9)).json()) == ["audioKey"]


@pytest.mark.parametrize(
    "content", [create_audio(61.5), create_audio(5) + bytes(2 * 1024 * 1024)], ids=["long", "large"]
)
def test_recording_over_a_limit_is_refused(ranger, content):
    assert get_error(post_media(ranger, content)) == (422, "AUDIO_TOO_LONG")


def test_recording_supports_range_requests(ranger):
    response = ranger.get(f"/media/{upload_audio(ranger)}", headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
