from rest_framework import serializers

from oriste.client_requests.models import MAX_PHOTO_COUNT, ClientRequest
from oriste.core.serializers import CamelCaseSerializer, SyncedModelSerializer
from oriste.messaging.models import MessageChannel


class AnsweredDetailsSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    address = serializers.CharField()
    email = serializers.CharField()


# Not ClientRequestSerializer: in OpenAPI, "ClientRequest" is already the request body of a client.
class RequestLinkSerializer(SyncedModelSerializer[ClientRequest]):
    public_url = serializers.CharField(read_only=True)
    photo_paths = serializers.ListField(child=serializers.CharField(), read_only=True)
    answered_data = AnsweredDetailsSerializer(read_only=True, allow_null=True)

    class Meta:
        model = ClientRequest
        read_only_fields = ["status", "public_token", "expires_at", "answered_at", "applied_fields"]
        fields = ["client_id", "kind", "message", "public_url", "photo_paths", "answered_data", *read_only_fields]


class NewRequestLinkSerializer(SyncedModelSerializer[ClientRequest]):
    channel = serializers.ChoiceField(MessageChannel.choices, default=MessageChannel.SMS)

    class Meta:
        model = ClientRequest
        fields = ["client_id", "kind", "message", "channel"]


class PhotoUploadSerializer(CamelCaseSerializer):
    photos = serializers.ListField(
        child=serializers.FileField(allow_empty_file=True), min_length=1, max_length=MAX_PHOTO_COUNT
    )
