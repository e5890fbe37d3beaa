import { act, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';

const clients = [buildClient(), buildClient()];

async function renderWithCachedPhotos() {
  const app = await renderApp({ url: '/quotes', rows: { clients } });
  const { photoCache } = app.services;
  for (const { id } of clients) await photoCache.loadPhoto({ clientId: id, uri: `http://server/${id}`, headers: {} });
  return { ...app, getCachedClientIds: () => [...photoCache.cachedPhotos.values()].map(({ clientId }) => clientId) };
}

test('deleting a client on another phone deletes only its cached photos', async () => {
  const { server, getCachedClientIds } = await renderWithCachedPhotos();

  await act(async () => server.deleteRow('clients', clients[0].id));

  await waitFor(() => expect(getCachedClientIds()).toEqual([clients[1].id]));
});

test('signing out deletes every cached photo', async () => {
  const { runtime, getCachedClientIds } = await renderWithCachedPhotos();

  await act(() => runtime.signOut());

  expect(getCachedClientIds()).toEqual([]);
});
