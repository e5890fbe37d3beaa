import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from oriste.messaging.segments import align_to_segments, count_segments

CASES = json.loads((Path(__file__).parents[4] / "test-cases" / "sms-segments.json").read_text())
SEGMENT_BYTE_COUNT = 134


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_segment_count_matches_the_shared_cases(case):
    text = "".join(part["text"] * part["repeatCount"] for part in case["parts"])

    assert count_segments(text) == case["segmentCount"]


def test_text_without_emoji_is_unchanged():
    assert align_to_segments("α" * 612) == "α" * 612


def test_emoji_on_a_boundary_is_shifted_by_a_space():
    assert align_to_segments("α" * 66 + "😀" + "β" * 10) == "α" * 66 + " 😀" + "β" * 10


def test_single_segment_is_never_padded():
    assert align_to_segments("α" * 66 + "😀") == "α" * 66 + "😀"


@given(st.lists(st.sampled_from(["α", "😀", "👍🏽", "👨‍🔧", "🇬🇷", "\n"]), min_size=71, max_size=150).map("".join))
def test_segments_hold_whole_characters_and_the_whole_text(text):
    encoded = align_to_segments(text).encode("utf-16-be")

    segments = [
        encoded[start : start + SEGMENT_BYTE_COUNT].decode("utf-16-be")
        for start in range(0, len(encoded), SEGMENT_BYTE_COUNT)
    ]

    assert "".join(segments).replace(" ", "") == text
