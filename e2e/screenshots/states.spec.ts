import { randomUUID } from 'node:crypto';

import { createMobileNumber } from '../support/numbers';
import { apiUrl } from '../support/urls';
import { test } from './support/fixtures';

const LONG_NAME = 'Διαχείριση Πολυκατοικίας Λεωφόρου Βασιλέως Κωνσταντίνου 148–152';
const LONG_TEXT = 'Έλεγχος και αντικατάσταση της κεντρικής σωλήνωσης θέρμανσης από το υπόγειο ως τον έκτο όροφο.';

test.use({ accountKind: 'new' });

test('empty screens', async ({ phone }) => {
  await phone.open('/');
  for (const tab of ['inbox', 'clients', 'calendar', 'tasks']) {
    await phone.tap(`common:tabs.${tab}`, 'tab');
    await phone.capture(`empty-${tab}`);
  }
  for (const route of ['quotes', 'scheduled-messages', 'dialer', 'settings/blocked', 'task/new']) {
    await phone.open(`/${route}`);
    await phone.capture(`empty-${route.replace('/', '-')}`);
  }
  await phone.open('/weekly-summary');
  await phone.capture('empty-weekly-summary', 'reports:empty.title');
});

test('missing rows', async ({ phone }) => {
  for (const route of ['thread', 'client', 'appointment', 'quote', 'unknown']) {
    await phone.open(`/${route}/${randomUUID()}`);
    await phone.capture(`missing-${route}`);
  }
});

test('first sync', async ({ phone }) => {
  await phone.page.route(`${apiUrl}/sync*`, () => undefined);
  await phone.page.goto('/');
  await phone.capture('first-sync', 'sync:firstSync.title');
  await phone.page.route(`${apiUrl}/sync*`, (route) => route.abort());
  await phone.page.reload();
  await phone.capture('first-sync-failed', 'sync:firstSync.failedTitle');
});

test('loading, failed and crashed screens', async ({ phone }) => {
  const reportUrl = `${apiUrl}/reports/weekly*`;
  await phone.page.route(reportUrl, () => undefined);
  await phone.open('/weekly-summary');
  await phone.capture('weekly-summary-loading');
  await phone.page.route(reportUrl, (route) => route.abort());
  await phone.open('/weekly-summary');
  await phone.capture('weekly-summary-failed', 'common:retry');
  await phone.page.route(reportUrl, (route) => route.fulfill({ json: {} }));
  await phone.tap('common:retry');
  await phone.capture('crash', 'sync:crash.message');
});

test('offline changes', async ({ phone, api }) => {
  const client = await (await api.post('/clients', { data: { name: 'Μαρία Παπαδάκη' } })).json();
  await phone.open(`/appointment/new?clientId=${client.id}`);
  await phone.goOffline();
  await phone.fill('calendar:editor.note', 'Αλλαγή βρύσης');
  await phone.tap('common:save');
  await phone.capture('inbox-offline');
  await api.delete(`/clients/${client.id}`);
  await phone.page.context().setOffline(false);
  await phone.tap('sync:banner.review');
  await phone.capture('not-saved');
  await phone.tap('common:discard');
  await phone.capture('not-saved-discard-dialog');
});

test('denied permissions', async ({ phone }) => {
  await phone.open('/more');
  await phone.page.evaluate(`permissions.statuses = { microphone: 'denied', notifications: 'denied' }`);
  await phone.page.evaluate(`contacts.access = 'refusedAtPrompt'`);
  await phone.tap('settings:title');
  await phone.capture('denied-settings', 'settings:permissions.microphone');
  await phone.tap('common:back');
  await phone.tap('common:tabs.clients', 'tab');
  await phone.tap('clients:add.title');
  await phone.tap('clients:add.import');
  await phone.capture('denied-contacts', 'clients:import.denied');
  await phone.tap('common:back');
  await phone.tap('common:tabs.inbox', 'tab');
  await phone.tap('inbox:openDialer');
  for (const digit of '6940000101') await phone.page.getByRole('button', { name: digit, exact: true }).click();
  await phone.tap('calls:dialer.call');
  await phone.capture('denied-microphone', 'calls:failures.microphoneDenied.help');
});

test('contact import report', async ({ phone }) => {
  await phone.open('/client/import');
  await phone.tap('clients:import.selectAll');
  await phone.tap('clients:import.submit');
  await phone.capture('contact-import-report', 'clients:import.skipped');
});

test('failed summary and message', async ({ phone, devConsole, findRow }) => {
  const call = { from: createMobileNumber(), to: (await findRow('accounts')).businessNumber, status: 'answered' };
  await devConsole.post('/dev/switches', { name: 'language-model-fails', scope: call.to, on: true });
  await devConsole.post('/dev/switches', { name: 'sms-undeliverable', scope: call.from, on: true });
  await devConsole.post('/dev/calls', call);
  await phone.open(`/thread/${(await findRow('clients')).id}`);
  await phone.fill('messaging:composer.message', 'Έρχομαι σε μισή ώρα.');
  await phone.tap('common:send');
  await phone.waitForText('thread:summary.failed');
  await phone.capture('thread-failures', 'messaging:errors.undeliverable');
});

test('long content', async ({ phone, api }) => {
  const createRow = async (path: string, data: object) => (await api.post(path, { data })).json();
  const client = await createRow('/clients', { name: LONG_NAME, phones: [createMobileNumber()], address: LONG_NAME });
  const clientId = client.id;
  await phone.open(`/thread/${clientId}`);
  await phone.capture('empty-thread');
  for (const editor of ['quote', 'note', 'scheduled-message']) {
    await phone.open(`/${editor}/new?clientId=${clientId}`);
    await phone.capture(`empty-${editor}-new`);
  }
  await phone.open(`/thread/${clientId}`);

  const line = { description: LONG_TEXT, quantityMilli: 125_500, unitPriceCents: 98_765, vatRateBps: 2400 };
  const quote = await createRow('/quotes', { clientId, lines: [line, { ...line, vatRateBps: 1300 }] });
  const visit = { clientId, startAt: new Date(Date.now() + 600_000), durationMin: 30, address: LONG_NAME };
  const appointment = await createRow('/appointments', { ...visit, note: LONG_TEXT });
  await createRow('/tasks', { clientId, title: LONG_TEXT });
  await phone.fill('messaging:composer.message', LONG_TEXT.repeat(7));
  await phone.capture('long-thread', quote.number);
  const routes = {
    inbox: '/',
    tasks: '/tasks',
    calendar: '/calendar',
    appointment: `/appointment/${appointment.id}`,
    quote: `/quote/${quote.id}`,
    quotes: '/quotes',
  };
  for (const [name, route] of Object.entries(routes)) {
    await phone.open(route);
    await phone.capture(`long-${name}`);
  }
});
