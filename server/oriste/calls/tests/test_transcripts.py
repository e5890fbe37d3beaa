from io import BytesIO

import pytest

from oriste.calls import audio
from oriste.calls.audio import encode_recording
from oriste.calls.tests.audio_samples import CLIENT_FREQUENCY, TECHNICIAN_FREQUENCY, build_wav
from oriste.calls.transcripts import remove_hallucinations, transcribe_recording


@pytest.fixture
def transcribe_call(tmp_path):
    def encode_and_transcribe(client_file, technician_file):
        path = tmp_path / "recording.m4a"
        encode_recording(client_file, technician_file, path)
        return transcribe_recording(BytesIO(path.read_bytes()), before_request=lambda: None)

    return encode_and_transcribe


def build_segment(start, text):
    return {"start": start, "end": start + 1, "text": text}


def test_speakers_lines_are_merged_by_time(transcribe_call, model_servers):
    replies = iter([[build_segment(1, "Στάζει")], [build_segment(0, "Ορίστε"), build_segment(2, "Έρχομαι")]])
    model_servers.transcribe = lambda wav: next(replies)

    transcript = transcribe_call(build_wav((3, CLIENT_FREQUENCY)), build_wav((3, TECHNICIAN_FREQUENCY)))

    assert transcript == [
        {"speaker": "technician", "start_sec": 0, "text": "Ορίστε"},
        {"speaker": "client", "start_sec": 1, "text": "Στάζει"},
        {"speaker": "technician", "start_sec": 2, "text": "Έρχομαι"},
    ]


def test_silent_channel_is_not_sent(transcribe_call, model_servers):
    transcribe_call(build_wav((2, 0)), build_wav((2, TECHNICIAN_FREQUENCY)))

    assert len(model_servers.wav_sizes) == 1


def test_times_in_a_later_part_count_from_the_start_of_the_call(transcribe_call, model_servers, monkeypatch):
    monkeypatch.setattr(audio, "MAX_PART_DURATION_SEC", 4)

    transcript = transcribe_call(build_wav((6, CLIENT_FREQUENCY)), build_wav())

    assert [line["start_sec"] for line in transcript] == [0, 4]


def test_words_reported_where_the_channel_is_silent_are_dropped(transcribe_call, model_servers):
    model_servers.transcribe = lambda wav: [build_segment(0, "Στάζει"), build_segment(6, "Καλή συνέχεια")]

    transcript = transcribe_call(build_wav((2, CLIENT_FREQUENCY), (8, 0)), build_wav())

    assert [line["text"] for line in transcript] == ["Στάζει"]


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Υπότιτλοι AUTHORWAVE", ""),
        (" ΥΠΟΤΙΤΛΟΙ: Authorwave.", ""),
        ("Υπότιτλοι", ""),
        ("Σας περιμένω. Υπότιτλοι AUTHORWAVE", "Σας περιμένω."),
        ("Ευχαριστούμε που παρακολουθήσατε!", ""),
        ("[Μουσική]", ""),
        ("...", ""),
        ("Δεν βγαίνουν οι υπότιτλοι στην τηλεόραση.", "Δεν βγαίνουν οι υπότιτλοι στην τηλεόραση."),
        ("Ευχαριστώ πολύ.", "Ευχαριστώ πολύ."),
    ],
)
def test_subtitle_credits_and_sound_tags_are_removed(text, expected_text):
    assert remove_hallucinations(text) == expected_text
