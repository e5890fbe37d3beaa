import { setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export const deviceClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
