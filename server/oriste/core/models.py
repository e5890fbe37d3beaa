import uuid
from collections.abc import Collection, Iterable
from typing import Any, Self, TypeVar

from django.conf import settings
from django.db import models
from django.utils import timezone

from oriste.core.write_context import AccountWrite, claim_version, current_write, get_current_write

Row = TypeVar("Row", bound="SyncedModel")


class SyncedQuerySet(models.QuerySet[Row]):
    def update(self, **values: Any) -> int:
        write = get_current_write()
        own_rows = self.filter(account_id=write.account_id)
        row_count = models.QuerySet.update(own_rows, **values, version=write.next_version)
        if row_count:
            write.changed_models.add(self.model)
        return row_count

    def bulk_create(self, objs: Iterable[Row], *args: Any, **kwargs: Any) -> list[Row]:
        rows = list(objs)
        for row in rows:
            row.version = claim_version(row.account_id, self.model)
        return super().bulk_create(rows, *args, **kwargs)


class SyncedModel(models.Model):
    """A row of one account that phones keep a copy of. Write it inside `account_transaction`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False)
    version = models.BigIntegerField(editable=False)
    created_at = models.DateTimeField(default=timezone.now)

    account_id: uuid.UUID

    objects = SyncedQuerySet.as_manager()

    # Not a column: set by record_merge() and copied to the tombstone.
    merged_into: uuid.UUID | None = None
    # Not a column: the account transaction that was open when the row was read.
    read_in: AccountWrite | None = None

    class Meta:
        """A subclass with its own Meta must extend this one and keep its `indexes`."""

        abstract = True
        # Django applies on_delete=SET_NULL through the base manager, and that update must be stamped too.
        base_manager_name = "objects"
        indexes = [models.Index(fields=["account", "version"])]

    def save(self, **options: Any) -> None:
        self.version = claim_version(self.account_id, type(self))
        if options.get("update_fields") is not None:
            options["update_fields"] = [*options["update_fields"], "version"]
        # Without force_update, saving a stale instance would insert a deleted row again.
        super().save(**{"force_update": not self._state.adding, **options})

    @classmethod
    def from_db(cls, db: str | None, field_names: Collection[str], values: Collection[Any], **options: Any) -> Self:
        row = super().from_db(db, field_names, values, **options)
        row.read_in = current_write.get()
        return row

    @property
    def may_be_stale(self) -> bool:
        """False if the open account transaction read this instance and has changed no row of its model."""
        write = get_current_write(self.account_id)
        return self.read_in is not write or type(self) in write.changed_models


class SyncCounter(models.Model):
    """The latest version of an account. Its row lock serializes the account's writes."""

    account = models.OneToOneField(
        settings.AUTH_USER_MODEL, models.CASCADE, primary_key=True, related_name="sync_counter"
    )
    version = models.BigIntegerField(default=0)
    epoch = models.UUIDField(default=uuid.uuid4)
    # Maps each recent version to the labels of the models that it changed. Any version may be missing.
    labels_by_version = models.JSONField(db_default={})


class Tombstone(models.Model):
    account = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False)
    collection = models.CharField(max_length=40)
    record_id = models.UUIDField(db_index=True)
    merged_into = models.UUIDField(null=True)
    version = models.BigIntegerField()

    class Meta:
        indexes = [models.Index(fields=["account", "version"])]


class IdempotencyRecord(models.Model):
    account = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False)
    key = models.UUIDField()
    version = models.BigIntegerField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account", "key"], name="unique_idempotency_key")]


class PendingFileDeletion(models.Model):
    """A stored file that no row refers to: its row has been deleted, or has not been committed yet."""

    name = models.CharField(max_length=255, db_index=True)
    due_at = models.DateTimeField(default=timezone.now, db_index=True)


class RateLimitWindow(models.Model):
    key_digest = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
