import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildCall } from '../../../../dev/testing/factories/calls';
import { buildMessage, buildScheduledMessage } from '../../../../dev/testing/factories/messaging';
import { buildNote } from '../../../../dev/testing/factories/notes';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectTimeline } from '../../../state/timeline';
import { client, renderThread } from './renderThread';

const clientId = client.id;

test('items of all kinds are in time order, with a scheduled message last', async () => {
  const { store } = await renderApp({
    element: <></>,
    rows: {
      clients: [client],
      scheduledMessages: [buildScheduledMessage({ clientId, sendAt: '2027-01-12T08:00:00.000Z' })],
      messages: [buildMessage({ clientId, createdAt: '2027-01-11T08:00:00.000Z' })],
      calls: [buildCall({ clientId, startedAt: '2027-01-11T07:00:00.000Z' })],
      notes: [buildNote({ clientId, createdAt: '2027-01-10T08:00:00.000Z' })],
    },
  });

  const types = selectTimeline(store.getState(), clientId).map(({ type }) => type);

  expect(types).toEqual(['note', 'call', 'message', 'scheduledMessage']);
});

test('a sent scheduled message appears once, and a cancelled one not at all', async () => {
  const message = buildMessage({ clientId, body: 'Υπενθύμιση' });
  const scheduledMessages = [
    buildScheduledMessage({ clientId, body: 'Υπενθύμιση', status: 'sent', messageId: message.id }),
    buildScheduledMessage({ clientId, body: 'Υπενθύμιση', status: 'cancelled' }),
  ];

  await renderThread({ rows: { messages: [message], scheduledMessages } });

  expect(screen.getAllByText('Υπενθύμιση')).toHaveLength(1);
});

test("days are separated at midnight in the account's zone", async () => {
  const times = ['2027-01-10T21:59:00.000Z', '2027-01-10T22:00:00.000Z', '2027-01-11T08:00:00.000Z'];

  await renderThread({ rows: { messages: times.map((createdAt) => buildMessage({ clientId, createdAt })) } });

  expect(screen.getAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
});

test('opening the thread marks it as read', async () => {
  const { server } = await renderThread({ rows: { clients: [{ ...client, incomingCount: 3, readCount: 1 }] } });

  await waitFor(() => expect(server.getRows('clients')).toMatchObject([{ readCount: 3 }]));
});

test('a message that arrives in the open thread is shown', async () => {
  const { server } = await renderThread({ rows: { calls: [buildCall({ clientId })] } });

  await act(async () => server.putRow('messages', buildMessage({ clientId, body: 'Σας περιμένω' })));

  expect(await screen.findByText('Σας περιμένω')).toBeOnTheScreen();
});

test('a thread of 2,000 items opens at the requested one and renders only those near it', async () => {
  const messages = Array.from({ length: 2000 }, (_, index) =>
    buildMessage({
      clientId,
      body: `Μήνυμα ${index}`,
      createdAt: new Date(Date.UTC(2027, 0, 1, 0, index)).toISOString(),
    }),
  );

  await renderThread({ url: `/thread/${clientId}?itemId=${messages[700]?.id}`, rows: { messages } });

  expect(within(screen.getByTestId('highlighted-item')).getByText('Μήνυμα 700')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Μήνυμα \d/).length).toBeLessThan(50);
});

test('a client without items gets the empty state', async () => {
  await renderThread();

  expect(screen.getByText('You have not been in touch yet')).toBeOnTheScreen();
});

test('the thread of a client deleted on another phone says so', async () => {
  const { server } = await renderThread();

  await act(async () => server.deleteRow('clients', clientId));

  expect(await screen.findByText('Thread not found')).toBeOnTheScreen();
});

test('the call button is disabled offline', async () => {
  await renderThread({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

test('the header opens the client form', async () => {
  const { getPathname } = await renderThread();

  await fireEvent.press(screen.getByRole('button', { name: 'Edit client' }));

  expect(getPathname()).toBe(`/client/${clientId}`);
});
