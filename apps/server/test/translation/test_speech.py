import pytest

from test.clients import get_error
from test.translation.clips import encode_clip
from test.translation.requests import post_speech

pytestmark = pytest.mark.usefixtures("fake_providers")


@pytest.mark.parametrize(
    "encoding",
    [
        pytest.param({}, id="AAC as the app records it"),
        pytest.param({"rate": 44_100, "layout": "stereo"}, id="stereo AAC"),
        pytest.param({"container": "webm", "codec": "libopus", "rate": 48_000}, id="WebM"),
        pytest.param({"container": "wav", "codec": "pcm_s16le"}, id="WAV"),
        pytest.param({"gain": 0.1}, id="soft speech"),
        pytest.param({"seconds": 0.3}, id="one syllable"),
        pytest.param({"seconds": 60.5}, id="within the tolerance"),
    ],
)
def test_clip_is_transcribed_and_translated(guest_client, encoding):
    response = post_speech(guest_client, encode_clip(**encoding), "en", "zh")

    assert response.json() == {"transcript": "Speech in en", "translation": "en>zh: Speech in en"}


def test_equal_languages_only_transcribe(guest_client):
    response = post_speech(guest_client, source="es", target="es")

    assert response.json() == {"transcript": "Speech in es", "translation": "Speech in es"}


def test_clip_beyond_the_tolerance_is_refused(guest_client):
    response = post_speech(guest_client, encode_clip(seconds=62))

    assert get_error(response) == (400, "audio_too_long")


@pytest.mark.parametrize("clip", [b"", b"not audio"])
def test_other_content_is_refused(guest_client, clip):
    assert get_error(post_speech(guest_client, clip)) == (400, "audio_invalid")


def test_truncated_clip_is_refused(guest_client):
    assert get_error(post_speech(guest_client, encode_clip()[:3000])) == (400, "audio_invalid")


@pytest.mark.parametrize("encoding", [{"container": "adts"}, {"codec": "alac"}])
def test_unexpected_container_or_codec_is_refused(guest_client, encoding):
    assert get_error(post_speech(guest_client, encode_clip(**encoding))) == (400, "audio_invalid")


@pytest.mark.parametrize("sample_rate", [1, 100_000_007])
def test_implausible_sample_rate_is_refused(guest_client, sample_rate):
    clip = encode_clip(container="wav", codec="pcm_s16le")
    header_rate = (16_000).to_bytes(4, "little")

    response = post_speech(
        guest_client, clip.replace(header_rate, sample_rate.to_bytes(4, "little"), 1)
    )

    assert get_error(response) == (400, "audio_invalid")


def test_playlist_cannot_read_a_file_on_the_server(guest_client, tmp_path, monkeypatch):
    (tmp_path / "private.m4a").write_bytes(encode_clip())
    monkeypatch.chdir(tmp_path)

    response = post_speech(guest_client, b"ffconcat version 1.0\nfile private.m4a\n")

    assert get_error(response) == (400, "audio_invalid")
