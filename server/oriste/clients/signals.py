from django.dispatch import Signal

# Sent after a client's phones and merges are saved, inside the account transaction, with the argument `client`.
client_phones_saved = Signal()

# Sent after the technician blocks a client, inside the account transaction, with the argument `client`.
client_blocked = Signal()
