import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import * as rootLayout from '../../app/_layout';
import type { Account, CollectionName, Row } from '../../src/api/types';
import { i18n } from '../../src/i18n';
import type { Services } from '../../src/services/context';
import { createRuntime, type Runtime } from '../../src/state/runtime';
import { RuntimeProvider } from '../../src/state/RuntimeProvider';
import { buildAccount } from './factories/base';
import { createInMemoryServer, type RouteHandler } from './inMemoryServer';
import { createTestServices, type TestServices } from './testServices';

interface RenderAppOptions {
  url?: string;
  /** Renders this in place of the app's screens. Every other path then renders nothing. */
  element?: ReactElement;
  rows?: { [Name in CollectionName]?: Row<Name>[] };
  account?: Partial<Account>;
  now?: string;
  /** False goes offline after the first sync. */
  isOnline?: boolean;
  isSignedIn?: boolean;
  services?: Partial<Services>;
  routes?: Record<string, RouteHandler>;
}

// The route guard knows its two destinations by name, so the catch-all route cannot stand in for them.
const BLANK_ROUTES = { 'sign-in': () => null, onboarding: () => null, '[...path]': () => null };

const runtimes: Runtime[] = [];

afterEach(async () => {
  for (const runtime of runtimes.splice(0)) await act(async () => runtime.getSyncEngine()?.stop());
});

/** Renders the app, signed in and synced, against an in-memory server. Fake timers are on. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = '/', element, rows = {}, now, isOnline = true, isSignedIn = true, routes = {} } = options;
  jest.useFakeTimers({ now: now ? new Date(now) : Date.now() });
  const account = buildAccount(options.account);
  await i18n.changeLanguage(account.language);

  const server = createInMemoryServer();
  server.putRow('accounts', account);
  for (const [collection, collectionRows] of Object.entries(rows)) {
    for (const row of collectionRows) server.putRow(collection as CollectionName, row);
  }
  for (const [pattern, handler] of Object.entries(routes)) server.setRoute(pattern, handler);

  const credentials = isSignedIn ? { token: 'test-token', accountId: account.id } : null;
  const services = { ...createTestServices(server.network, credentials), ...options.services } as TestServices;
  const runtime = createRuntime(services);
  runtimes.push(runtime);
  await runtime.sessionRestore;
  await runtime.getSyncEngine()?.synchronize();
  if (!isOnline) server.setOnline(false);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <RuntimeProvider services={services} runtime={runtime}>
        {children}
      </RuntimeProvider>
    );
  }

  const context = element ? { _layout: rootLayout, index: () => element, ...BLANK_ROUTES } : './app';
  const router = await renderRouter(context, { initialUrl: url, wrapper: Providers });
  return { ...router, server, services, runtime, store: runtime.store };
}
