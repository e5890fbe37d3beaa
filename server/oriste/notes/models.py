from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.functional import cached_property

from oriste.core.models import SyncedModel

MAX_PHOTO_COUNT = 10


class Note(SyncedModel):
    """A job note that only the technician sees. `text` may be empty, because its photos are uploaded afterwards."""

    client = models.ForeignKey("clients.Client", on_delete=models.CASCADE, related_name="job_notes")
    text = models.TextField(max_length=5000, blank=True)
    # Only grows, so that two phones never undo each other's removals and a late upload brings no photo back.
    removed_photo_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    @cached_property
    def photo_ids(self) -> list[UUID]:
        return list(self.photos.values_list("id", flat=True))


class NotePhoto(models.Model):
    id = models.UUIDField(primary_key=True)
    note = models.ForeignKey(Note, on_delete=models.CASCADE, related_name="photos")
    image = models.FileField(upload_to="note-photos/")
    thumbnail = models.FileField(upload_to="note-photos/")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["created_at"]


def get_notes_with_photo_ids() -> models.QuerySet[Note]:
    """Fills `photo_ids` in the query that reads the notes."""
    photos = NotePhoto.objects.filter(note=models.OuterRef("pk")).order_by("created_at")
    return Note.objects.annotate(photo_ids=ArraySubquery(photos.values("id")))  # type: ignore[no-redef]
