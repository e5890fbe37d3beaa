import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRow } from '../../state/hooks';
import type { Quote } from '../../state/quotes';
import { Column, createStyles, Row, spacing, Text, Touchable, useFormat } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { QuoteStatusChip, useQuoteDateLabel } from './quoteStatus';

export const QuoteListRow = memo(function QuoteListRow({ quote }: { quote: Quote }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const format = useFormat();
  const client = useRow('clients', quote.clientId);
  const dateLabel = useQuoteDateLabel(quote);
  return (
    <Touchable onPress={() => router.push(`/quote/${quote.id}`)} style={styles.row}>
      <Column gap="xs">
        <Row>
          <Text variant="headline" numberOfLines={1} style={styles.fill}>
            {client && getClientDisplayName(client)}
          </Text>
          <Text variant="headline" tabular>
            {format.money(quote.grossTotalCents)}
          </Text>
        </Row>
        <Text color="onSurfaceVariant" numberOfLines={1}>
          {quote.lines.map((line) => line.description).join(', ')}
        </Text>
        <Row>
          <Text variant="caption" color="onSurfaceVariant" tabular style={styles.fill}>
            {`${quote.number || t('quote')} · ${dateLabel}`}
          </Text>
          <QuoteStatusChip quote={quote} />
        </Row>
      </Column>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
}));
