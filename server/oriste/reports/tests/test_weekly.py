from datetime import datetime

import pytest

from dev.outbox import get_sent
from oriste.accounts.tests.factories import AccountFactory, create_api_client
from oriste.appointments.tests.factories import AppointmentFactory
from oriste.calls.tests.factories import CallFactory
from oriste.clients.tests.factories import ClientFactory
from oriste.quotes.tests.factories import create_sent_quote
from oriste.reports.jobs import enqueue_weekly_pushes
from oriste.tasks.tests.factories import TaskFactory


def parse_local_time(local_time):
    return datetime.fromisoformat(f"2027-01-{local_time}+02:00")


@pytest.fixture(autouse=True)
def start_before_the_week(time_machine):
    time_machine.move_to(parse_local_time("01T12:00"))


@pytest.fixture
def maria(account):
    return ClientFactory(account=account)


@pytest.fixture
def run_push_job(time_machine, commit):
    def run_job(local_time):
        time_machine.move_to(parse_local_time(local_time))
        with commit():
            enqueue_weekly_pushes()
        return [push["data"]["path"] for push in get_sent("pushes")]

    return run_job


def get_report(api):
    return api.get("/reports/weekly", {"week": "2027-01-07"}).json()


def test_week_runs_from_monday_to_sunday_in_the_accounts_zone(api, maria):
    for local_time in ["03T23:59", "04T00:00", "10T23:59", "11T00:00"]:
        CallFactory(client=maria, started_at=parse_local_time(local_time))

    report = get_report(api)

    assert [day["callCount"] for day in report["days"]] == [1, 0, 0, 0, 0, 0, 1]
    assert (report["weekStart"], report["previousTotals"]["callCount"]) == ("2027-01-04", 1)


def test_unanswered_outgoing_call_is_not_counted_as_missed(api, maria):
    CallFactory(client=maria, started_at=parse_local_time("05T10:00"), status="missed")
    CallFactory(client=maria, started_at=parse_local_time("05T11:00"), status="failed", direction="out")

    totals = get_report(api)["totals"]

    assert (totals["callCount"], totals["missedCallCount"]) == (2, 1)


def test_blocked_number_is_not_counted(api, account):
    blocked_client = ClientFactory(account=account, is_blocked=True, created_at=parse_local_time("05T10:00"))
    CallFactory(client=blocked_client, started_at=parse_local_time("05T10:00"))

    assert set(get_report(api)["totals"].values()) == {0}


def test_accepted_value_is_gross_by_acceptance_date(api, account, time_machine):
    earlier_quote = create_sent_quote(account)
    time_machine.move_to(parse_local_time("05T10:00"))
    api.post(f"/quotes/{earlier_quote.id}/decision", {"status": "accepted"})
    api.post(f"/quotes/{create_sent_quote(account).id}/decision", {"status": "declined"})

    totals = get_report(api)["totals"]

    assert (totals["sentQuoteCount"], totals["acceptedQuoteCount"]) == (1, 1)
    assert totals["acceptedGrossCents"] == 6200


def test_cancelled_appointment_is_not_counted(api, maria):
    for status in ["scheduled", "done", "cancelled"]:
        AppointmentFactory(client=maria, start_at=parse_local_time("06T10:00"), status=status)

    assert get_report(api)["totals"]["appointmentCount"] == 2


def test_only_completed_callbacks_are_counted(api, account, maria):
    TaskFactory(account=account, client=maria, kind="callback", done=True, completed_at=parse_local_time("06T10:00"))
    TaskFactory(account=account, client=maria, kind="callback")
    TaskFactory(account=account, done=True, completed_at=parse_local_time("06T10:00"))

    assert get_report(api)["totals"]["callbackCount"] == 1


def test_only_clients_created_in_the_week_are_new(api, account, maria):
    ClientFactory(account=account, created_at=parse_local_time("06T10:00"))

    assert get_report(api)["totals"]["newClientCount"] == 1


def test_imported_contacts_are_not_new_clients(api, time_machine):
    time_machine.move_to(parse_local_time("06T10:00"))
    rows = [{"name": "Μαρία", "phones": ["6940000101"]}, {"name": "Νίκος", "phones": ["6940000102"]}]

    assert api.post("/clients/batch", {"rows": rows}).status_code == 204

    assert get_report(api)["totals"]["newClientCount"] == 0


def test_caller_who_is_named_later_stays_new_in_the_week_of_the_call(api, account, time_machine):
    caller = ClientFactory(account=account, name="")
    time_machine.move_to(parse_local_time("06T10:00"))

    api.post("/clients", {"name": "Μαρία", "phones": caller.phones})

    report = get_report(api)
    assert (report["previousTotals"]["newClientCount"], report["totals"]["newClientCount"]) == (1, 0)


def test_push_goes_out_once_on_monday_at_8_and_opens_the_week_before(api, run_push_job):
    assert run_push_job("04T07:59") == []
    assert run_push_job("04T08:00") == ["/weekly-summary?week=2026-12-28"]
    assert len(run_push_job("04T08:01")) == 1


def test_push_follows_the_accounts_zone(run_push_job):
    create_api_client(AccountFactory(timezone="Europe/London"))

    assert run_push_job("04T09:59") == []
    assert len(run_push_job("04T10:00")) == 1
