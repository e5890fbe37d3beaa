from datetime import datetime, timedelta

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from oriste.core.models import SyncedModel


class AppointmentStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    DONE = "done"
    CANCELLED = "cancelled"


class ReminderOffset(models.IntegerChoices):
    ONE_HOUR = 60
    ONE_DAY = 1440


class ReminderRefusal(models.TextChoices):
    TOO_LATE = "too_late"
    TOO_FAR = "too_far"
    NO_MOBILE = "no_mobile"
    COUNTRY_NOT_ALLOWED = "country_not_allowed"


class Appointment(SyncedModel):
    client = models.ForeignKey("clients.Client", models.CASCADE, related_name="appointments")
    start_at = models.DateTimeField()
    duration_min = models.PositiveSmallIntegerField(validators=[MinValueValidator(15), MaxValueValidator(480)])
    address = models.CharField(max_length=300, blank=True)
    note = models.CharField(max_length=2000, blank=True)
    status = models.CharField(max_length=10, choices=AppointmentStatus.choices, default=AppointmentStatus.SCHEDULED)
    reminder_offset_min = models.PositiveSmallIntegerField(choices=ReminderOffset.choices, null=True)
    reminder_refusal = models.CharField(max_length=20, choices=ReminderRefusal.choices, null=True, editable=False)

    class Meta(SyncedModel.Meta):
        indexes = [*SyncedModel.Meta.indexes, models.Index(fields=["account", "start_at"])]

    @property
    def end_at(self) -> datetime:
        return self.start_at + timedelta(minutes=self.duration_min)
