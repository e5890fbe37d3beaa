import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findLineSuggestions } from '../../domain/lineSuggestions';
import { useAppSelector } from '../../state/hooks';
import { selectEarlierLines, type QuoteLine } from '../../state/quotes';
import { createStyles, Icon, radii, spacing, Text, TOUCH_TARGET, Touchable, useFormat } from '../../ui';

export function LineSuggestions({ query, onSelect }: { query: string; onSelect: (line: QuoteLine) => void }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const format = useFormat();
  const suggestions = findLineSuggestions(useAppSelector(selectEarlierLines), query);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.list}>
      {suggestions.map((line) => {
        const price = format.money(line.unitPriceCents);
        return (
          <Touchable
            key={line.description}
            label={t('line.suggestion', { description: line.description, price })}
            onPress={() => onSelect(line)}
            style={styles.row}
          >
            <Icon name="schedule" size={16} color="onSurfaceVariant" />
            <Text numberOfLines={1} style={styles.description}>
              {line.description}
            </Text>
            <Text variant="bodyStrong" color="accent" tabular>
              {price}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { borderRadius: radii.control, backgroundColor: colors.background },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  description: { flex: 1 },
}));
