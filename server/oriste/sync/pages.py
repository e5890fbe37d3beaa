"""Reads the changes of an account after a cursor, one page at a time."""

from dataclasses import dataclass, field
from typing import Any

from django.db import connection, transaction
from django.db.models import QuerySet, Value

from oriste.core.collections import COLLECTIONS
from oriste.core.models import SyncCounter, Tombstone
from oriste.core.transactions import AccountDeleted

PAGE_ROW_COUNT = 2000


@dataclass(frozen=True)
class Cursor:
    epoch: str
    version: int

    def __str__(self) -> str:
        return f"{self.epoch}.{self.version}"


@dataclass
class Page:
    cursor: Cursor
    latest_version: int
    reset: bool = False
    rows: dict[str, list[Any]] = field(default_factory=dict)


def get_sources() -> dict[str, tuple[QuerySet[Any], str]]:
    """Returns the queryset of each list in a page, with the name of its account field. Tombstones come last."""
    sources = {item.name: (item.queryset, item.account_field) for item in COLLECTIONS}
    return {**sources, "tombstones": (Tombstone.objects.all(), "account_id")}


def filter_changed_rows(
    account_id: Any, after_version: int, labels: set[str] | None = None
) -> dict[str, QuerySet[Any]]:
    """Returns the account's rows that changed after `after_version`, by list name. `labels` limits their models."""
    return {
        name: queryset.filter(**{account_field: account_id}, version__gt=after_version)
        for name, (queryset, account_field) in get_sources().items()
        if labels is None or queryset.model._meta.label in labels
    }


def find_changes(querysets: dict[str, QuerySet[Any]]) -> list[tuple[int, str]]:
    """Returns (version, collection) of the oldest changes: a full page, and the first row after it if there is one."""
    limit = PAGE_ROW_COUNT + 1
    first, *others = [
        queryset.order_by("version").values_list("version", Value(name))[:limit] for name, queryset in querysets.items()
    ]
    return list(first.union(*others, all=True).order_by("version")[:limit])


def read_changes(account_id: Any, cursor: Cursor | None) -> Page:
    try:
        counter = SyncCounter.objects.get(account_id=account_id)
    except SyncCounter.DoesNotExist:
        raise AccountDeleted from None
    epoch = counter.epoch.hex
    # After a restore from backup, the phone may hold rows that the database no longer has.
    is_reset = cursor is not None and (cursor.epoch != epoch or cursor.version > counter.version)
    after_version = 0 if cursor is None or is_reset else cursor.version

    querysets = filter_changed_rows(account_id, after_version)
    changes = find_changes(querysets)
    if len(changes) > PAGE_ROW_COUNT:
        # The page ends on a whole version, whose rows may reach beyond `changes` into any collection.
        last_version = changes[PAGE_ROW_COUNT - 1][0]
        changed_names = set(querysets)
    else:
        last_version = counter.version
        changed_names = {name for _, name in changes}

    rows = {name: list(querysets[name].filter(version__lte=last_version)) for name in changed_names}
    return Page(Cursor(epoch, last_version), counter.version, is_reset, rows)


def get_changed_labels(counter: SyncCounter, after_version: int) -> set[str] | None:
    """Returns the labels of the models that changed after `after_version`, or None if `counter` lacks a version."""
    labels: set[str] = set()
    for version in range(after_version + 1, counter.version + 1):
        if str(version) not in counter.labels_by_version:
            return None
        labels.update(counter.labels_by_version[str(version)])
    return labels


def read_recent_changes(counter: SyncCounter, cursor: Cursor) -> Page | None:
    """Reads only the collections that `counter` names. Returns None if the page needs read_changes instead."""
    labels = get_changed_labels(counter, cursor.version)
    if cursor.epoch != counter.epoch.hex or not labels:
        return None

    querysets = filter_changed_rows(counter.account_id, cursor.version, {*labels, Tombstone._meta.label})
    rows = {name: list(queryset[: PAGE_ROW_COUNT + 1]) for name, queryset in querysets.items()}
    versions = [row.version for row_list in rows.values() for row in row_list]
    # The rows are the snapshot of counter.version unless a later write changed one before it was read. That write
    # left a newer version on the row or on its tombstone, and tombstones are read last.
    if len(versions) > PAGE_ROW_COUNT or any(version > counter.version for version in versions):
        return None
    return Page(Cursor(cursor.epoch, counter.version), counter.version, rows=rows)


def read_page(counter: SyncCounter, cursor: Cursor | None) -> Page:
    """`counter` is the copy that authentication loaded, so a phone that is up to date costs no further query."""
    if cursor == Cursor(counter.epoch.hex, counter.version):
        return Page(cursor, counter.version)
    if cursor and (page := read_recent_changes(counter, cursor)):
        return page

    is_outermost_transaction = not connection.in_atomic_block
    with transaction.atomic(), connection.cursor() as database_cursor:
        if is_outermost_transaction:
            database_cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        return read_changes(counter.account_id, cursor)
