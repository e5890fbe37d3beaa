import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildQuote, buildQuoteLine } from '../../../../dev/testing/factories/quotes';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const client = buildClient();

function renderNewQuote({ query = '', quotes = [], ...options } = {}) {
  return renderApp({
    url: `/quote/new?clientId=${client.id}${query}`,
    rows: { clients: [client], quotes },
    ...options,
  });
}

function renderDraft(draft) {
  return renderApp({ url: `/quote/${draft.id}`, rows: { clients: [client], quotes: [draft] } });
}

async function fillLine({ description = 'Labour', quantity = '1', price }) {
  await pressButton('Add a line');
  await fireEvent.changeText(screen.getByLabelText('Description'), description);
  await fireEvent.changeText(screen.getByLabelText('Quantity'), quantity);
  await fireEvent.changeText(screen.getByLabelText('Price before VAT'), price);
}

const submitLine = () => pressButton(/^Add( ·.*)?$/);

test('the totals follow a line that is typed with a comma and a point', async () => {
  await renderNewQuote();

  await fillLine({ quantity: '1,5', price: '10.03' });
  await submitLine();

  expect(await screen.findByLabelText('Net: €15.05')).toBeOnTheScreen();
  expect(screen.getByLabelText('VAT 24%: €3.61')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: €18.66')).toBeOnTheScreen();
});

test('the price 1.234 asks which amount was meant', async () => {
  await renderNewQuote();
  await fillLine({ price: '1.234' });
  await submitLine();
  expect(await screen.findByText('Do you mean €1,234.00 or €1.23?')).toBeOnTheScreen();

  await pressButton('€1,234.00');
  await submitLine();

  expect(await screen.findByLabelText('Net: €1,234.00')).toBeOnTheScreen();
});

test('a quantity of zero is refused with the allowed range', async () => {
  await renderNewQuote();

  await fillLine({ quantity: '0', price: '5' });
  await submitLine();

  expect(await screen.findByText('From 0.001 to 10,000.')).toBeOnTheScreen();
});

test('a default VAT rate that is not a preset shows in the custom field', async () => {
  await renderNewQuote({ account: { defaultVatRateBps: 1700 } });

  await pressButton('Add a line');

  expect(screen.getByLabelText('VAT rate (%)')).toHaveDisplayValue('17');
});

test('a suggestion fills in the last price and VAT rate of an earlier line', async () => {
  await renderNewQuote({
    quotes: [buildQuote({ clientId: client.id, lines: [buildQuoteLine({ vatRateBps: 1300 })] })],
  });
  await pressButton('Add a line');
  await fireEvent.changeText(screen.getByLabelText('Description'), 'heat');

  await pressButton(/^Heating element, .* last time$/);
  await submitLine();

  expect(await screen.findByLabelText('Total: €56.50')).toBeOnTheScreen();
});

test('a description in the route opens the first line prefilled', async () => {
  await renderNewQuote({ query: '&description=Boiler' });

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Boiler');
});

test('closing a typed line asks first and can keep the text', async () => {
  await renderNewQuote();
  await fillLine({ price: '45' });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Price before VAT')).toHaveDisplayValue('45');
});

test('a quote without lines is not saved', async () => {
  const { server } = await renderNewQuote();

  await pressButton('Save');

  expect(await screen.findByText('Add at least one job or material.')).toBeOnTheScreen();
  expect(server.getRows('quotes')).toEqual([]);
});

test('a draft that is saved offline reaches the server after reconnecting', async () => {
  const { server } = await renderNewQuote({ isOnline: false });
  await fillLine({ price: '45,50' });
  await submitLine();
  await fireEvent.press(screen.getByRole('radio', { name: '15' }));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await pressButton('Save');

  await act(async () => server.setOnline(true));

  await waitFor(() =>
    expect(server.getRows('quotes')).toMatchObject([{ validDays: 15, lines: [{ unitPriceCents: 4550 }] }]),
  );
});

test('saving a draft patches only the edited field', async () => {
  const { server } = await renderDraft(buildQuote({ clientId: client.id }));

  await fireEvent.changeText(screen.getByLabelText('Notes'), 'Two-year warranty');
  await pressButton('Save');

  await waitFor(() => expect(server.getRows('quotes')).toMatchObject([{ notes: 'Two-year warranty' }]));
  expect(server.requests.find(({ path }) => path.startsWith('/quotes/')).body).toEqual({ notes: 'Two-year warranty' });
});

test('an open draft shows a price that another phone changed', async () => {
  const draft = buildQuote({ clientId: client.id });
  const { server } = await renderDraft(draft);

  await act(async () => server.putRow('quotes', { ...draft, lines: [buildQuoteLine({ unitPriceCents: 10_000 })] }));

  expect(await screen.findByLabelText('Total: €248.00')).toBeOnTheScreen();
});

test('an edit from another phone does not replace typed text', async () => {
  const draft = buildQuote({ clientId: client.id });
  const { server } = await renderDraft(draft);
  await fireEvent.changeText(screen.getByLabelText('Notes'), 'Two-year warranty');
  await act(async () => server.putRow('quotes', { ...draft, validDays: 7 }));

  await pressButton('Save');

  await waitFor(() => expect(server.getRows('quotes')).toMatchObject([{ notes: 'Two-year warranty', validDays: 7 }]));
});

test('deleting a line updates the totals', async () => {
  const lines = [buildQuoteLine(), buildQuoteLine({ description: 'Labour' })];
  await renderDraft(buildQuote({ clientId: client.id, lines }));

  await pressButton(/Labour/);
  await pressButton('Delete line');

  expect(await screen.findByLabelText('Total: €124.00')).toBeOnTheScreen();
});

test('a quote with 50 lines takes no more', async () => {
  await renderDraft(buildQuote({ clientId: client.id, lines: Array(50).fill(buildQuoteLine()) }));

  expect(screen.getByText('A quote holds up to 50 lines.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add a line')).toBeNull();
});

test('a draft is deleted after a confirmation', async () => {
  const { server } = await renderDraft(buildQuote({ clientId: client.id }));

  await pressButton('Delete draft');
  await pressButton('Delete');

  await waitFor(() => expect(server.getRows('quotes')).toEqual([]));
});
