import type { Page } from '@playwright/test';

import { phoneOptions } from './browser';
import { expect, test as base } from './fixtures';
import { createMobileNumber } from './numbers';

interface LinkFixtures {
  /** A client of `technician`, named and with an address. */
  client: { id: string; phone: string };
  /** The app, showing the thread of `client`. */
  thread: Page;
  /** The client's own browser, which shares nothing with the app. */
  clientPage: Page;
  isClientScriptEnabled: boolean;
  /** Opens the link of the last SMS that `client` received, in `clientPage`. */
  openSmsLink: () => Promise<void>;
}

export const test = base.extend<LinkFixtures>({
  isClientScriptEnabled: [true, { option: true }],

  client: async ({ technician }, provide) => {
    const phone = createMobileNumber();
    const data = { name: 'Μαρία Παπαδάκη', phones: [phone], address: 'Αιόλου 12' };
    const { id } = await (await technician.api.post('/clients', { data })).json();
    await provide({ id, phone });
  },

  thread: async ({ client, app }, provide) => {
    await app.goto(`/thread/${client.id}`);
    await provide(app);
  },

  clientPage: async ({ browser, isClientScriptEnabled }, provide) => {
    const context = await browser.newContext({ ...phoneOptions, javaScriptEnabled: isClientScriptEnabled });
    await provide(await context.newPage());
    await context.close();
  },

  openSmsLink: async ({ client, clientPage, devConsole }, provide) => {
    async function findLink() {
      const { sms } = await devConsole.getSentMessages();
      return sms.findLast(({ to }) => to === client.phone)?.body.match(/http\S+$/)?.[0] ?? '';
    }
    await provide(async () => {
      await expect.poll(findLink).not.toBe('');
      await clientPage.goto(await findLink());
    });
  },
});

export async function chooseAttachAction(thread: Page, name: string): Promise<void> {
  await thread.getByRole('button', { name: 'Περισσότερες ενέργειες' }).click();
  await thread.getByRole('button', { name }).click();
}

export { expect };
