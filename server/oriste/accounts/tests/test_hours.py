from datetime import date, datetime

import pytest

from oriste.accounts.hours import is_open_at
from oriste.accounts.models import Account, get_default_working_hours


def build_account(*, day_hours=None, **values):
    working_hours = [{**day, **(day_hours or {})} for day in get_default_working_hours()]
    return Account(working_hours=working_hours, **values)


def is_open(account, timestamp):
    return is_open_at(account, datetime.fromisoformat(timestamp))


@pytest.mark.parametrize(("time", "expected"), [("07:59", False), ("08:00", True), ("16:59", True), ("17:00", False)])
def test_opening_time_is_inclusive_and_closing_time_exclusive(time, expected):
    assert is_open(build_account(), f"2027-01-11T{time}+02:00") is expected


def test_saturday_is_closed_by_default():
    assert not is_open(build_account(), "2027-01-16T10:00+02:00")


def test_hours_follow_the_clock_change():
    assert is_open(build_account(), "2027-03-29T05:30Z")


@pytest.mark.parametrize(("timestamp", "expected"), [("2027-01-16T01:00", True), ("2027-01-11T01:00", False)])
def test_interval_past_midnight_belongs_to_the_day_it_starts(timestamp, expected):
    account = build_account(day_hours={"start": "20:00", "end": "02:00"})

    assert is_open(account, f"{timestamp}+02:00") is expected


@pytest.mark.parametrize(("time", "expected"), [("13:00", True), ("15:00", False), ("18:00", True)])
def test_split_hours_are_closed_between_the_intervals(time, expected):
    account = build_account(day_hours={"end": "14:00", "second_start": "17:00", "second_end": "21:00"})

    assert is_open(account, f"2027-01-11T{time}+02:00") is expected


@pytest.mark.parametrize("closed_on_holidays", [True, False])
def test_orthodox_easter_monday_follows_the_holiday_setting(closed_on_holidays):
    account = build_account(closed_on_holidays=closed_on_holidays)

    assert is_open(account, "2027-05-03T10:00+03:00") is not closed_on_holidays


@pytest.mark.parametrize(("day", "expected"), [("02", False), ("09", True)])
def test_business_that_opens_on_sundays_is_closed_on_orthodox_easter(day, expected):
    account = build_account(day_hours={"open": True}, closed_on_holidays=True)

    assert is_open(account, f"2027-05-{day}T10:00+03:00") is expected


@pytest.mark.parametrize(("day", "expected"), [("12", False), ("13", True)])
def test_time_off_includes_its_last_day(day, expected):
    assert is_open(build_account(time_off_until=date(2027, 1, 12)), f"2027-01-{day}T10:00+02:00") is expected
