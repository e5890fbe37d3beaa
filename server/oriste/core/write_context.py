"""The state of the account transaction that is open in the current context."""

from contextvars import ContextVar
from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import Model


@dataclass
class AccountWrite:
    account_id: UUID
    previous_version: int
    changed_models: set[type[Model]] = field(default_factory=set)

    @property
    def has_changes(self) -> bool:
        return bool(self.changed_models)

    @property
    def next_version(self) -> int:
        return self.previous_version + 1

    @property
    def version(self) -> int:
        """The account's version after this transaction commits."""
        return self.next_version if self.has_changes else self.previous_version


current_write: ContextVar[AccountWrite | None] = ContextVar("current_write", default=None)


def get_current_write(account_id: UUID | str | None = None) -> AccountWrite:
    write = current_write.get()
    if write is None:
        raise RuntimeError("Synced rows can only be written inside account_transaction().")
    if account_id is not None and str(account_id) != str(write.account_id):
        raise RuntimeError(f"account_id {account_id} differs from the open transaction's {write.account_id}.")
    return write


def claim_version(account_id: UUID, model: type[Model]) -> int:
    """Marks `model` as changed in the open transaction, and returns the version to stamp on its changed rows."""
    write = get_current_write(account_id)
    write.changed_models.add(model)
    return write.version
