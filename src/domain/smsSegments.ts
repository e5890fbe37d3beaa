/** In UTF-16 code units, as are all lengths here: an emoji counts as two or more. */
export const MAX_SMS_LENGTH = 612;

const SINGLE_SEGMENT_LENGTH = 70;
const CONCATENATED_SEGMENT_LENGTH = 67;

/** One displayed character: a flag, or a code point with its variation selectors, skin tones, tags and joined parts. */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\uFE0F\u20E3\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.){0,8}/gsu;

/** Counts UCS-2 segments as the server does: an emoji that would cross a segment boundary starts the next segment. */
export function countSmsSegments(text: string): number {
  if (text.length <= SINGLE_SEGMENT_LENGTH) return text === '' ? 0 : 1;

  let segmentCount = 1;
  let segmentLength = 0;
  for (const [character] of text.matchAll(CHARACTER_PATTERN)) {
    if (segmentLength + character.length > CONCATENATED_SEGMENT_LENGTH) {
      segmentCount += 1;
      segmentLength = 0;
    }
    segmentLength += character.length;
  }
  return segmentCount;
}
