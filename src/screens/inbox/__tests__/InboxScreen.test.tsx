import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createFakeShareSheet } from '../../../../dev/services/shareSheet';
import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildCall } from '../../../../dev/testing/factories/calls';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildMessage } from '../../../../dev/testing/factories/messaging';
import { buildNote } from '../../../../dev/testing/factories/notes';
import { dragList } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { InboxScreen } from '../InboxScreen';

const maria = buildClient({
  name: 'Μαρία Παπαδάκη',
  phones: ['+306940000101'],
  notes: 'Κλειδί στον θυρωρό',
  lastActivityAt: '2027-01-11T07:40:00.000Z',
  previewKind: 'photos_received',
  previewCount: 3,
  incomingCount: 2,
});
const kostas = buildClient({
  name: 'Κώστας Δημητρίου',
  phones: ['+306940000202'],
  lastActivityAt: '2027-01-10T07:00:00.000Z',
  previewKind: 'quote_accepted',
  previewAmountCents: 48608,
});
const caller = buildClient({
  name: '',
  phones: ['+306970000142'],
  lastActivityAt: '2027-01-11T09:04:00.000Z',
  previewKind: 'missed_call',
  hasMissedCall: true,
  incomingCount: 1,
});
const clients = [maria, kostas, caller];

function renderInbox(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ element: <InboxScreen />, now: '2027-01-11T12:00:00+02:00', rows: { clients }, ...options });
}

function getRowLabels(): string[] {
  return screen.queryAllByRole('button', { name: /, / }).map((row) => row.props.accessibilityLabel);
}

function typeSearchQuery(query: string) {
  return fireEvent.changeText(screen.getByLabelText('Name, phone or note'), query);
}

