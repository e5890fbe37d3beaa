import { Platform, Share } from 'react-native';

export type ShareResult = 'shared' | 'dismissed' | 'unknown';

export interface ShareSheet {
  /** Opens the system share sheet. Android resolves as soon as the sheet opens, so there the result is `unknown`. */
  shareText(text: string): Promise<ShareResult>;
}

export const deviceShareSheet: ShareSheet = {
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    if (Platform.OS === 'android') return 'unknown';
    return action === Share.sharedAction ? 'shared' : 'dismissed';
  },
};
