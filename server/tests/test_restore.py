"""Follows the restore steps of docs/deployment/README.md with the real pg_dump and pg_restore."""

import subprocess
import uuid

import pytest
from django.db import connection

from oriste.clients.tests.factories import ClientFactory
from oriste.messaging.models import Message
from oriste.messaging.tests.factories import MessageFactory
from oriste.sync.tests.phone_cache import PhoneCache
from tests.production import wait_until

pytestmark = pytest.mark.django_db(transaction=True)


def create_backup(installation):
    command = ["pg_dump", "--format", "custom", installation.environment["DATABASE_URL"]]
    return subprocess.run(command, check=True, capture_output=True).stdout


def restore_backup(installation, backup):
    connection.close()
    command = ["pg_restore", "--no-owner", "--clean", "--dbname", installation.environment["DATABASE_URL"]]
    subprocess.run(command, check=True, input=backup)
    installation.run_command("migrate").check_returncode()
    installation.run_command("finish_restore").check_returncode()


def get_client_names(rows):
    return {row["name"] for (collection, _), row in rows.items() if collection == "clients"}


def test_phone_that_was_ahead_of_the_backup_resyncs_and_sends_its_outbox(installation, api, account):
    ClientFactory(account=account, name="Στο αντίγραφο")
    backup = create_backup(installation)
    ClientFactory(account=account, name="Μετά το αντίγραφο")
    cache = PhoneCache(api)
    cache.pull_all()

    restore_backup(installation, backup)
    # This write brings the account back to the phone's version, so only the epoch reveals the restore.
    api.post("/clients", {"name": "Από το outbox"}, HTTP_IDEMPOTENCY_KEY=str(uuid.uuid4()))

    assert get_client_names(cache.pull_all()) == {"Στο αντίγραφο", "Από το outbox"}


def test_restored_system_sends_new_sms_and_repeats_no_queued_one(installation, gateways, api, account):
    client = ClientFactory(account=account)
    queued_message = MessageFactory(account=account, client=client, status="queued", next_attempt_at=client.created_at)
    restore_backup(installation, create_backup(installation))
    installation.start_redis()
    installation.start_worker()
    installation.start_scheduler()

    new_message = {"clientId": str(client.id), "channel": "sms", "body": "Νέο"}
    installation.start_web().request("POST", "/messages", token=api.token, json=new_message)

    wait_until(Message.objects.filter(body="Νέο", status="sent").exists)
    queued_message.refresh_from_db()
    assert (queued_message.status, gateways.get_sms_texts()) == ("failed", ["Νέο"])
