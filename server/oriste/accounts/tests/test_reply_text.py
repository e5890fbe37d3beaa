from datetime import date, datetime

import pytest

from oriste.accounts.models import Account
from oriste.accounts.reply_text import get_automatic_reply_text


def build_account(**values):
    return Account(business_name="Ψυκτική", **values)


def get_reply(account, timestamp):
    return get_automatic_reply_text(account, datetime.fromisoformat(timestamp))


def test_time_off_reply_names_the_last_day():
    account = build_account(time_off_until=date(2027, 1, 12), time_off_reply="Λείπουμε ως {date}.")

    assert get_reply(account, "2027-01-11T10:00+02:00") == "Ψυκτική: Λείπουμε ως 12/1."


@pytest.mark.parametrize(("time", "expected"), [("10:00", "Ψυκτική: Σε δουλειά"), ("19:00", "Ψυκτική: Κλειστά")])
def test_missed_call_reply_applies_only_during_working_hours(time, expected):
    account = build_account(missed_call_reply="Σε δουλειά", out_of_hours_reply="Κλειστά")

    assert get_reply(account, f"2027-01-11T{time}+02:00") == expected


def test_reply_that_names_the_business_gets_no_prefix():
    assert (
        get_reply(build_account(out_of_hours_reply="Καλέσατε την Ψυκτική."), "2027-01-11T19:00Z")
        == "Καλέσατε την Ψυκτική."
    )
