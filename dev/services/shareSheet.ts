import type { ShareResult, ShareSheet } from '../../src/services/shareSheet';

interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
}

/** For Jest: answers every share with `result` and records the texts that were shared. */
export function createFakeShareSheet(result: ShareResult = 'shared'): FakeShareSheet {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    async shareText(text) {
      if (result === 'shared') sharedTexts.push(text);
      return result;
    },
  };
}

/** For the browser: shows the text in a confirmation dialog, where OK shares and Cancel dismisses. */
export const browserShareSheet: ShareSheet = {
  async shareText(text) {
    return window.confirm(text) ? 'shared' : 'dismissed';
  },
};
