from decimal import Decimal

GREEK_SEPARATORS = str.maketrans(",.", ".,")


def format_money(cents: int) -> str:
    """Formats 123450 as "1.234,50 €", with a no-break space."""
    return f"{Decimal(cents).scaleb(-2):,.2f}\u00a0€".translate(GREEK_SEPARATORS)


def format_decimal(value: int, *, scale: int) -> str:
    """Formats `value` / 10**`scale` in Greek notation, without trailing zeros."""
    return f"{Decimal(value).scaleb(-scale).normalize():,f}".translate(GREEK_SEPARATORS)
