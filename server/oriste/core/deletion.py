"""What a deleted row leaves behind: a tombstone for the phones, and its files queued for removal."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from dataclasses import dataclass, field
from typing import Any

from django.apps import apps
from django.db import models

from oriste.core.collections import find_collection
from oriste.core.jobs import delete_due_files, enqueue_job
from oriste.core.models import PendingFileDeletion, SyncedModel, Tombstone
from oriste.core.write_context import claim_version


@dataclass
class DeletionBatch:
    tombstones: list[Tombstone] = field(default_factory=list)
    file_names: list[str] = field(default_factory=list)
    is_account_deletion: bool = False


current_batch: ContextVar[DeletionBatch | None] = ContextVar("current_batch", default=None)


@contextmanager
def batch_deletion() -> Iterator[DeletionBatch]:
    """Wrap one `delete()` in it to insert the tombstones and file deletions of its whole cascade in two queries."""
    if batch := current_batch.get():
        yield batch
        return

    batch = DeletionBatch()
    context_token = current_batch.set(batch)
    try:
        yield batch
    finally:
        current_batch.reset(context_token)
    Tombstone.objects.bulk_create(batch.tombstones)
    if batch.file_names:
        queue_file_deletion(*batch.file_names)


def delete_account_with_rows(account: models.Model) -> None:
    """Deletes `account` and its rows, which leave no tombstones.

    A cascade from the account would read every column of a thread item twice, also through its client. Here each
    model goes before those that it refers to, and only the columns that the signal handlers need are read.
    """
    with batch_deletion() as batch:
        batch.is_account_deletion = True
        for model in reversed(apps.get_models()):
            if issubclass(model, SyncedModel):
                model.objects.filter(account_id=account.pk).only("id", *get_file_field_names(model)).delete()
        account.delete()


def get_file_field_names(model: type[models.Model]) -> list[str]:
    return [item.name for item in model._meta.fields if isinstance(item, models.FileField)]


def record_tombstone(sender: type[SyncedModel], instance: SyncedModel, **kwargs: Any) -> None:
    batch = current_batch.get()
    if batch and batch.is_account_deletion:
        return
    if collection := find_collection(sender):
        tombstone = Tombstone(
            account_id=instance.account_id,
            collection=collection.name,
            record_id=instance.id,
            merged_into=instance.merged_into,
            version=claim_version(instance.account_id, Tombstone),
        )
        with batch_deletion() as batch:
            batch.tombstones.append(tombstone)


def queue_files_of_deleted_row(instance: models.Model, **kwargs: Any) -> None:
    files = [getattr(instance, name) for name in get_file_field_names(type(instance))]
    with batch_deletion() as batch:
        batch.file_names += [file.name for file in files if file]


def queue_file_deletion(*names: str) -> None:
    """Removes `names` from storage once the current transaction commits."""
    PendingFileDeletion.objects.bulk_create(PendingFileDeletion(name=name) for name in names)
    enqueue_job(delete_due_files)
