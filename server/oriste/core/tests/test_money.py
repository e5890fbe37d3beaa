import pytest

from oriste.core.money import format_decimal, format_money


@pytest.mark.parametrize(("cents", "expected"), [(0, "0,00"), (5, "0,05"), (123450, "1.234,50")])
def test_money_uses_greek_separators(cents, expected):
    assert format_money(cents) == f"{expected}\u00a0€"


@pytest.mark.parametrize(("value", "expected"), [(0, "0"), (1500, "1,5"), (20_000, "20"), (10_000_000, "10.000")])
def test_decimal_has_no_trailing_zeros(value, expected):
    assert format_decimal(value, scale=3) == expected
