import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildTask } from '../../../../dev/testing/factories/tasks';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createOutbox } from '../../../state/outbox';
import { haptics } from '../../../ui';

const TYPED_PHONES = ['+306940000101', '+306940000102', '+306940000103'];
const MERGED_PHONE = '+306940000104';
const LONG_TEXT = 'α'.repeat(5000);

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

/** Queues `typedValue` offline. A merge adds `mergedValue`, and the server refuses the rebased `field` as too long. */
async function openOverLimitEdit(field, typedValue, mergedValue) {
  const [survivor, absorbed] = [buildClient({ phones: [] }), buildClient({ name: '', phones: [] })];
  const routes = { 'PATCH /clients/:id': () => buildErrorReply(400, 'max_length', field) };
  const app = await renderApp({ url: '/not-saved', rows: { clients: [survivor, absorbed] }, routes, isOnline: false });
  await act(async () => {
    createOutbox(app.store).update('clients', survivor.id, { [field]: typedValue });
    app.server.putRow('clients', { ...survivor, [field]: mergedValue });
    app.server.deleteRow('clients', absorbed.id, survivor.id);
    app.server.setOnline(true);
  });
  await screen.findByText('Client edit');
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

test.each([
  ['phones', /more than 3 phones/, TYPED_PHONES, [MERGED_PHONE]],
  ['notes', /notes are over 5000 characters/, LONG_TEXT, 'Σκύλος'],
  ['messageDraft', /draft is over 5000 characters/, LONG_TEXT, 'Καλημέρα'],
])('an edit whose %s a merge took over the limit names that limit', async (field, expectedReason, ...values) => {
  await openOverLimitEdit(field, ...values);

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('Copy gives both the typed and the merged text of an edit that is over the limit', async () => {
  const { services } = await openOverLimitEdit('notes', LONG_TEXT, 'Σκύλος');

  await pressFirst('Copy');

  expect(services.clipboard.copiedTexts).toEqual([`Σκύλος\n${LONG_TEXT}`]);
});

test('a refused message draft offers no Edit, because the client form does not show it', async () => {
  await openOverLimitEdit('messageDraft', LONG_TEXT, 'Καλημέρα');

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('Edit shows every phone of an edit that is over the limit, and saves those that the user keeps', async () => {
  const { server } = await openOverLimitEdit('phones', TYPED_PHONES, [MERGED_PHONE]);
  await pressFirst('Edit');

  await pressFirst('Remove phone 1');
  await pressFirst('Save');

  await waitFor(() => expect(server.requests.at(-1).body.phones).toEqual([...TYPED_PHONES.slice(1), MERGED_PHONE]));
});

test('Edit does not limit the input to less than the notes that it shows', async () => {
  await openOverLimitEdit('notes', LONG_TEXT, 'Σκύλος');

  await pressFirst('Edit');

  expect(await screen.findByLabelText('Notes')).toHaveProp('maxLength', `Σκύλος\n${LONG_TEXT}`.length);
});
