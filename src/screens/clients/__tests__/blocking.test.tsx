import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCall } from '../../../../dev/testing/factories/calls';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildTask } from '../../../../dev/testing/factories/tasks';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../../dev/testing/renderApp';
import { BlockedNumbersScreen } from '../BlockedNumbersScreen';
import { ClientStatusBanner } from '../ClientStatusBanner';

const pressLastButton = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

test('an unnamed thread offers Add name', async () => {
  const client = buildClient({ name: '' });
  const app = await renderApp({ element: <ClientStatusBanner client={client} /> });

  await pressLastButton('Add name');

  expect(app.getPathname()).toBe(`/client/${client.id}`);
});

test('Add name starts from the name in the latest call summary', async () => {
  const client = buildClient({ name: '' });
  const calls = [
    buildCall({ clientId: client.id, startedAt: '2027-01-04T10:00:00Z', suggestedName: 'Γιώργος' }),
    buildCall({ clientId: client.id, startedAt: '2027-01-05T10:00:00Z', suggestedName: 'Γιώργος Αντωνίου' }),
    buildCall({ clientId: client.id, startedAt: '2027-01-06T10:00:00Z', suggestedName: '' }),
  ];
  await renderApp({ url: `/thread/${client.id}`, rows: { clients: [client], calls } });

  await pressLastButton('Add name');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Γιώργος Αντωνίου');
});

test('blocking a caller also removes its callback task', async () => {
  const client = buildClient({ name: '' });
  const rows = { clients: [client], tasks: [buildTask({ kind: 'callback', clientId: client.id })] };
  const { server } = await renderApp({ element: <ClientStatusBanner client={client} />, rows });

  await pressLastButton('Block');
  await pressLastButton('Block');

  await waitFor(() => expect(server.getRows('tasks')).toEqual([]));
  expect(server.getRows('clients')).toMatchObject([{ isBlocked: true }]);
});

test('Unblock removes the number from the list', async () => {
  await renderApp({ element: <BlockedNumbersScreen />, rows: { clients: [buildClient({ isBlocked: true })] } });

  await pressLastButton('Unblock: Μαρία Παπαδάκη');

  expect(screen.getByText('No blocked numbers')).toBeOnTheScreen();
});

test('blocks a number that has never called', async () => {
  const { server } = await renderApp({ element: <BlockedNumbersScreen /> });
  await pressLastButton('Block a number');
  await fireEvent.changeText(screen.getByLabelText('Phone'), '210 000 0199');

  await pressLastButton('Block');

  await waitFor(() =>
    expect(server.getRows('clients')).toMatchObject([{ phones: ['+302100000199'], isBlocked: true }]),
  );
});

test('an invalid number is not blocked', async () => {
  await renderApp({ element: <BlockedNumbersScreen /> });
  await pressLastButton('Block a number');
  await fireEvent.changeText(screen.getByLabelText('Phone'), '210');

  await pressLastButton('Block');

  expect(screen.getByText(/not valid/)).toBeOnTheScreen();
});

test('an expired token keeps the typed number', async () => {
  const { runtime, server } = await renderApp({ element: <BlockedNumbersScreen /> });
  await pressLastButton('Block a number');
  await fireEvent.changeText(screen.getByLabelText('Phone'), '210 000 0199');
  server.setRoute('GET /sync', () => buildErrorReply(401, 'token_expired'));

  await act(() => runtime.getSyncEngine().pull());

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('210 000 0199');
});

test('a block that is confirmed after the token expired is stored before the session ends', async () => {
  const client = buildClient({ phones: ['+302100000199'] });
  const app = await renderApp({ element: <BlockedNumbersScreen />, rows: { clients: [client] } });
  await pressLastButton('Block a number');
  await fireEvent.changeText(screen.getByLabelText('Phone'), '210 000 0199');
  for (const route of ['GET /sync', 'PATCH /clients/:id']) {
    app.server.setRoute(route, () => buildErrorReply(401, 'token_expired'));
  }
  await act(() => app.runtime.getSyncEngine().pull());
  await pressLastButton('Block');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await pressLastButton('Block');

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect([...app.services.storage.values.values()].join()).toContain('"isBlocked":true');
});
