import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from oriste.accounts.devices import authenticate_device
from oriste.accounts.models import Account
from oriste.core.events import EventType, build_event, get_group_name

AUTHENTICATION_TIMEOUT_SEC = 10
CLOSE_BAD_MESSAGE = 4400
CLOSE_UNAUTHENTICATED = 4401
CLOSE_TIMEOUT = 4408


class EventConsumer(AsyncJsonWebsocketConsumer):
    """The first message carries the token. It and each later message (a heartbeat) get the current version in reply."""

    token: str | None = None

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SEC)
        await self.close(CLOSE_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        if self.token is None:
            self.timeout_task.cancel()
            try:
                self.token = str(json.loads(text_data or "")["token"])
            except (ValueError, TypeError, KeyError):
                await self.close(CLOSE_BAD_MESSAGE)
                return
            if not await self.subscribe():
                return
        # The version is read after subscribing, so no change falls between the two.
        if account := await self.verify_token():
            await self.send_json(build_event(EventType.SYNC_CHANGED, account.sync_counter.version))

    async def subscribe(self) -> bool:
        account = await self.verify_token()
        if account:
            # Channels leaves every group in `groups` on disconnect.
            self.groups = [get_group_name(account.id)]
            await self.channel_layer.group_add(self.groups[0], self.channel_name)
        return account is not None

    async def verify_token(self, message: dict[str, Any] | None = None) -> Account | None:
        """Returns the token's account, or closes the socket. It also handles the revocation message."""
        try:
            device = await database_sync_to_async(authenticate_device)(self.token or "")
        except AuthenticationFailed:
            await self.close(CLOSE_UNAUTHENTICATED)
            return None
        return device.account

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send_json(message["event"])
