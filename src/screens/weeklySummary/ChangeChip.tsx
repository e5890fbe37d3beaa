import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusChip } from '../../ui';

/** Shows the change from the previous week, or nothing if `change` is zero. */
export function ChangeChip({
  change,
  unit = '',
  isLowerBetter = false,
}: {
  change: number;
  unit?: string;
  isLowerBetter?: boolean;
}) {
  const { t } = useTranslation('reports');
  if (change === 0) return null;
  const isIncrease = change > 0;
  const amount = `${Math.abs(change)}${unit}`;
  return (
    <View accessible role="img" aria-label={t(isIncrease ? 'increase' : 'decrease', { amount })}>
      <StatusChip
        label={amount}
        icon={isIncrease ? 'trendUp' : 'trendDown'}
        tone={isIncrease === isLowerBetter ? 'neutral' : 'success'}
      />
    </View>
  );
}
