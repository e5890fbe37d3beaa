import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection
from django.test.utils import CaptureQueriesContext

from oriste.calls.tests.factories import CallFactory
from oriste.clients.tests.factories import ClientFactory
from oriste.core.deletion import queue_file_deletion
from oriste.core.jobs import FILE_BATCH_SIZE, delete_due_files


def save_files(count):
    return [default_storage.save(f"{index}.m4a", ContentFile(b"audio")) for index in range(count)]


def count_inserts_of_deletion(api, account, *, call_count):
    client = ClientFactory(account=account)
    for name in save_files(call_count):
        CallFactory(account=account, client=client, recording=name)
    with CaptureQueriesContext(connection) as queries:
        api.delete(f"/clients/{client.id}")
    return sum(query["sql"].startswith("INSERT") for query in queries)


def test_insert_count_of_a_deletion_does_not_grow_with_the_thread(api, account):
    assert count_inserts_of_deletion(api, account, call_count=5) == count_inserts_of_deletion(
        api, account, call_count=1
    )


def test_files_beyond_one_batch_are_deleted(commit):
    names = save_files(FILE_BATCH_SIZE + 1)

    with commit():
        queue_file_deletion(*names)

    assert not any(default_storage.exists(name) for name in names)


def test_file_that_storage_refuses_does_not_block_the_others():
    refused_name = default_storage.save("nonempty/photo.jpg", ContentFile(b"photo")).removesuffix("/photo.jpg")
    [name] = save_files(1)
    queue_file_deletion(refused_name, name)
    with pytest.raises(OSError, match="not empty"):
        delete_due_files()

    delete_due_files()

    assert not default_storage.exists(name)
