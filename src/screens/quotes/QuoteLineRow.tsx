import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeLineAmounts } from '../../domain/quoteTotals';
import type { QuoteLine } from '../../state/quotes';
import { createStyles, spacing, Text, Touchable, useFormat } from '../../ui';

export function QuoteLineRow({ line, onPress }: { line: QuoteLine; onPress?: () => void }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const format = useFormat();
  const vat = t('totals.vat', { rate: format.percent(line.vatRateBps) });
  const content = (
    <>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{line.description}</Text>
        <Text variant="caption" color="onSurfaceVariant" tabular>
          {`${format.number(line.quantityMilli / 1000)} × ${format.money(line.unitPriceCents)} · ${vat}`}
        </Text>
      </View>
      <Text variant="headline" tabular>
        {format.money(computeLineAmounts(line).netCents)}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1, gap: 2 },
}));
