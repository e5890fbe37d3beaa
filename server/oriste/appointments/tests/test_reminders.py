from datetime import datetime

import pytest

from dev.outbox import get_sent
from oriste.accounts.models import Account
from oriste.appointments.reminders import get_reminder_text, get_reminder_time
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.shared_cases import load_shared_cases
from oriste.messaging.jobs import send_due_messages
from oriste.messaging.models import ScheduledMessage

TUESDAY_10 = "2027-01-12T10:00+02:00"
THURSDAY_12 = "2027-01-14T12:00+02:00"


@pytest.fixture(autouse=True)
def start_on_sunday(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-10T09:00+02:00"))


@pytest.fixture
def book_visit(api, account):
    def book_appointment(*, phone="+306940000101", **fields):
        client = ClientFactory(account=account, phones=[phone])
        defaults = {"clientId": client.id, "startAt": TUESDAY_10, "durationMin": 60, "reminderOffsetMin": 1440}
        return api.post("/appointments", defaults | fields).json()

    return book_appointment


@pytest.fixture
def get_sms_sent_by(time_machine, commit):
    def run_scheduler(timestamp):
        time_machine.move_to(datetime.fromisoformat(timestamp))
        with commit():
            send_due_messages()
        return [sms["body"] for sms in get_sent("sms")]

    return run_scheduler


def get_pending_times(api):
    return [row["sendAt"] for row in api.get("/sync").json()["scheduledMessages"] if row["status"] == "pending"]


@pytest.mark.parametrize("case", load_shared_cases("appointment-reminders"), ids=lambda case: case["name"])
def test_reminder_matches_the_apps_preview(case):
    account = Account(business_name=case["businessName"], timezone=case["timezone"])
    start_at = datetime.fromisoformat(case["startAt"])

    assert get_reminder_time(account, start_at, case["offsetMin"]) == datetime.fromisoformat(case["sendAt"])
    assert get_reminder_text(account, start_at) == case["body"]


def test_booking_schedules_the_reminder(api, book_visit):
    book_visit()

    assert get_pending_times(api) == ["2027-01-11T08:00:00.000Z"]


def test_booking_without_an_offset_schedules_nothing(api, book_visit):
    book_visit(reminderOffsetMin=None)

    assert get_pending_times(api) == []


def test_moved_visit_gets_one_reminder_that_names_the_new_day(api, book_visit, get_sms_sent_by):
    api.patch(f"/appointments/{book_visit()['id']}", {"startAt": THURSDAY_12})

    assert get_sms_sent_by("2027-01-11T10:01+02:00") == []
    assert get_sms_sent_by("2027-01-13T12:00+02:00") == [
        "Υδραυλικά Νικολάου: Υπενθύμιση για το ραντεβού μας την Πέμπτη 14/1 στις 12:00."
    ]


@pytest.mark.parametrize("change", [{"status": "done"}, {"status": "cancelled"}, {"reminderOffsetMin": None}])
def test_closing_the_visit_or_its_toggle_cancels_the_reminder(api, book_visit, change):
    api.patch(f"/appointments/{book_visit()['id']}", change)

    assert get_pending_times(api) == []


def test_deleting_the_visit_cancels_the_reminder(api, book_visit):
    api.delete(f"/appointments/{book_visit()['id']}")

    assert get_pending_times(api) == []


def test_editing_the_note_just_before_the_reminder_keeps_it(api, book_visit, time_machine):
    visit = book_visit()
    time_machine.move_to(datetime.fromisoformat("2027-01-11T09:58+02:00"))

    api.patch(f"/appointments/{visit['id']}", {"note": "Θερμοσίφωνας"})

    assert get_pending_times(api) == ["2027-01-11T08:00:00.000Z"]


def test_visit_that_syncs_after_its_reminder_time_is_saved_without_a_reminder(api, book_visit, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-11T15:00+02:00"))

    visit = book_visit()

    assert (visit["status"], visit["reminderRefusal"]) == ("scheduled", "too_late")
    assert get_pending_times(api) == []


def test_choosing_one_hour_clears_the_refusal(api, book_visit):
    visit = book_visit(startAt="2027-01-11T09:03+02:00")

    assert api.patch(f"/appointments/{visit['id']}", {"reminderOffsetMin": 60}).json()["reminderRefusal"] is None


def test_landline_client_gets_the_visit_and_the_reason_for_no_reminder(book_visit):
    assert book_visit(phone="+302101234567")["reminderRefusal"] == "no_mobile"


def test_reminder_is_never_sent_after_its_visit_has_started(book_visit, get_sms_sent_by):
    book_visit()

    assert get_sms_sent_by("2027-01-12T10:01+02:00") == []


def test_adding_a_mobile_schedules_the_refused_reminder(api, book_visit):
    visit = book_visit(phone="+302101234567")

    api.patch(f"/clients/{visit['clientId']}", {"phones": ["+302101234567", "+306940000101"]})

    assert api.get(f"/appointments/{visit['id']}").json()["reminderRefusal"] is None
    assert get_pending_times(api) == ["2027-01-11T08:00:00.000Z"]


def test_reminder_goes_to_the_clients_new_number(api, book_visit, get_sms_sent_by):
    api.patch(f"/clients/{book_visit()['clientId']}", {"phones": ["+306940000102"]})

    get_sms_sent_by("2027-01-11T10:00+02:00")

    assert [sms["to"] for sms in get_sent("sms")] == ["+306940000102"]


def test_reminder_names_the_renamed_business(api, book_visit, get_sms_sent_by):
    book_visit()

    api.patch("/account", {"businessName": "Νικολάου & Υιός"})

    assert get_sms_sent_by("2027-01-11T10:00+02:00") == [
        "Νικολάου & Υιός: Υπενθύμιση για το ραντεβού μας την Τρίτη 12/1 στις 10:00."
    ]


def test_reminder_names_the_time_in_the_new_zone(api, book_visit, get_sms_sent_by):
    book_visit()

    api.patch("/account", {"timezone": "Europe/Berlin"})

    assert get_sms_sent_by("2027-01-11T10:00+02:00") == [
        "Υδραυλικά Νικολάου: Υπενθύμιση για το ραντεβού μας την Τρίτη 12/1 στις 09:00."
    ]


def test_cancelled_reminder_does_not_come_back_when_the_visit_moves(api, book_visit):
    visit = book_visit()
    api.post(f"/scheduled-messages/{ScheduledMessage.objects.get().id}/cancel")

    moved_visit = api.patch(f"/appointments/{visit['id']}", {"startAt": THURSDAY_12}).json()

    assert moved_visit["reminderOffsetMin"] is None
    assert get_pending_times(api) == []


def test_cancelling_a_replaced_reminder_keeps_the_current_one_on(api, book_visit):
    visit = book_visit()
    replaced_reminder = ScheduledMessage.objects.get()
    api.patch(f"/appointments/{visit['id']}", {"startAt": THURSDAY_12})

    api.post(f"/scheduled-messages/{replaced_reminder.id}/cancel")

    assert api.get(f"/appointments/{visit['id']}").json()["reminderOffsetMin"] == 1440


def test_reminder_delayed_by_an_outage_still_leaves_before_its_visit(book_visit, get_sms_sent_by):
    book_visit()

    assert len(get_sms_sent_by("2027-01-11T18:00+02:00")) == 1
