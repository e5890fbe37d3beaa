from contextlib import suppress

from celery import shared_task
from django.utils import timezone

from oriste.core.jobs import schedule_job
from oriste.core.transactions import AccountDeleted
from oriste.quotes.follow_ups import create_follow_up
from oriste.quotes.lifecycle import expire_quote
from oriste.quotes.models import UNDECIDED_STATUSES, Quote


@shared_task
def expire_due_quotes() -> None:
    for quote in Quote.objects.filter(status__in=UNDECIDED_STATUSES, expires_at__lt=timezone.now()):
        # The client or the account may have been deleted since the query.
        with suppress(Quote.DoesNotExist, AccountDeleted):
            expire_quote(quote=quote)


@shared_task
def create_due_follow_ups() -> None:
    for quote in Quote.objects.filter(status__in=UNDECIDED_STATUSES, follow_up_at__lte=timezone.now()):
        with suppress(Quote.DoesNotExist, AccountDeleted):
            create_follow_up(quote=quote)


schedule_job(expire_due_quotes, 60)
schedule_job(create_due_follow_ups, 60)
