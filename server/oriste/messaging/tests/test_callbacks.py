import base64
import time
import uuid
from urllib.parse import urlencode

import pytest

from dev.outbox import get_sent
from oriste.clients.models import Client
from oriste.clients.tests.factories import ClientFactory
from oriste.messaging.models import Message
from oriste.messaging.tests.factories import MessageFactory

DELIVERED, UNDELIVERED, REJECTED = 1, 2, 16


def build_authorization(password):
    return "Basic " + base64.b64encode(f"kannel:{password}".encode()).decode()


@pytest.fixture
def kannel(anonymous_api, settings):
    anonymous_api.credentials(HTTP_AUTHORIZATION=build_authorization(settings.KANNEL_CALLBACK_SECRET))
    return anonymous_api


@pytest.fixture
def post_sms(kannel, account):
    def post_inbound_sms(content=b"\x03\x93", content_type='text/plain; charset="UTF-16BE"', **query):
        defaults = {
            "id": uuid.uuid4(),
            "sender": "+306940000101",
            "recipient": account.business_number,
            "timestamp": int(time.time()),
        }
        url = f"/callbacks/sms/inbound?{urlencode(defaults | query)}"
        return kannel.generic("POST", url, content, content_type=content_type)

    return post_inbound_sms


def report_delivery(kannel, message_id, report_type):
    return kannel.get("/callbacks/sms/delivery-report", {"id": message_id, "type": report_type})


@pytest.mark.parametrize("charset", ["UTF-16BE", "UTF-8"])
def test_inbound_text_is_decoded_by_its_charset(post_sms, maria, charset):
    text = "Στάζει + 100% & 😀\nακόμη"

    post_sms(text.encode(charset), f'text/plain; charset="{charset}"')

    assert maria.messages.get().body == text


def test_inbound_sms_raises_the_unread_count_a_push_and_an_event(api, post_sms, maria, events):
    post_sms()

    maria.refresh_from_db()
    assert maria.unread_count == 1
    assert [(push["title"], push["body"]) for push in get_sent("pushes")] == [("Μαρία Παπαδάκη", "Γ")]
    assert [event["clientId"] for event in events if event["type"] == "message.received"] == [str(maria.id)]


@pytest.mark.parametrize("sender", ["+306940000101", "306940000101", "00306940000101", "6940000101"])
def test_every_form_of_a_number_reaches_one_thread(post_sms, account, maria, sender):
    post_sms(sender=sender, recipient=account.business_number.removeprefix("+"))

    assert Message.objects.get().client == maria


def test_delayed_callback_keeps_the_time_of_arrival(post_sms):
    post_sms(timestamp=1_798_000_000)

    assert Message.objects.get().created_at.timestamp() == 1_798_000_000


def test_unknown_sender_gets_an_unnamed_thread(post_sms):
    post_sms(sender="447400123456")

    assert list(Client.objects.values_list("name", "phones")) == [("", ["+447400123456"])]


def test_named_sender_goes_to_the_hidden_number_thread(post_sms):
    post_sms(sender="CARRIER")

    message = Message.objects.get()
    assert (message.phone, message.client.is_hidden_number) == ("CARRIER", True)


def test_blocked_sender_is_stored_silently(api, account, post_sms):
    client = ClientFactory(account=account, phones=["+306940000101"], is_blocked=True)

    post_sms()

    client.refresh_from_db()
    assert (client.messages.count(), client.unread_count, get_sent("pushes")) == (1, 0, [])


def test_repeated_inbound_callback_is_stored_once(post_sms):
    provider_id = uuid.uuid4()

    responses = [post_sms(id=provider_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert Message.objects.count() == 1


def test_repeated_inbound_callback_does_not_restore_a_deleted_client(api, post_sms, maria):
    provider_id = uuid.uuid4()
    post_sms(id=provider_id)
    api.delete(f"/clients/{maria.id}")

    post_sms(id=provider_id)

    assert not Client.objects.exists()


def test_malformed_text_keeps_what_is_readable(post_sms):
    post_sms("Γ\x00ε".encode("utf-16-be") + b"\xd8\x3d")

    assert Message.objects.get().body == "Γε\ufffd"


@pytest.mark.parametrize("options", [{"recipient": "+302109999999"}, {"content_type": "application/octet-stream"}])
def test_sms_that_cannot_be_shown_is_acknowledged(post_sms, options):
    assert post_sms(**options).status_code == 200
    assert not Message.objects.exists()


@pytest.mark.parametrize("authorization", ["", build_authorization("wrong"), build_authorization(""), "Basic é"])
def test_forged_callbacks_are_refused(kannel, post_sms, maria, authorization):
    message = MessageFactory(client=maria)
    kannel.credentials(HTTP_AUTHORIZATION=authorization)

    responses = [post_sms(), report_delivery(kannel, message.id, DELIVERED)]

    assert [response.status_code for response in responses] == [401, 401]
    assert list(Message.objects.values_list("status", flat=True)) == ["sent"]


@pytest.mark.parametrize(
    ("report_types", "expected"),
    [
        ([DELIVERED], ("delivered", None)),
        ([UNDELIVERED], ("failed", "undeliverable")),
        ([REJECTED], ("failed", "refused")),
        ([DELIVERED, UNDELIVERED], ("delivered", None)),
        ([UNDELIVERED, DELIVERED], ("delivered", None)),
        ([DELIVERED, 8], ("delivered", None)),
    ],
)
def test_reports_only_move_the_status_forward(kannel, maria, report_types, expected):
    message = MessageFactory(client=maria)

    for report_type in report_types:
        report_delivery(kannel, message.id, report_type)

    message.refresh_from_db()
    assert (message.status, message.failure_reason) == expected


def test_repeated_failure_report_sends_one_push(api, kannel, maria):
    message = MessageFactory(client=maria)

    for _ in range(2):
        report_delivery(kannel, message.id, UNDELIVERED)

    assert len(get_sent("pushes")) == 1


def test_report_for_a_deleted_message_is_acknowledged(kannel):
    assert report_delivery(kannel, uuid.uuid4(), DELIVERED).status_code == 200


def test_report_with_a_malformed_id_names_the_parameter(kannel):
    response = report_delivery(kannel, "7", DELIVERED)

    assert (response.status_code, list(response.json())) == (400, ["id"])
