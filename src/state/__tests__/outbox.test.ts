import { buildClient } from '../../../dev/testing/factories/clients';
import { buildTask } from '../../../dev/testing/factories/tasks';
import { buildErrorReply } from '../../../dev/testing/inMemoryServer';
import { advanceTime, createAccountServer, restartPhone, startPhone } from '../../../dev/testing/testPhone';
import { selectIsPending } from '../selectors';
import { entryDiscarded } from '../sync/outboxSlice';

async function startOfflinePhone(...clients) {
  const server = createAccountServer();
  for (const client of clients) server.putRow('clients', client);
  const phone = await startPhone(server.network);
  server.setOnline(false);
  return { server, phone };
}

async function restoreConnection(server) {
  server.setOnline(true);
  await advanceTime();
}

test('a row created offline shows as pending after a restart', async () => {
  const { server, phone } = await startOfflinePhone();
  const id = phone.outbox.create('clients', buildClient({ name: 'Ήρα' }));
  await advanceTime();

  const restarted = await startPhone(server.network, phone.storage);

  expect(restarted.getRows('clients')).toMatchObject([{ id, name: 'Ήρα' }]);
  expect(selectIsPending(restarted.getState(), id)).toBe(true);
});

test('queued writes replay in order and then leave the outbox', async () => {
  const { server, phone } = await startOfflinePhone();
  const clientId = phone.outbox.create('clients', buildClient());
  const taskId = phone.outbox.create('tasks', buildTask({ clientId }));
  phone.outbox.update('clients', clientId, { notes: 'Υπόγειο' });
  phone.outbox.remove('tasks', taskId);

  await restoreConnection(server);

  expect(server.requests.map(({ method, path }) => `${method} ${path}`)).toEqual([
    'POST /clients',
    'POST /tasks',
    `PATCH /clients/${clientId}`,
    `DELETE /tasks/${taskId}`,
  ]);
  expect(phone.getState().outbox.entries).toEqual([]);
});

test('an update sends only the fields that changed', async () => {
  const client = buildClient();
  const { server, phone } = await startOfflinePhone(client);

  phone.outbox.update('clients', client.id, { ...client, address: 'Αιόλου 12' });
  await restoreConnection(server);

  expect(server.requests.map(({ body }) => body)).toEqual([{ address: 'Αιόλου 12' }]);
});

test('consecutive unsent patches of a row become one request', async () => {
  const client = buildClient();
  const { server, phone } = await startOfflinePhone(client);

  for (const messageDraft of ['Κ', 'Καλη', 'Καλημέρα']) phone.outbox.update('clients', client.id, { messageDraft });
  await restoreConnection(server);

  expect(server.requests.map(({ body }) => body)).toEqual([{ messageDraft: 'Καλημέρα' }]);
});

test('a patch made after a lost reply is not hidden behind the used idempotency key', async () => {
  const client = buildClient();
  const server = createAccountServer();
  server.putRow('clients', client);
  const fetch = jest.fn(server.network.fetch);
  const phone = await startPhone({ ...server.network, fetch });
  fetch.mockImplementationOnce(async (request) => {
    await server.network.fetch(request, {});
    throw new TypeError('Network request failed');
  });
  phone.outbox.update('clients', client.id, { notes: 'first' });
  await advanceTime();

  phone.outbox.update('clients', client.id, { notes: 'second' });
  await advanceTime(1000);

  expect(server.getRows('clients')).toMatchObject([{ notes: 'second' }]);
});

test.each([408, 429, 502, 503, 504])('status %i is retried until the write succeeds', async (status) => {
  const server = createAccountServer();
  const phone = await startPhone(server.network);
  server.setRoute('POST /clients', () => (server.requests.length <= 10 ? { status } : undefined));

  phone.outbox.create('clients', buildClient());
  await advanceTime(300_000);

  expect(server.getRows('clients')).toHaveLength(1);
});

test('a repeated 500 moves the write to Not saved', async () => {
  const server = createAccountServer();
  const phone = await startPhone(server.network);
  server.setRoute('POST /clients', () => ({ status: 500 }));

  phone.outbox.create('clients', buildClient());
  await advanceTime(10_000);

  expect(server.requests).toHaveLength(3);
  expect(phone.getRejectedEntries()).toMatchObject([{ rejection: { code: 'server_error' } }]);
});

test('an invalid client and its task go to Not saved while a later client syncs', async () => {
  const { server, phone } = await startOfflinePhone();
  server.setRoute('POST /clients', ({ body }) => (body.name === 'A' ? buildErrorReply(400, 'invalid') : undefined));
  const clientId = phone.outbox.create('clients', buildClient({ name: 'A' }));
  phone.outbox.create('tasks', buildTask({ clientId, title: 'Task for A' }));
  phone.outbox.create('clients', buildClient({ name: 'B' }));

  await restoreConnection(server);
  const restarted = await restartPhone(phone, server.network);

  expect(server.getRows('clients')).toMatchObject([{ name: 'B' }]);
  expect(restarted.getRejectedEntries()).toMatchObject([
    { fields: { name: 'A' } },
    { fields: { title: 'Task for A' } },
  ]);
});

