import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, ErrorState } from '../../ui';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
