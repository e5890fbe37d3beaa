"""The operator's pool of business numbers."""

from django.db.models import Q

from oriste.accounts.models import Account, BusinessNumber
from oriste.accounts.push import send_push
from oriste.core.phone_numbers import format_phone_number
from oriste.core.transactions import account_transaction


def find_account_by_number(number: str) -> Account | None:
    accounts = Account.objects.select_related("line").filter(is_active=True)
    return accounts.filter(Q(line__number=number) | Q(line__sms_sender=number)).first()


def assign_free_number(account: Account) -> BusinessNumber | None:
    """Gives `account` the oldest free number. Returns None if it already has one or the pool is empty."""
    with account_transaction(account.id):
        if BusinessNumber.objects.filter(account=account).exists():
            return None
        free_numbers = BusinessNumber.objects.filter(account=None, is_retired=False).order_by("id")
        line = free_numbers.select_for_update(skip_locked=True).first()
        if line:
            line.account = account
            line.save()
            account.save_changes()
        return line


def assign_pending_numbers() -> int:
    """Assigns free numbers to the waiting accounts, longest wait first, and returns how many it assigned."""
    assigned_count = 0
    waiting_accounts = Account.objects.filter(is_active=True, onboarded_at__isnull=False, line__isnull=True)
    for account in waiting_accounts.order_by("onboarded_at"):
        with account_transaction(account.id):
            if line := assign_free_number(account):
                title = account.translate(el="Ο αριθμός σου είναι έτοιμος", en="Your number is ready")
                send_push(account, title=title, body=format_phone_number(line.number), path="/")
                assigned_count += 1
    return assigned_count
