import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import { buildClient } from '../../../dev/testing/factories/clients';
import { buildMessage } from '../../../dev/testing/factories/messaging';
import { buildTask } from '../../../dev/testing/factories/tasks';
import { advanceTime, createAccountServer, restartPhone, startPhone } from '../../../dev/testing/testPhone';
import { selectPhotoUploads, uploadsAdded } from '../photoUploadsSlice';
import { selectSessionStage } from '../sessionStage';

const LONG_TEXT = 'Στάζει ο θερμοσίφωνας από χθες και πέφτει η ασφάλεια. ';

function createLargeAccount() {
  const server = createAccountServer();
  const clients = Array.from({ length: 2000 }, () => buildClient({ notes: LONG_TEXT }));
  for (const client of clients) server.putRow('clients', client);
  for (let index = 0; index < 20_000; index++) {
    server.putRow('messages', buildMessage({ clientId: clients[index % clients.length].id, body: LONG_TEXT }));
  }
  return { server, clients };
}

test('2,000 clients, 20,000 items and the outbox survive a restart offline in small values', async () => {
  const { server } = createLargeAccount();
  const phone = await startPhone(server.network);
  server.setOnline(false);
  phone.outbox.create('tasks', buildTask({ title: 'Queued' }));

  const restarted = await restartPhone(phone, server.network);

  expect(restarted.getRows('clients')).toHaveLength(2000);
  expect(restarted.getRows('messages')).toHaveLength(20_000);
  expect(restarted.getRows('tasks')).toMatchObject([{ title: 'Queued' }]);
  expect(Math.max(...[...phone.storage.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    200_000,
  );
});

test('one new message in a large account writes under 100 KB', async () => {
  const { server, clients } = createLargeAccount();
  const phone = await startPhone(server.network);
  const multiSet = jest.spyOn(phone.storage, 'multiSet');

  server.putRow('messages', buildMessage({ clientId: clients[0].id, body: 'New message' }));
  server.putRow('clients', { ...clients[0], previewText: 'New message' });
  await advanceTime();

  const writtenText = multiSet.mock.calls.flat(3).join('');
  expect(writtenText).toContain('New message');
  expect(Buffer.byteLength(writtenText)).toBeLessThan(100_000);
});

test('a first sync of many pages writes each bucket once', async () => {
  const storage = createMemoryStorage();
  const multiSet = jest.spyOn(storage, 'multiSet');

  await startPhone(createLargeAccount().server.network, storage);

  const bucketKeys = multiSet.mock.calls
    .flat(2)
    .map(([key]) => key)
    .filter((key) => key.includes('/rows/'));
  expect(bucketKeys).toEqual([...storage.values.keys()].filter((key) => key.includes('/rows/')));
});

test('the pages before an interruption are stored', async () => {
  const { server } = createLargeAccount();
  server.setRoute('GET /sync', ({ query }) => (query.cursor ? { status: 503 } : undefined));
  const phone = await startPhone(server.network);
  server.setOnline(false);

  const restarted = await startPhone(server.network, phone.storage);

  expect(restarted.getRows('clients')).toHaveLength(999);
});

test('screens open with the clients before the other collections are read', async () => {
  const server = createAccountServer();
  server.putRow('clients', buildClient());
  server.putRow('tasks', buildTask());
  const { storage } = await startPhone(server.network);
  const multiGet = (keys) => (keys[0].includes('/tasks/') ? new Promise(() => {}) : storage.multiGet(keys));

  const phone = await startPhone(server.network, { ...storage, multiGet });

  expect(selectSessionStage(phone.getState())).toBe('ready');
  expect(phone.getRows('clients')).toHaveLength(1);
});

test('a start reads the most recent client before most of the others', async () => {
  const { server, clients } = createLargeAccount();
  server.putRow('clients', { ...clients[1000], lastActivityAt: '2027-01-11T07:00:00Z' });
  const { storage } = await startPhone(server.network);
  const multiGet = (keys) => (keys.length > 100 ? new Promise(() => {}) : storage.multiGet(keys));

  const phone = await startPhone(server.network, { ...storage, multiGet });

  expect(selectSessionStage(phone.getState())).toBe('ready');
  expect(phone.getRows('clients').map((client) => client.id)).toContain(clients[1000].id);
  expect(phone.getRows('clients').length).toBeLessThan(300);
});

test('a cache without the list of recent clients opens whole', async () => {
  const { server } = createLargeAccount();
  const { storage } = await startPhone(server.network);
  storage.values.delete([...storage.values.keys()].find((key) => key.endsWith('/recentClients')));
  server.setOnline(false);

  const phone = await startPhone(server.network, storage);

  expect(phone.getRows('clients')).toHaveLength(2000);
});

test('a deleted client leaves nothing in storage', async () => {
  const server = createAccountServer();
  const client = buildClient({ name: 'Σωτήρης' });
  server.putRow('clients', client);
  server.putRow('tasks', buildTask({ clientId: client.id }));
  const phone = await startPhone(server.network);

  phone.outbox.remove('clients', client.id);
  await advanceTime();

  expect([...phone.storage.values.values()].join()).not.toContain(client.id);
});

test('an unreadable cache is pulled again and the outbox stays', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const server = createAccountServer();
  server.putRow('clients', buildClient());
  const storage = createMemoryStorage();
  const phone = await startPhone(server.network, storage);
  server.setOnline(false);
  phone.outbox.create('tasks', buildTask({ title: 'Queued' }));
  await phone.getSyncEngine().stop();
  storage.values.set(
    [...storage.values.keys()].find((key) => key.includes('/clients/')),
    '{"truncated',
  );

  server.setOnline(true);
  const restarted = await startPhone(server.network, storage);

  expect(restarted.getRows('clients')).toHaveLength(1);
  expect(server.getRows('tasks')).toMatchObject([{ title: 'Queued' }]);
  warn.mockRestore();
});

test('an unreadable outbox entry blocks neither the start nor the other entries', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const server = createAccountServer();
  const phone = await startPhone(server.network);
  server.setOnline(false);
  for (const title of ['Damaged', 'Intact']) phone.outbox.create('tasks', buildTask({ title }));
  await phone.getSyncEngine().stop();
  const [damagedKey] = [...phone.storage.values].find(([, value]) => value.includes('Damaged'));
  phone.storage.values.set(damagedKey, '{"truncated');

  const restarted = await startPhone(server.network, phone.storage);

  expect(restarted.getRows('tasks')).toMatchObject([{ title: 'Intact' }]);
  warn.mockRestore();
});

test('a photo that was queued while the storage was full is stored by the retry', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const server = createAccountServer();
  const phone = await startPhone(server.network);
  jest.spyOn(phone.storage, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));
  const upload = { id: 'photo', noteId: 'note', fileKey: 'boiler.jpg', hasFailed: false };

  phone.store.dispatch(uploadsAdded([upload]));
  await advanceTime(1000);

  const restarted = await startPhone(server.network, phone.storage);
  expect(selectPhotoUploads(restarted.getState())).toEqual([upload]);
  warn.mockRestore();
});

test('a failed storage write is reported and retried', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const server = createAccountServer();
  const phone = await startPhone(server.network);
  server.setOnline(false);
  const multiSet = jest.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));
  phone.outbox.create('tasks', buildTask({ title: 'Queued' }));
  await advanceTime();
  expect(phone.getState().session.hasStorageFailed).toBe(true);

  multiSet.mockRestore();
  await advanceTime(30_000);

  expect(phone.getState().session.hasStorageFailed).toBe(false);
  expect([...phone.storage.values.values()].join()).toContain('Queued');
  warn.mockRestore();
});
