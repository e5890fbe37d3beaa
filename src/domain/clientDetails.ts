import { parsePhoneNumber } from './phoneNumbers';

export const MAX_CLIENT_FIELD_LENGTHS = {
  name: 120,
  salutation: 120,
  email: 254,
  address: 300,
  notes: 5000,
  messageDraft: 5000,
};

/** Valibot's `email` action refuses apostrophes and punycode domains, and its `rfcEmail` accepts a domain with no dot. */
const EMAIL_PATTERN = /^(?:[\w'+-]+\.)*[\w'+-]*[\w+-]@(?:[a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;

export function isEmailAddress(text: string): boolean {
  return text.length <= MAX_CLIENT_FIELD_LENGTHS.email && EMAIL_PATTERN.test(text);
}

export interface ClientDetails {
  name: string;
  salutation: string;
  phones: string[];
  email: string;
  address: string;
  notes: string;
}

/** Returns the distinct valid numbers among `texts`, in E.164. */
export function parsePhoneNumbers(texts: string[]): string[] {
  return [...new Set(texts.flatMap((text) => parsePhoneNumber(text) ?? []))];
}
