from datetime import timedelta

import pytest
from django.utils import timezone

from dev.outbox import get_sent
from dev.switches import set_switch
from oriste.core.tests.concurrency import run_concurrently
from oriste.messaging.delivery import claim_message, send_message
from oriste.messaging.jobs import send_due_messages
from oriste.messaging.models import Message
from oriste.messaging.restore import fail_overdue_sends
from oriste.messaging.tests.factories import MessageFactory, ScheduledMessageFactory


def get_outcome(row):
    row.refresh_from_db()
    return row.status, row.failure_reason


def test_accepted_message_becomes_sent_and_publishes_its_status(maria, commit, events):
    set_switch("sms-unreported")
    message = MessageFactory(client=maria, queued=True)

    with commit():
        send_message(str(message.id))

    assert get_outcome(message) == ("sent", None)
    assert [event["recordId"] for event in events if event["type"] == "message.status"] == [str(message.id)]


def test_report_that_precedes_the_gateways_reply_is_kept(maria):
    message = MessageFactory(client=maria, queued=True)

    send_message(str(message.id))

    assert get_outcome(message) == ("delivered", None)


@pytest.mark.django_db(transaction=True)
def test_workers_with_one_queued_message_send_one_sms(maria):
    message = MessageFactory(client=maria, queued=True)

    run_concurrently(*[lambda: send_message(str(message.id))] * 6)

    assert len(get_sent("sms")) == 1


@pytest.mark.django_db(transaction=True)
def test_workers_with_one_due_scheduled_message_send_one_sms(maria):
    ScheduledMessageFactory(client=maria, due=True)

    run_concurrently(*[send_due_messages] * 6)

    assert (len(get_sent("sms")), Message.objects.count()) == (1, 1)


def test_message_queued_before_a_long_outage_fails_instead_of_leaving_late(maria, run_sweep):
    message = MessageFactory(client=maria, queued=True)

    run_sweep(minutes=61)

    assert (get_outcome(message), get_sent("sms")) == (("failed", "overdue"), [])


def test_message_whose_job_was_lost_is_sent_by_the_sweep(maria, run_sweep):
    MessageFactory(client=maria, queued=True)

    run_sweep(seconds=5)

    assert len(get_sent("sms")) == 1


def test_refused_message_is_retried_after_a_delay(maria, run_sweep):
    set_switch("sms-refused")
    MessageFactory(client=maria, queued=True)
    run_sweep()
    set_switch("sms-refused", on=False)

    run_sweep(seconds=5)
    early_count = len(get_sent("sms"))
    run_sweep(seconds=6)

    assert (early_count, len(get_sent("sms"))) == (0, 1)


def test_unknown_outcome_fails_without_a_second_attempt(api, maria, run_sweep):
    set_switch("sms-timeout")
    message = MessageFactory(client=maria, queued=True)

    run_sweep()
    run_sweep(hours=1)

    assert get_outcome(message) == ("failed", "outcome_unknown")
    assert len(get_sent("sms")) == 1
    assert [push["title"] for push in get_sent("pushes")] == ["Ίσως δεν στάλθηκε SMS · Μαρία Παπαδάκη"]


def test_claim_of_a_dead_worker_fails_without_a_second_attempt(maria, run_sweep):
    message = MessageFactory(client=maria, queued=True)
    claim_message(message.id)

    run_sweep(minutes=3)

    assert get_outcome(message) == ("failed", "outcome_unknown")
    assert get_sent("sms") == []


def test_recent_claim_is_left_to_its_worker(maria, run_sweep):
    message = MessageFactory(client=maria, queued=True)
    claim_message(message.id)

    run_sweep(seconds=30)

    assert get_outcome(message) == ("queued", None)


def test_retry_never_leaves_after_not_after(maria, run_sweep):
    set_switch("sms-refused")
    message = MessageFactory(client=maria, queued=True, not_after=timezone.now() + timedelta(seconds=8))
    run_sweep()
    set_switch("sms-refused", on=False)

    run_sweep(seconds=11)

    assert get_outcome(message) == ("failed", "expired")
    assert get_sent("sms") == []


def test_message_of_a_deleted_client_is_not_sent(api, maria):
    message = MessageFactory(client=maria, queued=True)
    api.delete(f"/clients/{maria.id}")

    send_message(str(message.id))

    assert get_sent("sms") == []


def test_emoji_is_aligned_for_the_gateway_only(maria):
    message = MessageFactory(client=maria, queued=True, body="α" * 66 + "😀βββ")

    send_message(str(message.id))

    assert get_sent("sms")[0]["body"] == "α" * 66 + " 😀βββ"
    assert Message.objects.get().body == "α" * 66 + "😀βββ"


def test_restore_fails_what_may_have_left(maria, run_sweep):
    overdue_rows = [MessageFactory(client=maria, queued=True), ScheduledMessageFactory(client=maria, due=True)]

    failed_count = fail_overdue_sends()
    run_sweep()

    assert failed_count == 2
    assert [get_outcome(row) for row in overdue_rows] == [("failed", "outcome_unknown")] * 2
    assert get_sent("sms") == []


def test_restore_keeps_future_scheduled_messages(maria):
    scheduled_message = ScheduledMessageFactory(client=maria)

    fail_overdue_sends()

    assert get_outcome(scheduled_message) == ("pending", None)
