import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileSharing } from '../fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareBytes(bytes) {
  await deviceFileSharing.shareCsv('clients.csv', Uint8Array.from(bytes).buffer);
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('the shared file keeps the byte order mark', async () => {
  const file = await shareBytes([0xef, 0xbb, 0xbf, 0x41]);

  expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x41]);
});

test('a second export with the same name replaces the first', async () => {
  await shareBytes([1, 2, 3]);

  const file = await shareBytes([4]);

  expect([...(await file.bytes())]).toEqual([4]);
});

test('clearing deletes the shared file', async () => {
  const file = await shareBytes([1]);

  await deviceFileSharing.clear();

  expect(file.exists).toBe(false);
});
