"""Audio clips, encoded as phones and browsers encode them."""

import io
import wave
from array import array
from functools import cache
from itertools import cycle, islice
from pathlib import Path

import av

SPEECH_PATH = Path(__file__).parents[4] / "e2e/fixtures/speech.wav"


@cache
def encode_clip(*, seconds=2, gain=1, container="ipod", codec="aac", rate=16_000, layout="mono"):
    """Return recorded speech, repeated to last `seconds`. FFmpeg's name for M4A is "ipod"."""
    with wave.open(str(SPEECH_PATH)) as reader:
        source_rate = reader.getframerate()
        speech = [int(sample * gain) for sample in array("h", reader.readframes(10**6))]
    samples = array("h", islice(cycle(speech), int(seconds * source_rate)))
    frame = av.AudioFrame(format="s16", layout="mono", samples=len(samples))
    frame.planes[0].update(samples.tobytes())
    frame.sample_rate = source_rate

    output = io.BytesIO()
    with av.open(output, "w", format=container) as writer:
        stream = writer.add_stream(codec, rate=rate, layout=layout, bit_rate=32_000)
        writer.mux(stream.encode(frame) + stream.encode(None))
    return output.getvalue()
