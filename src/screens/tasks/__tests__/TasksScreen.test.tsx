import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildTask } from '../../../../dev/testing/factories/tasks';
import { renderApp } from '../../../../dev/testing/renderApp';
import { TasksScreen } from '../TasksScreen';

const client = buildClient();
const renderTasks = (tasks, options = {}) =>
  renderApp({
    element: <TasksScreen />,
    rows: { clients: [client], tasks },
    now: '2027-01-11T12:00:00+02:00',
    ...options,
  });
const buildCallback = (overrides = {}) =>
  buildTask({
    kind: 'callback',
    title: '',
    clientId: client.id,
    missedCount: 1,
    lastMissedAt: '2027-01-11T09:48:00.000Z',
    ...overrides,
  });

test('with no open task it says so', async () => {
  await renderTasks([]);

  expect(screen.getByText('Nothing to do')).toBeOnTheScreen();
});

test('lists callbacks above other tasks', async () => {
  await renderTasks([buildTask({ title: 'Order a trap' }), buildCallback()]);

  const labels = screen
    .getAllByRole('checkbox')
    .map((checkbox) => checkbox.props['aria-label'] ?? checkbox.props.accessibilityLabel);
  expect(labels).toEqual([client.name, 'Order a trap']);
});

test('a callback shows how often and when the client rang', async () => {
  await renderTasks([buildCallback({ missedCount: 2 })]);

  expect(screen.getByText('2 missed calls · 12 minutes ago')).toBeOnTheScreen();
});

test('an overdue task says when it was due', async () => {
  await renderTasks([buildTask({ dueAt: '2027-01-10T10:00:00.000Z' })]);

  expect(screen.getByText('was due yesterday')).toBeOnTheScreen();
});

test('checking off completes the task', async () => {
  const { server } = await renderTasks([buildTask()]);

  await fireEvent.press(screen.getByRole('checkbox'));

  await waitFor(() => expect(server.getRows('tasks')).toMatchObject([{ done: true }]));
});

test('Undo reopens the task', async () => {
  await renderTasks([buildTask()]);
  await fireEvent.press(screen.getByRole('checkbox'));

  await fireEvent.press(await screen.findByText('Undo'));

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('completed tasks appear once their section is expanded', async () => {
  await renderTasks([buildTask({ done: true, completedAt: '2027-01-10T10:00:00.000Z' })]);
  expect(screen.queryByRole('checkbox')).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: /Completed · 1/ }));

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('Call is disabled offline', async () => {
  await renderTasks([buildCallback()], { isOnline: false });

  expect(screen.getByRole('button', { name: `Call ${client.name}` })).toBeDisabled();
});

test('a follow-up drafts its message in the thread', async () => {
  const task = buildTask({ kind: 'follow_up', clientId: client.id, messageDraft: 'Είδατε την προσφορά;' });
  const app = await renderTasks([task]);

  await fireEvent.press(screen.getByText(task.title));

  await waitFor(() => expect(app.server.getRows('clients')).toMatchObject([{ messageDraft: task.messageDraft }]));
  expect(app.getPathname()).toBe(`/thread/${client.id}`);
});
