from datetime import UTC, datetime

import pytest

from oriste.calls.summaries import summarize_transcript
from oriste.calls.tests.factories import CallFactory
from oriste.providers.model_server import ModelError
from oriste.providers.tests.model_servers import SUMMARY_REPLY

# Monday 00:30 in Athens.
STARTED_AT = datetime(2027, 3, 21, 22, 30, tzinfo=UTC)


def build_transcript(*texts):
    return [{"speaker": "client", "start_sec": index, "text": text} for index, text in enumerate(texts)]


@pytest.fixture
def summarize_call(model_servers, time_machine):
    time_machine.move_to(STARTED_AT)

    def summarize_with_reply(transcript=None, **reply_fields):
        if reply_fields:
            model_servers.complete = lambda data: {**SUMMARY_REPLY, **reply_fields}
        call = CallFactory(started_at=STARTED_AT)
        return summarize_transcript(call, transcript or build_transcript("Καλημέρα"), before_request=lambda: None)

    return summarize_with_reply


def test_one_request_returns_the_summary_and_its_suggestions(summarize_call, model_servers):
    summary = summarize_call(client_name="Μαρία Παπαδάκη", client_address="Αιόλου 12", quote_description="Θερμοσίφωνας")

    assert (summary.text, summary.next_steps) == ("Στάζει ο θερμοσίφωνας.", ["Στείλε προσφορά"])
    assert (summary.client_name, summary.client_address) == ("Μαρία Παπαδάκη", "Αιόλου 12")
    assert summary.quote_description == "Θερμοσίφωνας"
    assert model_servers.prompt_data == ["client: Καλημέρα"]


def test_prompt_gives_the_date_of_the_call_in_the_accounts_zone(summarize_call, model_servers):
    summarize_call()

    assert "Monday 2027-03-22 at 00:30. The following days are: Tue 2027-03-23," in model_servers.instructions[0]


@pytest.mark.parametrize(
    ("visit_at", "expected_visit_at"),
    [
        ("2027-03-23T10:00", datetime(2027, 3, 23, 8, tzinfo=UTC)),
        ("2027-03-29T10:00", datetime(2027, 3, 29, 7, tzinfo=UTC)),
    ],
)
def test_visit_is_local_time_on_either_side_of_the_clock_change(summarize_call, visit_at, expected_visit_at):
    assert summarize_call(visit_at=visit_at).visit_at == expected_visit_at


@pytest.mark.parametrize(
    "visit_at",
    [
        "",
        None,
        10,
        "αύριο 10:00",
        "2027-03-23",
        "2027-03-21T10:00",
        "2027-02-30T10:00",
        "0001-01-01T00:00",
        "9999-12-31T23:59",
    ],
)
def test_missing_past_or_invalid_visit_is_dropped(summarize_call, visit_at):
    assert summarize_call(visit_at=visit_at).visit_at is None


@pytest.mark.parametrize("client_name", [None, ["Μαρία"], "-", "Μα\x00ρία", "Μ" * 500])
def test_invalid_text_suggestion_is_dropped(summarize_call, client_name):
    assert summarize_call(client_name=client_name).client_name == ""


def test_blank_and_repeated_next_steps_are_dropped(summarize_call):
    assert summarize_call(next_steps=["Κάλεσε", " ", "Κάλεσε"]).next_steps == ["Κάλεσε"]


def test_reply_without_a_summary_is_a_failure(summarize_call):
    with pytest.raises(ModelError, match="summary"):
        summarize_call(summary=" ")


def test_one_hour_transcript_is_sent_whole_in_requests_within_the_limit(summarize_call, model_servers, settings):
    settings.LANGUAGE_MODEL_INPUT_LIMIT = 2000
    texts = [f"Φράση {index}: " + "λόγια " * 12 + "τέλος." for index in range(700)]

    summarize_call(build_transcript(*texts), summary="π" * 600, next_steps=[letter * 120 for letter in "αβγδε"])

    assert max(map(len, model_servers.prompt_data)) <= 2000
    assert all(text in "\n".join(model_servers.prompt_data) for text in texts)


def test_line_longer_than_the_limit_is_split(summarize_call, model_servers, settings):
    settings.LANGUAGE_MODEL_INPUT_LIMIT = 2000

    summarize_call(build_transcript("λόγια " * 1000))

    assert max(map(len, model_servers.prompt_data)) <= 2000
    assert "".join(model_servers.prompt_data).count("λόγια") == 1000


def test_last_request_sees_the_facts_of_each_part_and_gives_the_result(summarize_call, model_servers, settings):
    settings.LANGUAGE_MODEL_INPUT_LIMIT = 2000
    replies = iter(
        [
            {"summary": "Πρώτο.", "next_steps": [], "client_name": "Μαρία"},
            {"summary": "Δεύτερο.", "next_steps": [], "visit_at": "2027-03-23T10:00"},
            {"summary": "Όλο.", "next_steps": []},
        ]
    )
    model_servers.complete = lambda data: next(replies)

    summary = summarize_call(build_transcript(*["α" * 900] * 3))

    assert model_servers.prompt_data[-1].splitlines() == [
        "client_name: Μαρία | summary: Πρώτο.",
        "visit_at: 2027-03-23T10:00 | summary: Δεύτερο.",
    ]
    assert summary.text == "Όλο."
