import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import { ACCOUNT_ID } from '../../../dev/testing/factories/base';
import { buildClient } from '../../../dev/testing/factories/clients';
import { buildTask } from '../../../dev/testing/factories/tasks';
import { buildErrorReply } from '../../../dev/testing/inMemoryServer';
import { advanceTime, createAccountServer, restartPhone, startPhone } from '../../../dev/testing/testPhone';

const [OWN_PHONE, MERGED_PHONE, TYPED_PHONE] = ['+302100000101', '+306940000101', '+306940000102'];
const survivor = buildClient({ notes: 'Κουδούνι 3', messageDraft: 'Έρχομαι', phones: [OWN_PHONE] });
const absorbed = buildClient({ name: '', notes: 'Σκύλος', messageDraft: 'Καλημέρα', phones: [MERGED_PHONE] });
const merged = {
  ...survivor,
  notes: 'Κουδούνι 3\nΣκύλος',
  messageDraft: 'Έρχομαι\nΚαλημέρα',
  phones: [OWN_PHONE, MERGED_PHONE],
};

function mergeClients(server) {
  server.putRow('clients', merged);
  server.deleteRow('clients', absorbed.id, survivor.id);
}

/** Starts a phone that went offline before the merge. */
async function startOutdatedPhone() {
  const server = createAccountServer();
  for (const client of [survivor, absorbed]) server.putRow('clients', client);
  const phone = await startPhone(server.network);
  server.setOnline(false);
  mergeClients(server);
  return { server, phone };
}

/** Returns a server that commits the merge just before the first PATCH, and checks `pulledVersion` as the real one does. */
function createRacingServer() {
  const server = createAccountServer();
  for (const client of [survivor, absorbed]) server.putRow('clients', client);
  server.setRoute('PATCH /clients/:id', ({ query }) => {
    if (server.findRecord(absorbed.id).row) mergeClients(server);
    const isOutdated = Number(query.pulledVersion ?? Infinity) < server.findRecord(absorbed.id).version;
    return isOutdated ? buildErrorReply(409, 'client_merged') : undefined;
  });
  return server;
}

async function restoreConnection(server) {
  server.setOnline(true);
  await advanceTime(1000);
}

/** An entry for another row keeps the updates before and after it in separate entries. */
const separateEntries = (phone) => phone.outbox.create('tasks', buildTask());

test.each([
  ['notes', 'Κουδούνι 4\n\nΥπόγειο', 'Σκύλος\nΚουδούνι 4\n\nΥπόγειο'],
  ['messageDraft', 'Έρχομαι στις 5', 'Καλημέρα\nΈρχομαι στις 5'],
  ['messageDraft', '', 'Καλημέρα'],
  ['phones', [TYPED_PHONE], [TYPED_PHONE, MERGED_PHONE]],
])('setting %s of the surviving client to %j keeps what the merge added', async (field, value, expected) => {
  const { server, phone } = await startOutdatedPhone();
  phone.outbox.update('clients', survivor.id, { [field]: value });

  await restoreConnection(server);

  expect(server.getRows('clients')).toEqual([{ ...merged, [field]: expected }]);
});

test.each([
  ['one entry', () => {}],
  ['two entries', separateEntries],
])('a text that a later edit replaced does not return, in %s', async (_name, runBetweenEdits) => {
  const { server, phone } = await startOutdatedPhone();
  phone.outbox.update('clients', survivor.id, { notes: 'Κουδούνι 4' });
  runBetweenEdits(phone);
  phone.outbox.update('clients', survivor.id, { notes: 'Κουδούνι 5' });

  await restoreConnection(server);

  expect(server.getRows('clients')).toMatchObject([{ notes: 'Σκύλος\nΚουδούνι 5' }]);
});

test('edits of both clients are kept', async () => {
  const { server, phone } = await startOutdatedPhone();
  phone.outbox.update('clients', survivor.id, { notes: 'Κουδούνι 4' });
  phone.outbox.update('clients', absorbed.id, { notes: 'Δύο σκύλοι' });

  await restoreConnection(server);

  expect(server.getRows('clients')).toMatchObject([{ notes: 'Κουδούνι 4\nΔύο σκύλοι' }]);
});

