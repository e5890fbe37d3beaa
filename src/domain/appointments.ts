import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isWeekend } from 'date-fns/isWeekend';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { MINUTE_MS } from './timeUnits';

export const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 480;
export const HOUR_OFFSET_MIN = 60;
export const DAY_OFFSET_MIN = 1440;

/** The server refuses a scheduled message that is nearer or further than these limits. */
const MIN_SCHEDULE_DELAY_MS = 5 * MINUTE_MS;
const MAX_SCHEDULE_DAY_COUNT = 364;
const SERVICE_REMINDER_HOUR = 10;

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
  return offsetMin === DAY_OFFSET_MIN
    ? subDays(new TZDate(startTime, timeZone), 1).getTime()
    : startTime - offsetMin * MINUTE_MS;
}

/** Returns the offsets whose reminder can still be scheduled at `now`, the longest first. */
export function getAvailableOffsets(startAt: string, timeZone: string, now: number): ReminderOffset[] {
  const offsets: ReminderOffset[] = [DAY_OFFSET_MIN, HOUR_OFFSET_MIN];
  return offsets.filter((offsetMin) => getReminderTime(startAt, offsetMin, timeZone) - now >= MIN_SCHEDULE_DELAY_MS);
}

/** Returns 10:00 on the last weekday that is at most `monthCount` months after `now` and within the server's limit. */
export function getServiceReminderTime(now: number, monthCount: number, timeZone: string): number {
  const today = set(new TZDate(now, timeZone), {
    hours: SERVICE_REMINDER_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  const latestDate = addDays(today, MAX_SCHEDULE_DAY_COUNT);
  let date = addMonths(today, monthCount);
  while (date > latestDate || isWeekend(date)) date = subDays(date, 1);
  return date.getTime();
}
