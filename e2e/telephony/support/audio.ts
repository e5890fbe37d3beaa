import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { projectDirectory, runDirectory } from './processes';

export type Speaker = 'client' | 'technician';

const TELEPHONE_SAMPLE_RATE = 8000;
export const NOTICE_PATH = path.join(projectDirectory, 'deploy/asterisk/sounds/recording-notice.wav');

/** Each voice carries its own pilot tone, by which it is recognized after any codec. */
export const VOICES = {
  client: { text: 'Στάζει ο θερμοσίφωνας από χθες.', pilotHz: 1130 },
  technician: { text: 'Θα περάσω αύριο το πρωί.', pilotHz: 1870 },
} satisfies Record<Speaker, object>;

const PILOT_WINDOW_SEC = 0.05;
const MIN_PILOT_AMPLITUDE = 0.01;
const EXCERPT_LENGTH = TELEPHONE_SAMPLE_RATE / 4;
const MIN_CORRELATION = 0.9;

export function getVoicePath(speaker: Speaker): string {
  // SIPp streams raw A-law, and Chromium's fake microphone plays WAV.
  return path.join(runDirectory, speaker === 'client' ? 'client.al' : 'technician.wav');
}

export function generateVoice(speaker: Speaker): void {
  const { text, pilotHz } = VOICES[speaker];
  const speech = execFileSync('espeak-ng', ['-v', 'el', '--stdout', text]);
  const sampleRate = speaker === 'client' ? TELEPHONE_SAMPLE_RATE : 48_000;
  const effects = `rate ${sampleRate} synth sine mix ${pilotHz} gain -6`;
  execFileSync('sox', ['-V1', '-t', 'wav', '-', getVoicePath(speaker), ...effects.split(' ')], { input: speech });
}

/** Decodes a WAV file, or raw A-law, to 8 kHz samples from -1 to 1. */
export function decodeAudio(input: Buffer, type: 'wav' | 'al'): Float32Array {
  const inputFormat = type === 'al' ? '-t al -r 8000 -c 1' : '-t wav';
  const output = execFileSync('sox', `-V1 ${inputFormat} - -t f32 -r 8000 -`.split(' '), { input, maxBuffer: 2 ** 26 });
  return new Float32Array(Uint8Array.from(output).buffer);
}

function measureAmplitude(samples: Float32Array, frequencyHz: number): number {
  const step = (2 * Math.PI * frequencyHz) / TELEPHONE_SAMPLE_RATE;
  const real = samples.reduce((sum, sample, index) => sum + sample * Math.cos(step * index), 0);
  const imaginary = samples.reduce((sum, sample, index) => sum + sample * Math.sin(step * index), 0);
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** The speakers whose pilot tone is present in at least a third of `samples`. */
export function detectSpeakers(samples: Float32Array): Speaker[] {
  const windowLength = PILOT_WINDOW_SEC * TELEPHONE_SAMPLE_RATE;
  const windows = Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) =>
    samples.subarray(index * windowLength, (index + 1) * windowLength),
  );
  return (['client', 'technician'] as const).filter((speaker) => {
    const matches = windows.filter((window) => measureAmplitude(window, VOICES[speaker].pilotHz) > MIN_PILOT_AMPLITUDE);
    return matches.length > windows.length / 3;
  });
}

/** Whether `excerpt` occurs in `samples`, by normalized cross-correlation. */
function containsExcerpt(samples: Float32Array, excerpt: Float32Array): boolean {
  const excerptEnergy = excerpt.reduce((sum, sample) => sum + sample ** 2, 0);
  for (let offset = 0; offset + excerpt.length <= samples.length; offset++) {
    let product = 0;
    let energy = 0;
    for (let index = 0; index < excerpt.length; index++) {
      product += samples[offset + index]! * excerpt[index]!;
      energy += samples[offset + index]! ** 2;
    }
    if (product > MIN_CORRELATION * Math.sqrt(energy * excerptEnergy)) return true;
  }
  return false;
}

/** Which of the notice's first and last words occur in `samples`. */
export function detectNoticeParts(samples: Float32Array): string[] {
  const notice = decodeAudio(readFileSync(NOTICE_PATH), 'wav');
  const getExcerpt = (ratio: number) => notice.subarray(Math.floor(ratio * notice.length)).subarray(0, EXCERPT_LENGTH);
  return Object.entries({ start: 0.12, end: 0.82 })
    .filter(([, ratio]) => containsExcerpt(samples, getExcerpt(ratio)))
    .map(([part]) => part);
}
