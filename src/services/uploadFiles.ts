export interface UploadTarget {
  uri: string;
  headers: Record<string, string>;
}

/** Holds photos until the server has them. Files have keys, because iOS moves the app's directory on an update. */
export interface UploadFiles {
  /** Copies the temporary file at `uri` to storage that the system does not purge, and returns its key. */
  storeFile(uri: string): Promise<string>;
  getFileUri(fileKey: string): string;
  /** PUTs the file as the multipart field `photo` and returns the HTTP status. Rejects on a network error. */
  uploadFile(fileKey: string, target: UploadTarget): Promise<number>;
  deleteFile(fileKey: string): void;
  /** Deletes the copies that picking and compressing photos left in the cache directory. */
  deleteTemporaryFiles(): void;
  deleteAllFiles(): void;
}
