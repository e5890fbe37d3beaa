import type { SystemCallEvent, SystemCallUi, SystemEndReason } from '../../src/services/systemCallUi';
import { createEmitter } from './emitter';

type SystemCallStatus = 'ringing' | 'connecting' | 'connected' | SystemEndReason;

interface FakeSystemCallUi extends SystemCallUi {
  /** What the system's call screen would show for each call ID. */
  statusByCallId: Map<string, SystemCallStatus>;
  isSpeakerOn: boolean;
  emitEvent(event: SystemCallEvent): void;
  changeVoipToken(token: string): void;
  redialNumber(phoneNumber: string): void;
}

export function createFakeSystemCallUi(): FakeSystemCallUi {
  const eventEmitter = createEmitter<SystemCallEvent>();
  const tokenEmitter = createEmitter<string>();
  const redialEmitter = createEmitter<string>();
  const statusByCallId = new Map<string, SystemCallStatus>();
  const systemCallUi: FakeSystemCallUi = {
    statusByCallId,
    isSpeakerOn: false,
    emitEvent: eventEmitter.emit,
    changeVoipToken: tokenEmitter.emit,
    redialNumber: redialEmitter.emit,
    onEvent: eventEmitter.subscribe,
    onVoipToken: tokenEmitter.subscribe,
    onRedial: redialEmitter.subscribe,
    showIncomingCall: async (call) => void statusByCallId.set(call.id, 'ringing'),
    showOutgoingCall: async (call) => void statusByCallId.set(call.id, 'connecting'),
    answerCall: async (call) => void statusByCallId.set(call.id, 'connecting'),
    reportConnected: async (callId) => void statusByCallId.set(callId, 'connected'),
    endCall: async (callId, reason) => void statusByCallId.set(callId, reason),
    setMuted: async (callId, isMuted) => eventEmitter.emit({ type: 'muteChanged', callId, isMuted }),
    resumeCall: async (callId) => eventEmitter.emit({ type: 'holdChanged', callId, isHeld: false }),
    setSpeaker(isSpeakerOn) {
      systemCallUi.isSpeakerOn = isSpeakerOn;
    },
  };
  return systemCallUi;
}
