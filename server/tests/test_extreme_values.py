"""Puts one extreme value at a time into a valid request, which reaches the rules that generated requests rarely do."""

import json
from base64 import b64encode
from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from oriste.clients.tests.factories import ClientFactory
from tests.operations import OPERATIONS

EXTREME_NUMBERS = [-(10**30), -1, 2**15, 2**31, 10**30, 1e308]
EXTREME_DATES = ["0001-01-01", "9999-12-31"]
EXTREME_INSTANTS = ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"]
EXTREME_TEXTS = ["a\x00b", "\ud800", "9" * 400]

NEXT_WEEK = (timezone.now() + timedelta(days=7)).isoformat()
LINE = {"description": "Εργατικά", "quantityMilli": 10_000_000, "unitPriceCents": 100_000_000, "vatRateBps": 2400}
# The fields that each collection requires besides `clientId`.
VALID_BODIES = {
    "/appointments": {"startAt": NEXT_WEEK, "durationMin": 60, "reminderOffsetMin": 60},
    "/calls": {"toNumber": "+306940000199"},
    "/clients": {"name": "Νέος", "phones": ["+306940000198"]},
    "/messages": {"body": "Έρχομαι"},
    "/notes": {"text": "Βάνα"},
    "/quotes": {"lines": [LINE]},
    "/requests": {"kind": "photo", "message": "Μια φωτογραφία:"},
    "/scheduled-messages": {"body": "Αύριο", "sendAt": NEXT_WEEK},
    "/tasks": {"title": "Κλήση"},
    "/templates": {"title": "Νέο", "body": "Γεια"},
}
CREATE_OPERATIONS = [item for item in OPERATIONS if item.method == "POST" and item.path in VALID_BODIES]
UPDATE_OPERATIONS = [item for item in OPERATIONS if item.method == "PATCH"]


def generate_extreme_values(schema, valid_value):
    if isinstance(valid_value, dict):
        for name, item in valid_value.items():
            yield from ({**valid_value, name: value} for value in generate_extreme_values({}, item))
    elif isinstance(valid_value, list):
        yield from ([value, *valid_value[1:]] for value in generate_extreme_values({}, valid_value[0]))
    elif schema.get("type") == "integer" or isinstance(valid_value, int):
        yield from EXTREME_NUMBERS
    else:
        yield from {"date": EXTREME_DATES, "date-time": EXTREME_INSTANTS}.get(schema.get("format"), EXTREME_TEXTS)


def find_server_errors(api, operation, path, valid_body):
    """Returns each (field, value) that gets a 5xx. Every request is rolled back."""
    api.raise_request_exception, errors = False, []
    for name, schema in operation.body_properties.items():
        for value in generate_extreme_values(schema, valid_body.get(name)):
            with transaction.atomic():
                body = json.dumps({**valid_body, name: value})
                if api.generic(operation.method, path, body, "application/json").status_code >= 500:
                    errors.append((name, value))
                transaction.set_rollback(True)
    return errors


@pytest.fixture
def client_field(account):
    return {"clientId": str(ClientFactory(account=account).id)}


@pytest.mark.parametrize("operation", CREATE_OPERATIONS, ids=str)
def test_extreme_value_in_a_new_row_is_no_server_error(api, client_field, operation):
    valid_body = {**client_field, **VALID_BODIES[operation.path]}

    assert find_server_errors(api, operation, operation.path, valid_body) == []
    assert api.post(operation.path, valid_body).status_code == 201


@pytest.mark.parametrize("operation", UPDATE_OPERATIONS, ids=str)
def test_extreme_value_in_a_change_is_no_server_error(api, client_field, operation):
    path, valid_body = operation.path, {"workingHours": api.get("/account").json()["workingHours"]}
    if (collection_path := path.removesuffix("/{id}")) != path:
        valid_body = {**client_field, **VALID_BODIES[collection_path]}
        path = f"{collection_path}/{api.post(collection_path, valid_body).json()['id']}"

    assert find_server_errors(api, operation, path, valid_body) == []
    assert api.patch(path, valid_body).status_code < 300


@pytest.mark.parametrize("path", ["/reports/weekly?week=", "/sync?cursor=", "/clients?cursor=", "/exports/"])
@pytest.mark.parametrize("text", [*EXTREME_DATES, "a%00b", f"{'0' * 32}.{10**30}", b64encode(b"p=abc").decode()])
def test_extreme_value_in_a_url_is_refused(api, path, text):
    assert api.get(f"{path}{text}").status_code in (400, 404)
