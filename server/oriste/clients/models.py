from datetime import datetime

from django.contrib.postgres.fields import ArrayField
from django.db import models

from oriste.core.models import SyncedModel
from oriste.core.phone_numbers import format_phone_number, is_mobile_number

MAX_PHONE_COUNT = 3
MAX_E164_LENGTH = 16
MAX_PREVIEW_LENGTH = 160
HIDDEN_NUMBER_NAMES = {"el": "Απόκρυψη αριθμού", "en": "Hidden number"}


class ActivityKind(models.TextChoices):
    INCOMING_CALL = "incoming_call"
    OUTGOING_CALL = "outgoing_call"
    MISSED_CALL = "missed_call"
    UNANSWERED_CALL = "unanswered_call"
    CALL_SUMMARY = "call_summary"
    INCOMING_MESSAGE = "incoming_message"
    OUTGOING_MESSAGE = "outgoing_message"
    FAILED_MESSAGE = "failed_message"
    SCHEDULED_MESSAGE = "scheduled_message"
    APPOINTMENT = "appointment"
    QUOTE_SENT = "quote_sent"
    QUOTE_VIEWED = "quote_viewed"
    QUOTE_ACCEPTED = "quote_accepted"
    QUOTE_DECLINED = "quote_declined"
    QUOTE_EXPIRED = "quote_expired"
    PHOTO_REQUEST = "photo_request"
    DETAILS_REQUEST = "details_request"
    PHOTOS_RECEIVED = "photos_received"
    DETAILS_RECEIVED = "details_received"
    NOTE = "note"


class Client(SyncedModel):
    """A person or business, with the state of its thread. An empty `name` marks an unnamed client."""

    name = models.CharField(max_length=120, blank=True)
    salutation = models.CharField(max_length=120, blank=True)
    phones = ArrayField(models.CharField(max_length=MAX_E164_LENGTH), default=list, blank=True)
    email = models.EmailField(blank=True)
    address = models.CharField(max_length=300, blank=True)
    notes = models.TextField(max_length=5000, blank=True)
    is_hidden_number = models.BooleanField(default=False)
    is_blocked = models.BooleanField(default=False)
    # Came from the phone's contacts, so the weekly summary does not count it as a new client.
    is_imported = models.BooleanField(default=False)
    message_draft = models.TextField(max_length=5000, blank=True)
    last_used_mobile = models.CharField(max_length=MAX_E164_LENGTH, blank=True)

    # Two counters that only grow, so that a read queued offline cannot hide an item that arrived after it.
    incoming_count = models.PositiveIntegerField(default=0)
    read_count = models.PositiveIntegerField(default=0)

    last_missed_call_at = models.DateTimeField(null=True, blank=True)
    last_contacted_at = models.DateTimeField(null=True, blank=True)

    last_activity_at = models.DateTimeField(null=True, blank=True)
    preview_item_id = models.UUIDField(null=True, blank=True)
    preview_kind = models.CharField(max_length=20, choices=ActivityKind, blank=True)
    preview_text = models.CharField(max_length=MAX_PREVIEW_LENGTH, blank=True)
    preview_amount_cents = models.BigIntegerField(null=True, blank=True)
    preview_count = models.PositiveSmallIntegerField(null=True, blank=True)

    class Meta(SyncedModel.Meta):
        constraints = [
            models.UniqueConstraint(
                fields=["account"], condition=models.Q(is_hidden_number=True), name="client_one_hidden_number"
            ),
            models.CheckConstraint(
                condition=models.Q(read_count__lte=models.F("incoming_count")), name="client_read_count_in_range"
            ),
        ]

    def __str__(self) -> str:
        return self.get_display_name("en")

    @property
    def unread_count(self) -> int:
        return self.incoming_count - self.read_count

    @property
    def has_missed_call(self) -> bool:
        # Pages and pulls call this getter with a named tuple, which lacks was_contacted_since().
        missed_at, contacted_at = self.last_missed_call_at, self.last_contacted_at
        return missed_at is not None and (contacted_at is None or contacted_at < missed_at)

    @property
    def sms_phone(self) -> str | None:
        if self.last_used_mobile in self.phones:
            return self.last_used_mobile
        return next((phone for phone in self.phones if is_mobile_number(phone)), None)

    def was_contacted_since(self, instant: datetime) -> bool:
        return self.last_contacted_at is not None and self.last_contacted_at >= instant

    def get_display_name(self, language: str) -> str:
        if self.name:
            return self.name
        return format_phone_number(self.phones[0]) if self.phones else HIDDEN_NUMBER_NAMES[language]


class ItemPreview(models.Model):
    """The Inbox preview of one thread item. The client shows the previous one when its latest item is deleted."""

    item_id = models.UUIDField()
    client = models.ForeignKey(Client, on_delete=models.CASCADE, related_name="item_previews", db_index=False)
    occurred_at = models.DateTimeField()
    kind = models.CharField(max_length=20, choices=ActivityKind)
    text = models.CharField(max_length=MAX_PREVIEW_LENGTH, blank=True)
    amount_cents = models.BigIntegerField(null=True, blank=True)
    count = models.PositiveSmallIntegerField(null=True, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["item_id", "client"], name="item_preview_unique")]
        indexes = [models.Index(fields=["client", "occurred_at"])]


class ClientPhone(models.Model):
    """One row per entry of `Client.phones`, because PostgreSQL has no unique index over array elements."""

    account = models.ForeignKey("accounts.Account", on_delete=models.CASCADE, related_name="+", db_index=False)
    client = models.ForeignKey(Client, on_delete=models.CASCADE, related_name="phone_entries")
    number = models.CharField(max_length=MAX_E164_LENGTH)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account", "number"], name="client_phone_unique_per_account")]
