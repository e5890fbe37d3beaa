from typing import Any
from uuid import UUID

from rest_framework import serializers

from oriste.clients.models import MAX_PHONE_COUNT, ActivityKind, Client
from oriste.core.errors import RuleError
from oriste.core.models import Tombstone
from oriste.core.phone_numbers import parse_phone_number
from oriste.core.serializers import CamelCaseSerializer, SyncedModelSerializer

MAX_BATCH_ROW_COUNT = 200


class PhoneNumberField(serializers.CharField):
    """Accepts a number as people type it and returns E.164."""

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        phone = parse_phone_number(text)
        if phone is None:
            raise RuleError("invalid_phone", f"{text[:40]!r} is not a valid phone number.")
        return phone


class ClientSerializer(SyncedModelSerializer[Client]):
    phones = serializers.ListField(child=PhoneNumberField(), max_length=MAX_PHONE_COUNT, required=False)
    unread_count = serializers.IntegerField(read_only=True)
    has_missed_call = serializers.BooleanField(read_only=True)
    preview_kind = serializers.ChoiceField(ActivityKind.choices, allow_blank=True, read_only=True)

    class Meta:
        model = Client
        read_only_fields = [
            "is_hidden_number",
            "last_used_mobile",
            "incoming_count",
            "last_activity_at",
            "preview_item_id",
            "preview_text",
            "preview_amount_cents",
            "preview_count",
        ]
        fields = [
            "name",
            "salutation",
            "phones",
            "email",
            "address",
            "notes",
            "is_blocked",
            "message_draft",
            "read_count",
            "unread_count",
            "has_missed_call",
            "preview_kind",
            *read_only_fields,
        ]
        # The composer would otherwise lose the space that the technician has just typed.
        extra_kwargs = {"message_draft": {"trim_whitespace": False}}

    def validate_phones(self, phones: list[str]) -> list[str]:
        return list(dict.fromkeys(phones))


class ClientUpdateQuerySerializer(CamelCaseSerializer):
    pulled_version = serializers.IntegerField(
        min_value=0,
        required=False,
        help_text="The caller's sync version. A later merge into the client refuses the write with 409 client_merged.",
    )


class ClientBatchRowSerializer(ClientSerializer):
    def validate_id(self, record_id: UUID) -> UUID:
        """ClientBatchSerializer checks all IDs at once."""
        return record_id


class ClientBatchSerializer(CamelCaseSerializer):
    rows = serializers.ListField(child=ClientBatchRowSerializer(), min_length=1, max_length=MAX_BATCH_ROW_COUNT)

    def validate_rows(self, rows: list[dict[str, Any]]) -> list[dict[str, Any]]:
        ids = [row["id"] for row in rows if "id" in row]
        if (
            len(set(ids)) < len(ids)
            or Client.objects.filter(id__in=ids).exists()
            or Tombstone.objects.filter(account_id=self.context["request"].user.pk, record_id__in=ids).exists()
        ):
            raise RuleError("unique", "An id in rows is repeated, in use or deleted.")
        return rows
