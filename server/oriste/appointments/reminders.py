from datetime import UTC, datetime, timedelta

from oriste.accounts.models import Account
from oriste.appointments.models import Appointment, AppointmentStatus, ReminderOffset, ReminderRefusal
from oriste.core.errors import RuleError
from oriste.messaging.scheduling import cancel_reminders, schedule_message

WEEKDAYS = ["τη Δευτέρα", "την Τρίτη", "την Τετάρτη", "την Πέμπτη", "την Παρασκευή", "το Σάββατο", "την Κυριακή"]

REFUSALS_BY_ERROR_CODE = {
    "send_at_too_soon": ReminderRefusal.TOO_LATE,
    "send_at_too_late": ReminderRefusal.TOO_FAR,
    "no_mobile": ReminderRefusal.NO_MOBILE,
    "country_not_allowed": ReminderRefusal.COUNTRY_NOT_ALLOWED,
}


def get_reminder_time(account: Account, start_at: datetime, offset_min: int) -> datetime:
    # Arithmetic on a local datetime keeps the wall-clock time across a clock change; on UTC it keeps the elapsed time.
    zone = account.zone if offset_min == ReminderOffset.ONE_DAY else UTC
    return (start_at.astimezone(zone) - timedelta(minutes=offset_min)).astimezone(UTC)


def get_reminder_text(account: Account, start_at: datetime) -> str:
    start = start_at.astimezone(account.zone)
    day = f"{WEEKDAYS[start.weekday()]} {start.day}/{start.month}"
    return f"{account.business_name}: Υπενθύμιση για το ραντεβού μας {day} στις {start:%H:%M}."


def replace_reminder(appointment: Appointment) -> ReminderRefusal | None:
    """Cancels the pending reminder and then acts as schedule_reminder."""
    cancel_reminders(account_id=appointment.account_id, appointment_id=appointment.id)
    return schedule_reminder(appointment)


def schedule_reminder(appointment: Appointment) -> ReminderRefusal | None:
    """Schedules the reminder that `appointment` asks for. Returns why that was not possible, if so."""
    if appointment.status != AppointmentStatus.SCHEDULED or appointment.reminder_offset_min is None:
        return None
    account = appointment.client.account
    try:
        schedule_message(
            client=appointment.client,
            body=get_reminder_text(account, appointment.start_at),
            send_at=get_reminder_time(account, appointment.start_at, appointment.reminder_offset_min),
            appointment_id=appointment.id,
            not_after=appointment.start_at,
        )
    except RuleError as error:
        return REFUSALS_BY_ERROR_CODE[error.code]
    return None
