import json
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.outbox import get_sent
from oriste.accounts.jobs import enqueue_pending_pushes
from oriste.accounts.models import Device, PendingPush
from oriste.accounts.push import send_call_end_push, send_call_push, send_push
from oriste.accounts.tests.factories import create_api_client

EVENT = {"eventId": "1", "caller": {"displayName": "Μαρία"}}


@pytest.fixture
def gateway(settings, httpserver):
    settings.PUSH_BACKEND = "oriste.providers.push.GorushBackend"
    settings.PUSH_GATEWAY_URL = httpserver.url_for("/api/push")
    httpserver.expect_request("/api/push", method="POST").respond_with_json({"counts": 1, "logs": [], "success": "ok"})
    return httpserver


def get_notification(gateway):
    [(request, _)] = gateway.log
    [notification] = request.json["notifications"]
    return notification


def send_test_push(account):
    send_push(account, title="Τίτλος", body="Κείμενο", path="/tasks")


def test_push_reaches_every_phone_of_the_account(api, account, commit):
    other_phone = create_api_client(account)

    with commit():
        send_test_push(account)

    assert {push["token"] for push in get_sent("pushes")} == {api.device.push_token, other_phone.device.push_token}


def test_signed_out_phone_gets_no_push(api, account, commit):
    api.post("/auth/sign-out")

    with commit():
        send_test_push(account)

    assert get_sent("pushes") == []


def test_push_whose_job_was_lost_is_sent_by_the_periodic_job(api, account, commit):
    send_test_push(account)

    with commit():
        enqueue_pending_pushes()

    assert len(get_sent("pushes")) == 1


def test_push_that_the_gateway_refused_is_retried(api, account, gateway, commit, time_machine):
    gateway.expect_oneshot_request("/api/push").respond_with_data(status=503)
    with commit():
        send_test_push(account)
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    with commit():
        enqueue_pending_pushes()

    assert [response.status_code for _, response in gateway.log] == [503, 200]
    assert not PendingPush.objects.exists()


@pytest.mark.parametrize(
    ("platform", "expected_code", "expected_data"),
    [("ios", 1, {"body": {"path": "/tasks"}}), ("android", 2, {"path": "/tasks"})],
)
def test_gateway_gets_the_platforms_notification_format(
    api, account, gateway, commit, platform, expected_code, expected_data
):
    Device.objects.update(platform=platform)

    with commit():
        send_test_push(account)

    expected = {"platform": expected_code, "title": "Τίτλος", "message": "Κείμενο", "data": expected_data}
    assert get_notification(gateway).items() >= expected.items()


def test_ios_call_push_uses_the_voip_topic(api, account, gateway, commit):
    Device.objects.update(platform="ios", voip_token="voip")

    with commit():
        send_call_push(account, EVENT)

    expected = {"tokens": ["voip"], "topic": "gr.oriste.app.voip", "push_type": "voip", "data": {"incomingCall": EVENT}}
    assert get_notification(gateway).items() >= expected.items()


def test_android_call_push_is_data_only(api, account, gateway, commit):
    with commit():
        send_call_push(account, EVENT)

    notification = get_notification(gateway)
    assert json.loads(notification["data"]["incomingCall"]) == EVENT
    assert not {"title", "message"} & notification.keys()


def test_call_end_push_is_data_only(api, account, gateway, commit):
    with commit():
        send_call_end_push(account, {"serverCallId": "1"})

    notification = get_notification(gateway)
    assert notification["data"] == {"messageType": "callEnded", "callEnded": '{"serverCallId": "1"}'}
    assert not {"title", "message"} & notification.keys()


def test_iphone_gets_no_call_end_push(api, account, commit):
    Device.objects.update(platform="ios")

    with commit():
        send_call_end_push(account, {"serverCallId": "1"})

    assert get_sent("callEnds") == []


def test_call_push_is_dropped_after_the_ring_time(api, account, commit, time_machine):
    with commit():
        send_call_push(account, EVENT)
        time_machine.move_to(timezone.now() + timedelta(seconds=31))

    assert get_sent("callPushes") == []
