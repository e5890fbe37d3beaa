import AxeBuilder from '@axe-core/playwright';

import { chooseAttachAction, expect, test } from './support/links';
import { getVisibleText } from './support/locators';

const LINES = [
  { description: 'Αντίσταση 4 kW', quantityMilli: 2000, unitPriceCents: 5000, vatRateBps: 2400 },
  { description: 'Εργατικά', quantityMilli: 1000, unitPriceCents: 3000, vatRateBps: 1300 },
];

async function createDraft(technician, client) {
  return (await technician.api.post('/quotes', { data: { clientId: client.id, lines: LINES } })).json();
}

async function createSentQuote(technician, client) {
  const quote = await createDraft(technician, client);
  await technician.api.post(`/quotes/${quote.id}/send`, { data: { channel: 'sms', message: 'Η προσφορά μας:' } });
  return quote;
}

async function addLine(app, { description, quantity, price, vatRate }) {
  await app.getByRole('button', { name: 'Προσθήκη γραμμής' }).click();
  const sheet = app.getByRole('dialog', { name: 'Εργασία ή υλικό' });
  await sheet.getByLabel('Περιγραφή').fill(description);
  await sheet.getByLabel('Ποσότητα').fill(quantity);
  await sheet.getByLabel('Τιμή χωρίς ΦΠΑ').fill(price);
  await sheet.getByRole('radio', { name: vatRate }).click();
  await sheet.getByRole('button', { name: 'Προσθήκη' }).click();
  await expect(sheet).toBeHidden();
}

async function acceptQuote(clientPage) {
  await clientPage.getByRole('button', { name: 'Αποδοχή' }).click();
  await clientPage.getByRole('button', { name: 'Ναι, την αποδέχομαι' }).click();
  await expect(clientPage.getByText('Αποδεχτήκατε την προσφορά')).toBeVisible();
}

test('acceptance 5: 2 × 50.00 at 24% and 1 × 30.00 at 13% total 130.00, 27.90 and 157.90', async ({ thread }) => {
  await chooseAttachAction(thread, 'Νέα προσφορά');

  await addLine(thread, { description: 'Αντίσταση 4 kW', quantity: '2', price: '50.00', vatRate: '24%' });
  await addLine(thread, { description: 'Εργατικά', quantity: '1', price: '30,00', vatRate: '13%' });

  await expect(thread.getByRole('group', { name: /^Καθαρή αξία/ })).toContainText('130,00 €');
  await expect(thread.getByRole('group', { name: /^ΦΠΑ/ })).toContainText('27,90 €');
  await expect(thread.getByRole('group', { name: /^Σύνολο/ })).toContainText('157,90 €');
});

test('acceptance 6: a draft sent by SMS is sent, then accepted once the client accepts', async ({
  technician,
  client,
  thread,
  clientPage,
  openSmsLink,
}) => {
  const quote = await createDraft(technician, client);
  await thread.getByRole('button', { name: quote.number }).click();

  await thread.getByRole('button', { name: 'Αποστολή', exact: true }).click();
  await thread.getByRole('button', { name: 'Αποστολή με SMS', exact: true }).click();
  await expect(thread).toHaveURL(/\/thread\//);
  await expect(getVisibleText(thread, 'Στάλθηκε')).toBeVisible();

  await openSmsLink();
  await expect(getVisibleText(thread, 'Προβλήθηκε')).toBeVisible();
  await acceptQuote(clientPage);

  await expect(getVisibleText(thread, 'Δεκτή')).toBeVisible();
  await expect(thread.getByRole('button', { name: 'Κλείσε ραντεβού' })).toBeVisible();
});

test('a revision that is sent straight from the editor supersedes the link of the original', async ({
  technician,
  client,
  thread,
  clientPage,
}) => {
  const original = await createSentQuote(technician, client);
  await thread.getByRole('button', { name: original.number }).click();

  await thread.getByRole('button', { name: 'Αλλαγές σε νέα έκδοση' }).click();
  await addLine(thread, { description: 'Σιφόνι', quantity: '1', price: '10', vatRate: '24%' });
  await thread.getByRole('button', { name: 'Αποστολή', exact: true }).click();
  await thread.getByRole('button', { name: 'Αποστολή με SMS', exact: true }).click();

  await expect(thread).toHaveURL(/\/thread\//);
  await expect(thread.getByRole('button', { name: /Σύνολο με ΦΠΑ 170,30/ })).toBeVisible();
  await clientPage.goto(original.publicUrl);
  await expect(clientPage.getByRole('heading')).toHaveText('Υπάρχει νεότερη προσφορά');
});

test('an undecided quote gets a follow-up task, whose draft is one tap away and which a decision closes', async ({
  technician,
  client,
  app,
  devConsole,
  clientPage,
}) => {
  const quote = await createSentQuote(technician, client);
  await devConsole.post(`/dev/quotes/${quote.id}/follow-up`);
  await app.getByRole('tab', { name: /Εργασίες/ }).click();
  const task = app.getByRole('button', { name: `Ρώτα για την προσφορά ${quote.number}` });

  await task.click();
  await expect(app.getByRole('textbox', { name: 'Μήνυμα' })).toHaveValue(/Είδατε την προσφορά μας των 157,90/);
  await app.getByRole('button', { name: 'Πίσω' }).click();
  await expect(task).toBeVisible();

  await clientPage.goto(quote.publicUrl);
  await acceptQuote(clientPage);
  await expect(task).toBeHidden();
});

test('the quote page has no accessibility violation', async ({ technician, client, clientPage }) => {
  await clientPage.goto((await createSentQuote(technician, client)).publicUrl);

  expect((await new AxeBuilder({ page: clientPage }).analyze()).violations).toEqual([]);
});

test.describe('without JavaScript', () => {
  test.use({ isClientScriptEnabled: false });

  test('the client declines a quote after a confirmation', async ({ technician, client, clientPage }) => {
    const quote = await createSentQuote(technician, client);
    await clientPage.goto(quote.publicUrl);

    await clientPage.getByRole('button', { name: 'Απόρριψη' }).click();
    await clientPage.getByRole('button', { name: 'Ναι, την απορρίπτω' }).click();

    await expect(clientPage.getByText('Απορρίψατε την προσφορά')).toBeVisible();
    expect(await (await technician.api.get(`/quotes/${quote.id}`)).json()).toMatchObject({ status: 'declined' });
  });
});