test('an edit of a row that another phone deleted is reported with its text', async () => {
  const client = buildClient();
  const { server, phone } = await startOfflinePhone(client);
  phone.outbox.update('clients', client.id, { notes: 'Κουδούνι 3' });
  server.deleteRow('clients', client.id);

  await restoreConnection(server);

  expect(phone.getRows('clients')).toEqual([]);
  expect(phone.getRejectedEntries()).toMatchObject([{ fields: { notes: 'Κουδούνι 3' } }]);
});

test('a write with no text to a deleted row is dropped', async () => {
  const client = buildClient();
  const { server, phone } = await startOfflinePhone(client);
  phone.outbox.update('clients', client.id, { readCount: 3 });
  server.deleteRow('clients', client.id);

  await restoreConnection(server);

  expect(phone.getState().outbox.entries).toEqual([]);
});

test('checking off a task that another phone deleted is not reported', async () => {
  const { server, phone } = await startOfflinePhone();
  const task = buildTask();
  phone.outbox.update('tasks', task.id, { done: true, completedAt: '2027-01-11T09:00:00.000Z' });

  await restoreConnection(server);

  expect(phone.getState().outbox.entries).toEqual([]);
});

test('a 404 from a proxy does not drop a delete', async () => {
  const client = buildClient();
  const { server, phone } = await startOfflinePhone(client);
  server.setRoute('DELETE /clients/:id', () => ({ status: 404 }));
  phone.outbox.remove('clients', client.id);

  await restoreConnection(server);

  expect(phone.getRejectedEntries()).toMatchObject([{ operation: 'delete' }]);
});

test('discarding a refused client gives its task a reason of its own', async () => {
  const { server, phone } = await startOfflinePhone();
  server.setRoute('POST /clients', () => buildErrorReply(400, 'invalid'));
  const clientId = phone.outbox.create('clients', buildClient());
  phone.outbox.create('tasks', buildTask({ clientId }));
  await restoreConnection(server);

  phone.store.dispatch(entryDiscarded(phone.getRejectedEntries()[0].id));
  await advanceTime();

  expect(phone.getRejectedEntries()).toMatchObject([{ rejection: { code: 'does_not_exist', field: 'clientId' } }]);
});

test('an edit that follows a merge keeps the notes and phones of the surviving client', async () => {
  const unnamed = buildClient({ name: '', phones: ['+306940000101'] });
  const named = buildClient({ notes: 'Κουδούνι 3', phones: ['+302100000101', '+306940000101'] });
  const { server, phone } = await startOfflinePhone(unnamed);
  phone.outbox.update('clients', unnamed.id, { notes: 'Σκύλος', phones: ['+306940000101', '+306940000102'] });
  server.putRow('clients', named);
  server.deleteRow('clients', unnamed.id, named.id);

  await restoreConnection(server);

  expect(server.getRows('clients')).toMatchObject([
    { notes: 'Κουδούνι 3\nΣκύλος', phones: ['+302100000101', '+306940000101', '+306940000102'] },
  ]);
});

test('a queued draft and task follow a merged client', async () => {
  const [unnamed, named] = [buildClient({ name: '' }), buildClient()];
  const { server, phone } = await startOfflinePhone(unnamed, named);
  phone.outbox.update('clients', unnamed.id, { messageDraft: 'Έρχομαι' });
  phone.outbox.create('tasks', buildTask({ clientId: unnamed.id }));
  server.deleteRow('clients', unnamed.id, named.id);

  await restoreConnection(server);

  expect(server.getRows('clients')).toMatchObject([{ id: named.id, messageDraft: 'Έρχομαι' }]);
  expect(server.getRows('tasks')).toMatchObject([{ clientId: named.id }]);
});

test('a queued delete does not follow a merged client', async () => {
  const [unnamed, named] = [buildClient({ name: '' }), buildClient()];
  const { server, phone } = await startOfflinePhone(unnamed, named);
  phone.outbox.remove('clients', unnamed.id);
  server.deleteRow('clients', unnamed.id, named.id);

  await restoreConnection(server);

  expect(phone.getRows('clients')).toEqual([named]);
});

test('450 imported clients leave in three requests', async () => {
  const { server, phone } = await startOfflinePhone();

  phone.outbox.createMany(
    'clients',
    Array.from({ length: 450 }, () => buildClient()),
  );
  await restoreConnection(server);

  expect(server.requests.map(({ body }) => body.rows.length)).toEqual([200, 200, 50]);
});

test('only the invalid row of a refused batch goes to Not saved', async () => {
  const { server, phone } = await startOfflinePhone();
  server.setRoute('POST /clients/batch', () => buildErrorReply(400, 'phone_taken'));
  server.setRoute('POST /clients', ({ body }) => (body.name === 'B' ? buildErrorReply(400, 'phone_taken') : undefined));

  phone.outbox.createMany(
    'clients',
    ['A', 'B', 'C'].map((name) => buildClient({ name })),
  );
  await restoreConnection(server);

  expect(server.getRows('clients')).toMatchObject([{ name: 'A' }, { name: 'C' }]);
  expect(phone.getRejectedEntries()).toMatchObject([{ fields: { name: 'B' } }]);
});
