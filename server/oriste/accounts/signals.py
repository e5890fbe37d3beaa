from django.dispatch import Signal

# Sent once per account, inside its transaction, with the keyword argument `account`.
account_onboarded = Signal()

# Sent inside the account's transaction, with `account` and `previous_values`: the old value of each changed field.
account_updated = Signal()
