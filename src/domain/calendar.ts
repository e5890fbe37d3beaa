import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { findVisitsBetween, getEndTime, type Visit } from './appointments';
import { MINUTES_PER_DAY, parseMinuteOfDay } from './timeUnits';
import { getInstant, getWallClock, shiftDate } from './wallClock';
import { getOpenIntervals, type Schedule } from './workingHours';

/** A shorter visit is drawn at this length, so that its name fits and it can be tapped. */
const MIN_BLOCK_MIN = 30;

/** Wall-clock minutes from a day's midnight. */
export interface MinuteRange {
  start: number;
  end: number;
}

export interface Block<Item> extends MinuteRange {
  visit: Item;
  columnIndex: number;
  columnCount: number;
}

/** A calendar day in `timeZone`. `start` and `end` are its midnights in epoch milliseconds. */
export interface Day {
  /** yyyy-MM-dd */
  date: string;
  /** 0 is Monday. */
  weekday: number;
  start: number;
  end: number;
  timeZone: string;
}

function createDay(date: string, timeZone: string): Day {
  const [start, end] = [getInstant(date, 0, timeZone), getInstant(date, MINUTES_PER_DAY, timeZone)];
  return { date, weekday: getISODay(parseISO(date)) - 1, start, end, timeZone };
}

export function getDay(time: number, timeZone: string): Day {
  return createDay(getWallClock(time, timeZone).date, timeZone);
}

export function shiftDay({ date, timeZone }: Day, dayCount: number): Day {
  return createDay(shiftDate(date, { days: dayCount }), timeZone);
}

export function listWeekDays(day: Day): Day[] {
  return Array.from({ length: 7 }, (_, weekday) => shiftDay(day, weekday - day.weekday));
}

/** Includes a visit of the day before that runs past midnight. */
export function findVisitsOnDay<Item extends Visit>(visits: readonly Item[], day: Day): Item[] {
  return findVisitsBetween(visits, day.start, day.end);
}

/** Returns the wall-clock minute of `time`, limited to `day`. */
export function getMinuteOfDay(time: number, day: Day): number {
  if (time <= day.start) return 0;
  if (time >= day.end) return MINUTES_PER_DAY;
  return parseMinuteOfDay(getWallClock(time, day.timeZone).time);
}

/** Time off has no start date, so it would otherwise close every past day. */
export function getScheduleForDay(schedule: Schedule, day: Day, now: number): Schedule {
  return day.end <= now ? { ...schedule, timeOffUntil: null } : schedule;
}

export function isWorkingDay(schedule: Schedule, day: Day): boolean {
  return getOpenIntervals(schedule, parseISO(day.date)).length > 0;
}

/** Places overlapping visits side by side. `visits` must be sorted by start. */
export function layOutVisits<Item extends Visit>(visits: readonly Item[], day: Day): Block<Item>[] {
  const blocks: Block<Item>[] = [];
  let cluster: Block<Item>[] = [];
  for (const visit of visits) {
    const start = Math.min(getMinuteOfDay(Date.parse(visit.startAt), day), MINUTES_PER_DAY - MIN_BLOCK_MIN);
    const end = Math.max(getMinuteOfDay(getEndTime(visit), day), start + MIN_BLOCK_MIN);
    const occupiedIndexes = cluster.filter((block) => block.end > start).map((block) => block.columnIndex);
    if (occupiedIndexes.length === 0) cluster = [];
    let columnIndex = 0;
    while (occupiedIndexes.includes(columnIndex)) columnIndex += 1;
    const block = { visit, start, end, columnIndex, columnCount: 1 };
    cluster.push(block);
    blocks.push(block);
    const columnCount = Math.max(...cluster.map((member) => member.columnIndex)) + 1;
    for (const member of cluster) member.columnCount = columnCount;
  }
  return blocks;
}

/** Returns the part of each hour from its first free minute, and nothing for an hour that is fully booked. */
export function listFreeSlots(bookedRanges: readonly MinuteRange[]): MinuteRange[] {
  return Array.from({ length: 24 }, (_, hour) => {
    const start = bookedRanges.reduce(
      (minute, range) => (range.start <= minute && range.end > minute ? range.end : minute),
      hour * 60,
    );
    return { start, end: (hour + 1) * 60 };
  }).filter(({ start, end }) => start < end);
}

export function listClosedRanges(schedule: Schedule, day: Day): MinuteRange[] {
  // The last interval of the day before may cross midnight.
  const openRanges = [shiftDay(day, -1), day]
    .flatMap(({ date }) => getOpenIntervals(schedule, parseISO(date)))
    .map(({ start, end }) => ({ start: getMinuteOfDay(start, day), end: getMinuteOfDay(end, day) }));
  const closedRanges: MinuteRange[] = [];
  let closingMinute = 0;
  for (const { start, end } of [...openRanges, { start: MINUTES_PER_DAY, end: MINUTES_PER_DAY }]) {
    if (start > closingMinute) closedRanges.push({ start: closingMinute, end: start });
    closingMinute = Math.max(closingMinute, end);
  }
  return closedRanges;
}
