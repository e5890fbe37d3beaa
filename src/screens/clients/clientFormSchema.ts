import type { TFunction } from 'i18next';
import { z } from 'zod';

import { emailSchema, parsePhoneNumbers, type ClientDetails } from '../../domain/clientDetails';
import { formatPhoneNumber, parsePhoneNumber } from '../../domain/phoneNumbers';
import { collapseWhitespace } from '../../domain/text';

type ClientFormSchema = ReturnType<typeof createClientFormSchema>;
export type ClientFormValues = z.input<ClientFormSchema>;

/** `findHolderName` returns the name of another client that holds the E.164 number. */
export function createClientFormSchema(t: TFunction<'clients'>, findHolderName: (phone: string) => string | undefined) {
  const phoneText = z.string().superRefine((text, context) => {
    if (text.trim() === '') return;
    const phone = parsePhoneNumber(text);
    const name = phone && findHolderName(phone);
    if (!phone) context.addIssue(t('errors.invalid_phone'));
    else if (name) context.addIssue(t('form.phoneTaken', { name }));
  });

  return z.object({
    name: z.string().transform(collapseWhitespace).refine(Boolean, t('form.nameRequired')),
    salutation: z.string().transform(collapseWhitespace),
    phones: z
      .array(z.object({ text: phoneText }))
      .transform((phones) => parsePhoneNumbers(phones.map((phone) => phone.text))),
    email: z
      .string()
      .trim()
      .refine((email) => email === '' || emailSchema.safeParse(email).success, t('form.invalidEmail')),
    address: z.string().transform(collapseWhitespace),
    notes: z.string().trim(),
  });
}

export function convertToFormValues({ phones, ...details }: ClientDetails): ClientFormValues {
  const phoneTexts = phones.length > 0 ? phones.map(formatPhoneNumber) : [''];
  return { ...details, phones: phoneTexts.map((text) => ({ text })) };
}
