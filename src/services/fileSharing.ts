import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharing {
  shareCsv(fileName: string, content: ArrayBuffer): Promise<void>;
  /** Deletes the shared files, which outlive `shareCsv` because the receiving app may read them later. */
  clear(): Promise<void>;
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const deviceFileSharing: FileSharing = {
  async shareCsv(fileName, content) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async clear() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
