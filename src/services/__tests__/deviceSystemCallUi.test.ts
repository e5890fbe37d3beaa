import { operatingSystem } from '../../../dev/testing/callKitTelecom';
import { createDeviceSystemCallUi } from '../deviceSystemCallUi';

jest.mock('expo-callkit-telecom', () => jest.requireActual('../../../dev/testing/callKitTelecom').callKitTelecom);

const call = { id: 'call-1', clientId: 'client-1', phoneNumber: '+306940000101', displayName: 'Μαρία' };
const voipPush = {
  eventId: call.id,
  serverCallId: call.id,
  hasVideo: false,
  caller: { id: call.phoneNumber, displayName: call.displayName },
  metadata: { clientId: call.clientId },
};

const flushEvents = () => jest.runAllTimersAsync();
const getStatuses = () => operatingSystem.getSessions().map((session) => session.status);

async function startApp() {
  const events = [];
  const systemCallUi = createDeviceSystemCallUi();
  systemCallUi.onEvent((event) => events.push(event));
  await flushEvents();
  return { systemCallUi, events };
}

async function startRingingApp() {
  const app = await startApp();
  const sessionId = operatingSystem.receiveVoipPush(voipPush);
  await flushEvents();
  app.events.length = 0;
  return { ...app, sessionId };
}

beforeEach(() => {
  jest.useFakeTimers();
  operatingSystem.reset();
});

describe('on a cold start', () => {
  test('reports the call that woke the app, once', async () => {
    operatingSystem.receiveVoipPush(voipPush);
    const { events } = await startApp();
    expect(events).toEqual([{ type: 'incoming', call }]);
  });

  test('reports the call before an answer that preceded JavaScript', async () => {
    operatingSystem.tapAnswer(operatingSystem.receiveVoipPush(voipPush));
    const { events } = await startApp();
    expect(events).toEqual([
      { type: 'incoming', call },
      { type: 'answered', callId: call.id },
    ]);
  });

  test('ignores the queued answer of a call that has ended', async () => {
    const sessionId = operatingSystem.receiveVoipPush(voipPush);
    operatingSystem.tapAnswer(sessionId);
    operatingSystem.tapEnd(sessionId);
    const { events } = await startApp();
    expect(events).toEqual([]);
  });

  test('reports the tap in the call history that launched the app', () => {
    const handleRedial = jest.fn();
    operatingSystem.sendEvent('CallIntentReceived', { handle: call.phoneNumber });
    createDeviceSystemCallUi().onRedial(handleRedial);
    expect(handleRedial).toHaveBeenCalledWith(call.phoneNumber);
  });
});

describe('ringing', () => {
  test('a withheld caller has no phone number', async () => {
    const { events } = await startApp();
    operatingSystem.receiveVoipPush({ ...voipPush, caller: { id: 'anonymous', displayName: 'Απόκρυψη' } });
    await flushEvents();
    expect(events[0].call.phoneNumber).toBe('');
  });

  test('rings with the display name when no push arrives', async () => {
    const { systemCallUi } = await startApp();
    void systemCallUi.showIncomingCall(call);
    await flushEvents();
    expect(operatingSystem.getSessions()).toMatchObject([
      { status: 'ringing', remoteParticipants: [{ id: call.phoneNumber, displayName: 'Μαρία' }] },
    ]);
  });

  test('rings once when the push arrives first', async () => {
    const { systemCallUi } = await startRingingApp();
    void systemCallUi.showIncomingCall(call);
    await flushEvents();
    expect(getStatuses()).toEqual(['ringing']);
  });

  test('rings once when the push arrives late', async () => {
    const { systemCallUi, events } = await startApp();
    void systemCallUi.showIncomingCall(call);
    await flushEvents();
    operatingSystem.receiveVoipPush(voipPush);
    await flushEvents();
    expect(getStatuses()).toEqual(['ringing']);
    expect(events.map((event) => event.type)).toEqual(['incoming']);
  });

  test('a push for a call that has ended stops ringing at once', async () => {
    const { systemCallUi, events } = await startApp();
    await systemCallUi.endCall(call.id, 'answeredElsewhere');
    operatingSystem.receiveVoipPush(voipPush);
    await flushEvents();
    expect(getStatuses()).toEqual([]);
    expect(events).toEqual([]);
  });
});

