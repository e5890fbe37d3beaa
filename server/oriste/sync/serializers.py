from typing import Any

from rest_framework import serializers

from oriste.core.collections import COLLECTIONS
from oriste.core.serializers import CamelCaseSerializer
from oriste.sync.pages import Cursor


class SyncQuerySerializer(CamelCaseSerializer):
    cursor = serializers.RegexField(r"^[0-9a-f]{32}\.[0-9]{1,18}$", required=False, allow_blank=True)

    def validate_cursor(self, text: str) -> Cursor | None:
        epoch, _, version = text.partition(".")
        return Cursor(epoch, int(version)) if text else None


class TombstoneSerializer(CamelCaseSerializer):
    collection = serializers.CharField()
    id = serializers.UUIDField(source="record_id")
    merged_into = serializers.UUIDField(allow_null=True)


class SyncPageSerializer(CamelCaseSerializer):
    cursor = serializers.CharField()
    version = serializers.IntegerField()
    latest_version = serializers.IntegerField()
    has_more = serializers.BooleanField()
    reset = serializers.BooleanField()
    tombstones = TombstoneSerializer(many=True, default=list)

    def get_fields(self) -> dict[str, Any]:
        row_lists = {item.name: item.serializer_class(many=True, default=list) for item in COLLECTIONS}
        return {**super().get_fields(), **row_lists}
