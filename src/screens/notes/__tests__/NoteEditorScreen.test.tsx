import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildNote } from '../../../../dev/testing/factories/notes';
import { renderApp } from '../../../../dev/testing/renderApp';

const client = buildClient();
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const renderNewNote = (options = {}) =>
  renderApp({ url: `/note/new?clientId=${client.id}`, rows: { clients: [client] }, ...options });
const renderNote = (note) => renderApp({ url: `/note/${note.id}`, rows: { clients: [client], notes: [note] } });

test('saves the text of a note', async () => {
  const { server } = await renderNewNote();
  await fireEvent.changeText(screen.getByLabelText('What happened on the job'), 'Άλλαξα βαλβίδα ');

  await pressButton('Save');

  await waitFor(() => expect(server.getRows('notes')).toMatchObject([{ clientId: client.id, text: 'Άλλαξα βαλβίδα' }]));
});

test('an empty note is not saved', async () => {
  await renderNewNote();

  await pressButton('Save');

  expect(screen.getByText('Write something or add a photo.')).toBeOnTheScreen();
});

test('a photo saved offline uploads after its note once the connection returns', async () => {
  const { server, services } = await renderNewNote({ isOnline: false });
  services.photoPicker.pickedUris = ['file:///boiler.jpg'];
  await pressButton('Library');
  await pressButton('Save');
  expect(services.uploadFiles.uploadedUris).toEqual([]);

  await act(async () => server.setOnline(true));

  await waitFor(() => expect(services.uploadFiles.uploadedUris).toHaveLength(1));
  expect(services.uploadFiles.uploadedUris[0]).toContain(`/notes/${server.getRows('notes')[0].id}/photos/`);
});

test('a full phone keeps the editor open with its text', async () => {
  const { services } = await renderNewNote();
  jest.spyOn(services.uploadFiles, 'storeFile').mockRejectedValue(new Error('ENOSPC'));
  services.photoPicker.pickedUris = ['file:///boiler.jpg'];
  await fireEvent.changeText(screen.getByLabelText('What happened on the job'), 'Διαρροή');
  await pressButton('Library');

  await pressButton('Save');

  expect(await screen.findByText(/could not be stored/)).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened on the job')).toHaveDisplayValue('Διαρροή');
});

test('a refused camera offers the system settings', async () => {
  const { services } = await renderNewNote();
  services.photoPicker.pickedUris = null;
  await pressButton('Camera');

  await pressButton('Open settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('removes an uploaded photo', async () => {
  const { server } = await renderNote(buildNote({ clientId: client.id, photoIds: ['first', 'second'] }));
  await pressButton('Remove photo 2');

  await pressButton('Save');

  await waitFor(() => expect(server.getRows('notes')).toMatchObject([{ removedPhotoIds: ['second'] }]));
});

test('deletes a note after confirmation', async () => {
  const { server } = await renderNote(buildNote({ clientId: client.id }));
  await pressButton('Delete note');

  await pressButton('Delete');

  await waitFor(() => expect(server.getRows('notes')).toEqual([]));
});

test('the editor keeps its text when another phone deletes the client', async () => {
  const { server } = await renderNewNote();
  await fireEvent.changeText(screen.getByLabelText('What happened on the job'), 'Άλλαξα βαλβίδα');

  await act(async () => server.deleteRow('clients', client.id));

  expect(screen.getByDisplayValue('Άλλαξα βαλβίδα')).toBeOnTheScreen();
});
