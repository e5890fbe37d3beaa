import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.outbox import get_sent
from dev.switches import set_switch
from oriste.accounts.models import Account
from oriste.clients.tests.factories import ClientFactory
from oriste.core.errors import RuleError
from oriste.core.tests.concurrency import run_concurrently
from oriste.core.tests.responses import get_error_code
from oriste.messaging.delivery import claim_message, record_refusal
from oriste.messaging.jobs import send_due_messages
from oriste.messaging.models import Message, ScheduledMessage
from oriste.messaging.scheduling import cancel_reminders, cancel_scheduled_message
from oriste.messaging.tests.factories import MessageFactory, ScheduledMessageFactory


def format_future_time(**lead_time):
    return (timezone.now() + timedelta(**lead_time)).isoformat()


def post_scheduled_message(api, client, **lead_time):
    values = {"clientId": str(client.id), "body": "Υπενθύμιση.", "sendAt": format_future_time(**lead_time)}
    return api.post("/scheduled-messages", values)


def get_outcome():
    return ScheduledMessage.objects.values_list("status", "failure_reason").get()


def create_claimed_message(client, **values):
    message = MessageFactory(client=client, queued=True)
    claim_message(message.id)
    return ScheduledMessageFactory(client=client, due=True, message=message, **values)


@pytest.mark.parametrize("lead_time", [{"minutes": 5, "seconds": 5}, {"days": 365}])
def test_time_in_range_is_accepted(api, maria, lead_time):
    assert post_scheduled_message(api, maria, **lead_time).json()["status"] == "pending"


@pytest.mark.parametrize(
    ("lead_time", "expected_code"),
    [({"minutes": 4}, "send_at_too_soon"), ({"days": -1}, "send_at_too_soon"), ({"days": 367}, "send_at_too_late")],
)
def test_time_out_of_range_is_refused_on_its_field(api, maria, lead_time, expected_code):
    [error] = post_scheduled_message(api, maria, **lead_time).json()["errors"]

    assert (error["code"], error["attr"]) == (expected_code, "sendAt")


def test_client_without_a_mobile_is_refused(api, account):
    client = ClientFactory(account=account, phones=["+302100000101"])

    assert get_error_code(post_scheduled_message(api, client, hours=1)) == "no_mobile"


def test_message_leaves_when_due_and_not_before(api, maria, run_sweep):
    post_scheduled_message(api, maria, hours=1)

    run_sweep(minutes=59)
    early_sms = get_sent("sms")
    run_sweep(minutes=1)

    assert (early_sms, get_sent("sms")) == ([], [{"to": "+306940000101", "body": "Υπενθύμιση."}])
    assert get_outcome() == ("sent", None)


def test_refused_message_is_retried_twice_then_fails_with_a_push(api, maria, run_sweep):
    set_switch("sms-refused")
    ScheduledMessageFactory(client=maria, due=True)

    for _ in range(5):
        run_sweep(minutes=1)

    assert Message.objects.get().attempt_count == 3
    assert get_outcome() == ("failed", "refused")
    assert [push["title"] for push in get_sent("pushes")] == ["Δεν παραδόθηκε SMS · Μαρία Παπαδάκη"]


def test_message_fails_with_a_push_when_the_mobile_was_removed(api, maria, run_sweep):
    ScheduledMessageFactory(client=maria, due=True)
    api.patch(f"/clients/{maria.id}", {"phones": []})

    run_sweep()

    assert (get_outcome(), len(get_sent("pushes"))) == (("failed", "no_mobile"), 1)


def test_reminder_never_leaves_after_its_visit_started(maria, run_sweep):
    ScheduledMessageFactory(client=maria, not_after=timezone.now() + timedelta(hours=2))

    run_sweep(hours=3)

    assert (get_outcome(), get_sent("sms")) == (("failed", "expired"), [])


def test_suspended_account_sends_nothing(run_sweep):
    ScheduledMessageFactory(client__account__is_active=False, due=True)

    run_sweep()

    assert get_sent("sms") == []


def test_message_that_fell_due_during_a_suspension_fails_on_reactivation(api, account, maria, run_sweep):
    ScheduledMessageFactory(client=maria, due=True)
    Account.objects.filter(id=account.id).update(is_active=False)
    run_sweep(days=3)

    Account.objects.filter(id=account.id).update(is_active=True)
    run_sweep()

    assert (get_outcome(), get_sent("sms"), len(get_sent("pushes"))) == (("failed", "overdue"), [], 1)


def test_service_reminder_is_marked_as_one(api, maria):
    values = {
        "clientId": maria.id,
        "body": "Σέρβις.",
        "sendAt": format_future_time(days=180),
        "isServiceReminder": True,
    }

    assert api.post("/scheduled-messages", values).json()["isServiceReminder"] is True


@pytest.mark.parametrize(
    ("body", "expected_body"),
    [
        ("Υδραυλικά Νικολάου: Σέρβις.", "Υδραυλικά Νικολάου & Υιός: Σέρβις."),
        ("Ρωτήστε στα Υδραυλικά Νικολάου.", "Ρωτήστε στα Υδραυλικά Νικολάου."),
        ("Υδραυλικά Νικολάου: ".ljust(612, "α"), "Υδραυλικά Νικολάου: ".ljust(612, "α")),
    ],
    ids=["prefix", "elsewhere", "at the length limit"],
)
def test_renaming_the_business_replaces_only_a_prefix_that_fits(api, maria, body, expected_body):
    ScheduledMessageFactory(client=maria, body=body)

    api.patch("/account", {"businessName": "Υδραυλικά Νικολάου & Υιός"})

    assert ScheduledMessage.objects.get().body == expected_body


