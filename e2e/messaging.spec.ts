import type { Page } from '@playwright/test';

import { expect, test as base } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { createMobileNumber } from './support/numbers';
import { fetchRows } from './support/rows';

const test = base.extend<{ client: { id: string; phone: string }; thread: Page }>({
  client: async ({ technician }, provide) => {
    const phone = createMobileNumber();
    const response = await technician.api.post('/clients', { data: { name: 'Γιώργος Αντωνίου', phones: [phone] } });
    await provide({ id: (await response.json()).id, phone });
  },

  /** The app, showing the thread of `client`. */
  thread: async ({ client, app }, provide) => {
    await app.goto(`/thread/${client.id}`);
    await provide(app);
  },
});

const getInput = (page: Page) => page.getByRole('textbox', { name: 'Μήνυμα', exact: true });

async function scheduleForTomorrow(thread: Page, text: string): Promise<void> {
  await getInput(thread).fill(text);
  await getButton(thread, 'Περισσότερες ενέργειες').click();
  await getButton(thread, 'Προγραμμάτισε μήνυμα').click();
  await getButton(thread, 'Αύριο πρωί').click();
  await getButton(thread, 'Προγραμματισμός').click();
}

test('acceptance 9: a template fills the draft with the client’s name and sends in one tap', async ({
  thread,
  client,
  devConsole,
}) => {
  const expectedText = 'Γεια σας Γιώργο, ξεκινάω τώρα και θα είμαι εκεί σε περίπου μισή ώρα.';
  await getButton(thread, 'Πρότυπα').click();

  await getButton(thread, /^Έρχομαι/).click();
  await expect(getInput(thread)).toHaveValue(expectedText);
  await getButton(thread, 'Αποστολή').click();

  await expect.poll(() => devConsole.getSmsTexts(client.phone)).toEqual([expectedText]);
  await expect(getVisibleText(thread, /Παραδόθηκε/)).toBeVisible();
  await expect(getInput(thread)).toHaveValue('');
});

test('a new template is offered in the thread', async ({ app, client }) => {
  await app.goto('/templates');
  await getButton(app, 'Νέο πρότυπο').click();
  await app.getByLabel('Τίτλος').fill('Απόδειξη');
  await app.getByLabel('Κείμενο').fill('Η απόδειξη είναι έτοιμη,');
  await getButton(app, 'Όνομα').click();
  await getButton(app, 'Αποθήκευση').click();
  await expect(getVisibleText(app, /7 πρότυπα/)).toBeVisible();
  await expect(getVisibleText(app, /Περιμένει συγχρονισμό/)).toBeHidden();

  await app.goto(`/thread/${client.id}`);
  await getButton(app, 'Πρότυπα').click();
  await getButton(app, /^Απόδειξη/).click();

  await expect(getInput(app)).toHaveValue('Η απόδειξη είναι έτοιμη, Γιώργο');
});

test('an SMS from an unknown number opens a thread that can be answered', async ({ app, technician, devConsole }) => {
  const phone = createMobileNumber();
  await devConsole.post('/dev/sms', { from: phone, to: technician.businessNumber, body: 'Τρέχει η βρύση.' });

  await getButton(app, /Τρέχει η βρύση/).click();
  await getInput(app).fill('Σας καλώ αμέσως.');
  await getButton(app, 'Αποστολή').click();

  await expect.poll(() => devConsole.getSmsTexts(phone)).toEqual(['Σας καλώ αμέσως.']);
});

test('an undelivered SMS shows the reason and can be resent', async ({ thread, client, devConsole }) => {
  const undeliverableSwitch = { name: 'sms-undeliverable', scope: client.phone };
  await devConsole.post('/dev/switches', { ...undeliverableSwitch, on: true });
  await getInput(thread).fill('Έρχομαι.');
  await getButton(thread, 'Αποστολή').click();
  await expect(getVisibleText(thread, /Δεν έφτασε στο κινητό του πελάτη\./)).toBeVisible();
  await devConsole.post('/dev/switches', { ...undeliverableSwitch, on: false });

  await getButton(thread, 'Στείλε ξανά').click();

  await expect(getVisibleText(thread, /Παραδόθηκε/)).toBeVisible();
  await expect(getVisibleText(thread, /Έρχομαι\./)).toHaveCount(1);
});

