import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildMessage, buildScheduledMessage } from '../../../../dev/testing/factories/messaging';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const client = buildClient();
const pendingMessage = buildScheduledMessage({ clientId: client.id });
const newUrl = `/scheduled-message/new?clientId=${client.id}`;
const editUrl = `/scheduled-message/${pendingMessage.id}`;

function renderScreen(url, { clients = [client], scheduledMessages = [], ...options } = {}) {
  return renderApp({ url, now: '2027-01-11T09:00:00+02:00', rows: { clients, scheduledMessages }, ...options });
}

const getRequestBody = (server, method) =>
  server.requests.find((request) => request.method === method && request.path.startsWith('/scheduled'))?.body;

describe('scheduled message list', () => {
  it('lists pending messages soonest first', async () => {
    const earlier = buildScheduledMessage({ clientId: client.id, sendAt: '2027-01-11T15:00:00.000Z', body: 'Νωρίς' });
    await renderScreen('/scheduled-messages', { scheduledMessages: [pendingMessage, earlier] });

    const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /Μαρία Παπαδάκη/ });

    expect(firstRow).toHaveTextContent(/Today 17:00/);
    expect(secondRow).toHaveTextContent(/Tomorrow 10:00/);
  });

  it('lists a failed message with its reason', async () => {
    const failedMessage = { ...pendingMessage, status: 'failed', failureReason: 'refused' };
    await renderScreen('/scheduled-messages', { scheduledMessages: [failedMessage] });
    expect(await screen.findByText('No pending messages')).toBeOnTheScreen();

    await fireEvent.press(screen.getByRole('tab', { name: 'Failed' }));

    expect(await screen.findByText(/The carrier didn’t accept the message/)).toBeOnTheScreen();
  });

  it('opens a sent message in its thread', async () => {
    const messageId = buildMessage({ clientId: client.id }).id;
    const app = await renderScreen('/scheduled-messages', {
      scheduledMessages: [{ ...pendingMessage, status: 'sent', messageId }],
    });
    await fireEvent.press(await screen.findByRole('tab', { name: 'Sent' }));

    await pressButton(/Μαρία Παπαδάκη/);

    expect([app.getPathname(), app.getSearchParams().itemId]).toEqual([`/thread/${client.id}`, messageId]);
  });
});

describe('scheduling a message', () => {
  it('uses a quick pick', async () => {
    const { server } = await renderScreen(newUrl);
    await fillField('Text', 'Υπενθύμιση.');

    await pressButton('On Monday');
    await pressButton('Schedule');

    await waitFor(() =>
      expect(getRequestBody(server, 'POST')).toEqual({
        clientId: client.id,
        body: 'Υπενθύμιση.',
        sendAt: '2027-01-18T07:00:00.000Z',
      }),
    );
  });

  it('reads the pickers in the account’s zone', async () => {
    const { server } = await renderScreen(newUrl);
    await fillField('Text', 'Υπενθύμιση.');

    await fillField(/^Date/, '2027-07-01');
    await fillField(/^Time/, '18:30');
    await pressButton('Schedule');

    await waitFor(() => expect(getRequestBody(server, 'POST')?.sendAt).toBe('2027-07-01T15:30:00.000Z'));
  });

  it('takes the text that was just typed in the thread, with its link intact', async () => {
    const text = 'https://example.com/a%20b?q=1%26c';
    await renderScreen(`/thread/${client.id}`);
    await fillField('Message', text);

    await pressButton('More actions');
    await pressButton('Schedule message');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue(text);
  });

  it('empties the draft that it was made from', async () => {
    const { server } = await renderScreen(newUrl, { clients: [{ ...client, messageDraft: 'Draft' }] });

    await pressButton('Schedule');

    await waitFor(() => expect(server.getRows('clients')[0].messageDraft).toBe(''));
  });

  it('shows a refused time and keeps the text', async () => {
    await renderScreen(newUrl, {
      routes: { 'POST /scheduled-messages': () => buildErrorReply(400, 'send_at_too_soon', 'sendAt') },
    });
    await fillField('Text', 'Υπενθύμιση.');

    await pressButton('Schedule');

    expect(await screen.findByText('Pick a time at least 5 minutes from now.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Υπενθύμιση.');
  });

  it('refuses a text with a gap', async () => {
    await renderScreen(newUrl);
    await fillField('Text', 'Στις {time}.');

    await pressButton('Schedule');

    expect(await screen.findByText('Fill in the gaps in the text first.')).toBeOnTheScreen();
  });

  it('asks for a client when none was given', async () => {
    await renderScreen('/scheduled-message/new');
    await fillField('Text', 'Hello');

    await pressButton('Schedule');

    expect(await screen.findByText(/Fill in this field/)).toBeOnTheScreen();
  });

  it.each([
    ['offline', { isOnline: false }, /connection/],
    ['without a mobile', { clients: [{ ...client, phones: [] }] }, /no mobile number/],
  ])('is disabled %s, with the reason', async (_case, options, expectedReason) => {
    await renderScreen(newUrl, options);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedReason);
    expect(screen.getByRole('button', { name: 'Schedule' })).toBeDisabled();
  });
});

describe('changing a scheduled message', () => {
  it('saves an edited text', async () => {
    const { server } = await renderScreen(editUrl, { scheduledMessages: [pendingMessage] });

    await fillField('Text', 'Νέο κείμενο.');
    await pressButton('Save');

    await waitFor(() => expect(server.getRows('scheduledMessages')[0].body).toBe('Νέο κείμενο.'));
  });

  it('cancels after confirmation', async () => {
    await renderScreen(editUrl, {
      scheduledMessages: [pendingMessage],
      routes: { 'POST /scheduled-messages/:id/cancel': () => ({ status: 200, body: {} }) },
    });

    await pressButton('Cancel message');
    await pressButton('Don’t send');

    expect(await screen.findByText('Message cancelled')).toBeOnTheScreen();
  });

  it('says so when the send won the race with a cancellation', async () => {
    await renderScreen(editUrl, {
      scheduledMessages: [pendingMessage],
      routes: { 'POST /scheduled-messages/:id/cancel': () => buildErrorReply(400, 'not_pending') },
    });

    await pressButton('Cancel message');
    await pressButton('Don’t send');

    expect(await screen.findByText(/can’t be changed now/)).toBeOnTheScreen();
  });

  it('disables Save when the message leaves while the editor is open', async () => {
    const { server } = await renderScreen(editUrl, { scheduledMessages: [pendingMessage] });
    const messageId = buildMessage({ clientId: client.id }).id;

    await act(async () => server.putRow('scheduledMessages', { ...pendingMessage, status: 'sent', messageId }));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled());
  });
});
