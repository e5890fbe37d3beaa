import { test } from './support/fixtures';

test('inbox', async ({ phone }) => {
  await phone.open('/');
  await phone.capture('inbox');
  await phone.tap('inbox:filters.missed', 'radio');
  await phone.capture('inbox-missed');
  await phone.search('θερμοσιφ');
  await phone.capture('inbox-search', 'inbox:results.items');
  await phone.search('ξξξ');
  await phone.capture('inbox-no-results', 'common:noResults');
});

test('thread with a summarized call', async ({ phone, findRow }) => {
  const client = await findRow('clients', { name: 'Μαρία Παπαδάκη' });
  const call = await findRow('calls', { clientId: client.id, status: 'answered' });
  await phone.open(`/thread/${client.id}`);
  await phone.capture('thread');
  await phone.open(`/thread/${client.id}?itemId=${call.id}`);
  await phone.capture('thread-call', 'thread:summary.nextSteps');
  await phone.tap('thread:transcript.title');
  await phone.capture('thread-transcript-sheet');
  await phone.tap('common:close');
  await phone.tap('requests:viewer.photo');
  await phone.capture('photo-viewer');
});

test('composer', async ({ phone, findRow }) => {
  await phone.open(`/thread/${(await findRow('clients', { name: 'Νίκος Αλεξίου' })).id}`);
  await phone.tap('messaging:composer.templates');
  await phone.capture('composer-templates-sheet');
  await phone.tap('common:close');
  await phone.tap('messaging:composer.attach');
  await phone.capture('composer-attach-sheet');
  await phone.tap('messaging:attach.photoRequest');
  await phone.capture('composer-photo-request-sheet', 'requests:photo.explanation');
  await phone.tap('common:close');
  await phone.tap('messaging:composer.attach');
  await phone.tap('messaging:attach.detailsRequest');
  await phone.capture('composer-details-request-sheet', 'requests:details.explanation');
  await phone.tap('common:close');
  await phone.goOffline();
  await phone.capture('thread-offline');
  await phone.fill('messaging:composer.message', 'Θα έρθω {date} στις {time}.');
  await phone.capture('composer-gaps', 'messaging:gaps.both');
  await phone.tap('messaging:gaps.fill');
  await phone.capture('composer-gaps-sheet', 'messaging:gaps.title');
});

test('threads of each kind', async ({ phone, findRow }) => {
  const clients = {
    'accepted-quote': { name: 'Κώστας Δημητρίου' },
    note: { name: 'Σωτήρης Λάμπρου' },
    details: { name: 'Βασίλης Τσακίρης' },
    'hidden-number': { isHiddenNumber: true },
    'missed-call': { name: '', hasMissedCall: true, isHiddenNumber: false },
    'new-caller': { name: '', previewKind: 'call_summary' },
    blocked: { isBlocked: true },
    landline: { name: 'Ουρανία Πέτρου' },
  };
  for (const [name, fields] of Object.entries(clients)) {
    await phone.open(`/thread/${(await findRow('clients', fields)).id}`);
    await phone.capture(`thread-${name}`);
  }
  await phone.tap('messaging:composer.noMobile');
  await phone.capture('composer-no-mobile-sheet', 'messaging:composer.noMobileTitle');
});

test('templates', async ({ phone, findRow }) => {
  await phone.open('/templates');
  await phone.capture('templates');
  await phone.open(`/template/${(await findRow('templates')).id}`);
  await phone.capture('template-editor');
  await phone.tap('templates:delete');
  await phone.capture('template-delete-dialog');
});

test('scheduled messages', async ({ phone, findRow }) => {
  await phone.open('/scheduled-messages');
  await phone.capture('scheduled-pending');
  await phone.tap('scheduled:status.failed', 'tab');
  await phone.capture('scheduled-failed');
  await phone.open(`/scheduled-message/${(await findRow('scheduledMessages', { status: 'pending' })).id}`);
  await phone.capture('scheduled-editor');
  await phone.tap('scheduled:cancel');
  await phone.capture('scheduled-cancel-dialog');
});

test('job note', async ({ phone, findRow }) => {
  const client = await findRow('clients', { name: 'Σωτήρης Λάμπρου' });
  await phone.open(`/note/${(await findRow('notes', { clientId: client.id })).id}`);
  await phone.capture('note-editor');
  await phone.tap('notes:delete');
  await phone.capture('note-delete-dialog');
});