test('a draft survives a restart', async ({ thread, client, technician }) => {
  await getInput(thread).fill('Μισό λεπτό');
  await expect
    .poll(async () => (await (await technician.api.get(`/clients/${client.id}`)).json()).messageDraft)
    .toBe('Μισό λεπτό');

  await thread.reload();

  await expect(getInput(thread)).toHaveValue('Μισό λεπτό');
});

test('a Viber share is recorded in the thread and sends no SMS', async ({ thread, client, devConsole }) => {
  // The browser's stand-in for the share sheet is a confirmation dialog.
  thread.once('dialog', (dialog) => dialog.accept());
  await getInput(thread).fill('Έρχομαι.');

  await getButton(thread, /Αλλαγή σε Viber/).click();
  await getButton(thread, 'Κοινοποίηση στο Viber').click();

  await expect(getVisibleText(thread, /Κοινοποιήθηκε στο Viber/)).toBeVisible();
  expect(await devConsole.getSmsTexts(client.phone)).toEqual([]);
});

test('an AI suggestion only fills the draft, and Undo restores the typed text', async ({
  thread,
  client,
  technician,
  devConsole,
}) => {
  await devConsole.post('/dev/sms', { from: client.phone, to: technician.businessNumber, body: 'Πότε θα έρθετε;' });
  await getInput(thread).fill('Το δικό μου');

  await getButton(thread, 'Πρόταση AI').click();
  await expect(getInput(thread)).not.toHaveValue('Το δικό μου');
  await getButton(thread, 'Αναίρεση').click();

  await expect(getInput(thread)).toHaveValue('Το δικό μου');
  expect(await devConsole.getSmsTexts(client.phone)).toEqual([]);
});

test('a scheduled draft moves from the composer to the thread', async ({ thread }) => {
  await scheduleForTomorrow(thread, 'Υπενθύμιση για το σέρβις.');

  await expect(getButton(thread, /Υπενθύμιση για το σέρβις.*Θα σταλεί αύριο 09:00/)).toBeVisible();
  await expect(getInput(thread)).toHaveValue('');
});

test('a scheduled message can be cancelled from the thread', async ({ thread, technician }) => {
  await scheduleForTomorrow(thread, 'Υπενθύμιση για το σέρβις.');

  await getButton(thread, /Υπενθύμιση για το σέρβις/).click();
  await getButton(thread, 'Ακύρωση μηνύματος').click();
  await getButton(thread, 'Να μη σταλεί').click();

  await expect(getInput(thread)).toBeVisible();
  await expect(getVisibleText(thread, /Υπενθύμιση για το σέρβις\./)).toBeHidden();
  expect(await fetchRows(technician, 'scheduled-messages')).toMatchObject([{ status: 'cancelled' }]);
});

test('a scheduled message leaves within 30 seconds of its time', async ({ thread, client, devConsole }) => {
  await scheduleForTomorrow(thread, 'Υπενθύμιση για το σέρβις.');
  await expect(getButton(thread, /Θα σταλεί αύριο/)).toBeVisible();

  await devConsole.post('/dev/scheduled-messages/make-due', { clientId: client.id });

  await expect
    .poll(() => devConsole.getSmsTexts(client.phone), { timeout: 30_000 })
    .toEqual(['Υπενθύμιση για το σέρβις.']);
  await thread.goto('/scheduled-messages');
  await thread.getByRole('tab', { name: 'Στάλθηκαν' }).click();
  await expect(getButton(thread, /Γιώργος Αντωνίου/)).toBeVisible();
});
