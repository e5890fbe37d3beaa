import { tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS } from './timeUnits';

// Every TZDate operation queries Intl several times, and Intl is a slow polyfill on Hermes.
// These functions serve list rows, so they query it once per day and cache the offset.

const offsetsByZoneAndDay = new Map<string, number>();

function getOffsetAtUtcMidnight(epochDay: number, timeZone: string): number {
  const key = `${timeZone}/${epochDay}`;
  const offset = offsetsByZoneAndDay.get(key) ?? tzOffset(timeZone, new Date(epochDay * DAY_MS));
  offsetsByZoneAndDay.set(key, offset);
  return offset;
}

function getOffsetMs(instant: number, timeZone: string): number {
  const epochDay = Math.floor(instant / DAY_MS);
  const offset = getOffsetAtUtcMidnight(epochDay, timeZone);
  const hasClockChange = offset !== getOffsetAtUtcMidnight(epochDay + 1, timeZone);
  return (hasClockChange ? tzOffset(timeZone, new Date(instant)) : offset) * MINUTE_MS;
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
