from typing import Any

from dev.models import SentItem


def record_sent(channel: str, **content: Any) -> None:
    SentItem.objects.create(channel=channel, content=content)


def get_sent(channel: str) -> list[dict[str, Any]]:
    """Returns what went out on `channel` ("emails", "sms" or "pushes"), oldest first."""
    return list(SentItem.objects.filter(channel=channel).order_by("id").values_list("content", flat=True))
