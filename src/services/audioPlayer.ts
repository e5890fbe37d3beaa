import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

const STATUS_INTERVAL_MS = 200;

export interface AudioSource {
  uri: string;
  headers?: Record<string, string>;
}

export type PlaybackPhase = 'loading' | 'playing' | 'paused' | 'finished' | 'failed';

export interface PlaybackStatus {
  phase: PlaybackPhase;
  positionSec: number;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setRate(rate: number): void;
  release(): void;
}

export interface AudioPlayer {
  /** Prepares `source`, paused. Do not call it during a phone call: on iOS it takes over the audio session. */
  open(source: AudioSource, onStatus: (status: PlaybackStatus) => void): Promise<Playback>;
}

function getPhase(status: AudioStatus): PlaybackPhase {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  if (status.isBuffering || !status.isLoaded) return 'loading';
  return status.playing ? 'playing' : 'paused';
}

export const deviceAudioPlayer: AudioPlayer = {
  async open(source, onStatus) {
    // Set each time, because a phone call leaves the audio session routed to the earpiece.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({ phase: getPhase(status), positionSec: status.currentTime }),
    );
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      // Without the two zero tolerances, iOS seeks to any nearby position.
      seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      release() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
