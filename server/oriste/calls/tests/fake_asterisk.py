import base64
import itertools
import time
from urllib.parse import parse_qsl

from django.conf import settings

from oriste.accounts.tests.factories import CommittingApiClient
from oriste.calls.models import Call

CALLER_NUMBER = "+306940000101"

provider_ids = (f"1800000000.{index}" for index in itertools.count())


def post_callback(route, **fields):
    credentials = base64.b64encode(f"asterisk:{settings.ASTERISK_CALLBACK_SECRET}".encode()).decode()
    response = CommittingApiClient().post(
        f"/callbacks/calls/{route}", fields, format="multipart", headers={"Authorization": f"Basic {credentials}"}
    )
    assert response.status_code in (200, 204), response.content
    return dict(parse_qsl(response.content.decode()))


class AsteriskChannel:
    """Sends the callbacks of one call, as the dialplan and the uploader do."""

    def __init__(self, **fields):
        self.fields = {"provider_id": next(provider_ids), "started_at": int(time.time()), **fields}
        self.instruction = None

    @property
    def call(self):
        return Call.objects.get(receipt__provider_id=self.fields["provider_id"])

    def route(self):
        self.instruction = post_callback("incoming" if self.fields["direction"] == "in" else "outgoing", **self.fields)
        return self

    def poll_progress(self):
        return post_callback("progress", provider_id=self.fields["provider_id"])

    def start_talk(self):
        post_callback("answered", provider_id=self.fields["provider_id"])

    def hang_up(self, dial_status="", **fields):
        post_callback("ended", **{**self.fields, "ended_at": int(time.time()), "dial_status": dial_status, **fields})

    def hang_up_after_talk(self, duration_sec=60, **fields):
        answered_at = self.fields["started_at"] + 10
        self.hang_up("ANSWER", answered_at=answered_at, ended_at=answered_at + duration_sec, **fields)


def build_incoming_channel(account, from_number=CALLER_NUMBER):
    return AsteriskChannel(direction="in", from_number=from_number, to_number=account.business_number)


def ring_account(account, from_number=CALLER_NUMBER):
    return build_incoming_channel(account, from_number).route()


def build_outgoing_channel(api, call_id):
    endpoint = api.post("/sip-credentials").json()["username"]
    return AsteriskChannel(direction="out", endpoint=endpoint, call_id=call_id)


def dial_number(api, to_number=CALLER_NUMBER):
    call_id = api.post("/calls", {"toNumber": to_number}).json()["id"]
    return build_outgoing_channel(api, call_id).route()
