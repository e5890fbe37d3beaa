import { File } from 'expo-file-system';

import { createDevicePhotoCache } from '../photoCache';

const photoCache = createDevicePhotoCache();
const downloadFile = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => {
  await file.write('photo');
  return file;
});

const loadPhoto = (path, suffix = '') =>
  photoCache.loadPhoto({ path, uri: `https://server${path}${suffix}`, headers: {} });

beforeEach(async () => {
  await photoCache.prunePhotos([]);
  downloadFile.mockClear();
});

test('a photo is downloaded once', async () => {
  await Promise.all([loadPhoto('/request-photos/a'), loadPhoto('/request-photos/a')]);
  await loadPhoto('/request-photos/a');

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('pruning deletes both sizes of a photo that is not retained', async () => {
  const uris = [
    await loadPhoto('/request-photos/a'),
    await loadPhoto('/request-photos/b'),
    await loadPhoto('/request-photos/b', '/thumbnail'),
  ];

  await photoCache.prunePhotos(['/request-photos/a']);

  expect(uris.map((uri) => new File(uri).exists)).toEqual([true, false, false]);
});
