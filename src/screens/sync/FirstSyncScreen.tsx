import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAppSelector, useRefresh } from '../../state/hooks';
import type { RootState } from '../../state/rootReducer';
import { Button, createStyles, Icon, radii, spacing, Text } from '../../ui';
import { useSignOutPrompt } from './useSignOutPrompt';

function selectProgressPercent({ cache }: RootState): number {
  return cache.latestVersion > 0 ? Math.floor((100 * cache.checkpoint.version) / cache.latestVersion) : 0;
}

export function FirstSyncScreen() {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const percent = useAppSelector(selectProgressPercent);
  const hasFailed = useAppSelector(({ session }) => session.hasPullFailed || session.connection === 'offline');
  const { isRefreshing, refresh } = useRefresh();
  const requestSignOut = useSignOutPrompt();

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.content}>
        <View style={styles.circle}>
          <Icon name={hasFailed ? 'offline' : 'sync'} size={44} color="onPrimary" />
        </View>
        <Text role="heading" variant="title" color="onPrimary" align="center">
          {t(hasFailed ? 'firstSync.failedTitle' : 'firstSync.title')}
        </Text>
        <Text color="onPrimaryVariant" align="center">
          {t(hasFailed ? 'firstSync.failedMessage' : 'firstSync.message')}
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label={t('firstSync.title')}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <Text variant="bodyStrong" color="onPrimary" tabular>{`${percent}%`}</Text>
      </View>
      {hasFailed && (
        <View style={styles.actions}>
          <Button variant="surface" icon="retry" label={t('common:retry')} loading={isRefreshing} onPress={refresh} />
          <Button label={t('signOut.confirm')} onPress={requestSignOut} />
        </View>
      )}
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.primary },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.callSurface,
  },
  track: {
    alignSelf: 'stretch',
    height: 8,
    marginTop: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.callSurface,
  },
  bar: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
  actions: { gap: spacing.sm, padding: spacing.lg },
}));
