import tracemalloc
import wave
from io import BytesIO

import av
import pytest

from oriste.calls import audio
from oriste.calls.audio import WAVEFORM_BAR_COUNT, encode_recording, split_channel
from oriste.calls.tests.audio_samples import CLIENT_FREQUENCY, TECHNICIAN_FREQUENCY, build_wav, measure_tone


@pytest.fixture
def path(tmp_path):
    return tmp_path / "recording.m4a"


@pytest.fixture
def short_parts(monkeypatch):
    monkeypatch.setattr(audio, "MIN_PART_DURATION_SEC", 4)
    monkeypatch.setattr(audio, "MAX_PART_DURATION_SEC", 8)


def get_duration_sec(path):
    with av.open(path) as container:
        return container.duration / av.time_base


def test_each_voice_is_on_its_own_channel(path):
    encode_recording(build_wav((2, CLIENT_FREQUENCY)), build_wav((2, TECHNICIAN_FREQUENCY)), path)

    is_audible = [
        measure_tone(BytesIO(path.read_bytes()), channel_index=channel_index, frequency=frequency) > 100
        for channel_index in (0, 1)
        for frequency in (CLIENT_FREQUENCY, TECHNICIAN_FREQUENCY)
    ]
    assert is_audible == [True, False, False, True]


def test_recording_is_as_long_as_the_longer_file(path):
    encode_recording(build_wav(), build_wav((3, TECHNICIAN_FREQUENCY)), path)

    assert get_duration_sec(path) == pytest.approx(3, abs=0.2)


def test_file_whose_header_was_never_finished_is_read_whole(path):
    wav = bytearray(build_wav((3, CLIENT_FREQUENCY)).getvalue())
    wav[40:44] = bytes(4)

    encode_recording(BytesIO(wav), build_wav(), path)

    assert get_duration_sec(path) == pytest.approx(3, abs=0.2)


def test_index_precedes_the_audio_so_that_playback_can_start_early(path):
    encode_recording(build_wav((1, CLIENT_FREQUENCY)), build_wav(), path)

    assert path.read_bytes().index(b"moov") < path.read_bytes().index(b"mdat")


def test_waveform_follows_the_loudness(path):
    waveform = encode_recording(build_wav((4, CLIENT_FREQUENCY), (4, 0)), build_wav(), path)

    assert len(waveform) == WAVEFORM_BAR_COUNT
    assert min(waveform[:15]) > 90
    assert max(waveform[17:]) == 0


def test_parts_are_16_khz_mono_wav(path):
    encode_recording(build_wav((1, CLIENT_FREQUENCY)), build_wav(), path)

    [part] = split_channel(BytesIO(path.read_bytes()), 0)

    with wave.open(BytesIO(part.wav)) as reader:
        assert (reader.getframerate(), reader.getnchannels(), reader.getsampwidth()) == (16_000, 1, 2)


def test_channel_is_cut_at_a_pause(path, short_parts):
    encode_recording(build_wav((5, CLIENT_FREQUENCY), (1, 0), (2, CLIENT_FREQUENCY)), build_wav(), path)

    _, second_part = split_channel(BytesIO(path.read_bytes()), 0)

    assert 5 < second_part.start_sec <= 6


def test_channel_without_a_pause_is_cut_at_the_maximum_duration(path, short_parts):
    encode_recording(build_wav((18, CLIENT_FREQUENCY)), build_wav(), path)

    assert [part.start_sec for part in split_channel(BytesIO(path.read_bytes()), 0)] == [0, 8, 16]


def measure_peak_memory(path, duration_sec):
    client_file, technician_file = build_wav((duration_sec, 0)), build_wav((duration_sec, 0))
    tracemalloc.start()
    encode_recording(client_file, technician_file, path)
    with path.open("rb") as file:
        for _ in split_channel(file, 0):
            pass
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes


def test_memory_does_not_grow_with_the_duration(path, short_parts):
    assert measure_peak_memory(path, 120) < 1.5 * measure_peak_memory(path, 12)
