from dataclasses import dataclass
from typing import Any, Protocol

from django.conf import settings
from django.utils.module_loading import import_string
from rest_framework import serializers

from oriste.providers.model_server import post_model_request, validate_reply

TRANSCRIPTION_TIMEOUT_SEC = 600


@dataclass(frozen=True)
class Segment:
    start_sec: float
    end_sec: float
    text: str


class Transcriber(Protocol):
    def transcribe_audio(self, wav: bytes) -> list[Segment]:
        """Transcribes Greek speech in a 16 kHz mono WAV file. Raises `ModelError` on failure."""


def get_transcriber() -> Transcriber:
    transcriber: Transcriber = import_string(settings.TRANSCRIBER_BACKEND)()
    return transcriber


class SegmentReplySerializer(serializers.Serializer[Any]):
    start = serializers.FloatField()
    end = serializers.FloatField()
    text = serializers.CharField(allow_blank=True)


class TranscriptionReplySerializer(serializers.Serializer[Any]):
    # Required, because whisper.cpp reports unreadable audio as a 200 reply that has only `error`.
    segments = SegmentReplySerializer(many=True)


class HttpTranscriber:
    """Calls a server with the multipart transcription API of whisper.cpp and vLLM."""

    def transcribe_audio(self, wav: bytes) -> list[Segment]:
        reply = post_model_request(
            settings.TRANSCRIPTION_URL,
            api_key=settings.TRANSCRIPTION_API_KEY,
            timeout_sec=TRANSCRIPTION_TIMEOUT_SEC,
            data={"model": settings.TRANSCRIPTION_MODEL, "language": "el", "response_format": "verbose_json"},
            files={"file": ("audio.wav", wav, "audio/wav")},
        )
        segments = validate_reply(TranscriptionReplySerializer, reply)["segments"]
        return [Segment(segment["start"], segment["end"], segment["text"]) for segment in segments]
