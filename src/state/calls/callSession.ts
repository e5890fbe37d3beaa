import { readData, type Api } from '../../api/client';
import { ApiError, requireApiError } from '../../api/errors';
import type { Row } from '../../api/types';
import { ensurePermission, type Permissions } from '../../services/permissions';
import type { Softphone, SoftphoneEvent, SoftphoneSession } from '../../services/softphone';
import type { SystemCall, SystemCallUi } from '../../services/systemCallUi';
import type { AppStore } from '../store';
import { callChanged, callEnded, selectActiveCall, type ActiveCall, type CallOutcome } from './activeCallSlice';
import { getOutcomeFromRow, getOutcomeFromSoftphone, getOutcomeOfFailure, SYSTEM_END_REASONS } from './outcomes';

/** A phone that a push has just woken has no WebSocket yet, so it asks for the call until recording starts. */
const POLL_INTERVAL_MS = 2000;

/** Each is longer than the server's own limit, and applies only when the server cannot be reached. */
const PHASE_TIMEOUTS_MS: Partial<Record<ActiveCall['phase'], number>> = {
  incoming: 35_000,
  connecting: 30_000,
  ringing: 90_000,
};

export interface CallDependencies {
  store: AppStore;
  api: Api;
  /** Resolves once `api` has the stored token. */
  sessionRestore: Promise<void>;
  permissions: Permissions;
  softphone: Softphone;
  systemCallUi: SystemCallUi;
}

/** Keeps the server, the softphone, the system's call screen and the store in step for one call. */
export interface CallSession {
  callId: string;
  ring(): void;
  answer(): void;
  dial(): void;
  hangUp(): void;
  /** Ends the call without the user's request. */
  abort(): void;
  applyRow(row: Row<'calls'>): void;
  updateCall(changes: Partial<ActiveCall>): void;
  sendTone(tone: string): void;
}

export function createCallSession(dependencies: CallDependencies, systemCall: SystemCall): CallSession {
  const { store, api, sessionRestore, permissions, softphone, systemCallUi } = dependencies;
  const callId = systemCall.id;
  const params = { path: { id: callId } };
  let registration: Promise<SoftphoneSession> | undefined;
  let softphoneSession: SoftphoneSession | undefined;
  /** True while the server holds the call for this phone and only a decline request can release it. */
  let isClaimed = false;
  let isEnded = false;
  let phaseTimer: ReturnType<typeof setTimeout> | undefined;
  const pollTimer = setInterval(refreshRow, POLL_INTERVAL_MS);

  const getCall = () => (isEnded ? null : selectActiveCall(store.getState()));

  function updateCall(changes: Partial<ActiveCall>): void {
    if (isEnded) return;
    store.dispatch(callChanged(changes));
    applyMute();
  }

  function applyMute(): void {
    const call = getCall();
    if (call) softphoneSession?.setMuted(call.isMuted || call.isHeld);
  }

  function enterPhase(phase: ActiveCall['phase']): void {
    clearTimeout(phaseTimer);
    const timeout = PHASE_TIMEOUTS_MS[phase];
    if (timeout) phaseTimer = setTimeout(abort, timeout);
    updateCall({ phase });
  }

  function endCall(outcome: CallOutcome, systemEndReason = SYSTEM_END_REASONS[outcome]): void {
    if (isEnded) return;
    isEnded = true;
    clearTimeout(phaseTimer);
    clearInterval(pollTimer);
    softphoneSession?.close();
    systemCallUi.endCall(callId, systemEndReason).catch(console.warn);
    if (isClaimed) void declineCall();
    store.dispatch(callEnded(outcome));
  }

  function abort(): void {
    const call = getCall();
    endCall(call ? getOutcomeOfFailure(call) : 'failed');
  }

  function handleError(error: unknown): void {
    if (!(error instanceof ApiError) || error.status !== 400) {
      console.warn(`Call ${callId} failed.`, error);
      abort();
    } else if (error.code === 'answered_elsewhere') {
      endCall('answeredElsewhere');
    } else if (error.code === 'call_ended') {
      endCall('callerHungUp');
    } else {
      updateCall({ refusalCode: error.code });
      endCall('refused');
    }
  }

  async function declineCall(): Promise<void> {
    await sessionRestore;
    // If the request is lost, the server's timeout ends the call.
    await readData(api.POST('/calls/{id}/decline', { params })).catch(requireApiError);
  }

  async function refreshRow(): Promise<void> {
    await sessionRestore;
    await readData(api.GET('/calls/{id}', { params })).then(applyRow, requireApiError);
  }

  function applyRow(row: Row<'calls'>): void {
    const call = getCall();
    if (!call) return;
    const outcome = getOutcomeFromRow(call, row);
    if (outcome) {
      isClaimed = false;
      endCall(outcome);
    } else if (row.phase === 'active' && !call.isRecording) {
      clearInterval(pollTimer);
      updateCall({ isRecording: true });
    }
  }

  function handleSoftphoneEvent(event: SoftphoneEvent): void {
    const call = getCall();
    if (!call) return;
    if (event.type === 'ended') {
      endCall(getOutcomeFromSoftphone(call, event.reason));
      return;
    }
    isClaimed = false;
    if (event.type === 'connected') {
      updateCall({ connectedAt: Date.now() });
      systemCallUi.reportConnected(callId).catch(handleError);
    }
    enterPhase(event.type);
  }

  async function registerSoftphone(): Promise<SoftphoneSession> {
    await sessionRestore;
    const credentials = await readData(api.POST('/sip-credentials'));
    softphoneSession = await softphone.openSession({ callId, credentials, onEvent: handleSoftphoneEvent });
    if (isEnded) softphoneSession.close();
    applyMute();
    return softphoneSession;
  }

  async function answerCall(): Promise<void> {
    if (!(await ensurePermission(permissions, 'microphone'))) return endCall('microphoneDenied');
    if (isEnded) return;
    // The registration that began with the ringing may have failed while the phone was still waking.
    const [session] = await Promise.all([
      registration?.catch(registerSoftphone) ?? registerSoftphone(),
      systemCallUi.answerCall(systemCall),
    ]);
    if (isEnded) return;
    await readData(api.POST('/calls/{id}/answer', { params }));
    if (isEnded) return declineCall();
    isClaimed = true;
    session.answer();
  }

  async function dialCall(): Promise<void> {
    const row = await readData(api.POST('/calls', { body: { id: callId, toNumber: systemCall.phoneNumber } }));
    if (isEnded) return declineCall();
    isClaimed = true;
    updateCall({ clientId: row.clientId });
    const [session] = await Promise.all([registerSoftphone(), systemCallUi.showOutgoingCall(systemCall)]);
    if (!isEnded) session.dial(systemCall.phoneNumber);
  }

  return {
    callId,
    ring() {
      enterPhase('incoming');
      registration = registerSoftphone();
      registration.catch(console.warn);
      void refreshRow();
    },
    answer() {
      if (getCall()?.phase !== 'incoming') return;
      enterPhase('connecting');
      answerCall().catch(handleError);
    },
    dial() {
      enterPhase('connecting');
      dialCall().catch(handleError);
    },
    hangUp() {
      const call = getCall();
      if (!call) return;
      const isDecline = call.direction === 'in' && call.phase !== 'connected';
      isClaimed ||= isDecline;
      endCall(isDecline ? 'declined' : 'completed', 'endedByUser');
    },
    abort,
    applyRow,
    updateCall,
    sendTone: (tone) => softphoneSession?.sendTone(tone),
  };
}
