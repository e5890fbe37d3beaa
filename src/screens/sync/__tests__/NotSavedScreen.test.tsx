import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildTask } from '../../../../dev/testing/factories/tasks';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createOutbox } from '../../../state/outbox';
import { haptics } from '../../../ui';

/** Queues a client that the server refuses once, and a task for it, then opens the list from the banner. */
async function openNotSaved() {
  const routes = { 'POST /clients': jest.fn().mockReturnValueOnce(buildErrorReply(400, 'max_length', 'notes')) };
  const app = await renderApp({ url: '/clients', routes });
  const outbox = createOutbox(app.store);
  await act(async () => {
    const clientId = outbox.create('clients', buildClient({ name: 'Ήρα', notes: 'Κουδούνι 3' }));
    outbox.create('tasks', buildTask({ clientId, title: 'Πάρε σιφόνι' }));
  });
  await screen.findByText('2 changes were not saved');
  await pressFirst('Review');
  return app;
}

async function pressFirst(name) {
  await userEvent.press((await screen.findAllByRole('button', { name }))[0]);
}

test('keeps the typed text and gives the reason', async () => {
  await openNotSaved();

  expect(screen.getByText('Ήρα\n694 000 0101\nΚουδούνι 3')).toBeOnTheScreen();
  expect(screen.getByText('The text is too long.')).toBeOnTheScreen();
  expect(screen.getByText('Πάρε σιφόνι')).toBeOnTheScreen();
});

test('Retry sends the change and then its dependant', async () => {
  const { server } = await openNotSaved();

  await pressFirst('Retry');

  await waitFor(() => expect(server.getRows('tasks')).toHaveLength(1));
  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('Edit opens the form with the text, and saving sends the correction and its dependant', async () => {
  const { server } = await openNotSaved();
  await pressFirst('Edit');
  await fireEvent.changeText(await screen.findByDisplayValue('Κουδούνι 3'), 'Κουδούνι 4');

  await pressFirst('Save');

  await waitFor(() => expect(server.getRows('tasks')).toHaveLength(1));
  expect(server.getRows('clients')).toMatchObject([{ name: 'Ήρα', notes: 'Κουδούνι 4' }]);
});

test('Discard removes only that change, after a confirmation', async () => {
  await openNotSaved();
  await pressFirst('Discard');

  await userEvent.press((await screen.findAllByRole('button', { name: 'Discard' })).at(-1));

  await waitFor(() => expect(screen.queryByText(/Κουδούνι 3/)).toBeNull());
  expect(screen.getByText('Πάρε σιφόνι')).toBeOnTheScreen();
});

test('Copy puts the text on the clipboard', async () => {
  const { services } = await openNotSaved();

  await pressFirst('Copy');

  expect(services.clipboard.copiedTexts).toEqual(['Ήρα\n694 000 0101\nΚουδούνι 3']);
});

test('Copy gives the same haptic feedback as on other screens', async () => {
  await openNotSaved();
  const tap = jest.spyOn(haptics, 'tap');

  await pressFirst('Copy');

  expect(tap).toHaveBeenCalledTimes(1);
  tap.mockRestore();
});
