import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface RemotePhoto {
  /** The API path of the photo, which its thumbnail shares. */
  path: string;
  uri: string;
  headers: Record<string, string>;
}

export interface PhotoCache {
  /** Returns the URI of a local copy of `photo`, which is downloaded on first use. */
  loadPhoto(photo: RemotePhoto): Promise<string>;
  sharePhoto(localUri: string): Promise<void>;
  /** Deletes the copies of every photo whose path is not in `retainedPaths`. */
  prunePhotos(retainedPaths: readonly string[]): Promise<void>;
}

function toFileName(path: string): string {
  return path.slice(1).replaceAll('/', '-');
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
      const file = new File(rootDirectory, toFileName(photo.path), `${toFileName(new URL(photo.uri).pathname)}.jpg`);
      if (file.exists) return file.uri;
      const download =
        downloadsByUri.get(photo.uri) ?? downloadPhoto(photo, file).finally(() => downloadsByUri.delete(photo.uri));
      downloadsByUri.set(photo.uri, download);
      return download;
    },
    sharePhoto: (localUri) => shareAsync(localUri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
    async prunePhotos(retainedPaths) {
      if (!rootDirectory.exists) return;
      const retainedNames = new Set(retainedPaths.map(toFileName));
      for (const photoDirectory of rootDirectory.list()) {
        if (!retainedNames.has(photoDirectory.name)) photoDirectory.delete();
      }
    },
  };
}
