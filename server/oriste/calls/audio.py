"""Decodes and encodes call audio one block at a time, so memory use does not grow with the call's duration."""

from __future__ import annotations

import wave
from array import array
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from io import BytesIO
from itertools import chain, zip_longest
from pathlib import Path
from typing import IO

import av

SAMPLE_RATE = 16_000
BLOCK_DURATION_SEC = 0.25
BLOCK_SAMPLE_COUNT = int(SAMPLE_RATE * BLOCK_DURATION_SEC)
BIT_RATE = 32_000
# Joint stereo coding would leak each voice into the other speaker's channel. The fast coder halves the time.
ENCODER_OPTIONS = {"aac_ms": "0", "aac_is": "0", "aac_coder": "fast"}
WAVEFORM_BAR_COUNT = 32
SILENCE_PEAK = 200  # About -44 dBFS.
MIN_PART_DURATION_SEC = 240
MAX_PART_DURATION_SEC = 300


@dataclass(frozen=True)
class AudioPart:
    """A section of one speaker's channel that is small enough for one transcription request."""

    start_sec: float
    wav: bytes
    block_peaks: list[int]

    def has_sound(self, start_sec: float = 0, end_sec: float = MAX_PART_DURATION_SEC) -> bool:
        """Tells whether any block is audible between two offsets from the part's start."""
        first_index = max(int(start_sec / BLOCK_DURATION_SEC), 0)
        last_index = int(end_sec / BLOCK_DURATION_SEC)
        return any(peak > SILENCE_PEAK for peak in self.block_peaks[first_index : last_index + 1])


def read_blocks(file: IO[bytes], layout: str) -> Iterator[array[int]]:
    """Yields interleaved 16-bit samples at `SAMPLE_RATE`. Only the last block may be short."""
    resampler = av.AudioResampler("s16", layout, SAMPLE_RATE, frame_size=BLOCK_SAMPLE_COUNT)
    with av.open(file, "r") as container:
        for decoded_frame in chain(container.decode(audio=0), [None]):
            for frame in resampler.resample(decoded_frame):
                # A plane can be padded beyond its samples.
                yield array("h", bytes(frame.planes[0]))[: frame.samples * frame.layout.nb_channels]


def measure_peak(samples: array[int]) -> int:
    return max(max(samples), -min(samples))


def interleave_channels(left: array[int], right: array[int]) -> array[int]:
    """Pads the shorter channel with silence."""
    samples = array("h", [0, 0]) * max(len(left), len(right))
    samples[0 : 2 * len(left) : 2] = left
    samples[1 : 2 * len(right) : 2] = right
    return samples


def build_waveform(block_peaks: list[int]) -> list[int]:
    """Returns `WAVEFORM_BAR_COUNT` heights from 0 to 100, or no bars when there are no blocks."""
    if not block_peaks:
        return []
    levels = []
    for bar_index in range(WAVEFORM_BAR_COUNT):
        start = bar_index * len(block_peaks) // WAVEFORM_BAR_COUNT
        end = max((bar_index + 1) * len(block_peaks) // WAVEFORM_BAR_COUNT, start + 1)
        levels.append(sum(block_peaks[start:end]) / (end - start))
    full_level = max(*levels, SILENCE_PEAK)
    return [round(100 * level / full_level) for level in levels]


def encode_recording(left_file: IO[bytes], right_file: IO[bytes], output_path: Path) -> list[int]:
    """Writes two mono files as one stereo AAC file and returns its waveform, which is empty if both are empty."""
    block_peaks = []
    # faststart puts the index first, so that a player can start before it has the whole file.
    with av.open(output_path, "w", format="ipod", options={"movflags": "faststart"}) as container:
        stream = container.add_stream("aac", SAMPLE_RATE, ENCODER_OPTIONS, layout="stereo", bit_rate=BIT_RATE)
        block_pairs = zip_longest(read_blocks(left_file, "mono"), read_blocks(right_file, "mono"), fillvalue=array("h"))
        for left, right in block_pairs:
            samples = interleave_channels(left, right)
            block_peaks.append(measure_peak(samples))
            frame = av.AudioFrame("s16", "stereo", len(samples) // 2)
            frame.sample_rate = SAMPLE_RATE
            frame.planes[0].update(samples.tobytes())
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return build_waveform(block_peaks)


def encode_wav(blocks: Iterable[array[int]]) -> bytes:
    buffer = BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(2)
        writer.setframerate(SAMPLE_RATE)
        for block in blocks:
            writer.writeframes(block)
    return buffer.getvalue()


def split_channel(recording_file: IO[bytes], channel_index: int) -> Iterator[AudioPart]:
    """Yields one channel of a stereo recording in parts, cut at a pause where possible so that no word is split."""
    start_sec = 0.0
    blocks: list[array[int]] = []
    block_peaks: list[int] = []
    for samples in read_blocks(recording_file, "stereo"):
        blocks.append(samples[channel_index::2])
        block_peaks.append(measure_peak(blocks[-1]))
        duration_sec = len(blocks) * BLOCK_DURATION_SEC
        is_pause = block_peaks[-1] <= SILENCE_PEAK
        if duration_sec >= (MIN_PART_DURATION_SEC if is_pause else MAX_PART_DURATION_SEC):
            yield AudioPart(start_sec, encode_wav(blocks), block_peaks)
            start_sec, blocks, block_peaks = start_sec + duration_sec, [], []
    if blocks:
        yield AudioPart(start_sec, encode_wav(blocks), block_peaks)
