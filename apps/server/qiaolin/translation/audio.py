"""Decodes an uploaded clip, in memory, to the 16 kHz mono samples that speech models take."""

import io
import math
import wave
from collections.abc import Iterator
from itertools import chain

import av

from qiaolin.common.errors import ApiError, ErrorCode

SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2
MAX_DURATION_SECONDS = 60
DURATION_TOLERANCE_SECONDS = 1
MAX_PCM_SIZE = (MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) * SAMPLE_RATE * BYTES_PER_SAMPLE

# Resampling from a rate far outside this range takes many seconds.
INPUT_SAMPLE_RATES = range(8_000, 96_001)
CODEC_NAMES = ("aac", "opus", "pcm_s16le")
# FFmpeg also reads playlists, which name other files and URLs. It may open nothing but the upload.
CONTAINER_OPTIONS = {
    "format_whitelist": "m4a,webm,wav",
    "codec_whitelist": ",".join(CODEC_NAMES),
    "protocol_whitelist": "none",
}

WINDOW_SAMPLE_COUNT = SAMPLE_RATE * 30 // 1000
# About -48 dBFS, which is above a quiet room and below soft speech.
MIN_SPEECH_RMS = 130
# A one-syllable answer spans this many windows; a tap on the phone does not.
MIN_SPEECH_WINDOW_COUNT = 4


def decode_clip(clip: bytes) -> bytes:
    """Return `clip` as 16-bit PCM, or raise ApiError. Its declared duration is ignored."""
    pcm = bytearray()
    try:
        for chunk in generate_pcm_chunks(clip):
            pcm += chunk
            if len(pcm) > MAX_PCM_SIZE:
                raise ApiError(
                    ErrorCode.AUDIO_TOO_LONG, f"audio is longer than {MAX_DURATION_SECONDS} s."
                )
    except (av.FFmpegError, ValueError, OverflowError) as error:
        raise ApiError(
            ErrorCode.AUDIO_INVALID,
            "audio is not AAC in M4A, Opus in WebM, or 16-bit WAV, at 8 to 96 kHz.",
        ) from error
    return bytes(pcm)


def generate_pcm_chunks(clip: bytes) -> Iterator[bytes]:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    with av.open(io.BytesIO(clip), "r", container_options=CONTAINER_OPTIONS) as container:
        stream = next(iter(container.streams.audio), None)
        if not (stream and stream.codec_context and stream.codec_context.name in CODEC_NAMES):
            raise ValueError(f"clip has no audio stream in one of {CODEC_NAMES}.")
        # None flushes the resampler.
        for decoded_frame in chain(container.decode(stream), [None]):
            if decoded_frame and decoded_frame.sample_rate not in INPUT_SAMPLE_RATES:
                raise ValueError(f"Sample rate {decoded_frame.sample_rate} is out of range.")
            for frame in resampler.resample(decoded_frame):
                yield bytes(frame.planes[0])[: frame.samples * BYTES_PER_SAMPLE]


def is_silent(pcm: bytes) -> bool:
    samples = memoryview(pcm).cast("h")
    loud_window_count = 0
    for start in range(0, len(samples), WINDOW_SAMPLE_COUNT):
        window = samples[start : start + WINDOW_SAMPLE_COUNT]
        if math.hypot(*window) / math.sqrt(WINDOW_SAMPLE_COUNT) >= MIN_SPEECH_RMS:
            loud_window_count += 1
        if loud_window_count == MIN_SPEECH_WINDOW_COUNT:
            return False
    return True


def encode_wav(pcm: bytes) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(BYTES_PER_SAMPLE)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(pcm)
    return output.getvalue()
