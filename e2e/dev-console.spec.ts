import { expect, test } from './support/fixtures';
import { createMobileNumber } from './support/numbers';
import { apiUrl } from './support/urls';

test('the dev console rings a business and hangs up as the client', async ({ page, technician }) => {
  const from = createMobileNumber();
  await page.goto(`${apiUrl}/dev/`);
  await page.getByRole('combobox', { name: 'Business' }).selectOption(technician.businessNumber);
  await page.getByRole('textbox', { name: "Client's number" }).fill(from);
  await page.getByRole('button', { name: 'Ring' }).click();

  await page.getByRole('listitem').filter({ hasText: from }).getByRole('button', { name: 'Hang up' }).click();

  await expect
    .poll(async () => (await technician.api.get('/calls')).json())
    .toMatchObject({ results: [{ fromNumber: from, status: 'missed' }] });
});
