import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../../dev/services/memoryStorage';
import { ACCOUNT_ID } from '../../../../dev/testing/factories/base';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildNote } from '../../../../dev/testing/factories/notes';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const client = buildClient({ name: 'Ήρα Νικολάου' });
const otherClient = buildClient({ name: 'Άρης Δήμου', phones: [] });
const note = buildNote({ clientId: client.id });
const FILE_KEY = 'file:///boiler.jpg';

/** Adds a photo to the note offline while another phone deletes `deletedRow`, then reconnects and opens the list. */
async function openNotSaved({ collection = 'notes', deletedRow = note, text = note.text } = {}) {
  const rows = { clients: [client, otherClient], notes: [note] };
  const app = await renderApp({ url: `/note/${note.id}`, rows, isOnline: false });
  const { photoPicker, uploadFiles } = app.services;
  photoPicker.pickedUris = [FILE_KEY];
  await fillField('What happened on the job', text);
  await pressButton('Library');
  await pressButton('Save');
  uploadFiles.replyStatus = 404;
  await act(async () => {
    app.server.deleteRow(collection, deletedRow.id);
    app.server.setOnline(true);
  });
  await pressButton('Review');
  uploadFiles.replyStatus = 204;
  return { ...app, uploadFiles };
}

async function expectUploadToNewNote({ server, services }, clientId) {
  await waitFor(() => expect(server.getRows('notes')).toMatchObject([{ clientId }]));
  const path = `/notes/${server.getRows('notes')[0].id}/photos/`;
  await waitFor(() => expect(services.uploadFiles.uploadedUris.at(-1)).toContain(path));
}

test('the unsent photo of a note that another phone deleted stays under Not saved', async () => {
  const { uploadFiles } = await openNotSaved();

  expect(screen.getByText('1 photo of a note')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(uploadFiles.fileKeys).toContain(FILE_KEY);
});

test('the unsent text and the photo of a deleted note are both listed', async () => {
  await openNotSaved({ text: 'Στάζει ακόμα' });

  expect(await screen.findByText('Στάζει ακόμα')).toBeOnTheScreen();
  expect(screen.getByText('1 photo of a note')).toBeOnTheScreen();
});

test('the photo is saved in a new note of the same client', async () => {
  const app = await openNotSaved();

  await pressButton('Save in a new note');

  await expectUploadToNewNote(app, client.id);
  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('the photo of a deleted client is saved for the client that the user picks', async () => {
  const app = await openNotSaved({ collection: 'clients', deletedRow: client });
  await pressButton('Save in a new note');

  await pressButton(/Άρης Δήμου/);

  await expectUploadToNewNote(app, otherClient.id);
});

test('Discard deletes the file after a confirmation', async () => {
  const { uploadFiles } = await openNotSaved();
  await pressButton('Discard');

  await userEvent.press((await screen.findAllByRole('button', { name: 'Discard' })).at(-1));

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(uploadFiles.fileKeys.size).toBe(0);
});

test('an upload that 0.1.0 stored without its client can be saved', async () => {
  const storage = createMemoryStorage();
  const upload = { id: crypto.randomUUID(), noteId: note.id, fileKey: FILE_KEY, hasFailed: false };
  await storage.multiSet([[`outbox/1/${ACCOUNT_ID}/uploads`, JSON.stringify([upload])]]);
  const app = await renderApp({ url: '/not-saved', rows: { clients: [client] }, services: { storage } });
  await pressButton('Save in a new note');

  await pressButton(/Ήρα Νικολάου/);

  await expectUploadToNewNote(app, client.id);
});
