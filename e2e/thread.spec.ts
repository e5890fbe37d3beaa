import type { Page } from '@playwright/test';

import type { DevConsole } from './support/devConsole';
import { expect, test, type Technician } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { createMobileNumber } from './support/numbers';
import { fetchRows } from './support/rows';

const SUMMARY = /^Στάζει ο θερμοσίφωνας από χθες/;
const SUMMARY_TIMEOUT = { timeout: 60_000 };

type Fixtures = { app: Page; devConsole: DevConsole; technician: Technician };

/** Stores an answered call of one minute from a new number, and opens its thread. */
async function openAnsweredCall({ app, devConsole, technician }: Fixtures) {
  const call = { from: createMobileNumber(), to: technician.businessNumber, status: 'answered', durationSec: 60 };
  await devConsole.post('/dev/calls', call);
  await app.getByRole('button', { name: /^69\d \d{3} \d{4}/ }).click();
}

async function openSummarizedCall(fixtures: Fixtures) {
  await openAnsweredCall(fixtures);
  await expect(getVisibleText(fixtures.app, 'Επόμενα βήματα')).toBeVisible(SUMMARY_TIMEOUT);
}

/** Returns a function that counts every tap on the page from now on. */
async function countTaps(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('recordTap', () => (tapCount += 1));
  await page.evaluate('addEventListener("pointerdown", () => recordTap(), true)');
  return () => tapCount;
}

async function getPositionSec(page: Page): Promise<number> {
  return Number(await page.getByRole('slider').last().getAttribute('aria-valuenow'));
}

async function playRecording(fixtures: Fixtures) {
  await openSummarizedCall(fixtures);
  await fixtures.app.getByRole('button', { name: 'Αναπαραγωγή ηχογράφησης' }).click();
  await expect.poll(() => getPositionSec(fixtures.app)).toBeGreaterThanOrEqual(1);
}

test('a tap on the waveform seeks in a playing recording', async ({ app, devConsole, technician }) => {
  await playRecording({ app, devConsole, technician });

  await app.getByRole('slider').click();

  await expect.poll(() => getPositionSec(app)).toBeGreaterThanOrEqual(29);
});

