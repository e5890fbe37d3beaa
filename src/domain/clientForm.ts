import { z } from 'zod';

import { MAX_PHONE_COUNT } from './clients';
import { parsePhoneNumber } from './phoneNumbers';

export const CLIENT_FIELD_MAX_LENGTHS = { name: 120, salutation: 120, email: 254, address: 300, notes: 5000 };

export type ClientFormErrorCode = 'nameRequired' | 'invalidPhone' | 'invalidEmail';

export const emailSchema = z.email('invalidEmail').max(CLIENT_FIELD_MAX_LENGTHS.email, 'invalidEmail');

const phoneSchema = z.object({
  text: z.string().refine((text) => text.trim() === '' || parsePhoneNumber(text) !== null, 'invalidPhone'),
});

/** Validates the text of the client form and converts it to the fields of a client. */
export const clientFormSchema = z.object({
  name: z.string().transform(collapseWhitespace).pipe(z.string().min(1, 'nameRequired')),
  salutation: z.string().transform(collapseWhitespace),
  phones: z
    .array(phoneSchema)
    .max(MAX_PHONE_COUNT)
    .transform((phones) => parsePhoneNumbers(phones.map((phone) => phone.text))),
  email: z
    .string()
    .trim()
    .refine((email) => email === '' || emailSchema.safeParse(email).success, 'invalidEmail'),
  address: z.string().transform(collapseWhitespace),
  notes: z.string().trim(),
});

export type ClientFormValues = z.input<typeof clientFormSchema>;
export type ClientDetails = z.output<typeof clientFormSchema>;

/** Returns the distinct valid numbers among `texts`, in E.164. */
export function parsePhoneNumbers(texts: string[]): string[] {
  return [...new Set(texts.flatMap((text) => parsePhoneNumber(text) ?? []))];
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
