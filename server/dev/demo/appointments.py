from datetime import datetime, time, timedelta

from django.utils import timezone

from dev.demo.clients import get_demo_client
from oriste.accounts.models import Account
from oriste.appointments.models import Appointment, AppointmentStatus, ReminderOffset
from oriste.appointments.reminders import replace_reminder

# Client key, days from today, start time, duration in minutes and job note.
VISITS = [
    ("sotiris", -20, "10:00", 120, "Σέρβις λέβητα"),
    ("anna", -16, "09:00", 60, "Αλλαγή μπαταρίας νιπτήρα"),
    ("building", -12, "11:00", 180, "Διαρροή στην κεντρική στήλη"),
    ("christos", -9, "15:00", 60, "Καζανάκι που τρέχει"),
    ("bakery", -6, "08:00", 90, "Απόφραξη λιποσυλλέκτη"),
    ("eleni", -4, "12:00", 60, "Εξαέρωση σωμάτων"),
    ("giorgos", -3, "09:30", 120, "Σύνδεση πλυντηρίου πιάτων"),
    ("taverna", -2, "10:00", 60, "Έλεγχος πίεσης"),
    ("kostas", 0, "08:30", 60, "Μέτρηση για την ανακαίνιση του μπάνιου"),
    ("nikos", 0, "12:30", 60, "Βουλωμένος νεροχύτης"),
    ("taverna", 0, "14:00", 90, "Διαρροή στην κουζίνα"),
    ("dimitra", 0, "20:00", 45, "Στάζει η βρύση της βεράντας"),
    ("maria", 1, "10:00", 90, "Θερμοσίφωνας"),
    ("kostas", 3, "08:30", 300, "Νέες σωληνώσεις μπάνιου"),
    ("katerina", 3, "13:00", 60, "Φίλτρο νερού"),
    ("manolis", 4, "11:00", 120, "Συντήρηση ηλιακού"),
    ("sofia", 8, "09:00", 60, "Αλλαγή σιφονιού"),
]


def create_demo_rows(account: Account) -> None:
    now = timezone.now()
    for client_key, day_offset, start_time, duration_min, note in VISITS:
        client = get_demo_client(account, client_key)
        day = now.astimezone(account.zone).date() + timedelta(days=day_offset)
        start_at = datetime.combine(day, time.fromisoformat(start_time), account.zone)
        appointment = Appointment(
            account=account,
            client=client,
            start_at=start_at,
            duration_min=duration_min,
            address=client.address,
            note=note,
            created_at=min(start_at - timedelta(days=2), now - timedelta(days=4)),
        )
        if day_offset == 1:
            appointment.created_at = now - timedelta(hours=1)
        if appointment.end_at < now:
            appointment.status = AppointmentStatus.DONE
        elif day_offset > 0:
            appointment.reminder_offset_min = ReminderOffset.ONE_HOUR if day_offset == 1 else ReminderOffset.ONE_DAY
            appointment.reminder_refusal = replace_reminder(appointment)
        appointment.save()
