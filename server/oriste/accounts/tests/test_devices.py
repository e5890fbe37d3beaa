from datetime import timedelta

from django.utils import timezone

from oriste.accounts.models import Device
from oriste.accounts.tests.factories import AccountFactory, create_api_client
from oriste.core.tests.responses import get_error_code


def test_token_is_stored_as_a_digest(api):
    assert api.token not in Device.objects.values_list().get()


def test_sign_out_revokes_the_token(api):
    api.post("/auth/sign-out")

    assert get_error_code(api.get("/account")) == "token_revoked"


def test_unused_token_expires_after_90_days(api, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))

    assert get_error_code(api.get("/account")) == "token_expired"


def test_use_extends_the_session(api, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=60))
    api.get("/account")
    time_machine.shift(timedelta(days=60))

    assert api.get("/account").status_code == 200


def test_device_list_marks_the_current_phone(api, account):
    other_phone = create_api_client(account)

    devices = {device["id"]: device["isCurrent"] for device in api.get("/devices").json()}

    assert devices == {str(api.device.id): True, str(other_phone.device.id): False}


def test_another_phone_can_be_signed_out_remotely(api, account):
    other_phone = create_api_client(account)

    api.delete(f"/devices/{other_phone.device.id}")

    assert get_error_code(other_phone.get("/account")) == "token_revoked"


def test_push_token_moves_to_the_installations_latest_session(api):
    later_session = create_api_client(AccountFactory())

    later_session.patch("/devices/current", {"pushToken": api.device.push_token})

    assert Device.objects.get(push_token=api.device.push_token) == later_session.device
