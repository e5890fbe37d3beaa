/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from its destructured parameter. */
import { readdirSync } from 'node:fs';

import { test as base, expect } from '../../support/fixtures';
import { createMobileNumber } from '../../support/numbers';
import { spoolDirectory, startAsterisk, startUploader } from './asterisk';
import { startCarrier, type Carrier } from './carrier';
import { startKannel } from './kannel';
import { startProviders, type Providers } from './providers';
import { createServer } from './server';
import { startSmsCarrier, type SmsCarrier } from './smsCarrier';

interface WorkerFixtures {
  providers: Providers;
  server: ReturnType<typeof createServer>;
  asterisk: void;
  smsCarrier: SmsCarrier;
}

interface TestFixtures {
  carrier: Carrier;
  clientNumber: string;
  /** Starts a call from `clientNumber` to the business number. */
  callTechnician: (steps: string[], from?: string) => void;
}

const STARTUP_TIMEOUT_MS = 120_000;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  providers: [
    async ({}, provide) => {
      const providers = await startProviders();
      await provide(providers);
      providers.stop();
    },
    { scope: 'worker', auto: true },
  ],

  server: [
    async ({}, provide) => {
      const server = createServer();
      await server.start();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', auto: true, timeout: STARTUP_TIMEOUT_MS },
  ],

  asterisk: [
    async ({}, provide) => {
      const processes = [await startAsterisk(), startUploader()];
      await provide();
      await Promise.all(processes.map(({ stop }) => stop()));
    },
    { scope: 'worker', auto: true, timeout: STARTUP_TIMEOUT_MS },
  ],

  smsCarrier: [
    async ({}, provide) => {
      const smsCarrier = await startSmsCarrier();
      const processes = await startKannel();
      await smsCarrier.waitForKannel();
      await provide(smsCarrier);
      await Promise.all(processes.map(({ stop }) => stop()));
      smsCarrier.stop();
    },
    { scope: 'worker', auto: true, timeout: STARTUP_TIMEOUT_MS },
  ],

  carrier: async ({}, provide) => {
    const carrier = await startCarrier();
    await provide(carrier);
    await carrier.stop();
  },

  clientNumber: ({}, provide) => provide(createMobileNumber()),

  callTechnician: ({ carrier, clientNumber, technician }, provide) =>
    provide((steps, from = clientNumber) => carrier.startCall(steps, { from, to: technician.businessNumber })),
});

export async function waitForUploader(): Promise<void> {
  await expect.poll(() => readdirSync(spoolDirectory), { message: 'The spool directory is empty' }).toEqual([]);
}

export { expect };
