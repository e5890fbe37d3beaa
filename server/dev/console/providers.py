"""What the stand-in providers received, and their failure switches."""

import json

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt

from dev.models import Switch
from dev.outbox import get_sent
from dev.switches import set_switch


def list_sent_messages(request: HttpRequest) -> JsonResponse:
    return JsonResponse({channel: get_sent(channel) for channel in ("emails", "sms", "pushes", "callPushes")})


@csrf_exempt
def handle_switches(request: HttpRequest) -> JsonResponse:
    if request.method == "POST":
        values = json.loads(request.body)
        set_switch(values["name"], values.get("scope", ""), values["on"])
    return JsonResponse({"switches": list(Switch.objects.values("name", "scope"))})


urlpatterns = [path("sent-messages", list_sent_messages), path("switches", handle_switches)]
