import { expect, type Page } from '@playwright/test';

import type { Technician } from '../../support/fixtures';
import { getButton } from '../../support/locators';
import { fetchRows } from '../../support/rows';
import { detectSpeakers, type Speaker } from './audio';

/** Waits until the account's calls, newest first, have the expected fields. */
export async function expectCalls(technician: Technician, expectedCalls: Record<string, unknown>[]): Promise<void> {
  await expect.poll(() => fetchRows(technician, 'calls')).toMatchObject(expectedCalls);
}

export async function dialNumber(app: Page, phoneNumber: string): Promise<void> {
  await app.goto('/dialer');
  for (const digit of phoneNumber.replace('+30', '')) {
    await getButton(app, digit).click();
  }
  await getButton(app, 'Κλήση').click();
}

async function readElapsedSec(app: Page): Promise<number> {
  const [minutes, seconds] = (await app.getByRole('timer').last().innerText()).split(':').map(Number);
  return minutes! * 60 + seconds!;
}

/** Waits for the Recording indicator, then until the app's timer has advanced by `durationSec`. */
export async function waitForTalkTime(app: Page, durationSec: number): Promise<void> {
  await expect(app.getByText('Ηχογράφηση', { exact: true })).toBeVisible();
  const targetSec = (await readElapsedSec(app)) + durationSec;
  await expect.poll(() => readElapsedSec(app), { intervals: [200] }).toBeGreaterThanOrEqual(targetSec);
}

/** The speakers on the left and on the right channel of the account's only recording. */
export async function detectRecordedSpeakers(app: Page, technician: Technician): Promise<Speaker[][]> {
  await expectCalls(technician, [{ hasRecording: true }]);
  const [call] = await fetchRows(technician, 'calls');
  const recording = await (await technician.api.get(`/calls/${call.id}/recording`)).body();
  const channels = await app.evaluate(
    async (bytes) => {
      const audio = await new OfflineAudioContext(2, 1, 8000).decodeAudioData(Uint8Array.from(bytes).buffer);
      return [0, 1].map((index) => audio.getChannelData(index));
    },
    [...recording],
  );
  return channels.map(detectSpeakers);
}
