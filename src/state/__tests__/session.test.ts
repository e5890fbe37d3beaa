import { buildClient } from '../../../dev/testing/factories/clients';
import { buildErrorReply } from '../../../dev/testing/inMemoryServer';
import { advanceTime, createAccountServer, startPhone, TEST_CREDENTIALS } from '../../../dev/testing/testPhone';
import { selectSessionStage } from '../sessionStage';

/** Syncs the client «Cached», then queues the client «Queued», whose request gets a 401 with `code`. */
async function receiveUnauthorized(code) {
  const server = createAccountServer();
  server.putRow('clients', buildClient({ name: 'Cached' }));
  const phone = await startPhone(server.network);
  server.setRoute('POST /clients', jest.fn().mockReturnValueOnce(buildErrorReply(401, code)));
  phone.outbox.create('clients', buildClient({ name: 'Queued' }));
  await advanceTime(60_000);
  return { server, phone, getStoredText: () => [...phone.storage.values.values()].join() };
}

test('a 401 pauses the outbox until the account signs in again', async () => {
  const { server, phone } = await receiveUnauthorized('token_expired');
  expect(selectSessionStage(phone.getState())).toBe('signedOut');
  expect(server.requests).toHaveLength(1);

  await phone.signIn({ ...TEST_CREDENTIALS, token: 'new-token' });
  await advanceTime();

  expect(server.getRows('clients')).toMatchObject([{ name: 'Cached' }, { name: 'Queued' }]);
});

test('an expired token keeps the cache', async () => {
  const { getStoredText } = await receiveUnauthorized('token_expired');

  expect(getStoredText()).toContain('Cached');
});

test('a revoked token clears the cache and keeps the outbox', async () => {
  const { getStoredText } = await receiveUnauthorized('token_revoked');

  expect(getStoredText()).not.toContain('Cached');
  expect(getStoredText()).toContain('Queued');
});

test('another account neither sees nor sends what the previous one left', async () => {
  const { server, phone, getStoredText } = await receiveUnauthorized('token_expired');
  server.setRoute('GET /sync', () => ({ status: 503 }));

  await phone.signIn({ token: 'other-token', accountId: crypto.randomUUID() });
  await advanceTime(60_000);

  expect(phone.getRows('clients')).toEqual([]);
  expect(server.requests).toHaveLength(1);
  expect(getStoredText()).not.toContain('Cached');
});

test('signing out offline leaves nothing on the phone', async () => {
  const server = createAccountServer();
  server.putRow('clients', buildClient());
  const phone = await startPhone(server.network);
  const cleanup = jest.fn();
  phone.onSignOut(cleanup);
  server.setOnline(false);
  phone.outbox.create('clients', buildClient());

  await phone.signOut();
  await advanceTime(60_000);

  expect(await phone.storage.getAllKeys()).toEqual([]);
  expect(await phone.tokenStore.load()).toBeNull();
  expect(phone.getRows('clients')).toEqual([]);
  expect(cleanup).toHaveBeenCalledTimes(1);
});

test('signing out revokes the token', async () => {
  const server = createAccountServer();
  const fetch = jest.fn(server.network.fetch);
  const phone = await startPhone({ ...server.network, fetch });

  await phone.signOut();

  const [request] = fetch.mock.lastCall;
  expect(request.url).toBe('http://server.test/auth/sign-out');
  expect(request.headers.get('Authorization')).toBe('Bearer test-token');
});

test('a failing cleanup does not stop the sign-out', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await startPhone(createAccountServer().network);
  phone.onSignOut(() => Promise.reject(new Error('The directory is locked.')));

  await phone.signOut();

  expect(await phone.storage.getAllKeys()).toEqual([]);
  expect(selectSessionStage(phone.getState())).toBe('signedOut');
  warn.mockRestore();
});

test('a revoked token also removes the data that is cached outside the storage', async () => {
  const server = createAccountServer();
  const phone = await startPhone(server.network);
  const cleanup = jest.fn();
  phone.onSignOut(cleanup);
  server.setRoute('GET /sync', () => buildErrorReply(401, 'token_revoked'));

  await phone.getSyncEngine().pull();
  await advanceTime();

  expect(cleanup).toHaveBeenCalledTimes(1);
});

test('a 401 while the storage is full ends the session only once the outbox is stored', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const server = createAccountServer();
  const phone = await startPhone(server.network);
  server.setOnline(false);
  const multiSet = jest.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));
  phone.outbox.create('clients', buildClient({ name: 'Queued' }));
  await advanceTime();
  server.setRoute('POST /clients', () => buildErrorReply(401, 'token_expired'));
  server.setOnline(true);
  await advanceTime(5000);

  multiSet.mockRestore();
  await advanceTime(120_000);

  expect(selectSessionStage(phone.getState())).toBe('signedOut');
  expect([...phone.storage.values.values()].join()).toContain('Queued');
  warn.mockRestore();
});

test('a failing storage does not stop the sign-out', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await startPhone(createAccountServer().network);
  jest.spyOn(phone.storage, 'multiRemove').mockRejectedValue(new Error('disk I/O error'));

  await phone.signOut();

  expect(await phone.tokenStore.load()).toBeNull();
  expect(selectSessionStage(phone.getState())).toBe('signedOut');
  warn.mockRestore();
});
