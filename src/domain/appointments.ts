import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

import { MINUTE_MS, parseMinuteOfDay } from './timeUnits';
import { getInstant, getWallClock, shiftDate } from './wallClock';

export const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 480;
export const HOUR_OFFSET_MIN = 60;
export const DAY_OFFSET_MIN = 1440;

/** The server refuses a scheduled message that is nearer or further than these limits. */
const MIN_SCHEDULE_DELAY_MS = 5 * MINUTE_MS;
const MAX_SCHEDULE_DAY_COUNT = 364;
const SERVICE_REMINDER_MIN = 10 * 60;

export type ReminderOffset = typeof HOUR_OFFSET_MIN | typeof DAY_OFFSET_MIN;

export interface Visit {
  startAt: string;
  durationMin: number;
}

export function getEndTime({ startAt, durationMin }: Visit): number {
  return Date.parse(startAt) + durationMin * MINUTE_MS;
}

/** Returns the visits that share some time with the range from `start` to `end`, in epoch milliseconds. */
export function findVisitsBetween<Item extends Visit>(visits: readonly Item[], start: number, end: number): Item[] {
  return visits.filter((visit) => Date.parse(visit.startAt) < end && getEndTime(visit) > start);
}

/** A 24-hour reminder keeps the visit's wall-clock time, so across a clock change it is 23 or 25 hours earlier. */
export function getReminderTime(startAt: string, offsetMin: ReminderOffset, timeZone: string): number {
  const startTime = Date.parse(startAt);
  if (offsetMin !== DAY_OFFSET_MIN) return startTime - offsetMin * MINUTE_MS;
  const { date, time } = getWallClock(startTime, timeZone);
  return getInstant(date, parseMinuteOfDay(time) - DAY_OFFSET_MIN, timeZone) + (startTime % MINUTE_MS);
}

/** Returns the offsets whose reminder can still be scheduled at `now`, the longest first. */
export function getAvailableOffsets(startAt: string, timeZone: string, now: number): ReminderOffset[] {
  const offsets: ReminderOffset[] = [DAY_OFFSET_MIN, HOUR_OFFSET_MIN];
  return offsets.filter((offsetMin) => getReminderTime(startAt, offsetMin, timeZone) - now >= MIN_SCHEDULE_DELAY_MS);
}

/** Returns 10:00 on the last weekday that is at most `monthCount` months after `now` and within the server's limit. */
export function getServiceReminderTime(now: number, monthCount: number, timeZone: string): number {
  const today = getWallClock(now, timeZone).date;
  const latestDate = shiftDate(today, { days: MAX_SCHEDULE_DAY_COUNT });
  let date = shiftDate(today, { months: monthCount });
  while (date > latestDate || isWeekend(parseISO(date))) date = shiftDate(date, { days: -1 });
  return getInstant(date, SERVICE_REMINDER_MIN, timeZone);
}
