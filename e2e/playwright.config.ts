import { defineConfig } from '@playwright/test';

import { launchOptions, phoneOptions } from './support/browser';
import { apiUrl, appUrl, isExternalStack } from './support/urls';

export default defineConfig({
  testIgnore: ['benchmark/**', 'screenshots/**', 'telephony/**'],
  outputDir: 'results',
  fullyParallel: true,
  workers: isExternalStack ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...phoneOptions, baseURL: appUrl, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: isExternalStack
    ? undefined
    : {
        command: `node e2e/support/startStack.mjs ${apiUrl} ${appUrl}`,
        cwd: '..',
        url: `${apiUrl}/health`,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
      },
});
