from datetime import datetime

from django.utils import timezone
from rest_framework import serializers

from oriste.core.serializers import CamelCaseSerializer, SyncedModelSerializer
from oriste.notes.models import Note

MAX_REMOVED_PHOTO_COUNT = 500


class NoteSerializer(SyncedModelSerializer[Note]):
    photo_ids = serializers.ListField(child=serializers.UUIDField(), read_only=True)
    removed_photo_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_REMOVED_PHOTO_COUNT, required=False
    )

    class Meta:
        model = Note
        fields = ["client_id", "text", "photo_ids", "removed_photo_ids"]
        # A note written offline keeps the time of writing.
        extra_kwargs = {"created_at": {"required": False}}

    def validate_created_at(self, created_at: datetime) -> datetime:
        return min(created_at, timezone.now())


class NotePhotoUploadSerializer(CamelCaseSerializer):
    photo = serializers.FileField()
