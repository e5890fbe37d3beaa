import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';
import { CalendarScreen } from '../CalendarScreen';

const client = buildClient();
const clientId = client.id;
const todayVisit = buildAppointment({ clientId, startAt: '2027-01-11T12:30+02:00', address: 'Αιόλου 12' });
const thursdayVisit = buildAppointment({ clientId, startAt: '2027-01-14T09:00+02:00', status: 'done' });
const cancelledVisit = buildAppointment({ clientId, startAt: '2027-01-11T15:00+02:00', status: 'cancelled' });

function renderCalendar(options = {}) {
  const rows = { clients: [client], appointments: [todayVisit, thursdayVisit, cancelledVisit] };
  return renderApp({ element: <CalendarScreen />, now: '2027-01-11T11:15+02:00', rows, ...options });
}

async function fireSwipe(testId, translationX) {
  await act(async () => {
    const events = [{ state: State.BEGAN }, { state: State.ACTIVE, translationX }, { state: State.END, translationX }];
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.advanceTimersByTimeAsync(500);
  });
}

test("opens on today's visits with the now line, offline too", async () => {
  await renderCalendar({ isOnline: false });

  expect(screen.getByText('Monday 11 · 1 appointment')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Μαρία Παπαδάκη · 12:30–13:30 · Αιόλου 12' })).toBeOnTheScreen();
  expect(screen.getByTestId('now-line')).toBeOnTheScreen();
});

test('a day of the week strip shows its visits and no now line', async () => {
  await renderCalendar();

  await fireEvent.press(screen.getByRole('tab', { name: 'Thursday 14 January, 1 appointment' }));

  expect(screen.getByText('09:00–10:00 · Done')).toBeOnTheScreen();
  expect(screen.queryByTestId('now-line')).toBeNull();
});

test('a swipe on the grid moves one day', async () => {
  await renderCalendar();

  await fireSwipe('calendar-page', -120);

  expect(screen.getByText('Tuesday 12 · no appointments')).toBeOnTheScreen();
});

test('a swipe on the week strip moves one week', async () => {
  await renderCalendar();

  await fireSwipe('week-strip', 120);

  expect(screen.getByText('Monday 4 · no appointments')).toBeOnTheScreen();
});

test('Today returns from another week', async () => {
  await renderCalendar();
  await fireEvent.press(screen.getByRole('button', { name: 'Next week' }));
  expect(screen.getByText('Monday 18 · no appointments')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Today' }));

  expect(screen.getByText('Monday 11 · 1 appointment')).toBeOnTheScreen();
});

test('the week view lists every visit and marks free and closed days', async () => {
  await renderCalendar();

  await fireEvent.press(screen.getByRole('tab', { name: 'Week' }));

  expect(screen.getAllByText('Μαρία Παπαδάκη')).toHaveLength(2);
  expect(screen.getAllByText('Free day')).toHaveLength(3);
  expect(screen.getAllByText('Closed')).toHaveLength(2);
});

test('time off closes today and later days, but no past day', async () => {
  await renderCalendar({ now: '2027-01-13T11:15+02:00', account: { timeOffUntil: '2027-01-20' } });

  await fireEvent.press(screen.getByRole('tab', { name: 'Week' }));

  expect(screen.getByRole('button', { name: /^Free day.*12 January/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Closed.*13 January/ })).toBeOnTheScreen();
});

test('a free slot opens the editor at its time', async () => {
  const app = await renderCalendar();

  await fireEvent.press(screen.getByRole('button', { name: 'Book at 13:30' }));

  expect(app.getPathname()).toBe('/appointment/new');
  expect(app.getSearchParams()).toMatchObject({ startAt: '2027-01-11T11:30:00.000Z' });
});

test('a visit opens its appointment', async () => {
  const app = await renderCalendar();

  await fireEvent.press(screen.getByRole('button', { name: /Μαρία Παπαδάκη/ }));

  expect(app.getPathname()).toBe(`/appointment/${todayVisit.id}`);
});
