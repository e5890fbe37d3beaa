import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

/** The installed Chromium: Playwright's own download is never used. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-gpu'],
} satisfies LaunchOptions;

export const phoneOptions = {
  viewport: { width: 360, height: 740 },
  locale: 'el-GR',
  timezoneId: 'Europe/Athens',
  hasTouch: true,
};
