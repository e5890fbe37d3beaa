import { expect, test } from './support/fixtures';
import { createMobileNumber } from './support/numbers';
import { fetchRows } from './support/rows';

async function openClientForm(app) {
  await app.getByRole('tab', { name: 'Πελάτες' }).click();
  await app.getByRole('button', { name: 'Προσθήκη πελάτη' }).click();
  await app.getByRole('button', { name: /^Νέος πελάτης/ }).click();
}

async function saveClient(app, { name, phone }) {
  await app.getByRole('textbox', { name: 'Όνομα', exact: true }).fill(name);
  await app.getByRole('textbox', { name: 'Τηλέφωνο', exact: true }).fill(phone);
  await app.getByRole('button', { name: 'Αποθήκευση' }).click();
  await expect(app.getByRole('heading', { name })).toBeVisible();
}

test('acceptance 10: a client created offline cannot be called and syncs after reconnecting', async ({
  app,
  technician,
}) => {
  await app.context().setOffline(true);
  await openClientForm(app);

  await saveClient(app, { name: 'Γιώργος Νίκου', phone: '694 000 0101' });

  await expect(app.getByRole('button', { name: 'Κλήση', exact: true })).toBeDisabled();
  expect(await fetchRows(technician, 'clients')).toEqual([]);

  await app.context().setOffline(false);

  await expect
    .poll(() => fetchRows(technician, 'clients'))
    .toMatchObject([{ name: 'Γιώργος Νίκου', salutation: 'Γιώργο', phones: ['+306940000101'] }]);
  await expect(app.getByRole('button', { name: 'Κλήση', exact: true })).toBeEnabled();
});

test('acceptance 11: deleting a client removes its thread and its recordings', async ({
  app,
  technician,
  devConsole,
}) => {
  const { api, businessNumber: to } = technician;
  const from = createMobileNumber();
  const client = await (await api.post('/clients', { data: { name: 'Μαρία Παπαδάκη', phones: [from] } })).json();
  const call = await devConsole.post('/dev/calls', { from, to, status: 'answered', durationSec: 15 });
  await devConsole.post('/dev/sms', { from, to, body: 'Στάζει πάλι' });
  await api.post('/notes', { data: { clientId: client.id, text: 'Ισόγειο' } });
  await api.post('/tasks', { data: { clientId: client.id, title: 'Πάρε φλάντζα' } });
  const getRecordingStatus = async () => (await api.get(`/calls/${call.id}/recording`)).status();
  await expect.poll(getRecordingStatus).toBe(200);
  await app.getByRole('button', { name: /^Μαρία Παπαδάκη/ }).click();
  await app.getByRole('button', { name: 'Επεξεργασία πελάτη' }).click();

  await app.getByRole('button', { name: 'Διαγραφή πελάτη' }).click();
  await app.getByRole('alertdialog').getByRole('button', { name: 'Διαγραφή' }).click();

  await expect(app.getByText('Κάνε την πρώτη σου κλήση', { exact: false })).toBeVisible();
  await expect.poll(getRecordingStatus).toBe(404);
  for (const collection of ['clients', 'calls', 'messages', 'notes', 'tasks']) {
    expect(await fetchRows(technician, collection), collection).toEqual([]);
  }
});

test('a client saved offline absorbs the thread that its number opened meanwhile', async ({
  app,
  technician,
  devConsole,
}) => {
  const from = createMobileNumber();
  await app.context().setOffline(true);
  await devConsole.post('/dev/sms', { from, to: technician.businessNumber, body: 'Πότε μπορείτε;' });
  await openClientForm(app);
  await saveClient(app, { name: 'Νίκος Αλεξίου', phone: from });

  await app.context().setOffline(false);

  await expect(app.getByText('Πότε μπορείτε;').filter({ visible: true })).toBeVisible();
  await expect.poll(() => fetchRows(technician, 'clients')).toMatchObject([{ name: 'Νίκος Αλεξίου' }]);
});

test('importing all contacts reports the result and syncs the clients', async ({ app, technician }) => {
  await app.getByRole('tab', { name: 'Πελάτες' }).click();
  await app.getByRole('button', { name: 'Προσθήκη πελάτη' }).click();
  await app.getByRole('button', { name: /^Από τις επαφές/ }).click();
  await app.getByRole('button', { name: 'Όλες' }).click();

  await app.getByRole('button', { name: 'Εισαγωγή (9)' }).click();

  await expect(app.getByText('Προστέθηκαν 8 πελάτες')).toBeVisible();
  await expect(app.getByText('Παραλείφθηκε · Χωρίς τηλέφωνο')).toBeVisible();
  await expect.poll(() => fetchRows(technician, 'clients')).toHaveLength(8);
});

test('the alphabetical index jumps to a section', async ({ app, technician }) => {
  const rows = [...'ΑΒΓΔΕΚΛΜΝΩ'].flatMap((letter) => [1, 2, 3, 4, 5].map((index) => ({ name: `${letter}-${index}` })));
  await technician.api.post('/clients/batch', { data: { rows } });
  await app.getByRole('tab', { name: 'Πελάτες' }).click();
  const index = app.getByRole('slider', { name: 'Αλφαβητικό ευρετήριο' });
  await expect(index).toContainText('Ω');

  await index.click({ position: { x: 14, y: (await index.boundingBox()).height - 5 } });

  await expect(app.getByText('Ω-1')).toBeInViewport();
});

test('typing in a scrolled client list keeps the whole query', async ({ app, technician: { api } }) => {
  for (let index = 10; index < 40; index += 1) await api.post('/clients', { data: { name: `Maria ${index}` } });
  await app.getByRole('tab', { name: 'Πελάτες' }).click();
  await expect(app.getByText('30 πελάτες')).toBeVisible();
  await app.getByRole('button', { name: /^Maria 12/ }).hover();
  await app.mouse.wheel(0, 600);
  await expect(app.getByText('Maria 10')).not.toBeInViewport();

  await app.getByRole('searchbox').pressSequentially('maria 3', { delay: 100 });

  await expect(app.getByRole('searchbox')).toHaveValue('maria 3');
});
