import { expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import el from '../../../src/i18n/el';
import en from '../../../src/i18n/en';
import { listScreenViolations } from '../../support/accessibility';
import { captureVariants } from './capture';

export type Phone = ReturnType<typeof createPhone>;

/** Drives the app in `language`. A `label` argument is a translation key such as `common:save`, or literal text. */
export function createPhone(page: Page, language: string) {
  const i18n = createInstance();
  void i18n.init({ resources: { el, en }, lng: language, initAsync: false, interpolation: { escapeValue: false } });

  /** Matches text that starts with the label, up to its first placeholder. */
  function buildPattern(label: string): RegExp {
    const text = /^[a-z]+:\S+$/.test(label) ? i18n.t(label) : label;
    const [prefix] = text.split('{{');
    return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
  }

  function findByRole(role: Parameters<Page['getByRole']>[0], label: string) {
    // Sheets and dialogs come last in the page, after the screen that they cover.
    return page.getByRole(role, { name: buildPattern(label) }).last();
  }

  async function waitForText(label: string): Promise<void> {
    await expect(page.getByText(buildPattern(label)).filter({ visible: true }).first()).toBeVisible();
  }

  return {
    page,
    waitForText,
    tap: (label: string, role: Parameters<Page['getByRole']>[0] = 'button') => findByRole(role, label).click(),
    fill: (label: string, text: string) => findByRole('textbox', label).fill(text),
    search: (text: string) => page.getByRole('searchbox').last().fill(text),

    /** Loads `route`, and waits for the first sync, whose screen has no button unless it fails. */
    async open(route: string): Promise<void> {
      await page.goto(route);
      await expect(page.getByRole('button').first()).toBeVisible();
      await expect(page.getByText(buildPattern('sync:firstSync.failedTitle'))).toBeHidden();
    },

    async goOffline(): Promise<void> {
      await page.context().setOffline(true);
      await waitForText('common:offline');
    },

    async scrollTo(edge: 'top' | 'bottom'): Promise<void> {
      await page.evaluate(
        (top) =>
          [...document.querySelectorAll('div')]
            .filter((element) => getComputedStyle(element).overflowY === 'auto')
            .forEach((element) => (element.scrollTop = top)),
        edge === 'top' ? 0 : 1e6,
      );
    },

    /** Captures the screen, once it shows `expectedLabel` if that is given. */
    async capture(name: string, expectedLabel?: string): Promise<void> {
      if (expectedLabel) await waitForText(expectedLabel);
      await captureVariants(page, name, listScreenViolations);
    },
  };
}
