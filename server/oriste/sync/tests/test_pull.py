import random
import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from oriste.accounts.tests.factories import create_api_client
from oriste.clients.models import Client
from oriste.clients.tests.factories import ClientFactory
from oriste.core.models import SyncCounter
from oriste.core.tests.concurrency import run_concurrently, write_after_authentication
from oriste.core.transactions import LABELLED_VERSION_COUNT, account_transaction
from oriste.quotes.tests.factories import create_draft_quote
from oriste.sync.tests.phone_cache import PhoneCache
from oriste.tasks.tests.factories import TaskFactory


@pytest.fixture
def cache(api):
    synced_cache = PhoneCache(api)
    synced_cache.pull_all()
    return synced_cache


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("oriste.sync.pages.PAGE_ROW_COUNT", 3)


def test_first_pull_holds_only_the_accounts_own_rows(api, account):
    client = ClientFactory(account=account)
    ClientFactory()

    assert set(PhoneCache(api).pull_all()) == {("accounts", str(account.id)), ("clients", str(client.id))}


def test_pull_returns_only_rows_changed_after_the_cursor(api, account):
    changed_client, _ = ClientFactory.create_batch(2, account=account)
    cache = PhoneCache(api)
    cache.pull_all()
    api.patch(f"/clients/{changed_client.id}", {"notes": "2ος όροφος"})

    assert [row["id"] for row in cache.pull_page()["clients"]] == [str(changed_client.id)]


def test_pull_with_nothing_new_takes_one_query(cache, django_assert_num_queries):
    with django_assert_num_queries(1):
        cache.pull_page()


def test_pull_of_one_version_reads_only_the_changed_collection(api, cache):
    api.post("/tasks", {"title": "Κλήση"})

    with CaptureQueriesContext(connection) as queries:
        cache.pull_page()

    assert not any("clients_client" in query["sql"] for query in queries)


def test_pull_of_several_versions_holds_each_changed_collection(account, cache):
    client = ClientFactory(account=account)
    task = TaskFactory(account=account, client=client)

    page = cache.pull_page()

    assert [row["id"] for row in page["clients"] + page["tasks"]] == [str(client.id), str(task.id)]


def test_pull_holds_a_change_that_is_older_than_the_stored_labels(account, cache):
    client = ClientFactory(account=account)
    TaskFactory.create_batch(LABELLED_VERSION_COUNT, account=account, client=client)

    assert [row["id"] for row in cache.pull_page()["clients"]] == [str(client.id)]


def test_counter_keeps_the_labels_of_the_recent_versions_only(account):
    ClientFactory.create_batch(LABELLED_VERSION_COUNT + 1, account=account)

    assert len(SyncCounter.objects.get().labels_by_version) == LABELLED_VERSION_COUNT


def test_pull_during_an_edit_of_a_changed_row_reaches_the_version_of_that_edit(account, cache, monkeypatch):
    client = ClientFactory(account=account)
    write_after_authentication(monkeypatch, account, lambda: Client.objects.update(notes="2ος όροφος"))

    page = cache.pull_page()

    assert (page["clients"][0]["notes"], page["version"]) == ("2ος όροφος", client.version + 1)


def test_pull_during_the_deletion_of_a_changed_row_reaches_the_version_of_that_deletion(account, cache, monkeypatch):
    client = ClientFactory(account=account)
    write_after_authentication(monkeypatch, account, lambda: Client.objects.all().delete())

    page = cache.pull_page()

    assert (page["tombstones"][0]["id"], page["version"]) == (str(client.id), client.version + 1)


def test_tombstones_are_the_last_list_that_a_pull_reads(account, cache):
    ClientFactory(account=account)

    with CaptureQueriesContext(connection) as queries:
        cache.pull_page()

    assert "core_tombstone" in queries[-1]["sql"]


def test_pull_ignores_the_labels_of_an_earlier_version(account, cache):
    client = ClientFactory(account=account)
    SyncCounter.objects.update(labels_by_version={client.version - 1: ["tasks.Task"]})

    assert [row["id"] for row in cache.pull_page()["clients"]] == [str(client.id)]


def test_pull_of_one_version_holds_a_row_that_a_delete_set_to_null(api, account):
    original = create_draft_quote(account)
    revision = create_draft_quote(account, client=original.client, revision_of=original)
    cache = PhoneCache(api)
    cache.pull_all()

    api.delete(f"/quotes/{original.id}")

    assert [(row["id"], row["revisionOfId"]) for row in cache.pull_page()["quotes"]] == [(str(revision.id), None)]


def test_cascaded_delete_leaves_a_tombstone_for_each_row(api, account, cache):
    client = ClientFactory(account=account)
    task = TaskFactory(account=account, client=client)

    api.delete(f"/clients/{client.id}")

    assert {tombstone["id"] for tombstone in cache.pull_page()["tombstones"]} == {str(client.id), str(task.id)}


def test_page_ends_on_a_whole_version(account, cache, small_pages):
    with account_transaction(account.id):
        ClientFactory.create_batch(5, account=account)
        TaskFactory(account=account)
    ClientFactory(account=account)

    page = cache.pull_page()

    assert (len(page["clients"]), len(page["tasks"]), page["hasMore"]) == (5, 1, True)


def test_cursor_from_another_epoch_resets_the_cache(cache):
    SyncCounter.objects.update(epoch=uuid.uuid4())

    page = cache.pull_page()

    assert (page["reset"], len(page["accounts"])) == (True, 1)


def test_cursor_ahead_of_the_database_resets_the_cache(cache):
    cache.cursor += "0"

    assert cache.pull_page()["reset"]


def test_malformed_cursor_is_refused(api):
    assert api.get("/sync", {"cursor": "yesterday"}).json()["errors"][0]["attr"] == "cursor"


@pytest.mark.django_db(transaction=True)
def test_old_cache_plus_delta_equals_a_full_pull_under_concurrent_writes(account, cache, small_pages):
    finished_seeds = []

    def write_randomly(seed):
        api, generator, client_ids = create_api_client(account), random.Random(seed), []
        try:
            for index in range(40):
                if len(client_ids) < 2 or generator.random() < 0.4:
                    client_ids.append(api.post("/clients", {"name": f"Πελάτης {seed}.{index}"}).json()["id"])
                    api.post("/tasks", {"title": "Κλήση", "clientId": client_ids[-1]})
                elif generator.random() < 0.7:
                    api.patch(f"/clients/{generator.choice(client_ids)}", {"notes": str(index)})
                else:
                    api.delete(f"/clients/{client_ids.pop(0)}")
        finally:
            finished_seeds.append(seed)

    def pull_during_writes():
        while len(finished_seeds) < 4:
            cache.pull_page()

    run_concurrently(pull_during_writes, *[lambda seed=seed: write_randomly(seed) for seed in range(4)])

    assert Client.objects.count() > 20
    assert cache.pull_all() == PhoneCache(cache.api).pull_all()
