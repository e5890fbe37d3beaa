import { screen } from '@testing-library/react-native';

import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildTemplate } from '../../../../dev/testing/factories/messaging';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { client, createDeferredRoute, expectDraft, getInput, getSendButton, renderComposer } from './renderComposer';

const SUGGESTION_ROUTE = 'POST /clients/:id/reply-suggestion';

async function pickTemplate() {
  await pressButton('Templates');
  await pressButton(/^Έρχομαι/);
}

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

  it('proposes an appointment that was booked after the gap was drafted', async () => {
    const appointments = [buildAppointment({ clientId: client.id, startAt: '2027-01-14T12:00:00+02:00' })];
    await renderComposer({ clientFields: { messageDraft: visitTemplate.body }, rows: { appointments } });

    await pressButton('Fill in');
    await pressButton('Done');

    await expectDraft('Ραντεβού Πέμπτη 14/1 στις 12:00.');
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
