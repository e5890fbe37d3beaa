import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { MINUTES_PER_DAY, parseMinuteOfDay } from './timeUnits';
import { getInstant, getWallClock } from './wallClock';

/** Times are HH:mm. An end before its start is on the next day. `weekday` 0 is Monday. */
export interface DayHours {
  weekday: number;
  open: boolean;
  start: string;
  end: string;
  secondStart?: string | null;
  secondEnd?: string | null;
}

export interface Schedule {
  timezone: string;
  workingHours: readonly DayHours[];
  closedOnHolidays: boolean;
  holidays: readonly string[];
  /** The last day off, inclusive (yyyy-MM-dd). */
  timeOffUntil: string | null;
}

/** Instants are epoch milliseconds; `opensAt` is null when no opening falls within the next two weeks. */
type OpenStatus =
  | { kind: 'open'; closesAt: number }
  | { kind: 'closed'; opensAt: number | null }
  | { kind: 'timeOff'; lastDate: string };

type Interval = { start: number; end: number };

const LOOKAHEAD_DAY_COUNT = 14;

export function getTimeRanges({ start, end, secondStart, secondEnd }: DayHours): { start: string; end: string }[] {
  return secondStart && secondEnd
    ? [
        { start, end },
        { start: secondStart, end: secondEnd },
      ]
    : [{ start, end }];
}

/** Returns the intervals of `day` in minutes from its midnight. */
function getMinuteIntervals(day: DayHours): Interval[] {
  return getTimeRanges(day).map(({ start, end }) => ({
    start: parseMinuteOfDay(start),
    end: parseMinuteOfDay(end) + (end < start ? MINUTES_PER_DAY : 0),
  }));
}

/** Returns the API's error code for the intervals of `day`, or null if they are valid. */
export function findHoursError(day: DayHours): 'empty_interval' | 'overlapping_intervals' | null {
  const intervals = getMinuteIntervals(day);
  if (intervals.some(({ start, end }) => start === end)) return 'empty_interval';
  const [first, second] = intervals;
  return first && second && second.start < first.end ? 'overlapping_intervals' : null;
}

/** Returns the intervals, in epoch milliseconds, that start on the calendar day that `date`'s own getters give. */
export function getOpenIntervals(schedule: Schedule, date: Date): Interval[] {
  const dateValue = formatISO(date, { representation: 'date' });
  const weekday = getISODay(parseISO(dateValue)) - 1;
  const day = schedule.workingHours.find((hours) => hours.weekday === weekday);
  const isHoliday = schedule.closedOnHolidays && schedule.holidays.includes(dateValue);
  if (!day?.open || isHoliday || isTimeOff(schedule, dateValue)) return [];
  return getMinuteIntervals(day).map(({ start, end }) => ({
    start: getInstant(dateValue, start, schedule.timezone),
    end: getInstant(dateValue, end, schedule.timezone),
  }));
}

export function isTimeOff({ timeOffUntil }: Pick<Schedule, 'timeOffUntil'>, dateValue: string): boolean {
  return timeOffUntil !== null && dateValue <= timeOffUntil;
}

export function getOpenStatus(schedule: Schedule, now: number): OpenStatus {
  const today = getWallClock(now, schedule.timezone).date;
  if (schedule.timeOffUntil && isTimeOff(schedule, today)) {
    return { kind: 'timeOff', lastDate: schedule.timeOffUntil };
  }
  // The search starts from yesterday, whose last interval may cross midnight.
  const [next, ...later] = Array.from({ length: LOOKAHEAD_DAY_COUNT + 2 }, (_, index) =>
    addDays(parseISO(today), index - 1),
  )
    .flatMap((date) => getOpenIntervals(schedule, date))
    .filter(({ end }) => end > now);
  if (!next || next.start > now) return { kind: 'closed', opensAt: next?.start ?? null };
  const closesAt = later.reduce(
    (end, interval) => (interval.start <= end ? Math.max(end, interval.end) : end),
    next.end,
  );
  return { kind: 'open', closesAt };
}
