import type { Row } from '../../src/api/types';
import { selectActiveCall } from '../../src/state/calls/activeCallSlice';
import { createRuntime, type Runtime } from '../../src/state/runtime';
import { callRoutes, DIALED_CLIENT_ID } from './callRoutes';
import { buildAccount } from './factories/base';
import { buildCall } from './factories/calls';
import { buildClient } from './factories/clients';
import { createInMemoryServer } from './inMemoryServer';
import { createTestServices } from './testServices';

export const CLIENT_NUMBER = '+306940000101';

let runtime: Runtime;

afterEach(() => runtime.getSyncEngine()?.stop());

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A signed-in phone with no screen, as after a wake-up push. The app runs once `launchApp` is called. */
export function createPhone() {
  jest.useFakeTimers();
  const account = buildAccount();
  const client = buildClient({ id: DIALED_CLIENT_ID, name: 'Μαρία Παπαδάκη', phones: [CLIENT_NUMBER] });
  const row = buildCall({ clientId: client.id, fromNumber: CLIENT_NUMBER, phase: 'ringing', status: null });
  const server = createInMemoryServer();
  server.putRow('accounts', account);
  server.putRow('clients', client);
  for (const [pattern, handler] of Object.entries(callRoutes)) server.setRoute(pattern, handler);
  const services = createTestServices(server.network, { token: 'test-token', accountId: account.id });
  const getCall = () => selectActiveCall(runtime.store.getState());

  return {
    ...services,
    server,
    row,
    systemCall: { id: row.id, clientId: client.id, phoneNumber: CLIENT_NUMBER, displayName: client.name },
    getCall,
    getSystemStatus: () => services.systemCallUi.statusByCallId.get(getCall()!.id),
    getSession: () => services.softphone.sessions.at(-1)!,
    countRequests: (pathEnd: string) => server.requests.filter(({ path }) => path.endsWith(pathEnd)).length,
    async launchApp() {
      runtime = createRuntime(services);
      await flushPromises();
      return runtime;
    },
    /** Changes the current call on the server, or starts ringing when there is none. */
    async putCallRow(changes: Partial<Row<'calls'>> = {}) {
      const currentRow = server.getRows('calls').find(({ id }) => id === getCall()?.id) ?? row;
      server.putRow('calls', { ...currentRow, ...changes });
      await flushPromises();
    },
  };
}
