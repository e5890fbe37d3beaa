"""SMS length in UCS-2. All lengths are UTF-16 code units: an emoji counts as two or more."""

import math
import re

MAX_SMS_LENGTH = 612
SINGLE_SEGMENT_LENGTH = 70
CONCATENATED_SEGMENT_LENGTH = 67

# One displayed character: a flag, or a code point with its variation selectors, skin tones, tags and joined parts.
CHARACTER_PATTERN = re.compile(
    "[\U0001f1e6-\U0001f1ff]{2}|.(?:[\ufe0f\u20e3\U0001f3fb-\U0001f3ff\U000e0020-\U000e007f]|\u200d.){0,8}", re.DOTALL
)


def get_sms_length(text: str) -> int:
    return len(text.encode("utf-16-be")) // 2


def align_to_segments(text: str) -> str:
    """Inserts spaces before each emoji that would cross a segment boundary, where Kannel would cut it in two."""
    if get_sms_length(text) <= SINGLE_SEGMENT_LENGTH:
        return text

    parts = []
    free_length = CONCATENATED_SEGMENT_LENGTH
    for character in CHARACTER_PATTERN.findall(text):
        character_length = get_sms_length(character)
        if character_length > free_length:
            parts.append(" " * free_length)
            free_length = CONCATENATED_SEGMENT_LENGTH
        parts.append(character)
        free_length -= character_length
    return "".join(parts)


def count_segments(text: str) -> int:
    length = get_sms_length(align_to_segments(text))
    segment_length = SINGLE_SEGMENT_LENGTH if length <= SINGLE_SEGMENT_LENGTH else CONCATENATED_SEGMENT_LENGTH
    return math.ceil(length / segment_length)
