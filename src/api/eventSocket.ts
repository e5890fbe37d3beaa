import { createBackoff } from './backoff';
import type { ServerEvent } from './types';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const HEARTBEAT_INTERVAL_MS = 25_000;
const REPLY_TIMEOUT_MS = 10_000;

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

interface EventSocketOptions {
  apiUrl: string;
  token: string;
  createSocket: (url: string) => Socket;
  /** The server accepted the token. */
  onConnect: () => void;
  onEvent: (event: ServerEvent) => void;
  onDisconnect: () => void;
  onUnauthorized: () => void;
}

interface EventSocket {
  /** Connects unless a socket is already open, and reconnects with backoff until `close`. */
  open(): void;
  close(): void;
}

export function createEventSocket(options: EventSocketOptions): EventSocket {
  const backoff = createBackoff();
  let socket: Socket | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function discardSocket(): void {
    clearTimeout(timeout);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function handleFailure(): void {
    discardSocket();
    backoff.schedule(open);
    options.onDisconnect();
  }

  // A connection that loses its signal can stay half-open for minutes without a close event.
  function expectReply(): void {
    timeout = setTimeout(handleFailure, REPLY_TIMEOUT_MS);
  }

  function sendHeartbeat(): void {
    expectReply();
    socket?.send(JSON.stringify({ type: 'ping' }));
  }

  function open(): void {
    if (socket) return;
    let isAccepted = false;
    socket = options.createSocket(`${options.apiUrl.replace(/^http/, 'ws')}/ws`);
    expectReply();
    socket.onopen = () => socket?.send(JSON.stringify({ token: options.token }));
    socket.onmessage = (message) => {
      clearTimeout(timeout);
      timeout = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      if (!isAccepted) {
        isAccepted = true;
        backoff.reset();
        options.onConnect();
      }
      options.onEvent(JSON.parse(message.data));
    };
    socket.onclose = ({ code }) => {
      handleFailure();
      if (code === UNAUTHORIZED_CLOSE_CODE) options.onUnauthorized();
    };
  }

  return {
    open,
    close() {
      backoff.reset();
      discardSocket();
    },
  };
}
