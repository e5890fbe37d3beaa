import json
from typing import Any

from django.core.management.base import BaseCommand
from django.db import connection

from dev.generated_history import create_generated_account
from oriste.accounts.devices import create_device
from oriste.accounts.models import Account
from oriste.accounts.services import delete_account

# The client count and the item count of each account.
SIZES = {"single": (1, 10), "small": (200, 2000), "large": (2000, 20_000)}


def seed_account(size: str, *, email: str) -> dict[str, str]:
    if previous_account := Account.objects.filter(email=email).first():
        delete_account(previous_account)
    client_count, item_count = SIZES[size]
    account, busiest_client = create_generated_account(email, client_count=client_count, item_count=item_count)
    return {
        "email": email,
        "accountId": str(account.id),
        "businessNumber": str(account.business_number),
        "token": create_device(account)[1],
        "busiestClientId": str(busiest_client.id),
    }


class Command(BaseCommand):
    help = "Creates the benchmark accounts, replacing earlier ones, and prints their sessions as JSON."

    def handle(self, *args: Any, **options: Any) -> str:
        accounts = {size: seed_account(size, email=f"{size}@example.com") for size in SIZES}
        with connection.cursor() as cursor:
            cursor.execute("ANALYZE")
        return json.dumps(accounts)
