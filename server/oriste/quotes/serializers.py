from typing import Any

from rest_framework import serializers

from oriste.core.errors import RuleError
from oriste.core.link_pages import MAX_LINK_MESSAGE_LENGTH
from oriste.core.naming import to_camel_case
from oriste.core.serializers import CamelCaseSerializer, SyncedModelSerializer
from oriste.messaging.models import MessageChannel
from oriste.quotes.models import Quote, QuoteDecision
from oriste.quotes.totals import QuoteLine

MAX_LINE_COUNT = 50


class QuoteLineSerializer(CamelCaseSerializer):
    description = serializers.CharField(max_length=300)
    quantity_milli = serializers.IntegerField(min_value=1, max_value=10_000_000)
    unit_price_cents = serializers.IntegerField(min_value=0, max_value=100_000_000)
    vat_rate_bps = serializers.IntegerField(min_value=0, max_value=3000)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # In a PATCH, DRF also makes the fields of a nested serializer optional.
        for name, field in self.fields.items():
            if field.source not in attrs:
                raise RuleError("required", f"A line needs {name}.", field=name)
        return attrs

    def to_representation(self, instance: QuoteLine) -> dict[str, Any]:
        # A stored line holds exactly these fields, and none of them needs formatting.
        return {to_camel_case(name): value for name, value in instance.items()}


class QuoteSerializer(SyncedModelSerializer[Quote]):
    lines = serializers.ListSerializer[QuoteLine](child=QuoteLineSerializer(), min_length=1, max_length=MAX_LINE_COUNT)
    public_url = serializers.CharField(read_only=True)

    class Meta:
        model = Quote
        read_only_fields = [
            "number",
            "status",
            "is_superseded",
            "net_total_cents",
            "vat_total_cents",
            "gross_total_cents",
            "public_token",
            "sent_at",
            "viewed_at",
            "decided_at",
            "expires_at",
        ]
        fields = ["client_id", "revision_of_id", "lines", "valid_days", "notes", "public_url", *read_only_fields]
        extra_kwargs = {"valid_days": {"min_value": 1, "max_value": 365}}

    def validate_revision_of_id(self, original: Quote | None) -> Quote | None:
        if isinstance(self.instance, Quote) and original != self.instance.revision_of:
            raise RuleError("read_only", "revisionOfId cannot be changed.")
        return original


class SendQuoteSerializer(CamelCaseSerializer):
    channel = serializers.ChoiceField(MessageChannel.choices)
    message = serializers.CharField(max_length=MAX_LINK_MESSAGE_LENGTH, help_text="The link is appended to it.")


class RecordDecisionSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(QuoteDecision.choices)