describe('without threads', () => {
  test('a client with no activity leaves the Inbox empty', async () => {
    await renderInbox({ rows: { clients: [buildClient({ lastActivityAt: null })] } });

    expect(screen.getByText('Make or await your first call')).toBeOnTheScreen();
  });

  test('the business number can be shared', async () => {
    const shareSheet = createFakeShareSheet();
    await renderInbox({ rows: {}, services: { shareSheet } });

    await fireEvent.press(screen.getByRole('button', { name: 'Share number' }));

    expect(shareSheet.sharedTexts).toEqual(['Υδραυλικά Νικολάου: call us on 210 000 0100']);
  });

  test('a pending number is explained and cannot be shared', async () => {
    await renderInbox({ rows: {}, account: { businessNumber: null } });

    expect(screen.getByText('Your number is being prepared')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share number' })).toBeNull();
  });
});

test('threads are ordered by last activity, each with its preview, time and unread count', async () => {
  await renderInbox();

  expect(getRowLabels()).toEqual([
    '697 000 0142, 11:04, Missed call · New client, 1 unread',
    'Μαρία Παπαδάκη, 09:40, Sent 3 photos, 2 unread',
    'Κώστας Δημητρίου, Yesterday, €486.08 · Accepted the quote',
  ]);
});

test('an unreturned call stays marked when a message follows it', async () => {
  await renderInbox({ rows: { clients: [{ ...caller, previewKind: 'incoming_message', previewText: 'Πάρτε με' }] } });

  expect(getRowLabels()).toEqual(['697 000 0142, 11:04, Πάρτε με, 1 unread, Missed call']);
});

test('new activity updates the preview', async () => {
  const { server } = await renderInbox();

  await act(async () => server.putRow('clients', { ...kostas, previewKind: 'incoming_message', previewText: 'Πότε;' }));

  expect(await screen.findByText('Πότε;')).toBeOnTheScreen();
});

test('new activity shows while other clients keep changing', async () => {
  const { server } = await renderInbox();
  await act(async () => server.putRow('clients', { ...kostas, previewKind: 'incoming_message', previewText: 'Πότε;' }));

  for (let previewCount = 1; previewCount <= 10; previewCount++) {
    await act(() => jest.advanceTimersByTimeAsync(20));
    await act(async () => server.putRow('clients', { ...maria, previewCount }));
  }

  expect(screen.getByText('Πότε;')).toBeOnTheScreen();
});

test.each([
  ['Unread · 2', 2],
  ['Missed · 1', 1],
])('the chip "%s" keeps that many threads', async (name, rowCount) => {
  await renderInbox();

  await fireEvent.press(screen.getByRole('radio', { name }));

  expect(getRowLabels()).toHaveLength(rowCount);
});

test('a filter without threads leads back to all of them', async () => {
  await renderInbox({ rows: { clients: [kostas] } });
  await fireEvent.press(screen.getByRole('radio', { name: 'Missed' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Show all threads' }));

  expect(getRowLabels()).toHaveLength(1);
});

test.each([
  [/^Μαρία Παπαδάκη/, `/thread/${maria.id}`],
  ['New call', '/dialer'],
])('the button %s opens its screen', async (name, expectedPath) => {
  const { getPathname } = await renderInbox();

  await fireEvent.press(screen.getByRole('button', { name }));

  expect(getPathname()).toBe(expectedPath);
});

test('the preview of a sent message omits the leading business name', async () => {
  const client = { ...maria, previewKind: 'outgoing_message', previewText: 'Υδραυλικά Νικολάου: Ερχόμαστε αύριο.' };

  await renderInbox({ rows: { clients: [client] } });

  expect(screen.getByText('You: Ερχόμαστε αύριο.')).toBeOnTheScreen();
});

describe('search', () => {
  const call = buildCall({ clientId: kostas.id, summary: 'Στάζει το καζανάκι.', nextSteps: ['Πάρε φλοτέρ'] });
  const message = buildMessage({ clientId: kostas.id, body: 'Το κουδούνι δεν χτυπά' });
  const note = buildNote({ clientId: kostas.id, text: 'Ο λέβητας είναι στο υπόγειο' });
  const appointment = buildAppointment({
    clientId: kostas.id,
    startAt: '2027-01-12T08:00:00Z',
    note: 'Απόφραξη νεροχύτη',
  });
  const rows = { clients, calls: [call], messages: [message], appointments: [appointment], notes: [note] };

  test.each(['ΜΑΡΙΑ', 'papadaki', '000 0101', 'θυρωρο'])('"%s" finds the client', async (query) => {
    await renderInbox({ rows });

    await typeSearchQuery(query);

    await waitFor(() => expect(getRowLabels()).toEqual([expect.stringContaining('Μαρία Παπαδάκη')]));
  });

  test.each([
    ['kazanaki', /καζανάκι/, call.id],
    ['φλοτερ', /· Πάρε φλοτέρ/, call.id],
    ['κουδουνι', /κουδούνι/, message.id],
    ['αποφραξη', /νεροχύτη/, appointment.id],
    ['υπογειο λεβητας', /λέβητας/, note.id],
  ])('"%s" finds an item offline and opens the thread at it', async (query, snippet, itemId) => {
    const { getPathname, getSearchParams } = await renderInbox({ rows, isOnline: false });
    await typeSearchQuery(query);

    await fireEvent.press(await screen.findByText(snippet));

    expect(getPathname()).toBe(`/thread/${kostas.id}`);
    expect(getSearchParams()).toMatchObject({ itemId });
  });

  test('dragging the results shows those beyond the first screen', async () => {
    const messages = Array.from({ length: 30 }, (_, index) =>
      buildMessage({
        clientId: kostas.id,
        body: `Διαρροή ${index}`,
        createdAt: new Date(Date.UTC(2027, 0, 10, 0, -index)).toISOString(),
      }),
    );
    await renderInbox({ rows: { clients, messages } });
    await typeSearchQuery('διαρροη');

    await dragList(screen.getByText('Διαρροή 0'), 2200);

    expect(await screen.findByText('Διαρροή 29')).toBeOnTheScreen();
  });

  test('a keystroke returns to the top of the list without an animation', async () => {
    await renderInbox({ rows });
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await typeSearchQuery('ΜΑΡΙΑ');

    expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
  });

  test('clearing the query shows all threads again', async () => {
    await renderInbox({ rows });
    await typeSearchQuery('ΜΑΡΙΑ');

    await fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(getRowLabels()).toHaveLength(3);
  });

  test('a query without matches says so', async () => {
    await renderInbox({ rows });

    await typeSearchQuery('ξυλόσομπα');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});
