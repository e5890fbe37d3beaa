import { createFormat } from '../format';

const greek = createFormat('el', 'Europe/Athens');
const english = createFormat('en', 'Europe/Athens');

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T00:30:00+02:00'));
});

afterEach(() => jest.restoreAllMocks());

test('formats money by language', () => {
  expect([greek.money(123450), english.money(123450)]).toEqual(['1.234,50\u00a0€', '€1,234.50']);
});

test('shows a time in the given zone', () => {
  expect(greek.time('2027-03-29T05:30:00Z')).toBe('08:30');
});

test('converts wall-clock time on the day of a clock change', () => {
  expect(greek.toInstant('2027-03-28', '10:00')).toBe('2027-03-28T07:00:00.000Z');
});

test.each([
  ['2027-01-11T00:10:00+02:00', '00:10'],
  ['2027-01-10T23:50:00+02:00', 'Χθες'],
  ['2027-01-08T12:00:00+02:00', 'Παρ'],
  ['2027-01-04T12:00:00+02:00', '4/1'],
  ['2026-12-20T12:00:00+02:00', '20/12/2026'],
])('shows %s in a list as %s', (instant, expected) => {
  expect(greek.listTime(instant)).toBe(expected);
});

test('declines a Greek month name after a day', () => {
  expect([greek.month('2027-01-04'), greek.dateRange('2027-01-04', '2027-01-10')]).toEqual([
    'Ιανουάριος',
    '4–10 Ιανουαρίου',
  ]);
});

test.each([
  [45, '45 λεπτά'],
  [60, '1 ώρα'],
  [150, '2 ώρες 30 λεπτά'],
])('formats a duration of %i minutes', (minuteCount, expected) => {
  expect(greek.duration(minuteCount)).toBe(expected);
});

test('adds hours to a clock reading only when there are any', () => {
  expect([greek.clock(134), greek.clock(3725)]).toEqual(['2:14', '1:02:05']);
});
