import * as Calls from 'expo-callkit-telecom';
import { Platform } from 'react-native';

import type { SystemCall, SystemCallEvent, SystemCallUi } from './systemCallUi';

/** CallKit shows a call for every VoIP push, so on iOS the app rings by itself only when the push is this late. */
const VOIP_PUSH_TIMEOUT_MS = 2000;
const WITHHELD_CALLER_ID = 'anonymous';

/** Links a server call to the library's session, which has an ID of its own. */
interface Session {
  id: string;
  callId: string;
  /** The pending answer action, which the app fulfills when the audio connects. */
  answerRequestId?: string;
  isAnswered: boolean;
  isConnected: boolean;
  isIncoming: boolean;
  isEndedByUser: boolean;
}

function createSession(id: string, callId: string, isIncoming: boolean): Session {
  return { id, callId, isIncoming, isAnswered: false, isConnected: false, isEndedByUser: false };
}

/** Omits `phoneNumber`, because iOS ignores `displayName` when it is present. */
function buildParticipant(call: SystemCall): Calls.CallParticipant {
  return { id: call.phoneNumber || WITHHELD_CALLER_ID, displayName: call.displayName };
}

function parseIncomingCall({ serverCallId, caller, metadata }: Calls.IncomingCallEvent): SystemCall {
  return {
    id: serverCallId,
    clientId: typeof metadata?.clientId === 'string' ? metadata.clientId : null,
    phoneNumber: caller.id === WITHHELD_CALLER_ID ? '' : caller.id,
    displayName: caller.displayName ?? '',
  };
}

