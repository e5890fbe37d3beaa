// Renders the images in assets/. Usage: node dev/scripts/renderIcons.mjs
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const PRIMARY = '#0A37F0';

/** A handset and two lines of text inside a speech bubble, centred on the origin of a 100-unit square. */
const logo = `
  <path d="M-28 -42H28Q44 -42 44 -26V16Q44 32 28 32V45L10 32H-28Q-44 32 -44 16V-26Q-44 -42 -28 -42Z" fill="none" stroke="#fff" stroke-width="6.5" stroke-linejoin="round"/>
  <path d="M1 -22H27M9 -10H27" stroke="#fff" stroke-width="5.5" stroke-linecap="round"/>
  <path fill="#fff" transform="translate(-11 -2) rotate(-135) scale(0.88)"
    d="M-27 2C-27 -7 -15 -12 0 -12S27 -7 27 2V6Q27 10.5 22.5 10L14.5 8.7Q11 8 11 4.5V1.5Q11 -0.5 9 -1Q0 -2.8 -9 -1Q-11 -0.5 -11 1.5V4.5Q-11 8 -14.5 8.7L-22.5 10Q-27 10.5 -27 6Z"/>`;

const images = [
  { name: 'icon', size: 1024, logoRatio: 0.64, background: PRIMARY },
  // Android masks an adaptive icon to a circle of 61% of its width.
  { name: 'adaptive-icon', size: 1024, logoRatio: 0.44 },
  { name: 'splash-icon', size: 512, logoRatio: 1 },
  { name: 'notification-icon', size: 96, logoRatio: 0.94 },
];

const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath, args: ['--disable-background-networking'] });
for (const { name, size, logoRatio, background = 'transparent' } of images) {
  const side = 100 / logoRatio;
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0; background: ${background}">
    <svg style="display: block" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${logo}</svg>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`../../assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
