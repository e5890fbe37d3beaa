from datetime import timedelta
from importlib import import_module
from importlib.util import find_spec

from django.db import transaction
from django.utils import timezone

from oriste.accounts.models import Account, Trade
from oriste.accounts.services import onboard_account
from oriste.core.transactions import account_transaction

DEMO_EMAIL = "demo@example.com"
DEMO_DETAILS = {"business_name": "Υδραυλικά Νικολάου", "trade": Trade.PLUMBER, "vat_number": "123456783"}
FEATURES = ["clients", "tasks", "messaging", "calls", "appointments", "quotes", "requests", "notes"]


@transaction.atomic
def load_demo_account() -> None:
    """Creates the demo plumber and a few weeks of history, unless the account exists."""
    if Account.objects.filter(email=DEMO_EMAIL).exists():
        return
    account = Account.objects.create_account(DEMO_EMAIL, created_at=timezone.now() - timedelta(days=60))
    onboard_account(account, **DEMO_DETAILS)
    with account_transaction(account.id):
        for feature in FEATURES:
            if find_spec(f"dev.demo.{feature}"):
                import_module(f"dev.demo.{feature}").load(account)
