import { TZDate } from '@date-fns/tz';
import { addDays, addHours, startOfISOWeek, subWeeks } from 'date-fns';

import { expect, test } from './support/fixtures';
import { createMobileNumber } from './support/numbers';

test('acceptance 12: a week with 5 calls, 1 missed, shows both totals and bars that sum to 5', async ({
  app,
  devConsole,
  technician,
}) => {
  const lastMonday = subWeeks(startOfISOWeek(TZDate.tz('Europe/Athens')), 1);
  for (const [index, weekday] of [0, 0, 2, 4, 6].entries()) {
    await devConsole.post('/dev/calls', {
      from: createMobileNumber(),
      to: technician.businessNumber,
      startedAt: addHours(addDays(lastMonday, weekday), 10 + index).toISOString(),
      ...(index === 0 ? { status: 'missed' } : { status: 'answered', durationSec: 5 }),
    });
  }

  await app.getByRole('tab', { name: 'Περισσότερα' }).click();
  await app.getByRole('button', { name: 'Η εβδομάδα μου' }).click();
  await app.getByRole('button', { name: 'Προηγούμενη εβδομάδα' }).click();

  await expect(app.getByRole('heading', { name: '5 κλήσεις' })).toBeVisible();
  await expect(app.getByRole('img', { name: 'Αναπάντητες: 1' })).toBeVisible();
  const bars = app.getByRole('group', { name: 'Κλήσεις ανά ημέρα' }).getByRole('img', { name: /κλήσ/ });
  await expect(bars).toHaveText([/^2/, /^0/, /^1/, /^0/, /^1/, /^0/, /^1/]);
});
