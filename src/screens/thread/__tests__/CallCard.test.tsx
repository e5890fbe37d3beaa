import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { callRoutes } from '../../../../dev/testing/callRoutes';
import { buildCall } from '../../../../dev/testing/factories/calls';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import type { Row } from '../../../api/types';
import { client, renderThread } from './renderThread';

async function renderCall(fields: Partial<Row<'calls'>>, options: Parameters<typeof renderThread>[0] = {}) {
  const call = buildCall({ clientId: client.id, startedAt: '2027-01-11T07:12:00.000Z', durationSec: 134, ...fields });
  return { call, ...(await renderThread({ rows: { calls: [call] }, ...options })) };
}

function pressButton(name: string | RegExp) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

test.each<[string, Partial<Row<'calls'>>]>([
  ['09:12 · 2:14', {}],
  ['Outgoing call', { direction: 'out' }],
  ['Call in progress', { phase: 'active', status: null }],
  ['Missed call', { status: 'missed', endReason: 'no_answer' }],
  ['09:12 · You declined', { status: 'missed', endReason: 'declined' }],
  ['No answer', { direction: 'out', status: 'failed', endReason: 'no_answer' }],
  ['Busy', { direction: 'out', status: 'failed', endReason: 'busy' }],
  ['Call failed', { direction: 'out', status: 'failed', endReason: 'failed' }],
  ['There is no recording.', { hasRecording: false, summaryState: 'none' }],
  ['No automatic reply was sent: the number is not a mobile.', { status: 'missed', automaticReply: 'no_mobile' }],
])('the card shows "%s"', async (expectedText, fields) => {
  await renderCall(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a missed call is returned to the number that rang', async () => {
  const { services } = await renderCall({ status: 'missed', fromNumber: '+302100000555' }, { routes: callRoutes });

  await pressButton('Call 210 000 0555');

  await waitFor(() => expect(services.softphone.sessions[0]?.dialedNumber).toBe('+302100000555'));
});

test('a withheld caller cannot be called back', async () => {
  await renderCall({ status: 'missed', fromNumber: '' });

  expect(screen.queryByRole('button', { name: /^Call ./ })).toBeNull();
});

test('an unanswered outgoing call can become a callback task', async () => {
  const { server } = await renderCall({ direction: 'out', status: 'failed', endReason: 'no_answer' });

  await pressButton('Remind me to call again');

  expect(screen.getByText('Added to your tasks')).toBeOnTheScreen();
  await waitFor(() => expect(server.getRows('tasks')).toMatchObject([{ kind: 'callback', clientId: client.id }]));
});

describe('summary', () => {
  test('"Summarizing…" gives way to the summary', async () => {
    const { server, call } = await renderCall({ summaryState: 'pending' });
    expect(screen.getByText('Summarizing…')).toBeOnTheScreen();

    await act(async () => server.putRow('calls', { ...call, summaryState: 'done', summary: 'Στάζει η βρύση.' }));

    expect(await screen.findByText('Στάζει η βρύση.')).toBeOnTheScreen();
    expect(screen.queryByText('Summarizing…')).toBeNull();
  });

  test('a next step becomes a task and is then marked as added', async () => {
    const { server } = await renderCall({ summaryState: 'done', nextSteps: ['Πάρε σιφόνι', 'Στείλε προσφορά'] });

    await pressButton('Add as task: Στείλε προσφορά');

    expect(screen.getAllByText('Added')).toHaveLength(1);
    await waitFor(() => expect(server.getRows('tasks')).toMatchObject([{ title: 'Στείλε προσφορά', stepIndex: 1 }]));
  });

  test('a failed summary can be retried', async () => {
    const { server, call } = await renderCall({ summaryState: 'failed', summaryRetryCount: 2 });
    server.setRoute('POST /calls/:id/summary/retry', () => {
      server.putRow('calls', { ...call, summaryState: 'pending', summaryRetryCount: 3 });
      return { status: 202, body: {} };
    });

    await pressButton('Retry');

    expect(await screen.findByText('Summarizing…')).toBeOnTheScreen();
  });

  test('a refused retry gives the reason', async () => {
    const routes = { 'POST /calls/:id/summary/retry': () => buildErrorReply(400, 'retry_limit_reached') };
    await renderCall({ summaryState: 'failed' }, { routes });

    await pressButton('Retry');

    expect(await screen.findByText('This call has no retries left.')).toBeOnTheScreen();
  });

  test('after three retries there is no Retry button', async () => {
    await renderCall({ summaryState: 'failed', summaryRetryCount: 3 });

    expect(screen.getByText('The summary failed after 3 retries.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

test.each([
  ['Client details: Αιόλου 12', `/client/${client.id}`, { address: 'Αιόλου 12' }],
  ['Appointment: Tuesday 12/1, 10:00', '/appointment/new', { startAt: '2027-01-12T08:00:00.000Z' }],
  ['Quote: Βρύση & σιφόνι', '/quote/new', { description: 'Βρύση & σιφόνι' }],
])('the suggestion "%s" opens its form prefilled and saves nothing', async (name, expectedPath, expectedParams) => {
  const { getPathname, getSearchParams, server } = await renderCall({
    summaryState: 'done',
    suggestedAddress: 'Αιόλου 12',
    suggestedVisitAt: '2027-01-12T08:00:00.000Z',
    suggestedQuoteDescription: 'Βρύση & σιφόνι',
  });

  await pressButton(name);

  expect(getPathname()).toBe(expectedPath);
  expect(getSearchParams()).toMatchObject({ clientId: client.id, ...expectedParams });
  expect(server.requests.filter(({ method, path }) => method !== 'GET' && !path.startsWith('/devices'))).toEqual([]);
});
