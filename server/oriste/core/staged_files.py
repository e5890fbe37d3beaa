"""Writes files to storage ahead of the transaction that saves their row, and leaves none behind if it never commits."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any
from uuid import uuid4

from django.core.files import File
from django.core.files.storage import default_storage
from django.utils import timezone

from oriste.core.jobs import delete_pending_file
from oriste.core.models import PendingFileDeletion

STAGING_TIMEOUT = timedelta(hours=1)


class StagedFiles:
    def __init__(self) -> None:
        self.names: set[str] = set()

    def save(self, directory: str, extension: str, content: "File[Any]") -> str:
        """Returns the stored name. Call it outside a transaction, so that the deletion commits before the write."""
        name = f"{directory}/{uuid4()}.{extension}"
        PendingFileDeletion.objects.create(name=name, due_at=timezone.now() + STAGING_TIMEOUT)
        self.names.add(name)
        return default_storage.save(name, content)


def keep_files(*names: str | None) -> None:
    """Cancels the deletion of staged files. Call it in the transaction that saves the row which refers to them."""
    row_count, _ = PendingFileDeletion.objects.filter(name__in=names).delete()
    if row_count != len(names):
        raise RuntimeError(f"One of {names} is not staged, or was deleted after STAGING_TIMEOUT.")


@contextmanager
def stage_files() -> Iterator[StagedFiles]:
    """Deletes the files that the block saves but does not keep. If the process dies, a periodic job deletes them."""
    staged_files = StagedFiles()
    try:
        yield staged_files
    finally:
        for deletion in PendingFileDeletion.objects.filter(name__in=staged_files.names):
            delete_pending_file(deletion)
