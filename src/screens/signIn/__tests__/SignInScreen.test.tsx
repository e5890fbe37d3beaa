import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePermissions } from '../../../../dev/services/permissions';
import { buildAccount } from '../../../../dev/testing/factories/base';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

function renderSignIn(routes = {}, services = {}) {
  return renderApp({
    url: '/sign-in',
    isSignedIn: false,
    services,
    routes: {
      'POST /auth/code': () => ({ status: 204 }),
      'POST /auth/verify': () => ({ status: 200, body: { token: 'new-token', account: buildAccount() } }),
      ...routes,
    },
  });
}

async function requestCode(email = 'technician@example.com') {
  await fillField('E-mail', email);
  await pressButton('Send code');
}

test('sends the code to the normalized address', async () => {
  const { server } = await renderSignIn();
  await requestCode(' Technician@Example.com ');
  await screen.findByLabelText('Code');
  expect(server.requests).toMatchObject([{ path: '/auth/code', body: { email: 'technician@example.com' } }]);
});

test('refuses a malformed address without a request', async () => {
  const { server } = await renderSignIn();
  await requestCode('technician@');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a valid e-mail/);
  expect(server.requests).toEqual([]);
});

test('explains that the server is unreachable', async () => {
  const { server } = await renderSignIn();
  await act(async () => server.setOnline(false));
  await requestCode();
  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
});

test('explains that the e-mail could not be sent', async () => {
  await renderSignIn({ 'POST /auth/code': () => buildErrorReply(503, 'mail_unavailable') });
  await requestCode();
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not send the e-mail/);
});

test('signs in as soon as a pasted code has six digits', async () => {
  const { services, getPathname } = await renderSignIn();
  await requestCode();
  await fillField('Code', '123 456');
  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(await services.tokenStore.load()).toMatchObject({ token: 'new-token' });
});

test('a new phone of an onboarded account is asked for its permissions', async () => {
  const permissions = createFakePermissions('undetermined');
  const { getPathname } = await renderSignIn({}, { permissions });
  await requestCode();
  await fillField('Code', '123456');

  await pressButton('Turn on the microphone');
  await pressButton('Turn on notifications');

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(permissions.statuses).toEqual({ microphone: 'granted', notifications: 'granted' });
});

test('shows a refused code inline', async () => {
  await renderSignIn({ 'POST /auth/verify': () => buildErrorReply(400, 'code_incorrect', 'code') });
  await requestCode();
  await fillField('Code', '000000');
  expect(await screen.findByRole('alert')).toHaveTextContent('This code is not correct.');
});

test('explains that the account is suspended', async () => {
  await renderSignIn({ 'POST /auth/verify': () => buildErrorReply(403, 'account_suspended') });
  await requestCode();
  await fillField('Code', '123456');
  expect(await screen.findByRole('alert')).toHaveTextContent(/suspended/);
});

test('offers a new code after 30 seconds', async () => {
  const { server } = await renderSignIn();
  await requestCode();
  expect(await screen.findByRole('button', { name: /New code in/ })).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Send a new code');
  await waitFor(() => expect(server.requests).toHaveLength(2));
});

test('keeps the address when going back to change it', async () => {
  await renderSignIn();
  await requestCode();
  await pressButton('Change e-mail');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('technician@example.com');
});
