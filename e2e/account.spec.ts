import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createMobileNumber } from './support/numbers';
import { submitSignInCode } from './support/signIn';

async function openSetting(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Περισσότερα' }).click();
  await page.getByRole('button', { name: 'Ρυθμίσεις' }).click();
  await page.getByRole('button', { name }).click();
}

async function saveSetting(page: Page) {
  await page.getByRole('button', { name: 'Αποθήκευση' }).click();
  await expect(page.getByRole('heading', { name: 'Ρυθμίσεις' })).toBeVisible();
}

/** Misses a call from a new number, and returns that number. */
async function missCall(devConsole, technician, startedAt?: string) {
  const from = createMobileNumber();
  await devConsole.post('/dev/calls', { from, to: technician.businessNumber, status: 'missed', startedAt });
  return from;
}

test('acceptance 1: a new account opens an empty Inbox after onboarding', async ({ page, devConsole }) => {
  await submitSignInCode(page, devConsole, `${randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Όνομα επιχείρησης' }).fill('Ηλεκτρικά Αλεξίου');
  await page.getByRole('radio', { name: 'Ηλεκτρολόγος' }).click();
  for (const title of ['Το ωράριό σου', 'Αυτόματη απάντηση', 'Ο αριθμός σου', 'Μικρόφωνο']) {
    await page.getByRole('button', { name: 'Συνέχεια' }).click();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Ενεργοποίηση μικροφώνου' }).click();
  await page.getByRole('button', { name: 'Ενεργοποίηση ειδοποιήσεων' }).click();

  await expect(page.getByText('Κάνε την πρώτη σου κλήση ή περίμενε να σε καλέσουν')).toBeVisible();
});

test('split hours and holidays decide which reply a missed call gets', async ({ app, devConsole, technician }) => {
  await openSetting(app, 'Ωράριο');
  await app.getByRole('button', { name: 'Δευτέρα: 08:00–17:00' }).click();
  await app.getByRole('switch', { name: 'Σπαστό ωράριο' }).check();
  await app.getByLabel('Ξανά έως').fill('20:30');
  await app.getByRole('switch', { name: 'Ίδιες ώρες' }).check();
  await app.getByRole('button', { name: 'Τέλος' }).click();
  await app.getByRole('switch', { name: 'Κλειστά στις αργίες' }).check();
  await saveSetting(app);
  await app.getByRole('button', { name: 'Αυτόματη απάντηση' }).click();
  await app.getByRole('textbox', { name: 'Κείμενο απάντησης' }).fill('Είμαστε κλειστά.');
  await app.getByRole('switch', { name: 'Άλλο κείμενο εντός ωραρίου' }).check();
  await app.getByRole('textbox', { name: 'Απάντηση εντός ωραρίου' }).fill('Είμαστε σε βλάβη.');
  await saveSetting(app);

  const expectedReplies = {
    '2027-01-05T15:00:00+02:00': 'Είμαστε κλειστά.',
    '2027-01-05T20:00:00+02:00': 'Είμαστε σε βλάβη.',
    // Epiphany.
    '2027-01-06T10:00:00+02:00': 'Είμαστε κλειστά.',
  };
  for (const [startedAt, reply] of Object.entries(expectedReplies)) {
    const caller = await missCall(devConsole, technician, startedAt);
    await expect.poll(() => devConsole.getSmsTexts(caller)).toEqual([`Υδραυλικά Νικολάου: ${reply}`]);
  }
});

test('a call during time off gets the time-off reply with its date', async ({ app, devConsole, technician }) => {
  await openSetting(app, 'Άδεια');
  await app.getByRole('switch', { name: 'Λείπω' }).check();
  await app.getByLabel('Τελευταία ημέρα άδειας').fill(`${new Date().getFullYear() + 1}-01-07`);
  await app.getByRole('textbox', { name: 'Απάντηση όσο λείπεις' }).fill('Λείπουμε ως τις {date}.');
  await saveSetting(app);

  const caller = await missCall(devConsole, technician);

  await expect.poll(() => devConsole.getSmsTexts(caller)).toEqual(['Υδραυλικά Νικολάου: Λείπουμε ως τις 7/1.']);
});

test('the exported clients file keeps its byte order mark and Greek text', async ({ app, technician }) => {
  await expect(
    await technician.api.post('/clients', {
      data: { id: randomUUID(), name: 'Μαρία Παπαδάκη', phones: [createMobileNumber()] },
    }),
  ).toBeOK();
  await openSetting(app, 'Εξαγωγή δεδομένων');

  const download = app.waitForEvent('download');
  await app.getByRole('button', { name: /Ονόματα, τηλέφωνα/ }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/^\ufeff.*Μαρία Παπαδάκη/s);
});

test('signing out another phone ends its session', async ({ app, technician }) => {
  await openSetting(app, 'Συνδεδεμένες συσκευές');
  await app.getByRole('button', { name: /^Αποσύνδεση:/ }).click();
  await app.getByRole('alertdialog').getByRole('button', { name: 'Αποσύνδεση' }).click();

  await expect(app.getByText('Η συσκευή αποσυνδέθηκε.')).toBeVisible();
  expect((await technician.api.get('/account')).status()).toBe(401);
});

test('deleting the account ends every session', async ({ app, technician }) => {
  await openSetting(app, 'Διαγραφή λογαριασμού');
  await expect(app.getByRole('heading', { name: 'Τι θα χαθεί' })).toBeVisible();
  await app.getByRole('button', { name: 'Διαγραφή λογαριασμού' }).click();
  await app.getByRole('button', { name: 'Οριστική διαγραφή' }).click();

  await expect(app.getByRole('button', { name: 'Αποστολή κωδικού' })).toBeVisible();
  expect((await technician.api.get('/account')).status()).toBe(401);
});
