import { buildAccount } from '../../../dev/testing/factories/base';
import { findVisitsOnDay, getDay, layOutVisits, listClosedRanges, listFreeSlots, listWeekDays } from '../calendar';

const getAthensDay = (date) => getDay(Date.parse(`${date}T12:00Z`), 'Europe/Athens');
const buildVisit = (time, durationMin) => ({ startAt: `2027-01-11T${time}+02:00`, durationMin });
const MONDAY = getAthensDay('2027-01-11');

function buildSchedule(hours) {
  const account = buildAccount();
  return { ...account, workingHours: account.workingHours.map((day) => ({ ...day, ...hours })) };
}

test('the week of a Sunday starts on the Monday before', () => {
  expect(listWeekDays(getAthensDay('2027-01-17')).map((day) => Number(day.date.slice(8)))).toEqual([
    11, 12, 13, 14, 15, 16, 17,
  ]);
});

test('overlapping visits share the width, reuse a free column, and leave later visits at full width', () => {
  const visits = [buildVisit('09:00', 180), buildVisit('09:30', 60), buildVisit('10:30', 60), buildVisit('12:00', 60)];

  const columns = layOutVisits(visits, MONDAY).map(({ columnIndex, columnCount }) => [columnIndex, columnCount]);

  expect(columns).toEqual([
    [0, 2],
    [1, 2],
    [1, 2],
    [0, 1],
  ]);
});

test('a visit that crosses midnight continues at the top of the next day', () => {
  const tuesday = getAthensDay('2027-01-12');

  const blocks = layOutVisits(findVisitsOnDay([buildVisit('23:00', 120)], tuesday), tuesday);

  expect(blocks).toMatchObject([{ start: 0, end: 60 }]);
});

test('a visit on the day of the clock change sits at its wall-clock time', () => {
  const visit = { startAt: '2027-03-28T10:00+03:00', durationMin: 60 };

  expect(layOutVisits([visit], getAthensDay('2027-03-28'))).toMatchObject([{ start: 600, end: 660 }]);
});

test('a free slot starts when the visit before it ends', () => {
  const startMinutes = listFreeSlots([{ start: 480, end: 570 }]).map(({ start }) => start);

  expect(startMinutes.slice(7, 10)).toEqual([420, 570, 600]);
});

test.each([
  [
    'split hours',
    { end: '14:00', secondStart: '17:00', secondEnd: '21:00' },
    [
      [0, 480],
      [840, 1020],
      [1260, 1440],
    ],
  ],
  ['hours across midnight', { open: true, start: '20:00', end: '02:00' }, [[120, 1200]]],
  ['a day off', { open: false }, [[0, 1440]]],
])('the closed ranges of %s', (_, hours, expected) => {
  expect(listClosedRanges(buildSchedule(hours), MONDAY).map(({ start, end }) => [start, end])).toEqual(expected);
});
