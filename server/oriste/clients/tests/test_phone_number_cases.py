"""The app's Jest suite reads the same file of cases."""

import json
from pathlib import Path

import pytest

from oriste.core.phone_numbers import format_phone_number, is_mobile_number, parse_phone_number

CASES = json.loads((Path(__file__).parents[4] / "test-cases" / "phone-numbers.json").read_text())


@pytest.mark.parametrize("case", CASES["parsing"], ids=lambda case: case["input"])
def test_parses_like_the_app(case):
    assert parse_phone_number(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["numbers"], ids=lambda case: case["number"])
def test_formats_like_the_app(case):
    assert format_phone_number(case["number"]) == case["formatted"]


@pytest.mark.parametrize("case", CASES["numbers"], ids=lambda case: case["number"])
def test_classifies_like_the_app(case):
    assert is_mobile_number(case["number"]) == case["isMobile"]
