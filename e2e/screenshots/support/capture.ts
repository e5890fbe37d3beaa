import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve('screenshots');
export const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

/** Imitates a 130% font scale. Icons, avatars and tab labels do not scale on a phone either. */
const LARGE_TEXT_CSS = `
  [dir='auto']:not([aria-hidden], [aria-hidden] *, [role='tab'][aria-label] > *, [dir='auto'] *) { zoom: 1.3; }
`;

// The large viewport comes last, because growing the window resets the scroll position of a short page.
const ALL_VARIANTS = [
  { name: '360-light', viewport: SMALL_VIEWPORT, colorScheme: 'light', isAudited: true },
  { name: '360-dark', viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  { name: '360-large-text', viewport: SMALL_VIEWPORT, colorScheme: 'light', css: LARGE_TEXT_CSS },
  { name: '430-dark', viewport: LARGE_VIEWPORT, colorScheme: 'dark', isAudited: true },
  { name: '430-light', viewport: LARGE_VIEWPORT, colorScheme: 'light' },
];

const variants = ALL_VARIANTS.filter(({ name }) => new RegExp(process.env.VARIANTS ?? '').test(name));

/** Resolves once fonts and images have loaded and the DOM has not changed for several frames. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, { attributes: true, childList: true, subtree: true });
    // The upper bound ends the wait on a screen that animates continuously.
    for (let frameCount = 0; frameCount < 90 && stableFrameCount < 8; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  });
}

/** Saves the current state of `page` as `screenshots/<language>/<variant>/<name>.png`, and audits it with axe. */
export async function captureVariants(
  page: Page,
  name: string,
  listViolations: (page: Page) => Promise<string[]>,
): Promise<void> {
  for (const variant of variants) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    const styleTag = variant.css && (await page.addStyleTag({ content: variant.css }));
    await waitForStableLayout(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, test.info().project.name, variant.name, `${name}.png`) });
    if (variant.isAudited) expect.soft(await listViolations(page), `axe: ${name}, ${variant.name}`).toEqual([]);
    if (styleTag) await styleTag.evaluate((element) => element.remove());
  }
  await page.setViewportSize(SMALL_VIEWPORT);
}
