import type { TFunction } from 'i18next';
import * as v from 'valibot';

import { isEmailAddress, parsePhoneNumbers, type ClientDetails } from '../../domain/clientDetails';
import { formatPhoneNumber, parsePhoneNumber } from '../../domain/phoneNumbers';
import { collapseWhitespace } from '../../domain/text';

type ClientFormSchema = ReturnType<typeof createClientFormSchema>;
export type ClientFormValues = v.InferInput<ClientFormSchema>;

/** `findHolderName` returns the name of another client that holds the E.164 number. */
export function createClientFormSchema(t: TFunction<'clients'>, findHolderName: (phone: string) => string | undefined) {
  const phoneText = v.pipe(
    v.string(),
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed || dataset.value.trim() === '') return;
      const phone = parsePhoneNumber(dataset.value);
      const name = phone && findHolderName(phone);
      if (!phone) addIssue({ message: t('errors.invalid_phone') });
      else if (name) addIssue({ message: t('form.phoneTaken', { name }) });
    }),
  );

  return v.object({
    name: v.pipe(v.string(), v.transform(collapseWhitespace), v.nonEmpty(t('form.nameRequired'))),
    salutation: v.pipe(v.string(), v.transform(collapseWhitespace)),
    phones: v.pipe(
      v.array(v.object({ text: phoneText })),
      v.transform((phones) => parsePhoneNumbers(phones.map((phone) => phone.text))),
    ),
    email: v.pipe(
      v.string(),
      v.trim(),
      v.check((email) => email === '' || isEmailAddress(email), t('form.invalidEmail')),
    ),
    address: v.pipe(v.string(), v.transform(collapseWhitespace)),
    notes: v.pipe(v.string(), v.trim()),
  });
}

export function convertToFormValues({ phones, ...details }: ClientDetails): ClientFormValues {
  const phoneTexts = phones.length > 0 ? phones.map(formatPhoneNumber) : [''];
  return { ...details, phones: phoneTexts.map((text) => ({ text })) };
}
