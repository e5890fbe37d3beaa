// Steps of SIPp scenarios. SIPp exits with 0 only if exactly the expected messages arrive.
import { getVoicePath } from './audio';

/** The test listens here to what the client hears. */
export const CLIENT_RTP_PORT = 16000;
export const TONE_PAYLOAD_TYPE = 101;

const NO_BODY = 'Content-Length: 0';
const CONTACT = 'Contact: <sip:sipp@127.0.0.1:[local_port]>';
const SDP = `Content-Type: application/sdp
Content-Length: [len]

v=0
o=- 1 1 IN IP4 127.0.0.1
s=-
c=IN IP4 127.0.0.1
t=0 0
m=audio ${CLIENT_RTP_PORT} RTP/AVP 8 ${TONE_PAYLOAD_TYPE}
a=rtpmap:8 PCMA/8000
a=rtpmap:${TONE_PAYLOAD_TYPE} telephone-event/8000`;

/** `transaction` names the Via branch, which a CANCEL and the ACK of a refusal share with their INVITE. */
function sendRequest(method: string, sequenceNumber: number, transaction: string, lines = NO_BODY): string {
  const toTag = method === 'ACK' || method === 'BYE' ? '[peer_tag_param]' : '';
  return `<send><![CDATA[
${method} sip:[service]@[remote_ip]:[remote_port] SIP/2.0
Via: SIP/2.0/UDP 127.0.0.1:[local_port];branch=z9hG4bK-[pid]-${transaction}
From: <sip:[from_user]@127.0.0.1>;tag=[pid]
To: <sip:[service]@127.0.0.1>${toTag}
Call-ID: [call_id]
CSeq: ${sequenceNumber} ${method}
Max-Forwards: 70
${CONTACT}
${lines}

]]></send>`;
}

function sendResponse(status: string, { toTag = ';tag=[pid]', body = NO_BODY } = {}): string {
  return `<send><![CDATA[
SIP/2.0 ${status}
[last_Via:]
[last_From:]
[last_To:]${toTag}
[last_Call-ID:]
[last_CSeq:]
${CONTACT}
${body}

]]></send>`;
}

const expectResponse = (status: number) => `<recv response="${status}"/>`;
const expectRequest = (method: string) => `<recv request="${method}"/>`;
const allowResponse = (status: number) => `<recv response="${status}" optional="true"/>`;
const pause = (durationMs: number) => `<pause milliseconds="${durationMs}"/>`;

const speak = () => `<nop><action><exec rtp_stream="${getVoicePath('client')},-1,8"/></action></nop>`;
const invite = (headers = '') => [sendRequest('INVITE', 1, 'invite', headers + SDP), allowResponse(100)];
// Asterisk sends a second 180 when it dials the phone.
const connect = () => [
  ...invite(),
  expectResponse(180),
  allowResponse(180),
  expectResponse(200),
  sendRequest('ACK', 1, 'ack'),
  speak(),
];
const acknowledgeRefusal = (status: number) => [expectResponse(status), sendRequest('ACK', 1, 'invite')];
const awaitHangUp = () => [expectRequest('BYE'), sendResponse('200 OK', { toTag: '' })];

/** What a client who calls the business number does. */
export const caller = {
  talkUntilHangUp: () => [...connect(), ...awaitHangUp()],
  hangUpAfterAnswer: (delayMs: number) => [
    ...connect(),
    pause(delayMs),
    sendRequest('BYE', 2, 'bye'),
    expectResponse(200),
  ],
  abandon: ({ headers = '' } = {}) => [
    ...invite(headers),
    expectResponse(180),
    pause(1000),
    sendRequest('CANCEL', 1, 'invite'),
    expectResponse(200),
    ...acknowledgeRefusal(487),
  ],
  ringUntilRefused: (status: number) => [...invite(), expectResponse(180), ...acknowledgeRefusal(status)],
  expectRefusal: (status: number) => [...invite(), ...acknowledgeRefusal(status)],
};

/** What a client whom the technician calls does. */
export const callee = {
  talkUntilHangUp: () => [
    expectRequest('INVITE'),
    sendResponse('180 Ringing'),
    pause(1000),
    sendResponse('200 OK', { body: SDP }),
    expectRequest('ACK'),
    speak(),
    ...awaitHangUp(),
  ],
  refuse: (status: string, { shouldRing = false } = {}) => [
    expectRequest('INVITE'),
    ...(shouldRing ? [sendResponse('180 Ringing'), pause(1000)] : []),
    sendResponse(status),
    expectRequest('ACK'),
  ],
};

export function registerPhone(username: string, password: string, expectedStatus: number): string[] {
  return [
    sendRequest('REGISTER', 1, 'challenge'),
    '<recv response="401" auth="true"/>',
    sendRequest('REGISTER', 2, 'register', `[authentication username=${username} password=${password}]\n${NO_BODY}`),
    expectResponse(expectedStatus),
  ];
}
