from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from django.db.models import Count, Q, Sum
from django.db.models.functions import TruncDate

from oriste.accounts.models import Account
from oriste.appointments.models import Appointment, AppointmentStatus
from oriste.calls.models import Call, CallPhase, CallStatus
from oriste.clients.models import Client
from oriste.quotes.models import Quote, QuoteStatus
from oriste.tasks.models import Task, TaskKind

WEEK = timedelta(days=7)


@dataclass(frozen=True)
class DayCounts:
    date: date
    call_count: int = 0
    missed_call_count: int = 0


@dataclass(frozen=True)
class WeekTotals:
    days: list[DayCounts]
    call_count: int
    missed_call_count: int
    callback_count: int
    new_client_count: int
    appointment_count: int
    sent_quote_count: int
    accepted_quote_count: int
    accepted_gross_cents: int


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def build_week_filter(account: Account, week_start: date, field_name: str) -> Q:
    start = datetime.combine(week_start, time.min, account.zone)
    return Q(account=account, **{f"{field_name}__gte": start, f"{field_name}__lt": start + WEEK})


def count_calls_by_day(account: Account, week_start: date) -> list[DayCounts]:
    rows = (
        Call.objects.filter(build_week_filter(account, week_start, "started_at"), phase=CallPhase.ENDED)
        .exclude(client__is_blocked=True)
        .values(date=TruncDate("started_at", tzinfo=account.zone))
        .annotate(call_count=Count("id"), missed_call_count=Count("id", filter=Q(status=CallStatus.MISSED)))
    )
    counts_by_date = {row["date"]: DayCounts(**row) for row in rows}
    dates = [week_start + timedelta(days=index) for index in range(7)]
    return [counts_by_date.get(day, DayCounts(day)) for day in dates]


def compute_week_totals(account: Account, week_start: date) -> WeekTotals:
    def build_filter(field_name: str) -> Q:
        return build_week_filter(account, week_start, field_name)

    days = count_calls_by_day(account, week_start)
    callbacks = Task.objects.filter(build_filter("completed_at"), kind=TaskKind.CALLBACK, client__is_blocked=False)
    new_clients = Client.objects.filter(
        build_filter("created_at"), is_blocked=False, is_hidden_number=False, is_imported=False
    )
    appointments = Appointment.objects.filter(build_filter("start_at")).exclude(status=AppointmentStatus.CANCELLED)
    is_accepted = build_filter("decided_at") & Q(status=QuoteStatus.ACCEPTED)
    quote_totals = Quote.objects.filter(build_filter("sent_at") | is_accepted).aggregate(
        sent_quote_count=Count("id", filter=build_filter("sent_at")),
        accepted_quote_count=Count("id", filter=is_accepted),
        accepted_gross_cents=Sum("gross_total_cents", filter=is_accepted, default=0),
    )
    return WeekTotals(
        days=days,
        call_count=sum(day.call_count for day in days),
        missed_call_count=sum(day.missed_call_count for day in days),
        callback_count=callbacks.count(),
        new_client_count=new_clients.count(),
        appointment_count=appointments.count(),
        **quote_totals,
    )