def test_edited_message_leaves_once_at_the_new_time(api, maria, run_sweep):
    url = f"/scheduled-messages/{ScheduledMessageFactory(client=maria).id}"
    api.patch(url, {"body": "Νέο κείμενο.", "sendAt": format_future_time(hours=3)})

    run_sweep(hours=2)
    early_sms = get_sent("sms")
    run_sweep(hours=1)

    assert (early_sms, [sms["body"] for sms in get_sent("sms")]) == ([], ["Νέο κείμενο."])


def test_text_can_be_edited_in_the_last_five_minutes(api, maria):
    scheduled_message = ScheduledMessageFactory(client=maria, send_at=timezone.now() + timedelta(minutes=1))

    assert api.patch(f"/scheduled-messages/{scheduled_message.id}", {"body": "Νέο."}).json()["body"] == "Νέο."


def test_reminder_cannot_be_moved_past_its_visit(api, maria):
    reminder = ScheduledMessageFactory(client=maria, not_after=timezone.now() + timedelta(hours=2))

    response = api.patch(f"/scheduled-messages/{reminder.id}", {"sendAt": format_future_time(hours=3)})

    assert get_error_code(response) == "send_at_after_visit"


def test_client_cannot_be_changed(api, account, maria):
    url = f"/scheduled-messages/{ScheduledMessageFactory(client=maria).id}"

    assert get_error_code(api.patch(url, {"clientId": str(ClientFactory(account=account).id)})) == "read_only"


def test_message_that_failed_before_queueing_can_be_rescheduled(api, maria):
    failed = ScheduledMessageFactory(client=maria, due=True, status="failed", failure_reason="daily_cap_reached")

    api.patch(f"/scheduled-messages/{failed.id}", {"sendAt": format_future_time(days=1)})

    assert get_outcome() == ("pending", None)


def test_resend_of_a_failed_scheduled_message_marks_it_sent(api, maria):
    message = MessageFactory(client=maria, status="failed")
    ScheduledMessageFactory(client=maria, status="failed", failure_reason="refused", message=message)

    api.post(f"/messages/{message.id}/resend")

    assert get_outcome() == ("sent", None)


def test_cancelled_message_never_leaves(api, maria, run_sweep):
    api.post(f"/scheduled-messages/{ScheduledMessageFactory(client=maria).id}/cancel")

    run_sweep(hours=2)

    assert (get_outcome(), get_sent("sms")) == (("cancelled", None), [])


def test_cancel_stops_a_message_that_waits_for_a_retry(api, maria, run_sweep):
    scheduled_message = create_claimed_message(maria)
    record_refusal(scheduled_message.message_id)

    api.post(f"/scheduled-messages/{scheduled_message.id}/cancel")
    run_sweep(minutes=1)

    assert (get_outcome(), get_sent("sms"), Message.objects.count()) == (("cancelled", None), [], 0)


def test_edit_and_cancel_are_refused_once_a_worker_has_the_message(api, maria):
    url = f"/scheduled-messages/{create_claimed_message(maria).id}"

    responses = [api.patch(url, {"body": "Νέο."}), api.post(f"{url}/cancel")]

    assert [get_error_code(response) for response in responses] == ["not_pending", "not_pending"]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("_attempt", range(3))
def test_cancel_that_races_with_the_send_reports_the_true_result(maria, _attempt):
    scheduled_message = ScheduledMessageFactory(client=maria, due=True)

    def cancel_message():
        try:
            return cancel_scheduled_message(scheduled_message=scheduled_message).status
        except RuleError as error:
            return error.code

    cancel_result, _ = run_concurrently(cancel_message, send_due_messages)

    result = (cancel_result, get_outcome()[0], len(get_sent("sms")))
    assert result in [("cancelled", "cancelled", 0), ("not_pending", "sent", 1)]


def test_cancelling_reminders_leaves_other_appointments_alone(account, maria):
    cancelled, kept = (ScheduledMessageFactory(client=maria, appointment_id=uuid.uuid4()) for _ in range(2))

    cancel_reminders(account_id=account.id, appointment_id=cancelled.appointment_id)

    assert ScheduledMessage.objects.get(status="pending") == kept


def test_cancelling_reminders_ignores_those_of_another_account(account):
    # An account may reuse the ID of another account's deleted appointment, whose reminders remain.
    reminder = create_claimed_message(ClientFactory(phones=["+306940000101"]), appointment_id=uuid.uuid4())

    cancel_reminders(account_id=account.id, appointment_id=reminder.appointment_id)

    assert Message.objects.get().not_after is None


def test_cancelling_reminders_dismisses_one_that_failed(account, maria):
    reminder = ScheduledMessageFactory(client=maria, appointment_id=uuid.uuid4(), status="failed")

    cancel_reminders(account_id=account.id, appointment_id=reminder.appointment_id)

    assert get_outcome() == ("cancelled", None)


def test_reminder_cancelled_during_a_refused_attempt_is_not_retried(account, maria, run_sweep):
    reminder = create_claimed_message(maria, appointment_id=uuid.uuid4())

    cancel_reminders(account_id=account.id, appointment_id=reminder.appointment_id)
    record_refusal(reminder.message_id)
    run_sweep(minutes=1)

    assert get_sent("sms") == []
