import { expect, test } from './support/fixtures';
import { createMobileNumber } from './support/numbers';
import { fetchRows } from './support/rows';

test('acceptance 4: a next step becomes a task linked to the client', async ({ app, technician, devConsole }) => {
  const { api, businessNumber: to } = technician;
  const from = createMobileNumber();
  const step = 'Στείλε προσφορά για 80 λίτρα';
  const client = await (await api.post('/clients', { data: { name: 'Μαρία Παπαδάκη', phones: [from] } })).json();
  await devConsole.post('/dev/calls', { from, to, status: 'answered', durationSec: 15 });
  await app.getByRole('button', { name: /^Μαρία Παπαδάκη/ }).click();

  await app.getByRole('button', { name: `Προσθήκη ως εργασία: ${step}` }).click();

  await app.getByRole('button', { name: 'Πίσω', exact: true }).click();
  await app.getByRole('tab', { name: 'Εργασίες, 1' }).click();
  await expect(app.getByRole('button', { name: `${step} Μαρία Παπαδάκη` })).toBeVisible();
  await expect
    .poll(() => fetchRows(technician, 'tasks'))
    .toMatchObject([{ kind: 'next_step', title: step, clientId: client.id }]);
});

test('a checked-off task is reopened by Undo', async ({ app, technician }) => {
  const task = await (await technician.api.post('/tasks', { data: { title: 'Πάρε τεφλόν' } })).json();
  const isDone = async () => (await (await technician.api.get(`/tasks/${task.id}`)).json()).done;
  await app.getByRole('tab', { name: /^Εργασίες/ }).click();
  await app.getByRole('checkbox', { name: 'Πάρε τεφλόν' }).click();
  await expect(app.getByText('Τίποτα δεν εκκρεμεί')).toBeVisible();

  await app.getByRole('button', { name: 'Αναίρεση' }).click();

  await expect(app.getByRole('button', { name: 'Πάρε τεφλόν', exact: true })).toBeVisible();
  expect(await isDone()).toBe(false);
});
