"""Plays Asterisk and the client for the dev console and the stand-in softphone."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from django.shortcuts import get_object_or_404
from django.urls import path
from django.utils import timezone
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.call_audio import attach_synthetic_audio
from oriste.accounts.models import Device
from oriste.calls.incoming import find_called_account, receive_call
from oriste.calls.lifecycle import CallEnding
from oriste.calls.limits import MAX_CALL_DURATION
from oriste.calls.models import Call, CallDirection, CallPhase, CallReceipt, CallStatus, EndReason
from oriste.calls.outgoing import start_dialing
from oriste.calls.records import CallRecord, apply_call_record, apply_talk_start
from oriste.core.errors import RuleError
from oriste.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer

MAX_DURATION_SEC = int(MAX_CALL_DURATION.total_seconds())


class SimulatedCallSerializer(CamelCaseSerializer):
    to = serializers.CharField()
    status = serializers.ChoiceField(["missed", "answered", "ringing"])
    started_at = serializers.DateTimeField(default=timezone.now)
    duration_sec = serializers.IntegerField(min_value=0, max_value=MAX_DURATION_SEC, default=120)

    def get_fields(self) -> dict[str, Any]:
        # "from" is a Python keyword.
        return {**super().get_fields(), "from": serializers.CharField(allow_blank=True, default="")}


class HangUpSerializer(CamelCaseSerializer):
    end_reason = serializers.ChoiceField(EndReason.choices, default=EndReason.CANCELLED)
    duration_sec = serializers.IntegerField(min_value=0, max_value=MAX_DURATION_SEC, required=False)


class CallStateSerializer(CamelCaseModelSerializer[Call]):
    class Meta:
        model = Call
        fields = ["id", "direction", "phase", "end_reason", "from_number", "to_number"]


def create_provider_id() -> str:
    return f"simulated-{uuid4()}"


def finish_call(record: CallRecord) -> Call | None:
    call = apply_call_record(record)
    if call and call.status == CallStatus.ANSWERED:
        attach_synthetic_audio(call)
    return call


class ConsoleView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


class CallListView(ConsoleView):
    def get(self, request: Request) -> Response:
        live_calls = Call.objects.exclude(phase=CallPhase.ENDED).order_by("started_at")
        return Response(CallStateSerializer(live_calls, many=True).data)

    def post(self, request: Request) -> Response:
        serializer = SimulatedCallSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        values = serializer.validated_data
        account = find_called_account(values["to"])
        if account is None:
            raise RuleError("unknown_number", f"No account has the number {values['to']}.", "to")
        if values["status"] == "ringing":
            call = receive_call(account, provider_id=create_provider_id(), from_number=values["from"])
            return Response({"id": call and call.id})

        started_at = values["started_at"]
        if values["status"] == "answered":
            ended_at = started_at + timedelta(seconds=values["duration_sec"])
            ending = CallEnding(reason=EndReason.COMPLETED, answered_at=started_at, ended_at=ended_at)
        else:
            ending = CallEnding(reason=EndReason.NO_ANSWER, ended_at=started_at)
        record = CallRecord(
            provider_id=create_provider_id(),
            direction=CallDirection.INCOMING,
            from_number=values["from"],
            to_number=values["to"],
            started_at=started_at,
            ending=ending,
        )
        call = finish_call(record)
        return Response({"id": call and call.id})


class CallStateView(ConsoleView):
    def get(self, request: Request, call_id: UUID) -> Response:
        return Response(CallStateSerializer(get_object_or_404(Call, pk=call_id)).data)


class DialView(ConsoleView):
    def post(self, request: Request, call_id: UUID) -> Response:
        device = get_object_or_404(Device, pk=get_object_or_404(Call, pk=call_id).device_id)
        start_dialing(device, call_id=call_id, provider_id=create_provider_id())
        return Response({"id": call_id})


class ConnectView(ConsoleView):
    def post(self, request: Request, call_id: UUID) -> Response:
        apply_talk_start(get_object_or_404(CallReceipt, call_id=call_id).provider_id)
        return Response({"id": call_id})


class HangUpView(ConsoleView):
    def post(self, request: Request, call_id: UUID) -> Response:
        serializer = HangUpSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        call = get_object_or_404(Call, pk=call_id, receipt__isnull=False)
        if call.phase != CallPhase.ENDED:
            record = CallRecord(
                provider_id=call.receipt.provider_id,
                direction=CallDirection(call.direction),
                from_number=call.from_number,
                to_number=call.to_number,
                started_at=call.started_at,
                ending=build_ending(call, **serializer.validated_data),
            )
            finish_call(record)
        return Response({"id": call_id})


def build_ending(call: Call, *, end_reason: str, duration_sec: int | None = None) -> CallEnding:
    now = timezone.now()
    if call.answered_at is None:
        has_rung = end_reason not in (EndReason.BUSY, EndReason.FAILED)
        return CallEnding(reason=EndReason(end_reason), ended_at=now, has_rung=has_rung)
    answered_at = call.answered_at if duration_sec is None else now - timedelta(seconds=duration_sec)
    return CallEnding(reason=EndReason.COMPLETED, answered_at=answered_at, ended_at=now)


urlpatterns = [
    path("calls", CallListView.as_view()),
    path("calls/<uuid:call_id>", CallStateView.as_view()),
    path("calls/<uuid:call_id>/dial", DialView.as_view()),
    path("calls/<uuid:call_id>/connect", ConnectView.as_view()),
    path("calls/<uuid:call_id>/hang-up", HangUpView.as_view()),
]
