import * as Notifications from 'expo-notifications';

import { createDevicePushService } from '../devicePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

function buildResponse(path) {
  return { notification: { request: { identifier: 'push-1', content: { title: 'T', body: 'B', data: { path } } } } };
}

function listenForTaps(lastResponse) {
  const handleOpen = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(lastResponse);
  createDevicePushService().onOpen(handleOpen);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { handleOpen, emitResponse };
}

test('register returns the device token', async () => {
  expect(await createDevicePushService().register()).toBe('device-token');
});

test.each([
  ['T', true],
  [null, false],
])('a push with the title %p is shown in the foreground: %p', async (title, isShown) => {
  createDevicePushService();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const behavior = await handleNotification({ request: { content: { title, body: null, data: {} } } });
  expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown });
});

test('a tap reports the path of the push', () => {
  const { handleOpen, emitResponse } = listenForTaps(null);
  emitResponse(buildResponse('/tasks'));
  expect(handleOpen).toHaveBeenCalledWith({ title: 'T', body: 'B', path: '/tasks' });
});

test('the tap that launched the app is reported once', () => {
  const { handleOpen, emitResponse } = listenForTaps(buildResponse('/tasks'));
  expect(handleOpen).toHaveBeenCalledTimes(1);
  emitResponse(buildResponse('/tasks'));
  expect(handleOpen).toHaveBeenCalledTimes(1);
});

test.each([undefined, 7, 'https://example.com', '//example.com'])('the path %p is not an app route', (path) => {
  const { handleOpen } = listenForTaps(buildResponse(path));
  expect(handleOpen.mock.lastCall[0].path).toBeNull();
});
