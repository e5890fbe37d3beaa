from datetime import UTC, datetime, timedelta

import pytest

from oriste.appointments.tests.factories import AppointmentFactory
from oriste.calls.tests.factories import CallFactory
from oriste.client_requests.services import create_request
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.responses import get_error_code
from oriste.messaging.models import Message
from oriste.messaging.tests.factories import MessageFactory, ScheduledMessageFactory
from oriste.notes.tests.factories import NoteFactory
from oriste.quotes.tests.factories import create_draft_quote, create_sent_quote
from oriste.timeline import views

START = datetime(2027, 1, 11, 8, tzinfo=UTC)


def add_minutes(minute_count):
    return START + timedelta(minutes=minute_count)


@pytest.fixture
def client(account):
    return ClientFactory(account=account, name="Μαρία Παπαδάκη")


@pytest.fixture
def post_suggestion_request(api, client, model_servers):
    model_servers.complete = lambda data: {"text": "Έρχομαι αύριο."}
    return lambda: api.post(f"/clients/{client.id}/reply-suggestion")


@pytest.fixture
def get_item_lines(post_suggestion_request, model_servers):
    def suggest_and_get_item_lines():
        post_suggestion_request()
        return model_servers.prompt_data[0].splitlines()[2:]

    return suggest_and_get_item_lines


def test_suggestion_is_returned_and_nothing_is_sent(post_suggestion_request):
    assert post_suggestion_request().json() == {"text": "Έρχομαι αύριο."}
    assert not Message.objects.exists()


def test_prompt_lists_every_kind_of_item_oldest_first(account, client, get_item_lines, time_machine):
    MessageFactory(client=client, created_at=add_minutes(6), direction="in", body="Πότε έρχεστε;")
    CallFactory(client=client, started_at=add_minutes(0), summary="Στάζει η βρύση.")
    time_machine.move_to(add_minutes(2))
    create_sent_quote(account, client=client)
    time_machine.move_to(add_minutes(3))
    create_request(account_id=account.id, client=client, kind="photo", channel="viber_share", message="Φωτογραφία")
    AppointmentFactory(client=client, created_at=add_minutes(4))
    ScheduledMessageFactory(client=client, created_at=add_minutes(5))

    lines = get_item_lines()

    assert lines[0] == "Mon 2027-01-11 10:00 Call by the client, answered. Στάζει η βρύση."
    assert [line.split()[3] for line in lines[1:-1]] == ["Quote", "Link", "Appointment", "Message"]
    assert lines[-1] == "Mon 2027-01-11 10:06 Message from the client: Πότε έρχεστε;"


def test_prompt_holds_only_the_last_20_items(client, get_item_lines):
    for index in range(15):
        MessageFactory(client=client, created_at=add_minutes(2 * index), body=str(2 * index))
        CallFactory(client=client, started_at=add_minutes(2 * index + 1), summary=str(2 * index + 1))

    assert [int(line.split()[-1]) for line in get_item_lines()] == list(range(10, 30))


def test_prompt_holds_no_job_note(client, get_item_lines):
    NoteFactory(client=client)

    assert get_item_lines() == []


def test_prompt_holds_no_draft_quote(account, client, get_item_lines):
    create_draft_quote(account, client=client)

    assert get_item_lines() == []


def test_prompt_omits_the_note_of_an_appointment(client, get_item_lines):
    AppointmentFactory(client=client, note="Κακοπληρωτής")

    [line] = get_item_lines()

    assert "Κακοπληρωτής" not in line


def test_prompt_holds_nothing_of_another_client(account, get_item_lines):
    MessageFactory(client__account=account)

    assert get_item_lines() == []


def test_long_items_are_cut_to_fit_the_input_limit_and_short_ones_stay_whole(
    client, post_suggestion_request, model_servers, settings
):
    settings.LANGUAGE_MODEL_INPUT_LIMIT = 2000
    CallFactory.create_batch(19, client=client, started_at=START, summary="α" * 600)
    MessageFactory(client=client, created_at=add_minutes(1), body="Πότε έρχεστε;")

    post_suggestion_request()

    [data] = model_servers.prompt_data
    assert len(data) <= 2000
    assert data.count("Call by the client") == 19
    assert data.endswith("Πότε έρχεστε;")


@pytest.mark.parametrize("reply", [None, {}, {"text": " "}, {"text": "α" * 613}])
def test_model_failure_or_unusable_text_gets_503(api, post_suggestion_request, model_servers, reply):
    model_servers.complete = lambda data: reply
    api.raise_request_exception = False

    response = post_suggestion_request()

    assert (response.status_code, get_error_code(response)) == (503, "suggestion_unavailable")


def test_request_beyond_the_hourly_limit_gets_429(post_suggestion_request, monkeypatch):
    monkeypatch.setattr(views, "HOURLY_SUGGESTION_LIMIT", 2)

    assert [post_suggestion_request().status_code for _ in range(3)] == [200, 200, 429]


def test_another_accounts_client_is_not_found(api):
    assert api.post(f"/clients/{ClientFactory().id}/reply-suggestion").status_code == 404
