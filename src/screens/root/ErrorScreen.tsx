import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorSchemeProvider, createStyles, ErrorState } from '../../ui';

/** Replaces the root layout, and with it UiProvider. */
export function ErrorScreen(props: ErrorBoundaryProps) {
  return (
    <ColorSchemeProvider>
      <CrashNotice {...props} />
    </ColorSchemeProvider>
  );
}

function CrashNotice({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
