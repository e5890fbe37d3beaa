import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeShareSheet } from '../../../../dev/services/shareSheet';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { client, createDeferredRoute, expectDraft, getInput, getSendButton, renderComposer } from './renderComposer';

describe('sending an SMS', () => {
  it('sends the text and empties the draft', async () => {
    const { server } = await renderComposer();
    await fillField('Message', ' Έρχομαι. ');

    await pressButton('Send');

    await expectDraft('');
    expect(server.getRows('messages')).toMatchObject([{ clientId: client.id, channel: 'sms', body: 'Έρχομαι.' }]);
  });

  it('keeps what is typed while the message is being sent', async () => {
    const route = createDeferredRoute();
    await renderComposer({ routes: { 'POST /messages': route.handler } });
    await fillField('Message', 'Πρώτο.');
    await pressButton('Send');

    await fillField('Message', 'Πρώτο. Δεύτερο');
    await route.sendReply(undefined);

    await expectDraft('Δεύτερο');
  });

  it('shows a refusal and keeps the text', async () => {
    await renderComposer({ routes: { 'POST /messages': () => buildErrorReply(400, 'daily_cap_reached') } });
    await fillField('Message', 'Έρχομαι.');

    await pressButton('Send');

    expect(await screen.findByText(/today’s SMS limit/)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Έρχομαι.');
  });

  it('counts the remaining characters and the segments', async () => {
    await renderComposer();

    await fillField('Message', 'α'.repeat(71));

    expect(screen.getByText('541 of 612 left · 2 SMS')).toBeOnTheScreen();
  });

  it('disables Send over the limit and says how much to remove', async () => {
    await renderComposer();

    await fillField('Message', 'α'.repeat(615));

    expect(screen.getByText('Remove 3 characters (limit 612)')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('disables Send offline and says why', async () => {
    await renderComposer({ isOnline: false });

    await fillField('Message', 'Έρχομαι.');

    expect(screen.getByText(/Sending needs a connection/)).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('replaces Send for a client without a mobile', async () => {
    await renderComposer({ clientFields: { phones: ['+302100000101'] } });

    expect(await screen.findByRole('button', { name: 'No mobile' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  it('has no input for the hidden number', async () => {
    await renderComposer({ clientFields: { phones: [], isHiddenNumber: true } });

    expect(await screen.findByText('You can’t message a hidden number.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('draft', () => {
  it('is stored on the client after a pause', async () => {
    const { server } = await renderComposer();

    await fillField('Message', 'Μισό λεπτό');

    await waitFor(() => expect(server.getRows('clients')[0].messageDraft).toBe('Μισό λεπτό'), { timeout: 3000 });
  });

  it('follows an edit made on another phone', async () => {
    const { server } = await renderComposer({ clientFields: { messageDraft: 'Παλιό' } });

    await act(async () => server.putRow('clients', { ...client, messageDraft: 'Νέο' }));

    await expectDraft('Νέο');
  });
});

describe('Viber', () => {
  async function shareText(text) {
    await fillField('Message', text);
    await pressButton(/Switch to Viber/);
    await pressButton('Share to Viber');
  }

  it('shares the text and records it', async () => {
    const shareSheet = createFakeShareSheet();
    const { server } = await renderComposer({ services: { shareSheet } });

    await shareText('Έρχομαι.');

    await expectDraft('');
    expect(shareSheet.sharedTexts).toEqual(['Έρχομαι.']);
    expect(server.getRows('messages')).toMatchObject([{ channel: 'viber_share', body: 'Έρχομαι.' }]);
  });

  it('records nothing and keeps the text when the sheet is dismissed', async () => {
    const { server } = await renderComposer({ services: { shareSheet: createFakeShareSheet('dismissed') } });

    await shareText('Έρχομαι.');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Share to Viber' })).toBeEnabled());
    expect(getInput()).toHaveDisplayValue('Έρχομαι.');
    expect(server.getRows('messages')).toEqual([]);
  });

  it('records a share of unknown result once the technician confirms it', async () => {
    const { server } = await renderComposer({ services: { shareSheet: createFakeShareSheet('unknown') } });
    await shareText('Έρχομαι.');

    await pressButton('Yes, I sent it');

    await expectDraft('');
    expect(server.getRows('messages')).toMatchObject([{ channel: 'viber_share', body: 'Έρχομαι.' }]);
  });

  it('keeps the text of a share of unknown result that the technician denies', async () => {
    const { server } = await renderComposer({ services: { shareSheet: createFakeShareSheet('unknown') } });
    await shareText('Έρχομαι.');

    await pressButton('No');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Share to Viber' })).toBeEnabled());
    expect(getInput()).toHaveDisplayValue('Έρχομαι.');
    expect(server.getRows('messages')).toEqual([]);
  });

  it('offers to record a share again after a failure', async () => {
    const routes = { 'POST /messages': () => buildErrorReply(503, 'server_error') };
    const { server } = await renderComposer({ routes });
    await shareText('Έρχομαι.');
    await screen.findByText('Shared, but not recorded in the thread.');

    await pressButton('Retry');

    await waitFor(() => expect(server.requests.filter(({ path }) => path === '/messages')).toHaveLength(2));
  });
});

describe('attach menu', () => {
  it.each([
    ['Book appointment', '/appointment/new'],
    ['New quote', '/quote/new'],
    ['Schedule message', '/scheduled-message/new'],
    ['Job note', '/note/new'],
  ])('%s opens its editor for the client', async (label, pathname) => {
    const app = await renderComposer();
    await pressButton('More actions');

    await pressButton(label);

    expect([app.getPathname(), app.getSearchParams().clientId]).toEqual([pathname, client.id]);
  });

  it('opens the photo request in place of the menu', async () => {
    await renderComposer();
    await pressButton('More actions');

    await pressButton('Request photo');

    expect(await screen.findByRole('heading', { name: /photo/i })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Job note' })).toBeNull();
  });
});
