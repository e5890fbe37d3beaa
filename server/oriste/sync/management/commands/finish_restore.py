from typing import Any

from django.contrib.postgres.functions import RandomUUID
from django.core.management.base import BaseCommand

from oriste.accounts.models import PendingPush, SignInCode
from oriste.core.models import SyncCounter
from oriste.messaging.restore import fail_overdue_sends


class Command(BaseCommand):
    help = "Run after restoring a backup and before starting any process: phones resync, and no SMS is repeated."

    def handle(self, *args: Any, **options: Any) -> None:
        account_count = SyncCounter.objects.update(epoch=RandomUUID())
        # These may have been delivered or used between the backup and the failure.
        PendingPush.objects.all().delete()
        SignInCode.objects.all().delete()
        self.stdout.write(f"Accounts that will resync: {account_count}. Overdue sends failed: {fail_overdue_sends()}.")
