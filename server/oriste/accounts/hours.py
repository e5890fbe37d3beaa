from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from functools import cache
from typing import Any

import holidays
from dateutil.easter import EASTER_ORTHODOX, easter

from oriste.accounts.models import Account

MINUTES_PER_DAY = 24 * 60


@cache
def get_public_holidays(year: int) -> frozenset[date]:
    # The library omits Easter Sunday, which matters to a business that opens on Sundays.
    return frozenset({*holidays.country_holidays("GR", years=year), easter(year, EASTER_ORTHODOX)})


def parse_minute_of_day(text: str) -> int:
    value = time.fromisoformat(text)
    return value.hour * 60 + value.minute


def get_intervals(day_hours: dict[str, Any]) -> Iterator[range]:
    """Yields one weekday's open intervals, in minutes from its midnight. One that crosses midnight ends past 1440."""
    for start_key, end_key in (("start", "end"), ("second_start", "second_end")):
        if day_hours["open"] and day_hours[start_key]:
            start, end = parse_minute_of_day(day_hours[start_key]), parse_minute_of_day(day_hours[end_key])
            yield range(start, end if end >= start else end + MINUTES_PER_DAY)


def is_time_off(account: Account, day: date) -> bool:
    return account.time_off_until is not None and day <= account.time_off_until


def get_open_intervals(account: Account, day: date) -> list[range]:
    if is_time_off(account, day) or (account.closed_on_holidays and day in get_public_holidays(day.year)):
        return []
    return list(get_intervals(account.working_hours[day.weekday()]))


def is_open_at(account: Account, instant: datetime) -> bool:
    local_time = instant.astimezone(account.zone)
    minute = local_time.hour * 60 + local_time.minute
    today = get_open_intervals(account, local_time.date())
    yesterday = get_open_intervals(account, local_time.date() - timedelta(days=1))
    return any(minute in interval for interval in today) or any(
        minute + MINUTES_PER_DAY in interval for interval in yesterday
    )
