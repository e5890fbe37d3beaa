from django.apps import AppConfig


class AppointmentsConfig(AppConfig):
    name = "oriste.appointments"

    def ready(self) -> None:
        from oriste.accounts.signals import account_updated
        from oriste.appointments.receivers import move_reminders_to_zone, retry_refused_reminders, turn_off_reminder
        from oriste.clients.signals import client_phones_saved
        from oriste.messaging.signals import reminder_cancelled

        account_updated.connect(move_reminders_to_zone)
        client_phones_saved.connect(retry_refused_reminders)
        reminder_cancelled.connect(turn_off_reminder)
