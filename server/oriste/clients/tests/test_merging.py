from uuid import uuid4

import pytest
from django.utils import timezone

from oriste.clients.activity import record_activity
from oriste.clients.models import ActivityKind, Client
from oriste.clients.services import find_client_by_phone
from oriste.clients.tests.factories import ClientFactory
from oriste.core.models import Tombstone
from oriste.notes.tests.factories import NoteFactory
from oriste.tasks.models import Task
from oriste.tasks.services import open_callback_task
from oriste.tasks.tests.factories import TaskFactory

PHONE = "+306970000142"


@pytest.fixture
def unnamed_client(account):
    return ClientFactory(account=account, name="", phones=[PHONE])


def save_named_client(api, **fields):
    return api.post("/clients", {"name": "Νίκος", "phones": [PHONE], **fields}).json()


def test_saved_client_takes_over_the_number(api, account, unnamed_client):
    saved_client = save_named_client(api)

    assert str(find_client_by_phone(account, PHONE).id) == saved_client["id"]
    assert Client.objects.filter(account=account).count() == 1


def test_related_rows_move_with_a_new_version(api, unnamed_client):
    rows = [TaskFactory(client=unnamed_client), NoteFactory(client=unnamed_client)]

    saved_client = Client.objects.get(id=save_named_client(api)["id"])

    for row in rows:
        row.refresh_from_db()
        assert (row.client, row.version) == (saved_client, saved_client.version)


def test_tombstone_points_to_the_saved_client(api, unnamed_client):
    saved_client = save_named_client(api)

    assert str(Tombstone.objects.get(record_id=unnamed_client.id).merged_into) == saved_client["id"]


def test_inbox_state_moves_to_the_saved_client(api, unnamed_client):
    record_activity(
        unnamed_client, kind=ActivityKind.MISSED_CALL, item_id=uuid4(), occurred_at=timezone.now(), is_unread=True
    )

    saved_client = save_named_client(api)

    assert saved_client["previewKind"] == "missed_call"
    assert saved_client["unreadCount"] == 1
    assert saved_client["hasMissedCall"] is True


def test_threads_merge_although_their_items_share_an_id(api, account, unnamed_client):
    named_client, item_id = ClientFactory(account=account), str(uuid4())
    api.post("/notes", {"id": item_id, "clientId": unnamed_client.id, "text": "Ισόγειο"})
    api.post(
        "/requests",
        {
            "id": item_id,
            "clientId": named_client.id,
            "kind": "photo",
            "message": "Φωτογραφία:",
            "channel": "viber_share",
        },
    )

    response = api.patch(f"/clients/{named_client.id}", {"phones": [PHONE]})

    assert (response.status_code, response.json()["previewKind"]) == (200, "photo_request")


def test_text_typed_in_both_clients_is_kept(api, account):
    ClientFactory(account=account, name="", phones=[PHONE], notes="Ισόγειο", message_draft="Έρχομαι")

    saved_client = save_named_client(api, notes="Σκύλος")

    assert (saved_client["notes"], saved_client["messageDraft"]) == ("Σκύλος\nΙσόγειο", "Έρχομαι")


def test_importing_a_blocked_number_keeps_it_blocked(api, account):
    ClientFactory(account=account, name="", phones=[PHONE], is_blocked=True)

    assert save_named_client(api)["isBlocked"] is True


def test_adding_the_number_to_a_client_leaves_one_open_callback(api, account, unnamed_client):
    client = ClientFactory(account=account)
    for caller in (client, unnamed_client):
        open_callback_task(caller, call_id=uuid4(), missed_at=timezone.now())

    api.patch(f"/clients/{client.id}", {"phones": [*client.phones, PHONE]})

    assert list(Task.objects.filter(account=account).values_list("client", "missed_count")) == [(client.id, 2)]
