from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from oriste.calls.lifecycle import CallEnding
from oriste.calls.models import CallDirection, EndReason
from oriste.calls.records import CallRecord

MAX_UNIX_TIME = 2**32

END_REASONS_BY_DIAL_STATUS = {
    "BUSY": EndReason.BUSY,
    "DECLINED": EndReason.DECLINED,
    "NOANSWER": EndReason.NO_ANSWER,
    "CANCEL": EndReason.CANCELLED,
    # A hang-up during the notice.
    "ANSWER": EndReason.CANCELLED,
    # A hang-up before any phone answered.
    "": EndReason.CANCELLED,
    "SERVER_UNAVAILABLE": EndReason.UNAVAILABLE,
}


class UnixTimeField(serializers.IntegerField):
    def run_validation(self, data: Any = None) -> Any:
        seconds = super().run_validation(data)
        return datetime.fromtimestamp(seconds, UTC)


class CallerIdField(serializers.CharField):
    """Accepts any text, because a garbled caller ID must not lose the call."""

    def run_validation(self, data: Any = None) -> str:
        return data if isinstance(data, str) else ""


class CallReferenceSerializer(serializers.Serializer[Any]):
    provider_id = serializers.CharField(max_length=150)


class IncomingCallSerializer(CallReferenceSerializer):
    from_number = CallerIdField()
    to_number = CallerIdField()


class OutgoingInviteSerializer(CallReferenceSerializer):
    endpoint = serializers.CharField()
    call_id = serializers.UUIDField()


class CallRecordSerializer(IncomingCallSerializer):
    direction = serializers.ChoiceField(CallDirection.choices)
    started_at = UnixTimeField(min_value=0, max_value=MAX_UNIX_TIME)
    answered_at = UnixTimeField(min_value=0, max_value=MAX_UNIX_TIME, required=False)
    ended_at = UnixTimeField(min_value=0, max_value=MAX_UNIX_TIME)
    dial_status = serializers.CharField(allow_blank=True, default="")
    has_rung = serializers.BooleanField(default=False)
    caller_audio = serializers.FileField(allow_empty_file=True, required=False)
    callee_audio = serializers.FileField(allow_empty_file=True, required=False)

    def build_record(self) -> CallRecord:
        values = self.validated_data
        reason = self.get_end_reason()
        return CallRecord(
            provider_id=values["provider_id"],
            direction=CallDirection(values["direction"]),
            from_number=values["from_number"],
            to_number=values["to_number"],
            started_at=values["started_at"],
            ending=CallEnding(
                reason=reason,
                answered_at=values.get("answered_at"),
                ended_at=values["ended_at"],
                # A carrier also signals progress when it announces that a number is unreachable.
                has_rung=(values["has_rung"] and reason != EndReason.FAILED) or values["dial_status"] == "ANSWER",
            ),
        )

    def get_end_reason(self) -> EndReason:
        values = self.validated_data
        if "answered_at" in values:
            return EndReason.COMPLETED if values["dial_status"] == "ANSWER" else EndReason.FAILED
        return END_REASONS_BY_DIAL_STATUS.get(values["dial_status"], EndReason.FAILED)
