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

test('unsent photos of a deleted note', async ({ phone, api, findRow }) => {
  const { page } = phone;
  await api.post('/clients', { data: { name: 'Νίκος Αλεξίου' } });
  await api.post('/notes', { data: { clientId: (await findRow('clients')).id, text: 'Άλλαξα την αντίσταση' } });
  const note = await findRow('notes');
  await phone.open(`/note/${note.id}`);
  await phone.goOffline();
  const fileChooser = page.waitForEvent('filechooser');
  await phone.tap('notes:library');
  await (await fileChooser).setFiles({ name: 'boiler.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await page.locator('img').waitFor();
  await phone.tap('common:save');
  await api.delete(`/notes/${note.id}`);
  await page.context().setOffline(false);
  await phone.tap('sync:banner.review');
  await phone.capture('not-saved-photos', 'sync:notSaved.photos.save');
  await phone.tap('common:discard');
  await phone.capture('not-saved-photos-discard-dialog', 'sync:notSaved.photos.discardTitle_one');
});

test('expired session under an unsaved form', async ({ phone }) => {
  await phone.open('/client/new');
  await phone.fill('clients:form.name', 'Νίκος Αλεξίου');
  await phone.goOffline();
  const json = { type: 'client_error', errors: [{ code: 'token_expired', detail: '', attr: null }] };
  await phone.page.route(`${apiUrl}/sync*`, (route) => route.fulfill({ status: 401, json }));
  await phone.page.context().setOffline(false);
  await phone.capture('session-expired', 'sync:banner.sessionExpired');
});
