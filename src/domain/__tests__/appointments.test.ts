import reminderCases from '../../../test-cases/appointment-reminders.json';
import { buildOnMyWayText, buildReminderText, getArrivalTime } from '../appointmentMessages';
import { findVisitsBetween, getAvailableOffsets, getReminderTime, getServiceReminderTime } from '../appointments';

const ATHENS = 'Europe/Athens';

test.each(reminderCases)('the reminder preview matches the server: $name', (reminder) => {
  const sendTime = getReminderTime(reminder.startAt, reminder.offsetMin, reminder.timezone);

  expect(new Date(sendTime).toISOString()).toBe(reminder.sendAt);
  expect(buildReminderText(reminder, reminder.startAt)).toBe(reminder.body);
});

test.each([
  ['2027-01-11T09:55:00+02:00', [1440, 60]],
  ['2027-01-11T09:55:01+02:00', [60]],
  ['2027-01-12T08:55:01+02:00', []],
])('at %s, a visit on 12 January at 10:00 can have the offsets %j', (now, expectedOffsets) => {
  expect(getAvailableOffsets('2027-01-12T08:00:00.000Z', ATHENS, Date.parse(now))).toEqual(expectedOffsets);
});

test('a visit that ends when another starts does not overlap it', () => {
  const visit = { startAt: '2027-01-12T08:00:00.000Z', durationMin: 60 };

  expect(findVisitsBetween([visit], Date.parse('2027-01-12T09:00Z'), Date.parse('2027-01-12T10:00Z'))).toEqual([]);
});

test.each([
  ['keeps 10:00 in summer time', '2027-01-12T15:00+02:00', 6, '2027-07-12T10:00+03:00'],
  ['moves from a Sunday to the Friday before', '2027-01-11T15:00+02:00', 6, '2027-07-09T10:00+03:00'],
  ['stays within a year of an early hour', '2027-01-12T07:00+02:00', 12, '2028-01-11T10:00+02:00'],
])('a service reminder %s', (_, now, monthCount, expected) => {
  expect(getServiceReminderTime(Date.parse(now), monthCount, ATHENS)).toBe(Date.parse(expected));
});

test('the arrival time is rounded up to five minutes', () => {
  const arrivalTime = getArrivalTime(Date.parse('2027-01-11T12:02:30+02:00'), 20);

  expect(buildOnMyWayText({ businessName: 'Ψυκτική', timezone: ATHENS }, arrivalTime)).toBe(
    'Ψυκτική: Είμαι στον δρόμο, θα είμαι εκεί γύρω στις 12:25.',
  );
});
