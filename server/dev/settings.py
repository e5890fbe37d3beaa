"""Production settings with local defaults, the dev console and a stand-in for each unconfigured provider."""

from dev.environment import apply_default_environment, get_stand_in_settings

apply_default_environment()

from config.settings import *  # noqa: E402, F403
from config.settings.base import ALLOWED_HOSTS, INSTALLED_APPS, MIDDLEWARE  # noqa: E402

globals().update(get_stand_in_settings())

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
ALLOWED_HOSTS = [*ALLOWED_HOSTS, "localhost", "127.0.0.1"]

# The app's browser preview runs on another port; a phone needs no CORS.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key", "range"]
CORS_EXPOSE_HEADERS = ["X-Sync-Version", "Retry-After"]

# Test runs sign in many times from one address.
SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 1000
SIGN_IN_CODES_PER_IP_PER_HOUR = 10_000

STAND_IN_DELAY_SEC = 1.5