test('an edit keeps what the merge added after a restart', async () => {
  const { server, phone } = await startOutdatedPhone();
  phone.outbox.update('clients', survivor.id, { notes: 'Κουδούνι 4' });
  await restartPhone(phone, server.network);

  await restoreConnection(server);

  expect(server.getRows('clients')).toMatchObject([{ notes: 'Σκύλος\nΚουδούνι 4' }]);
});

test('an edit keeps what the merge added when the surviving client arrives on a later page', async () => {
  const { server, phone } = await startOutdatedPhone();
  phone.outbox.update('clients', survivor.id, { notes: 'Κουδούνι 4' });
  for (let index = 0; index < 1000; index++) server.putRow('tasks', buildTask());
  server.putRow('clients', { ...merged, address: 'Αιόλου 12' });

  await restoreConnection(server);

  expect(server.getRows('clients')).toMatchObject([{ notes: 'Σκύλος\nΚουδούνι 4' }]);
});

test('an edit keeps what a merge by an earlier queued write added', async () => {
  const server = createAccountServer();
  for (const client of [survivor, absorbed]) server.putRow('clients', client);
  server.setRoute('PATCH /clients/:id', ({ body }) => void (body.phones && mergeClients(server)));
  const phone = await startPhone(server.network);
  phone.outbox.update('clients', survivor.id, { phones: merged.phones });
  separateEntries(phone);
  phone.outbox.update('clients', survivor.id, { notes: 'Κουδούνι 4' });

  await advanceTime();

  expect(server.getRows('clients')).toMatchObject([{ notes: 'Σκύλος\nΚουδούνι 4' }]);
});

test.each([
  ['notes', 'Κουδούνι 4', 'Σκύλος\nΚουδούνι 4'],
  ['messageDraft', 'Έρχομαι στις 5', 'Καλημέρα\nΈρχομαι στις 5'],
  ['phones', [TYPED_PHONE], [TYPED_PHONE, MERGED_PHONE]],
])('an edit of %s keeps what a merge added between the pull and the write', async (field, value, expected) => {
  const server = createRacingServer();
  const phone = await startPhone(server.network);

  phone.outbox.update('clients', survivor.id, { [field]: value });
  await advanceTime();

  expect(server.getRows('clients')).toEqual([{ ...merged, [field]: expected }]);
});

test('an edit is rebased after a refusal although no event announces the merge', async () => {
  const server = createRacingServer();
  const phone = await startPhone(server.network);
  jest.spyOn(server, 'publishEvent').mockImplementation(() => {});

  phone.outbox.update('clients', survivor.id, { notes: 'Κουδούνι 4' });
  await advanceTime();

  expect(server.getRows('clients')).toMatchObject([{ notes: 'Σκύλος\nΚουδούνι 4' }]);
});

test('an edit of a field that a merge does not combine is sent once during a merge', async () => {
  const server = createRacingServer();
  const phone = await startPhone(server.network);

  phone.outbox.update('clients', survivor.id, { address: 'Αιόλου 12' });
  await advanceTime();

  expect(server.requests).toEqual([
    { method: 'PATCH', path: `/clients/${survivor.id}`, body: { address: 'Αιόλου 12' } },
  ]);
});

test('an edit that was made after the merge was pulled can remove what the merge added', async () => {
  const { server, phone } = await startOutdatedPhone();
  await restoreConnection(server);

  phone.outbox.update('clients', survivor.id, { notes: 'Κουδούνι 4' });
  await advanceTime();

  expect(server.getRows('clients')).toMatchObject([{ notes: 'Κουδούνι 4' }]);
});

test('an entry that 0.1.0 stored without base values keeps every line of the surviving client', async () => {
  const server = createAccountServer();
  mergeClients(server);
  const storage = createMemoryStorage();
  const write = { operation: 'update', collection: 'clients', rowId: survivor.id, fields: { notes: 'Κουδούνι 4' } };
  const entry = { ...write, id: crypto.randomUUID(), sequence: 1, status: 'queued' };
  await storage.multiSet([[`outbox/1/${ACCOUNT_ID}/entries/1`, JSON.stringify(entry)]]);

  await startPhone(server.network, storage);

  expect(server.getRows('clients')).toMatchObject([{ notes: 'Κουδούνι 3\nΣκύλος\nΚουδούνι 4' }]);
});
