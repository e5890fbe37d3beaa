import { act, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakePermissions } from '../../../../dev/services/permissions';
import { createFakePushService } from '../../../../dev/services/push';
import { renderApp } from '../../../../dev/testing/renderApp';

const tappedPush = { title: 'Αναπάντητη κλήση', body: '694 000 0101', path: '/thread/client-1?itemId=call-1' };

async function openApp(options = {}, push = createFakePushService('push-1')) {
  const app = await renderApp({ element: <></>, ...options, services: { push, ...options.services } });
  const getSentTokens = () =>
    app.server.requests.filter(({ path }) => path === '/devices/current').map(({ body }) => body);
  return { ...app, push, getSentTokens };
}

test('sends the push token with the platform, also when notifications are denied', async () => {
  const { getSentTokens } = await openApp({ services: { permissions: createFakePermissions('denied') } });
  await waitFor(() => expect(getSentTokens()).toEqual([{ platform: Platform.OS, pushToken: 'push-1' }]));
});

test('sends each changed token', async () => {
  const { push, services, getSentTokens } = await openApp();
  push.changeToken('push-2');
  services.systemCallUi.changeVoipToken('voip-1');
  await waitFor(() =>
    expect(getSentTokens().slice(1)).toMatchObject([{ pushToken: 'push-2' }, { voipToken: 'voip-1' }]),
  );
});

test('sends the token once the phone is back online', async () => {
  const { server, getSentTokens } = await openApp({ isOnline: false });
  await act(async () => server.setOnline(true));
  await waitFor(() => expect(getSentTokens()).toMatchObject([{ pushToken: 'push-1' }]));
});

test('sends no token while signed out', async () => {
  const { getSentTokens } = await openApp({ isSignedIn: false, element: undefined });
  expect(getSentTokens()).toEqual([]);
});

test('signing out unregisters the phone', async () => {
  const { push, runtime } = await openApp({ element: undefined });
  expect(push.isRegistered).toBe(true);
  await act(() => runtime.signOut());
  expect(push.isRegistered).toBe(false);
});

test('a tap opens the path of the push', async () => {
  const { push, getPathname, getSearchParams } = await openApp();
  await act(async () => push.openPush(tappedPush));
  await waitFor(() => expect(getPathname()).toBe('/thread/client-1'));
  expect(getSearchParams()).toMatchObject({ itemId: 'call-1' });
});

test('the tap that launched the app opens its path', async () => {
  const push = createFakePushService();
  push.openPush(tappedPush);
  const { getPathname } = await openApp({}, push);
  await waitFor(() => expect(getPathname()).toBe('/thread/client-1'));
});
