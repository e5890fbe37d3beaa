import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import { assert, constantFrom, integer, property } from 'fast-check';

import { getInstant, getWallClock, shiftDate } from '../wallClock';

test('agrees with TZDate around clock changes', () => {
  const zones = constantFrom('Europe/Athens', 'America/New_York', 'Asia/Kolkata', 'America/St_Johns', 'Europe/London');
  const clockChanges = constantFrom('2027-03-14T07:00Z', '2027-03-28T01:00Z', '2027-10-31T01:00Z');
  assert(
    property(zones, clockChanges, integer({ min: -2880, max: 2880 }), (timeZone, clockChange, minuteOffset) => {
      const instant = Date.parse(clockChange) + minuteOffset * 60_000;
      const { date, time } = getWallClock(instant, timeZone);
      expect(`${date} ${time}`).toBe(format(new TZDate(instant, timeZone), 'yyyy-MM-dd HH:mm'));
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['before the clock change', 150, '2027-03-28T00:30Z'],
  ['in the skipped hour', 210, '2027-03-28T01:30Z'],
  ['after the clock change', 600, '2027-03-28T07:00Z'],
  ['on the next day', 1500, '2027-03-28T22:00Z'],
])('converts a time %s to an instant', (_, minutes, expected) => {
  expect(getInstant('2027-03-28', minutes, 'Europe/Athens')).toBe(Date.parse(expected));
});

test.each([
  ['2027-03-27', { days: 2 }, '2027-03-29'],
  ['2027-01-04', { weeks: -1 }, '2026-12-28'],
  ['2027-01-31', { months: 1 }, '2027-02-28'],
])('shifts %s by %j to %s', (date, duration, expected) => {
  expect(shiftDate(date, duration)).toBe(expected);
});

describe("the text of the platform's Intl.DateTimeFormat", () => {
  // Each test names its own zone, because formatters and offsets are cached by zone.
  function mockOffsetText(text) {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => ({ format: () => text }));
  }

  afterEach(() => jest.restoreAllMocks());

  test('may give a zero offset as a plain GMT', () => {
    mockOffsetText('1/12/2027, GMT');

    expect(getWallClock(Date.parse('2027-01-12T08:00Z'), 'Europe/Lisbon').time).toBe('08:00');
  });

  test('is refused when it holds no offset', () => {
    mockOffsetText('1/12/2027, EET');

    expect(() => getWallClock(Date.parse('2027-01-12T08:00Z'), 'Europe/Sofia')).toThrow('no GMT offset');
  });
});