describe('answering', () => {
  test('the system call stays connecting until the audio connects', async () => {
    const { systemCallUi, sessionId } = await startRingingApp();
    operatingSystem.tapAnswer(sessionId);
    await flushEvents();
    expect(getStatuses()).toEqual(['connecting']);
    await systemCallUi.reportConnected(call.id);
    expect(getStatuses()).toEqual(['connected']);
  });

  test('an answer in the app connects even when the audio precedes the answer event', async () => {
    const { systemCallUi } = await startRingingApp();
    await Promise.all([systemCallUi.answerCall(call), systemCallUi.reportConnected(call.id)]);
    await flushEvents();
    expect(getStatuses()).toEqual(['connected']);
  });

  test('an answer on the system screen is not requested again', async () => {
    const { systemCallUi, sessionId } = await startRingingApp();
    operatingSystem.tapAnswer(sessionId);
    await systemCallUi.answerCall(call);
    expect(operatingSystem.getPendingAnswerCount()).toBe(1);
  });

  test('an answer with no ringing system call starts one for the audio', async () => {
    const { systemCallUi } = await startApp();
    await systemCallUi.answerCall(call);
    await systemCallUi.reportConnected(call.id);
    expect(getStatuses()).toEqual(['connected']);
  });

  test('a failure while connecting resolves the answer action and ends the call', async () => {
    const { systemCallUi, sessionId } = await startRingingApp();
    operatingSystem.tapAnswer(sessionId);
    await systemCallUi.endCall(call.id, 'failed');
    expect(operatingSystem.getPendingAnswerCount()).toBe(0);
    expect(getStatuses()).toEqual([]);
  });
});

describe('ending', () => {
  test.each([
    ['tapEnd', 'endedByUser'],
    ['expireCall', 'endedBySystem'],
    ['refuseTelecomCall', 'endedBySystem'],
    ['resetProvider', 'endedBySystem'],
  ])('%s is reported once, as %s', async (action, type) => {
    const { events, sessionId } = await startRingingApp();
    operatingSystem[action](sessionId);
    await flushEvents();
    expect(events).toEqual([{ type, callId: call.id }]);
  });

  test.each(['endedByUser', 'remoteEnded'])('endCall with %s is not reported back', async (reason) => {
    const { systemCallUi, events } = await startRingingApp();
    await systemCallUi.endCall(call.id, reason);
    await flushEvents();
    expect(getStatuses()).toEqual([]);
    expect(events).toEqual([]);
  });
});

describe('during a call', () => {
  test('an outgoing call is refused while another exists, and later requests still run', async () => {
    const { systemCallUi } = await startRingingApp();
    await expect(systemCallUi.showOutgoingCall({ ...call, id: 'call-2' })).rejects.toThrow('already exists');
    await systemCallUi.endCall(call.id, 'remoteEnded');
    expect(getStatuses()).toEqual([]);
  });

  test('mute and hold on the system screen are reported', async () => {
    const { events, sessionId } = await startRingingApp();
    operatingSystem.sendEvent('SetMutedAction', { id: sessionId, isMuted: true });
    operatingSystem.sendEvent('SetHeldAction', { id: sessionId, isOnHold: true });
    await flushEvents();
    expect(events).toEqual([
      { type: 'muteChanged', callId: call.id, isMuted: true },
      { type: 'holdChanged', callId: call.id, isHeld: true },
    ]);
  });

  test('a route change reports whether the speaker is on', async () => {
    const { systemCallUi, events } = await startRingingApp();
    systemCallUi.setSpeaker(true);
    expect(events).toEqual([{ type: 'speakerChanged', isSpeakerOn: true }]);
  });
});

test('a revoked VoIP token is reported as empty', () => {
  const handleToken = jest.fn();
  operatingSystem.changeVoipToken('token-1');
  createDeviceSystemCallUi().onVoipToken(handleToken);
  expect(handleToken).toHaveBeenLastCalledWith('token-1');
  operatingSystem.changeVoipToken(null);
  expect(handleToken).toHaveBeenLastCalledWith('');
});
