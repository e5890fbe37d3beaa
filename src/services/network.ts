import NetInfo from '@react-native-community/netinfo';

import type { Socket } from '../api/eventSocket';

export interface Network {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request, init: RequestInit): Promise<Response>;
  createSocket(url: string): Socket;
  /** Reports whether the phone has a network, at once and on each change. Returns the unsubscribe function. */
  onConnectivityChange(listener: (isConnected: boolean) => void): () => void;
}

export function createDeviceNetwork(apiUrl: string | undefined): Network {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the address of the server and build again.');
  // The WebSocket shows whether the server is reachable, so NetInfo need not poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    fetch: (request, init) => fetch(request, init),
    createSocket: (url) => new WebSocket(url),
    onConnectivityChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
