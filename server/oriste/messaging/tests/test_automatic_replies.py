from datetime import date, datetime, timedelta

import pytest

from dev.outbox import get_sent
from oriste.accounts.tests.factories import AccountFactory
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.concurrency import run_concurrently
from oriste.messaging.automatic_replies import send_automatic_reply

SATURDAY_MORNING = datetime.fromisoformat("2027-01-16T10:00+02:00")
MONDAY_MORNING = datetime.fromisoformat("2027-01-18T10:00+02:00")


@pytest.fixture
def reply_to_call(commit):
    def send_reply(client, called_at=SATURDAY_MORNING, phone=None):
        with commit():
            return send_automatic_reply(client=client, phone=phone or client.phones[0], called_at=called_at)

    return send_reply


def test_reply_names_the_business(reply_to_call, maria):
    outcome = reply_to_call(maria)

    assert outcome == "sent"
    assert get_sent("sms") == [
        {"to": "+306940000101", "body": f"Υδραυλικά Νικολάου: {maria.account.out_of_hours_reply}"}
    ]


@pytest.mark.parametrize(("offset_hours", "expected"), [(1, "already_sent"), (-1, "already_sent"), (12, "sent")])
def test_a_number_gets_one_reply_per_12_hours(reply_to_call, maria, offset_hours, expected):
    reply_to_call(maria)

    assert reply_to_call(maria, SATURDAY_MORNING + timedelta(hours=offset_hours)) == expected


def test_each_number_of_a_client_gets_its_own_reply(reply_to_call, account):
    client = ClientFactory(account=account, phones=["+306940000101", "+306940000102"])

    for phone in client.phones:
        reply_to_call(client, phone=phone)

    assert [sms["to"] for sms in get_sent("sms")] == ["+306940000101", "+306940000102"]


def test_each_account_replies_to_the_same_number(reply_to_call, maria):
    reply_to_call(maria)

    assert reply_to_call(ClientFactory(phones=maria.phones)) == "sent"


def test_deleting_the_client_does_not_reset_the_interval(reply_to_call, api, account, maria):
    reply_to_call(maria)
    api.delete(f"/clients/{maria.id}")

    assert reply_to_call(ClientFactory(account=account, phones=["+306940000101"])) == "already_sent"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_calls_get_one_reply(maria):
    run_concurrently(*[lambda: send_automatic_reply(client=maria, phone="+306940000101", called_at=MONDAY_MORNING)] * 4)

    assert len(get_sent("sms")) == 1


@pytest.mark.parametrize(
    ("phone", "expected"), [("+302100000101", "no_mobile"), ("+61491570156", "country_not_allowed")]
)
def test_unreachable_caller_gets_no_reply_on_another_number(reply_to_call, account, phone, expected):
    client = ClientFactory(account=account, phones=[phone, "+306940000101"])

    assert reply_to_call(client) == expected
    assert get_sent("sms") == []


def test_refused_reply_does_not_start_the_interval(reply_to_call, maria, settings):
    settings.SMS_DAILY_SEGMENT_LIMIT = 0
    first_outcome = reply_to_call(maria)
    settings.SMS_DAILY_SEGMENT_LIMIT = 10

    assert (first_outcome, reply_to_call(maria)) == ("daily_cap_reached", "sent")


def test_reply_leaves_the_inbox_preview_to_the_call(reply_to_call, maria):
    reply_to_call(maria)

    maria.refresh_from_db()
    assert maria.preview_kind == ""


@pytest.mark.parametrize(
    ("called_at", "time_off_until", "expected_text"),
    [
        (SATURDAY_MORNING, None, "Κλειστά."),
        (MONDAY_MORNING, None, "Σε εργασία."),
        (MONDAY_MORNING, date(2027, 1, 20), "Άδεια ως 20/1."),
    ],
)
def test_reply_text_follows_the_hours_and_time_off(reply_to_call, called_at, time_off_until, expected_text):
    account = AccountFactory(
        out_of_hours_reply="Κλειστά.",
        missed_call_reply="Σε εργασία.",
        time_off_reply="Άδεια ως {date}.",
        time_off_until=time_off_until,
    )

    reply_to_call(ClientFactory(account=account), called_at)

    assert get_sent("sms")[0]["body"] == f"Υδραυλικά Νικολάου: {expected_text}"
