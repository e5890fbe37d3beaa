"""Builds and measures test audio."""

import math
import wave
from array import array
from io import BytesIO

from oriste.calls.audio import SAMPLE_RATE, read_blocks

PHONE_SAMPLE_RATE = 8000
CLIENT_FREQUENCY = 400
TECHNICIAN_FREQUENCY = 1000


def build_wav(*sections):
    """Each section is (duration_sec, frequency), where frequency 0 is silence."""
    buffer = BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setparams((1, 2, PHONE_SAMPLE_RATE, 0, "NONE", ""))
        for duration_sec, frequency in sections:
            step = math.tau * frequency / PHONE_SAMPLE_RATE
            one_second = array("h", (int(8000 * math.sin(step * index)) for index in range(PHONE_SAMPLE_RATE)))
            writer.writeframes(one_second * duration_sec)
    buffer.seek(0)
    return buffer


def measure_tone(file, *, channel_index, frequency):
    """Returns the amplitude of `frequency` in the second block of one channel of a stereo file."""
    samples = list(read_blocks(file, "stereo"))[1][channel_index::2]
    step = math.tau * frequency / SAMPLE_RATE
    total = sum(
        sample * complex(math.cos(step * index), math.sin(step * index)) for index, sample in enumerate(samples)
    )
    return 2 * abs(total) / len(samples)
