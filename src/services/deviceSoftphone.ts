import { registerGlobals } from '@livekit/react-native-webrtc';

import { createSipSoftphone } from './sipSoftphone';
import type { Softphone } from './softphone';

/** The native WebRTC module plays remote audio by itself, through the audio session of the system call. */
export function createDeviceSoftphone(): Softphone {
  registerGlobals();
  return createSipSoftphone();
}
