import { randomUUID } from 'node:crypto';

import { test } from './support/fixtures';

test('sign-in and onboarding', async ({ signedOutPhone: phone, devConsole }) => {
  const email = `${randomUUID()}@example.com`;
  await phone.open('/sign-in');
  await phone.capture('sign-in');
  await phone.fill('auth:email.label', 'nikos@');
  await phone.tap('auth:email.submit');
  await phone.capture('sign-in-invalid', 'auth:email.invalid');
  await phone.fill('auth:email.label', email);
  await phone.tap('auth:email.submit');
  await phone.capture('sign-in-code', 'auth:code.title');
  const code = await devConsole.getSignInCode(email);
  await phone.fill('auth:code.label', code === '000000' ? '111111' : '000000');
  await phone.capture('sign-in-code-incorrect', 'auth:errors.code_incorrect');
  await phone.fill('auth:code.label', code);

  await phone.capture('onboarding-business', 'auth:onboarding.business.title');
  await phone.fill('settings:business.name', 'Υδραυλικά Νικολάου');
  await phone.tap('settings:trades.plumber', 'radio');
  for (const step of ['hours', 'reply', 'number', 'microphone']) {
    await phone.tap('auth:onboarding.continue');
    await phone.capture(`onboarding-${step}`, `auth:onboarding.${step}.help`);
  }
  await phone.tap('auth:onboarding.microphone.allow');
  await phone.capture('onboarding-notifications', 'auth:onboarding.notifications.help');
});

test('settings', async ({ phone }) => {
  await phone.open('/more');
  await phone.capture('more');
  await phone.tap('settings:title');
  await phone.capture('settings');
  await phone.scrollTo('bottom');
  await phone.capture('settings-bottom');
  for (const name of ['business', 'vat', 'reply', 'number', 'export']) {
    await phone.tap(`settings:${name}.title`);
    await phone.capture(`settings-${name}`);
    await phone.tap('common:back');
  }
  await phone.tap('settings:language');
  await phone.capture('settings-language-sheet');
  await phone.tap('common:close');
  await phone.tap('settings:announcement.title', 'switch');
  await phone.capture('settings-announcement-dialog', 'settings:announcement.confirmTitle');
  await phone.tap('common:cancel');
  await phone.tap('settings:signOut');
  await phone.capture('settings-sign-out-dialog', 'sync:signOut.title');
});

test('working hours and time off', async ({ phone }) => {
  await phone.open('/settings/hours');
  await phone.capture('settings-hours');
  await phone.page.getByRole('button', { name: /08:00/ }).first().click();
  await phone.tap('settings:hours.split', 'switch');
  await phone.capture('settings-hours-sheet');
  await phone.open('/settings/time-off');
  await phone.tap('settings:timeOff.toggle', 'switch');
  await phone.capture('settings-time-off');
  await phone.tap('common:back');
  await phone.capture('unsaved-changes-dialog', 'common:unsavedChanges.title');
});

test('devices and account deletion', async ({ phone }) => {
  await phone.open('/settings/devices');
  await phone.capture('settings-devices', 'settings:devices.current');
  await phone.open('/settings/delete-account');
  await phone.capture('settings-delete-account');
  await phone.tap('settings:deletion.title');
  await phone.capture('settings-delete-account-dialog', 'settings:deletion.confirmTitle');
});

test('subscription', async ({ phone }) => {
  await phone.open('/subscription');
  await phone.capture('subscription-trial', 'subscription:status.trial');
  const outcomes = { refused: 'subscription:refused', pending: 'subscription:pendingTitle' };
  for (const [outcome, label] of Object.entries(outcomes)) {
    const json = { switches: [{ name: `billing-${outcome}` }] };
    await phone.page.route('**/dev/switches', (route) => route.fulfill({ json }));
    await phone.tap('subscription:subscribe');
    await phone.capture(`subscription-${outcome}`, label);
  }
});

test('weekly summary', async ({ phone }) => {
  await phone.open('/weekly-summary');
  await phone.capture('weekly-summary', 'reports:acceptedValue');
  await phone.scrollTo('bottom');
  await phone.capture('weekly-summary-bottom');
});
