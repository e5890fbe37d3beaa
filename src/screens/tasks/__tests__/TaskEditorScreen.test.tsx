import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildTask } from '../../../../dev/testing/factories/tasks';
import { renderApp } from '../../../../dev/testing/renderApp';

const now = '2027-01-11T23:30:00+02:00';
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('saves a task with a client and a due date in the account’s zone', async () => {
  const client = buildClient();
  const { server } = await renderApp({ url: '/task/new', rows: { clients: [client] }, now });
  await fireEvent.changeText(screen.getByLabelText('What needs doing'), 'Order a trap');
  await pressButton(/^Client:/);
  await fireEvent.press(screen.getByText(client.name));
  await fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

  await pressButton('Save');

  const expected = { kind: 'manual', title: 'Order a trap', clientId: client.id, dueAt: '2027-01-12T10:00:00.000Z' };
  await waitFor(() => expect(server.getRows('tasks')).toMatchObject([expected]));
});

test('a task needs a title', async () => {
  await renderApp({ url: '/task/new' });

  await pressButton('Save');

  expect(await screen.findByText('Enter what needs doing.')).toBeOnTheScreen();
});

test('removes the due date of a task', async () => {
  const task = buildTask({ dueAt: '2027-01-20T10:00:00.000Z' });
  const { server } = await renderApp({ url: `/task/${task.id}`, rows: { tasks: [task] }, now });
  await fireEvent.press(screen.getByRole('radio', { name: 'No date' }));

  await pressButton('Save');

  await waitFor(() => expect(server.getRows('tasks')).toMatchObject([{ dueAt: null }]));
});

test('deletes a task after confirmation', async () => {
  const task = buildTask();
  const { server } = await renderApp({ url: `/task/${task.id}`, rows: { tasks: [task] } });
  await pressButton('Delete task');

  await pressButton('Delete');

  await waitFor(() => expect(server.getRows('tasks')).toEqual([]));
});

test('the editor keeps its text when another phone deletes the task', async () => {
  const task = buildTask();
  const { server } = await renderApp({ url: `/task/${task.id}`, rows: { tasks: [task] } });
  await fireEvent.changeText(screen.getByLabelText('What needs doing'), 'Order a trap');

  await act(async () => server.deleteRow('tasks', task.id));

  expect(screen.getByDisplayValue('Order a trap')).toBeOnTheScreen();
});
