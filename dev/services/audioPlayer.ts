import type { AudioPlayer, AudioSource, PlaybackStatus } from '../../src/services/audioPlayer';

interface FakePlayback extends PlaybackStatus {
  source: AudioSource;
  rate: number;
  isReleased: boolean;
  /** Plays the part of the native player, for example to report the end of the file or an error. */
  emitStatus(status: Partial<PlaybackStatus>): void;
}

interface FakeAudioPlayer extends AudioPlayer {
  /** Everything that was opened, oldest first. */
  playbacks: FakePlayback[];
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const playbacks: FakePlayback[] = [];
  return {
    playbacks,
    async open(source, onStatus) {
      const playback: FakePlayback = {
        source,
        phase: 'paused',
        positionSec: 0,
        rate: 1,
        isReleased: false,
        emitStatus(status) {
          const { phase, positionSec } = Object.assign(playback, status);
          onStatus({ phase, positionSec });
        },
      };
      playbacks.push(playback);
      return {
        play: () => playback.emitStatus({ phase: 'playing' }),
        pause: () => playback.emitStatus({ phase: 'paused' }),
        seekTo: async (positionSec) => playback.emitStatus({ positionSec }),
        setRate(rate) {
          playback.rate = rate;
        },
        release() {
          playback.isReleased = true;
        },
      };
    },
  };
}
