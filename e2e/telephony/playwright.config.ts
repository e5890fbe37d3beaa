import { defineConfig } from '@playwright/test';

import { launchOptions, phoneOptions } from '../support/browser';
import { apiUrl, appUrl } from '../support/urls';
import { getVoicePath } from './support/audio';

const appDirectory = '.cache/telephony/app';

export default defineConfig({
  outputDir: '../results/telephony',
  // Playwright would compile these ES modules to CommonJS, which has no import.meta.
  build: { external: ['**/*.mjs'] },
  globalSetup: './support/globalSetup.ts',
  // The tests share one carrier address, and one of them stops the server.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...phoneOptions,
    baseURL: appUrl,
    ignoreHTTPSErrors: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      ...launchOptions,
      args: [
        ...launchOptions.args,
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${getVoicePath('technician')}`,
        '--disable-features=WebRtcHideLocalIpsWithMdns',
      ],
    },
  },
  webServer: {
    command: `expo export --platform web --output-dir "$PWD/${appDirectory}" dev && sirv ${appDirectory} --single --quiet --host localhost --port ${new URL(appUrl).port}`,
    cwd: '../..',
    env: { EXPO_PUBLIC_API_URL: apiUrl },
    url: appUrl,
    timeout: 600_000,
  },
});
