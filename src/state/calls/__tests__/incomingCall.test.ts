import { createPhone, flushPromises } from '../../../../dev/testing/callHarness';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';

let phone;
let warn;

beforeEach(() => {
  phone = createPhone();
  warn = jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => warn.mockRestore());

async function ringPhone() {
  const runtime = await phone.launchApp();
  await phone.putCallRow();
  return runtime;
}

async function emitSystemEvent(type, fields = {}) {
  phone.systemCallUi.emitEvent({ type, callId: phone.row.id, ...fields });
  await flushPromises();
}

async function connectCall() {
  const runtime = await ringPhone();
  await emitSystemEvent('answered');
  phone.getSession().emitEvent({ type: 'connected' });
  await phone.putCallRow({ phase: 'active' });
  return runtime;
}

describe('ringing', () => {
  test('a ringing call on the server rings the phone and registers it, without answering', async () => {
    await ringPhone();
    expect(phone.getCall()).toMatchObject({ ...phone.systemCall, phase: 'incoming' });
    expect(phone.getSystemStatus()).toBe('ringing');
    expect(phone.getSession().isAnswered).toBe(false);
  });

  test('a cached call that has stopped ringing does not ring', async () => {
    phone.server.setRoute('GET /calls/:id', () => ({ status: 200, body: { ...phone.row, phase: 'ended' } }));
    await ringPhone();
    expect(phone.getCall()).toBeNull();
  });

  test('the push of a call that already rings registers no second session', async () => {
    await ringPhone();
    await emitSystemEvent('incoming', { call: phone.systemCall });
    expect(phone.countRequests('/sip-credentials')).toBe(1);
  });

  test.each([
    ['another phone answers', { phase: 'connecting' }, 'answeredElsewhere'],
    ['the caller gives up', { phase: 'ended', status: 'missed' }, 'unanswered'],
  ])('ringing stops when %s', async (_, changes, systemStatus) => {
    await ringPhone();
    await phone.putCallRow(changes);
    expect(phone.getSystemStatus()).toBe(systemStatus);
    expect(phone.getSession().isClosed).toBe(true);
    expect(phone.countRequests('/decline')).toBe(0);
  });

  test('ringing stops by polling when no event arrives', async () => {
    await ringPhone();
    phone.server.setRoute('GET /calls/:id', () => ({ status: 200, body: { ...phone.row, phase: 'active' } }));
    await jest.advanceTimersByTimeAsync(2000);
    expect(phone.getCall().outcome).toBe('answeredElsewhere');
  });

  test('ringing stops after 35 s when the server is unreachable', async () => {
    await ringPhone();
    phone.server.setOnline(false);
    await jest.advanceTimersByTimeAsync(35_000);
    expect(phone.getCall().outcome).toBe('missed');
  });

  test('a push stops ringing at once after a sign-out', async () => {
    await (await phone.launchApp()).signOut();
    await emitSystemEvent('incoming', { call: phone.systemCall });
    expect(phone.systemCallUi.statusByCallId.get(phone.row.id)).toBe('unanswered');
  });

  test('a push that wakes a signed-out app stops ringing at once', async () => {
    await phone.tokenStore.clear();
    await emitSystemEvent('incoming', { call: phone.systemCall });
    await phone.launchApp();
    expect(phone.systemCallUi.statusByCallId.get(phone.row.id)).toBe('failed');
  });

  test('declining on the system screen tells the server', async () => {
    await ringPhone();
    await emitSystemEvent('endedByUser');
    expect(phone.countRequests('/decline')).toBe(1);
    expect(phone.getCall().outcome).toBe('declined');
  });

  test('a call that the system refuses keeps ringing on the other phones', async () => {
    await ringPhone();
    await emitSystemEvent('endedBySystem');
    expect(phone.getCall().outcome).toBe('missed');
    expect(phone.countRequests('/decline')).toBe(0);
  });
});

describe('answering', () => {
  test('a call answered before the app started connects with no screen', async () => {
    await emitSystemEvent('incoming', { call: phone.systemCall });
    await emitSystemEvent('answered');
    await phone.launchApp();
    expect(phone.getSession().isAnswered).toBe(true);
    phone.getSession().emitEvent({ type: 'connected' });
    expect(phone.getSystemStatus()).toBe('connected');
  });

  test('the server hears of the answer only once a late registration completes', async () => {
    phone.softphone.register = () => new Promise((resolve) => setTimeout(resolve, 5000));
    await ringPhone();
    await emitSystemEvent('answered');
    expect(phone.countRequests('/answer')).toBe(0);
    await jest.advanceTimersByTimeAsync(5000);
    expect(phone.countRequests('/answer')).toBe(1);
  });

  test('a registration that failed while ringing is retried', async () => {
    phone.softphone.register = jest.fn().mockRejectedValueOnce(new Error('The network is not up yet.'));
    await ringPhone();
    await emitSystemEvent('answered');
    expect(phone.getSession().isAnswered).toBe(true);
  });

  test('a phone that cannot register fails and leaves the call to the other phones', async () => {
    phone.softphone.register = jest.fn().mockRejectedValue(new Error('Forbidden'));
    await ringPhone();
    await emitSystemEvent('answered');
    expect(phone.getCall().outcome).toBe('failed');
    expect(phone.countRequests('/answer') + phone.countRequests('/decline')).toBe(0);
  });

  test('a denied microphone leaves the call to the other phones', async () => {
    phone.permissions.statuses.microphone = 'denied';
    await ringPhone();
    await emitSystemEvent('answered');
    expect(phone.getCall().outcome).toBe('microphoneDenied');
    expect(phone.countRequests('/answer') + phone.countRequests('/decline')).toBe(0);
  });

  test.each([
    ['answered_elsewhere', 'answeredElsewhere'],
    ['call_ended', 'callerHungUp'],
  ])('the refusal %s ends the call as %s', async (code, outcome) => {
    phone.server.setRoute('POST /calls/:id/answer', () => buildErrorReply(400, code));
    await ringPhone();
    await emitSystemEvent('answered');
    expect(phone.getCall().outcome).toBe(outcome);
    expect(phone.getSession()).toMatchObject({ isAnswered: false, isClosed: true });
  });

  test('the system echo of an answer in the app sends no second request', async () => {
    const { callController } = await ringPhone();
    callController.answerCall();
    await emitSystemEvent('answered');
    expect(phone.countRequests('/answer')).toBe(1);
  });

  test('an INVITE that never arrives fails the call and releases it', async () => {
    await ringPhone();
    await emitSystemEvent('answered');
    await jest.advanceTimersByTimeAsync(30_000);
    expect(phone.getCall().outcome).toBe('failed');
    expect(phone.countRequests('/decline')).toBe(1);
  });
});

describe('during the call', () => {
  test('no timeout ends a long call', async () => {
    await connectCall();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(phone.getCall()).toMatchObject({ phase: 'connected', isRecording: true });
  });

  test('mute on the system screen mutes the microphone', async () => {
    await connectCall();
    await emitSystemEvent('muteChanged', { isMuted: true });
    expect(phone.getSession().isMuted).toBe(true);
  });

  test('the microphone is muted for as long as the system holds the call', async () => {
    const { callController } = await connectCall();
    await emitSystemEvent('holdChanged', { isHeld: true });
    expect(phone.getSession().isMuted).toBe(true);
    callController.resumeCall();
    expect(phone.getSession().isMuted).toBe(false);
  });

  test('hang-up on the system screen closes the session without declining', async () => {
    await connectCall();
    await emitSystemEvent('endedByUser');
    expect(phone.getSession().isClosed).toBe(true);
    expect(phone.countRequests('/decline')).toBe(0);
  });

  test('a second call does not interrupt', async () => {
    await connectCall();
    await emitSystemEvent('incoming', { call: { ...phone.systemCall, id: 'second-call' } });
    expect(phone.systemCallUi.statusByCallId.get('second-call')).toBe('unanswered');
    expect(phone.getCall()).toMatchObject({ id: phone.row.id, phase: 'connected' });
  });

  test('the call ends when the server says so and the BYE is lost', async () => {
    await connectCall();
    await phone.putCallRow({ phase: 'ended', status: 'answered', endReason: 'completed' });
    expect(phone.getSystemStatus()).toBe('remoteEnded');
  });

  test('the call goes on when the server missed its start and presumes a failure', async () => {
    await connectCall();
    await phone.putCallRow({ phase: 'ended', status: 'missed', endReason: 'failed', answeredAt: null });
    expect(phone.getCall().phase).toBe('connected');
  });

  test('lost media ends the call as dropped', async () => {
    await connectCall();
    phone.getSession().emitEvent({ type: 'ended', reason: 'failed' });
    expect(phone.getCall().outcome).toBe('dropped');
  });

  test('signing out hangs up', async () => {
    const runtime = await connectCall();
    await runtime.signOut();
    expect(phone.getSession().isClosed).toBe(true);
    expect(phone.systemCallUi.statusByCallId.get(phone.row.id)).toBe('failed');
  });
});
