import { findHoursError, getOpenStatus } from '../workingHours';

const officeDay = { weekday: 0, open: true, start: '08:00', end: '17:00', secondStart: null, secondEnd: null };
const splitHours = { end: '14:00', secondStart: '17:00', secondEnd: '21:00' };

function getStatusAt(instant, { hours = {}, ...overrides } = {}) {
  const workingHours = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ ...officeDay, weekday, open: weekday < 5, ...hours }));
  const schedule = {
    timezone: 'Europe/Athens',
    workingHours,
    closedOnHolidays: false,
    holidays: ['2027-05-03'],
    timeOffUntil: null,
    ...overrides,
  };
  return getOpenStatus(schedule, Date.parse(instant));
}

const openUntil = (instant) => ({ kind: 'open', closesAt: Date.parse(instant) });
const closedUntil = (instant) => ({ kind: 'closed', opensAt: Date.parse(instant) });

test('is open at the opening time', () => {
  expect(getStatusAt('2027-01-11T08:00+02:00')).toEqual(openUntil('2027-01-11T17:00+02:00'));
});

test('is closed from the closing time on Friday until Monday', () => {
  expect(getStatusAt('2027-01-15T17:00+02:00')).toEqual(closedUntil('2027-01-18T08:00+02:00'));
});

test('follows the clock change', () => {
  expect(getStatusAt('2027-03-29T05:30Z')).toEqual(openUntil('2027-03-29T17:00+03:00'));
});

test('is closed between split intervals', () => {
  expect(getStatusAt('2027-01-11T15:00+02:00', { hours: splitHours })).toEqual(closedUntil('2027-01-11T17:00+02:00'));
});

test('joins adjacent intervals', () => {
  const hours = { secondStart: '17:00', secondEnd: '21:00' };
  expect(getStatusAt('2027-01-11T15:00+02:00', { hours })).toEqual(openUntil('2027-01-11T21:00+02:00'));
});

test('stays open past midnight into a closed day', () => {
  const hours = { start: '20:00', end: '02:00' };
  expect(getStatusAt('2027-01-16T01:00+02:00', { hours })).toEqual(openUntil('2027-01-16T02:00+02:00'));
});

test('is closed on a holiday when closedOnHolidays is set', () => {
  expect(getStatusAt('2027-05-03T10:00+03:00', { closedOnHolidays: true })).toEqual(
    closedUntil('2027-05-04T08:00+03:00'),
  );
});

test('is open on a holiday by default', () => {
  expect(getStatusAt('2027-05-03T10:00+03:00').kind).toBe('open');
});

test('includes the last day in time off', () => {
  expect(getStatusAt('2027-01-11T23:59+02:00', { timeOffUntil: '2027-01-11' })).toEqual({
    kind: 'timeOff',
    lastDate: '2027-01-11',
  });
});

test('has no opening time when every day is closed', () => {
  expect(getStatusAt('2027-01-11T10:00+02:00', { hours: { open: false } })).toEqual({ kind: 'closed', opensAt: null });
});

test.each([
  [splitHours, null],
  [{ start: '20:00', end: '02:00' }, null],
  [{ end: '08:00' }, 'empty_interval'],
  [{ secondStart: '16:00', secondEnd: '21:00' }, 'overlapping_intervals'],
])('validates %j as %s', (hours, expected) => {
  expect(findHoursError({ ...officeDay, ...hours })).toBe(expected);
});
