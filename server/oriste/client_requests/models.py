import uuid

from django.conf import settings
from django.contrib.postgres.expressions import ArraySubquery
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone
from django.utils.functional import cached_property

from oriste.core.link_pages import MAX_LINK_MESSAGE_LENGTH, generate_public_token
from oriste.core.models import SyncedModel

MAX_PHOTO_COUNT = 5


class RequestKind(models.TextChoices):
    PHOTO = "photo"
    DETAILS = "details"


class RequestStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    EXPIRED = "expired"


class DetailsField(models.TextChoices):
    NAME = "name"
    ADDRESS = "address"
    EMAIL = "email"


class ClientRequest(SyncedModel):
    client = models.ForeignKey("clients.Client", on_delete=models.CASCADE, related_name="requests")
    kind = models.CharField(max_length=7, choices=RequestKind)
    message = models.TextField(max_length=MAX_LINK_MESSAGE_LENGTH)
    status = models.CharField(max_length=8, choices=RequestStatus, default=RequestStatus.OPEN)
    public_token = models.CharField(max_length=22, unique=True, default=generate_public_token)
    expires_at = models.DateTimeField()
    answered_at = models.DateTimeField(null=True, blank=True)
    # Maps each DetailsField to the submitted text.
    answered_data = models.JSONField(null=True, blank=True)
    # The submitted fields that were copied to the client, because its own were empty.
    applied_fields = ArrayField(models.CharField(max_length=7, choices=DetailsField), default=list, blank=True)

    class Meta(SyncedModel.Meta):
        indexes = [*SyncedModel.Meta.indexes, models.Index(fields=["status", "expires_at"])]

    @property
    def public_url(self) -> str:
        return f"{settings.PUBLIC_URL}/r/{self.public_token}"

    @property
    def is_past_expiry(self) -> bool:
        return self.expires_at <= timezone.now()

    @cached_property
    def photo_ids(self) -> list[uuid.UUID]:
        return list(self.photos.values_list("id", flat=True))

    @property
    def photo_paths(self) -> list[str]:
        return [f"/request-photos/{photo_id}" for photo_id in self.photo_ids]


class RequestPhoto(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    request = models.ForeignKey(ClientRequest, on_delete=models.CASCADE, related_name="photos", db_index=False)
    index = models.PositiveSmallIntegerField()
    digest = models.CharField(max_length=64)
    image = models.FileField(upload_to="request-photos/")
    thumbnail = models.FileField(upload_to="request-photos/")

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["request", "digest"], name="request_photo_digest_unique"),
            models.UniqueConstraint(fields=["request", "index"], name="request_photo_index_unique"),
            models.CheckConstraint(condition=models.Q(index__lt=MAX_PHOTO_COUNT), name="request_photo_count_limit"),
        ]


def get_requests_with_photo_ids() -> models.QuerySet[ClientRequest]:
    """Fills `photo_ids` in the query that reads the requests."""
    photos = RequestPhoto.objects.filter(request=models.OuterRef("pk")).order_by("index")
    return ClientRequest.objects.annotate(photo_ids=ArraySubquery(photos.values("id")))  # type: ignore[no-redef]
