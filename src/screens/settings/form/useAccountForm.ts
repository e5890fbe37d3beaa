import { valibotResolver } from '@hookform/resolvers/valibot';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm, useFormContext, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { ApiError } from '../../../api/errors';
import type { Account } from '../../../api/types';
import { formatDecimalInput, parseDecimalInput } from '../../../domain/decimalInput';
import { parseVatNumber } from '../../../domain/vatNumber';
import { isTimeOff } from '../../../domain/workingHours';
import { translateErrorCode } from '../../../i18n';
import { useAccount } from '../../../state/hooks';
import { showToast, useToday } from '../../../ui';

export const TRADES = ['plumber', 'electrician', 'refrigeration', 'other'] as const;
const MAX_NAME_LENGTH = 80;
const MAX_REPLY_LENGTH = 500;
const MAX_VAT_RATE_BPS = 3000;

function parseVatRate(text: string): number | null {
  const result = parseDecimalInput(text, 2);
  return result.kind === 'valid' && result.value <= MAX_VAT_RATE_BPS ? result.value : null;
}

/** The schema's input is the form's values, and its output is the API's fields. */
function createAccountSchema(t: TFunction<['settings', 'errors']>, earliestDayOff: string) {
  const reply = v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(t('errors:required')),
    v.maxCodePoints(MAX_REPLY_LENGTH, t('errors:tooLong', { max: MAX_REPLY_LENGTH })),
  );
  return v.object({
    businessName: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(t('business.nameRequired')),
      v.maxCodePoints(MAX_NAME_LENGTH, t('errors:tooLong', { max: MAX_NAME_LENGTH })),
    ),
    trade: v.picklist(TRADES),
    vatNumber: v.pipe(
      v.string(),
      v.trim(),
      v.transform((text) => text && parseVatNumber(text)),
      v.string(t('errors.invalid_vat_number')),
    ),
    defaultVatRateBps: v.pipe(v.string(), v.transform(parseVatRate), v.number(t('vat.invalid'))),
    workingHours: v.custom<Account['workingHours']>(() => true),
    closedOnHolidays: v.boolean(),
    timeOffUntil: v.nullable(v.pipe(v.string(), v.minValue(earliestDayOff, t('timeOff.pastDate')))),
    outOfHoursReply: reply,
    missedCallReply: v.pipe(
      v.nullable(reply),
      v.transform((text) => text ?? ''),
    ),
    timeOffReply: reply,
  });
}

type AccountSchema = ReturnType<typeof createAccountSchema>;
type AccountFormValues = v.InferInput<AccountSchema>;
export type AccountFields = v.InferOutput<AccountSchema>;
type AccountForm = UseFormReturn<AccountFormValues, unknown, AccountFields>;

export function useAccountForm(): AccountForm {
  const { t } = useTranslation(['settings', 'errors']);
  const account = useAccount();
  // Fixed at mount: a stored last day off must not turn invalid at midnight, in a form that does not show it.
  const [today] = useState(useToday());
  return useForm({
    resolver: valibotResolver(createAccountSchema(t, today)),
    mode: 'onTouched',
    defaultValues: {
      businessName: account.businessName,
      trade: account.isOnboarded ? account.trade : 'plumber',
      vatNumber: account.vatNumber,
      defaultVatRateBps: formatDecimalInput(account.defaultVatRateBps, 2),
      workingHours: account.workingHours,
      closedOnHolidays: account.closedOnHolidays,
      timeOffUntil: isTimeOff(account, today) ? account.timeOffUntil : null,
      outOfHoursReply: account.outOfHoursReply,
      missedCallReply: account.missedCallReply || null,
      timeOffReply: account.timeOffReply,
    },
  });
}

export function useAccountFormContext(): AccountForm {
  return useFormContext<AccountFormValues, unknown, AccountFields>();
}

/** Shows `error` under its field if that is one of `visibleFields`, and as a toast otherwise. */
export function showAccountError(
  form: AccountForm,
  error: ApiError,
  visibleFields: readonly (keyof AccountFields)[],
): void {
  const message = translateErrorCode(error.code, 'settings');
  const field = visibleFields.find((name) => name === error.field?.split('.')[0]);
  if (field) form.setError(field, { message });
  else showToast({ message, tone: 'error' });
}
