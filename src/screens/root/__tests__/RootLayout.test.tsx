import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';
import { cacheLoaded } from '../../../state/sync/cacheSlice';

test('a link opened while signed out leads to sign-in', async () => {
  const app = await renderApp({ url: '/not-saved', isSignedIn: false });

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});

test('an account that is not onboarded is sent to onboarding', async () => {
  const app = await renderApp({ url: '/clients', account: { isOnboarded: false } });

  await waitFor(() => expect(app.getPathname()).toBe('/onboarding'));
});

test('signing out from a pushed screen leaves only sign-in in the history', async () => {
  const app = await renderApp({ url: '/clients' });
  await act(async () => router.push('/not-saved'));

  await act(() => app.runtime.signOut());

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect(router.canGoBack()).toBe(false);
});

test('an unknown link offers the Inbox', async () => {
  await renderApp({ url: '/no-such-screen' });

  expect(screen.getByRole('button', { name: 'Go to Inbox' })).toBeOnTheScreen();
});

test('a thread does not report a missing client while only the recent clients are loaded', async () => {
  const client = buildClient();
  const { store } = await renderApp({ rows: { clients: [client] } });
  const { checkpoint } = store.getState().cache;
  await act(async () =>
    store.dispatch(cacheLoaded({ loadStatus: 'recentClients', checkpoint, tables: { clients: {} } })),
  );

  await act(async () => router.push(`/thread/${client.id}`));

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('an interrupted first sync shows its progress and continues on Retry', async () => {
  const failLaterPage = jest.fn(({ query }) => (query.cursor ? { status: 503 } : undefined));
  const rows = { clients: Array.from({ length: 1999 }, () => buildClient()) };
  await renderApp({ element: <Text>Inbox</Text>, rows, routes: { 'GET /sync': failLaterPage } });
  expect(screen.getByText('50%')).toBeOnTheScreen();
  failLaterPage.mockReset();

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
});

test('a screen that throws shows the error screen, and Retry renders it again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderScreen = jest.fn(() => {
    throw new Error('Render failed');
  });
  const FailingScreen = () => renderScreen();
  await renderApp({ element: <FailingScreen /> });
  renderScreen.mockReturnValue(<Text>Inbox</Text>);

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Inbox')).toBeOnTheScreen();
  logError.mockRestore();
});
