import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { UploadFiles } from './uploadFiles';

const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

const getDirectory = () => new Directory(Paths.document, 'uploads');
const getFile = (fileKey: string) => new File(getDirectory(), fileKey);

export const deviceUploadFiles: UploadFiles = {
  async storeFile(uri) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    const file = new File(uri);
    await file.copy(directory, { overwrite: true });
    return file.name;
  },

  getFileUri: (fileKey) => getFile(fileKey).uri,

  async uploadFile(fileKey, { uri, headers }) {
    const { status } = await getFile(fileKey).upload(uri, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'photo',
      mimeType: 'image/jpeg',
      headers,
      // A background session waits for a connection indefinitely, so it would never report a failure.
      sessionType: 'foreground',
    });
    return status;
  },

  deleteFile: (fileKey) => deleteIfPresent(getFile(fileKey)),

  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },

  deleteAllFiles: () => deleteIfPresent(getDirectory()),
};

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
