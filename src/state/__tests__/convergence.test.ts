import * as fc from 'fast-check';

import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import { buildClient } from '../../../dev/testing/factories/clients';
import { buildTask } from '../../../dev/testing/factories/tasks';
import { advanceTime, createAccountServer, startPhone } from '../../../dev/testing/testPhone';

const sortById = (rows) => [...rows].sort((left, right) => left.id.localeCompare(right.id));

/** A phone whose requests, replies and storage writes fail on demand. */
async function createFaultyPhone(server) {
  const values = new Map();
  const device = { isOnline: true, lostReplyCount: 0, shouldTearWrite: false, app: null, restart };

  async function fetch(request) {
    if (!device.isOnline) throw new TypeError('Network request failed');
    const response = await server.network.fetch(request);
    if (device.lostReplyCount === 0 || request.method === 'GET') return response;
    device.lostReplyCount -= 1;
    throw new TypeError('Network request failed');
  }

  /** After a torn write the process is dead, so none of its later writes reaches storage. */
  function openStorage() {
    const storage = createMemoryStorage(values);
    let isDead = false;
    return {
      ...storage,
      multiRemove: async (keys) => storage.multiRemove(isDead ? [] : keys),
      async multiSet(pairs) {
        if (isDead) return;
        isDead = device.shouldTearWrite && pairs[0][0].startsWith('cache/');
        await storage.multiSet(isDead ? pairs.slice(0, Math.floor(pairs.length / 2)) : pairs);
      },
    };
  }

  async function restart() {
    await device.app?.getSyncEngine().stop();
    device.shouldTearWrite = false;
    device.app = await startPhone({ ...server.network, fetch }, openStorage());
  }

  await restart();
  return device;
}

/** Each action gets a unique `text`, and returns the field into which it typed that text, if any. */
const ACTIONS = {
  createClient: ({ phone, text }) => `${phone.app.outbox.create('clients', buildClient({ name: text }))}.name`,
  createTask: ({ phone, client, text }) =>
    client && `${phone.app.outbox.create('tasks', buildTask({ clientId: client.id, title: text }))}.title`,
  editNotes: ({ phone, client, text }) =>
    client && (phone.app.outbox.update('clients', client.id, { notes: text }) ?? `${client.id}.notes`),
  editDraft: ({ phone, client, text }) =>
    client && (phone.app.outbox.update('clients', client.id, { messageDraft: text }) ?? `${client.id}.messageDraft`),
  deleteClient: ({ phone, client }) => client && phone.app.outbox.remove('clients', client.id),
  mergeClients({ server, rowIndex }) {
    const [source, target] = server.getRows('clients').slice(rowIndex % 2);
    if (target) server.deleteRow('clients', source.id, target.id);
  },
  toggleNetwork({ phone }) {
    phone.isOnline = !phone.isOnline;
  },
  loseReply({ phone }) {
    phone.lostReplyCount += 1;
  },
  restart: ({ phone }) => phone.restart(),
  async crashDuringPull({ phone }) {
    await advanceTime();
    Object.assign(phone, { shouldTearWrite: true, isOnline: true });
    await phone.app.getSyncEngine().synchronize();
    await phone.restart();
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  phoneIndex: fc.nat(1),
  rowIndex: fc.nat(5),
  delayMs: fc.constantFrom(null, 0, 2000),
});

/** Returns the list that collects the text of every write that the server applies. */
function recordAppliedTexts(server) {
  const texts = [];
  const putRow = server.putRow;
  let requestBody;
  for (const pattern of ['POST /:collection', 'PATCH /:collection/:id']) {
    server.setRoute(pattern, ({ body }) => void (requestBody = body));
  }
  server.putRow = (collection, row) => {
    texts.push(...Object.values(requestBody));
    putRow(collection, row);
  };
  return texts;
}

async function checkScenario(steps) {
  const server = createAccountServer();
  for (const name of ['A', 'B', 'C']) server.putRow('clients', buildClient({ name }));
  const appliedTexts = recordAppliedTexts(server);
  const phones = [await createFaultyPhone(server), await createFaultyPhone(server)];
  // A phone's later text in a field replaces its earlier one, so only the last must be accounted for.
  const lastTextsByField = new Map();

  for (const [index, { action, phoneIndex, rowIndex, delayMs }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const clients = [...phone.app.getRows('clients')].sort((left, right) => left.name.localeCompare(right.name));
    const text = `typed ${index}`;
    const field = await ACTIONS[action]({ server, phone, rowIndex, text, client: clients[rowIndex % clients.length] });
    if (field) lastTextsByField.set(`${phoneIndex}.${field}`, text);
    if (delayMs !== null) await advanceTime(delayMs);
  }
  for (const phone of phones) Object.assign(phone, { isOnline: true, lostReplyCount: 0 });
  await advanceTime(60_000);

  const rejectedEntries = phones.flatMap(({ app }) => app.getRejectedEntries());
  const reportedTexts = rejectedEntries.flatMap((entry) => Object.values(entry.fields));
  for (const text of lastTextsByField.values()) {
    expect([...appliedTexts, ...reportedTexts].filter((candidate) => candidate === text)).toEqual([text]);
  }
  for (const { app } of phones) {
    expect(sortById(app.getRows('clients'))).toEqual(sortById(server.getRows('clients')));
    expect(sortById(app.getRows('tasks'))).toEqual(sortById(server.getRows('tasks')));
    expect(app.getState().outbox.entries).toEqual(app.getRejectedEntries());
    await app.getSyncEngine().stop();
  }
}

test('two phones converge, and each typed text is applied once or reported', async () => {
  const scenarioArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), { seed: 20270111, numRuns: 200 });
});
