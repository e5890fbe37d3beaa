"""Asks the language model for a call's summary, next steps and suggested actions."""

import textwrap
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from django.conf import settings
from django.utils import timezone
from rest_framework import serializers

from oriste.calls.models import Call
from oriste.calls.transcripts import TranscriptLine
from oriste.providers.language_model import Prompt, build_object_schema, get_language_model
from oriste.providers.model_server import validate_reply

SUMMARY_TIMEOUT_SEC = 600
MAX_SUMMARY_LENGTH = 600
MAX_NEXT_STEP_COUNT = 5
MAX_NEXT_STEP_LENGTH = 120
MAX_NAME_LENGTH = 80
MAX_ADDRESS_LENGTH = 160
MAX_QUOTE_DESCRIPTION_LENGTH = 160
MAX_VISIT_DELAY = timedelta(days=365)
CALENDAR_DAY_COUNT = 15

SUMMARY_SCHEMA = build_object_schema(
    {
        "summary": {"type": "string", "minLength": 1, "maxLength": MAX_SUMMARY_LENGTH},
        "next_steps": {
            "type": "array",
            "maxItems": MAX_NEXT_STEP_COUNT,
            "items": {"type": "string", "maxLength": MAX_NEXT_STEP_LENGTH},
        },
        "client_name": {"type": "string", "maxLength": MAX_NAME_LENGTH},
        "client_address": {"type": "string", "maxLength": MAX_ADDRESS_LENGTH},
        "visit_at": {"type": "string", "maxLength": len("YYYY-MM-DDTHH:MM")},
        "quote_description": {"type": "string", "maxLength": MAX_QUOTE_DESCRIPTION_LENGTH},
    }
)
TRANSCRIPT_INPUT = "The user message is the transcript of the call, or of one part of it."
PART_SUMMARIES_INPUT = (
    "The user message has one line for each part of the call, in order. Where they disagree, the later part is right."
)
INSTRUCTIONS = """\
You summarize a phone call between a trade technician and a client, for the technician. {input_description}
Write in Greek. Use only what was said, and leave a field empty when it was not said.
- summary: one to three short sentences with the problem, the request and what was agreed.
- next_steps: what the technician must do, each a short command in the second person singular.
- client_name: the client's name, in the nominative.
- client_address: the address of the job.
- visit_at: the local start of a visit that both agreed on, as YYYY-MM-DDTHH:MM.
- quote_description: the work for which the client asked for a price.
The call began on {started_at:%A %Y-%m-%d at %H:%M}. The following days are: {calendar}."""


@dataclass(frozen=True)
class CallSummary:
    text: str
    next_steps: list[str]
    client_name: str
    client_address: str
    visit_at: datetime | None
    quote_description: str


class SummaryReplySerializer(serializers.Serializer[Any]):
    summary = serializers.CharField()
    next_steps = serializers.ListField(child=serializers.CharField(allow_blank=True))


def parse_suggested_text(value: object, max_length: int) -> str:
    """Returns an empty string for a missing or invalid suggestion, which must not fail the summary."""
    text = " ".join(value.split()) if isinstance(value, str) else ""
    is_valid = len(text) <= max_length and text.isprintable() and any(character.isalpha() for character in text)
    return text if is_valid else ""


def parse_suggested_visit(value: object, local_started_at: datetime) -> datetime | None:
    """Returns None unless `value` is a date and time in the coming year. It is read as local, whatever its offset."""
    if not isinstance(value, str) or ":" not in value:
        return None
    try:
        visit_at = datetime.fromisoformat(value.strip())
    except ValueError:
        return None
    visit_at = visit_at.replace(tzinfo=local_started_at.tzinfo)
    return visit_at if timezone.now() < visit_at <= local_started_at + MAX_VISIT_DELAY else None


def parse_summary(reply: object, local_started_at: datetime) -> CallSummary:
    fields = validate_reply(SummaryReplySerializer, reply)
    suggestions = reply if isinstance(reply, dict) else {}
    next_steps = dict.fromkeys(step[:MAX_NEXT_STEP_LENGTH] for step in fields["next_steps"] if step)
    return CallSummary(
        text=fields["summary"][:MAX_SUMMARY_LENGTH],
        next_steps=list(next_steps)[:MAX_NEXT_STEP_COUNT],
        client_name=parse_suggested_text(suggestions.get("client_name"), MAX_NAME_LENGTH),
        client_address=parse_suggested_text(suggestions.get("client_address"), MAX_ADDRESS_LENGTH),
        visit_at=parse_suggested_visit(suggestions.get("visit_at"), local_started_at),
        quote_description=parse_suggested_text(suggestions.get("quote_description"), MAX_QUOTE_DESCRIPTION_LENGTH),
    )


def request_summary(call: Call, lines: list[str], input_description: str) -> CallSummary:
    local_started_at = call.started_at.astimezone(call.account.zone)
    # Small models miscount weekdays, so the prompt lists the dates.
    days = (local_started_at + timedelta(days=offset) for offset in range(1, CALENDAR_DAY_COUNT))
    instructions = INSTRUCTIONS.format(
        input_description=input_description,
        started_at=local_started_at,
        calendar=", ".join(f"{day:%a %Y-%m-%d}" for day in days),
    )
    prompt = Prompt(call.account_id, instructions, lines, "call_summary", SUMMARY_SCHEMA, SUMMARY_TIMEOUT_SEC)
    return parse_summary(get_language_model().generate_json(prompt), local_started_at)


def group_lines(lines: list[str], character_limit: int) -> list[list[str]]:
    """Groups consecutive lines so that each group, joined by line breaks, fits `character_limit`."""
    groups: list[list[str]] = [[]]
    character_count = 0
    for line in lines:
        if character_count + len(line) > character_limit:
            groups.append([])
            character_count = 0
        groups[-1].append(line)
        character_count += len(line) + 1
    return groups


def format_transcript(transcript: list[TranscriptLine], max_line_length: int) -> list[str]:
    lines = []
    for line in transcript:
        label = f"{line['speaker']}: "
        lines += textwrap.wrap(line["text"], max_line_length, initial_indent=label, subsequent_indent=label)
    return lines


def format_part_summary(summary: CallSummary) -> str:
    """The prose comes last, so that shortening the line keeps the facts."""
    fields = {
        "client_name": summary.client_name,
        "client_address": summary.client_address,
        "visit_at": summary.visit_at and f"{summary.visit_at:%Y-%m-%dT%H:%M}",
        "quote_description": summary.quote_description,
        "next_steps": "; ".join(summary.next_steps),
        "summary": summary.text,
    }
    return " | ".join(f"{name}: {value}" for name, value in fields.items() if value)


def summarize_transcript(
    call: Call, transcript: list[TranscriptLine], *, before_request: Callable[[], None]
) -> CallSummary:
    """Summarizes a transcript above `LANGUAGE_MODEL_INPUT_LIMIT` in parts, and then the parts, until one remains."""
    character_limit = settings.LANGUAGE_MODEL_INPUT_LIMIT
    # Any two lines fit one request, so each round at least halves the number of parts.
    max_line_length = (character_limit - 1) // 2
    lines = format_transcript(transcript, max_line_length)
    input_description = TRANSCRIPT_INPUT
    while True:
        summaries = []
        for group in group_lines(lines, character_limit):
            before_request()
            summaries.append(request_summary(call, group, input_description))
        if len(summaries) == 1:
            return summaries[0]
        lines = [format_part_summary(summary)[:max_line_length] for summary in summaries]
        input_description = PART_SUMMARIES_INPUT
