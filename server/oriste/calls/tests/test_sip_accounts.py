import base64
import hashlib
import hmac
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from oriste.calls.tests.fake_asterisk import post_callback


def fetch_auth(username):
    return post_callback("sip/auth/single", id=username)


def test_asterisk_receives_the_digest_of_the_latest_password(api):
    api.post("/sip-credentials")
    credentials = api.post("/sip-credentials").json()

    expected_digest = hashlib.md5(f"{credentials['username']}:oriste:{credentials['password']}".encode()).hexdigest()
    assert fetch_auth(credentials["username"])["md5_cred"] == expected_digest


def test_sign_out_revokes_the_credential(api):
    username = api.post("/sip-credentials").json()["username"]

    api.post("/auth/sign-out")

    assert fetch_auth(username) == {}


def test_suspending_the_account_revokes_the_credential(account, api):
    username = api.post("/sip-credentials").json()["username"]

    account.is_active = False
    account.save()

    assert fetch_auth(username) == {}


def test_credential_expires(api):
    username = api.post("/sip-credentials").json()["username"]

    with time_machine.travel(timezone.now() + timedelta(hours=3)):
        assert fetch_auth(username) == {}


@pytest.mark.parametrize("username", ["", "carrier", "0" * 32])
def test_unknown_username_has_no_account(username):
    assert fetch_auth(username) == {}


def test_credentials_require_sign_in(anonymous_api):
    assert anonymous_api.post("/sip-credentials").status_code == 401


def test_ice_servers_come_from_the_settings_with_a_signed_turn_credential(api, settings):
    settings.STUN_URLS = ["stun:turn.example.com"]
    settings.TURN_URLS = ["turns:turn.example.com"]
    settings.TURN_SECRET = "turn-secret"

    stun_server, turn_server = api.post("/sip-credentials").json()["iceServers"]

    signature = hmac.digest(b"turn-secret", turn_server["username"].encode(), "sha1")
    assert (stun_server["urls"], turn_server["urls"]) == (settings.STUN_URLS, settings.TURN_URLS)
    assert base64.b64decode(turn_server["credential"]) == signature
    assert int(turn_server["username"].split(":")[0]) > timezone.now().timestamp()
