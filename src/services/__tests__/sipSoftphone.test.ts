import { createSipSoftphone } from '../sipSoftphone';

// Real JsSIP runs against a scripted SIP server and a peer connection without media.

const SDP = 'v=0\r\no=- 1 1 IN IP4 192.0.2.1\r\ns=-\r\nt=0 0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 8\r\n';
const credentials = {
  deviceId: 'device-1',
  webSocketUrl: 'wss://pbx.test/ws',
  uri: 'sip:phone@pbx.test',
  username: 'phone',
  password: 'secret',
  iceServers: [{ urls: ['stun:stun.test'] }],
};

let socket;
let connection;
let track;

class FakeWebSocket {
  OPEN = 1;
  readyState = 1;
  sentMessages = [];
  constructor() {
    socket = this;
  }
  send(message) {
    this.sentMessages.push(message);
  }
  close() {}
}

class FakePeerConnection {
  static initialGatheringState;
  iceGatheringState = FakePeerConnection.initialGatheringState;
  listeners = {};
  constructor(configuration) {
    this.configuration = configuration;
    connection = this;
  }
  addEventListener = (type, listener) => (this.listeners[type] = listener);
  removeEventListener() {}
  addTrack() {}
  getSenders = () => [{ track }];
  createOffer = async () => ({ sdp: SDP });
  createAnswer = async () => ({ sdp: SDP });
  setLocalDescription = async (description) => (this.localDescription = description);
  async setRemoteDescription() {}
  close() {}
}

const findSent = (prefix) => socket.sentMessages.findLast((message) => message.startsWith(prefix));
const readHeader = (message, name) => message.match(new RegExp(`^${name}: (.*)\r`, 'mi'))[1];

async function receiveMessage(lines, body = '') {
  const bodyHeaders = body ? ['Content-Type: application/sdp'] : [];
  socket.onmessage({ data: [...lines, ...bodyHeaders, `Content-Length: ${body.length}`, '', body].join('\r\n') });
  await jest.advanceTimersByTimeAsync(0);
}

function sendResponse(method, status, body) {
  const request = findSent(method);
  const headers = ['Via', 'From', 'Call-ID', 'CSeq', 'Contact'].map((name) => `${name}: ${readHeader(request, name)}`);
  return receiveMessage([`SIP/2.0 ${status}`, ...headers, `To: ${readHeader(request, 'To')};tag=pbx`], body);
}

function receiveInvite(callId) {
  return receiveMessage(
    [
      'INVITE sip:phone@pbx.test SIP/2.0',
      'Via: SIP/2.0/WSS pbx.test;branch=z9hG4bK1',
      'From: <sip:client@pbx.test>;tag=pbx',
      'To: <sip:phone@pbx.test>',
      'Call-ID: invite-1',
      'CSeq: 1 INVITE',
      'Contact: <sip:pbx.test>',
      `X-Call-Id: ${callId}`,
    ],
    SDP,
  );
}

function startRegistration() {
  const events = [];
  const onEvent = (event) => events.push(event);
  const registration = createSipSoftphone().openSession({ callId: 'call-1', credentials, onEvent });
  socket.onopen();
  return { registration, events };
}

async function openSession() {
  const { registration, events } = startRegistration();
  await sendResponse('REGISTER', '200 OK');
  return { session: await registration, events };
}

async function dialNumber() {
  const { session, events } = await openSession();
  session.dial('+306940000101');
  await jest.advanceTimersByTimeAsync(0);
  return { session, events };
}

beforeEach(() => {
  jest.useFakeTimers();
  track = { kind: 'audio', enabled: true, stop() {} };
  FakePeerConnection.initialGatheringState = 'complete';
  Object.assign(globalThis, {
    WebSocket: FakeWebSocket,
    RTCPeerConnection: FakePeerConnection,
    RTCSessionDescription: class {},
  });
  navigator.mediaDevices = { getUserMedia: async () => ({ getTracks: () => [track] }) };
});

test('a refused registration rejects', async () => {
  const rejection = expect(startRegistration().registration).rejects.toThrow('SIP registration failed');
  await sendResponse('REGISTER', '403 Forbidden');
  await rejection;
});

test('a registration with no response times out', async () => {
  const rejection = expect(startRegistration().registration).rejects.toThrow('no response in 8000 ms');
  await jest.advanceTimersByTimeAsync(8000);
  await rejection;
});

test('an INVITE is accepted at once after answer', async () => {
  const { session, events } = await openSession();
  session.answer();
  await receiveInvite('call-1');
  expect(findSent('SIP/2.0 200')).toContain(SDP);
  expect(events).toEqual([{ type: 'connected' }]);
});

test('an INVITE waits for answer', async () => {
  const { session } = await openSession();
  await receiveInvite('call-1');
  expect(findSent('SIP/2.0 200')).toBeUndefined();
  session.answer();
  await jest.advanceTimersByTimeAsync(0);
  expect(findSent('SIP/2.0 200')).toBeDefined();
});

test('the INVITE of another call is refused', async () => {
  const { session, events } = await openSession();
  session.answer();
  await receiveInvite('call-2');
  expect(findSent('SIP/2.0 486')).toBeDefined();
  expect(events).toEqual([]);
});

test('dial sends the call ID and uses the ICE servers of the credentials', async () => {
  await dialNumber();
  expect(readHeader(findSent('INVITE sip:+306940000101@pbx.test'), 'X-Call-Id')).toBe('call-1');
  expect(connection.configuration.iceServers).toEqual(credentials.iceServers);
});

test('an unreachable STUN server delays the INVITE by 1.5 s at most', async () => {
  FakePeerConnection.initialGatheringState = 'gathering';
  await dialNumber();
  connection.listeners.icecandidate({ candidate: { candidate: 'candidate:1 1 udp 1 192.0.2.2 9 typ host' } });
  await jest.advanceTimersByTimeAsync(1500);
  expect(findSent('INVITE')).toBeDefined();
});

test.each([
  ['486 Busy Here', 'busy'],
  ['480 Temporarily Unavailable', 'noAnswer'],
  ['403 Forbidden', 'failed'],
  ['503 Service Unavailable', 'failed'],
])('%s ends the call as %s', async (status, reason) => {
  const { events } = await dialNumber();
  await sendResponse('INVITE', '180 Ringing');
  await sendResponse('INVITE', status);
  expect(events).toEqual([{ type: 'ringing' }, { type: 'ended', reason }]);
});

test('mute set while ringing applies when the call connects', async () => {
  const { session } = await dialNumber();
  session.setMuted(true);
  await sendResponse('INVITE', '200 OK', SDP);
  expect(track.enabled).toBe(false);
});

test('a keypad tone is sent as SIP INFO', async () => {
  const { session } = await dialNumber();
  await sendResponse('INVITE', '200 OK', SDP);
  session.sendTone('5');
  expect(findSent('INFO')).toContain('Signal=5');
});

test('close hangs up and unregisters without an event', async () => {
  const { session, events } = await dialNumber();
  await sendResponse('INVITE', '200 OK', SDP);
  session.close();
  expect(findSent('BYE')).toBeDefined();
  expect(readHeader(findSent('REGISTER'), 'Expires')).toBe('0');
  expect(events).toEqual([{ type: 'connected' }]);
});
