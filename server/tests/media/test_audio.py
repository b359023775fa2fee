import struct

import pytest

from tests.support.errors import get_error
from tests.support.media import create_audio, post_media, upload_audio
from treeward.media.storage import delete_media_files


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


def test_recording_whose_file_is_missing_gives_404(ranger):
    key = upload_audio(ranger)
    delete_media_files(key)

    assert get_error(ranger.get(f"/media/{key}")) == (404, "MEDIA_NOT_FOUND")


def test_recording_with_a_64_bit_box_size_is_accepted(ranger):
    header, _, samples = create_audio().rpartition(b"mdat")
    large_box = struct.pack(">I4sQ", 1, b"mdat", 16 + len(samples)) + samples

    assert list(post_media(ranger, header[:-4] + large_box).json()) == ["audioKey"]


def test_truncated_recording_is_refused(ranger):
    assert get_error(post_media(ranger, create_audio()[:-1])) == (422, "MEDIA_UNSUPPORTED")
