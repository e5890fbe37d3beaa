import json
import re
import uuid

import pytest
from django.apps import apps

from dev.demo.account import DEMO_EMAIL
from oriste.notes.models import NotePhoto
from oriste.sync.tests.phone_cache import PhoneCache
from tests.operations import OPERATIONS

PUBLIC_OPERATIONS = {"POST /auth/code", "POST /auth/verify", "POST /requests/{token}/photos"}
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if str(operation) not in PUBLIC_OPERATIONS]

ID_PARAMETER = re.compile(r"\{(id|\w+Id)\}")

# The model that the ID after a path segment, or in a body field, refers to. A new route must add its own.
MODELS = {
    "appointments": "appointments.Appointment",
    "calls": "calls.Call",
    "clientId": "clients.Client",
    "clients": "clients.Client",
    "devices": "accounts.Device",
    "messages": "messaging.Message",
    "notes": "notes.Note",
    "photos": "notes.NotePhoto",
    "quotes": "quotes.Quote",
    "request-photos": "client_requests.RequestPhoto",
    "requests": "client_requests.ClientRequest",
    "revisionOfId": "quotes.Quote",
    "scheduled-messages": "messaging.ScheduledMessage",
    "sourceCallId": "calls.Call",
    "tasks": "tasks.Task",
    "templates": "messaging.Template",
}


def get_demo_id(name):
    if name == "notes":
        # The note whose photo the same path names.
        return NotePhoto.objects.earliest("pk").note_id
    rows = apps.get_model(MODELS[name])._default_manager
    return (rows.filter(account__email=DEMO_EMAIL) if hasattr(rows.model, "account") else rows).earliest("pk").pk


def get_unknown_id(name):
    return uuid.UUID(int=0)


def build_path(operation, get_id):
    path = re.sub(r"([\w-]+)/\{(?:id|\w+Id)\}", lambda match: f"{match[1]}/{get_id(match[1])}", operation.path)
    return path.replace("{collection}", "clients")


def send_request(client, operation, path, body=None):
    """Returns the status and the (code, field) of each error."""
    response = client.generic(operation.method, path, json.dumps(body or {}), "application/json")
    errors = response.json()["errors"] if response.status_code >= 400 else []
    return response.status_code, {(error["code"], error["attr"]) for error in errors}


def get_reference_fields(operation):
    return [name for name in operation.body_properties if name.endswith("Id") and name in MODELS]


@pytest.fixture
def unchanged_demo_account(demo_api):
    rows = PhoneCache(demo_api).pull_all()
    yield
    assert PhoneCache(demo_api).pull_all() == rows


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_request_without_a_token_gets_401(anonymous_api, operation):
    status, _ = send_request(anonymous_api, operation, build_path(operation, get_unknown_id))

    assert status == 401


def test_every_id_field_of_a_request_body_has_a_model():
    fields = {
        name
        for operation in OPERATIONS
        for name, schema in operation.body_properties.items()
        if schema.get("format") == "uuid" and name != "id"
    }

    assert fields <= MODELS.keys()


def test_another_accounts_id_in_a_path_is_answered_like_an_unknown_id(unchanged_demo_account, api, subtests):
    for operation in filter(lambda operation: ID_PARAMETER.search(operation.path), PRIVATE_OPERATIONS):
        with subtests.test(str(operation)):
            status, errors = send_request(api, operation, build_path(operation, get_demo_id))

            assert status == 404
            assert (status, errors) == send_request(api, operation, build_path(operation, get_unknown_id))


def test_another_accounts_id_in_a_body_is_answered_like_an_unknown_id(unchanged_demo_account, api, subtests):
    for operation in filter(lambda operation: "{" not in operation.path, PRIVATE_OPERATIONS):
        for field in get_reference_fields(operation):
            with subtests.test(f"{operation} {field}"):
                reply = send_request(api, operation, operation.path, {field: str(get_demo_id(field))})

                assert reply == send_request(api, operation, operation.path, {field: str(get_unknown_id(field))})


def test_own_row_cannot_be_moved_to_another_accounts_client(demo_api, api, subtests):
    other_client_id = api.post("/clients", {"name": "Πελάτης"}).json()["id"]

    for operation in PRIVATE_OPERATIONS:
        if operation.method == "PATCH" and "clientId" in operation.body_properties:
            with subtests.test(str(operation)):
                path = build_path(operation, get_demo_id)

                assert ("does_not_exist", "clientId") in send_request(
                    demo_api, operation, path, {"clientId": other_client_id}
                )[1]


def test_another_accounts_id_cannot_be_taken_for_a_new_row(unchanged_demo_account, api, subtests):
    valid_fields = {
        "clientId": api.post("/clients", {"name": "Πελάτης", "phones": ["+306940000199"]}).json()["id"],
        "toNumber": "+306940000199",
        "kind": "photo",
        "channel": "viber_share",
        "message": "Κείμενο",
    }
    for operation in PRIVATE_OPERATIONS:
        if operation.method == "POST" and "id" in operation.body_properties:
            with subtests.test(str(operation)):
                body = {**valid_fields, "id": str(get_demo_id(operation.path.strip("/")))}

                assert ("unique", "id") in send_request(api, operation, operation.path, body)[1]


def test_new_account_reads_no_row_of_another(demo_api, api, subtests):
    demo_ids = [record_id for _, record_id in PhoneCache(demo_api).pull_all()]

    for operation in filter(lambda operation: operation.method == "GET" and "{" not in operation.path, OPERATIONS):
        with subtests.test(str(operation)):
            text = api.get(operation.path).text

            assert not [record_id for record_id in demo_ids if record_id in text]
