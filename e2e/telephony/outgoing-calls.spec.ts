import { getButton } from '../support/locators';
import { fetchRows } from '../support/rows';
import { detectNoticeParts } from './support/audio';
import { detectRecordedSpeakers, dialNumber, expectCalls, waitForTalkTime } from './support/calls';
import { expect, test } from './support/fixtures';
import { SUMMARY } from './support/providers';
import { callee, registerPhone } from './support/sippScenarios';

const PREMIUM_NUMBER = '+309011234567';

test('an outgoing call shows the business number, is announced, recorded and summarized', async ({
  app,
  technician,
  clientNumber,
  carrier,
}) => {
  carrier.listenForCall(callee.talkUntilHangUp());

  await dialNumber(app, clientNumber);
  await waitForTalkTime(app, 11);
  await getButton(app, 'Τερματισμός').click();

  await carrier.expectScenarioToComplete();
  expect(carrier.readMessages()).toContain(`INVITE sip:${clientNumber}@`);
  expect(carrier.readMessages()).toContain(`From: <sip:${technician.businessNumber}@`);
  expect(detectNoticeParts(carrier.getHeardAudio())).toEqual(['start', 'end']);
  expect(await detectRecordedSpeakers(app, technician)).toEqual([['client'], ['technician']]);
  await expect(app.getByText(SUMMARY).filter({ visible: true })).toBeVisible();
});

test('keypad tones reach the client', async ({ app, technician, clientNumber, carrier }) => {
  await technician.api.patch('/account', { data: { recordAnnouncement: false } });
  carrier.listenForCall(callee.talkUntilHangUp());
  await dialNumber(app, clientNumber);
  await waitForTalkTime(app, 0);

  await getButton(app, 'Πλήκτρα').click();
  await getButton(app, '5').click();
  await getButton(app, '#').click();

  await expect.poll(carrier.getHeardTones).toBe('5#');
  await getButton(app, 'Τερματισμός').click();
  await carrier.expectScenarioToComplete();
});

for (const { status, shouldRing, endReason, title } of [
  { status: '486 Busy Here', shouldRing: false, endReason: 'busy', title: 'Κατειλημμένο' },
  { status: '603 Decline', shouldRing: true, endReason: 'declined', title: 'Κατειλημμένο' },
  { status: '480 Temporarily Unavailable', shouldRing: true, endReason: 'no_answer', title: 'Δεν απάντησε' },
  { status: '503 Service Unavailable', shouldRing: false, endReason: 'failed', title: 'Η κλήση απέτυχε' },
]) {
  test(`${status} ends an outgoing call as ${endReason}`, async ({
    app,
    technician,
    clientNumber,
    devConsole,
    carrier,
  }) => {
    await devConsole.post('/dev/calls', { from: clientNumber, to: technician.businessNumber, status: 'missed' });
    carrier.listenForCall(callee.refuse(status, { shouldRing }));

    await dialNumber(app, clientNumber);

    await carrier.expectScenarioToComplete();
    await expect(app.getByText(title).filter({ visible: true })).toBeVisible();
    await expectCalls(technician, [{ direction: 'out', status: 'failed', endReason }, { status: 'missed' }]);
    expect(await fetchRows(technician, 'tasks')).toMatchObject([{ kind: 'callback', done: shouldRing }]);
  });
}

test('Asterisk refuses a destination that the server refused, even if the app dials it', async ({ app, carrier }) => {
  const sipMessages: string[] = [];
  app.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => sipMessages.push(String(payload))));
  await app.route('**/calls', async (route) => {
    const response = await route.fetch();
    expect(await response.json()).toMatchObject({ errors: [{ code: 'premium_number' }] });
    await route.fulfill({ response, status: 201, json: { clientId: null } });
  });
  carrier.listenForCall(callee.talkUntilHangUp());

  await dialNumber(app, PREMIUM_NUMBER);

  await expect.poll(() => sipMessages).toContainEqual(expect.stringMatching(/^SIP\/2.0 403 [^]*CSeq: \d+ INVITE/));
  expect(carrier.readMessages()).toBe('');
});

test('signing out revokes the SIP credential', async ({ technician, carrier }) => {
  const { username, password } = await (await technician.api.post('/sip-credentials')).json();
  carrier.startRegistration(registerPhone(username, password, 200), username);
  await carrier.expectScenarioToComplete();

  await technician.api.post('/auth/sign-out');

  carrier.startRegistration(registerPhone(username, password, 401), username);
  await carrier.expectScenarioToComplete();
});
