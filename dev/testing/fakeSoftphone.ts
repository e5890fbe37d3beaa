import type { Softphone, SoftphoneEvent } from '../../src/services/softphone';

interface FakeSoftphoneSession {
  callId: string;
  isAnswered: boolean;
  dialedNumber: string | null;
  isMuted: boolean;
  tones: string;
  isClosed: boolean;
  emitEvent(event: SoftphoneEvent): void;
}

interface FakeSoftphone extends Softphone {
  sessions: FakeSoftphoneSession[];
  /** Replace it to delay or refuse the registration. */
  register(): Promise<void>;
}

export function createFakeSoftphone(): FakeSoftphone {
  const softphone: FakeSoftphone = {
    sessions: [],
    register: async () => {},
    async openSession({ callId, onEvent }) {
      await softphone.register();
      const session: FakeSoftphoneSession = {
        callId,
        isAnswered: false,
        dialedNumber: null,
        isMuted: false,
        tones: '',
        isClosed: false,
        emitEvent: onEvent,
      };
      softphone.sessions.push(session);
      return {
        answer: () => void (session.isAnswered = true),
        dial: (phoneNumber) => void (session.dialedNumber = phoneNumber),
        setMuted: (isMuted) => void (session.isMuted = isMuted),
        sendTone: (tone) => void (session.tones += tone),
        close: () => void (session.isClosed = true),
      };
    },
  };
  return softphone;
}
