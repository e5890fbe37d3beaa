import { randomUUID } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';

import { test as base, expect } from '../../support/fixtures';
import { apiUrl } from '../../support/urls';
import { createPhone, type Phone } from './phone';

interface Fixtures {
  /** `demo` is shared by all tests, which save nothing in it. `new` is onboarded and has no data. */
  accountKind: 'demo' | 'new';
  session: { token: string; account: { id: string } };
  api: APIRequestContext;
  /** Returns the first row of the account's `collection` that has all of `fields`. */
  findRow: (collection: string, fields?: object) => Promise<Record<string, string>>;
  signedOutPhone: Phone;
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  accountKind: ['demo', { option: true }],

  session: async ({ accountKind, devConsole }, provide) => {
    const email = accountKind === 'demo' ? 'demo@example.com' : `${randomUUID()}@example.com`;
    await devConsole.post('/auth/code', { email });
    await provide(await devConsole.post('/auth/verify', { email, code: await devConsole.getSignInCode(email) }));
  },

  api: async ({ playwright, accountKind, session }, provide) => {
    const extraHTTPHeaders = { Authorization: `Bearer ${session.token}` };
    const api = await playwright.request.newContext({ baseURL: apiUrl, extraHTTPHeaders });
    if (accountKind === 'new') {
      const data = { businessName: 'Υδραυλικά Νικολάου', trade: 'plumber' };
      await expect(await api.post('/account/onboarding', { data })).toBeOK();
    }
    await provide(api);
    await api.post('/auth/sign-out');
    await api.dispose();
  },

  findRow: async ({ api }, provide) => {
    await provide(async (collection, fields = {}) => {
      const rows = (await (await api.get('/sync')).json())[collection];
      const row = rows.find((row) => Object.entries(fields).every(([name, value]) => row[name] === value));
      expect(row, `A row of ${collection} with ${JSON.stringify(fields)}`).toBeDefined();
      return row;
    });
  },

  signedOutPhone: async ({ page }, provide, { project }) => {
    await provide(createPhone(page, project.name));
  },

  phone: async ({ signedOutPhone, session, api }, provide, { project }) => {
    await expect(await api.patch('/account', { data: { language: project.name } })).toBeOK();
    // The dev entry's token store reads this key, so the app starts signed in.
    await signedOutPhone.page.addInitScript(
      (credentials) => localStorage.setItem('oriste.credentials', credentials),
      JSON.stringify({ token: session.token, accountId: session.account.id }),
    );
    await provide(signedOutPhone);
    await api.patch('/account', { data: { language: 'el' } });
  },
});
