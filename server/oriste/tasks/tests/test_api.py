from uuid import uuid4

import pytest

from oriste.clients.tests.factories import ClientFactory
from oriste.core.models import Tombstone
from oriste.tasks.models import Task
from oriste.tasks.services import complete_follow_up_task, create_follow_up_task
from oriste.tasks.tests.factories import TaskFactory


def get_errors(response):
    return [(error["attr"], error["code"]) for error in response.json()["errors"]]


@pytest.fixture
def next_step(account):
    client = ClientFactory(account=account)
    return {"kind": "next_step", "clientId": client.id, "title": "Στείλε τιμή", "sourceCallId": uuid4(), "stepIndex": 0}


def test_manual_task_needs_only_a_title(api):
    task = api.post("/tasks", {"title": "Πάρε τεφλόν"}).json()

    assert (task["kind"], task["clientId"], task["done"]) == ("manual", None, False)


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        ({"title": " "}, ("title", "required")),
        ({"kind": "callback"}, ("clientId", "required")),
        ({"kind": "next_step", "title": "Στείλε τιμή"}, ("sourceCallId", "required")),
        ({"kind": "follow_up", "title": "Ρώτα"}, ("kind", "invalid_choice")),
    ],
)
def test_incomplete_task_is_refused_with_the_field(api, body, expected_error):
    assert get_errors(api.post("/tasks", body)) == [expected_error]


def test_client_of_another_account_is_refused(api):
    response = api.post("/tasks", {"title": "Ρώτα", "clientId": ClientFactory().id})

    assert get_errors(response) == [("clientId", "does_not_exist")]


def test_kind_cannot_be_changed(api, account):
    response = api.patch(f"/tasks/{TaskFactory(account=account).id}", {"kind": "follow_up"})

    assert get_errors(response) == [("kind", "read_only")]


def test_checking_off_records_the_completion_time(api, account):
    assert api.patch(f"/tasks/{TaskFactory(account=account).id}", {"done": True}).json()["completedAt"] is not None


def test_undoing_clears_the_completion_time(api, account):
    task = TaskFactory(account=account, done=True)

    assert api.patch(f"/tasks/{task.id}", {"done": False}).json()["completedAt"] is None


def test_same_step_added_twice_gives_one_task(api, next_step):
    first_id = api.post("/tasks", next_step).json()["id"]

    api.post("/tasks", next_step)

    assert Tombstone.objects.get(record_id=first_id).merged_into == Task.objects.get().id


def test_same_step_added_again_keeps_the_edits_of_the_first(api, next_step):
    first_id = api.post("/tasks", next_step).json()["id"]
    api.patch(f"/tasks/{first_id}", {"title": "Στείλε τιμή για 80 λίτρα", "done": True})

    task = api.post("/tasks", next_step).json()

    assert (task["title"], task["done"]) == ("Στείλε τιμή για 80 λίτρα", True)


def test_quote_gets_one_follow_up(account):
    client, quote_id = ClientFactory(account=account), uuid4()

    tasks = [create_follow_up_task(client, quote_id=quote_id, title="Ρώτα", message_draft="Γεια") for _ in range(2)]

    assert tasks[0] == tasks[1]


def test_decision_completes_the_follow_up(account):
    client, quote_id = ClientFactory(account=account), uuid4()
    create_follow_up_task(client, quote_id=quote_id, title="Ρώτα", message_draft="Γεια")

    complete_follow_up_task(account.id, quote_id=quote_id)

    assert client.tasks.get().done
