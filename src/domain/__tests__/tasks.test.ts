import { groupTasks } from '../tasks';

const buildTask = (fields) => ({
  kind: 'manual',
  done: false,
  dueAt: null,
  lastMissedAt: null,
  completedAt: null,
  createdAt: '2027-01-01T00:00:00Z',
  ...fields,
});

test('the latest missed call comes first', () => {
  const earlier = buildTask({ kind: 'callback', lastMissedAt: '2027-01-10T08:00:00Z' });
  const later = buildTask({ kind: 'callback', lastMissedAt: '2027-01-11T08:00:00Z' });

  expect(groupTasks([earlier, later]).callbacks).toEqual([later, earlier]);
});

test('open tasks are ordered by due date with undated ones last', () => {
  const undated = buildTask({});
  const later = buildTask({ dueAt: '2027-01-12T08:00:00Z' });
  const earlier = buildTask({ kind: 'next_step', dueAt: '2027-01-11T08:00:00Z' });

  expect(groupTasks([undated, later, earlier]).nextSteps).toEqual([earlier, later, undated]);
});

test('a completed callback is listed only as completed', () => {
  const task = buildTask({ kind: 'callback', done: true });

  expect(groupTasks([task])).toEqual({ callbacks: [], nextSteps: [], completed: [task] });
});
