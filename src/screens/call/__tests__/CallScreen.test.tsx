import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { callRoutes, DIALED_CLIENT_ID } from '../../../../dev/testing/callRoutes';
import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildCall } from '../../../../dev/testing/factories/calls';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildQuote } from '../../../../dev/testing/factories/quotes';
import { buildTask } from '../../../../dev/testing/factories/tasks';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../../dev/testing/renderApp';

const phoneNumber = '+306940000101';
const client = buildClient({ id: DIALED_CLIENT_ID, name: 'Μαρία Παπαδάκη', phones: [phoneNumber] });
const threadPath = `/thread/${client.id}`;
const ringingCall = buildCall({ clientId: client.id, fromNumber: phoneNumber, phase: 'ringing', status: null });

let app;

const advanceTime = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const getSession = () => app.services.softphone.sessions.at(-1);

async function runAction(action) {
  await act(async () => action());
  await advanceTime();
}

const putCall = (changes) => runAction(() => app.server.putRow('calls', { ...ringingCall, ...changes }));
const emitSoftphoneEvent = (event) => runAction(() => getSession().emitEvent(event));

async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function openApp({ rows, routes, ...options } = {}) {
  app = await renderApp({
    now: '2027-01-11T12:00:00+02:00',
    rows: { clients: [client], ...rows },
    routes: { ...callRoutes, ...routes },
    ...options,
  });
}

async function connectCall(options) {
  await openApp(options);
  await putCall();
  await pressControl('Answer');
  await emitSoftphoneEvent({ type: 'connected' });
  await putCall({ phase: 'active' });
}

async function placeCall(options) {
  await openApp(options);
  await runAction(() => app.runtime.callController.placeCall(phoneNumber));
}

