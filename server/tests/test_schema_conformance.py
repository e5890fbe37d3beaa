import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from oriste.clients.tests.factories import ClientFactory
from tests.operations import OPENAPI_PATH

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def keep_test_connection_open():
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def client_id(account):
    return str(ClientFactory(account=account).id)


@schema.parametrize()
@settings(max_examples=25, derandomize=True, database=None, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_reply(case, api, client_id):
    # A generated ID matches no client, and its refusal would hide the rules behind it.
    if isinstance(case.body, dict) and isinstance(case.body.get("clientId"), str):
        case.body["clientId"] = client_id

    case.call_and_validate(headers={"Authorization": f"Bearer {api.token}"}, checks=CHECKS)
