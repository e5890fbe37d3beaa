import { act, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildQuote } from '../../../../dev/testing/factories/quotes';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createOutbox } from '../../../state/outbox';

const client = buildClient();
const draft = buildQuote({ clientId: client.id });
const sentQuote = buildQuote({ clientId: client.id, id: draft.id, status: 'sent' });
const notes = 'Two-year warranty';

const renderDraft = () => renderApp({ url: `/quote/${draft.id}`, rows: { clients: [client], quotes: [draft] } });
const getNewQuotes = (server) => server.getRows('quotes').filter(({ id }) => id !== draft.id);

test('an unedited draft that another phone sends shows as sent', async () => {
  const { server } = await renderDraft();

  await act(async () => server.putRow('quotes', sentQuote));

  expect(await screen.findByRole('button', { name: 'Send again' })).toBeOnTheScreen();
});

test('edits of a draft that another phone sends are saved as its revision', async () => {
  const { server } = await renderDraft();
  await fillField('Notes', notes);
  await act(async () => server.putRow('quotes', sentQuote));
  await screen.findByText(/Another phone sent or deleted/);

  await pressButton('Save');

  await waitFor(() =>
    expect(getNewQuotes(server)).toMatchObject([{ notes, lines: draft.lines, revisionOfId: draft.id }]),
  );
});

test('edits of a draft that another phone deletes are saved as a new quote', async () => {
  const { server } = await renderDraft();
  await fillField('Notes', notes);
  await act(async () => server.deleteRow('quotes', draft.id));
  await screen.findByText(/Another phone sent or deleted/);

  await pressButton('Save');

  await waitFor(() => expect(getNewQuotes(server)).toMatchObject([{ notes, clientId: client.id, revisionOfId: null }]));
});

test('an edit that was refused because the quote is sent moves from "Not saved" into a revision', async () => {
  const { server, store } = await renderApp({
    url: '/not-saved',
    rows: { clients: [client], quotes: [sentQuote] },
    routes: { 'PATCH /quotes/:id': () => buildErrorReply(400, 'quote_locked') },
  });
  await act(async () => createOutbox(store).update('quotes', draft.id, { notes }));
  await pressButton('Edit');

  await pressButton('Save');

  await waitFor(() => expect(getNewQuotes(server)).toMatchObject([{ notes, revisionOfId: draft.id }]));
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

async function fillNewLine() {
  await pressButton('Add a line');
  await fillField('Description', 'Valve');
  await fillField('Price before VAT', '12');
}

test('a line that is being typed when another phone sends the draft is saved in its revision', async () => {
  const { server } = await renderDraft();
  await fillNewLine();
  await act(async () => server.putRow('quotes', sentQuote));
  await screen.findByText(/Another phone sent or deleted/);

  await pressButton(/^Add ·/);
  await pressButton('Save');

  await waitFor(() =>
    expect(getNewQuotes(server)).toMatchObject([{ lines: [...draft.lines, { description: 'Valve' }] }]),
  );
});

test('a line that is added after a cancelled send stays in the draft', async () => {
  await renderDraft();
  await pressButton('Send');
  await pressButton('Close');
  await fillNewLine();

  await pressButton(/^Add ·/);

  expect(await screen.findByRole('button', { name: /Valve/ })).toBeOnTheScreen();
});
