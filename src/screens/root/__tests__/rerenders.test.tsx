import { act } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildMessage } from '../../../../dev/testing/factories/messaging';
import { renderApp } from '../../../../dev/testing/renderApp';
import { Bubble, ListRow } from '../../../ui';

jest.mock('../../../ui', () => {
  const ui = jest.requireActual('../../../ui');
  return { ...ui, Bubble: jest.fn(ui.Bubble), ListRow: jest.fn(ui.ListRow) };
});

const getMinute = (minute) => new Date(Date.UTC(2027, 0, 11, 7, minute)).toISOString();
const clients = ['Άννα', 'Ήρα', 'Ζωή'].map((name, index) =>
  buildClient({ name, lastActivityAt: getMinute(10 - index) }),
);
const [client] = clients;
const messages = [1, 2, 3].map((minute) =>
  buildMessage({ clientId: client.id, body: 'Earlier', createdAt: getMinute(minute) }),
);

async function receiveMessage(url) {
  const { server } = await renderApp({ url, now: getMinute(30), rows: { clients, messages } });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.mocked(Bubble).mockClear();
  jest.mocked(ListRow).mockClear();

  await act(async () => {
    server.putRow('messages', buildMessage({ clientId: client.id, direction: 'in', body: 'New' }));
    server.putRow('clients', {
      ...client,
      lastActivityAt: getMinute(30),
      previewKind: 'incoming_message',
      previewText: 'New',
      incomingCount: 1,
    });
    await jest.advanceTimersByTimeAsync(1000);
  });
}

test('a new message renders only its own row of the Inbox', async () => {
  await receiveMessage('/');

  expect(new Set(ListRow.mock.calls.map(([props]) => props.title))).toEqual(new Set([client.name]));
});

test('a new message renders only its own bubble of the thread', async () => {
  await receiveMessage(`/thread/${client.id}`);

  expect(new Set(Bubble.mock.calls.map(([props]) => props.text.props.text))).toEqual(new Set(['New']));
});
