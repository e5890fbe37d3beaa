import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { HOUR_MS, MINUTE_MS } from './timeUnits';
import { getInstant, getWallClock, shiftDate } from './wallClock';

const MORNING_MIN = 9 * 60;
const SEND_TIME_STEP_MS = 5 * MINUTE_MS;

type QuickPick = 'inOneHour' | 'tomorrowMorning' | 'nextMonday' | 'inOneMonth' | 'inSixMonths';

export function getTomorrowMorning(now: number, timeZone: string): number {
  return getInstant(shiftDate(getWallClock(now, timeZone).date, { days: 1 }), MORNING_MIN, timeZone);
}

/** Returns the times that the editor offers, in epoch milliseconds. */
export function getQuickPicks(now: number, timeZone: string): { name: QuickPick; sendAt: number }[] {
  const today = getWallClock(now, timeZone).date;
  const daysUntilMonday = 8 - getISODay(parseISO(today));
  const getMorning = (date: string): number => getInstant(date, MORNING_MIN, timeZone);
  const picks: { name: QuickPick; sendAt: number }[] = [
    { name: 'inOneHour', sendAt: Math.ceil((now + HOUR_MS) / SEND_TIME_STEP_MS) * SEND_TIME_STEP_MS },
    { name: 'tomorrowMorning', sendAt: getTomorrowMorning(now, timeZone) },
    { name: 'nextMonday', sendAt: getMorning(shiftDate(today, { days: daysUntilMonday })) },
    { name: 'inOneMonth', sendAt: getMorning(shiftDate(today, { months: 1 })) },
    { name: 'inSixMonths', sendAt: getMorning(shiftDate(today, { months: 6 })) },
  ];
  // On a Sunday, Monday is tomorrow.
  return picks.filter(({ name }) => name !== 'nextMonday' || daysUntilMonday > 1);
}
