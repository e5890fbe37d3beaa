import re

from django.core.exceptions import ImproperlyConfigured

from config.environment import env

SMS_BACKEND = "oriste.providers.sms.KannelBackend"
SMS_DAILY_SEGMENT_LIMIT = env.int("SMS_DAILY_SEGMENT_LIMIT", default=1000)

KANNEL_URL = env.str("KANNEL_URL")
KANNEL_USERNAME = env.str("KANNEL_USERNAME")
KANNEL_PASSWORD = env.str("KANNEL_PASSWORD")
# This server's base URL as Kannel reaches it.
KANNEL_CALLBACK_URL = env.str("KANNEL_CALLBACK_URL", default="http://127.0.0.1:8080")
KANNEL_CALLBACK_SECRET = env.str("KANNEL_CALLBACK_SECRET")

# Kannel takes the secret from a URL, where it neither decodes escapes nor tolerates reserved characters.
if not re.fullmatch(r"[\w-]{16,}", KANNEL_CALLBACK_SECRET, re.ASCII):
    raise ImproperlyConfigured("KANNEL_CALLBACK_SECRET must be 16 or more letters, digits, hyphens or underscores.")
