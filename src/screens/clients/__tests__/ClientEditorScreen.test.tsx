import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildNote } from '../../../../dev/testing/factories/notes';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectPhotoUploads, uploadsAdded } from '../../../state/photoUploadsSlice';
import { selectRejectedEntries } from '../../../state/selectors';

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const renderEditor = (client, query = '') =>
  renderApp({ url: `/client/${client.id}${query}`, rows: { clients: [client] } });

test('saves a new client with its number in E.164 and a suggested salutation', async () => {
  const { server } = await renderApp({ url: '/client/new' });
  await fillField('Name', ' Γιώργος  Νίκου ');
  await fillField('Phone', '694 000 0101');

  await pressButton('Save');

  await waitFor(() =>
    expect(server.getRows('clients')).toMatchObject([
      { name: 'Γιώργος Νίκου', salutation: 'Γιώργο', phones: ['+306940000101'] },
    ]),
  );
});

test('a salutation that the user wrote no longer follows the name', async () => {
  await renderApp({ url: '/client/new' });
  await fillField('Salutation', 'μάστορα');

  await fillField('Name', 'Γιώργος');

  expect(screen.getByLabelText('Salutation')).toHaveDisplayValue('μάστορα');
});

test.each([
  ['Name', ' ', 'Enter the client’s name.'],
  ['Phone', '69400', /not valid/],
  ['E-mail', 'maria@', /an address like/],
])('an invalid %s shows its error and saves nothing', async (label, text, expectedError) => {
  const { store } = await renderApp({ url: '/client/new?name=Maria', isOnline: false });
  await fillField(label, text);

  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(store.getState().outbox.entries).toEqual([]);
});

test('an invalid phone shows its error when the field loses focus', async () => {
  await renderApp({ url: '/client/new' });
  await fillField('Phone', '69400');

  await fireEvent(screen.getByLabelText('Phone'), 'blur');

  expect(await screen.findByText(/not valid/)).toBeOnTheScreen();
});

test('names the client who already holds the number', async () => {
  await renderApp({ url: '/client/new?name=Nikos&phone=6940000101', rows: { clients: [buildClient()] } });

  await pressButton('Save');

  expect(await screen.findByText('This number already belongs to Μαρία Παπαδάκη.')).toBeOnTheScreen();
});

test('accepts the number of an unnamed thread', async () => {
  const rows = { clients: [buildClient({ name: '' })] };
  const { server } = await renderApp({ url: '/client/new?name=Nikos&phone=6940000101', rows });

  await pressButton('Save');

  await waitFor(() => expect(server.getRows('clients')).toContainEqual(expect.objectContaining({ name: 'Nikos' })));
});

test('offers no fourth phone', async () => {
  await renderApp({ url: '/client/new' });

  await pressButton('Add another phone');
  await pressButton('Add another phone');

  expect(screen.getByLabelText('Phone 3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add another phone' })).toBeNull();
});

test('saves a suggested name and address with one tap', async () => {
  const { server } = await renderEditor(buildClient({ name: '' }), '?name=Nikos&address=Aiolou%2012');

  await pressButton('Save');

  await waitFor(() => expect(server.getRows('clients')).toMatchObject([{ name: 'Nikos', address: 'Aiolou 12' }]));
});

test('keeps a field that another phone changed while the form was open', async () => {
  const client = buildClient();
  const { server } = await renderEditor(client);
  await act(async () => server.putRow('clients', { ...client, address: 'Αιόλου 12' }));
  await fillField('Notes', 'Ισόγειο');

  await pressButton('Save');

  await waitFor(() => expect(server.getRows('clients')).toMatchObject([{ address: 'Αιόλου 12', notes: 'Ισόγειο' }]));
});

test('deletes the client after a confirmation that names what goes', async () => {
  const { server } = await renderEditor(buildClient());
  await pressButton('Delete client');
  expect(screen.getByText(/calls with their recordings/)).toBeOnTheScreen();

  await pressButton('Delete');

  await waitFor(() => expect(server.getRows('clients')).toEqual([]));
});

test('deleting the client deletes the unsent photos of only its notes', async () => {
  const clients = [buildClient(), buildClient({ phones: [] })];
  const notes = clients.map((client) => buildNote({ clientId: client.id }));
  const uploads = notes.map(({ id }) => ({ id, noteId: id, fileKey: `file:///${id}.jpg`, hasFailed: false }));
  const { store } = await renderApp({ url: `/client/${clients[0].id}`, rows: { clients, notes }, isOnline: false });
  await act(async () => store.dispatch(uploadsAdded(uploads)));
  await pressButton('Delete client');

  await pressButton('Delete');

  await waitFor(() => expect(selectPhotoUploads(store.getState())).toEqual([uploads[1]]));
});

test('text typed while another phone deletes the client goes to Not saved', async () => {
  const client = buildClient();
  const { server, store } = await renderEditor(client);
  await fireEvent.changeText(screen.getByLabelText('Notes'), 'Κουδούνι 3');
  await act(async () => server.deleteRow('clients', client.id));

  await pressButton('Save');

  await waitFor(() =>
    expect(selectRejectedEntries(store.getState())).toMatchObject([{ fields: { notes: 'Κουδούνι 3' } }]),
  );
});

test('a deleted client shows that it no longer exists', async () => {
  await renderApp({ url: `/client/${buildClient().id}` });

  expect(screen.getByText('This client no longer exists')).toBeOnTheScreen();
});

test('the hidden number thread has no form', async () => {
  await renderEditor(buildClient({ name: '', phones: [], isHiddenNumber: true }));

  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(screen.getByRole('button', { name: 'Delete client' })).toBeOnTheScreen();
});

test('saving keeps the notes that a merge added while the form was open', async () => {
  const client = buildClient({ notes: 'Κουδούνι 3' });
  const { server } = await renderEditor(client);
  await fillField('Notes', 'Κουδούνι 4');
  await act(async () => server.putRow('clients', { ...client, notes: 'Κουδούνι 3\nΣκύλος' }));

  await pressButton('Save');

  await waitFor(() => expect(server.getRows('clients')).toMatchObject([{ notes: 'Σκύλος\nΚουδούνι 4' }]));
});
