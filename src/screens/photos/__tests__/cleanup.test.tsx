import { act, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildNote } from '../../../../dev/testing/factories/notes';
import { buildRequest } from '../../../../dev/testing/factories/quotes';
import { renderApp } from '../../../../dev/testing/renderApp';

const clients = [buildClient(), buildClient()];
const requestPath = '/request-photos/a';
const request = buildRequest({ clientId: clients[0].id, photoPaths: [requestPath] });
const note = buildNote({ clientId: clients[1].id, photoIds: ['b', 'c'] });
const notePaths = [`/notes/${note.id}/photos/b`, `/notes/${note.id}/photos/c`];

async function renderWithCachedPhotos() {
  const app = await renderApp({ url: '/quotes', rows: { clients, requests: [request], notes: [note] } });
  const { photoCache } = app.services;
  for (const path of [requestPath, ...notePaths]) {
    await photoCache.loadPhoto({ path, uri: `http://server${path}`, headers: {} });
  }
  return { ...app, getCachedPaths: () => [...photoCache.cachedPhotos.values()].map(({ path }) => path) };
}

test('deleting a client on another phone deletes only its cached photos', async () => {
  const { server, getCachedPaths } = await renderWithCachedPhotos();

  await act(async () => server.deleteRow('clients', clients[0].id));

  await waitFor(() => expect(getCachedPaths()).toEqual(notePaths));
});

test('removing a photo from a note deletes only its cached copy', async () => {
  const { server, getCachedPaths } = await renderWithCachedPhotos();

  await act(async () => server.putRow('notes', { ...note, photoIds: ['c'], removedPhotoIds: ['b'] }));

  await waitFor(() => expect(getCachedPaths()).toEqual([requestPath, notePaths[1]]));
});

test('signing out deletes every cached photo', async () => {
  const { runtime, getCachedPaths } = await renderWithCachedPhotos();

  await act(() => runtime.signOut());

  expect(getCachedPaths()).toEqual([]);
});
