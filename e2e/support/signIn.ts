import { expect, type Page } from '@playwright/test';

import type { DevConsole } from './devConsole';

/** Requests a code for `email` on the sign-in screen and enters it. */
export async function submitSignInCode(page: Page, devConsole: DevConsole, email: string): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: /Αποστολή κωδικού|Send code/ }).click();
  const codeField = page.getByRole('textbox', { name: /Κωδικός|Code/ });
  await expect(codeField).toBeVisible();
  await codeField.fill(await devConsole.getSignInCode(email));
}

/** Signs in to an onboarded account and waits for the tabs. */
export async function signIn(page: Page, devConsole: DevConsole, email: string): Promise<void> {
  await submitSignInCode(page, devConsole, email);
  await expect(page.getByRole('tab', { name: /Περισσότερα|More/ })).toBeVisible();
}
