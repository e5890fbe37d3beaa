import { createDeviceNetwork, type Network } from '../../src/services/network';

/** In Chromium, NetInfo listens to `navigator.connection`, which does not report every return from offline mode. */
export function createBrowserNetwork(apiUrl: string | undefined): Network {
  return {
    ...createDeviceNetwork(apiUrl),
    onConnectivityChange(listener) {
      const notify = () => listener(navigator.onLine);
      const abortController = new AbortController();
      addEventListener('online', notify, { signal: abortController.signal });
      addEventListener('offline', notify, { signal: abortController.signal });
      notify();
      return () => abortController.abort();
    },
  };
}
