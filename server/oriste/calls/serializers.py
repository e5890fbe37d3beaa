from rest_framework import serializers

from oriste.calls.models import Call
from oriste.calls.transcripts import Speaker
from oriste.core.serializers import CamelCaseSerializer, SyncedModelSerializer


class CallSerializer(SyncedModelSerializer[Call]):
    has_recording = serializers.SerializerMethodField()

    class Meta:
        model = Call
        fields = [
            "client_id",
            "direction",
            "from_number",
            "to_number",
            "device_id",
            "phase",
            "status",
            "end_reason",
            "started_at",
            "answered_at",
            "ended_at",
            "duration_sec",
            "automatic_reply",
            "has_recording",
            "waveform",
            "has_transcript",
            "summary",
            "next_steps",
            "summary_state",
            "summary_retry_count",
            "suggested_name",
            "suggested_address",
            "suggested_visit_at",
            "suggested_quote_description",
        ]

    def get_has_recording(self, call: Call) -> bool:
        return bool(call.recording)


class OutgoingCallSerializer(SyncedModelSerializer[Call]):
    to_number = serializers.CharField(max_length=64)

    class Meta:
        model = Call
        fields = ["to_number"]


class TranscriptLineSerializer(CamelCaseSerializer):
    speaker = serializers.ChoiceField(Speaker.choices)
    start_sec = serializers.FloatField()
    text = serializers.CharField()


class TranscriptSerializer(CamelCaseSerializer):
    lines = TranscriptLineSerializer(many=True)


class IceServerSerializer(CamelCaseSerializer):
    urls = serializers.ListField(child=serializers.CharField())
    username = serializers.CharField()
    credential = serializers.CharField()


class SipCredentialsSerializer(CamelCaseSerializer):
    device_id = serializers.UUIDField()
    web_socket_url = serializers.CharField()
    uri = serializers.CharField()
    username = serializers.CharField()
    password = serializers.CharField()
    ice_servers = IceServerSerializer(many=True)
