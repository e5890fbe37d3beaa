from uuid import UUID

from django.db.models import F
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from oriste.core.transactions import account_transaction
from oriste.quotes.follow_ups import FOLLOW_UP_DELAY
from oriste.quotes.jobs import create_due_follow_ups
from oriste.quotes.models import Quote


@csrf_exempt
@require_POST
def advance_to_follow_up(request: HttpRequest, quote_id: UUID) -> HttpResponse:
    """Runs the follow-up job as if the quote had been sent FOLLOW_UP_DELAY earlier."""
    quote = get_object_or_404(Quote, id=quote_id)
    with account_transaction(quote.account_id):
        Quote.objects.filter(id=quote_id).update(follow_up_at=F("follow_up_at") - FOLLOW_UP_DELAY)
    create_due_follow_ups()
    return HttpResponse(status=204)


urlpatterns = [path("quotes/<uuid:quote_id>/follow-up", advance_to_follow_up)]
