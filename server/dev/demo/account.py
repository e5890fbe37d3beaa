from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from dev.demo import appointments, calls, clients, messaging, notes, quotes, requests, tasks
from oriste.accounts.models import Account, Trade
from oriste.accounts.services import onboard_account
from oriste.core.transactions import account_transaction

DEMO_EMAIL = "demo@example.com"
DEMO_DETAILS = {"business_name": "Υδραυλικά Νικολάου", "trade": Trade.PLUMBER, "vat_number": "123456783"}
FEATURES = [clients, tasks, messaging, calls, appointments, quotes, requests, notes]


def set_demo_hours(account: Account) -> None:
    split_day = {"end": "14:00", "second_start": "17:00", "second_end": "21:00"}
    account.save_changes(
        working_hours=[day | split_day if day["weekday"] in (1, 3) else day for day in account.working_hours],
        closed_on_holidays=True,
        missed_call_reply="Είμαστε σε δουλειά. Θα σας καλέσουμε μόλις τελειώσουμε.",
        # Time off that has ended: a current one would close the demo line.
        time_off_until=timezone.localdate() - timedelta(days=25),
    )


@transaction.atomic
def load_demo_account() -> None:
    """Creates the demo plumber and a few weeks of history, unless the account exists."""
    if Account.objects.filter(email=DEMO_EMAIL).exists():
        return
    account = Account.objects.create_account(DEMO_EMAIL, created_at=timezone.now() - timedelta(days=60))
    onboard_account(account, **DEMO_DETAILS)
    with account_transaction(account.id):
        set_demo_hours(account)
        for feature in FEATURES:
            feature.create_demo_rows(account)
