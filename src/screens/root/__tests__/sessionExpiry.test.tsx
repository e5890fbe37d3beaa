import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { TEST_CREDENTIALS } from '../../../../dev/testing/testPhone';

const client = buildClient({ name: 'Cached' });
const TYPED_TEXT = 'Άλλαξα βαλβίδα';

/** Opens the editor of a new note and types `text`. `refuseToken` then makes every request get a 401 with its code. */
async function openForm(text = TYPED_TEXT) {
  const replyToRequest = jest.fn();
  const routes = { 'GET /sync': replyToRequest, 'POST /notes': replyToRequest };
  const app = await renderApp({ url: '/clients', rows: { clients: [client] }, routes });
  await act(async () => router.push(`/note/new?clientId=${client.id}`));
  await fillField('What happened on the job', text);

  async function refuseToken(code) {
    replyToRequest.mockReturnValue(buildErrorReply(401, code));
    await act(() => app.runtime.getSyncEngine().synchronize());
  }

  async function signInAgain() {
    replyToRequest.mockReset();
    await act(() => app.runtime.signIn({ ...TEST_CREDENTIALS, token: 'new-token' }));
  }

  const waitForSignIn = () => waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  return { ...app, refuseToken, signInAgain, waitForSignIn };
}

test('an expired token leaves a form with unsaved changes open, and a banner says why', async () => {
  const { refuseToken } = await openForm();

  await refuseToken('token_expired');

  expect(await screen.findByText(/^You need to sign in again/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
});

test('text that is saved after the token expired reaches the server after the next sign-in', async () => {
  const { refuseToken, server, signInAgain, waitForSignIn } = await openForm();
  await refuseToken('token_expired');

  await pressButton('Save');
  await waitForSignIn();
  await signInAgain();

  await waitFor(() => expect(server.getRows('notes')).toMatchObject([{ text: TYPED_TEXT }]));
});

test('discarding the changes ends the expired session', async () => {
  const { refuseToken, waitForSignIn } = await openForm();
  await refuseToken('token_expired');
  await act(async () => router.back());

  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitForSignIn();
});

test('an expired token closes a form without changes', async () => {
  const { refuseToken, waitForSignIn } = await openForm('');

  await refuseToken('token_expired');

  await waitForSignIn();
});

test.each([[['token_revoked']], [['token_expired', 'token_revoked']]])(
  'the codes %j close a form with unsaved changes and erase the cache',
  async (codes) => {
    const { refuseToken, services, waitForSignIn } = await openForm();

    for (const code of codes) await refuseToken(code);

    await waitForSignIn();
    expect(await services.storage.getAllKeys()).toEqual([]);
  },
);

test.each([
  ['the composer', `/thread/${client.id}`, [], 'Message'],
  ['a quote line', `/quote/new?clientId=${client.id}`, ['Add a line'], 'Description'],
  ['the client picker', '/task/new', [/^Client/, 'New client'], 'Name'],
])('an expired token keeps the text typed in %s', async (_name, url, buttonNames, label) => {
  const { runtime, server } = await renderApp({ url, rows: { clients: [client] } });
  for (const name of buttonNames) await pressButton(name);
  await fillField(label, TYPED_TEXT);
  server.setRoute('GET /sync', () => buildErrorReply(401, 'token_expired'));

  await act(() => runtime.getSyncEngine().pull());

  expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
});
