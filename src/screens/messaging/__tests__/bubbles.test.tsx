import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildMessage, buildScheduledMessage } from '../../../../dev/testing/factories/messaging';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MessageBubble } from '../MessageBubble';
import { ScheduledMessageBubble } from '../ScheduledMessageBubble';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

const client = buildClient();
const RESEND_ROUTE = 'POST /messages/:id/resend';

function renderMessage(fields, options = {}) {
  const message = buildMessage({ clientId: client.id, createdAt: '2027-01-11T07:41:00.000Z', ...fields });
  return renderApp({ element: <MessageBubble message={message} />, rows: { clients: [client] }, ...options });
}

const countResends = (server) => server.requests.filter(({ path }) => path.endsWith('/resend')).length;

describe('MessageBubble', () => {
  it.each([
    [{ status: 'queued' }, '09:41 · Sending…'],
    [{ status: 'sent' }, '09:41 · Sent'],
    [{ kind: 'automatic_reply' }, 'Automatic reply · 09:41 · Delivered'],
    [{ channel: 'viber_share', status: 'sent' }, 'Shared to Viber · 09:41'],
    [{ direction: 'in' }, '09:41'],
    [{ direction: 'in', phone: 'CARRIER' }, 'CARRIER · 09:41'],
  ])('describes %j as "%s"', async (fields, expected) => {
    await renderMessage(fields);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows why a message failed and resends it', async () => {
    const { server } = await renderMessage(
      { status: 'failed', failureReason: 'undeliverable' },
      { routes: { [RESEND_ROUTE]: () => ({ status: 201, body: {} }) } },
    );
    expect(await screen.findByText('It didn’t reach the client’s phone.')).toBeOnTheScreen();

    await pressButton('Resend');

    await waitFor(() => expect(countResends(server)).toBe(1));
  });

  it('asks before resending a message that may have arrived', async () => {
    const { server } = await renderMessage({ status: 'failed', failureReason: 'outcome_unknown' });

    await pressButton('Resend');

    expect(await screen.findByText(/could get it twice/)).toBeOnTheScreen();
    expect(countResends(server)).toBe(0);
  });

  it('shows why a resend was refused', async () => {
    await renderMessage(
      { status: 'failed', failureReason: 'refused' },
      { routes: { [RESEND_ROUTE]: () => buildErrorReply(400, 'no_mobile') } },
    );

    await pressButton('Resend');

    expect(await screen.findByText('This client has no mobile number.')).toBeOnTheScreen();
  });

  it('offers no resend for an expired reminder', async () => {
    await renderMessage({ status: 'failed', failureReason: 'expired' });

    expect(await screen.findByText(/the appointment started/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend' })).toBeNull();
  });

  it('copies the text on a long press', async () => {
    const { services } = await renderMessage({ body: 'Αιόλου 12' });

    await fireEvent(await screen.findByText('Αιόλου 12'), 'longPress');

    expect(services.clipboard.copiedTexts).toEqual(['Αιόλου 12']);
  });

  it('opens a link', async () => {
    await renderMessage({ body: 'Δείτε το example.com/vana.' });

    await userEvent.press(await screen.findByRole('link', { name: 'example.com/vana' }));

    expect(openURL).toHaveBeenCalledWith('https://example.com/vana');
  });

  it('saves a number in the text as a new client', async () => {
    const app = await renderMessage({ body: 'Πάρτε το 6940000177' });

    await userEvent.press(await screen.findByRole('link', { name: '6940000177' }));
    await pressButton('New client');

    await waitFor(() => expect(app.getPathname()).toBe('/client/new'));
    expect(app.getSearchParams().phone).toBe('+306940000177');
  });
});

describe('ScheduledMessageBubble', () => {
  it('says when it will be sent and opens its editor', async () => {
    const scheduledMessage = buildScheduledMessage({ clientId: client.id });
    const app = await renderApp({
      element: <ScheduledMessageBubble scheduledMessage={scheduledMessage} />,
      now: '2027-01-11T09:00:00+02:00',
    });

    await pressButton(/Will be sent tomorrow 10:00/);

    expect(app.getPathname()).toBe(`/scheduled-message/${scheduledMessage.id}`);
  });
});
