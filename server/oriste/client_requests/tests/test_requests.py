from datetime import timedelta

import pytest
import time_machine

from dev.outbox import get_sent
from oriste.client_requests.jobs import expire_due_requests
from oriste.client_requests.models import ClientRequest
from oriste.client_requests.tests.factories import create_open_request, fetch_request
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.responses import get_error_code


def post_request(api, client, channel):
    body = {"clientId": str(client.id), "kind": "photo", "channel": channel, "message": "Στείλτε φωτογραφίες."}
    return api.post("/requests", body)


def test_sms_carries_the_message_and_the_link(api, account):
    request = post_request(api, ClientFactory(account=account), "sms").json()

    assert [sms["body"] for sms in get_sent("sms")] == [f"Στείλτε φωτογραφίες.\n{request['publicUrl']}"]


def test_viber_request_sends_no_sms(api, account):
    request = post_request(api, ClientFactory(account=account), "viber_share").json()

    assert (request["status"], get_sent("sms")) == ("open", [])


def test_refused_sms_leaves_no_request(api, account):
    response = post_request(api, ClientFactory(account=account, phones=[]), "sms")

    assert get_error_code(response) == "no_mobile"
    assert not ClientRequest.objects.exists()


@pytest.mark.parametrize(("hour_count", "expected_status"), [(167, "open"), (168, "expired")])
def test_request_expires_after_seven_days(api, account, hour_count, expected_status):
    request = create_open_request(account, "photo")

    with time_machine.travel(timedelta(hours=hour_count)):
        expire_due_requests()

    assert fetch_request(api, request)["status"] == expected_status


@pytest.mark.parametrize("kind", ["photo", "details"])
def test_page_shows_the_business_and_the_message_in_under_50_kb(anonymous_api, account, kind):
    response = anonymous_api.get(f"/r/{create_open_request(account, kind).public_token}")

    assert response.text.count("Υδραυλικά Νικολάου") == 1
    assert "Πείτε μας περισσότερα." in response.text
    assert len(response.content) < 50_000


@pytest.mark.parametrize("kind", ["photo", "details"])
def test_expired_link_gets_a_notice(anonymous_api, account, kind):
    request = create_open_request(account, kind)

    with time_machine.travel(timedelta(days=7)):
        assert "Ο σύνδεσμος έχει λήξει" in anonymous_api.get(f"/r/{request.public_token}").text


def test_link_of_a_deleted_client_is_unknown(api, anonymous_api, account):
    request = create_open_request(account, "details")

    api.delete(f"/clients/{request.client_id}")

    assert anonymous_api.get(f"/r/{request.public_token}").status_code == 404
