import { CLIENT_NUMBER, createPhone, flushPromises } from '../../../../dev/testing/callHarness';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';

let phone;
let warn;

beforeEach(() => {
  phone = createPhone();
  warn = jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => warn.mockRestore());

async function placeCall() {
  const { callController } = await phone.launchApp();
  callController.placeCall(CLIENT_NUMBER);
  await flushPromises();
  return callController;
}

test('the softphone dials the call that the server accepted', async () => {
  await placeCall();
  const [row] = phone.server.getRows('calls');
  expect(phone.getSession()).toMatchObject({ callId: row.id, dialedNumber: CLIENT_NUMBER });
  expect(phone.getCall().displayName).toBe('Μαρία Παπαδάκη');
});

test('a refused call never reaches the softphone', async () => {
  phone.server.setRoute('POST /calls', () => buildErrorReply(400, 'premium_number'));
  await placeCall();
  expect(phone.getCall()).toMatchObject({ outcome: 'refused', refusalCode: 'premium_number' });
  expect(phone.softphone.sessions).toEqual([]);
});

test('an unreachable server fails the call', async () => {
  phone.server.setRoute('POST /calls', () => ({ status: 502 }));
  await placeCall();
  expect(phone.getCall().outcome).toBe('failed');
});

test('a call that the system refuses is released on the server', async () => {
  phone.systemCallUi.showOutgoingCall = () => Promise.reject(new Error('Another call is active.'));
  await placeCall();
  expect(phone.getCall().outcome).toBe('failed');
  expect(phone.getSession()).toMatchObject({ dialedNumber: null, isClosed: true });
  expect(phone.countRequests('/decline')).toBe(1);
});

test('hanging up before the server replies releases the call and dials nothing', async () => {
  const { callController } = await phone.launchApp();
  callController.placeCall(CLIENT_NUMBER);
  callController.hangUp();
  await flushPromises();
  expect(phone.countRequests('/decline')).toBe(1);
  expect(phone.softphone.sessions).toEqual([]);
});

test('hanging up during the registration closes it and dials nothing', async () => {
  phone.softphone.register = () => new Promise((resolve) => setTimeout(resolve, 1000));
  (await placeCall()).hangUp();
  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.getSession()).toMatchObject({ dialedNumber: null, isClosed: true });
});

test('a second placeCall during a call does nothing', async () => {
  (await placeCall()).placeCall('+306940000102');
  await flushPromises();
  expect(phone.server.getRows('calls')).toHaveLength(1);
});

test.each([
  ['busy', 'busy'],
  ['declined', 'busy'],
  ['no_answer', 'noAnswer'],
  ['failed', 'failed'],
])('the end reason %s, arriving before the SIP response, gives %s', async (endReason, outcome) => {
  await placeCall();
  await phone.putCallRow({ phase: 'ended', status: 'failed', endReason });
  expect(phone.getCall().outcome).toBe(outcome);
});

test('a late event of the previous call leaves the next call alone', async () => {
  const callController = await placeCall();
  const previousSession = phone.getSession();
  callController.hangUp();
  callController.placeCall(CLIENT_NUMBER);
  previousSession.emitEvent({ type: 'ended', reason: 'busy' });
  phone.systemCallUi.emitEvent({ type: 'endedBySystem', callId: previousSession.callId });
  expect(phone.getCall().phase).toBe('connecting');
});
