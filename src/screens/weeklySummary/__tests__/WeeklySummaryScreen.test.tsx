import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../../dev/services/memoryStorage';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const zeroTotals = {
  callCount: 0,
  missedCallCount: 0,
  callbackCount: 0,
  newClientCount: 0,
  appointmentCount: 0,
  sentQuoteCount: 0,
  acceptedQuoteCount: 0,
  acceptedGrossCents: 0,
};
const emptyReport = { days: [], totals: zeroTotals, previousTotals: zeroTotals };
const busyReport = {
  days: [3, 0, 2, 0, 0, 0, 0].map((callCount, index) => ({
    date: `2027-01-${11 + index}`,
    callCount,
    missedCallCount: index === 0 ? 1 : 0,
  })),
  totals: {
    callCount: 5,
    missedCallCount: 1,
    callbackCount: 2,
    newClientCount: 3,
    appointmentCount: 7,
    sentQuoteCount: 6,
    acceptedQuoteCount: 4,
    acceptedGrossCents: 118_000,
  },
  previousTotals: { ...zeroTotals, acceptedGrossCents: 100_000 },
};

function renderSummary(options = {}) {
  return renderApp({
    url: '/weekly-summary',
    now: '2027-01-13T09:00+02:00',
    routes: {
      'GET /reports/weekly': ({ query }) => ({
        status: 200,
        body: query.week === '2027-01-11' ? busyReport : emptyReport,
      }),
    },
    ...options,
  });
}

test('shows every total', async () => {
  await renderSummary();
  expect(await screen.findByText('5 calls')).toBeOnTheScreen();
  expect(screen.getByText('€1,180.00')).toBeOnTheScreen();
  for (const label of [
    'Missed calls: 1',
    'Callbacks done: 2',
    'New clients: 3',
    'Appointments: 7',
    'Quotes sent: 6',
    'Quotes accepted: 4',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('describes each bar of the chart', async () => {
  await renderSummary();
  expect(await screen.findByLabelText('Monday: 3 calls, 1 missed')).toBeOnTheScreen();
});

test('shows the change from the week before', async () => {
  await renderSummary();
  expect(await screen.findByLabelText('up 18% on the week before')).toBeOnTheScreen();
});

test('does not go past the current week', async () => {
  await renderSummary();
  expect(await screen.findByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('goes back to an empty week', async () => {
  await renderSummary();
  await pressButton('Previous week');
  expect(await screen.findByText('A quiet week')).toBeOnTheScreen();
  expect(screen.getByText('4–10 January')).toBeOnTheScreen();
});

test.each([
  ['2027-01-06', '4–10 January'],
  ['not-a-date', '11–17 January'],
])('a link with week=%s opens %s', async (week, expected) => {
  await renderSummary({ url: `/weekly-summary?week=${week}` });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows the last fetched figures after a restart offline', async () => {
  const storage = createMemoryStorage();
  await renderSummary({ services: { storage } });
  await screen.findByText('5 calls');
  await screen.unmount();

  await renderSummary({ services: { storage }, isOnline: false });
  expect(await screen.findByText('5 calls')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

test('explains that a week never fetched needs a connection', async () => {
  await renderSummary({ isOnline: false });
  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});
