import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePermissions } from '../../../../dev/services/permissions';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton, selectRadio, setSwitch } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

function completeOnboarding({ body, server }) {
  const account = { ...server.getRows('accounts')[0], ...body, isOnboarded: true };
  server.putRow('accounts', account);
  return { status: 200, body: account };
}

function renderOnboarding({ account = {}, onboard = completeOnboarding } = {}) {
  return renderApp({
    url: '/onboarding',
    account: { isOnboarded: false, businessName: '', ...account },
    services: { permissions: createFakePermissions('undetermined') },
    routes: { 'POST /account/onboarding': onboard },
  });
}

async function continueTo(title) {
  await pressButton('Continue');
  await screen.findByRole('heading', { name: title });
}

async function submitDefaults() {
  await fillField('Business name', 'Ψυκτικά Αλεξίου');
  await continueTo('Your hours');
  await continueTo('Automatic reply');
  await pressButton('Continue');
}

async function expireToken({ runtime, server }) {
  server.setRoute('GET /sync', () => buildErrorReply(401, 'token_expired'));
  await act(() => runtime.getSyncEngine().pull());
}

test('saves what the three steps collect', async () => {
  const { server } = await renderOnboarding();
  await fillField('Business name', ' Ψυκτικά Αλεξίου ');
  await selectRadio('Refrigeration');
  await fillField('VAT number (optional)', 'EL123456783');
  await selectRadio('13%');
  await continueTo('Your hours');
  await setSwitch('Saturday', true);
  await continueTo('Automatic reply');
  await fillField('Reply text', 'Θα σας καλέσουμε.');
  await continueTo('Your number');

  const [account] = server.getRows('accounts');
  expect(account).toMatchObject({
    businessName: 'Ψυκτικά Αλεξίου',
    trade: 'refrigeration',
    vatNumber: '123456783',
    defaultVatRateBps: 1300,
    outOfHoursReply: 'Θα σας καλέσουμε.',
  });
  expect(account.workingHours[5].open).toBe(true);
});

test('requires a business name', async () => {
  await renderOnboarding();
  await pressButton('Continue');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter the name of your business.');
});

test('keeps typed text when going back a step', async () => {
  await renderOnboarding();
  await fillField('Business name', 'Ψυκτικά Αλεξίου');
  await continueTo('Your hours');
  await pressButton('Back');
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Ψυκτικά Αλεξίου');
});

test('stays on the last form step when saving fails', async () => {
  await renderOnboarding({ onboard: () => buildErrorReply(500, 'error') });
  await submitDefaults();
  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply text')).toBeOnTheScreen();
});

test('shows the business number', async () => {
  await renderOnboarding();
  await submitDefaults();
  expect(await screen.findByText('210 000 0100')).toBeOnTheScreen();
});

test('shows the number as pending when the pool is empty', async () => {
  await renderOnboarding({ account: { businessNumber: null } });
  await submitDefaults();
  expect(await screen.findByText('Your number is on its way')).toBeOnTheScreen();
});

test('asks only for the permissions that the technician turns on', async () => {
  const { services, getPathname } = await renderOnboarding({ account: { isOnboarded: true } });
  await continueTo('Microphone');
  await pressButton('Turn on the microphone');
  await screen.findByRole('heading', { name: 'Notifications' });
  await pressButton('Not now');
  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(services.permissions.statuses).toEqual({ microphone: 'granted', notifications: 'undetermined' });
});

test('an expired token keeps the typed text', async () => {
  const app = await renderOnboarding();
  await fillField('Business name', 'Ψυκτικά Αλεξίου');

  await expireToken(app);

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Ψυκτικά Αλεξίου');
});

test('after the token expired, the last form step leads to sign-in once the text is discarded', async () => {
  const app = await renderOnboarding();
  await fillField('Business name', 'Ψυκτικά Αλεξίου');
  await expireToken(app);
  await continueTo('Your hours');
  await continueTo('Automatic reply');

  await pressButton('Sign in again');
  await pressButton('Discard');

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});

test('an expired token ends the session once the form is saved', async () => {
  const app = await renderOnboarding();
  await submitDefaults();
  await screen.findByRole('heading', { name: 'Your number' });

  await expireToken(app);

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});
