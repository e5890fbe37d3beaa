import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { isSunday } from 'date-fns/isSunday';
import { nextMonday } from 'date-fns/nextMonday';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';

const MORNING = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

type QuickPick = 'inOneHour' | 'tomorrowMorning' | 'nextMonday' | 'inOneMonth' | 'inSixMonths';

export function getTomorrowMorning(now: Date): Date {
  return addDays(set(now, MORNING), 1);
}

/** Returns the times that the editor offers, as wall-clock times in the zone of `now` (a TZDate). */
export function getQuickPicks(now: Date): { name: QuickPick; sendAt: Date }[] {
  const morning = set(now, MORNING);
  const picks: { name: QuickPick; sendAt: Date }[] = [
    { name: 'inOneHour', sendAt: roundToNearestMinutes(addHours(now, 1), { nearestTo: 5, roundingMethod: 'ceil' }) },
    { name: 'tomorrowMorning', sendAt: getTomorrowMorning(now) },
    { name: 'nextMonday', sendAt: nextMonday(morning) },
    { name: 'inOneMonth', sendAt: addMonths(morning, 1) },
    { name: 'inSixMonths', sendAt: addMonths(morning, 6) },
  ];
  // On a Sunday, Monday is tomorrow.
  return picks.filter(({ name }) => name !== 'nextMonday' || !isSunday(now));
}
