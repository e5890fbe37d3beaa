import type { Technician } from '../support/fixtures';
import { fetchRows } from '../support/rows';
import { apiUrl } from '../support/urls';
import { expect, test } from './support/fixtures';
import { caller } from './support/sippScenarios';

const LONGEST_TEXT = 'Ξεσκεπάζω την ψυχοφθόρα βδελυγμία: ΐ ΰ Ώ + & 100% €. '.repeat(12).slice(0, 611) + 'ω';

async function sendSms(technician: Technician, to: string, body: string): Promise<{ id: string; clientId: string }> {
  const client = await (await technician.api.post('/clients', { data: { name: 'Μαρία', phones: [to] } })).json();
  const response = await technician.api.post('/messages', { data: { clientId: client.id, body } });
  await expect(response).toBeOK();
  return response.json();
}

async function expectMessages(technician: Technician, expectedMessages: Record<string, unknown>[]): Promise<void> {
  await expect.poll(() => fetchRows(technician, 'messages'), { timeout: 40_000 }).toMatchObject(expectedMessages);
}

test('612 Greek characters reach the carrier intact', async ({ technician, clientNumber, smsCarrier }) => {
  await sendSms(technician, clientNumber, LONGEST_TEXT);

  await expect.poll(() => smsCarrier.getSegments(clientNumber)).toHaveLength(10);
  const segments = smsCarrier.getSegments(clientNumber);
  expect(LONGEST_TEXT).toHaveLength(612);
  expect(segments.map(({ text }) => text).join('')).toBe(LONGEST_TEXT);
  expect(segments[0]!.from).toBe(technician.businessNumber);
});

test('612 Greek characters from a client arrive intact and get no reply', async ({
  technician,
  clientNumber,
  smsCarrier,
}) => {
  smsCarrier.sendText({ from: clientNumber, to: technician.businessNumber, text: LONGEST_TEXT });

  await expectMessages(technician, [{ direction: 'in', phone: clientNumber, body: LONGEST_TEXT }]);
  expect(smsCarrier.getSegments(clientNumber)).toEqual([]);
});

test('an emoji that the client’s phone cut in two arrives whole', async ({ technician, clientNumber, smsCarrier }) => {
  const text = `${'α'.repeat(66)}😀 Ευχαριστώ`;

  smsCarrier.sendText({ from: clientNumber, to: technician.businessNumber, text });

  await expectMessages(technician, [{ body: text }]);
});

test('no segment ends in half an emoji', async ({ technician, clientNumber, smsCarrier }) => {
  await sendSms(technician, clientNumber, `${'α'.repeat(66)}😀${'β'.repeat(62)}👨‍🔧 τέλος`);

  await expect
    .poll(() => smsCarrier.getSegments(clientNumber).map(({ text }) => text))
    .toEqual([`${'α'.repeat(66)} `, `😀${'β'.repeat(62)}   `, '👨‍🔧 τέλος']);
});

test('a delivery report reaches the thread', async ({ app, technician, clientNumber }) => {
  const { clientId } = await sendSms(technician, clientNumber, 'Έρχομαι.');

  await app.goto(`/thread/${clientId}`);

  await expect(app.getByText(/Παραδόθηκε/)).toBeVisible();
});

for (const [outcome, failureReason] of [
  ['UNDELIV', 'undeliverable'],
  ['REJECTED', 'refused'],
] as const) {
  test(`the carrier’s ${outcome} fails the message as ${failureReason}`, async ({
    technician,
    clientNumber,
    smsCarrier,
  }) => {
    smsCarrier.setOutcome(clientNumber, outcome);

    await sendSms(technician, clientNumber, LONGEST_TEXT);

    await expectMessages(technician, [{ status: 'failed', failureReason }]);
  });
}

test('a missed call’s automatic reply reaches the carrier', async ({
  clientNumber,
  callTechnician,
  carrier,
  smsCarrier,
}) => {
  callTechnician(caller.abandon());

  await carrier.expectScenarioToComplete();
  await expect
    .poll(() =>
      smsCarrier
        .getSegments(clientNumber)
        .map(({ text }) => text)
        .join(''),
    )
    .toBe('Υδραυλικά Νικολάου: Αν δεν μας βρήκατε, θα σας καλέσουμε εμείς το συντομότερο.');
});

test('an SMS received while Django is down arrives once it is back', async ({
  technician,
  clientNumber,
  smsCarrier,
  server,
}) => {
  await server.stop();
  smsCarrier.sendText({ from: clientNumber, to: technician.businessNumber, text: 'Είστε εκεί;' });

  await server.start();

  await expectMessages(technician, [{ direction: 'in', body: 'Είστε εκεί;' }]);
});

test('a forged callback is refused', async ({ technician, clientNumber, request }) => {
  const response = await request.post(`${apiUrl}/callbacks/sms/inbound`, {
    params: { id: crypto.randomUUID(), sender: clientNumber, recipient: technician.businessNumber },
    headers: { Authorization: `Basic ${btoa('kannel:wrong-secret')}`, 'Content-Type': 'text/plain; charset=UTF-8' },
    data: 'Πλαστό',
  });

  expect(response.status()).toBe(401);
  expect(await fetchRows(technician, 'messages')).toEqual([]);
});
