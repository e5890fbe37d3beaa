import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../dev/services/billing';
import { pressButton, selectRadio } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createServerBilling } from '../../../services/billing';

async function renderSubscription({ outcome = 'granted', isExpired = false, url = '/subscription' } = {}) {
  const billing = createFakeBilling();
  billing.setOutcome(outcome);
  if (isExpired) billing.expire();
  await renderApp({ url, services: { createBilling: () => billing } });
  return billing;
}

test('a granted purchase activates the chosen plan', async () => {
  await renderSubscription();
  await selectRadio(/Monthly/);
  await pressButton('Subscribe');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
  expect(screen.getByText('Oriste · Monthly')).toBeOnTheScreen();
});

test('a refused purchase can be tried again', async () => {
  await renderSubscription({ outcome: 'refused' });
  await pressButton('Subscribe');
  expect(await screen.findByText(/did not go through/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('a pending purchase shows the payment instructions', async () => {
  await renderSubscription({ outcome: 'pending' });
  await pressButton('Subscribe');
  expect(await screen.findByText('Demo: no payment is needed.')).toBeOnTheScreen();
});

test('an expired subscription says that the data is kept', async () => {
  await renderSubscription({ isExpired: true });
  expect(await screen.findByText(/All your data is still here/)).toBeOnTheScreen();
});

test('restoring shows a purchase made elsewhere', async () => {
  const billing = await renderSubscription();
  await screen.findByText('Free trial');
  await billing.purchase('yearly');
  await pressButton('Restore purchase');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('the last known status applies while billing is unreachable', async () => {
  const billing = await renderSubscription({ isExpired: true, url: '/more' });
  await screen.findByText('Your subscription has expired.');
  billing.setOutcome('unreachable');
  await pressButton('Subscription');
  expect(await screen.findByText(/last known status/)).toBeOnTheScreen();
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

test('offers a retry when billing is unreachable and no status is known', async () => {
  const billing = await renderSubscription({ outcome: 'unreachable' });
  await screen.findByText('Could not load');
  billing.setOutcome('granted');
  await pressButton('Retry');
  expect(await screen.findByText('Free trial')).toBeOnTheScreen();
});

test('the server adapter files an order for the chosen plan', async () => {
  const trial = await createFakeBilling().getStatus();
  const routes = {
    'GET /subscription': () => ({ status: 200, body: trial }),
    'POST /subscription/orders': ({ body }) => ({
      status: 200,
      body: { ...trial, order: { ...body, status: 'pending' } },
    }),
  };
  await renderApp({ url: '/subscription', routes, services: { createBilling: createServerBilling } });
  await selectRadio(/Monthly/);
  await pressButton('Subscribe');
  expect(await screen.findByText(/We have your order \(Monthly\)/)).toBeOnTheScreen();
});
