import pytest

from dev.outbox import get_sent
from oriste.accounts.models import get_default_working_hours
from oriste.accounts.numbers import assign_pending_numbers, find_account_by_number
from oriste.accounts.tests.factories import AccountFactory, BusinessNumberFactory, create_api_client
from oriste.core.tests.concurrency import run_concurrently
from oriste.core.tests.responses import get_error_code

DETAILS = {"businessName": "Ψυκτική Αιγαίου", "trade": "refrigeration"}


def create_new_account_client():
    return create_api_client(AccountFactory(onboarded_at=None, line=None, business_name=""))


def build_week(**monday):
    week = [
        {"weekday": day["weekday"], "open": True, "start": "08:00", "end": "14:00"}
        for day in get_default_working_hours()
    ]
    week[0].update(monday)
    return week


def test_onboarding_assigns_a_free_number():
    line = BusinessNumberFactory()

    account = create_new_account_client().post("/account/onboarding", DETAILS).json()

    assert (account["isOnboarded"], account["businessNumber"]) == (True, line.number)


def test_onboarding_needs_only_the_name_and_trade():
    response = create_new_account_client().post("/account/onboarding", {})

    assert [error["attr"] for error in response.json()["errors"]] == ["businessName", "trade"]


def test_repeated_onboarding_keeps_the_number():
    line, _ = BusinessNumberFactory.create_batch(2)
    client = create_new_account_client()
    client.post("/account/onboarding", DETAILS)

    assert client.post("/account/onboarding", DETAILS).json()["businessNumber"] == line.number


def test_onboarding_completes_with_an_empty_pool():
    account = create_new_account_client().post("/account/onboarding", DETAILS).json()

    assert (account["isOnboarded"], account["businessNumber"]) == (True, None)


def test_waiting_account_gets_a_new_number_with_a_push(commit):
    client = create_new_account_client()
    client.post("/account/onboarding", DETAILS)
    BusinessNumberFactory(number="+302100000555")

    with commit():
        assign_pending_numbers()

    assert client.get("/account").json()["businessNumber"] == "+302100000555"
    assert [push["body"] for push in get_sent("pushes")] == ["210 000 0555"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_onboardings_get_different_numbers():
    lines = BusinessNumberFactory.create_batch(4)
    clients = [create_new_account_client() for _ in lines]

    responses = run_concurrently(
        *[lambda client=client: client.post("/account/onboarding", DETAILS) for client in clients]
    )

    assert {response.json()["businessNumber"] for response in responses} == {line.number for line in lines}


def test_account_is_found_by_its_sms_sender():
    account = AccountFactory(line__sms_sender="+306900000001")

    assert find_account_by_number("+306900000001") == account


@pytest.mark.parametrize("text", ["123456783", "EL123456783", " el 123 456 783", "ΕΛ123456783"])
def test_valid_vat_number_is_stored_as_nine_digits(api, text):
    assert api.patch("/account", {"vatNumber": text}).json()["vatNumber"] == "123456783"


@pytest.mark.parametrize("text", ["123456781", "000000000", "12345"])
def test_invalid_vat_number_is_refused(api, text):
    assert get_error_code(api.patch("/account", {"vatNumber": text})) == "invalid_vat_number"


def test_split_hours_are_saved(api):
    week = build_week(secondStart="17:00", secondEnd="21:00")

    assert api.patch("/account", {"workingHours": week}).json()["workingHours"][0] == week[0]


@pytest.mark.parametrize(
    ("week", "expected_code"),
    [
        (build_week(end="08:00"), "empty_interval"),
        (build_week(secondStart="17:00"), "empty_interval"),
        (build_week(secondStart="13:00", secondEnd="18:00"), "overlapping_intervals"),
        (build_week(weekday=1), "invalid_weekdays"),
        ([{"weekday": 0}], "required"),
    ],
)
def test_invalid_hours_are_refused(api, week, expected_code):
    assert get_error_code(api.patch("/account", {"workingHours": week})) == expected_code


def test_unknown_time_zone_is_refused(api):
    assert get_error_code(api.patch("/account", {"timezone": "../etc"})) == "invalid_timezone"


@pytest.mark.parametrize("name", ["US/Eastern", "Europe/Kiev", "EET"])
def test_time_zone_alias_is_refused(api, name):
    assert get_error_code(api.patch("/account", {"timezone": name})) == "invalid_timezone"


@pytest.mark.parametrize("name", ["Europe/Athens", "America/New_York", "Europe/Amsterdam", "Asia/Nicosia", "UTC"])
def test_time_zone_name_is_saved(api, name):
    assert api.patch("/account", {"timezone": name}).json()["timezone"] == name


def test_account_that_stores_a_time_zone_alias_saves_other_fields():
    api = create_api_client(AccountFactory(timezone="Europe/Kiev"))

    assert api.patch("/account", DETAILS).status_code == 200
