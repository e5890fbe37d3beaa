import { cpSync, rmSync } from 'node:fs';

import type { Technician } from '../support/fixtures';
import { getButton } from '../support/locators';
import { fetchRows } from '../support/rows';
import { installedNoticePath } from './support/asterisk';
import { NOTICE_PATH } from './support/audio';
import { expectCalls } from './support/calls';
import { expect, test, waitForUploader } from './support/fixtures';
import { caller } from './support/sippScenarios';

async function expectTaskAndReply(technician: Technician, clientNumber: string): Promise<void> {
  expect(await fetchRows(technician, 'tasks')).toMatchObject([{ kind: 'callback', done: false, missedCount: 1 }]);
  await expect
    .poll(() => fetchRows(technician, 'messages'))
    .toMatchObject([{ kind: 'automatic_reply', phone: clientNumber, status: expect.stringMatching(/sent|delivered/) }]);
}

test('an abandoned call is missed, with its push, task and reply', async ({
  app,
  technician,
  clientNumber,
  callTechnician,
  carrier,
  providers,
}) => {
  callTechnician(caller.abandon());

  await carrier.expectScenarioToComplete();
  await expectCalls(technician, [{ status: 'missed', endReason: 'cancelled', fromNumber: clientNumber }]);
  await waitForUploader();
  await expectTaskAndReply(technician, clientNumber);
  await expect.poll(() => providers.getPushes(technician.pushToken)).toMatchObject([{ title: 'Αναπάντητη κλήση' }]);
  await expect(app.getByRole('button', { name: /Αναπάντητη κλήση/ })).toBeVisible();
  await expect(getButton(app, 'Απάντηση')).toBeHidden();
});

test('a declined call is missed, and the caller hears busy', async ({ app, technician, callTechnician, carrier }) => {
  callTechnician(caller.ringUntilRefused(486));

  await getButton(app, 'Απόρριψη').click();

  await carrier.expectScenarioToComplete();
  await expectCalls(technician, [{ status: 'missed', endReason: 'declined' }]);
});

test('a call that nobody answers stops ringing after 30 seconds', async ({
  app,
  technician,
  callTechnician,
  carrier,
}) => {
  callTechnician(caller.ringUntilRefused(480));
  await expect(getButton(app, 'Απάντηση')).toBeVisible();

  await carrier.expectScenarioToComplete();

  await expect(getButton(app, 'Απάντηση')).toBeHidden();
  await expectCalls(technician, [{ status: 'missed', endReason: 'no_answer' }]);
  const [call] = await fetchRows(technician, 'calls');
  expect(Date.parse(call.endedAt) - Date.parse(call.startedAt)).toBeGreaterThan(29_000);
});

test('a hang-up during the notice is a missed call without a recording', async ({
  app,
  technician,
  clientNumber,
  callTechnician,
  carrier,
}) => {
  callTechnician(caller.hangUpAfterAnswer(1000));

  await getButton(app, 'Απάντηση').click();

  await carrier.expectScenarioToComplete();
  await waitForUploader();
  await expectCalls(technician, [
    { status: 'missed', endReason: 'cancelled', hasRecording: false, summaryState: 'none' },
  ]);
  await expectTaskAndReply(technician, clientNumber);
});

test.describe('without the notice file', () => {
  test.beforeEach(() => rmSync(installedNoticePath));
  test.afterEach(() => cpSync(NOTICE_PATH, installedNoticePath));

  test('a call is refused, not recorded unannounced', async ({ app, technician, callTechnician, carrier }) => {
    callTechnician(caller.ringUntilRefused(503));

    await getButton(app, 'Απάντηση').click();

    await carrier.expectScenarioToComplete();
    await expectCalls(technician, [{ status: 'missed', endReason: 'failed' }]);
  });
});

for (const { name, from, headers } of [
  { name: 'an anonymous caller', from: 'anonymous', headers: '' },
  { name: 'a caller who asks for privacy', from: '+306940000101', headers: 'Privacy: id\n' },
]) {
  test(`${name} is logged as withheld, with no task or reply`, async ({ technician, callTechnician, carrier }) => {
    callTechnician(caller.abandon({ headers }), from);

    await carrier.expectScenarioToComplete();
    await expectCalls(technician, [{ status: 'missed', fromNumber: '', automaticReply: null }]);
    expect(await fetchRows(technician, 'tasks')).toEqual([]);
  });
}

test('a caller ID with dialplan and form syntax stays text', async ({ technician, callTechnician, carrier }) => {
  callTechnician(caller.abandon(), 'a),b&direction=out&x=%24%7BEPOCH%7D(');

  await carrier.expectScenarioToComplete();
  await expectCalls(technician, [{ direction: 'in', status: 'missed', fromNumber: '' }]);
});

test('a blocked caller hears busy and leaves no call', async ({
  technician,
  clientNumber,
  callTechnician,
  carrier,
}) => {
  await technician.api.post('/clients', { data: { name: 'Διαφημιστική', phones: [clientNumber], isBlocked: true } });

  callTechnician(caller.expectRefusal(486));

  await carrier.expectScenarioToComplete();
  await waitForUploader();
  await expectCalls(technician, []);
});

test('a call made while Django is down becomes a missed call with its task and reply', async ({
  technician,
  clientNumber,
  callTechnician,
  carrier,
  server,
}) => {
  await server.stop();
  callTechnician(caller.expectRefusal(503));
  await carrier.expectScenarioToComplete();

  await server.start();

  await expectCalls(technician, [{ status: 'missed', endReason: 'unavailable', fromNumber: clientNumber }]);
  await expectTaskAndReply(technician, clientNumber);
});
