import type { UploadFiles } from '../../src/services/uploadFiles';

interface FakeUploadFiles extends UploadFiles {
  fileKeys: Set<string>;
  uploadedUris: string[];
  replyStatus: number;
}

export function createFakeUploadFiles(): FakeUploadFiles {
  const files: FakeUploadFiles = {
    fileKeys: new Set(),
    uploadedUris: [],
    replyStatus: 204,
    async storeFile(uri) {
      files.fileKeys.add(uri);
      return uri;
    },
    getFileUri: (fileKey) => fileKey,
    async uploadFile(_fileKey, target) {
      files.uploadedUris.push(target.uri);
      return files.replyStatus;
    },
    deleteFile: (fileKey) => void files.fileKeys.delete(fileKey),
    deleteTemporaryFiles: () => undefined,
    deleteAllFiles: () => files.fileKeys.clear(),
  };
  return files;
}

/** A browser has no file system, so the key is a data URL that holds the whole file and needs no deletion. */
export const browserUploadFiles: UploadFiles = {
  async storeFile(uri) {
    const blob = await (await fetch(uri)).blob();
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result));
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  },
  getFileUri: (fileKey) => fileKey,
  async uploadFile(fileKey, { uri, headers }) {
    const body = new FormData();
    body.append('photo', await (await fetch(fileKey)).blob(), 'photo.jpg');
    return (await fetch(uri, { method: 'PUT', headers, body })).status;
  },
  deleteFile: () => undefined,
  deleteTemporaryFiles: () => undefined,
  deleteAllFiles: () => undefined,
};
