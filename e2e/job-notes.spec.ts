import { expect, test } from './support/fixtures';
import { fetchRows } from './support/rows';

const UPLOAD_URL = /\/notes\/[^/]+\/photos\/[^/]+$/;

test('a job note saves offline, and its photo survives a failed upload and a restart', async ({ app, technician }) => {
  const { api } = technician;
  const listNotes = () => fetchRows(technician, 'notes');
  await api.post('/clients', { data: { name: 'Σωτήρης Λάμπρου', phones: ['6940000106'] } });
  await app.getByRole('tab', { name: 'Πελάτες' }).click();
  await app.getByRole('button', { name: /^Σωτήρης Λάμπρου/ }).click();
  await app.context().setOffline(true);
  await app.getByRole('button', { name: 'Περισσότερες ενέργειες' }).click();
  await app.getByRole('button', { name: 'Κράτα σημείωση' }).click();
  await app.getByRole('textbox', { name: 'Τι έγινε στη δουλειά' }).fill('Άλλαξα την αντίσταση');
  const photo = { name: 'boiler.jpg', mimeType: 'image/jpeg', buffer: await app.screenshot({ type: 'jpeg' }) };
  const fileChooser = app.waitForEvent('filechooser');
  await app.getByRole('button', { name: 'Συλλογή' }).click();
  await (await fileChooser).setFiles(photo);
  await expect(app.getByRole('button', { name: 'Αφαίρεση φωτογραφίας 1' })).toBeVisible();

  await app.getByRole('button', { name: 'Αποθήκευση' }).click();

  await expect(app.getByText('Μόνο για σένα')).toBeVisible();
  expect(await listNotes()).toEqual([]);

  await app.route(UPLOAD_URL, (route) => route.abort());
  await app.context().setOffline(false);
  await expect(app.getByText('1 φωτογραφία δεν ανέβηκε')).toBeVisible();
  await app.reload();
  await expect(app.getByText('1 φωτογραφία δεν ανέβηκε')).toBeVisible();
  await app.unroute(UPLOAD_URL);

  await app.getByRole('button', { name: 'Δοκίμασε ξανά' }).click();

  await expect.poll(listNotes).toMatchObject([{ text: 'Άλλαξα την αντίσταση', photoIds: [expect.any(String)] }]);
  await expect(app.getByRole('button', { name: /^Φωτογραφία 1/ }).locator('img')).toBeVisible();
});
