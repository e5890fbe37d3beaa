import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import { SMALL_VIEWPORT } from './support/capture';

export default defineConfig({
  ...baseConfig,
  testIgnore: [],
  outputDir: '../results/screenshots',
  // The language is a setting of the demo account, which all tests share.
  workers: 1,
  timeout: 300_000,
  use: { ...baseConfig.use, viewport: SMALL_VIEWPORT, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'el', use: { locale: 'el-GR' } },
    // Link pages exist in Greek only.
    { name: 'en', use: { locale: 'en-GB' }, testIgnore: 'link-pages.spec.ts' },
  ],
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '../..' },
});
