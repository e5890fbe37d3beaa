import type { PhotoCache, RemotePhoto } from '../../src/services/photoCache';

interface FakePhotoCache extends PhotoCache {
  cachedPhotos: Map<string, { path: string; localUri: string }>;
  sharedUris: string[];
}

/** Keeps local URIs in memory. The default `download`, for Jest, makes no request. */
export function createFakePhotoCache(
  download = async (photo: RemotePhoto) => `file://${new URL(photo.uri).pathname}`,
): FakePhotoCache {
  const cachedPhotos: FakePhotoCache['cachedPhotos'] = new Map();
  const sharedUris: string[] = [];
  return {
    cachedPhotos,
    sharedUris,
    async loadPhoto(photo) {
      const localUri = cachedPhotos.get(photo.uri)?.localUri ?? (await download(photo));
      cachedPhotos.set(photo.uri, { path: photo.path, localUri });
      return localUri;
    },
    async sharePhoto(localUri) {
      sharedUris.push(localUri);
    },
    async prunePhotos(retainedPaths) {
      for (const [uri, { path }] of cachedPhotos) {
        if (!retainedPaths.includes(path)) cachedPhotos.delete(uri);
      }
    },
  };
}

/** For the browser: downloads into an object URL, and shares a photo by opening it in a new tab. */
export function createBrowserPhotoCache(): PhotoCache {
  const cache = createFakePhotoCache(async ({ uri, headers }) => {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
    return URL.createObjectURL(await response.blob());
  });
  return {
    ...cache,
    async sharePhoto(localUri) {
      window.open(localUri);
    },
  };
}
