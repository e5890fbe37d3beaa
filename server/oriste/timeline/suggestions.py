from typing import Any

from django.conf import settings
from django.utils import timezone
from rest_framework import serializers

from oriste.clients.models import Client
from oriste.messaging.segments import MAX_SMS_LENGTH
from oriste.providers.language_model import Prompt, build_object_schema, get_language_model
from oriste.providers.model_server import validate_reply
from oriste.timeline.items import format_local_time, list_last_items

ITEM_COUNT = 20
SUGGESTION_TIMEOUT_SEC = 45
SUGGESTION_SCHEMA = build_object_schema({"text": {"type": "string", "minLength": 1, "maxLength": MAX_SMS_LENGTH}})
INSTRUCTIONS = """\
You draft the next SMS from a trade technician to a client. The user message names both, then lists their history, \
oldest first. Answer the client's latest message or call.
Write one to three short, polite sentences in Greek, in the second person plural, unless the client writes in another \
language. State no price, date or promise that the history lacks.
It is now {now}."""


class SuggestionReplySerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_SMS_LENGTH)


def shorten_lines(lines: list[str], character_limit: int) -> list[str]:
    """Cuts the longest lines until all of them, joined by line breaks, fit `character_limit`."""
    remaining_character_count = character_limit - len(lines)
    for index, length in enumerate(sorted(map(len, lines))):
        max_length = remaining_character_count // (len(lines) - index)
        if length > max_length:
            return [line[:max_length] for line in lines]
        remaining_character_count -= length
    return lines


def build_suggestion_prompt(client: Client) -> Prompt:
    account = client.account
    lines = [f"Technician: {account.business_name} ({account.trade})", f"Client: {client.name or 'name unknown'}"]
    for item in list_last_items(client, ITEM_COUNT):
        lines.append(f"{format_local_time(item.occurred_at, account.zone)} {item.description}")
    return Prompt(
        account_id=account.id,
        instructions=INSTRUCTIONS.format(now=format_local_time(timezone.now(), account.zone)),
        data_lines=shorten_lines(lines, settings.LANGUAGE_MODEL_INPUT_LIMIT),
        schema_name="reply_suggestion",
        schema=SUGGESTION_SCHEMA,
        timeout_sec=SUGGESTION_TIMEOUT_SEC,
    )


def request_suggestion(prompt: Prompt) -> str:
    """Raises `ModelError` on failure."""
    text: str = validate_reply(SuggestionReplySerializer, get_language_model().generate_json(prompt))["text"]
    return text
