from django.dispatch import Signal

# Sent when the technician cancels a pending reminder, inside the transaction, with the argument `appointment_id`.
reminder_cancelled = Signal()
