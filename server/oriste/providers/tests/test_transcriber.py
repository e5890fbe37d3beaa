import pytest
from werkzeug import Response

from oriste.providers.model_server import ModelError
from oriste.providers.transcriber import HttpTranscriber, Segment


@pytest.fixture
def route(httpserver, settings):
    settings.TRANSCRIPTION_URL = httpserver.url_for("/inference")
    settings.TRANSCRIPTION_MODEL = "speech"
    return httpserver.expect_request("/inference", method="POST")


def test_audio_is_posted_as_multipart_with_greek_and_verbose_json(route):
    received = {}

    def record_request(request):
        received.update(request.form, file=request.files["file"].read())
        return Response('{"segments": []}')

    route.respond_with_handler(record_request)

    HttpTranscriber().transcribe_audio(b"RIFF")

    assert received == {"model": "speech", "language": "el", "response_format": "verbose_json", "file": b"RIFF"}


def test_segments_are_returned_with_their_times(route):
    route.respond_with_json({"text": "x", "segments": [{"id": 0, "start": 1.5, "end": 3, "text": " Ορίστε"}]})

    assert HttpTranscriber().transcribe_audio(b"RIFF") == [Segment(1.5, 3, "Ορίστε")]


def test_api_key_is_sent_as_a_bearer_token(route, httpserver, settings):
    settings.TRANSCRIPTION_API_KEY = "key"
    route.respond_with_json({"segments": []})

    HttpTranscriber().transcribe_audio(b"RIFF")

    assert httpserver.log[0][0].headers["Authorization"] == "Bearer key"


def test_error_reported_with_status_200_is_a_failure_and_not_silence(route):
    route.respond_with_json({"error": "failed to read audio data"})

    with pytest.raises(ModelError, match="segments"):
        HttpTranscriber().transcribe_audio(b"RIFF")


def test_error_status_is_a_failure(route):
    route.respond_with_json({"segments": []}, status=500)

    with pytest.raises(ModelError, match="status 500"):
        HttpTranscriber().transcribe_audio(b"RIFF")


def test_reply_that_is_not_json_is_a_failure(route):
    route.respond_with_data("<html>")

    with pytest.raises(ModelError, match="not JSON"):
        HttpTranscriber().transcribe_audio(b"RIFF")
