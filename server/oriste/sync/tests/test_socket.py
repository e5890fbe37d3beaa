import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from oriste.accounts.tests.factories import AccountFactory, create_api_client
from oriste.core.events import EventType, publish_event
from oriste.core.transactions import account_transaction
from oriste.sync.consumers import EventConsumer

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SEC = 20


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(EventConsumer.as_asgi(), "/ws")
    await communicator.connect(TIMEOUT_SEC)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SEC)


async def send_message(socket, message):
    await socket.send_json_to(message)
    return await socket.receive_json_from(TIMEOUT_SEC)


async def get_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SEC))["code"]


@database_sync_to_async
def publish_test_event(account, event_type):
    with account_transaction(account.id):
        publish_event(account.id, event_type)


async def test_token_is_answered_with_the_current_version(socket, api):
    reply = await send_message(socket, {"token": api.token})

    assert reply == {"type": "sync.changed", "version": 1, "recordId": None, "clientId": None}


async def test_write_announces_its_version(socket, api):
    await send_message(socket, {"token": api.token})

    response = await database_sync_to_async(api.post)("/tasks", {"title": "Κλήση"})

    assert (await socket.receive_json_from(TIMEOUT_SEC))["version"] == int(response["X-Sync-Version"])


async def test_heartbeat_reports_a_change_whose_event_was_lost(socket, api, events):
    await send_message(socket, {"token": api.token})
    await database_sync_to_async(api.post)("/tasks", {"title": "Κλήση"})

    assert (await send_message(socket, {"type": "ping"}))["version"] == 2


@pytest.mark.parametrize("event_type", EventType.values)
async def test_event_reaches_only_its_own_account(socket, api, account, event_type):
    other_api = await database_sync_to_async(lambda: create_api_client(AccountFactory()))()
    await database_sync_to_async(other_api.post)("/tasks", {"title": "Κλήση"})
    await send_message(socket, {"token": api.token})

    await publish_test_event(other_api.device.account, event_type)
    await publish_test_event(account, event_type)

    event = await socket.receive_json_from(TIMEOUT_SEC)
    assert (event["type"], event["version"]) == (event_type, 1)


async def test_unknown_token_closes_the_socket(socket):
    await socket.send_json_to({"token": "unknown"})

    assert await get_close_code(socket) == 4401


async def test_first_message_without_a_token_closes_the_socket(socket):
    await socket.send_to("hello")

    assert await get_close_code(socket) == 4400


async def test_sign_out_closes_the_phones_socket(socket, api):
    await send_message(socket, {"token": api.token})

    await database_sync_to_async(api.post)("/auth/sign-out")

    assert await get_close_code(socket) == 4401