/** CallKit on iOS and Core-Telecom on Android. */
export function createDeviceSystemCallUi(): SystemCallUi {
  const sessionsById = new Map<string, Session>();
  const endedCallIds = new Set<string>();
  let emit: (event: SystemCallEvent) => void = () => {};
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs native events and app requests one at a time, so that each sees the sessions of those before it. */
  function enqueueOperation(operation: () => Promise<void> | void): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  function findSession(callId: string): Session | undefined {
    return [...sessionsById.values()].find((session) => session.callId === callId);
  }

  function updateSession(callId: string, operation: (session: Session) => Promise<void>): Promise<void> {
    return enqueueOperation(() => {
      const session = findSession(callId);
      return session && operation(session);
    });
  }

  function handleEvent(sessionId: string, handler: (session: Session) => Promise<void> | void): void {
    void enqueueOperation(() => {
      const session = sessionsById.get(sessionId);
      return session && handler(session);
    });
  }

  async function addIncomingSession(nativeSession: Calls.CallSession | null): Promise<void> {
    if (!nativeSession?.incomingCallEvent || sessionsById.has(nativeSession.id)) return;
    const call = parseIncomingCall(nativeSession.incomingCallEvent);
    if (findSession(call.id) || endedCallIds.has(call.id)) {
      await Calls.reportCallEnded(nativeSession.id, 'answeredElsewhere');
      return;
    }
    sessionsById.set(nativeSession.id, createSession(nativeSession.id, call.id, true));
    emit({ type: 'incoming', call });
  }

  async function addActiveSession(): Promise<void> {
    await addIncomingSession(await Calls.getActiveCallSession());
  }

  async function startOutgoingSession(call: SystemCall): Promise<void> {
    const sessionId = await Calls.startOutgoingCall(buildParticipant(call), { hasVideo: false });
    sessionsById.set(sessionId, createSession(sessionId, call.id, false));
  }

  async function fulfillAnswer(session: Session): Promise<void> {
    const requestId = session.answerRequestId;
    if (!requestId || !session.isConnected) return;
    session.answerRequestId = undefined;
    await Calls.fulfillIncomingCallConnected(requestId);
  }

  return {
    onEvent(handler) {
      emit = handler;
      // Before JavaScript runs, the library drops `SessionAdded` and queues only the last `IncomingCallReported`
      // and `CallAnswered`, which carry no call details.
      void enqueueOperation(addActiveSession);
      const subscriptions = [
        Calls.addCallSessionAddedListener(({ session }) => void enqueueOperation(() => addIncomingSession(session))),
        Calls.addIncomingCallReportedListener(() => void enqueueOperation(addActiveSession)),
        Calls.addCallAnsweredListener(({ id, requestId }) =>
          handleEvent(id, (session) => {
            session.isAnswered = true;
            session.answerRequestId = requestId;
            emit({ type: 'answered', callId: session.callId });
            return fulfillAnswer(session);
          }),
        ),
        // Android follows `CallEnded` with `ReportedCallEnded` when Telecom refuses a call, and a CallKit reset
        // sends neither. `SessionRemoved` is always last.
        Calls.addCallEndedListener(({ id }) => handleEvent(id, (session) => void (session.isEndedByUser = true))),
        Calls.addReportedCallEndedListener(({ id }) =>
          handleEvent(id, (session) => void (session.isEndedByUser = false)),
        ),
        Calls.addCallSessionRemovedListener(({ id }) =>
          handleEvent(id, ({ callId, isEndedByUser }) => {
            sessionsById.delete(id);
            emit({ type: isEndedByUser ? 'endedByUser' : 'endedBySystem', callId });
          }),
        ),
        Calls.addSetMutedActionListener(({ id, isMuted }) =>
          handleEvent(id, ({ callId }) => emit({ type: 'muteChanged', callId, isMuted })),
        ),
        Calls.addSetHeldActionListener(({ id, isOnHold }) =>
          handleEvent(id, ({ callId }) => emit({ type: 'holdChanged', callId, isHeld: isOnHold })),
        ),
        Calls.addAudioRouteChangedListener(({ currentRoute }) =>
          emit({
            type: 'speakerChanged',
            isSpeakerOn: currentRoute.outputs.some((port) => port.portType === 'builtInSpeaker'),
          }),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    onVoipToken(handler) {
      const subscription = Calls.addVoIPPushTokenUpdatedListener(({ token }) => handler(token ?? ''));
      Calls.registerVoIPPush();
      const currentToken = Calls.getVoIPPushToken();
      if (currentToken) handler(currentToken.token);
      return () => subscription.remove();
    },

    onRedial(handler) {
      const subscription = Calls.addCallIntentReceivedListener(({ handle }) => {
        if (handle !== WITHHELD_CALLER_ID) handler(handle);
      });
      return () => subscription.remove();
    },

    async showIncomingCall(call) {
      if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, VOIP_PUSH_TIMEOUT_MS));
      await enqueueOperation(async () => {
        await addActiveSession();
        if (findSession(call.id) || endedCallIds.has(call.id)) return;
        await Calls.reportIncomingCall({
          eventId: call.id,
          serverCallId: call.id,
          hasVideo: false,
          caller: buildParticipant(call),
        });
      });
    },

    showOutgoingCall: (call) => enqueueOperation(() => startOutgoingSession(call)),

    answerCall: (call) =>
      enqueueOperation(async () => {
        await addActiveSession();
        const session = findSession(call.id);
        // Audio runs only inside a system call. When none rang (the push is late, or Do Not Disturb refused it),
        // an outgoing one takes its role.
        if (!session) await startOutgoingSession(call);
        else if (!session.isAnswered) await Calls.answerCall(session.id);
      }),

    reportConnected: (callId) =>
      updateSession(callId, (session) => {
        session.isConnected = true;
        return session.isIncoming ? fulfillAnswer(session) : Calls.reportOutgoingCallConnected(session.id);
      }),

    endCall(callId, reason) {
      endedCallIds.add(callId);
      return updateSession(callId, async ({ id, answerRequestId }) => {
        sessionsById.delete(id);
        // CallKit keeps its "connecting" screen until a pending answer action is resolved.
        if (answerRequestId) {
          await Calls.failIncomingCallConnected(id, answerRequestId);
          await Calls.reportCallEnded(id, reason === 'endedByUser' ? 'unknown' : reason);
        } else if (reason === 'endedByUser') {
          await Calls.endCall(id);
        } else {
          await Calls.reportCallEnded(id, reason);
        }
      });
    },

    setMuted: (callId, isMuted) => updateSession(callId, ({ id }) => Calls.setMuted(id, isMuted)),
    resumeCall: (callId) => updateSession(callId, ({ id }) => Calls.setHeld(id, false)),
    setSpeaker: Calls.setAudioSessionPortOverride,
  };
}
