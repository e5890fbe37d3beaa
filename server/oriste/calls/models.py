from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from oriste.core.models import SyncedModel
from oriste.messaging.models import AutomaticReplyOutcome


class CallDirection(models.TextChoices):
    INCOMING = "in"
    OUTGOING = "out"


class CallPhase(models.TextChoices):
    """An incoming call rings, then connects to the phone that answered. An outgoing call connects, then rings."""

    RINGING = "ringing"
    CONNECTING = "connecting"
    ACTIVE = "active"
    ENDED = "ended"


class CallStatus(models.TextChoices):
    """A call without talk time is MISSED if incoming and FAILED if outgoing."""

    ANSWERED = "answered"
    MISSED = "missed"
    FAILED = "failed"


class EndReason(models.TextChoices):
    COMPLETED = "completed"
    NO_ANSWER = "no_answer"
    BUSY = "busy"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    UNAVAILABLE = "unavailable"
    FAILED = "failed"


class SummaryState(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class Call(SyncedModel):
    client = models.ForeignKey("clients.Client", models.CASCADE, related_name="calls")
    direction = models.CharField(max_length=3, choices=CallDirection)
    # Empty if the caller withheld the number.
    from_number = models.CharField(max_length=20, blank=True)
    to_number = models.CharField(max_length=20)
    # The phone that answered or dialled. Not a foreign key, because signing out deletes the device.
    device_id = models.UUIDField(null=True)

    phase = models.CharField(max_length=10, choices=CallPhase)
    status = models.CharField(max_length=8, choices=CallStatus, null=True)
    end_reason = models.CharField(max_length=11, choices=EndReason, null=True)
    started_at = models.DateTimeField(default=timezone.now)
    # answered_at and duration_sec cover the talk time, which excludes the recording notice.
    answered_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    duration_sec = models.PositiveIntegerField(default=0)
    automatic_reply = models.CharField(max_length=24, choices=AutomaticReplyOutcome, null=True)

    # One WAV file per speaker, kept until `recording` is stored.
    client_audio = models.FileField(upload_to="call-audio/", blank=True)
    technician_audio = models.FileField(upload_to="call-audio/", blank=True)
    # Stereo AAC: the client on the left channel, the technician on the right.
    recording = models.FileField(upload_to="recordings/", blank=True)
    # Bar heights from 0 to 100.
    waveform = ArrayField(models.PositiveSmallIntegerField(), default=list, blank=True)
    # A list of {speaker, start_sec, text}. It is fetched on demand, not synced.
    transcript = models.JSONField(null=True, blank=True)
    has_transcript = models.BooleanField(default=False)

    summary = models.TextField(blank=True)
    next_steps = ArrayField(models.TextField(), default=list, blank=True)
    summary_state = models.CharField(max_length=8, choices=SummaryState, default=SummaryState.NONE)
    summary_retry_count = models.PositiveSmallIntegerField(default=0)
    suggested_name = models.TextField(blank=True)
    suggested_address = models.TextField(blank=True)
    suggested_visit_at = models.DateTimeField(null=True, blank=True)
    suggested_quote_description = models.TextField(blank=True)

    # When recover_overdue_calls next checks the recording and summary; null if no work remains.
    processing_due_at = models.DateTimeField(null=True, blank=True, db_index=True)
    # The worker run that holds the call.
    processing_claim_id = models.UUIDField(null=True, blank=True)
    processing_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta(SyncedModel.Meta):
        indexes = [
            *SyncedModel.Meta.indexes,
            models.Index(fields=["account", "started_at"]),
            models.Index(fields=["account"], condition=~models.Q(phase=CallPhase.ENDED), name="calls_call_live_idx"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(phase=CallPhase.ENDED) ^ models.Q(status__isnull=True),
                name="call_has_status_once_ended",
            )
        ]

    @property
    def is_incoming(self) -> bool:
        return self.direction == CallDirection.INCOMING

    @property
    def client_number(self) -> str:
        return self.from_number if self.is_incoming else self.to_number


class CallReceipt(models.Model):
    """Asterisk's ID for a call. It outlives the call, so a replayed callback cannot restore a deleted client."""

    provider_id = models.CharField(primary_key=True, max_length=150)
    account = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False)
    # Null if the caller was blocked or the call has been deleted.
    call = models.OneToOneField(Call, models.SET_NULL, null=True, related_name="receipt")
    # An outgoing call's share of the daily cap: its maximum duration while it is live, then its talk time.
    charged_sec = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["account", "created_at"])]


class SipCredential(models.Model):
    device = models.OneToOneField("accounts.Device", models.CASCADE, primary_key=True, related_name="+")
    # MD5 of "username:realm:password", the form that SIP digest authentication needs.
    digest = models.CharField(max_length=32)
    expires_at = models.DateTimeField()
