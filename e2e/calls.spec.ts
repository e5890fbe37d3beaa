import { phoneOptions } from './support/browser';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { createMobileNumber } from './support/numbers';
import { signIn } from './support/signIn';

const NUMBER_LABEL = /69\d \d{3} \d{4}/;
const HOUR_MS = 3_600_000;

/** Returns the most recent Saturday before today, at 10:00 in Athens. */
function getLastSaturdayMorning(): Date {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() - date.getUTCDay() - 1);
  date.setUTCHours(10, 0, 0, 0);
  const athensHour = Number(date.toLocaleString('en-GB', { timeZone: 'Europe/Athens', hour: 'numeric' }));
  return new Date(date.getTime() - (athensHour - 10) * HOUR_MS);
}

test('acceptance 2: a missed Saturday call gives a thread, a push, a task and one reply', async ({
  app,
  devConsole,
  technician,
}) => {
  const startedAt = getLastSaturdayMorning();
  const call = { from: createMobileNumber(), to: technician.businessNumber, status: 'missed' };
  const getSms = async () => (await devConsole.getSentMessages()).sms.filter(({ to }) => to === call.from);
  const getPushes = async () =>
    (await devConsole.getSentMessages()).pushes.filter(({ token }) => token === technician.pushToken);

  await devConsole.post('/dev/calls', { ...call, startedAt });

  await getButton(app, NUMBER_LABEL).click();
  await expect(app).toHaveURL(/\/thread\//);
  await expect(getVisibleText(app, 'Αναπάντητη κλήση')).toHaveCount(1);
  await expect.poll(getPushes).toHaveLength(1);
  await expect.poll(getSms).toMatchObject([{ body: expect.stringContaining('Υδραυλικά Νικολάου') }]);

  await devConsole.post('/dev/calls', { ...call, startedAt: new Date(startedAt.getTime() + HOUR_MS) });

  await expect(getVisibleText(app, 'Αναπάντητη κλήση')).toHaveCount(2);
  await expect(getVisibleText(app, /Δεν στάλθηκε νέα αυτόματη απάντηση/)).toBeVisible();
  await expect.poll(getPushes).toHaveLength(2);
  expect(await getSms()).toHaveLength(1);
  await app.goto('/tasks');
  await expect(getVisibleText(app, /^2 αναπάντητες/)).toBeVisible();
  await expect(getVisibleText(app, '1 ανοιχτή')).toBeVisible();
});

test('acceptance 3: hanging up shows "Summarizing…", then the summary', async ({ app, devConsole, technician }) => {
  // The simulated exchange takes the talk time from the hang-up request.
  await app.route('**/dev/calls/*/hang-up', (route) => route.continue({ postData: { durationSec: 120 } }));
  await devConsole.post('/dev/calls', { from: createMobileNumber(), to: technician.businessNumber, status: 'ringing' });
  await expect(getVisibleText(app, 'Νέος πελάτης')).toBeVisible();
  await getButton(app, 'Απάντηση').click();
  await expect(getVisibleText(app, 'Ηχογράφηση')).toBeVisible();

  await getButton(app, 'Τερματισμός').click();

  await expect(app).toHaveURL(/\/thread\//);
  await expect(getVisibleText(app, 'Ετοιμάζεται η σύνοψη…')).toBeVisible();
  await expect(getVisibleText(app, /^Στάζει ο θερμοσίφωνας από χθες/)).toBeVisible({ timeout: 60_000 });
  await expect(getVisibleText(app, 'Στείλε προσφορά για 80 λίτρα')).toBeVisible();
});

test('a call from the callback task completes it', async ({ app, devConsole, technician }) => {
  await devConsole.post('/dev/calls', { from: createMobileNumber(), to: technician.businessNumber, status: 'missed' });
  await app.getByRole('tab', { name: /Εργασίες/ }).click();

  const callResponse = app.waitForResponse(
    (response) => response.url().endsWith('/calls') && response.status() === 201,
  );
  await getButton(app, /^Κλήση: /).click();
  await expect(getVisibleText(app, 'Καλεί…')).toBeVisible();
  await devConsole.post(`/dev/calls/${(await (await callResponse).json()).id}/connect`);
  await expect(getVisibleText(app, 'Ηχογράφηση')).toBeVisible();
  await getButton(app, 'Τερματισμός').click();

  await expect(getVisibleText(app, 'Εξερχόμενη κλήση')).toBeVisible();
  await getButton(app, 'Πίσω').click();
  await expect(getVisibleText(app, 'Καμία ανοιχτή')).toBeVisible();
});

test('the server refuses a premium number typed in the dialer', async ({ app }) => {
  await getButton(app, 'Νέα κλήση').first().click();
  for (const key of '9011234567') await getButton(app, key).click();

  await getButton(app, 'Κλήση').click();

  await expect(getVisibleText(app, /δεν καλεί αριθμούς ειδικής χρέωσης/)).toBeVisible();
});

test('a declined call becomes a missed call', async ({ app, devConsole, technician }) => {
  await devConsole.post('/dev/calls', { from: createMobileNumber(), to: technician.businessNumber, status: 'ringing' });

  await getButton(app, 'Απόρριψη').click();

  await expect(getButton(app, /Αναπάντητη κλήση/)).toBeVisible();
});

test('the bar returns from the calendar to the call', async ({ app, devConsole, technician }) => {
  await devConsole.post('/dev/calls', { from: createMobileNumber(), to: technician.businessNumber, status: 'ringing' });
  await getButton(app, 'Απάντηση').click();
  await getButton(app, 'Συνέχισε στην εφαρμογή').click();
  await app.getByRole('tab', { name: /Ημερολόγιο/ }).click();

  await getButton(app, /^Επιστροφή στην κλήση/).click();

  await expect(getVisibleText(app, 'Ηχογράφηση')).toBeVisible();
});

test('both phones ring, and one stops when the other answers', async ({ app, browser, devConsole, technician }) => {
  const secondPhone = await browser.newPage(phoneOptions);
  await signIn(secondPhone, devConsole, technician.email);
  await devConsole.post('/dev/calls', { from: createMobileNumber(), to: technician.businessNumber, status: 'ringing' });
  await expect(getButton(app, 'Απάντηση')).toBeVisible();

  await getButton(secondPhone, 'Απάντηση').click();

  await expect(getButton(app, 'Απάντηση')).toBeHidden();
  await expect(getVisibleText(secondPhone, 'Ηχογράφηση')).toBeVisible();
  await secondPhone.close();
});

test('a tap on the push of a missed call opens its thread', async ({ page, devConsole, technician }) => {
  // Playwright cannot click a system notification, so this one clicks itself.
  await page.addInitScript(`
    window.Notification = class {
      static permission = 'granted';
      static requestPermission() {}
      addEventListener(type, listener) { listener(); }
    };
  `);
  const tokenResponse = page.waitForResponse('**/devices/current');
  await signIn(page, devConsole, technician.email);
  await tokenResponse;

  await devConsole.post('/dev/calls', { from: createMobileNumber(), to: technician.businessNumber, status: 'missed' });

  await expect(page).toHaveURL(/\/thread\//);
  await expect(getVisibleText(page, 'Αναπάντητη κλήση')).toBeVisible();
});
