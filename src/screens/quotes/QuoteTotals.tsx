import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeQuoteTotals } from '../../domain/quoteTotals';
import type { QuoteLine } from '../../state/quotes';
import { Column, spacing, Text, useFormat } from '../../ui';

interface QuoteTotalsProps {
  lines: readonly QuoteLine[];
  /** Lists VAT by rate. Otherwise one row holds the VAT total, so the height does not depend on the lines. */
  isItemized?: boolean;
}

export function QuoteTotals({ lines, isItemized }: QuoteTotalsProps) {
  const { t } = useTranslation('quotes');
  const format = useFormat();
  const totals = computeQuoteTotals(lines);
  const rates = totals.vatByRate.map(({ vatRateBps }) => format.percent(vatRateBps));
  return (
    <Column gap="xs">
      <AmountRow label={t('totals.net')} cents={totals.netTotalCents} />
      {isItemized ? (
        totals.vatByRate.map(({ vatRateBps, vatCents }, index) => (
          <AmountRow key={vatRateBps} label={t('totals.vat', { rate: rates[index] })} cents={vatCents} />
        ))
      ) : (
        <AmountRow label={t('totals.vat', { rate: rates.join(', ') }).trim()} cents={totals.vatTotalCents} />
      )}
      <AmountRow label={t('totals.gross')} cents={totals.grossTotalCents} isEmphasized />
    </Column>
  );
}

function AmountRow({ label, cents, isEmphasized }: { label: string; cents: number; isEmphasized?: boolean }) {
  const amount = useFormat().money(cents);
  const textProps = isEmphasized ? ({ variant: 'title' } as const) : ({ color: 'onSurfaceVariant' } as const);
  return (
    <View accessible role="group" aria-label={`${label}: ${amount}`} style={styles.row}>
      <Text {...textProps} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Text {...textProps} tabular>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
