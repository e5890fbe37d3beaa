from datetime import timedelta

import pytest
import time_machine

from dev.outbox import get_sent
from oriste.client_requests.tests.factories import create_open_request, fetch_request

DETAILS = {"name": "Γιώργος Πέτρου", "address": "Αιόλου 12", "email": "giorgos@example.com"}


@pytest.fixture
def submit_form(anonymous_api):
    return lambda request, details: anonymous_api.post(
        f"/r/{request.public_token}", details, format="multipart", follow=True
    )


def fetch_client_details(api, request):
    client = api.get(f"/clients/{request.client_id}").json()
    return {name: client[name] for name in DETAILS}


def test_details_fill_the_empty_fields_of_the_client(submit_form, api, account):
    request = create_open_request(account, "details", name="")

    response = submit_form(request, DETAILS)

    assert "Λάβαμε τα στοιχεία σας" in response.text
    assert fetch_client_details(api, request) == DETAILS


def test_details_only_propose_a_change_to_a_filled_field(submit_form, api, account):
    request = create_open_request(account, "details", name="Γιώργος")

    submit_form(request, DETAILS)

    answered_request = fetch_request(api, request)
    assert fetch_client_details(api, request)["name"] == "Γιώργος"
    assert (answered_request["answeredData"], answered_request["appliedFields"]) == (DETAILS, ["address", "email"])


def test_answer_notifies_the_technician(submit_form, api, account, events):
    submit_form(create_open_request(account, "details", name=""), DETAILS)

    assert [(push["title"], push["body"]) for push in get_sent("pushes")] == [("Γιώργος Πέτρου", "Έστειλε στοιχεία")]
    assert "request.answered" in [event["type"] for event in events]


def test_first_answer_stands(submit_form, api, account):
    request = create_open_request(account, "details")
    submit_form(request, DETAILS)

    submit_form(request, {"address": "Ερμού 1"})

    assert fetch_request(api, request)["answeredData"] == DETAILS


def test_stray_whitespace_is_removed(submit_form, api, account):
    request = create_open_request(account, "details", name="")

    submit_form(request, {name: f" {value.replace(' ', '  ')} " for name, value in DETAILS.items()})

    assert fetch_client_details(api, request) == DETAILS


@pytest.mark.parametrize(
    ("details", "expected_error"),
    [
        ({"email": "giorgos@"}, "Ελέγξτε το e-mail"),
        ({"name": "Α" * 121}, "Γράψτε έως 120 χαρακτήρες."),
        ({"name": "Α\x00"}, "μη έγκυρους χαρακτήρες"),
    ],
)
def test_invalid_field_shows_its_error_and_keeps_the_other_input(submit_form, api, account, details, expected_error):
    request = create_open_request(account, "details")

    page = submit_form(request, DETAILS | details).text

    assert expected_error in page
    assert 'value="Αιόλου 12"' in page
    assert fetch_request(api, request)["status"] == "open"


def test_empty_form_is_refused(submit_form, account):
    assert "τουλάχιστον ένα πεδίο" in submit_form(create_open_request(account, "details"), {"name": " "}).text


def test_expired_request_takes_no_details(submit_form, api, account):
    request = create_open_request(account, "details")

    with time_machine.travel(timedelta(days=7)):
        submit_form(request, DETAILS)

    assert fetch_request(api, request)["answeredData"] is None


def test_form_does_not_reveal_what_is_stored(anonymous_api, account):
    request = create_open_request(account, "details", address="Αιόλου 12")

    assert "Αιόλου" not in anonymous_api.get(f"/r/{request.public_token}").text
