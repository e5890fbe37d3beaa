import { Platform, Share } from 'react-native';

import { deviceShareSheet } from '../shareSheet';

test('only iOS is trusted to report a share', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  expect(await deviceShareSheet.shareText('Έρχομαι.')).toBe(Platform.select({ ios: 'shared', android: 'unknown' }));
});
