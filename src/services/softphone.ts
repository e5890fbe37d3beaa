import type { Schemas } from '../api/types';

export type SipCredentials = Schemas['SipCredentials'];

export type SoftphoneEndReason = 'completed' | 'busy' | 'noAnswer' | 'microphoneUnavailable' | 'failed';

export type SoftphoneEvent =
  { type: 'ringing' } | { type: 'connected' } | { type: 'ended'; reason: SoftphoneEndReason };

export interface SoftphoneSessionOptions {
  callId: string;
  credentials: SipCredentials;
  onEvent(event: SoftphoneEvent): void;
}

/** The signalling and audio of one call. */
export interface SoftphoneSession {
  /** Accepts the call's INVITE as soon as it arrives. */
  answer(): void;
  dial(phoneNumber: string): void;
  setMuted(isMuted: boolean): void;
  sendTone(tone: string): void;
  /** Hangs up and unregisters. No event follows. */
  close(): void;
}

export interface Softphone {
  /** Resolves once the phone is registered, and rejects when it cannot be. */
  openSession(options: SoftphoneSessionOptions): Promise<SoftphoneSession>;
}
