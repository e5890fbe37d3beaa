import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS, MINUTE_MS } from './timeUnits';

// Offsets come from the phone's time zone database, through Intl.DateTimeFormat. @date-fns/tz is not used because
// it requires about 1 MB of polyfills on Hermes. Each Intl call crosses into native code and these functions serve
// list rows, so they query it once per day and cache the offset.

/** Matches a localized GMT offset, such as "GMT+02:00". A zero offset may be a plain "GMT". */
const GMT_OFFSET_PATTERN = /GMT(?:([+-])(\d+)(?::(\d+))?|$)/;

const offsetFormatsByZone = new Map<string, Intl.DateTimeFormat>();
const offsetsByZoneAndDay = new Map<string, number>();

function queryOffsetMin(instant: number, timeZone: string): number {
  const offsetFormat =
    offsetFormatsByZone.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  offsetFormatsByZone.set(timeZone, offsetFormat);
  // On iOS, Hermes's formatToParts splits the offset into several parts, so the whole text is parsed.
  const text = offsetFormat.format(instant);
  const match = GMT_OFFSET_PATTERN.exec(text);
  if (!match) throw new Error(`Intl.DateTimeFormat returned no GMT offset for timeZone ${timeZone}: "${text}".`);
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function getOffsetAtUtcMidnight(epochDay: number, timeZone: string): number {
  const key = `${timeZone}/${epochDay}`;
  const offset = offsetsByZoneAndDay.get(key) ?? queryOffsetMin(epochDay * DAY_MS, timeZone);
  offsetsByZoneAndDay.set(key, offset);
  return offset;
}

function getOffsetMs(instant: number, timeZone: string): number {
  const epochDay = Math.floor(instant / DAY_MS);
  const offset = getOffsetAtUtcMidnight(epochDay, timeZone);
  const hasClockChange = offset !== getOffsetAtUtcMidnight(epochDay + 1, timeZone);
  return (hasClockChange ? queryOffsetMin(instant, timeZone) : offset) * MINUTE_MS;
}

/** Returns the `date` (yyyy-MM-dd) and `time` (HH:mm) of `instant` (epoch milliseconds) in `timeZone`. */
export function getWallClock(instant: number, timeZone: string): { date: string; time: string } {
  const text = new Date(instant + getOffsetMs(instant, timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Returns the instant at which clocks in `timeZone` show `minutes` past the midnight of `date` (yyyy-MM-dd). */
export function getInstant(date: string, minutes: number, timeZone: string): number {
  const wallClockAsUtc = Date.parse(date) + minutes * MINUTE_MS;
  const estimate = wallClockAsUtc - getOffsetMs(wallClockAsUtc, timeZone);
  return wallClockAsUtc - getOffsetMs(estimate, timeZone);
}

/** Returns the date that is `duration` after `date`. Both are yyyy-MM-dd, and `duration` may be negative. */
export function shiftDate(date: string, duration: Pick<Duration, 'years' | 'months' | 'weeks' | 'days'>): string {
  return formatISO(add(parseISO(date), duration), { representation: 'date' });
}
