"""Plays a client who texts a business number."""

import json
import uuid

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from oriste.messaging.incoming import receive_sms


@csrf_exempt
@require_POST
def simulate_incoming_sms(request: HttpRequest) -> JsonResponse:
    values = json.loads(request.body)
    if invalid_names := [name for name in ("from", "to", "body") if not isinstance(values.get(name), str)]:
        return JsonResponse({"detail": f"Expected a string in: {', '.join(invalid_names)}."}, status=400)

    message = receive_sms(
        provider_id=str(uuid.uuid4()), from_number=values["from"], to_number=values["to"], body=values["body"]
    )
    if message is None:
        return JsonResponse({"detail": f"No account has the number {values['to']}."}, status=404)
    return JsonResponse({"id": message.id})


urlpatterns = [path("sms", simulate_incoming_sms)]
