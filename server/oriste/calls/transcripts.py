import re
from collections.abc import Callable, Iterator
from typing import IO, TypedDict

from django.db import models

from oriste.calls.audio import AudioPart, split_channel
from oriste.providers.transcriber import get_transcriber

# A segment's times are estimates, so sound is looked for this far beyond them.
TIMESTAMP_TOLERANCE_SEC = 1
# Speech models trained on subtitled video fill silence with subtitle credits, sign-offs and sound tags.
HALLUCINATION_PATTERN = re.compile(
    r"""
    (υπ[οό]τιτλοι\W*)?authorwave[.!]*
    | ^\W*υπ[οό]τιτλοι\W*$
    | (σας\s)?ευχαριστ(ώ|ούμε)\s(πολύ\s)?που\sπαρακολουθήσατε[.!]*
    | \[[^\]]*\]
    """,
    re.IGNORECASE | re.VERBOSE,
)


class Speaker(models.TextChoices):
    """In the order of the recording's channels."""

    CLIENT = "client"
    TECHNICIAN = "technician"


class TranscriptLine(TypedDict):
    speaker: str
    start_sec: float
    text: str


def remove_hallucinations(text: str) -> str:
    """Returns an empty string when no word remains."""
    remaining_text = " ".join(HALLUCINATION_PATTERN.sub(" ", text).split())
    return remaining_text if re.search(r"\w", remaining_text) else ""


def transcribe_part(part: AudioPart, speaker: Speaker) -> Iterator[TranscriptLine]:
    for segment in get_transcriber().transcribe_audio(part.wav):
        text = remove_hallucinations(segment.text)
        was_audible = part.has_sound(
            segment.start_sec - TIMESTAMP_TOLERANCE_SEC, segment.end_sec + TIMESTAMP_TOLERANCE_SEC
        )
        if text and was_audible:
            yield {"speaker": speaker.value, "start_sec": round(part.start_sec + segment.start_sec, 2), "text": text}


def transcribe_recording(recording_file: IO[bytes], *, before_request: Callable[[], None]) -> list[TranscriptLine]:
    """Transcribes each speaker's channel separately and merges the lines by time."""
    lines: list[TranscriptLine] = []
    for channel_index, speaker in enumerate(Speaker):
        recording_file.seek(0)
        for part in split_channel(recording_file, channel_index):
            if part.has_sound():
                before_request()
                lines += transcribe_part(part, speaker)
    return sorted(lines, key=lambda line: line["start_sec"])
