import importlib.util
import os
import time
from pathlib import Path

import httpx
import pytest

UPLOADER_PATH = Path(__file__).parents[2] / "deploy" / "asterisk" / "uploader.py"
ROUTE = "/callbacks/calls/ended"
LIVE_RECORD = "provider_id=1.1&from_number=%2B306940000101"
ENDED_RECORD = f"{LIVE_RECORD}&ended_at=1800000060"

module_spec = importlib.util.spec_from_file_location("uploader", UPLOADER_PATH)
uploader = importlib.util.module_from_spec(module_spec)
module_spec.loader.exec_module(uploader)


@pytest.fixture
def upload_calls(httpserver, tmp_path):
    with httpx.Client(base_url=httpserver.url_for("")) as client:
        yield lambda: uploader.upload_calls(client, tmp_path)


def write_call(directory, record, provider_id="1.1"):
    (directory / f"{provider_id}.record").write_text(record)
    for party in ("caller", "callee"):
        (directory / f"{provider_id}.{party}.wav").write_bytes(f"{party} samples".encode())


def test_ended_call_is_uploaded_and_deleted(upload_calls, httpserver, tmp_path):
    write_call(tmp_path, ENDED_RECORD)
    httpserver.expect_request(ROUTE).respond_with_data(status=204)

    upload_calls()

    [(request, _)] = httpserver.log
    assert request.form["from_number"] == "+306940000101"
    assert request.files["callee_audio"].read() == b"callee samples"
    assert list(tmp_path.iterdir()) == []


def test_call_in_progress_is_not_uploaded(upload_calls, httpserver, tmp_path):
    write_call(tmp_path, LIVE_RECORD)

    upload_calls()

    assert httpserver.log == []


def test_start_of_talk_is_reported_until_the_server_accepts_it(upload_calls, httpserver, tmp_path):
    write_call(tmp_path, f"{LIVE_RECORD}&answered_at=1800000010")
    httpserver.expect_oneshot_request("/callbacks/calls/answered").respond_with_data(status=502)
    httpserver.expect_request("/callbacks/calls/answered").respond_with_data(status=204)

    for _ in range(3):
        upload_calls()

    assert [response.status_code for _, response in httpserver.log] == [502, 204]


@pytest.mark.parametrize("status", [301, 401, 404, 500, 503])
def test_call_is_kept_for_a_retry_after_a_failure(upload_calls, httpserver, tmp_path, status):
    write_call(tmp_path, ENDED_RECORD)
    httpserver.expect_request(ROUTE).respond_with_data(status=status)

    assert upload_calls() is False
    assert len(list(tmp_path.glob("1.1.*"))) == 3


def test_failed_call_does_not_block_the_next_one(upload_calls, httpserver, tmp_path):
    write_call(tmp_path, ENDED_RECORD, "1.1")
    write_call(tmp_path, ENDED_RECORD, "2.2")
    httpserver.expect_oneshot_request(ROUTE).respond_with_data(status=500)
    httpserver.expect_request(ROUTE).respond_with_data(status=204)

    upload_calls()

    assert [path.name for path in tmp_path.glob("*.record")] == ["1.1.record"]


def test_refused_call_is_moved_aside_with_its_audio(upload_calls, httpserver, tmp_path):
    write_call(tmp_path, ENDED_RECORD)
    httpserver.expect_request(ROUTE).respond_with_data(status=400)

    upload_calls()

    assert len(list((tmp_path / "rejected").iterdir())) == 3


def test_call_interrupted_by_a_crash_ends_at_its_last_write(upload_calls, httpserver, tmp_path):
    write_call(tmp_path, LIVE_RECORD)
    modified_at = int(time.time()) - 3600
    for path in tmp_path.iterdir():
        os.utime(path, (modified_at, modified_at))
    httpserver.expect_request(ROUTE).respond_with_data(status=204)

    upload_calls()

    [(request, _)] = httpserver.log
    assert (request.form["ended_at"], request.form["dial_status"]) == (str(modified_at), "INTERRUPTED")
