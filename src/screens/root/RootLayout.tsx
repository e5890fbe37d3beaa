import { Stack } from 'expo-router';
import { useLayoutEffect } from 'react';

import { i18n } from '../../i18n';
import { useServices } from '../../services/context';
import { useAppSelector } from '../../state/hooks';
import { selectOptionalAccount } from '../../state/selectors';
import { selectSessionStage } from '../../state/sessionStage';
import { UiProvider } from '../../ui';
import { CallHost } from '../call/CallHost';
import { SyncBanner } from '../sync/SyncBanner';
import { RouteGuard } from './RouteGuard';
import { SessionEffects } from './SessionEffects';

const banner = <SyncBanner />;

export function RootLayout() {
  const { datePicker } = useServices();
  const stage = useAppSelector(selectSessionStage);
  const timeZone = useAppSelector((state) => selectOptionalAccount(state)?.timezone);
  const language = useAppSelector((state) => selectOptionalAccount(state)?.language);

  useLayoutEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [language]);

  return (
    <UiProvider timeZone={timeZone} datePicker={datePicker} banner={banner}>
      {stage === 'ready' && <CallHost />}
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <RouteGuard>{children}</RouteGuard>}
      />
      {stage === 'ready' && <SessionEffects />}
    </UiProvider>
  );
}
