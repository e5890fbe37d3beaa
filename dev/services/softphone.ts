import type { Schemas } from '../../src/api/types';
import { createSipSoftphone } from '../../src/services/sipSoftphone';
import type {
  Softphone,
  SoftphoneEndReason,
  SoftphoneSession,
  SoftphoneSessionOptions,
} from '../../src/services/softphone';

const POLL_INTERVAL_MS = 300;

const END_REASONS: Record<string, SoftphoneEndReason> = { busy: 'busy', no_answer: 'noAnswer', failed: 'failed' };

type CallProgress = Pick<Schemas['Call'], 'phase' | 'endReason'>;

/** A call without audio, whose other side is the dev console. */
function createSimulatedSession(apiUrl: string, { callId, onEvent }: SoftphoneSessionOptions): SoftphoneSession {
  const callUrl = `${apiUrl}/dev/calls/${callId}`;
  let hasStarted = false;
  let isClosed = false;

  async function postAction(action: string): Promise<void> {
    await fetch(`${callUrl}/${action}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{}',
    });
  }

  async function followCall(firstAction: string): Promise<void> {
    await postAction(firstAction);
    let lastPhase: CallProgress['phase'] | undefined;
    while (!isClosed && lastPhase !== 'ended') {
      const { phase, endReason }: CallProgress = await (await fetch(callUrl)).json();
      if (!isClosed && phase !== lastPhase) {
        if (phase === 'ringing') onEvent({ type: 'ringing' });
        if (phase === 'active') onEvent({ type: 'connected' });
        if (phase === 'ended') onEvent({ type: 'ended', reason: END_REASONS[endReason ?? ''] ?? 'completed' });
      }
      lastPhase = phase;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  function startCall(firstAction: string): void {
    hasStarted = true;
    followCall(firstAction).catch(() => onEvent({ type: 'ended', reason: 'failed' }));
  }

  return {
    answer: () => startCall('connect'),
    dial: () => startCall('dial'),
    setMuted() {},
    sendTone() {},
    close() {
      isClosed = true;
      if (hasStarted) postAction('hang-up').catch(console.warn);
    },
  };
}

function playRemoteAudio(connection: RTCPeerConnection): void {
  connection.addEventListener('track', ({ track }) => {
    const audio = new Audio();
    audio.srcObject = new MediaStream([track]);
    audio.play().catch(console.warn);
  });
}

/** Uses the real softphone on the browser's WebRTC when the server has an Asterisk, and simulates calls otherwise. */
export function createDevSoftphone(apiUrl: string): Softphone {
  const sipSoftphone = createSipSoftphone(playRemoteAudio);
  return {
    openSession: async (options) =>
      options.credentials.webSocketUrl ? sipSoftphone.openSession(options) : createSimulatedSession(apiUrl, options),
  };
}
