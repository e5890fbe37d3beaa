import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';

import { MINUTE_MS } from './timeUnits';
import { getWallClock } from './wallClock';

/** Messages to clients are in Greek, whatever the language of the app. */
interface Sender {
  businessName: string;
  timezone: string;
}

/** Indexed by `Date.getDay`, each with the article that it takes in a sentence. */
const WEEKDAYS = ['την Κυριακή', 'τη Δευτέρα', 'την Τρίτη', 'την Τετάρτη', 'την Πέμπτη', 'την Παρασκευή', 'το Σάββατο'];
const ARRIVAL_STEP_MS = 5 * MINUTE_MS;

function describeStart({ timezone }: Sender, startAt: string): string {
  const { date, time } = getWallClock(Date.parse(startAt), timezone);
  const day = parseISO(date);
  return `${WEEKDAYS[day.getDay()]} ${format(day, 'd/M')} στις ${time}`;
}

/** The preview of the text that the server sends. */
export function buildReminderText(sender: Sender, startAt: string): string {
  return `${sender.businessName}: Υπενθύμιση για το ραντεβού μας ${describeStart(sender, startAt)}.`;
}

export function buildConfirmationText(
  sender: Sender,
  { startAt, address }: { startAt: string; address: string },
): string {
  const location = address ? `, ${address}` : '';
  return `${sender.businessName}: Επιβεβαιώνουμε το ραντεβού μας ${describeStart(sender, startAt)}${location}.`;
}

/** Rounds up to five minutes, because an exact minute would promise more than traffic allows. */
export function getArrivalTime(now: number, travelMin: number): number {
  return Math.ceil((startOfMinute(now).getTime() + travelMin * MINUTE_MS) / ARRIVAL_STEP_MS) * ARRIVAL_STEP_MS;
}

/** Matches the result of `buildOnMyWayText` at the start of a line. */
export const ON_MY_WAY_PATTERN = /^.*: Είμαι στον δρόμο, θα είμαι εκεί γύρω στις \d\d:\d\d\./m;

export function buildOnMyWayText({ businessName, timezone }: Sender, arrivalTime: number): string {
  const { time } = getWallClock(arrivalTime, timezone);
  return `${businessName}: Είμαι στον δρόμο, θα είμαι εκεί γύρω στις ${time}.`;
}

/** Leaves out the job note, which is private. */
export function buildServiceReminderText({ businessName }: Sender): string {
  return `${businessName}: Ήρθε ο καιρός για το σέρβις σας. Καλέστε μας ή απαντήστε εδώ για να κλείσουμε ραντεβού.`;
}
