from django.db import models

from oriste.core.models import SyncedModel

MAX_SENDER_LENGTH = 32


class MessageDirection(models.TextChoices):
    IN = "in"
    OUT = "out"


class MessageChannel(models.TextChoices):
    SMS = "sms"
    VIBER_SHARE = "viber_share"


class MessageKind(models.TextChoices):
    MANUAL = "manual"
    AUTOMATIC_REPLY = "automatic_reply"
    SCHEDULED = "scheduled"
    QUOTE = "quote"
    REQUEST = "request"


class MessageStatus(models.TextChoices):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"


class ScheduledMessageStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class SmsFailureReason(models.TextChoices):
    NO_MOBILE = "no_mobile"
    COUNTRY_NOT_ALLOWED = "country_not_allowed"
    DAILY_CAP_REACHED = "daily_cap_reached"
    MESSAGE_TOO_LONG = "message_too_long"
    NO_BUSINESS_NUMBER = "no_business_number"
    REFUSED = "refused"
    UNDELIVERABLE = "undeliverable"
    OUTCOME_UNKNOWN = "outcome_unknown"
    EXPIRED = "expired"
    OVERDUE = "overdue"


class AutomaticReplyOutcome(models.TextChoices):
    SENT = "sent"
    ALREADY_SENT = "already_sent"
    NO_MOBILE = "no_mobile"
    COUNTRY_NOT_ALLOWED = "country_not_allowed"
    DAILY_CAP_REACHED = "daily_cap_reached"
    MESSAGE_TOO_LONG = "message_too_long"
    NO_BUSINESS_NUMBER = "no_business_number"


class Message(SyncedModel):
    client = models.ForeignKey("clients.Client", on_delete=models.CASCADE, related_name="messages")
    direction = models.CharField(max_length=3, choices=MessageDirection)
    channel = models.CharField(max_length=16, choices=MessageChannel)
    kind = models.CharField(max_length=16, choices=MessageKind, default=MessageKind.MANUAL)
    # The client's number in E.164, an alphanumeric sender such as a carrier's name, or empty for a Viber share.
    phone = models.CharField(max_length=MAX_SENDER_LENGTH, blank=True)
    body = models.TextField()
    status = models.CharField(max_length=16, choices=MessageStatus)
    failure_reason = models.CharField(max_length=32, choices=SmsFailureReason, null=True, blank=True)
    sent_at = models.DateTimeField(null=True, blank=True)

    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(null=True, blank=True)
    # Set from the moment a worker takes the message until the gateway refuses it.
    claimed_at = models.DateTimeField(null=True, blank=True)
    not_after = models.DateTimeField(null=True, blank=True)

    class Meta(SyncedModel.Meta):
        indexes = [
            *SyncedModel.Meta.indexes,
            models.Index(fields=["next_attempt_at"], condition=models.Q(status="queued"), name="queued_message_index"),
        ]


class Template(SyncedModel):
    title = models.CharField(max_length=60)
    body = models.TextField()


class ScheduledMessage(SyncedModel):
    client = models.ForeignKey("clients.Client", on_delete=models.CASCADE, related_name="scheduled_messages")
    body = models.TextField()
    send_at = models.DateTimeField()
    status = models.CharField(max_length=16, choices=ScheduledMessageStatus, default=ScheduledMessageStatus.PENDING)
    failure_reason = models.CharField(max_length=32, choices=SmsFailureReason, null=True, blank=True)
    appointment_id = models.UUIDField(null=True, blank=True, db_index=True)
    not_after = models.DateTimeField(null=True, blank=True)
    is_service_reminder = models.BooleanField(default=False)
    # Set when sending begins; from then on the row cannot be edited.
    message = models.OneToOneField(
        Message, on_delete=models.SET_NULL, null=True, blank=True, related_name="scheduled_message"
    )

    class Meta(SyncedModel.Meta):
        indexes = [
            *SyncedModel.Meta.indexes,
            models.Index(fields=["send_at"], condition=models.Q(status="pending"), name="pending_message_index"),
        ]


# The rows below hold no content and outlive the client, so that deleting a client resets no limit.


class DailySmsUsage(models.Model):
    account = models.ForeignKey("accounts.Account", on_delete=models.CASCADE, related_name="+")
    date = models.DateField()
    segment_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account", "date"], name="one_sms_usage_per_day")]


class AutomaticReplyRecord(models.Model):
    account = models.ForeignKey("accounts.Account", on_delete=models.CASCADE, related_name="+")
    phone_digest = models.CharField(max_length=64, db_index=True)
    called_at = models.DateTimeField()


class ReceivedSmsId(models.Model):
    provider_id = models.CharField(max_length=64, primary_key=True)
    received_at = models.DateTimeField(auto_now_add=True)
