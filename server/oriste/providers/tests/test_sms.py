import socket
import uuid
from dataclasses import replace
from datetime import timedelta

import pytest
from django.utils import timezone

from oriste.providers.sms import KannelBackend, OutgoingSms, SmsOutcomeUnknownError, SmsRefusedError

SMS = OutgoingSms(message_id=uuid.uuid4(), from_number="+302100000100", to_number="+306940000101", body="Γεια + 😀")


@pytest.fixture
def gateway(httpserver, settings):
    settings.KANNEL_URL = httpserver.url_for("/cgi-bin/sendsms")
    settings.KANNEL_CALLBACK_URL = "https://oriste.example/"
    settings.KANNEL_CALLBACK_SECRET = "callback-secret"
    return httpserver.expect_request("/cgi-bin/sendsms", method="POST")


def test_message_is_posted_whole_as_ucs2_with_a_report_url(gateway, httpserver):
    gateway.respond_with_data("0: Accepted for delivery", status=202)

    KannelBackend().send(SMS)

    [(request, _)] = httpserver.log
    assert request.data.decode() == "Γεια + 😀"
    assert (request.headers["X-Kannel-To"], request.headers["X-Kannel-Coding"]) == ("+306940000101", "2")
    assert request.headers["X-Kannel-DLR-Url"] == (
        f"https://kannel:callback-secret@oriste.example/callbacks/sms/delivery-report?id={SMS.message_id}&type=%d"
    )


def test_not_after_limits_the_validity(gateway, httpserver):
    gateway.respond_with_data(status=202)

    KannelBackend().send(replace(SMS, not_after=timezone.now() + timedelta(minutes=60, seconds=50)))

    assert httpserver.log[0][0].headers["X-Kannel-Validity"] == "60"


@pytest.mark.parametrize(
    ("status", "expected_error"), [(403, SmsRefusedError), (503, SmsRefusedError), (504, SmsOutcomeUnknownError)]
)
def test_error_reply_is_classified(gateway, status, expected_error):
    gateway.respond_with_data(status=status)

    with pytest.raises(expected_error, match=str(status)):
        KannelBackend().send(SMS)


def test_refused_connection_is_a_refusal(settings):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.KANNEL_URL = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"

        with pytest.raises(SmsRefusedError):
            KannelBackend().send(SMS)


def test_missing_reply_is_an_unknown_outcome(settings, monkeypatch):
    monkeypatch.setattr("oriste.providers.sms.SEND_TIMEOUT_SEC", 0.2)
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        settings.KANNEL_URL = f"http://127.0.0.1:{silent_server.getsockname()[1]}"

        with pytest.raises(SmsOutcomeUnknownError):
            KannelBackend().send(SMS)
