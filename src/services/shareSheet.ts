import { Share } from 'react-native';

export type ShareResult = 'shared' | 'dismissed';

export interface ShareSheet {
  /** Opens the system share sheet. Android does not report a dismissal, so there the result is always `shared`. */
  shareText(text: string): Promise<ShareResult>;
}

export const deviceShareSheet: ShareSheet = {
  async shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.sharedAction ? 'shared' : 'dismissed';
  },
};
