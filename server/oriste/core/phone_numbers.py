import unicodedata

import phonenumbers
from django.conf import settings
from phonenumbers import PhoneNumberFormat, PhoneNumberType

HOME_REGION = "GR"
HOME_PREFIX = "+30"
MOBILE_TYPES = {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}
SURCHARGED_TYPES = {
    PhoneNumberType.PREMIUM_RATE,
    PhoneNumberType.SHARED_COST,
    PhoneNumberType.PERSONAL_NUMBER,
    PhoneNumberType.PAGER,
    PhoneNumberType.UNKNOWN,
}


def parse_phone_number(text: str) -> str | None:
    """Returns `text` in E.164, or None if it is not a valid number. A number without a prefix is Greek."""
    visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    try:
        number = phonenumbers.parse(visible_text, HOME_REGION)
    except phonenumbers.NumberParseException:
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164) if phonenumbers.is_valid_number(number) else None


def parse_carrier_number(text: str) -> str | None:
    """Like parse_phone_number, and also accepts a foreign number whose plus sign the carrier omitted."""
    return parse_phone_number(text) or parse_phone_number(f"+{text.strip()}")


def format_phone_number(e164: str) -> str:
    """Formats a Greek number as 694 000 0101, and any other in international format."""
    if not e164.startswith(HOME_PREFIX):
        return phonenumbers.format_number(phonenumbers.parse(e164), PhoneNumberFormat.INTERNATIONAL)
    digits = e164.removeprefix(HOME_PREFIX)
    return f"{digits[:3]} {digits[3:6]} {digits[6:]}"


def is_mobile_number(e164: str) -> bool:
    return phonenumbers.number_type(phonenumbers.parse(e164)) in MOBILE_TYPES


def is_premium_number(e164: str) -> bool:
    """True for premium-rate and shared-cost numbers, and for any number whose tariff is unknown."""
    return phonenumbers.number_type(phonenumbers.parse(e164)) in SURCHARGED_TYPES


def is_allowed_country(e164: str) -> bool:
    return phonenumbers.region_code_for_number(phonenumbers.parse(e164)) in settings.ALLOWED_COUNTRIES
