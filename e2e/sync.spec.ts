import { expect, test } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { createMobileNumber } from './support/numbers';

test('a text that arrives while the phone is offline appears once after reconnecting', async ({
  app,
  devConsole,
  technician,
}) => {
  await app.context().setOffline(true);
  await expect(getVisibleText(app, /^Εκτός σύνδεσης/)).toBeVisible();
  await devConsole.post('/dev/sms', {
    from: createMobileNumber(),
    to: technician.businessNumber,
    body: 'Πότε έρχεστε;',
  });

  await app.context().setOffline(false);

  await expect(app.getByText('Πότε έρχεστε;')).toHaveCount(1);
  await expect(app.getByText(/^Εκτός σύνδεσης/)).toHaveCount(0);
});

test('an appointment booked offline for a deleted client is kept under Not saved', async ({
  app,
  technician: { api },
}) => {
  const { id } = await (await api.post('/clients', { data: { name: 'Μαρία Παπαδάκη' } })).json();
  await app.goto(`/appointment/new?clientId=${id}`);
  await expect(app.getByRole('button', { name: 'Πελάτης: Μαρία Παπαδάκη' })).toBeVisible();
  await app.context().setOffline(true);
  await app.getByLabel('Σημείωση δουλειάς').fill('Αλλαγή βρύσης');
  await app.getByRole('button', { name: 'Αποθήκευση' }).click();
  await expect(await api.delete(`/clients/${id}`)).toBeOK();

  await app.context().setOffline(false);
  await app.getByRole('button', { name: 'Προβολή' }).click();

  await expect(app.getByText('Αλλαγή βρύσης')).toBeVisible();
  await expect(app.getByText(/Ο πελάτης έχει διαγραφεί/)).toBeVisible();
});

test('the reason for a refusal stays in view under a long text', async ({ app, technician: { api } }) => {
  const { id } = await (await api.post('/clients', { data: { name: 'Μαρία Παπαδάκη' } })).json();
  await app.goto(`/note/new?clientId=${id}`);
  await app.getByRole('textbox').fill('Αλλαγή βρύσης. '.repeat(100));
  await app.context().setOffline(true);
  await app.getByRole('button', { name: 'Αποθήκευση' }).click();
  await expect(await api.delete(`/clients/${id}`)).toBeOK();

  await app.context().setOffline(false);
  await app.getByRole('button', { name: 'Προβολή' }).click();

  await expect(app.getByText(/Ο πελάτης έχει διαγραφεί/)).toBeInViewport();
});

test('a phone that another phone removes returns to sign-in', async ({ app, technician: { api } }) => {
  const devices: { id: string; isCurrent: boolean }[] = await (await api.get('/devices')).json();

  await expect(await api.delete(`/devices/${devices.find(({ isCurrent }) => !isCurrent)?.id}`)).toBeOK();

  await expect(app.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
});
