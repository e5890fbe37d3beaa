import pytest
from asgiref.sync import async_to_sync
from django.core.files import File
from django.core.files.base import ContentFile

from oriste.calls.models import SummaryState
from oriste.calls.recordings import store_call_audio
from oriste.calls.tests.audio_samples import CLIENT_FREQUENCY, build_wav
from oriste.calls.tests.factories import CallFactory
from oriste.core.tests.responses import get_error_code
from oriste.providers.tests.model_servers import SUMMARY_REPLY


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])


@pytest.fixture
def recorded_call(account):
    return CallFactory(client__account=account, recording=ContentFile(b"0123456789", name="call.m4a"))


@pytest.fixture
def failed_call(account, model_servers, commit):
    """A call whose transcript is stored, while the language model keeps failing."""
    model_servers.complete = lambda data: None
    call = CallFactory(client__account=account)
    with commit():
        store_call_audio(call, client_audio=File(build_wav((2, CLIENT_FREQUENCY))), technician_audio=File(build_wav()))
    return call


def test_recording_is_streamed(api, recorded_call):
    response = api.get(f"/calls/{recorded_call.id}/recording", headers={"Accept": "audio/*"})

    assert (response.status_code, response["Content-Type"], read_body(response)) == (200, "audio/mp4", b"0123456789")


def test_two_byte_range_that_ios_asks_first_gets_206(api, recorded_call):
    response = api.get(f"/calls/{recorded_call.id}/recording", headers={"Range": "bytes=0-1"})

    assert (response.status_code, response["Content-Range"], read_body(response)) == (206, "bytes 0-1/10", b"01")


def test_range_past_the_end_gets_416(api, recorded_call):
    assert api.get(f"/calls/{recorded_call.id}/recording", headers={"Range": "bytes=10-"}).status_code == 416


def test_call_without_a_recording_gets_404(api, account):
    assert api.get(f"/calls/{CallFactory(client__account=account).id}/recording").status_code == 404


def test_recording_requires_authentication(anonymous_api, recorded_call):
    assert anonymous_api.get(f"/calls/{recorded_call.id}/recording").status_code == 401


@pytest.mark.parametrize(("method", "path"), [("get", "recording"), ("get", "transcript"), ("post", "summary/retry")])
def test_another_accounts_call_is_not_found(api, method, path):
    call = CallFactory(recording=ContentFile(b"0", name="call.m4a"), summary_state=SummaryState.FAILED)

    assert getattr(api, method)(f"/calls/{call.id}/{path}").status_code == 404


def test_transcript_is_available_although_the_summary_failed(api, failed_call):
    response = api.get(f"/calls/{failed_call.id}/transcript")

    assert response.json() == {"lines": [{"speaker": "client", "startSec": 0, "text": "Καλημέρα"}]}


def test_retry_summarizes_the_stored_transcript_without_transcribing_again(api, failed_call, model_servers):
    model_servers.complete = lambda data: SUMMARY_REPLY

    response = api.post(f"/calls/{failed_call.id}/summary/retry")

    assert (response.status_code, response.json()["summaryState"]) == (202, "pending")
    assert api.get(f"/calls/{failed_call.id}").json()["summary"] == SUMMARY_REPLY["summary"]
    assert len(model_servers.wav_sizes) == 1


def test_fourth_retry_is_refused(api, failed_call):
    responses = [api.post(f"/calls/{failed_call.id}/summary/retry") for _ in range(4)]

    assert [response.status_code for response in responses] == [202, 202, 202, 400]
    assert get_error_code(responses[-1]) == "retry_limit_reached"


@pytest.mark.parametrize("summary_state", ["none", "pending", "done"])
def test_only_a_failed_summary_can_be_retried(api, account, summary_state):
    call = CallFactory(client__account=account, summary_state=summary_state)

    assert get_error_code(api.post(f"/calls/{call.id}/summary/retry")) == "summary_not_failed"
