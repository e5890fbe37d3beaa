"""Synthetic audio for calls that no telephone carried: two hummed voices that take turns."""

from __future__ import annotations

import math
import random
from array import array
from collections.abc import Iterator
from functools import cache
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from django.core.files.base import ContentFile

from dev.providers.transcriber import DIALOGUE
from oriste.calls.audio import BLOCK_DURATION_SEC, BLOCK_SAMPLE_COUNT, SAMPLE_RATE, encode_recording, encode_wav
from oriste.calls.models import Call, SummaryState
from oriste.calls.recordings import store_call_audio
from oriste.calls.transcripts import Speaker
from oriste.clients.activity import refresh_preview
from oriste.clients.models import ActivityKind

PITCH_BY_SPEAKER = {Speaker.CLIENT: 220, Speaker.TECHNICIAN: 140}
AMPLITUDES = (1500, 3000, 5000, 8000)
BLOCKS_PER_PHRASE = 12


@cache
def build_syllable(pitch: int, amplitude: int) -> array[int]:
    envelope_step = math.pi / BLOCK_SAMPLE_COUNT
    tone_step = math.tau * pitch / SAMPLE_RATE
    samples = (math.sin(envelope_step * index) * math.sin(tone_step * index) for index in range(BLOCK_SAMPLE_COUNT))
    return array("h", (int(amplitude * sample) for sample in samples))


def generate_voice(speaker: Speaker, turns: list[str], duration_sec: int) -> Iterator[array[int]]:
    """`turns` names the speaker of each equal share of `duration_sec`."""
    block_count = int(duration_sec / BLOCK_DURATION_SEC)
    for block_index in range(block_count):
        is_speaking = turns[block_index * len(turns) // block_count] == speaker
        amplitude = random.Random(duration_sec + block_index // BLOCKS_PER_PHRASE).choice(AMPLITUDES)
        yield build_syllable(PITCH_BY_SPEAKER[speaker], amplitude if is_speaking else 0)


def build_voices(turns: list[str], duration_sec: int) -> list[bytes]:
    """Returns one WAV file for each speaker, in channel order."""
    return [encode_wav(generate_voice(speaker, turns, duration_sec)) for speaker in Speaker]


def attach_synthetic_audio(call: Call) -> None:
    """Hands over audio as the telephone engine's uploader does, which starts the summary."""
    turns: list[str] = [Speaker.CLIENT if index % 2 else Speaker.TECHNICIAN for index in range(len(DIALOGUE))]
    client_wav, technician_wav = build_voices(turns, call.duration_sec)
    store_call_audio(call, client_audio=ContentFile(client_wav), technician_audio=ContentFile(technician_wav))


def attach_demo_summary(
    call: Call, *, dialogue: list[tuple[str, str]], summary: str, next_steps: list[str], **suggested_fields: Any
) -> None:
    """Stores a recording, transcript and summary with no job. `dialogue` holds (speaker, text) pairs."""
    client_wav, technician_wav = build_voices([speaker for speaker, _ in dialogue], call.duration_sec)
    with TemporaryDirectory() as directory:
        path = Path(directory) / f"{call.id}.m4a"
        call.waveform = encode_recording(BytesIO(client_wav), BytesIO(technician_wav), path)
        call.recording.save(path.name, ContentFile(path.read_bytes()), save=False)
    call.transcript = [
        {"speaker": speaker, "start_sec": index * call.duration_sec // len(dialogue), "text": text}
        for index, (speaker, text) in enumerate(dialogue)
    ]
    call.has_transcript = True
    call.summary = summary
    call.next_steps = next_steps
    call.summary_state = SummaryState.DONE
    for name, value in suggested_fields.items():
        setattr(call, name, value)
    call.save()
    refresh_preview(call.client_id, kind=ActivityKind.CALL_SUMMARY, item_id=call.id, text=summary)
