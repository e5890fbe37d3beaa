import { deviceAudioPlayer, type AudioPlayer } from '../../src/services/audioPlayer';

/** A browser's audio element cannot send headers, so this downloads the file first and plays the copy. */
export const browserAudioPlayer: AudioPlayer = {
  async open({ uri, headers }, onStatus) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} answered with status ${response.status}`);
    const objectUrl = URL.createObjectURL(await response.blob());
    const playback = await deviceAudioPlayer.open({ uri: objectUrl }, onStatus);
    return {
      ...playback,
      release() {
        playback.release();
        URL.revokeObjectURL(objectUrl);
      },
    };
  },
};
