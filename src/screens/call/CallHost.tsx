import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '../../services/context';
import { selectActiveCall } from '../../state/calls/activeCallSlice';
import { useAppSelector } from '../../state/hooks';
import { showToast, useDialogs } from '../../ui';
import { CallBar } from './CallBar';

/** Brings each new call to the screen, and draws the return bar. It sits above the navigator. */
export function CallHost() {
  const { systemCallUi } = useServices();
  const { t } = useTranslation('calls');
  const { cancelDialogs } = useDialogs();
  const router = useRouter();
  const pathname = usePathname();
  const call = useAppSelector(selectActiveCall);
  const visibleCall = call?.isDismissed ? null : call;

  function openCallScreen(): void {
    cancelDialogs();
    if (pathname === '/call') return;
    Keyboard.dismiss();
    const href = { pathname: '/call', params: { from: pathname } };
    if (pathname === '/dialer' && call?.direction === 'out') router.replace(href);
    else router.push(href);
  }

  const handleNewCall = useEffectEvent(openCallScreen);
  const visibleCallId = visibleCall?.id;
  useEffect(() => {
    if (visibleCallId) handleNewCall();
  }, [visibleCallId]);

  const handleAnsweredElsewhere = useEffectEvent(() => showToast({ message: t('answeredElsewhere') }));
  const outcome = call?.outcome;
  useEffect(() => {
    if (outcome === 'answeredElsewhere') handleAnsweredElsewhere();
  }, [outcome]);

  useEffect(
    () => systemCallUi.onRedial((phone) => router.navigate({ pathname: '/dialer', params: { phone } })),
    [router, systemCallUi],
  );

  return visibleCall && pathname !== '/call' ? <CallBar call={visibleCall} onPress={openCallScreen} /> : null;
}
