"""Keeps reminders in step with changes made in other apps. Each runs inside the sender's account transaction."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from oriste.accounts.models import Account
from oriste.appointments.models import Appointment, ReminderRefusal
from oriste.appointments.reminders import replace_reminder
from oriste.clients.models import Client
from oriste.messaging.models import ScheduledMessage, ScheduledMessageStatus

PHONE_REFUSALS = (ReminderRefusal.NO_MOBILE, ReminderRefusal.COUNTRY_NOT_ALLOWED)


def turn_off_reminder(appointment_id: UUID, **kwargs: Any) -> None:
    """Without this, the next change to the appointment would schedule the cancelled reminder again."""
    Appointment.objects.filter(id=appointment_id).update(reminder_offset_min=None)


def retry_refused_reminders(client: Client, **kwargs: Any) -> None:
    if client.sms_phone:
        replace_reminders(client.appointments.filter(reminder_refusal__in=PHONE_REFUSALS, start_at__gt=timezone.now()))


def move_reminders_to_zone(account: Account, previous_values: dict[str, Any], **kwargs: Any) -> None:
    if "timezone" in previous_values:
        reminders = ScheduledMessage.objects.filter(account=account, status=ScheduledMessageStatus.PENDING)
        replace_reminders(Appointment.objects.filter(id__in=reminders.values("appointment_id")))


def replace_reminders(appointments: QuerySet[Appointment]) -> None:
    for appointment in appointments:
        appointment.reminder_refusal = replace_reminder(appointment)
        appointment.save()
