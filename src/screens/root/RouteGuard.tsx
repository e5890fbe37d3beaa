import { router, useFocusEffect, useNavigation, useRoute } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { selectSessionStage, type SessionStage } from '../../state/sessionStage';
import { createStyles, UnsavedInputContext } from '../../ui';
import { FirstSyncScreen } from '../sync/FirstSyncScreen';

function getRedirectPath(stage: SessionStage, routeName: string): string | null {
  if (stage === 'signedOut') return routeName === 'sign-in' ? null : '/sign-in';
  if (stage === 'onboarding') return routeName === 'onboarding' ? null : '/onboarding';
  // Onboarding has steps that follow the account's completion, so that screen leaves by itself.
  return stage === 'ready' && routeName === 'sign-in' ? '/permissions' : null;
}

/** Wraps every screen, so that a new route requires a synced, onboarded account without being listed anywhere. */
export function RouteGuard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const { registerUnsavedInput } = useRuntime();
  const stage = useAppSelector(selectSessionStage);
  // The Inbox can open with the recent clients. Any other screen would take a client that is not loaded for deleted.
  const isAwaitingClients = useAppSelector(
    (state) => state.cache.loadStatus === 'recentClients' && route.name !== '(tabs)',
  );
  const redirectPath = getRedirectPath(stage, route.name);

  useFocusEffect(
    useCallback(() => {
      if (!redirectPath) return;
      // The stack empties first, so that Back cannot return to a screen of the ended session.
      if (navigation.getState()?.routes[0]?.key === route.key) router.replace(redirectPath);
      else router.dismissAll();
    }, [navigation, redirectPath, route.key]),
  );

  if (stage === 'firstSync') return <FirstSyncScreen />;
  if (stage === 'loading' || isAwaitingClients || redirectPath) return <View style={styles.splash} />;
  return <UnsavedInputContext value={registerUnsavedInput}>{children}</UnsavedInputContext>;
}

const useStyles = createStyles((colors) => ({ splash: { flex: 1, backgroundColor: colors.primary } }));
