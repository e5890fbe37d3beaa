import cases from '../../../test-cases/sms-segments.json';
import { countSmsSegments } from '../smsSegments';

describe('countSmsSegments', () => {
  it.each(cases)('$name', ({ parts, segmentCount }) => {
    const text = parts.map((part) => part.text.repeat(part.repeatCount)).join('');

    expect(countSmsSegments(text)).toBe(segmentCount);
  });
});
