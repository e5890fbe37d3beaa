import { act } from '@testing-library/react-native';

import { buildClient } from '../../../dev/testing/factories/clients';
import { buildErrorReply } from '../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { createOutbox } from '../outbox';
import { selectRow } from '../selectors';
import { useCommand } from '../useCommand';

async function renderCommand(options = {}) {
  const client = buildClient();
  const onRender = jest.fn();
  function Probe() {
    onRender(
      useCommand((api, notes) => api.PATCH('/clients/{id}', { params: { path: { id: client.id } }, body: { notes } })),
    );
    return null;
  }
  const app = await renderApp({ element: <Probe />, rows: { clients: [client] }, ...options });
  const runCommand = (notes) => act(() => onRender.mock.lastCall[0].run(notes));
  const runCommandAfterEdit = (changes, notes) =>
    act(() => {
      createOutbox(app.store).update('clients', client.id, changes);
      return onRender.mock.lastCall[0].run(notes);
    });
  const listClientRequests = () => app.server.requests.filter(({ path }) => path.startsWith('/clients'));
  return { ...app, client, runCommand, runCommandAfterEdit, listClientRequests };
}

test('a command fails offline without a request', async () => {
  const { server, runCommand } = await renderCommand({ isOnline: false });

  expect(await runCommand('text')).toMatchObject({ ok: false, error: { code: 'offline' } });
  expect(server.requests).toEqual([]);
});

test('a command leaves after the queued writes and resolves with its row in the store', async () => {
  const { store, client, runCommandAfterEdit, listClientRequests } = await renderCommand();

  await runCommandAfterEdit({ address: 'Αιόλου 12' }, 'text');

  expect(listClientRequests().map(({ body }) => body)).toEqual([{ address: 'Αιόλου 12' }, { notes: 'text' }]);
  expect(selectRow(store.getState(), 'clients', client.id)).toMatchObject({ notes: 'text' });
});

test('a command is refused while an edit of its row is under Not saved', async () => {
  const routes = { 'PATCH /clients/:id': () => buildErrorReply(400, 'invalid') };
  const { runCommandAfterEdit, listClientRequests } = await renderCommand({ routes });

  const result = await runCommandAfterEdit({ address: 'Αιόλου 12' }, 'text');

  expect(result).toMatchObject({ ok: false, error: { code: 'unsaved_changes' } });
  expect(listClientRequests()).toHaveLength(1);
});

test('a refusal reports the code and the field', async () => {
  const routes = { 'PATCH /clients/:id': () => buildErrorReply(400, 'max_length', 'notes') };
  const { runCommand } = await renderCommand({ routes });

  expect(await runCommand('text')).toMatchObject({ ok: false, error: { code: 'max_length', field: 'notes' } });
});

test('a retry after a lost reply reuses the idempotency key, and a later run does not', async () => {
  const keys = [];
  const { server, runCommand } = await renderCommand({
    routes: { 'PATCH /clients/:id': jest.fn().mockRejectedValueOnce(new TypeError()) },
  });
  const { fetch } = server.network;
  server.network.fetch = (request, init) => {
    if (request.method === 'PATCH') keys.push(request.headers.get('Idempotency-Key'));
    return fetch(request, init);
  };

  for (let runCount = 0; runCount < 3; runCount++) await runCommand('text');

  expect(keys[1]).toBe(keys[0]);
  expect(keys[2]).not.toBe(keys[0]);
});
