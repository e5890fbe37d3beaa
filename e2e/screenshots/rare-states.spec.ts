import { createMobileNumber } from '../support/numbers';
import { apiUrl } from '../support/urls';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';

test.use({ accountKind: 'new' });
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'wait' }));

/** Overrides fields of every synced row of `collection`, for a state that the server holds only briefly or rarely. */
async function overrideRows(phone: Phone, collection: string, fields: object): Promise<void> {
  await phone.page.route(`${apiUrl}/sync*`, async (route) => {
    const response = await route.fetch();
    const page = await response.json();
    const rows = page[collection].map((row: object) => ({ ...row, ...fields }));
    await route.fulfill({ response, json: { ...page, [collection]: rows } });
  });
}

for (const summaryState of ['pending', 'failed']) {
  test(`${summaryState} summary`, async ({ phone, devConsole, findRow }) => {
    const to = (await findRow('accounts')).businessNumber;
    await devConsole.post('/dev/calls', { from: createMobileNumber(), to, status: 'answered' });
    await overrideRows(phone, 'calls', { summaryState, summary: '', nextSteps: [] });
    await phone.open(`/thread/${(await findRow('clients')).id}`);
    await phone.capture(`thread-summary-${summaryState}`, `thread:summary.${summaryState}`);
  });
}

test('failed message and a number in a message', async ({ phone, api, devConsole, findRow }) => {
  const from = createMobileNumber();
  const to = (await findRow('accounts')).businessNumber;
  await devConsole.post('/dev/sms', { from, to, body: 'Πάρτε τον άντρα μου στο 694 000 0102.' });
  await devConsole.post('/dev/switches', { name: 'sms-timeout', scope: from, on: true });
  const clientId = (await findRow('clients')).id;
  await api.post('/messages', { data: { clientId, channel: 'sms', body: 'Θα τον πάρω σε λίγο.' } });
  await phone.open(`/thread/${clientId}`);
  await phone.capture('thread-failed-message', 'messaging:bubble.resend');
  await phone.tap('messaging:bubble.resend');
  await phone.capture('message-resend-dialog', 'messaging:bubble.resendUnknownTitle');
  await phone.tap('common:cancel');
  await phone.tap('694 000 0102', 'link');
  await phone.capture('message-number-sheet', 'messaging:bubble.addClient');
});

test('pending business number', async ({ phone }) => {
  await overrideRows(phone, 'accounts', { businessNumber: null });
  await phone.open('/');
  await phone.capture('inbox-number-pending', 'inbox:numberPending');
  await phone.open('/settings/number');
  await phone.capture('settings-number-pending', 'settings:number.pendingTitle');
});

test('expired subscription', async ({ phone }) => {
  const json = { switches: [{ name: 'billing-expired' }] };
  await phone.page.route('**/dev/switches', (route) => route.fulfill({ json }));
  await phone.open('/more');
  await phone.capture('more-subscription-expired', 'subscription:renewalNotice');
  await phone.open('/subscription');
  await phone.capture('subscription-expired', 'subscription:expiredOn');
});

test('signing out another phone', async ({ phone, devConsole, findRow }) => {
  const { email } = await findRow('accounts');
  await devConsole.post('/auth/code', { email });
  await devConsole.post('/auth/verify', { email, code: await devConsole.getSignInCode(email), deviceName: 'Pixel 8' });
  await phone.open('/settings/devices');
  await phone.page.getByRole('button', { name: /Pixel 8/ }).click();
  await phone.capture('settings-device-sign-out-dialog', 'settings:devices.confirmMessage');
});

test('deleting a cancelled appointment', async ({ phone, api, findRow }) => {
  await api.post('/clients', { data: { name: 'Νίκος Αλεξίου' } });
  const clientId = (await findRow('clients')).id;
  await api.post('/appointments', { data: { clientId, startAt: new Date(), durationMin: 60, status: 'cancelled' } });
  await phone.open(`/appointment/${(await findRow('appointments')).id}`);
  await phone.capture('appointment-cancelled');
  await phone.tap('common:delete');
  await phone.capture('appointment-delete-dialog', 'calendar:details.deleteTitle');
});