describe('an incoming call', () => {
  test('shows the name and number of a client', async () => {
    await openApp();
    await putCall();
    expect(screen.getByRole('heading', { name: 'Μαρία Παπαδάκη' })).toBeOnTheScreen();
    expect(screen.getByText('694 000 0101')).toBeOnTheScreen();
  });

  test('shows the number and "New client" for an unknown caller', async () => {
    await openApp({ rows: { clients: [{ ...client, name: '' }] } });
    await putCall();
    expect(screen.getByRole('heading', { name: '694 000 0101' })).toBeOnTheScreen();
    expect(screen.getByText('New client')).toBeOnTheScreen();
  });

  test('shows "Hidden number" for a withheld caller', async () => {
    await openApp({ rows: { clients: [{ ...client, name: '', phones: [], isHiddenNumber: true }] } });
    await putCall({ fromNumber: '' });
    expect(screen.getByRole('heading', { name: 'Hidden number' })).toBeOnTheScreen();
    expect(screen.queryByText('New client')).toBeNull();
  });

  test('shows the last summary', async () => {
    const calls = [
      buildCall({ clientId: client.id, startedAt: '2027-01-04T07:12:00.000Z', summary: 'Παλιά βλάβη.' }),
      buildCall({ clientId: client.id, startedAt: '2027-01-11T07:12:00.000Z', summary: 'Στάζει ο θερμοσίφωνας.' }),
    ];
    await openApp({ rows: { calls } });
    await putCall();
    expect(screen.getByText('Last call · today 09:12')).toBeOnTheScreen();
    expect(screen.getByText('Στάζει ο θερμοσίφωνας.')).toBeOnTheScreen();
  });

  test('shows the next appointment', async () => {
    const appointment = buildAppointment({
      clientId: client.id,
      startAt: '2027-01-12T08:00:00.000Z',
      address: 'Αιόλου 12',
    });
    await openApp({ rows: { appointments: [appointment] } });
    await putCall();
    expect(screen.getByText('Tomorrow 10:00 · Αιόλου 12')).toBeOnTheScreen();
  });

  test('shows the open quote', async () => {
    await openApp({
      rows: { quotes: [buildQuote({ clientId: client.id, status: 'viewed', grossTotalCents: 15790 })] },
    });
    await putCall();
    expect(screen.getByText(/^Quote .*157.90.* · viewed$/)).toBeOnTheScreen();
  });

  test('shows two open tasks and counts the rest', async () => {
    const tasks = [false, false, false, true].map((done) => buildTask({ clientId: client.id, title: 'Σιφόνι', done }));
    await openApp({ rows: { tasks } });
    await putCall();
    expect(screen.getAllByText('Σιφόνι')).toHaveLength(2);
    expect(screen.getByText('and 1 more task')).toBeOnTheScreen();
  });

  test('Decline returns to the previous screen', async () => {
    await openApp();
    await putCall();
    await pressControl('Decline');
    expect(app.getPathname()).toBe('/');
  });

  test('says when another phone answered', async () => {
    await openApp();
    await putCall();
    await putCall({ phase: 'connecting' });
    expect(screen.getByText('The call was answered on another phone.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });

  test('links to Settings when the microphone is denied', async () => {
    await openApp();
    app.services.permissions.statuses.microphone = 'denied';
    await putCall();
    await pressControl('Answer');
    await pressControl('Open settings');
    expect(app.services.permissions.openSettingsCount).toBe(1);
  });
});

describe('a call that arrives', () => {
  async function ringOverSheet() {
    await openApp({ url: threadPath });
    await pressControl('Templates');
    await putCall();
    await advanceTime(1000);
  }

  test('hides an open sheet', async () => {
    await ringOverSheet();
    expect(screen.queryByRole('heading', { name: 'Message templates' })).toBeNull();
  });

  test('shows the sheet again once it ends', async () => {
    await ringOverSheet();
    await pressControl('Decline');
    await advanceTime(1000);
    expect(screen.getByRole('heading', { name: 'Message templates' })).toBeOnTheScreen();
  });

  test('cancels an open dialog', async () => {
    await openApp({ url: '/dialer?phone=6981112233' });
    app.services.permissions.statuses.microphone = 'denied';
    await pressControl('Call');
    expect(screen.getByText('No microphone')).toBeOnTheScreen();
    await putCall();
    expect(screen.queryByText('No microphone')).toBeNull();
  });
});

describe('an active call', () => {
  test('shows Recording only after the notice', async () => {
    await openApp();
    await putCall();
    await pressControl('Answer');
    await emitSoftphoneEvent({ type: 'connected' });
    expect(screen.getByText('Recording notice')).toBeOnTheScreen();
    await putCall({ phase: 'active' });
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('shows the elapsed time', async () => {
    await connectCall();
    await advanceTime(84_000);
    expect(screen.getByText('01:24')).toBeOnTheScreen();
  });

  test('Mute mutes the microphone', async () => {
    await connectCall();
    await pressControl('Mute', 'switch');
    expect(getSession().isMuted).toBe(true);
    expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
  });

  test('Speaker routes the audio to the speaker', async () => {
    await connectCall();
    await pressControl('Speaker', 'switch');
    expect(app.services.systemCallUi.isSpeakerOn).toBe(true);
  });

  test('the keypad sends tones and shows them', async () => {
    await connectCall();
    for (const name of ['Keypad', '4', '#']) await pressControl(name);
    expect(getSession().tones).toBe('4#');
    expect(screen.getByText('4#')).toBeOnTheScreen();
  });

  test('a held call can be resumed', async () => {
    await connectCall();
    await runAction(() =>
      app.services.systemCallUi.emitEvent({ type: 'holdChanged', callId: ringingCall.id, isHeld: true }),
    );
    expect(screen.getByText('On hold')).toBeOnTheScreen();
    await pressControl('Resume');
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('the bar returns to a call that the user left', async () => {
    await connectCall();
    await pressControl('Continue in the app');
    expect(app.getPathname()).toBe('/');
    await pressControl(/^Return to call Μαρία Παπαδάκη/);
    expect(app.getPathname()).toBe('/call');
  });

  test('the bar disappears, and the screen stays, when the client hangs up', async () => {
    await connectCall();
    await pressControl('Continue in the app');
    await emitSoftphoneEvent({ type: 'ended', reason: 'completed' });
    expect(screen.queryByRole('button', { name: /Return to call/ })).toBeNull();
    expect(app.getPathname()).toBe('/');
  });

  test('Hang up opens the thread', async () => {
    await connectCall();
    await pressControl('Hang up');
    expect(app.getPathname()).toBe(threadPath);
  });
});

describe('an outgoing call', () => {
  test('shows that it connects, then rings', async () => {
    await placeCall();
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
    await emitSoftphoneEvent({ type: 'ringing' });
    expect(screen.getByText('Ringing…')).toBeOnTheScreen();
  });

  test.each([
    ['busy', 'Busy'],
    ['noAnswer', 'No answer'],
    ['failed', 'Call failed'],
  ])('shows %s until it is closed', async (reason, title) => {
    await placeCall();
    await emitSoftphoneEvent({ type: 'ended', reason });
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressControl('Close');
    expect(app.getPathname()).toBe(threadPath);
  });

  test('returns to the thread that it started from, without opening it twice', async () => {
    await placeCall({ url: threadPath });
    await pressControl('Hang up');
    expect(app.getPathname()).toBe(threadPath);
    expect(router.canGoBack()).toBe(false);
  });

  test('Call again dials the same number', async () => {
    await placeCall();
    await emitSoftphoneEvent({ type: 'ended', reason: 'busy' });
    await pressControl('Call again');
    expect(app.services.softphone.sessions.map((session) => session.dialedNumber)).toEqual([phoneNumber, phoneNumber]);
  });

  test('explains a refusal and offers no retry', async () => {
    await placeCall({ routes: { 'POST /calls': () => buildErrorReply(400, 'country_not_allowed') } });
    expect(screen.getByText("Your business line can't call this country.")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call again' })).toBeNull();
  });
});

test('the call route without a call opens the Inbox', async () => {
  await openApp({ url: '/call' });
  await advanceTime();
  expect(app.getPathname()).toBe('/');
});
