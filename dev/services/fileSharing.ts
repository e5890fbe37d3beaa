import type { FileSharing } from '../../src/services/fileSharing';

/** Saves the file as a browser download. */
export const browserFileSharing: FileSharing = {
  async shareCsv(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async clear() {},
};

export function createFakeFileSharing(): FileSharing & { files: Map<string, ArrayBuffer> } {
  const files = new Map<string, ArrayBuffer>();
  return {
    files,
    shareCsv: async (fileName, content) => void files.set(fileName, content),
    clear: async () => files.clear(),
  };
}
