import type { CallSession, IncomingCallEvent } from 'expo-callkit-telecom';
import { Platform } from 'react-native';

/**
 * A model of expo-callkit-telecom 0.4's native side. Event order and queueing follow its `CallManager`,
 * `CallStore` and `CallEventEmitter` in Swift and Kotlin.
 */

type Listener = (event: object) => void;

/** Without a listener the library keeps the last of each of these events and drops all others. */
const QUEUED_EVENT_NAMES = ['IncomingCallReported', 'CallAnswered', 'CallIntentReceived', 'VoIPPushTokenUpdated'];

const listeners = new Map<string, Listener>();
const queuedEvents = new Map<string, object>();
const sessions = new Map<string, CallSession>();
const sessionIdsByRequestId = new Map<string, string>();
let lastId = 0;
let voipToken: string | null = null;

function sendEvent(name: string, event: object): void {
  const listener = listeners.get(name);
  if (listener) listener(event);
  else if (QUEUED_EVENT_NAMES.includes(name)) queuedEvents.set(name, event);
}

function createListenerAdder(name: string) {
  return (listener: Listener) => {
    listeners.set(name, listener);
    const queuedEvent = queuedEvents.get(name);
    queuedEvents.delete(name);
    if (queuedEvent) listener(queuedEvent);
    return { remove: () => listeners.delete(name) };
  };
}

function addSession(fields: Partial<CallSession>): string {
  const session = { id: `session-${++lastId}`, isMuted: false, isOnHold: false, ...fields } as CallSession;
  sessions.set(session.id, session);
  sendEvent('CallSessionAdded', { session });
  return session.id;
}

function removeSession(id: string, ...eventNames: string[]): void {
  const session = sessions.get(id);
  if (!session) return;
  eventNames.forEach((name) => sendEvent(name, { id, session: { ...session, status: 'ended' } }));
  sessions.delete(id);
  sendEvent('CallSessionRemoved', { id });
}

function addIncomingSession(event: IncomingCallEvent): string {
  if (Platform.OS === 'android' && sessions.size > 0) throw new Error('A call session already exists');
  const id = addSession({ status: 'ringing', incomingCallEvent: event, remoteParticipants: [event.caller] });
  sendEvent('IncomingCallReported', { id });
  return id;
}

function answerSession(id: string): void {
  const requestId = `request-${++lastId}`;
  sessions.get(id)!.status = 'connecting';
  sessionIdsByRequestId.set(requestId, id);
  sendEvent('CallAnswered', { id, requestId });
}

/** What the operating system, or the user on its screens, does. */
export const operatingSystem = {
  getSessions: () => [...sessions.values()],
  getPendingAnswerCount: () => sessionIdsByRequestId.size,
  receiveVoipPush(event: IncomingCallEvent): string | undefined {
    // Android's messaging service ignores a push while a session exists.
    return Platform.OS === 'android' && sessions.size > 0 ? undefined : addIncomingSession(event);
  },
  tapAnswer: answerSession,
  tapEnd: (id: string) => removeSession(id, 'CallEnded'),
  expireCall: (id: string) => removeSession(id, 'ReportedCallEnded'),
  refuseTelecomCall: (id: string) => removeSession(id, 'CallEnded', 'ReportedCallEnded'),
  resetProvider: () => [...sessions.keys()].forEach((id) => removeSession(id)),
  changeVoipToken(token: string | null) {
    voipToken = token;
    sendEvent('VoIPPushTokenUpdated', { token: token ?? undefined });
  },
  sendEvent,
  reset() {
    [listeners, queuedEvents, sessions, sessionIdsByRequestId].forEach((map) => map.clear());
    voipToken = null;
  },
};

export const callKitTelecom = {
  ...Object.fromEntries(
    [
      ...QUEUED_EVENT_NAMES,
      'CallSessionAdded',
      'CallSessionRemoved',
      'CallEnded',
      'ReportedCallEnded',
      'SetMutedAction',
      'SetHeldAction',
      'AudioRouteChanged',
    ].map((name) => [`add${name}Listener`, createListenerAdder(name)]),
  ),
  getActiveCallSession: async () => [...sessions.values()][0] ?? null,
  reportIncomingCall: async (event: IncomingCallEvent) => void addIncomingSession(event),
  async startOutgoingCall(recipient: CallSession['remoteParticipants'][number]) {
    if (sessions.size > 0) throw new Error('A call session already exists');
    return addSession({ status: 'connecting', remoteParticipants: [recipient] });
  },
  answerCall: async (id: string) => answerSession(id),
  async fulfillIncomingCallConnected(requestId: string) {
    sessions.get(sessionIdsByRequestId.get(requestId)!)!.status = 'connected';
    sessionIdsByRequestId.delete(requestId);
  },
  async failIncomingCallConnected(id: string, requestId: string) {
    sessionIdsByRequestId.delete(requestId);
    if (Platform.OS === 'android') removeSession(id, 'ReportedCallEnded');
  },
  reportOutgoingCallConnected: async (id: string) => void (sessions.get(id)!.status = 'connected'),
  endCall: async (id: string) => removeSession(id, 'CallEnded'),
  reportCallEnded: async (id: string) => removeSession(id, 'ReportedCallEnded'),
  async setMuted(id: string, isMuted: boolean) {
    sessions.get(id)!.isMuted = isMuted;
    sendEvent('SetMutedAction', { id, isMuted });
  },
  setHeld: async (id: string, isOnHold: boolean) => sendEvent('SetHeldAction', { id, isOnHold }),
  setAudioSessionPortOverride(isEnabled: boolean) {
    const portType = isEnabled ? 'builtInSpeaker' : 'builtInReceiver';
    sendEvent('AudioRouteChanged', { currentRoute: { inputs: [], outputs: [{ portType }] } });
  },
  registerVoIPPush() {},
  getVoIPPushToken: () => (voipToken ? { token: voipToken } : null),
};
