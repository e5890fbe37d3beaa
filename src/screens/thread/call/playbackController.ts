import type { AudioPlayer, AudioSource, Playback, PlaybackStatus } from '../../../services/audioPlayer';

const RATES = [1, 1.5, 2];
const STOPPED: PlaybackStatus = { phase: 'paused', positionSec: 0 };

interface Session {
  callId: string;
  status: PlaybackStatus;
  playback?: Playback;
  /** Where to seek once the recording has loaded. */
  startSec?: number;
}

export type PlaybackController = ReturnType<typeof createPlaybackController>;

/** Plays one recording at a time. It lives outside the call cards, which the list recycles while audio plays. */
export function createPlaybackController(audioPlayer: AudioPlayer) {
  const listeners = new Set<() => void>();
  let rate = 1;
  let current: Session | undefined;

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  function replaceSession(session: Session | undefined) {
    current?.playback?.release();
    current = session;
    notifyListeners();
  }

  /** Releases the audio but keeps the position, from which `play` opens it again. */
  function suspendSession({ callId, status }: Session, phase: 'paused' | 'failed') {
    replaceSession({ callId, status: { phase, positionSec: status.positionSec } });
  }

  function handleStatus(session: Session, status: PlaybackStatus) {
    if (session !== current) return;
    if (status.phase === 'failed') return suspendSession(session, 'failed');
    if (status.phase === 'finished') return replaceSession(undefined);
    const { startSec, playback } = session;
    if (!startSec) {
      session.status = status;
      notifyListeners();
    } else if (playback && status.phase !== 'loading') {
      session.startSec = undefined;
      void playback.seekTo(startSec);
    }
  }

  async function openRecording(callId: string, source: AudioSource, startSec: number) {
    const session: Session = { callId, startSec, status: { phase: 'loading', positionSec: startSec } };
    replaceSession(session);
    try {
      const playback = await audioPlayer.open(source, (status) => handleStatus(session, status));
      if (session !== current) return playback.release();
      session.playback = playback;
      playback.setRate(rate);
      playback.play();
    } catch {
      handleStatus(session, { phase: 'failed', positionSec: startSec });
    }
  }

  function getStatus(callId: string): PlaybackStatus {
    return current?.callId === callId ? current.status : STOPPED;
  }

  return {
    stop: () => replaceSession(undefined),
    getStatus,
    getRate: () => rate,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Plays from `positionSec`, or else from where the recording was paused. */
    async play(callId: string, source: AudioSource, positionSec?: number) {
      const status = getStatus(callId);
      const playback = current?.callId === callId && status.phase !== 'loading' ? current.playback : undefined;
      if (!playback) return openRecording(callId, source, positionSec ?? status.positionSec);
      playback.play();
      if (positionSec !== undefined) await playback.seekTo(positionSec);
    },
    pause() {
      if (current?.status.phase === 'loading') suspendSession(current, 'paused');
      else current?.playback?.pause();
    },
    cycleRate() {
      rate = RATES[RATES.indexOf(rate) + 1] ?? 1;
      current?.playback?.setRate(rate);
      notifyListeners();
    },
  };
}
