import { listLinkPageViolations, listScreenViolations } from './support/accessibility';
import { expect, test } from './support/links';
import { signIn } from './support/signIn';

test.use({ contextOptions: { reducedMotion: 'reduce' } });
// Two of these tests sign in to the demo account, and a new sign-in code replaces the previous one.
test.describe.configure({ mode: 'default' });

test('the tabs of the demo account have no accessibility violation', async ({ page, devConsole }) => {
  await signIn(page, devConsole, 'demo@example.com');

  for (const name of ['Εισερχόμενα', 'Πελάτες', 'Ημερολόγιο', 'Εργασίες', 'Περισσότερα']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();

    expect.soft(await listScreenViolations(page), name).toEqual([]);
  }
});

test('a thread with a call, photos and a quote has no accessibility violation', async ({ page, devConsole }) => {
  await signIn(page, devConsole, 'demo@example.com');
  await page.getByRole('button', { name: /^Μαρία Παπαδάκη, / }).click();
  await expect(page.getByRole('button', { name: 'Φωτογραφία 1 από 3' }).locator('img')).toBeAttached();

  expect(await listScreenViolations(page)).toEqual([]);
});

for (const kind of ['photo', 'details']) {
  test(`the page of a ${kind} request has no accessibility violation`, async ({ technician, client, page }) => {
    const data = { clientId: client.id, kind, message: 'Βοηθήστε μας να έρθουμε προετοιμασμένοι.' };
    await page.goto((await (await technician.api.post('/requests', { data })).json()).publicUrl);

    expect(await listLinkPageViolations(page)).toEqual([]);
  });
}
