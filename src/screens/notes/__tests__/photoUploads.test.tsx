import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeUploadFiles } from '../../../../dev/services/uploadFiles';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildNote } from '../../../../dev/testing/factories/notes';
import { renderApp } from '../../../../dev/testing/renderApp';
import { uploadsAdded } from '../../../state/photoUploadsSlice';
import { NoteBubble } from '../NoteBubble';

const client = buildClient();
const note = buildNote({ clientId: client.id });
const FILE_KEY = 'file:///boiler.jpg';

const renderBubble = (services) =>
  renderApp({ element: <NoteBubble note={note} />, rows: { clients: [client], notes: [note] }, services });

async function queueUpload({ replyStatus }) {
  const uploadFiles = Object.assign(createFakeUploadFiles(), { replyStatus, fileKeys: new Set([FILE_KEY]) });
  const app = await renderBubble({ uploadFiles });
  const upload = { id: 'photo', noteId: note.id, fileKey: FILE_KEY, hasFailed: false };
  await act(async () => app.store.dispatch(uploadsAdded([upload])));
  return { ...app, uploadFiles };
}

test('a successful upload deletes the local file', async () => {
  const { uploadFiles } = await queueUpload({ replyStatus: 204 });

  await waitFor(() => expect(uploadFiles.fileKeys.size).toBe(0));
});

test('a failed upload keeps the file and says so', async () => {
  const { uploadFiles } = await queueUpload({ replyStatus: 503 });

  expect(await screen.findByText('1 photo did not upload. It stays on your phone.')).toBeOnTheScreen();
  expect(uploadFiles.fileKeys).toContain(FILE_KEY);
});

test('Retry sends a failed upload again', async () => {
  const { uploadFiles } = await queueUpload({ replyStatus: 503 });
  uploadFiles.replyStatus = 204;

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(uploadFiles.fileKeys.size).toBe(0));
});

test('a failed upload resumes after a restart', async () => {
  const { services, unmount, uploadFiles } = await queueUpload({ replyStatus: 503 });
  await unmount();
  uploadFiles.replyStatus = 204;

  await renderBubble({ uploadFiles, storage: services.storage });

  await waitFor(() => expect(uploadFiles.fileKeys.size).toBe(0));
});

test('sign-out leaves neither the file nor the queue', async () => {
  const { runtime, services, uploadFiles } = await queueUpload({ replyStatus: 503 });

  await act(() => runtime.signOut());

  expect(uploadFiles.fileKeys.size).toBe(0);
  expect(await services.storage.getAllKeys()).toEqual([]);
});
