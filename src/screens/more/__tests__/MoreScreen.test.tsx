import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../dev/services/billing';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildTask } from '../../../../dev/testing/factories/tasks';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

test.each([
  [/210 000 0100/, '/settings/number'],
  ['Weekly summary', '/weekly-summary'],
  ['Quotes', '/quotes'],
  ['Templates', '/templates'],
  ['Scheduled messages', '/scheduled-messages'],
  ['Settings', '/settings'],
  ['Subscription', '/subscription'],
])('%s opens %s', async (name, expectedPath) => {
  const { getPathname } = await renderApp({ url: '/more' });
  await pressButton(name);
  await waitFor(() => expect(getPathname()).toBe(expectedPath));
});

test('shows a renewal notice when the subscription has expired', async () => {
  const billing = createFakeBilling();
  billing.expire();
  await renderApp({ url: '/more', services: { createBilling: () => billing } });
  expect(await screen.findByText('Your subscription has expired.')).toBeOnTheScreen();
});

test('the tabs count unread threads and open tasks', async () => {
  const clients = [buildClient({ incomingCount: 3, readCount: 0 }), buildClient()];
  await renderApp({ url: '/more', rows: { clients, tasks: [buildTask(), buildTask(), buildTask({ done: true })] } });
  expect(await screen.findByRole('tab', { name: 'Inbox, 1' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Tasks, 2' })).toBeOnTheScreen();
});
