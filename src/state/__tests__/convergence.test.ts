import * as fc from 'fast-check';

import { buildClient } from '../../../dev/testing/factories/clients';
import { buildTask } from '../../../dev/testing/factories/tasks';
import { NO_FAULTS, startFaultyPhone } from '../../../dev/testing/faultyPhone';
import { buildErrorReply } from '../../../dev/testing/inMemoryServer';
import { advanceTime, createAccountServer, TEST_CREDENTIALS } from '../../../dev/testing/testPhone';
import { listTypedTexts } from '../../domain/typedTexts';

const MAX_BACKOFF_MS = 30_000;
const INVALID_EMAIL = 'invalid';

const sortById = (rows) => [...rows].sort((first, second) => first.id.localeCompare(second.id));

/** An edit that follows a merge is appended to the surviving client's text, so the typed text is the last line. */
const listLastLines = (fields) => listTypedTexts(fields).map((text) => text.split('\n').at(-1));

function updateClient({ phone, client, text }, field) {
  phone.app.outbox.update('clients', client.id, { [field]: text });
  return client.id;
}

/** Each action types the unique `text` and returns the ID of the row that holds it. */
const TYPING_ACTIONS = {
  createClient: ({ phone, text }) => phone.app.outbox.create('clients', buildClient({ name: text })),
  createInvalidClient: ({ phone, text }) =>
    phone.app.outbox.create('clients', buildClient({ name: text, email: INVALID_EMAIL })),
  createTask: ({ phone, client, text }) =>
    phone.app.outbox.create('tasks', buildTask({ clientId: client.id, title: text })),
  editNotes: (step) => updateClient(step, 'notes'),
  editDraft: (step) => updateClient(step, 'messageDraft'),
};

/** The banner asks the user to free space before closing the app. */
async function freeStorage(phone) {
  const wasFull = phone.faults.isStorageFull;
  phone.faults.isStorageFull = false;
  await advanceTime(wasFull ? MAX_BACKOFF_MS : 0);
}

async function refuseToken(phone, tokenErrorCode) {
  await advanceTime();
  Object.assign(phone.faults, { tokenErrorCode, isOffline: false });
  await phone.app.getSyncEngine().synchronize();
  await advanceTime();
  phone.faults.tokenErrorCode = null;
  if (!phone.app.getSyncEngine()) await phone.app.signIn(TEST_CREDENTIALS);
  await advanceTime();
}

const OTHER_ACTIONS = {
  deleteClient: ({ phone, client }) => phone.app.outbox.remove('clients', client.id),
  mergeClients({ server, choice }) {
    const [source, target] = server.getRows('clients').slice(choice % 2);
    if (target) server.deleteRow('clients', source.id, target.id);
  },
  toggleNetwork({ phone }) {
    phone.faults.isOffline = !phone.faults.isOffline;
  },
  loseReply({ phone }) {
    phone.faults.lostReplyCount += 1;
  },
  fillStorage({ phone }) {
    phone.faults.isStorageFull = true;
  },
  expireToken: ({ phone }) => refuseToken(phone, 'token_expired'),
  revokeToken: ({ phone }) => refuseToken(phone, 'token_revoked'),
  async restart({ phone }) {
    await freeStorage(phone);
    await phone.restart();
  },
  async crashDuringSync({ phone, choice }) {
    await freeStorage(phone);
    Object.assign(phone.faults, { writeCountBeforeCrash: choice, isOffline: false });
    await phone.app.getSyncEngine().synchronize();
    await phone.restart();
  },
};

const stepArbitrary = fc.record({
  action: fc.oneof(fc.constantFrom(...Object.keys(TYPING_ACTIONS)), fc.constantFrom(...Object.keys(OTHER_ACTIONS))),
  phoneIndex: fc.nat(1),
  choice: fc.nat(5),
  delayMs: fc.constantFrom(null, 0, 2000),
});

/** Returns a server with three clients, and the list that collects the text of every write that it applies. */
function createRecordingServer() {
  const server = createAccountServer();
  for (const name of ['A', 'B', 'C']) server.putRow('clients', buildClient({ name }));
  server.setRoute('POST /clients', ({ body }) =>
    body.email === INVALID_EMAIL ? buildErrorReply(400, 'invalid', 'email') : undefined,
  );
  const appliedTexts = [];
  const { fetch } = server.network;
  server.network.fetch = async (request, init) => {
    const bodyText = await request.clone().text();
    const response = await fetch(request, init);
    // A replayed idempotency key gets a 204.
    if (bodyText && [200, 201].includes(response.status)) appliedTexts.push(...listLastLines(JSON.parse(bodyText)));
    return response;
  };
  return { server, appliedTexts };
}

/** Runs `steps`, removes every fault, and returns the texts in the order in which they were typed. */
async function runSteps(server, phones, steps) {
  const typings = [];
  for (const [index, { action, phoneIndex, choice, delayMs }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const clients = [...phone.app.getRows('clients')].sort((first, second) => first.name.localeCompare(second.name));
    const client = clients[choice % clients.length] ?? buildClient();
    const step = { server, phone, choice, client, text: `typed ${index}` };
    if (action in OTHER_ACTIONS) await OTHER_ACTIONS[action](step);
    else typings.push({ field: `${phoneIndex}/${action}/${TYPING_ACTIONS[action](step)}`, text: step.text });
    if (delayMs !== null) await advanceTime(delayMs);
  }
  for (const phone of phones) Object.assign(phone.faults, NO_FAULTS);
  await advanceTime(2 * MAX_BACKOFF_MS);
  return typings;
}

async function checkScenario(steps) {
  const { server, appliedTexts } = createRecordingServer();
  const phones = [await startFaultyPhone(server), await startFaultyPhone(server)];

  const typings = await runSteps(server, phones, steps);

  // What the phones stored must be enough, so the checks read them after a restart with no network.
  for (const phone of phones) {
    phone.faults.isOffline = true;
    await phone.restart();
    await phone.app.getSyncEngine().stop();
  }
  const rejectedEntries = phones.flatMap(({ app }) => app.getRejectedEntries());
  const accountedTexts = [...appliedTexts, ...rejectedEntries.flatMap((entry) => listLastLines(entry.fields))];
  for (const field of new Set(typings.map((typing) => typing.field))) {
    const texts = typings.filter((typing) => typing.field === field).map((typing) => typing.text);
    // A phone's later text in a field may replace an earlier one before that leaves.
    expect(accountedTexts).toContain(texts.at(-1));
    expect(accountedTexts.filter((text) => texts.includes(text))).toEqual(
      texts.filter((text) => accountedTexts.includes(text)),
    );
  }
  for (const { app } of phones) {
    expect(sortById(app.getRows('clients'))).toEqual(sortById(server.getRows('clients')));
    expect(sortById(app.getRows('tasks'))).toEqual(sortById(server.getRows('tasks')));
    expect(app.getState().outbox.entries).toEqual(app.getRejectedEntries());
  }
}

test('two phones converge, and each typed text is applied once and in order, or is reported', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const scenarioArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

  await fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), { seed: 20270111, numRuns: 200 });

  warn.mockRestore();
});
