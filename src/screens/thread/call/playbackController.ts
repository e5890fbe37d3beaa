import type { AudioPlayer, AudioSource, Playback, PlaybackStatus } from '../../../services/audioPlayer';

const RATES = [1, 1.5, 2];
const STOPPED: PlaybackStatus = { phase: 'paused', positionSec: 0 };

export type PlaybackController = ReturnType<typeof createPlaybackController>;

/** Plays one recording at a time. It lives outside the call cards, which the list recycles while audio plays. */
export function createPlaybackController(audioPlayer: AudioPlayer) {
  const listeners = new Set<() => void>();
  let rate = 1;
  let current: { callId: string; status: PlaybackStatus; playback?: Playback } | undefined;

  function notifyListeners() {
    listeners.forEach((listener) => listener());
  }

  function stop() {
    current?.playback?.release();
    current = undefined;
    notifyListeners();
  }

  async function open(callId: string, source: AudioSource, positionSec: number) {
    stop();
    const session: NonNullable<typeof current> = { callId, status: { phase: 'loading', positionSec } };
    current = session;
    notifyListeners();

    function handleStatus(status: PlaybackStatus) {
      if (current !== session || session.status.phase === 'failed') return;
      if (status.phase === 'finished') return stop();
      session.status = status;
      notifyListeners();
    }

    try {
      const playback = await audioPlayer.open(source, handleStatus);
      if (current !== session) return playback.release();
      session.playback = playback;
      playback.setRate(rate);
      playback.play();
      if (positionSec > 0) await playback.seekTo(positionSec);
    } catch {
      handleStatus({ phase: 'failed', positionSec });
    }
  }

  function getStatus(callId: string): PlaybackStatus {
    return current?.callId === callId ? current.status : STOPPED;
  }

  return {
    stop,
    getStatus,
    getRate: () => rate,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Plays from `positionSec`, or else from where the recording was paused. */
    async play(callId: string, source: AudioSource, positionSec?: number) {
      const status = getStatus(callId);
      const playback = current?.callId === callId && status.phase !== 'failed' ? current.playback : undefined;
      if (!playback) return open(callId, source, positionSec ?? status.positionSec);
      playback.play();
      if (positionSec !== undefined) await playback.seekTo(positionSec);
    },
    pause() {
      if (current?.playback && current.status.phase === 'playing') current.playback.pause();
      else stop();
    },
    cycleRate() {
      rate = RATES[RATES.indexOf(rate) + 1] ?? 1;
      current?.playback?.setRate(rate);
      notifyListeners();
    },
  };
}
