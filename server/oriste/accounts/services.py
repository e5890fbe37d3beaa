from typing import Any

from django.contrib.admin.models import LogEntry
from django.utils import timezone

from oriste.accounts.models import Account, BusinessNumber, SignInCode
from oriste.accounts.numbers import assign_free_number
from oriste.accounts.signals import account_onboarded, account_updated
from oriste.core.deletion import delete_account_with_rows
from oriste.core.events import publish_revocation
from oriste.core.transactions import account_transaction


def onboard_account(account: Account, **values: Any) -> None:
    """Saves the first-run details and assigns a business number if one is free. Repeating it only saves."""
    with account_transaction(account.id):
        account.refresh_from_db()
        account.save_changes(**values)
        if not account.is_onboarded:
            account.save_changes(onboarded_at=timezone.now())
            account_onboarded.send(Account, account=account)
        assign_free_number(account)


def update_account(account: Account, **values: Any) -> None:
    """The caller holds the account's lock, and `account` is current."""
    previous_values = {name: getattr(account, name) for name in values if getattr(account, name) != values[name]}
    account.save_changes(**values)
    account_updated.send(Account, account=account, previous_values=previous_values)


def delete_account(account: Account) -> None:
    """Removes every row, file and session of `account`, and retires its number."""
    with account_transaction(account.id):
        BusinessNumber.objects.filter(account=account).update(account=None, is_retired=True)
        SignInCode.objects.filter(email=account.email).delete()
        # The admin site's history names the account by its e-mail address.
        LogEntry.objects.filter(object_id=str(account.id)).delete()
        publish_revocation(account.id)
        delete_account_with_rows(account)
