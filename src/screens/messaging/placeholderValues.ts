import type { Account, Row } from '../../api/types';
import { getSalutation } from '../../domain/clients';
import { fillTemplate, type PlaceholderValues } from '../../domain/templates';
import { createFormat, type Instant } from '../../i18n/format';

/** Returns the date and the time in the language of `text`, which can differ from the app's language. */
export function getVisitValues(text: string, startAt: Instant, timeZone: string): PlaceholderValues {
  const isEnglish = /[a-z]/i.test(text.replace(/\{[^{}]*\}/g, '')) && !/[α-ω]/i.test(text);
  const format = createFormat(isEnglish ? 'en' : 'el', timeZone);
  return { date: format.weekdayDate(startAt), time: format.time(startAt) };
}

/** Fills `{name}` and `{business}`, and with `visitStartAt` also `{date}` and `{time}`. */
export function fillForClient(text: string, client: Row<'clients'>, account: Account, visitStartAt?: Instant): string {
  return fillTemplate(text, {
    name: getSalutation(client),
    business: account.businessName,
    ...(visitStartAt !== undefined && getVisitValues(text, visitStartAt, account.timezone)),
  }).trim();
}
