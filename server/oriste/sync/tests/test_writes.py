import uuid

import pytest
from django.db import DatabaseError

from oriste.accounts.tests.factories import create_api_client
from oriste.clients.models import Client
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.concurrency import run_concurrently, write_after_authentication
from oriste.core.tests.responses import get_error_code
from oriste.core.transactions import account_transaction, lock_row
from oriste.tasks.models import Task


def post_task(api, key, **fields):
    return api.post("/tasks", {"title": "Παράγγειλε σιφόνι"} | fields, HTTP_IDEMPOTENCY_KEY=str(key))


def test_write_reports_the_version_that_a_pull_reaches(api):
    version = post_task(api, uuid.uuid4())["X-Sync-Version"]

    assert int(version) == api.get("/sync").json()["version"]


def test_replayed_write_is_applied_once_and_reports_the_same_version(api):
    key = uuid.uuid4()
    first = post_task(api, key)

    replay = post_task(api, key)

    assert (replay.status_code, replay["X-Sync-Version"]) == (204, first["X-Sync-Version"])
    assert Task.objects.count() == 1


def test_replay_of_a_write_that_changed_no_synced_row_reports_the_current_version(api, account):
    key, path = str(uuid.uuid4()), f"/devices/{create_api_client(account).device.id}"
    api.delete(path, HTTP_IDEMPOTENCY_KEY=key)

    replay = api.delete(path, HTTP_IDEMPOTENCY_KEY=key)

    assert int(replay["X-Sync-Version"]) == api.get("/sync").json()["version"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_replays_are_applied_once(api):
    key = uuid.uuid4()

    run_concurrently(*[lambda: post_task(api, key)] * 4)

    assert Task.objects.count() == 1


def test_refused_write_can_be_retried_with_its_key(api):
    key = uuid.uuid4()
    post_task(api, key, clientId=str(uuid.uuid4()))

    assert post_task(api, key).status_code == 201


def test_malformed_key_is_refused(api):
    assert get_error_code(post_task(api, "not-a-uuid")) == "invalid_idempotency_key"


def test_deleted_id_cannot_be_created_again(api):
    task_id = post_task(api, uuid.uuid4()).json()["id"]
    api.delete(f"/tasks/{task_id}")

    assert post_task(api, uuid.uuid4(), id=task_id).status_code == 404


def test_queued_write_follows_a_merged_client(api, account):
    unnamed_client = ClientFactory(account=account, name="", phones=["+306940000101"])
    client_id = api.post("/clients", {"name": "Μαρία", "phones": ["+306940000101"]}).json()["id"]

    assert post_task(api, uuid.uuid4(), clientId=unnamed_client.id).json()["clientId"] == client_id


def test_write_outside_the_account_transaction_is_an_error(account):
    with pytest.raises(RuntimeError, match="inside account_transaction"):
        Client.objects.create(account=account, name="Μαρία")


def test_write_to_another_account_is_an_error(account):
    other_client = ClientFactory()

    with pytest.raises(RuntimeError, match="differs from the open transaction"), account_transaction(account.id):
        other_client.save()


def test_row_read_before_the_lock_is_read_again(api, account):
    client = ClientFactory(account=account)
    api.patch(f"/clients/{client.id}", {"notes": "2ος όροφος"})

    with lock_row(client):
        assert client.notes == "2ος όροφος"


def test_stale_instance_does_not_bring_a_deleted_row_back(api, account):
    client = ClientFactory(account=account)
    api.delete(f"/clients/{client.id}")

    with pytest.raises(DatabaseError, match="Forced update"), account_transaction(account.id):
        client.save()


def test_write_sees_an_account_change_that_follows_its_authentication(api, account, monkeypatch):
    write_after_authentication(monkeypatch, account, lambda: account.save_changes(business_name="Νέα επωνυμία"))

    assert api.patch("/account", {"trade": "other"}).json()["businessName"] == "Νέα επωνυμία"
