import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { UploadFiles } from './uploadFiles';

const getDirectory = () => new Directory(Paths.document, 'uploads');
const getFile = (fileKey: string) => new File(getDirectory(), fileKey);

export const deviceUploadFiles: UploadFiles = {
  async storeFile(uri) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    const file = new File(uri);
    await file.move(directory);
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

  deleteFile(fileKey) {
    const file = getFile(fileKey);
    if (file.exists) file.delete();
  },

  deleteAllFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
