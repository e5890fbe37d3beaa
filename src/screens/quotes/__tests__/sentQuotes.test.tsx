import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildQuote } from '../../../../dev/testing/factories/quotes';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectOpenQuote } from '../../../state/quotes';
import { QuoteBubble } from '../QuoteBubble';

const client = buildClient();
const sentQuote = buildQuote({ clientId: client.id, status: 'sent' });
const acceptedQuote = buildQuote({ clientId: client.id, status: 'accepted', number: 'Q-2027-002' });
const rows = { clients: [client], quotes: [sentQuote, acceptedQuote] };

test('the status changes while the quote is on screen', async () => {
  const { server } = await renderApp({ url: `/quote/${sentQuote.id}`, rows });

  await act(async () => server.putRow('quotes', { ...acceptedQuote, id: sentQuote.id }));

  expect(await screen.findByRole('button', { name: 'Book appointment' })).toBeOnTheScreen();
});

test('editing a sent quote saves a new quote that revises it', async () => {
  const { server } = await renderApp({ url: `/quote/${sentQuote.id}`, rows });

  await pressButton('Edit as a new quote');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.getRows('quotes')).toContainEqual(
      expect.objectContaining({ status: 'draft', revisionOfId: sentQuote.id, lines: sentQuote.lines }),
    ),
  );
});

test('an answer given by phone is recorded', async () => {
  const handleDecision = jest.fn(() => ({ status: 200, body: {} }));
  await renderApp({ url: `/quote/${sentQuote.id}`, rows, routes: { 'POST /quotes/:id/decision': handleDecision } });

  await pressButton('Record answer');
  await pressButton('Declined the quote');

  await waitFor(() =>
    expect(handleDecision).toHaveBeenCalledWith(expect.objectContaining({ body: { status: 'declined' } })),
  );
});

test('offline, a sent quote is readable and cannot be sent again', async () => {
  await renderApp({ url: `/quote/${sentQuote.id}`, rows, isOnline: false });

  expect(screen.getByLabelText('Total: €124.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send again' })).toBeDisabled();
});

test('a deleted quote says so', async () => {
  await renderApp({ url: `/quote/${sentQuote.id}` });

  expect(screen.getByText('This quote no longer exists')).toBeOnTheScreen();
});

test('the bubble of an accepted quote opens the appointment form for its client', async () => {
  const app = await renderApp({ element: <QuoteBubble quote={acceptedQuote} />, rows });

  await pressButton('Book appointment');

  expect(app.getPathname()).toBe('/appointment/new');
  expect(app.getSearchParams()).toMatchObject({ clientId: client.id, note: 'Q-2027-002 · Heating element' });
});

test('the bubble stops offering an appointment once one is booked after the acceptance', async () => {
  const quote = { ...acceptedQuote, decidedAt: '2027-01-08T10:00:00.000Z' };
  const { server } = await renderApp({ element: <QuoteBubble quote={quote} />, rows });
  const appointment = buildAppointment({
    clientId: client.id,
    startAt: '2027-01-12T08:00:00.000Z',
    createdAt: '2027-01-08T10:05:00.000Z',
  });
  expect(screen.getByRole('button', { name: 'Book appointment' })).toBeOnTheScreen();

  await act(async () => server.putRow('appointments', appointment));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Book appointment' })).toBeNull());
});

test('the list filters by status', async () => {
  await renderApp({ url: '/quotes', rows });

  await fireEvent.press(screen.getByRole('radio', { name: 'Accepted · 1' }));

  expect(await screen.findByText(/^Q-2027-002/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Q-2027-001/)).toBeNull();
});

test('the empty list starts a quote for a picked client', async () => {
  const app = await renderApp({ url: '/quotes', rows: { clients: [client] } });

  await pressButton('New quote');
  await pressButton(/Μαρία Παπαδάκη/);

  expect(app.getPathname()).toBe('/quote/new');
  expect(app.getSearchParams()).toEqual({ clientId: client.id });
});

test('the open quote of a client is the undecided one', async () => {
  const { store } = await renderApp({ element: <></>, rows });

  expect(selectOpenQuote(store.getState(), client.id)).toMatchObject({ id: sentQuote.id });
});
