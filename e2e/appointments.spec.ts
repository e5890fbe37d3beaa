import { TZDate } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { addDays, differenceInCalendarDays, format, set, subDays } from 'date-fns';

import { expect, test, type Technician } from './support/fixtures';
import { createMobileNumber } from './support/numbers';
import { WHOLE_HOUR_ZONES } from './support/timeZones';

/**
 * Moves the account to the whole-hour zone in which it is now `hour` o'clock, because the outcome of a reminder
 * depends on the time of day and the server's clock is real. Returns the present in that zone.
 */
async function setLocalHour({ api }: Technician, hour: number): Promise<TZDate> {
  const timezone = WHOLE_HOUR_ZONES.at(hour - new Date().getUTCHours())!;
  await expect(await api.patch('/account', { data: { timezone } })).toBeOK();
  return TZDate.tz(timezone);
}

async function createClient({ api }: Technician): Promise<string> {
  const data = { name: 'Μαρία Παπαδάκη', phones: [createMobileNumber()], address: 'Αιόλου 12' };
  return (await (await api.post('/clients', { data })).json()).id;
}

async function listPendingMessages({ api }: Technician): Promise<{ sendAt: string; body: string }[]> {
  const { scheduledMessages } = await (await api.get('/sync')).json();
  return scheduledMessages.filter(({ status }: { status: string }) => status === 'pending');
}

function getTenOClock(day: TZDate): TZDate {
  return set(day, { hours: 10, minutes: 0, seconds: 0, milliseconds: 0 });
}

async function fillStart(page: Page, start: TZDate): Promise<void> {
  await page.getByLabel('Ημερομηνία').fill(format(start, 'yyyy-MM-dd'));
  await page.getByLabel('Ώρα', { exact: true }).fill(format(start, 'HH:mm'));
}

async function bookFromThread(page: Page, clientId: string, start: TZDate): Promise<void> {
  await page.goto(`/thread/${clientId}`);
  await page.getByRole('button', { name: 'Περισσότερες ενέργειες' }).click();
  await page.getByRole('button', { name: 'Κλείσε ραντεβού' }).click();
  await fillStart(page, start);
  await page.getByRole('radio', { name: '24 ώρες πριν' }).click();
  await page.getByRole('button', { name: 'Αποθήκευση' }).click();
}

const toIsoString = (date: Date) => new Date(date).toISOString();

test('acceptance 8: a visit tomorrow at 10:00 gets a pending reminder for today at 10:00', async ({
  app,
  technician,
}) => {
  const now = await setLocalHour(technician, 7);

  await bookFromThread(app, await createClient(technician), getTenOClock(addDays(now, 1)));

  await expect(app.getByText(/Υπενθύμιση για το ραντεβού μας .* στις 10:00/)).toBeVisible();
  await expect.poll(() => listPendingMessages(technician)).toMatchObject([{ sendAt: toIsoString(getTenOClock(now)) }]);
});

test('acceptance 8: after 09:55 the reminder is refused, the visit is saved and 1 hour is offered', async ({
  app,
  technician,
}) => {
  const start = getTenOClock(addDays(await setLocalHour(technician, 12), 1));
  await bookFromThread(app, await createClient(technician), start);
  await expect(app.getByRole('button', { name: 'Ολοκλήρωση' })).toBeVisible();
  await expect(app.getByText('Είναι αργά για υπενθύμιση 24 ώρες πριν.')).toBeVisible();
  await expect
    .poll(async () => (await technician.api.get('/sync')).json())
    .toMatchObject({ appointments: [{ reminderRefusal: 'too_late' }], scheduledMessages: [] });

  await app.getByRole('button', { name: 'Στείλε 1 ώρα πριν' }).click();

  await expect(app.getByText('Η υπενθύμιση θα σταλεί αύριο 09:00')).toBeVisible();
});

test('moving a visit moves and rewords its reminder', async ({ app, technician }) => {
  const start = getTenOClock(addDays(TZDate.tz('Europe/Athens'), 3));
  const newStart = set(addDays(start, 2), { hours: 12 });
  const data = { clientId: await createClient(technician), startAt: start, durationMin: 60, reminderOffsetMin: 1440 };
  const { id } = await (await technician.api.post('/appointments', { data })).json();
  await app.goto(`/appointment/${id}`);

  await app.getByRole('button', { name: 'Επεξεργασία' }).click();
  await fillStart(app, newStart);
  await app.getByRole('button', { name: 'Αποθήκευση' }).click();

  await expect
    .poll(() => listPendingMessages(technician))
    .toMatchObject([
      {
        sendAt: toIsoString(subDays(newStart, 1)),
        body: expect.stringContaining(`${format(newStart, 'd/M')} στις 12:00`),
      },
    ]);
});

test('adding a mobile from the visit schedules its refused reminder', async ({ app, technician }) => {
  const client = await technician.api.post('/clients', { data: { name: 'Μαρία Παπαδάκη', phones: ['+302101234567'] } });
  const startAt = getTenOClock(addDays(TZDate.tz('Europe/Athens'), 3));
  const data = { clientId: (await client.json()).id, startAt, durationMin: 60, reminderOffsetMin: 1440 };
  const { id } = await (await technician.api.post('/appointments', { data })).json();
  await app.goto(`/appointment/${id}`);

  await app.getByRole('button', { name: 'Πρόσθεσε κινητό' }).click();
  await app.getByRole('textbox', { name: /^Τηλέφωνο/ }).fill(createMobileNumber());
  await app.getByRole('button', { name: 'Αποθήκευση' }).click();

  await expect(app.getByText(/^Η υπενθύμιση θα σταλεί/)).toBeVisible();
});

test('marking a visit done offers a service reminder in 12 months', async ({ app, technician }) => {
  await setLocalHour(technician, 12);
  const data = {
    clientId: await createClient(technician),
    startAt: new Date(),
    durationMin: 60,
    reminderOffsetMin: null,
  };
  await expect(await technician.api.post('/appointments', { data })).toBeOK();
  await app.getByRole('tab', { name: 'Ημερολόγιο' }).click();
  await app.getByRole('button', { name: /^Μαρία Παπαδάκη · \d/ }).click();

  await app.getByRole('button', { name: 'Ολοκλήρωση' }).click();
  await app.getByRole('button', { name: /Σε 12 μήνες/ }).click();

  await expect(app.getByText(/Η υπενθύμιση για σέρβις θα σταλεί/)).toBeVisible();
  const [reminder] = await listPendingMessages(technician);
  expect(reminder.body).toContain('σέρβις');
  expect(differenceInCalendarDays(reminder.sendAt, new Date())).toBeGreaterThanOrEqual(361);
});

test('a calendar that was preloaded in the morning opens at the current hour', async ({ app }) => {
  const evening = app.getByText('19:00', { exact: true });
  await app.clock.install({ time: new Date('2027-01-11T08:00:00+02:00') });
  await app.reload();
  await expect(evening).toBeAttached();
  await app.clock.fastForward('11:00:00');

  await app.getByRole('tab', { name: 'Ημερολόγιο' }).click();

  await expect(evening).toBeInViewport();
});
