import { randomUUID } from 'node:crypto';
import { test as base, expect, type APIRequestContext, type Page } from '@playwright/test';

import { createDevConsole, type DevConsole } from './devConsole';
import { signIn } from './signIn';
import { apiUrl } from './urls';

export interface Technician {
  email: string;
  businessNumber: string;
  token: string;
  /** The token of a second phone of the account; pushes to it appear in the dev console. */
  pushToken: string;
  /** The API as that second phone calls it. */
  api: APIRequestContext;
}

export const test = base.extend<{ devConsole: DevConsole; technician: Technician; app: Page }>({
  devConsole: async ({ playwright }, provide) => {
    const request = await playwright.request.newContext({ baseURL: apiUrl });
    await provide(createDevConsole(request));
    await request.dispose();
  },

  /** A new onboarded account with no data. */
  technician: async ({ playwright, devConsole }, provide) => {
    const email = `${randomUUID()}@example.com`;
    await devConsole.post('/auth/code', { email });
    const { token } = await devConsole.post('/auth/verify', { email, code: await devConsole.getSignInCode(email) });
    const api = await playwright.request.newContext({
      baseURL: apiUrl,
      extraHTTPHeaders: { Authorization: `Bearer ${token}` },
    });
    const onboarding = await api.post('/account/onboarding', {
      data: { businessName: 'Υδραυλικά Νικολάου', trade: 'plumber' },
    });
    await expect(onboarding).toBeOK();
    const { businessNumber } = await onboarding.json();
    const pushToken = randomUUID();
    await api.patch('/devices/current', { data: { platform: 'android', pushToken } });
    await provide({ email, businessNumber, token, pushToken, api });
    await api.dispose();
  },

  /** The app, signed in as `technician` and showing the Inbox. */
  app: async ({ page, devConsole, technician }, provide) => {
    await signIn(page, devConsole, technician.email);
    await provide(page);
  },
});

export { expect };
