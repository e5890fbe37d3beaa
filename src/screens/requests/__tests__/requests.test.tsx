import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildRequest } from '../../../../dev/testing/factories/quotes';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../../dev/testing/renderApp';
import { i18n } from '../../../i18n';
import { RequestBubble } from '../RequestBubble';
import { RequestSheet } from '../RequestSheet';

const client = buildClient({ address: 'Αιόλου 12', email: 'maria@example.com' });
const answeredDetails = {
  kind: 'details',
  status: 'answered',
  answeredData: { name: '', address: 'Ερμού 5', email: 'maria@example.com' },
  appliedFields: ['email'],
};

function storeRequest({ body, server }) {
  server.putRow('requests', buildRequest(body));
  return { status: 201, body: {} };
}

async function renderSheet({ handleRequest = storeRequest, ...options } = {}) {
  const onClose = jest.fn();
  const app = await renderApp({
    element: <RequestSheet clientId={client.id} kind="photo" onClose={onClose} />,
    rows: { clients: [client] },
    routes: { 'POST /requests': handleRequest, 'POST /messages': () => ({ status: 201, body: {} }) },
    ...options,
  });
  return { ...app, onClose };
}

function renderBubble(overrides) {
  const request = buildRequest({ clientId: client.id, ...overrides });
  return renderApp({ element: <RequestBubble request={request} />, rows: { clients: [client] } });
}

test('a photo request is sent by SMS in one tap', async () => {
  const { server, onClose } = await renderSheet();

  await fireEvent.press(screen.getByRole('button', { name: 'Send by SMS' }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(server.getRows('requests')).toMatchObject([{ clientId: client.id, kind: 'photo', channel: 'sms' }]);
});

test('Viber shares the link that the server created', async () => {
  const { server, services, onClose } = await renderSheet();
  await fireEvent.press(screen.getByRole('tab', { name: 'Viber' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Share to Viber' }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(services.shareSheet.sharedTexts).toEqual([expect.stringContaining(server.getRows('requests')[0].publicUrl)]);
});

test('a refused SMS keeps the sheet open and says why', async () => {
  const { onClose } = await renderSheet({ handleRequest: () => buildErrorReply(400, 'daily_cap_reached') });

  await fireEvent.press(screen.getByRole('button', { name: 'Send by SMS' }));

  expect(await screen.findByText(i18n.t('messaging:errors.daily_cap_reached'))).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('sending is disabled offline', async () => {
  await renderSheet({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Send by SMS' })).toBeDisabled();
});

test('an expired request offers no link', async () => {
  await renderBubble({ status: 'expired' });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share link' })).toBeNull();
});

test('answered details show what was added and what differs', async () => {
  await renderBubble(answeredDetails);

  expect(screen.getByText('Added')).toBeOnTheScreen();
  expect(screen.getByText('On file: Αιόλου 12')).toBeOnTheScreen();
});

test('a proposed change updates the client in one tap', async () => {
  const { server } = await renderBubble(answeredDetails);

  await fireEvent.press(screen.getByRole('button', { name: 'Update: Address' }));

  await waitFor(() => expect(server.getRows('clients')).toMatchObject([{ address: 'Ερμού 5' }]));
});
