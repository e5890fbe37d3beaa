import { act, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { RequestSheet } from '../../requests/RequestSheet';

const TYPED_TEXT = 'Στείλε μου τον λέβητα';

async function openSheet() {
  const client = buildClient();
  const element = <RequestSheet clientId={client.id} kind="photo" onClose={() => {}} />;
  const app = await renderApp({ element, rows: { clients: [client] } });
  await pressButton('Edit text');
  return app;
}

async function expireToken({ runtime, server }) {
  server.setRoute('GET /sync', () => buildErrorReply(401, 'token_expired'));
  await act(() => runtime.getSyncEngine().pull());
}

test('an expired token keeps an edited message', async () => {
  const app = await openSheet();
  await fillField('Message', TYPED_TEXT);

  await expireToken(app);

  expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
});

test('an expired token disables sending, and the sheet says why', async () => {
  const app = await openSheet();
  await fillField('Message', TYPED_TEXT);

  await expireToken(app);

  expect(screen.getByText(/^You need to sign in again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Send/ })).toBeDisabled();
});

test('an expired token closes a sheet with the default message', async () => {
  const app = await openSheet();

  await expireToken(app);

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});
