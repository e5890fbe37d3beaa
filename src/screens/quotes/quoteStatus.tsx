import { useTranslation } from 'react-i18next';

import type { Quote } from '../../state/quotes';
import { StatusChip, useFormat, type Tone } from '../../ui';

export const QUOTE_STATUS_TONES: Record<Quote['status'], Tone> = {
  draft: 'neutral',
  sent: 'accent',
  viewed: 'warning',
  accepted: 'success',
  declined: 'error',
  expired: 'neutral',
};

export function QuoteStatusChip({ quote }: { quote: Quote }) {
  const { t } = useTranslation('quotes');
  return <StatusChip label={t(`status.${quote.status}`)} tone={QUOTE_STATUS_TONES[quote.status]} />;
}

/** Returns the date that matters in the quote's status, as a short phrase. */
export function useQuoteDateLabel(quote: Quote): string {
  const { t } = useTranslation('quotes');
  const format = useFormat();
  if (quote.decidedAt) return t('dates.decided', { date: format.shortDate(quote.decidedAt) });
  if (quote.isSuperseded) return t('dates.superseded');
  if (!quote.expiresAt) return t('dates.notSent');
  return t(quote.status === 'expired' ? 'dates.expired' : 'dates.validUntil', {
    date: format.shortDate(quote.expiresAt),
  });
}
