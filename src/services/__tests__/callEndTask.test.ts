import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { operatingSystem } from '../../../dev/testing/callKitTelecom';
import { registerCallEndTask } from '../callEndTask';

jest.mock('expo-callkit-telecom', () => jest.requireActual('../../../dev/testing/callKitTelecom').callKitTelecom);
jest.mock('expo-notifications', () => ({ registerTaskAsync: async () => null }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const getStatuses = () => operatingSystem.getSessions().map((session) => session.status);

let sessionId;

function runTask(payload) {
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask({ data: payload });
}

function receiveCallEndPush(serverCallId) {
  const callEnded = JSON.stringify({ serverCallId, reason: 'answeredElsewhere' });
  return runTask({ notification: null, data: { messageType: 'callEnded', callEnded } });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  operatingSystem.reset();
  registerCallEndTask();
  sessionId = operatingSystem.receiveVoipPush({ serverCallId: 'call-1', caller: { id: '+306940000101' } });
});

test('the push stops the ringing of its call', async () => {
  await receiveCallEndPush('call-1');
  expect(getStatuses()).toEqual([]);
});

test('the push of an earlier call leaves the phone ringing', async () => {
  await receiveCallEndPush('call-0');
  expect(getStatuses()).toEqual(['ringing']);
});

test('the push does not end a call that was answered on this phone', async () => {
  operatingSystem.tapAnswer(sessionId);
  await receiveCallEndPush('call-1');
  expect(getStatuses()).toEqual(['connecting']);
});

test.each([
  ['an ordinary push', { notification: {}, data: { path: '/tasks' } }],
  ['a tap on a notification', { actionIdentifier: 'default', notification: {} }],
])('%s leaves the phone ringing', async (_, payload) => {
  await runTask(payload);
  expect(getStatuses()).toEqual(['ringing']);
});
