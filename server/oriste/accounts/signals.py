from django.dispatch import Signal

# Sent once per account, inside its transaction, with the keyword argument `account`.
account_onboarded = Signal()
