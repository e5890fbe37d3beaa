from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import IntegrityError
from rest_framework.request import Request

from oriste.core.errors import RuleError
from oriste.core.models import IdempotencyRecord
from oriste.core.write_context import AccountWrite


class KeyAlreadyUsedError(Exception):
    """A committed write has the same Idempotency-Key. The open transaction must roll back."""

    def __init__(self, key: UUID) -> None:
        super().__init__(f"The Idempotency-Key {key} is already stored.")
        self.key = key


def get_idempotency_key(request: Request) -> UUID | None:
    header = request.headers.get("Idempotency-Key")
    try:
        return UUID(header) if header else None
    except ValueError as error:
        raise RuleError("invalid_idempotency_key", "The Idempotency-Key header must be a UUID.") from error


@contextmanager
def claim_idempotency_key(write: AccountWrite, key: UUID | None) -> Iterator[None]:
    """Stores `key` with the version of `write`. The insert precedes the block, so it also detects a replay."""
    if key is None:
        yield
        return

    try:
        record = IdempotencyRecord.objects.create(account_id=write.account_id, key=key, version=write.next_version)
    except IntegrityError as error:
        raise KeyAlreadyUsedError(key) from error
    yield
    if not write.has_changes:
        record.version = write.version
        record.save()
