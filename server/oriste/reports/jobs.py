from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from oriste.accounts.models import Account
from oriste.accounts.push import send_push
from oriste.core.jobs import enqueue_job, schedule_job
from oriste.core.money import format_money
from oriste.core.transactions import account_transaction
from oriste.reports.weekly import WEEK, compute_week_totals, get_week_start

MONDAY_PUSH_TIME = timedelta(hours=8)
# Each run handles a limited batch, so that Monday morning's reports never delay an SMS or a call's push.
BATCH_SIZE = 50


def get_due_week(zone_name: str) -> date:
    """Returns the start of the latest week whose push is due in that time zone."""
    local_now = timezone.now().astimezone(ZoneInfo(zone_name))
    return get_week_start((local_now - MONDAY_PUSH_TIME).date()) - WEEK


def get_due_accounts(zone_name: str) -> QuerySet[Account]:
    week_start = get_due_week(zone_name)
    week_end = datetime.combine(week_start + WEEK, time.min, ZoneInfo(zone_name))
    accounts = Account.objects.filter(timezone=zone_name, is_active=True, onboarded_at__lt=week_end)
    return accounts.exclude(last_reported_week__gte=week_start)


@shared_task
def send_weekly_push(account_id: UUID, zone_name: str) -> None:
    with account_transaction(account_id):
        account = get_due_accounts(zone_name).filter(pk=account_id).first()
        if account is None:
            return
        week_start = get_due_week(zone_name)
        account.save_changes(last_reported_week=week_start)
        totals = compute_week_totals(account, week_start)
        body = account.translate(
            el="Κλήσεις: {} · Ραντεβού: {} · Δεκτές προσφορές: {}",
            en="Calls: {} · Appointments: {} · Accepted quotes: {}",
        )
        send_push(
            account,
            title=account.translate(el="Η εβδομάδα που πέρασε", en="Your past week"),
            body=body.format(totals.call_count, totals.appointment_count, format_money(totals.accepted_gross_cents)),
            path=f"/weekly-summary?week={week_start}",
        )


@shared_task
def enqueue_weekly_pushes() -> None:
    for zone_name in Account.objects.values_list("timezone", flat=True).distinct():
        for account_id in get_due_accounts(zone_name).values_list("pk", flat=True)[:BATCH_SIZE]:
            enqueue_job(send_weekly_push, account_id, zone_name)


schedule_job(enqueue_weekly_pushes, 30)
