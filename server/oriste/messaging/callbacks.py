"""Kannel's callbacks. Kannel repeats a request until the reply is 200 or 202, so both views tolerate repeats."""

from datetime import UTC, datetime

from django import forms
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.http import require_GET, require_POST

from oriste.core.callback_authentication import require_callback_secret
from oriste.messaging.delivery import record_status
from oriste.messaging.incoming import receive_sms
from oriste.messaging.models import MessageStatus, SmsFailureReason
from oriste.providers.sms import KANNEL_REPORT_DELIVERED, KANNEL_REPORT_REJECTED, KANNEL_REPORT_UNDELIVERED

RESULTS_BY_REPORT_TYPE = {
    KANNEL_REPORT_DELIVERED: (MessageStatus.DELIVERED, None),
    KANNEL_REPORT_UNDELIVERED: (MessageStatus.FAILED, SmsFailureReason.UNDELIVERABLE),
    KANNEL_REPORT_REJECTED: (MessageStatus.FAILED, SmsFailureReason.REFUSED),
}


class InboundSmsForm(forms.Form):
    id = forms.UUIDField()
    sender = forms.CharField(required=False)
    recipient = forms.CharField()
    # When Kannel received the SMS, which precedes a retried callback by up to hours.
    timestamp = forms.IntegerField(min_value=0, max_value=2**32)


class DeliveryReportForm(forms.Form):
    id = forms.UUIDField()
    type = forms.IntegerField()


@require_callback_secret("KANNEL_CALLBACK_SECRET")
@require_POST
def receive_inbound_sms(request: HttpRequest) -> HttpResponse:
    # The body's charset would also be applied to the query string.
    body_charset, request.encoding = request.encoding, "utf-8"
    form = InboundSmsForm(request.GET)
    if not form.is_valid():
        return JsonResponse(form.errors, status=400)

    # A binary SMS, such as a SIM update, has no charset and nothing to show.
    if body_charset:
        receive_sms(
            provider_id=str(form.cleaned_data["id"]),
            from_number=form.cleaned_data["sender"],
            to_number=form.cleaned_data["recipient"],
            body=request.body.decode(body_charset, errors="replace"),
            received_at=datetime.fromtimestamp(form.cleaned_data["timestamp"], UTC),
        )
    return HttpResponse(content_type="text/plain")


@require_callback_secret("KANNEL_CALLBACK_SECRET")
@require_GET
def receive_delivery_report(request: HttpRequest) -> HttpResponse:
    form = DeliveryReportForm(request.GET)
    if not form.is_valid():
        return JsonResponse(form.errors, status=400)

    if result := RESULTS_BY_REPORT_TYPE.get(form.cleaned_data["type"]):
        record_status(form.cleaned_data["id"], *result)
    return HttpResponse(content_type="text/plain")
