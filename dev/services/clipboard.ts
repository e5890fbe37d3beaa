import type { Clipboard } from '../../src/services/clipboard';

interface FakeClipboard extends Clipboard {
  copiedTexts: string[];
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    async copyText(text) {
      copiedTexts.push(text);
    },
    readText: async () => copiedTexts.at(-1) ?? '',
  };
}
