from typing import Any

from django.utils import timezone

from oriste.appointments.models import Appointment, AppointmentStatus
from oriste.appointments.reminders import replace_reminder, schedule_reminder
from oriste.clients.activity import clear_preview, record_activity
from oriste.clients.models import ActivityKind
from oriste.core.transactions import account_transaction
from oriste.messaging.scheduling import cancel_reminders

REMINDER_INPUTS = {"client", "start_at", "status", "reminder_offset_min"}


def show_in_inbox(appointment: Appointment) -> None:
    start = appointment.start_at.astimezone(appointment.client.account.zone)
    record_activity(
        appointment.client,
        kind=ActivityKind.APPOINTMENT,
        item_id=appointment.id,
        occurred_at=timezone.now(),
        text=f"{start.day}/{start.month}, {start:%H:%M}",
    )


def create_appointment(**values: Any) -> Appointment:
    """A reminder that cannot be scheduled never refuses the appointment; `reminder_refusal` holds the reason."""
    appointment = Appointment(**values)
    with account_transaction(appointment.account_id):
        appointment.reminder_refusal = schedule_reminder(appointment)
        appointment.save()
        show_in_inbox(appointment)
    return appointment


def update_appointment(appointment: Appointment, **values: Any) -> None:
    changed_names = {name for name, value in values.items() if getattr(appointment, name) != value}
    previous_client_id = appointment.client_id
    for name, value in values.items():
        setattr(appointment, name, value)

    with account_transaction(appointment.account_id):
        if changed_names & REMINDER_INPUTS or appointment.reminder_refusal:
            appointment.reminder_refusal = replace_reminder(appointment)
        appointment.save()
        if "client" in changed_names or appointment.status == AppointmentStatus.CANCELLED:
            clear_preview(previous_client_id, item_id=appointment.id)
        if changed_names & {"client", "start_at"} and appointment.status == AppointmentStatus.SCHEDULED:
            show_in_inbox(appointment)


def delete_appointment(appointment: Appointment) -> None:
    with account_transaction(appointment.account_id):
        cancel_reminders(account_id=appointment.account_id, appointment_id=appointment.id)
        clear_preview(appointment.client_id, item_id=appointment.id)
        appointment.delete()
