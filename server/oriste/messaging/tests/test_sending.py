import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.outbox import get_sent
from dev.switches import set_switch
from oriste.accounts.tests.factories import AccountFactory, create_api_client
from oriste.clients.activity import record_activity
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.responses import get_error_code
from oriste.messaging.models import Message
from oriste.messaging.tests.factories import MessageFactory


def post_message(api, client, body="Έρχομαι.", **values):
    return api.post("/messages", {"clientId": str(client.id), "body": body, **values})


def test_sms_reaches_the_clients_mobile(api, maria):
    response = post_message(api, maria)

    assert (response.status_code, response.json()["status"]) == (201, "queued")
    assert get_sent("sms") == [{"to": "+306940000101", "body": "Έρχομαι."}]


def test_sms_becomes_the_inbox_preview(api, maria):
    post_message(api, maria)

    maria.refresh_from_db()
    assert (maria.preview_kind, maria.preview_text) == ("outgoing_message", "Έρχομαι.")


def test_sms_goes_to_the_mobile_last_used(api, account):
    client = ClientFactory(account=account, phones=["+302100000101", "+306940000101", "+306940000102"])
    record_activity(
        client, kind="incoming_call", item_id=uuid.uuid4(), occurred_at=timezone.now(), phone="+306940000102"
    )

    post_message(api, client)

    assert get_sent("sms")[0]["to"] == "+306940000102"


def test_repeated_request_with_one_idempotency_key_sends_one_sms(api, maria):
    headers = {"Idempotency-Key": str(uuid.uuid4())}

    for _ in range(2):
        api.post("/messages", {"clientId": str(maria.id), "body": "Έρχομαι."}, headers=headers)

    assert len(get_sent("sms")) == 1


@pytest.mark.parametrize(
    ("phones", "expected_code"),
    [([], "no_mobile"), (["+302100000101"], "no_mobile"), (["+61491570156"], "country_not_allowed")],
)
def test_unreachable_client_is_refused_with_the_reason(api, account, phones, expected_code):
    response = post_message(api, ClientFactory(account=account, phones=phones))

    assert get_error_code(response) == expected_code
    assert not Message.objects.exists()


def test_612_characters_are_accepted(api, maria):
    post_message(api, maria, "α" * 612)

    assert get_sent("sms")[0]["body"] == "α" * 612


@pytest.mark.parametrize("body", ["α" * 613, "α" * 611 + "😀"])
def test_longer_text_is_refused(api, maria, body):
    assert get_error_code(post_message(api, maria, body)) == "message_too_long"


def test_blank_text_is_refused(api, maria):
    assert get_error_code(post_message(api, maria, " \n")) == "blank"


def test_account_without_a_number_cannot_send():
    account = AccountFactory(line=None)

    response = post_message(create_api_client(account), ClientFactory(account=account))

    assert get_error_code(response) == "no_business_number"


def test_client_of_another_account_cannot_be_messaged(api):
    assert get_error_code(post_message(api, ClientFactory())) == "does_not_exist"


def test_daily_cap_counts_segments(api, maria, settings):
    settings.SMS_DAILY_SEGMENT_LIMIT = 3
    post_message(api, maria, "α" * 71)

    assert get_error_code(post_message(api, maria, "α" * 71)) == "daily_cap_reached"
    assert post_message(api, maria, "α").status_code == 201


def test_daily_cap_resets_at_local_midnight(api, maria, settings, time_machine):
    settings.SMS_DAILY_SEGMENT_LIMIT = 1
    time_machine.move_to(timezone.localtime(timezone=maria.account.zone).replace(hour=23, minute=58))
    post_message(api, maria)

    time_machine.shift(timedelta(minutes=3))

    assert post_message(api, maria).status_code == 201


def test_deleting_a_client_does_not_reset_the_daily_cap(api, account, maria, settings):
    settings.SMS_DAILY_SEGMENT_LIMIT = 1
    post_message(api, maria)
    api.delete(f"/clients/{maria.id}")

    assert get_error_code(post_message(api, ClientFactory(account=account))) == "daily_cap_reached"


def test_viber_share_is_recorded_without_an_sms(api, account):
    client = ClientFactory(account=account, phones=["+302100000101"])

    message = post_message(api, client, "α" * 700, channel="viber_share").json()

    assert (message["channel"], message["status"]) == ("viber_share", "sent")
    assert get_sent("sms") == []


def test_resend_replaces_the_failed_message(api, maria):
    failed_message = MessageFactory(client=maria, status="failed", failure_reason="undeliverable")

    replacement = api.post(f"/messages/{failed_message.id}/resend").json()

    assert [str(message.id) for message in Message.objects.all()] == [replacement["id"]]
    assert get_sent("sms") == [{"to": "+306940000101", "body": failed_message.body}]


def test_resend_from_two_phones_sends_one_sms(api, account, maria):
    failed_message = MessageFactory(client=maria, status="failed")

    for phone_api in (api, create_api_client(account)):
        phone_api.post(f"/messages/{failed_message.id}/resend")

    assert len(get_sent("sms")) == 1


def test_resend_uses_a_corrected_number(api, maria):
    failed_message = MessageFactory(client=maria, status="failed", phone="+306940000999")

    api.post(f"/messages/{failed_message.id}/resend")

    assert get_sent("sms")[0]["to"] == "+306940000101"


def test_delivered_message_cannot_be_resent(api, maria):
    message = MessageFactory(client=maria, status="delivered")

    assert get_error_code(api.post(f"/messages/{message.id}/resend")) == "not_failed"


def test_reminder_cannot_be_resent_after_its_visit_started(api, maria):
    message = MessageFactory(client=maria, status="failed", not_after=timezone.now())

    assert get_error_code(api.post(f"/messages/{message.id}/resend")) == "expired"


def test_failed_sms_marks_the_inbox_preview(api, maria):
    set_switch("sms-undeliverable")

    post_message(api, maria)

    maria.refresh_from_db()
    assert maria.preview_kind == "failed_message"
