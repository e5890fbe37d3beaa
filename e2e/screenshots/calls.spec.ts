import { createMobileNumber } from '../support/numbers';
import { test } from './support/fixtures';

test('dialer', async ({ phone }) => {
  await phone.open('/dialer');
  await phone.capture('dialer');
  for (const digit of '6940') await phone.page.getByRole('button', { name: digit, exact: true }).click();
  await phone.capture('dialer-matches');
  await phone.goOffline();
  await phone.capture('dialer-offline');
});

test('choice of number', async ({ phone, findRow }) => {
  await phone.open(`/thread/${(await findRow('clients', { name: 'Ταβέρνα Ακρογιάλι' })).id}`);
  await phone.page.getByRole('button').nth(2).click();
  await phone.capture('call-number-sheet', 'calls:chooseNumber');
});

test.describe('new account', () => {
  test.use({ accountKind: 'new' });

  test('incoming call', async ({ phone, api, devConsole, findRow }) => {
    const call = { from: createMobileNumber(), to: (await findRow('accounts')).businessNumber };
    await api.post('/clients', { data: { name: 'Μαρία Παπαδάκη', phones: [call.from] } });
    await devConsole.post('/dev/calls', { ...call, status: 'answered' });
    await phone.open('/');
    await phone.waitForText('Στάζει ο θερμοσίφωνας');
    await devConsole.post('/dev/calls', { ...call, status: 'ringing' });
    await phone.capture('call-incoming', 'calls:controls.answer');
    await phone.tap('calls:controls.answer');
    await phone.capture('call-active', 'calls:status.recording');
    await phone.tap('calls:controls.keypad');
    await phone.capture('call-keypad');
    await phone.tap('calls:controls.minimize');
    await phone.capture('call-bar');
    await phone.tap('calls:controls.returnToCall');
    await phone.tap('calls:controls.hangUp');
  });

  test('outgoing call', async ({ phone, api, devConsole, findRow }) => {
    await api.post('/clients', { data: { name: 'Νίκος Αλεξίου', phones: ['6940000103'] } });
    await phone.open('/dialer');
    for (const digit of '6940000103') await phone.page.getByRole('button', { name: digit, exact: true }).click();
    await phone.tap('calls:dialer.call');
    await phone.capture('call-outgoing', 'calls:status.ringing');
    await devConsole.post(`/dev/calls/${(await findRow('calls')).id}/hang-up`, { endReason: 'busy' });
    await phone.capture('call-busy', 'calls:failures.busy.help');
  });
});
