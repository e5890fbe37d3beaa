"""Plays a client who texts a business number, and skips the wait for a scheduled message."""

import json
import uuid

from django.http import HttpRequest, JsonResponse
from django.shortcuts import get_object_or_404
from django.urls import path
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from oriste.clients.models import Client
from oriste.core.transactions import account_transaction
from oriste.messaging.incoming import receive_sms
from oriste.messaging.models import ScheduledMessageStatus


@csrf_exempt
@require_POST
def simulate_incoming_sms(request: HttpRequest) -> JsonResponse:
    values = json.loads(request.body)
    if invalid_names := [name for name in ("from", "to", "body") if not isinstance(values.get(name), str)]:
        return JsonResponse({"detail": f"Expected a string in: {', '.join(invalid_names)}."}, status=400)

    message = receive_sms(
        provider_id=str(uuid.uuid4()),
        from_number=values["from"],
        to_number=values["to"],
        body=values["body"],
        received_at=timezone.now(),
    )
    if message is None:
        return JsonResponse({"detail": f"No account has the number {values['to']}."}, status=404)
    return JsonResponse({"id": message.id})


@csrf_exempt
@require_POST
def make_scheduled_messages_due(request: HttpRequest) -> JsonResponse:
    client = get_object_or_404(Client, id=json.loads(request.body)["clientId"])
    with account_transaction(client.account_id):
        row_count = client.scheduled_messages.filter(status=ScheduledMessageStatus.PENDING).update(
            send_at=timezone.now()
        )
    return JsonResponse({"count": row_count})


urlpatterns = [path("sms", simulate_incoming_sms), path("scheduled-messages/make-due", make_scheduled_messages_due)]
