"""Kills real processes in the middle of their work. Timeouts are passed by backdating rows, never by waiting."""

import json
import time
import uuid
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from pathlib import Path

import httpx
import pytest
from django.db import connection, transaction
from django.utils import timezone
from redis import Redis
from websockets.sync.client import connect

from oriste.calls.models import Call
from oriste.calls.tests.audio_samples import build_wav
from oriste.clients.tests.factories import ClientFactory
from oriste.core.models import PendingFileDeletion
from oriste.core.tests.images import build_upload
from oriste.core.transactions import account_transaction
from oriste.messaging.models import Message
from oriste.notes.models import NotePhoto
from oriste.notes.tests.factories import NoteFactory
from oriste.sync.tests.phone_cache import PhoneCache
from tests.production import kill_process, wait_until

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def redis(installation, gateways):
    return installation.start_redis()


@pytest.fixture
def post_sms(api, account):
    client_id = str(ClientFactory(account=account).id)

    def post(web, body="Έρχομαι", key=None):
        message = {"clientId": client_id, "channel": "sms", "body": body}
        headers = {"Idempotency-Key": str(key or uuid.uuid4())}
        return web.request("POST", "/messages", token=api.token, json=message, headers=headers)

    return post


@pytest.fixture
def call_upload(installation, account):
    """The options of the request with which the uploader reports an answered call and its audio."""
    now = int(time.time())
    fields = {
        "provider_id": "1800000000.1",
        "direction": "in",
        "from_number": "+306940000101",
        "to_number": account.business_number,
        "dial_status": "ANSWER",
        "started_at": now - 30,
        "answered_at": now - 20,
        "ended_at": now,
    }
    files = {name: build_wav((20, 400)).getvalue() for name in ("caller_audio", "callee_audio")}
    return {"data": fields, "files": files, "auth": ("asterisk", installation.environment["ASTERISK_CALLBACK_SECRET"])}


def post_call(web, call_upload):
    web.request("POST", "/callbacks/calls/ended", **call_upload).raise_for_status()


def wait_for_row(model, **values):
    return wait_until(model.objects.filter(**values).first)


def backdate_rows(account, model, field_name):
    with account_transaction(account.id):
        model.objects.update(**{field_name: timezone.now() - timedelta(hours=1)})


def enqueue_periodic_job(installation, module, name):
    installation.run_command("shell", "--command", f"from {module} import {name}; {name}.delay()").check_returncode()


def has_blocked_query():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone()


def kill_web_at_table(web, table_name, send_request):
    """Kills `web` while the request waits, part of the way through its transaction, for a lock on `table_name`."""
    with ThreadPoolExecutor() as executor, transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {table_name}")
        reply = executor.submit(send_request)
        wait_until(has_blocked_query)
        kill_process(web.process)
        assert isinstance(reply.exception(), httpx.TransportError)


@contextmanager
def open_socket(web, api):
    with connect(f"ws://127.0.0.1:{web.port}/ws", open_timeout=60) as websocket:
        websocket.send(json.dumps({"token": api.token}))
        websocket.recv(60)
        yield websocket


def wait_for_version(websocket, version):
    while json.loads(websocket.recv(60))["version"] < version:
        pass


def test_worker_killed_during_a_send_fails_the_sms_visibly_and_never_repeats_it(
    installation, gateways, account, post_sms
):
    gateways.stalled_names.add("KANNEL_URL")
    worker = installation.start_worker()
    post_sms(installation.start_web())
    wait_until(gateways.get_sms_texts)

    kill_process(worker)
    gateways.stalled_names.clear()
    backdate_rows(account, Message, "claimed_at")
    installation.start_worker()
    installation.start_scheduler()

    assert wait_for_row(Message, status="failed").failure_reason == "outcome_unknown"
    assert gateways.get_sms_texts() == ["Έρχομαι"]


def test_sms_written_while_redis_is_down_is_sent_once_after_it_returns(installation, gateways, redis, post_sms):
    installation.start_worker()
    installation.start_scheduler()
    web = installation.start_web()
    post_sms(web, "Πριν")
    wait_for_row(Message, status="sent")

    kill_process(redis)
    assert post_sms(web, "Μετά").status_code == 201
    installation.start_redis()

    wait_for_row(Message, body="Μετά", status="sent")
    assert gateways.get_sms_texts() == ["Πριν", "Μετά"]


