import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClientRows, useIsPending } from '../../state/hooks';
import type { Quote } from '../../state/quotes';
import { CardBubble, spacing, Text, Touchable, useFormat } from '../../ui';
import { BookAppointmentButton } from './BookAppointmentButton';
import { QUOTE_STATUS_TONES, QuoteStatusChip, useQuoteDateLabel } from './quoteStatus';

export function QuoteBubble({ quote }: { quote: Quote }) {
  const { t } = useTranslation(['quotes', 'common']);
  const format = useFormat();
  const dateLabel = useQuoteDateLabel(quote);
  const isPending = useIsPending(quote.id);
  const isBooked = useClientRows('appointments', quote.clientId).some(
    ({ createdAt, status }) => status !== 'cancelled' && quote.decidedAt !== null && createdAt > quote.decidedAt,
  );
  const openQuote = () => router.push(`/quote/${quote.id}`);
  return (
    <CardBubble
      direction="out"
      icon="quote"
      tone={QUOTE_STATUS_TONES[quote.status]}
      title={quote.number || t('quote')}
      subtitle={isPending ? t('common:pendingSync') : dateLabel}
      trailing={<QuoteStatusChip quote={quote} />}
      onPress={openQuote}
    >
      <Touchable hitSlop={spacing.md} onPress={openQuote} style={styles.total}>
        <Text color="onSurfaceVariant">{t('totals.grossWithVat')}</Text>
        <Text variant="title" tabular>
          {format.money(quote.grossTotalCents)}
        </Text>
      </Touchable>
      {quote.status === 'accepted' && !isBooked && <BookAppointmentButton quote={quote} variant="tonal" />}
    </CardBubble>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
