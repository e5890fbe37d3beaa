import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors } from './theme';
import type { ColorName } from './tokens';

export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} />;
}
