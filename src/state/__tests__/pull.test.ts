import { buildClient } from '../../../dev/testing/factories/clients';
import { buildMessage } from '../../../dev/testing/factories/messaging';
import { buildQuote } from '../../../dev/testing/factories/quotes';
import { buildTask } from '../../../dev/testing/factories/tasks';
import { advanceTime, createAccountServer, startPhone } from '../../../dev/testing/testPhone';
import { selectRow } from '../selectors';

test('a message and an accepted quote from two offline hours each appear once', async () => {
  const server = createAccountServer();
  const client = buildClient();
  const quote = buildQuote({ clientId: client.id, status: 'sent' });
  server.putRow('clients', client);
  server.putRow('quotes', quote);
  const phone = await startPhone(server.network);
  server.setOnline(false);
  server.putRow('messages', buildMessage({ clientId: client.id, body: 'Πότε έρχεστε;' }));
  server.putRow('quotes', { ...quote, status: 'accepted' });
  await advanceTime(2 * 3_600_000);

  server.setOnline(true);
  await advanceTime();

  expect(phone.getRows('messages')).toMatchObject([{ body: 'Πότε έρχεστε;' }]);
  expect(phone.getRows('quotes')).toMatchObject([{ status: 'accepted' }]);
});

test('a row that arrives before its client shows once the client is there', async () => {
  const server = createAccountServer();
  const client = buildClient();
  server.putRow('tasks', buildTask({ clientId: client.id }));
  const phone = await startPhone(server.network);
  expect(phone.getRows('tasks')).toEqual([]);

  server.putRow('clients', client);
  await advanceTime();

  expect(phone.getRows('tasks')).toHaveLength(1);
});

test('a change to one row keeps the identity of every other row and collection', async () => {
  const server = createAccountServer();
  const [changed, other] = [buildClient(), buildClient()];
  server.putRow('clients', changed);
  server.putRow('clients', other);
  server.putRow('tasks', buildTask({ clientId: changed.id }));
  const phone = await startPhone(server.network);
  const [otherRow, tasks] = [selectRow(phone.getState(), 'clients', other.id), phone.getRows('tasks')];

  phone.outbox.update('clients', changed.id, { notes: 'Σκύλος στην αυλή' });
  await advanceTime();

  expect(selectRow(phone.getState(), 'clients', other.id)).toBe(otherRow);
  expect(phone.getRows('tasks')).toBe(tasks);
});

test('the ID of a merged client finds the client that absorbed it', async () => {
  const server = createAccountServer();
  const [unnamed, named] = [buildClient({ name: '' }), buildClient()];
  server.putRow('clients', unnamed);
  server.putRow('clients', named);
  const phone = await startPhone(server.network);

  server.deleteRow('clients', unnamed.id, named.id);
  await advanceTime();

  expect(selectRow(phone.getState(), 'clients', unnamed.id)).toEqual(named);
});

test('a failed pull is retried without another event', async () => {
  const server = createAccountServer();
  const phone = await startPhone(server.network);
  server.setRoute('GET /sync', jest.fn().mockReturnValueOnce({ status: 503 }));

  server.putRow('clients', buildClient());
  await advanceTime(1000);

  expect(phone.getRows('clients')).toHaveLength(1);
});

test('a restored backup resets the cache and keeps the outbox', async () => {
  const server = createAccountServer();
  const restoreBackup = server.createBackup();
  server.putRow('clients', buildClient({ name: 'After the backup' }));
  const phone = await startPhone(server.network);
  server.setOnline(false);
  phone.outbox.create('clients', buildClient({ name: 'Queued' }));

  restoreBackup();
  server.setOnline(true);
  await advanceTime();

  expect(server.getRows('clients')).toMatchObject([{ name: 'Queued' }]);
  expect(phone.getRows('clients')).toEqual(server.getRows('clients'));
});

test('a write that was accepted but not yet pulled is sent again after a restore', async () => {
  const server = createAccountServer();
  const restoreBackup = server.createBackup();
  const phone = await startPhone(server.network);
  const failPull = jest.fn().mockReturnValue({ status: 503 });
  server.setRoute('GET /sync', failPull);
  phone.outbox.create('clients', buildClient({ name: 'Accepted' }));
  await advanceTime();

  restoreBackup();
  failPull.mockReset();
  await advanceTime(60_000);

  expect(server.getRows('clients')).toMatchObject([{ name: 'Accepted' }]);
});

test('a write that is sent again after a restore does not overwrite a later one', async () => {
  const server = createAccountServer();
  const client = buildClient();
  server.putRow('clients', client);
  const restoreBackup = server.createBackup();
  const phone = await startPhone(server.network);
  const failPull = jest.fn().mockReturnValue({ status: 503 });
  server.setRoute('GET /sync', failPull);
  phone.outbox.update('clients', client.id, { notes: 'first' });
  await advanceTime();

  restoreBackup();
  phone.outbox.update('clients', client.id, { notes: 'second' });
  await advanceTime();
  failPull.mockReset();
  await advanceTime(60_000);

  expect(server.getRows('clients')).toMatchObject([{ notes: 'second' }]);
});