def test_send_retried_after_the_web_process_died_goes_out_once(installation, gateways, post_sms):
    installation.start_worker()
    web, key = installation.start_web(), uuid.uuid4()

    kill_web_at_table(web, "messaging_message", lambda: post_sms(web, key=key))
    post_sms(installation.start_web(), key=key)

    wait_for_row(Message, status="sent")
    assert (Message.objects.count(), gateways.get_sms_texts()) == (1, ["Έρχομαι"])


def test_summary_whose_worker_was_killed_is_finished_by_another(installation, gateways, account, call_upload):
    gateways.stalled_names.add("TRANSCRIPTION_URL")
    worker = installation.start_worker()
    post_call(installation.start_web(), call_upload)
    wait_until(lambda: gateways.bodies["TRANSCRIPTION_URL"])

    kill_process(worker)
    gateways.stalled_names.clear()
    backdate_rows(account, Call, "processing_due_at")
    installation.start_worker()
    enqueue_periodic_job(installation, "oriste.calls.summary_jobs", "recover_overdue_calls")

    assert wait_for_row(Call, summary_state="done").recording


def test_summary_whose_job_was_lost_with_redis_is_finished(installation, redis, account, call_upload):
    post_call(installation.start_web(), call_upload)

    kill_process(redis)
    installation.start_redis()
    backdate_rows(account, Call, "processing_due_at")
    installation.start_worker()
    enqueue_periodic_job(installation, "oriste.calls.summary_jobs", "recover_overdue_calls")

    assert wait_for_row(Call, summary_state="done").recording


def test_upload_retried_after_the_web_process_died_stores_one_call(installation, call_upload):
    installation.start_worker()
    web = installation.start_web()

    kill_web_at_table(web, "calls_call", lambda: post_call(web, call_upload))
    post_call(installation.start_web(), call_upload)

    assert wait_for_row(Call, summary_state="done") == Call.objects.get()


def test_photo_upload_retried_after_the_web_process_died_leaves_only_its_own_files(installation, api, account):
    installation.start_worker()
    web, media_root = installation.start_web(), Path(installation.environment["MEDIA_ROOT"])
    path = f"/notes/{NoteFactory(client__account=account).id}/photos/{uuid.uuid4()}"

    def put_photo(web):
        return web.request("PUT", path, token=api.token, files={"photo": build_upload()})

    kill_web_at_table(web, "notes_notephoto", lambda: put_photo(web))
    put_photo(installation.start_web())
    assert PendingFileDeletion.objects.update(due_at=timezone.now()) == 2
    enqueue_periodic_job(installation, "oriste.core.jobs", "delete_due_files")
    wait_until(lambda: not PendingFileDeletion.objects.exists())

    photo = NotePhoto.objects.get()
    assert set(media_root.rglob("*.jpg")) == {media_root / photo.image.name, media_root / photo.thumbnail.name}


def test_pull_retried_after_the_web_process_died_misses_nothing(installation, api, account):
    cache = PhoneCache(api)
    cache.pull_all()
    client_ids = {str(client.id) for client in ClientFactory.create_batch(3, account=account)}
    web = installation.start_web()

    def pull_page(web):
        return web.request("GET", "/sync", token=api.token, params={"cursor": cache.cursor}).json()

    kill_web_at_table(web, "clients_client", lambda: pull_page(web))

    assert {row["id"] for row in pull_page(installation.start_web())["clients"]} == client_ids


def test_open_socket_gets_events_again_after_redis_restarts(installation, redis, api, post_sms):
    web = installation.start_web()
    with open_socket(web, api) as websocket:
        kill_process(redis)
        installation.start_redis()
        wait_until(lambda: Redis(port=installation.redis_port).pubsub_channels("*account*"))

        version = int(post_sms(web).headers["X-Sync-Version"])

        assert json.loads(websocket.recv(60))["version"] == version


def test_phones_converge_with_two_web_processes_and_two_workers(installation, gateways, api, post_sms):
    for _ in range(2):
        installation.start_worker()
    installation.start_scheduler()
    webs = [installation.start_web() for _ in range(2)]
    texts = [f"Μήνυμα {index:02}" for index in range(20)]

    with open_socket(webs[0], api) as first_socket, open_socket(webs[1], api) as second_socket:
        with ThreadPoolExecutor(4) as executor:
            list(executor.map(post_sms, webs * 10, texts))
        wait_until(lambda: Message.objects.filter(status="sent").count() == len(texts))
        pages = [web.request("GET", "/sync", token=api.token).json() for web in webs]
        for websocket in (first_socket, second_socket):
            wait_for_version(websocket, pages[0]["version"])

    assert pages[0] == pages[1]
    assert sorted(gateways.get_sms_texts()) == texts
