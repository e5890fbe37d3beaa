import { expect, test } from './support/fixtures';
import { createMobileNumber } from './support/numbers';

test('a blocked number causes no push, task, reply or count until it is unblocked', async ({
  app,
  technician,
  devConsole,
}) => {
  const { api, businessNumber: to, pushToken } = technician;
  const from = createMobileNumber();
  const getJson = async (path) => (await api.get(path)).json();
  const isBlocked = async () => (await getJson('/clients')).results[0].isBlocked;
  async function countCallEffects() {
    const { sms, pushes } = await devConsole.getSentMessages();
    return {
      replyCount: sms.filter((message) => message.to === from).length,
      pushCount: pushes.filter(({ token, title }) => token === pushToken && title.includes('Αναπάντητη')).length,
      taskCount: (await getJson('/tasks')).results.length,
      callCount: (await getJson('/reports/weekly')).totals.callCount,
    };
  }
  await devConsole.post('/dev/sms', { from, to, body: 'Προσφορά ρεύματος' });
  await app.getByRole('button', { name: /Προσφορά ρεύματος/ }).click();
  await app.getByRole('button', { name: 'Αποκλεισμός' }).click();
  await app.getByRole('alertdialog').getByRole('button', { name: 'Αποκλεισμός' }).click();
  await expect.poll(isBlocked).toBe(true);

  const ringingCall = await devConsole.post('/dev/calls', { from, to, status: 'ringing' });
  await devConsole.post('/dev/calls', { from, to, status: 'missed' });

  expect(ringingCall.id).toBeNull();
  expect(await countCallEffects()).toEqual({ replyCount: 0, pushCount: 0, taskCount: 0, callCount: 0 });

  await app.getByRole('button', { name: 'Πίσω', exact: true }).click();
  await app.getByRole('tab', { name: 'Περισσότερα' }).click();
  await app.getByRole('button', { name: /Ρυθμίσεις/ }).click();
  await app.getByRole('button', { name: /Αποκλεισμένοι αριθμοί/ }).click();
  await app.getByRole('button', { name: /^Άρση αποκλεισμού:/ }).click();
  await expect.poll(isBlocked).toBe(false);
  await devConsole.post('/dev/calls', { from, to, status: 'missed' });

  await expect.poll(countCallEffects).toEqual({ replyCount: 1, pushCount: 1, taskCount: 1, callCount: 1 });
});
