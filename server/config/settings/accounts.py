from config.environment import env

AUTH_USER_MODEL = "accounts.Account"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 12}},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 5
SIGN_IN_CODES_PER_IP_PER_HOUR = 30

# The EU, the EEA, the UK and Switzerland.
DEFAULT_COUNTRIES = "AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK"
ALLOWED_COUNTRIES: list[str] = env.list("ALLOWED_COUNTRIES", default=DEFAULT_COUNTRIES.split())

TRIAL_DAYS = env.int("TRIAL_DAYS", default=30)
PLAN_PRICES_CENTS: dict[str, int] = {
    "monthly": env.int("MONTHLY_PRICE_CENTS"),
    "yearly": env.int("YEARLY_PRICE_CENTS"),
}
PAYMENT_INSTRUCTIONS = env.str("PAYMENT_INSTRUCTIONS")
