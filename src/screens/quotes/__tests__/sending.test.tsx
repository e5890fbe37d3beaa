import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeShareSheet } from '../../../../dev/services/shareSheet';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildQuote } from '../../../../dev/testing/factories/quotes';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const DEFAULT_MESSAGE = 'Υδραυλικά Νικολάου: Δείτε την προσφορά μας και απαντήστε εδώ:';

async function openSendSheet({ client = buildClient(), shareResult = 'shared', routes = {} } = {}) {
  const draft = buildQuote({ clientId: client.id });
  const shareSheet = createFakeShareSheet(shareResult);
  const { server } = await renderApp({
    url: `/quote/${draft.id}`,
    rows: { clients: [client], quotes: [draft] },
    services: { shareSheet },
    routes: {
      'POST /quotes/:id/send': ({ server }) => {
        server.putRow('quotes', buildQuote({ id: draft.id, clientId: client.id, status: 'sent' }));
        return { status: 200, body: {} };
      },
      'POST /messages': () => ({ status: 201, body: {} }),
      ...routes,
    },
  });
  await pressButton('Send');
  await screen.findByText('Send quote');
  const getBodies = (path) => server.requests.filter((request) => request.path.endsWith(path)).map(({ body }) => body);
  return { draft, shareSheet, getBodies };
}

test('the preview shows the message, its link and the recipient', async () => {
  const { draft } = await openSendSheet();

  expect(screen.getByText(`${DEFAULT_MESSAGE}\n${draft.publicUrl}`)).toBeOnTheScreen();
  expect(screen.getByText('To 694 000 0101 · 2 SMS')).toBeOnTheScreen();
});

test('an edited message is what the SMS carries', async () => {
  const { getBodies } = await openSendSheet();
  await pressButton('Edit text');
  await fireEvent.changeText(screen.getByLabelText('Message'), 'Ορίστε η τιμή: ');

  await pressButton('Send by SMS');

  await waitFor(() => expect(getBodies('/send')).toEqual([{ channel: 'sms', message: 'Ορίστε η τιμή:' }]));
});

test('Viber shares the link and records the share', async () => {
  const { draft, shareSheet, getBodies } = await openSendSheet();
  await fireEvent.press(screen.getByRole('tab', { name: 'Viber' }));

  await pressButton('Share to Viber');

  await waitFor(() => expect(getBodies('/messages')).toMatchObject([{ channel: 'viber_share' }]));
  expect(shareSheet.sharedTexts).toEqual([`${DEFAULT_MESSAGE}\n${draft.publicUrl}`]);
});

test('a dismissed share sheet records no share', async () => {
  const { getBodies } = await openSendSheet({ shareResult: 'dismissed' });
  await fireEvent.press(screen.getByRole('tab', { name: 'Viber' }));

  await pressButton('Share to Viber');

  await waitFor(() => expect(screen.queryByText('Send quote')).toBeNull());
  expect(getBodies('/messages')).toEqual([]);
});

test('the share sheet does not open when the quote could not be locked', async () => {
  const routes = { 'POST /quotes/:id/send': () => buildErrorReply(400, 'quote_closed') };
  const { shareSheet } = await openSendSheet({ routes });
  await fireEvent.press(screen.getByRole('tab', { name: 'Viber' }));

  await pressButton('Share to Viber');

  expect(await screen.findByText('This quote has already been answered or has expired.')).toBeOnTheScreen();
  expect(shareSheet.sharedTexts).toEqual([]);
});

test('SMS is disabled, with the reason, for a client without a mobile', async () => {
  await openSendSheet({ client: buildClient({ phones: ['+302100000122'] }) });

  await fireEvent.press(screen.getByRole('tab', { name: 'SMS' }));

  expect(screen.getByRole('button', { name: 'Send by SMS' })).toBeDisabled();
  expect(screen.getByText(/no mobile number/)).toBeOnTheScreen();
});
