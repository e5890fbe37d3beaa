import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeShareSheet } from '../../../../dev/services/shareSheet';
import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildTemplate } from '../../../../dev/testing/factories/messaging';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { Composer } from '../Composer';

const client = buildClient({ name: 'Γιώργος Αντωνίου' });
const SUGGESTION_ROUTE = 'POST /clients/:id/reply-suggestion';

function renderComposer({ clientFields = {}, rows = {}, ...options } = {}) {
  return renderApp({
    element: <Composer clientId={client.id} />,
    now: '2027-01-11T09:00:00+02:00',
    rows: { clients: [{ ...client, ...clientFields }], ...rows },
    ...options,
  });
}

const getInput = () => screen.getByLabelText('Message');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });
const expectDraft = (text) => waitFor(() => expect(getInput()).toHaveDisplayValue(text));

async function pickTemplate() {
  await pressButton('Templates');
  await pressButton(/^Έρχομαι/);
}

/** A route that replies only when the test calls `sendReply`. */
function createDeferredRoute() {
  const { promise, resolve } = Promise.withResolvers();
  return { handler: () => promise, sendReply: (reply) => act(async () => resolve(reply)) };
}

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
});

describe('templates', () => {
  const visitTemplate = buildTemplate({ body: 'Ραντεβού {date} στις {time}.' });

  it('fills the name in the vocative', async () => {
    await renderComposer({ rows: { templates: [buildTemplate()] } });

    await pickTemplate();

    await expectDraft('Γεια σας Γιώργο, έρχομαι.');
  });

  it('drops the name of an unnamed client', async () => {
    await renderComposer({ clientFields: { name: '', salutation: '' }, rows: { templates: [buildTemplate()] } });

    await pickTemplate();

    await expectDraft('Γεια σας, έρχομαι.');
  });

  it('takes the date and time from the next appointment', async () => {
    const appointment = buildAppointment({ clientId: client.id, startAt: '2027-01-14T12:00:00+02:00' });
    await renderComposer({ rows: { templates: [visitTemplate], appointments: [appointment] } });

    await pickTemplate();

    await expectDraft('Ραντεβού Πέμπτη 14/1 στις 12:00.');
  });

  it('marks the gap and disables Send without an appointment', async () => {
    await renderComposer({ rows: { templates: [visitTemplate] } });

    await pickTemplate();

    expect(await screen.findByText('The date and time are missing.')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('fills a gap from the pickers', async () => {
    await renderComposer({ clientFields: { messageDraft: visitTemplate.body } });

    await pressButton('Fill in');
    await fillField(/^Time/, '17:30');
    await pressButton('Done');

    await expectDraft('Ραντεβού Τρίτη 12/1 στις 17:30.');
    expect(getSendButton()).toBeEnabled();
  });

  it('restores typed text after two replacements', async () => {
    await renderComposer({ rows: { templates: [buildTemplate()] } });
    await fillField('Message', 'Το δικό μου');
    await pickTemplate();
    await pickTemplate();

    await pressButton('Undo');

    await expectDraft('Το δικό μου');
  });
});

describe('AI suggestion', () => {
  const suggestionReply = { status: 200, body: { text: 'Θα περάσω αύριο.' } };

  it('fills the draft and sends nothing', async () => {
    const { server } = await renderComposer({ routes: { [SUGGESTION_ROUTE]: () => suggestionReply } });

    await pressButton('AI suggest');

    await expectDraft('Θα περάσω αύριο.');
    expect(server.getRows('messages')).toEqual([]);
  });

  it('can be undone to text that was typed while it loaded', async () => {
    const route = createDeferredRoute();
    await renderComposer({ routes: { [SUGGESTION_ROUTE]: route.handler } });
    await pressButton('AI suggest');
    await fillField('Message', 'Το δικό μου');
    await route.sendReply(suggestionReply);

    await pressButton('Undo');

    await expectDraft('Το δικό μου');
  });

  it('ignores the reply after Cancel', async () => {
    const route = createDeferredRoute();
    await renderComposer({ routes: { [SUGGESTION_ROUTE]: route.handler } });
    await pressButton('AI suggest');

    await pressButton('Cancel');
    await route.sendReply(suggestionReply);

    expect(screen.queryByText('Writing a suggestion…')).toBeNull();
    expect(getInput()).toHaveDisplayValue('');
  });

  it('names the hourly limit', async () => {
    await renderComposer({ routes: { [SUGGESTION_ROUTE]: () => buildErrorReply(429, 'throttled') } });

    await pressButton('AI suggest');

    expect(await screen.findByText(/hour’s limit of suggestions/)).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const { server } = await renderComposer({
      routes: { [SUGGESTION_ROUTE]: () => buildErrorReply(503, 'suggestion_unavailable') },
    });
    await pressButton('AI suggest');
    await screen.findByText('No suggestion this time.');
    server.setRoute(SUGGESTION_ROUTE, () => suggestionReply);

    await pressButton('Retry');

    await expectDraft('Θα περάσω αύριο.');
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
