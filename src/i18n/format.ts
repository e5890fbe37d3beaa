import type { Day } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { el } from 'date-fns/locale/el';
import { enGB } from 'date-fns/locale/en-GB';

import { parseMinuteOfDay } from '../domain/timeUnits';
import { getInstant, getWallClock } from '../domain/wallClock';
import { i18n, type Language } from './index';

export const DEFAULT_TIME_ZONE = 'Europe/Athens';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;
export type Format = ReturnType<typeof createFormat>;

const DATE_LOCALES = { el, en: enGB };
const WEEKDAY_WIDTHS = { long: 'wide', short: 'abbreviated', narrow: 'short' } as const;
const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Creates the formatters for `language`. Each one shows an instant as wall-clock time in `timeZone`. */
export function createFormat(language: Language, timeZone: string) {
  const t = i18n.getFixedT(language, 'common');
  const locale = DATE_LOCALES[language];
  const currencyFormat = new Intl.NumberFormat(language, { style: 'currency', currency: 'EUR' });

  const toDateValue = (instant: Instant): string => getWallClock(new Date(instant).getTime(), timeZone).date;
  const formatTime = (instant: Instant): string => getWallClock(new Date(instant).getTime(), timeZone).time;
  // A plain Date whose calendar fields are those of `instant` in `timeZone`.
  const toDay = (instant: Instant): Date => parseISO(toDateValue(instant));
  const formatDay = (instant: Instant, pattern: string): string => format(toDay(instant), pattern, { locale });
  const isThisYear = (instant: Instant): boolean => isSameYear(toDay(instant), toDay(Date.now()));
  const countDaysFromToday = (instant: Instant): number => differenceInCalendarDays(toDay(instant), toDay(Date.now()));

  function formatNumber(value: number, maximumFractionDigits = 3): string {
    return value.toLocaleString(language, { maximumFractionDigits });
  }

  function formatShortDate(instant: Instant): string {
    return formatDay(instant, isThisYear(instant) ? 'd/M' : 'd/M/yyyy');
  }

  function formatWeekdayDate(instant: Instant): string {
    return `${formatDay(instant, 'EEEE')} ${formatShortDate(instant)}`;
  }

  function formatRelativeDay(instant: Instant, { inline = false } = {}): string {
    const key = RELATIVE_DAY_KEYS[countDaysFromToday(instant)];
    if (!key) return formatWeekdayDate(instant);
    return inline ? t(key).toLowerCase() : t(key);
  }

  function formatRelativeDayTime(instant: Instant, { inline = false } = {}): string {
    return `${formatRelativeDay(instant, { inline })} ${formatTime(instant)}`;
  }

  function formatListTime(instant: Instant): string {
    const dayOffset = countDaysFromToday(instant);
    if (dayOffset === 0) return formatTime(instant);
    if (dayOffset === -1) return t('yesterday');
    return dayOffset < 0 && dayOffset > -7 ? formatDay(instant, 'EEE') : formatShortDate(instant);
  }

  function formatTimeAgo(instant: Instant): string {
    const minuteCount = differenceInMinutes(Date.now(), instant);
    if (minuteCount < 1) return t('justNow');
    if (minuteCount < 60) return t('minutesAgo', { count: minuteCount });
    return formatRelativeDayTime(instant, { inline: true });
  }

  function formatClock(seconds: number): string {
    const wholeSeconds = Math.floor(seconds);
    const hours = Math.floor(wholeSeconds / 3600);
    const minutes = Math.floor(wholeSeconds / 60) % 60;
    const pad = (value: number): string => String(value).padStart(2, '0');
    return hours > 0 ? `${hours}:${pad(minutes)}:${pad(wholeSeconds % 60)}` : `${minutes}:${pad(wholeSeconds % 60)}`;
  }

  function formatDuration(totalMinutes: number): string {
    const hours = t('hours', { count: Math.floor(totalMinutes / 60) });
    const minutes = t('minutes', { count: totalMinutes % 60 });
    if (totalMinutes < 60) return minutes;
    return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  function formatDateRange(start: Instant, end: Instant): string {
    const year = isThisYear(end) ? '' : ' yyyy';
    return isSameMonth(toDay(start), toDay(end))
      ? `${formatDay(start, 'd')}–${formatDay(end, `d MMMM${year}`)}`
      : `${formatDay(start, 'd MMM')} – ${formatDay(end, `d MMM${year}`)}`;
  }

  /** `weekday` 0 is Monday. */
  function formatWeekday(weekday: number, width: keyof typeof WEEKDAY_WIDTHS = 'long'): string {
    return locale.localize.day(((weekday + 1) % 7) as Day, { width: WEEKDAY_WIDTHS[width] });
  }

  /** Converts a wall-clock `date` (yyyy-MM-dd) and `time` (HH:mm) to an ISO 8601 timestamp in UTC. */
  function toInstant(date: string, time = '00:00'): string {
    return new Date(getInstant(date, parseMinuteOfDay(time), timeZone)).toISOString();
  }

  return {
    timeZone,
    money: (cents: number): string => currencyFormat.format(cents / 100),
    number: formatNumber,
    percent: (basisPoints: number): string => `${formatNumber(basisPoints / 100)}%`,
    time: formatTime,
    timeRange: (start: Instant, end: Instant): string => `${formatTime(start)}–${formatTime(end)}`,
    date: (instant: Instant): string => formatDay(instant, 'd/M/yyyy'),
    shortDate: formatShortDate,
    weekdayDate: formatWeekdayDate,
    longDate: (instant: Instant): string =>
      formatDay(instant, isThisYear(instant) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy'),
    month: (instant: Instant): string => formatDay(instant, 'LLLL'),
    weekday: formatWeekday,
    relativeDay: formatRelativeDay,
    relativeDayTime: formatRelativeDayTime,
    listTime: formatListTime,
    timeAgo: formatTimeAgo,
    clock: formatClock,
    duration: formatDuration,
    dateRange: formatDateRange,
    /** Formats the day of an instant with date-fns's date tokens. The time of day needs `time`. */
    pattern: formatDay,
    toDateValue,
    toInstant,
  };
}
