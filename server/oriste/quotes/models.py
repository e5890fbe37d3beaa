from django.conf import settings
from django.db import models
from django.utils import timezone

from oriste.core.link_pages import generate_public_token
from oriste.core.models import SyncedModel


class QuoteStatus(models.TextChoices):
    DRAFT = "draft"
    SENT = "sent"
    VIEWED = "viewed"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"


class QuoteDecision(models.TextChoices):
    ACCEPTED = "accepted"
    DECLINED = "declined"


UNDECIDED_STATUSES = (QuoteStatus.SENT, QuoteStatus.VIEWED)


class Quote(SyncedModel):
    client = models.ForeignKey("clients.Client", on_delete=models.CASCADE, related_name="quotes")
    revision_of = models.ForeignKey("self", null=True, blank=True, on_delete=models.SET_NULL, related_name="revisions")
    number = models.CharField(max_length=20)
    # A list of totals.QuoteLine.
    lines = models.JSONField(default=list)
    valid_days = models.PositiveSmallIntegerField(default=30)
    notes = models.TextField(blank=True, max_length=2000)
    net_total_cents = models.BigIntegerField(default=0)
    vat_total_cents = models.BigIntegerField(default=0)
    gross_total_cents = models.BigIntegerField(default=0)
    status = models.CharField(max_length=8, choices=QuoteStatus, default=QuoteStatus.DRAFT)
    is_superseded = models.BooleanField(default=False)
    public_token = models.CharField(max_length=22, unique=True, default=generate_public_token)
    sent_at = models.DateTimeField(null=True, blank=True)
    viewed_at = models.DateTimeField(null=True, blank=True)
    decided_at = models.DateTimeField(null=True, blank=True)
    # The last instant of the last valid day, in the account's zone.
    expires_at = models.DateTimeField(null=True, blank=True)
    # When the follow-up task is due; null once that has been handled.
    follow_up_at = models.DateTimeField(null=True, blank=True)
    # The fields of link_pages.Business at the time of sending.
    business = models.JSONField(default=dict, blank=True)

    class Meta(SyncedModel.Meta):
        constraints = [models.UniqueConstraint(fields=["account", "number"], name="quote_number_unique")]
        indexes = [*SyncedModel.Meta.indexes, models.Index(fields=["status", "expires_at"])]

    @property
    def public_url(self) -> str:
        return f"{settings.PUBLIC_URL}/q/{self.public_token}"

    @property
    def is_open(self) -> bool:
        """False as soon as `expires_at` has passed, even before the expiry job has set the status."""
        return self.status in UNDECIDED_STATUSES and self.expires_at is not None and timezone.now() <= self.expires_at

    @property
    def is_decided(self) -> bool:
        return self.status in QuoteDecision.values


class QuoteNumberCounter(models.Model):
    """Outlives the quotes that it numbered, so the number of a deleted quote is never reused."""

    account = models.ForeignKey("accounts.Account", on_delete=models.CASCADE, related_name="+")
    year = models.PositiveSmallIntegerField()
    last_number = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account", "year"], name="quote_number_counter_unique")]
