from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from oriste.clients.activity import record_activity
from oriste.clients.models import ActivityKind
from oriste.clients.services import get_or_create_client
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.concurrency import run_concurrently
from oriste.tasks.models import Task
from oriste.tasks.services import complete_callback_task, open_callback_task

NOON = datetime(2027, 1, 4, 12, tzinfo=UTC)
HOUR = timedelta(hours=1)


@pytest.fixture
def client(account):
    return ClientFactory(account=account)


def record_missed_call(client, missed_at=NOON):
    call_id = uuid4()
    record_activity(client, kind=ActivityKind.MISSED_CALL, item_id=call_id, occurred_at=missed_at)
    return open_callback_task(client, call_id=call_id, missed_at=missed_at)


def test_second_missed_call_counts_on_the_open_task(client):
    record_missed_call(client)
    record_missed_call(client, NOON + HOUR)

    assert list(client.tasks.values_list("missed_count", "last_missed_at")) == [(2, NOON + HOUR)]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_missed_calls_open_one_task(account):
    run_concurrently(*[lambda: record_missed_call(get_or_create_client(account, "+306940000101"))] * 4)

    assert Task.objects.get(account=account).missed_count == 4


def test_hidden_number_gets_no_task(account):
    assert record_missed_call(get_or_create_client(account, None)) is None


def test_later_call_completes_the_task_and_clears_the_flag(client):
    record_missed_call(client)

    complete_callback_task(client, contacted_at=NOON + HOUR)

    assert client.tasks.get().completed_at == NOON + HOUR
    assert not client.has_missed_call


def test_earlier_call_reported_late_leaves_the_task_open(client):
    record_missed_call(client)

    complete_callback_task(client, contacted_at=NOON - HOUR)

    assert not client.tasks.get().done


def test_missed_call_reported_after_its_callback_opens_no_task(client):
    complete_callback_task(client, contacted_at=NOON + HOUR)

    assert record_missed_call(client) is None


def test_missed_call_after_a_completed_task_opens_a_new_one(client):
    record_missed_call(client)
    complete_callback_task(client, contacted_at=NOON + HOUR)

    task = record_missed_call(client, NOON + 2 * HOUR)

    assert (task.missed_count, client.tasks.count()) == (1, 2)


def test_checking_off_the_task_clears_the_flag(api, client):
    api.patch(f"/tasks/{record_missed_call(client).id}", {"done": True})

    assert api.get(f"/clients/{client.id}").json()["hasMissedCall"] is False


def test_undoing_the_check_off_restores_the_flag(api, client):
    task = record_missed_call(client)
    api.patch(f"/tasks/{task.id}", {"done": True})

    api.patch(f"/tasks/{task.id}", {"done": False})

    assert api.get(f"/clients/{client.id}").json()["hasMissedCall"] is True


def test_reopening_a_task_beside_a_newer_one_leaves_one_open(api, client):
    task = record_missed_call(client)
    api.patch(f"/tasks/{task.id}", {"done": True})
    record_missed_call(client, NOON + HOUR)

    api.patch(f"/tasks/{task.id}", {"done": False})

    assert list(client.tasks.values_list("done", "missed_count")) == [(False, 2)]


def test_reminder_to_call_again_joins_the_open_task(api, client):
    record_missed_call(client)

    api.post("/tasks", {"kind": "callback", "clientId": client.id})

    assert client.tasks.get().missed_count == 1


def test_blocking_deletes_only_the_open_callback(api, client):
    completed_task = record_missed_call(client)
    complete_callback_task(client, contacted_at=NOON + HOUR)
    record_missed_call(client, NOON + 2 * HOUR)

    api.patch(f"/clients/{client.id}", {"isBlocked": True})

    assert list(client.tasks.all()) == [completed_task]


def test_blocking_a_number_deletes_the_callback_of_the_thread_that_it_merges(api, account):
    unnamed_client = ClientFactory(account=account, name="")
    record_missed_call(unnamed_client)

    api.post("/clients", {"phones": unnamed_client.phones, "isBlocked": True})

    assert not Task.objects.exists()
