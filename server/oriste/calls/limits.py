from datetime import timedelta

RING_TIMEOUT = timedelta(seconds=30)
# How long after the ring timeout the phone that answered may still register.
REGISTRATION_GRACE = timedelta(seconds=10)
MAX_CALL_DURATION = timedelta(hours=2)
