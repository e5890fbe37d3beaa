import { randomUUID } from 'expo-crypto';

import { readData } from '../../api/client';
import { requireApiError } from '../../api/errors';
import type { Row } from '../../api/types';
import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { i18n } from '../../i18n';
import type { SystemCall, SystemCallEvent } from '../../services/systemCallUi';
import { selectClientByPhone } from '../clients';
import { selectIsOnline, selectRow } from '../selectors';
import { callStarted, selectActiveCall, selectIsInCall, type ActiveCall } from './activeCallSlice';
import { createCallSession, type CallDependencies, type CallSession } from './callSession';
import { selectRingingCalls } from './selectors';

/** Runs this phone's calls, one at a time. It needs no screen, so a locked phone can answer. */
export interface CallController {
  /** Takes an E.164 number. Does nothing during another call. */
  placeCall(phoneNumber: string): void;
  answerCall(): void;
  /** Also declines a ringing call. */
  hangUp(): void;
  setMuted(isMuted: boolean): void;
  setSpeaker(isSpeakerOn: boolean): void;
  resumeCall(): void;
  sendTone(tone: string): void;
}

export function createCallController(dependencies: CallDependencies): CallController {
  const { store, api, systemCallUi } = dependencies;
  /** Calls that have rung here or are being checked. None rings twice. */
  const knownCallIds = new Set<string>();
  let session: CallSession | undefined;

  const isInCall = () => selectIsInCall(store.getState());

  function startSession(call: SystemCall, direction: ActiveCall['direction']): CallSession {
    knownCallIds.add(call.id);
    session = undefined;
    store.dispatch(callStarted({ ...call, direction }));
    session = createCallSession(dependencies, call);
    return session;
  }

  function buildSystemCall(id: string, clientId: string | null, phoneNumber: string): SystemCall {
    const name = selectRow(store.getState(), 'clients', clientId)?.name;
    const numberLabel = phoneNumber ? formatPhoneNumber(phoneNumber) : i18n.t('clients:hiddenNumber');
    return { id, clientId, phoneNumber, displayName: name || numberLabel };
  }

  /** The cache may hold a row that stopped ringing while the app was closed, so the server confirms it first. */
  async function ringIfConfirmed({ id }: Row<'calls'>): Promise<void> {
    knownCallIds.add(id);
    const row = await readData(api.GET('/calls/{id}', { params: { path: { id } } })).catch(requireApiError);
    if (row instanceof Error) {
      if (row.isTransient) knownCallIds.delete(id);
    } else if (row.phase === 'ringing' && !isInCall() && session?.callId !== id) {
      const call = buildSystemCall(id, row.clientId, row.fromNumber);
      startSession(call, 'in').ring();
      systemCallUi.showIncomingCall(call).catch(console.warn);
    }
  }

  function handleStoreChange(): void {
    const state = store.getState();
    // Signing out empties the store.
    if (!selectActiveCall(state)) session?.abort();
    if (isInCall()) {
      const row = selectRow(state, 'calls', session?.callId);
      if (row) session?.applyRow(row);
    } else if (selectIsOnline(state)) {
      const row = selectRingingCalls(state).find(({ id }) => !knownCallIds.has(id));
      if (row) void ringIfConfirmed(row);
    }
  }

  function handleSystemIncomingCall(call: SystemCall): void {
    if (call.id === session?.callId) return;
    // A VoIP token cannot be invalidated, so pushes still arrive after an offline sign-out.
    const { isRestored, credentials } = store.getState().session;
    if (isInCall() || (isRestored && !credentials)) systemCallUi.endCall(call.id, 'unanswered').catch(console.warn);
    else startSession(call, 'in').ring();
  }

  function handleSystemEvent(event: SystemCallEvent): void {
    if (event.type === 'incoming') return handleSystemIncomingCall(event.call);
    if (!session || ('callId' in event && event.callId !== session.callId)) return;
    switch (event.type) {
      case 'answered':
        return session.answer();
      case 'endedByUser':
        return session.hangUp();
      case 'endedBySystem':
        return session.abort();
      case 'muteChanged':
        return session.updateCall({ isMuted: event.isMuted });
      case 'holdChanged':
        return session.updateCall({ isHeld: event.isHeld });
      case 'speakerChanged':
        return session.updateCall({ isSpeakerOn: event.isSpeakerOn });
    }
  }

  store.subscribe(handleStoreChange);
  systemCallUi.onEvent(handleSystemEvent);

  return {
    placeCall(phoneNumber) {
      if (isInCall()) return;
      const clientId = selectClientByPhone(store.getState(), phoneNumber)?.id ?? null;
      startSession(buildSystemCall(randomUUID(), clientId, phoneNumber), 'out').dial();
    },
    answerCall: () => session?.answer(),
    hangUp: () => session?.hangUp(),
    setMuted(isMuted) {
      if (!session) return;
      session.updateCall({ isMuted });
      systemCallUi.setMuted(session.callId, isMuted).catch(console.warn);
    },
    setSpeaker(isSpeakerOn) {
      session?.updateCall({ isSpeakerOn });
      systemCallUi.setSpeaker(isSpeakerOn);
    },
    resumeCall() {
      if (session) systemCallUi.resumeCall(session.callId).catch(console.warn);
    },
    sendTone: (tone) => session?.sendTone(tone),
  };
}
