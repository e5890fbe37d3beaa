from contextlib import suppress

from celery import shared_task
from django.utils import timezone

from oriste.client_requests.models import ClientRequest, RequestStatus
from oriste.client_requests.services import expire_request
from oriste.core.jobs import schedule_job
from oriste.core.transactions import AccountDeleted


@shared_task
def expire_due_requests() -> None:
    for request in ClientRequest.objects.filter(status=RequestStatus.OPEN, expires_at__lte=timezone.now()):
        # The account may have been deleted since the query.
        with suppress(AccountDeleted):
            expire_request(request=request)


schedule_job(expire_due_requests, 60)
