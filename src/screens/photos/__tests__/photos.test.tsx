import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakePhotoCache } from '../../../../dev/services/photoCache';
import { renderApp } from '../../../../dev/testing/renderApp';
import { PhotoGrid } from '../PhotoGrid';

const photos = [{ path: '/request-photos/a' }, { path: '/request-photos/b' }];

async function renderGrid({ photoCache = createFakePhotoCache(), ...props } = {}) {
  const element = <PhotoGrid photos={photos} {...props} />;
  return { ...(await renderApp({ element, services: { photoCache } })), photoCache };
}

test('thumbnails are downloaded with the bearer token', async () => {
  const download = jest.fn(async () => 'file:///photo.jpg');

  await renderGrid({ photoCache: createFakePhotoCache(download) });

  expect(download).toHaveBeenCalledWith({
    path: '/request-photos/a',
    uri: expect.stringMatching(/\/request-photos\/a\/thumbnail$/),
    headers: { Authorization: 'Bearer test-token' },
  });
});

test('the viewer opens at the tapped photo and shares it at full size', async () => {
  const { photoCache } = await renderGrid();
  await fireEvent.press(screen.getByRole('button', { name: 'Photo 2 of 2' }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Share', disabled: false }));

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(photoCache.sharedUris).toEqual(['file:///request-photos/b']);
});

test('a photo that failed to load can be retried and then shared', async () => {
  const download = jest.fn().mockRejectedValue(new Error('Network request failed'));
  await renderGrid({ photoCache: createFakePhotoCache(download), photos: photos.slice(0, 1) });
  await fireEvent.press(screen.getByRole('button', { name: 'Photo 1 of 1' }));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  download.mockResolvedValue('file:///photo.jpg');

  await fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Share', disabled: false })).toBeOnTheScreen();
});

test('the viewer does not cover a screen that opens above its own', async () => {
  await renderGrid();
  await fireEvent.press(screen.getByRole('button', { name: 'Photo 2 of 2' }));

  await act(async () => router.push('/dialer'));

  expect(screen.queryByText('2 of 2', { includeHiddenElements: true })).toBeNull();
});

test('the remove button reports the index of its photo', async () => {
  const onRemove = jest.fn();
  await renderGrid({ onRemove });

  await fireEvent.press(screen.getByRole('button', { name: 'Remove photo 2' }));

  expect(onRemove).toHaveBeenCalledWith(1);
});
