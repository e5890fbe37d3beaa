from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound

from oriste.core.events import EventType, publish_event
from oriste.core.models import SyncCounter, SyncedModel, Tombstone
from oriste.core.write_context import AccountWrite, claim_version, current_write, get_current_write

LABELLED_VERSION_COUNT = 10

# Built once, because every write starts with this query.
LOCKED_COUNTERS = SyncCounter.objects.select_for_update().values_list("version", "labels_by_version")


class AccountDeleted(NotFound):
    default_detail = "The account has been deleted."


@contextmanager
def account_transaction(account_id: UUID) -> Iterator[AccountWrite]:
    """Opens the transaction in which every synced row of `account_id` is written.

    The counter's row lock makes versions commit in order, which timestamps and sequences do not. It also serializes
    every check-then-write rule of the account, so never call a provider inside the block.

    A nested call joins the open transaction without a savepoint. To catch an error that a nested call raises after
    it has written, wrap that call in `transaction.atomic()`.
    """
    if current_write.get():
        yield get_current_write(account_id)
        return

    with transaction.atomic():
        try:
            previous_version, labels_by_version = LOCKED_COUNTERS.get(account_id=account_id)
        except SyncCounter.DoesNotExist:
            raise AccountDeleted from None
        write = AccountWrite(account_id, previous_version)
        context_token = current_write.set(write)
        try:
            yield write
            if write.has_changes:
                update_counter(write, labels_by_version)
                publish_event(account_id, EventType.SYNC_CHANGED)
        finally:
            current_write.reset(context_token)


def update_counter(write: AccountWrite, previous_labels_by_version: dict[str, list[str]]) -> None:
    labels_by_version = {
        version: labels
        for version, labels in previous_labels_by_version.items()
        if int(version) > write.version - LABELLED_VERSION_COUNT
    }
    labels_by_version[str(write.version)] = [model._meta.label for model in write.changed_models]
    SyncCounter.objects.filter(pk=write.account_id).update(version=write.version, labels_by_version=labels_by_version)


@contextmanager
def lock_row(row: SyncedModel) -> Iterator[None]:
    """Opens the account transaction and reads `row` again. A caller that has opened it must have read `row` in it."""
    was_read_under_lock = current_write.get() is not None
    with account_transaction(row.account_id):
        if not was_read_under_lock:
            row.refresh_from_db()
        yield


def record_merge(source: SyncedModel, target: SyncedModel) -> None:
    """Makes the tombstone of `source` point to `target`. Call it before `source.delete()`."""
    source.merged_into = target.id
    Tombstone.objects.filter(account_id=source.account_id, merged_into=source.id).update(
        merged_into=target.id, version=claim_version(source.account_id, Tombstone)
    )
