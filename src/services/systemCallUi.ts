export interface SystemCall {
  /** The server's ID of the call. */
  id: string;
  clientId: string | null;
  /** E.164, or empty for a withheld caller. */
  phoneNumber: string;
  displayName: string;
}

export type SystemCallEvent =
  | { type: 'incoming'; call: SystemCall }
  | { type: 'answered'; callId: string }
  | { type: 'endedByUser'; callId: string }
  | { type: 'endedBySystem'; callId: string }
  | { type: 'muteChanged'; callId: string; isMuted: boolean }
  | { type: 'holdChanged'; callId: string; isHeld: boolean }
  | { type: 'speakerChanged'; isSpeakerOn: boolean };

export type SystemEndReason = 'endedByUser' | 'remoteEnded' | 'unanswered' | 'answeredElsewhere' | 'failed';

/**
 * The operating system's call screen, ringtone and audio routing.
 * Each `on…` method returns a function that removes its handler.
 */
export interface SystemCallUi {
  /** Takes one handler. On a cold start it first reports the call that woke the app, and its answer. */
  onEvent(handler: (event: SystemCallEvent) => void): () => void;
  /** Reports the current token of the wake-up push and each change; empty when the system revokes it. */
  onVoipToken(handler: (token: string) => void): () => void;
  /** Reports a tap on one of the app's calls in the system's call history. */
  onRedial(handler: (phoneNumber: string) => void): () => void;
  /** Rings, unless the wake-up push has already done so for this call. */
  showIncomingCall(call: SystemCall): Promise<void>;
  showOutgoingCall(call: SystemCall): Promise<void>;
  answerCall(call: SystemCall): Promise<void>;
  reportConnected(callId: string): Promise<void>;
  endCall(callId: string, reason: SystemEndReason): Promise<void>;
  setMuted(callId: string, isMuted: boolean): Promise<void>;
  resumeCall(callId: string): Promise<void>;
  setSpeaker(isSpeakerOn: boolean): void;
}