test('a recording keeps its new speed when paused', async ({ app, devConsole, technician }) => {
  await playRecording({ app, devConsole, technician });

  await app.getByRole('button', { name: 'Ταχύτητα 1×' }).click();
  await app.getByRole('button', { name: 'Παύση' }).click();

  await expect(app.getByRole('button', { name: 'Ταχύτητα 1,5×' })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Αναπαραγωγή ηχογράφησης' })).toBeVisible();
});

test('a transcript line plays the recording from where it was said', async ({ app, devConsole, technician }) => {
  await openSummarizedCall({ app, devConsole, technician });

  await app.getByRole('button', { name: 'Απομαγνητοφώνηση' }).click();
  await app.getByRole('button', { name: /Πελάτης.*Ερμού 25/ }).click();

  await expect.poll(() => getPositionSec(app)).toBeGreaterThanOrEqual(31);
});

test('a failed summary succeeds on retry', async ({ app, devConsole, technician }) => {
  const failure = { name: 'language-model-fails', scope: technician.businessNumber };
  await devConsole.post('/dev/switches', { ...failure, on: true });
  await openAnsweredCall({ app, devConsole, technician });
  await expect(app.getByText('Η σύνοψη δεν έγινε.')).toBeVisible(SUMMARY_TIMEOUT);
  await devConsole.post('/dev/switches', { ...failure, on: false });

  await app.getByRole('button', { name: 'Δοκίμασε ξανά' }).click();

  await expect(getVisibleText(app, SUMMARY)).toBeVisible(SUMMARY_TIMEOUT);
});

test('a summary can be retried three times and no more', async ({ app, devConsole, technician }) => {
  await devConsole.post('/dev/switches', { name: 'language-model-fails', scope: technician.businessNumber, on: true });
  await openAnsweredCall({ app, devConsole, technician });
  const retryButton = app.getByRole('button', { name: 'Δοκίμασε ξανά' });

  for (let retryCount = 1; retryCount <= 3; retryCount += 1) {
    await retryButton.click(SUMMARY_TIMEOUT);
    await expect.poll(() => fetchRows(technician, 'calls')).toMatchObject([{ summaryRetryCount: retryCount }]);
  }

  await expect(app.getByText('Η σύνοψη δεν έγινε μετά από 3 νέες προσπάθειες.')).toBeVisible(SUMMARY_TIMEOUT);
  await expect(retryButton).toBeHidden();
});

test('an agreed visit reaches the calendar in two taps', async ({ app, devConsole, technician }) => {
  await openSummarizedCall({ app, devConsole, technician });
  const suggestion = app.getByRole('button', { name: /^Ραντεβού: .*10:00$/ });
  const [{ suggestedVisitAt }] = await fetchRows(technician, 'calls');
  const getTapCount = await countTaps(app);

  await suggestion.click();
  await app.getByRole('button', { name: 'Αποθήκευση', exact: true }).click();

  await expect
    .poll(() => fetchRows(technician, 'appointments'))
    .toMatchObject([{ startAt: suggestedVisitAt, address: 'Ερμού 25, Αθήνα', status: 'scheduled' }]);
  expect(getTapCount()).toBe(2);
  await expect(getVisibleText(app, 'Επόμενα βήματα')).toBeVisible();
  await expect(suggestion).toBeHidden();
});

test("a new caller's name and address are saved in two taps", async ({ app, devConsole, technician }) => {
  await openSummarizedCall({ app, devConsole, technician });
  const getTapCount = await countTaps(app);

  await app.getByRole('button', { name: 'Στοιχεία πελάτη: Γιώργος Αντωνίου, Ερμού 25, Αθήνα' }).click();
  await app.getByRole('button', { name: 'Αποθήκευση', exact: true }).click();

  await expect
    .poll(() => fetchRows(technician, 'clients'))
    .toMatchObject([{ name: 'Γιώργος Αντωνίου', address: 'Ερμού 25, Αθήνα' }]);
  expect(getTapCount()).toBe(2);
});

test('the work to quote opens the quote form filled in, and nothing is saved', async ({
  app,
  devConsole,
  technician,
}) => {
  await openSummarizedCall({ app, devConsole, technician });

  await app.getByRole('button', { name: /^Προσφορά: / }).click();

  await expect(app.getByRole('textbox', { name: 'Περιγραφή' })).toHaveValue('Αντικατάσταση θερμοσίφωνα 80 λίτρων');
  expect(await fetchRows(technician, 'quotes')).toEqual([]);
});

test('offline search finds an old message and opens the thread at it', async ({ app, devConsole, technician }) => {
  const sender = { from: createMobileNumber(), to: technician.businessNumber };
  for (let index = 0; index < 40; index += 1) {
    await devConsole.post('/dev/sms', { ...sender, body: index === 12 ? 'Τρέχει το καζανάκι' : `Μήνυμα ${index}` });
  }
  await expect(app.getByText('Μήνυμα 39')).toBeVisible();
  await app.context().setOffline(true);

  await app.getByRole('searchbox').fill('kazanaki');
  await app.getByRole('button', { name: /Τρέχει το καζανάκι/ }).click();

  await expect(app.getByTestId('highlighted-item').getByText('Τρέχει το καζανάκι')).toBeInViewport();
});

test('a search result opens at its item in a long thread of tall items', async ({ app, technician: { api } }) => {
  const { id: clientId } = await (await api.post('/clients', { data: { name: 'Μαρία Παπαδάκη' } })).json();
  for (let index = 0; index < 200; index += 1) {
    const text = `${index === 60 ? 'Καζανάκι' : 'Βρύση'}\n${'Αλλαγή φλάντζας\n'.repeat(10)}`;
    await api.post('/notes', { data: { clientId, text } });
  }

  await app.getByRole('searchbox').fill('καζανακι');
  await app
    .getByRole('button', { name: /Καζανάκι/ })
    .last()
    .click();

  await expect(app.getByTestId('highlighted-item').getByText('Καζανάκι')).toBeInViewport();
});

test('search finds a word of a summary and opens the thread at the call', async ({ app, devConsole, technician }) => {
  await openSummarizedCall({ app, devConsole, technician });
  await app.getByRole('button', { name: 'Πίσω', exact: true }).click();

  await app.getByRole('searchbox').fill('ΑΣΦΑΛΕΙΑ');
  await app.getByRole('button', { name: /πέφτει η ασφάλεια/ }).click();

  await expect(app.getByTestId('highlighted-item').getByText(SUMMARY)).toBeInViewport();
});

test('scrolling the search results reaches the oldest match', async ({ app, devConsole, technician }) => {
  const sender = { from: createMobileNumber(), to: technician.businessNumber };
  for (let index = 0; index < 30; index += 1)
    await devConsole.post('/dev/sms', { ...sender, body: `Διαρροή ${index}` });
  await expect(app.getByText('Διαρροή 29')).toBeVisible();
  await app.getByRole('searchbox').fill('διαρροη');
  await app.getByRole('button', { name: /Διαρροή 28/ }).hover();

  await expect(async () => {
    await app.mouse.wheel(0, 600);
    await expect(app.getByText('Διαρροή 0')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});
