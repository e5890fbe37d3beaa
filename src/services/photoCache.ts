import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface RemotePhoto {
  clientId: string;
  uri: string;
  headers: Record<string, string>;
}

export interface PhotoCache {
  /** Returns the URI of a local copy of `photo`, which is downloaded on first use. */
  loadPhoto(photo: RemotePhoto): Promise<string>;
  sharePhoto(localUri: string): Promise<void>;
  /** Deletes the copies of every client that is not in `retainedClientIds`. */
  prunePhotos(retainedClientIds: ReadonlySet<string>): Promise<void>;
}

export function createDevicePhotoCache(): PhotoCache {
  const rootDirectory = new Directory(Paths.cache, 'photos');
  const downloadsByUri = new Map<string, Promise<string>>();

  async function downloadPhoto({ uri, headers }: RemotePhoto, file: File): Promise<string> {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // On Android an interrupted download leaves a partial file, which must not get the final name.
    const partialFile = new File(file.parentDirectory, `${file.name}.part`);
    await File.downloadFileAsync(uri, partialFile, { headers, idempotent: true });
    await partialFile.move(file);
    return file.uri;
  }

  return {
    async loadPhoto(photo) {
      const fileName = `${new URL(photo.uri).pathname.slice(1).replaceAll('/', '-')}.jpg`;
      const file = new File(rootDirectory, photo.clientId, fileName);
      if (file.exists) return file.uri;
      const download =
        downloadsByUri.get(photo.uri) ?? downloadPhoto(photo, file).finally(() => downloadsByUri.delete(photo.uri));
      downloadsByUri.set(photo.uri, download);
      return download;
    },
    sharePhoto: (localUri) => shareAsync(localUri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
    async prunePhotos(retainedClientIds) {
      if (!rootDirectory.exists) return;
      for (const clientDirectory of rootDirectory.list()) {
        if (!retainedClientIds.has(clientDirectory.name)) clientDirectory.delete();
      }
    },
  };
}
