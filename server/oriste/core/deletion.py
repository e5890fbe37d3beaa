"""What a deleted row leaves behind: a tombstone for the phones, and its files queued for removal."""

from typing import Any

from django.conf import settings
from django.db import models

from oriste.core.collections import get_collection_name
from oriste.core.jobs import delete_pending_file, enqueue_job
from oriste.core.models import PendingFileDeletion, SyncedModel, Tombstone
from oriste.core.write_context import claim_version


def record_tombstone(sender: type[SyncedModel], instance: SyncedModel, origin: Any, **kwargs: Any) -> None:
    collection = get_collection_name(sender)
    is_account_deletion = isinstance(origin, models.Model) and origin._meta.label == settings.AUTH_USER_MODEL
    if collection and not is_account_deletion:
        Tombstone.objects.create(
            account_id=instance.account_id,
            collection=collection,
            record_id=instance.id,
            merged_into=instance.merged_into,
            version=claim_version(instance.account_id),
        )


def queue_files_of_deleted_row(instance: models.Model, **kwargs: Any) -> None:
    for field in instance._meta.fields:
        if isinstance(field, models.FileField) and (file := getattr(instance, field.name)):
            queue_file_deletion(file.name)


def queue_file_deletion(name: str) -> None:
    """Removes `name` from storage once the current transaction commits."""
    enqueue_job(delete_pending_file, PendingFileDeletion.objects.create(name=name).pk)
