import { z } from 'zod';

import { parsePhoneNumber } from './phoneNumbers';

export const MAX_CLIENT_FIELD_LENGTHS = { name: 120, salutation: 120, email: 254, address: 300, notes: 5000 };

export const emailSchema = z.email().max(MAX_CLIENT_FIELD_LENGTHS.email);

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
