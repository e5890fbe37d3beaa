import { expect, type Page } from '@playwright/test';

import { listLinkPageViolations } from '../support/accessibility';
import { apiUrl } from '../support/urls';
import { captureVariants } from './support/capture';
import { test } from './support/fixtures';

// The pages' content security policy refuses the style tag of the large-text variant.
test.use({ bypassCSP: true });

const capturePage = (page: Page, name: string) => captureVariants(page, `link-${name}`, listLinkPageViolations);

test('quote pages', async ({ page, findRow }) => {
  for (const status of ['accepted', 'declined', 'expired', 'viewed']) {
    await page.goto((await findRow('quotes', { status })).publicUrl);
    await capturePage(page, `quote-${status}`);
  }
  await page.getByRole('button', { name: 'Αποδοχή' }).click();
  await expect(page.getByRole('button', { name: 'Ναι, την αποδέχομαι' })).toBeVisible();
  await capturePage(page, 'quote-confirmation');
  await page.goto(`${apiUrl}/q/unknown`);
  await capturePage(page, 'unknown');
});

test('request pages', async ({ page, findRow }) => {
  const requests = {
    'details-answered': { kind: 'details', status: 'answered' },
    details: { kind: 'details', status: 'open' },
    'photos-answered': { kind: 'photo', status: 'answered' },
    'photos-expired': { kind: 'photo', status: 'expired' },
    photos: { kind: 'photo', status: 'open' },
  };
  for (const [name, fields] of Object.entries(requests)) {
    await page.goto((await findRow('requests', fields)).publicUrl);
    await capturePage(page, name);
  }
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await page.screenshot({ type: 'jpeg' }) };
  await page.getByLabel('Συλλογή').setInputFiles([photo, photo]);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Αποστολή (2)' }).click();
  await expect(page.getByRole('alert')).toContainText('Η αποστολή δεν ολοκληρώθηκε');
  await capturePage(page, 'photos-failed');
});
