from typing import Any

from dev.outbox import record_sent
from oriste.providers.push import PushToken


class RecordingPushBackend:
    def send(self, token: PushToken, title: str, body: str, data: dict[str, str]) -> None:
        record_sent("pushes", token=token.value, title=title, body=body, data=data)

    def send_call(self, token: PushToken, event: dict[str, Any]) -> None:
        record_sent("callPushes", token=token.value, event=event)

    def send_call_end(self, token: PushToken, event: dict[str, str]) -> None:
        record_sent("callEnds", token=token.value, event=event)
