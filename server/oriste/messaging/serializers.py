import re

from rest_framework import serializers

from oriste.clients.models import Client
from oriste.core.errors import RuleError
from oriste.core.serializers import SyncedModelSerializer
from oriste.messaging.models import Message, MessageChannel, ScheduledMessage, Template
from oriste.messaging.outgoing import validate_sms_length

MAX_SHARED_TEXT_LENGTH = 5000
PLACEHOLDERS = {"name", "date", "time", "business"}
PLACEHOLDER_PATTERN = re.compile(r"\{([^{}\n]*)\}")


class MessageSerializer(SyncedModelSerializer[Message]):
    class Meta:
        model = Message
        read_only_fields = ["direction", "kind", "phone", "status", "failure_reason", "sent_at"]
        fields = ["client_id", "channel", "body", *read_only_fields]
        extra_kwargs = {
            "id": {"read_only": True},
            "channel": {"default": MessageChannel.SMS},
            "body": {"max_length": MAX_SHARED_TEXT_LENGTH},
        }


class TemplateSerializer(SyncedModelSerializer[Template]):
    class Meta:
        model = Template
        fields = ["title", "body"]

    def validate_body(self, body: str) -> str:
        validate_sms_length(body, field=None)
        for name in PLACEHOLDER_PATTERN.findall(body):
            if name.strip().lower() not in PLACEHOLDERS:
                raise RuleError("unknown_placeholder", f"{{{name}}} is not one of {', '.join(sorted(PLACEHOLDERS))}.")
        return body


class ScheduledMessageSerializer(SyncedModelSerializer[ScheduledMessage]):
    message_id = serializers.UUIDField(read_only=True, allow_null=True)

    class Meta:
        model = ScheduledMessage
        read_only_fields = ["status", "failure_reason", "appointment_id"]
        fields = ["client_id", "body", "send_at", "is_service_reminder", "message_id", *read_only_fields]
        extra_kwargs = {"id": {"read_only": True}}

    def validate_client_id(self, client: Client) -> Client:
        if isinstance(self.instance, ScheduledMessage) and client.id != self.instance.client_id:
            raise RuleError("read_only", "clientId cannot be changed.")
        return client
