import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { readData } from '../../api/client';
import { requireApiError } from '../../api/errors';
import { useServices } from '../../services/context';
import { useIsOnline } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { useSignOutCleanup } from '../../state/useSession';

/** Gives the server this phone's push tokens, and opens the screen of a tapped push. */
export function usePushes(): void {
  const { push, systemCallUi } = useServices();
  // Unlike the imported `router`, this one works during the first render, when a cold start delivers its tap.
  const router = useRouter();
  const runtime = useRuntime();
  const isOnline = useIsOnline();

  // Runs again on each reconnection, which also retries a token that could not be fetched or sent.
  useEffect(() => {
    if (!isOnline) return;
    function sendTokens(tokens: { pushToken: string } | { voipToken: string }): void {
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      readData(runtime.api.PATCH('/devices/current', { body: { platform, ...tokens } })).catch(requireApiError);
    }
    push.register().then((pushToken) => sendTokens({ pushToken }), console.warn);
    const removers = [
      push.onTokenChange((pushToken) => sendTokens({ pushToken })),
      systemCallUi.onVoipToken((voipToken) => sendTokens({ voipToken })),
    ];
    return () => removers.forEach((removeHandler) => removeHandler());
  }, [isOnline, push, runtime, systemCallUi]);

  // The server keeps the token after an offline sign-out. Not awaited, because Android needs a network for it.
  useSignOutCleanup(() => void push.unregister().catch(console.warn));

  useEffect(() => push.onReceive(() => void runtime.getSyncEngine()?.synchronize()), [push, runtime]);

  useEffect(
    () =>
      push.onOpen(({ path }) => {
        if (path) router.navigate(path);
      }),
    [push, router],
  );
}
