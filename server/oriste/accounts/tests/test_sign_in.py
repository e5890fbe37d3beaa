import re
from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from oriste.accounts.models import Account, SignInCode
from oriste.accounts.tests.factories import AccountFactory, CommittingApiClient
from oriste.core.tests.concurrency import run_concurrently
from oriste.core.tests.responses import get_error_code

EMAIL = "new@example.com"


def request_code(client, email=EMAIL):
    client.post("/auth/code", {"email": email})
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_emailed_code_gives_a_working_token(anonymous_api):
    token = verify_code(anonymous_api, request_code(anonymous_api)).json()["token"]

    response = anonymous_api.get("/account", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.json()["email"] == EMAIL


def test_address_and_code_are_accepted_as_people_type_them(anonymous_api):
    account = AccountFactory(email=EMAIL)
    code = request_code(anonymous_api, " New@Example.com ")

    response = verify_code(anonymous_api, f"{code[:3]} {code[3:]} ", "NEW@example.com")

    assert response.json()["account"]["id"] == str(account.id)


def test_known_and_unknown_addresses_get_the_same_reply(anonymous_api, account):
    known = anonymous_api.post("/auth/code", {"email": account.email})
    unknown = anonymous_api.post("/auth/code", {"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")


def test_code_is_stored_as_a_digest(anonymous_api):
    code = request_code(anonymous_api)

    assert code not in SignInCode.objects.values_list().get()


def test_incorrect_code_creates_no_account(anonymous_api):
    response = verify_code(anonymous_api, get_incorrect_code(request_code(anonymous_api)))

    assert get_error_code(response) == "code_incorrect"
    assert not Account.objects.exists()


def test_code_works_once(anonymous_api):
    code = request_code(anonymous_api)
    verify_code(anonymous_api, code)

    assert get_error_code(verify_code(anonymous_api, code)) == "code_expired"


def test_code_expires_after_10_minutes(anonymous_api, time_machine):
    code = request_code(anonymous_api)
    time_machine.move_to(timezone.now() + timedelta(minutes=10, seconds=1))

    assert get_error_code(verify_code(anonymous_api, code)) == "code_expired"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(anonymous_api, failure_count, expected_status):
    code = request_code(anonymous_api)
    for _ in range(failure_count):
        verify_code(anonymous_api, get_incorrect_code(code))

    assert verify_code(anonymous_api, code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_share_the_limit(anonymous_api):
    incorrect_code = get_incorrect_code(request_code(anonymous_api))

    codes = run_concurrently(*[lambda: get_error_code(verify_code(CommittingApiClient(), incorrect_code))] * 8)

    assert sorted(codes) == ["code_incorrect"] * 5 + ["too_many_attempts"] * 3


def test_codes_are_limited_per_address(anonymous_api, settings):
    settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 1
    request_code(anonymous_api)

    response = anonymous_api.post("/auth/code", {"email": EMAIL}, REMOTE_ADDR="192.0.2.7")

    assert response.status_code == 429
    assert len(mail.outbox) == 1


def test_codes_are_limited_per_ip_whatever_the_caller_claims(anonymous_api, settings):
    settings.SIGN_IN_CODES_PER_IP_PER_HOUR = 1
    request_code(anonymous_api)

    response = anonymous_api.post("/auth/code", {"email": "other@example.com"}, HTTP_X_FORWARDED_FOR="192.0.2.7")

    assert response.status_code == 429


def test_unreachable_mail_server_is_reported(anonymous_api, settings, unused_tcp_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", unused_tcp_port
    anonymous_api.raise_request_exception = False

    response = anonymous_api.post("/auth/code", {"email": EMAIL})

    assert get_error_code(response) == "mail_unavailable"


def test_suspended_account_cannot_sign_in(anonymous_api):
    AccountFactory(email=EMAIL, is_active=False)

    assert get_error_code(verify_code(anonymous_api, request_code(anonymous_api))) == "account_suspended"
