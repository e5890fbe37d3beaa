import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeContacts } from '../../../../dev/services/contacts';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';
import { ContactImportScreen } from '../import/ContactImportScreen';

const buildContact = (name, ...phones) => ({ id: name, name, phones, email: '', address: '' });
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const renderImport = (contacts, clients = []) =>
  renderApp({ element: <ContactImportScreen />, services: { contacts }, rows: { clients } });

test('imports only the selected contact', async () => {
  const contacts = createFakeContacts([buildContact('Ζωή', '6950000201'), buildContact('Νίκος', '6950000202')]);
  const { server } = await renderImport(contacts);
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Ζωή/ }));

  await pressButton('Import (1)');

  await waitFor(() => expect(server.getRows('clients')).toMatchObject([{ name: 'Ζωή', phones: ['+306950000201'] }]));
});

test('marks a contact who is already a client', async () => {
  await renderImport(createFakeContacts([buildContact('Maria', '694 000 0101')]), [buildClient()]);

  expect(await screen.findByRole('checkbox', { name: /Already a client/ })).toBeOnTheScreen();
});

test('Select all takes only the search results', async () => {
  await renderImport(createFakeContacts([buildContact('Ζωή', '6950000201'), buildContact('Νίκος', '6950000202')]));
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'nikos');

  await pressButton('Select all');

  expect(screen.getByRole('button', { name: 'Import (1)' })).toBeOnTheScreen();
});

test('reports what was added, shortened and skipped', async () => {
  const fivePhones = [1, 2, 3, 4, 5].map((digit) => `695000020${digit}`);
  await renderImport(createFakeContacts([buildContact('Γραφείο', ...fivePhones), buildContact('Λίτσα')]));
  await pressButton('Select all');

  await pressButton('Import (2)');

  expect(screen.getByText('1 client added')).toBeOnTheScreen();
  expect(screen.getByText('Added with its first 3 phones')).toBeOnTheScreen();
  expect(screen.getByText('Skipped · No phone')).toBeOnTheScreen();
});

test('1,000 contacts reach the server in five requests', async () => {
  const contacts = Array.from({ length: 1000 }, (_, index) => buildContact(`Επαφή ${index}`, `${6950000000 + index}`));
  const { server } = await renderImport(createFakeContacts(contacts));
  await pressButton('Select all');

  await pressButton('Import (1000)');

  await waitFor(() => expect(server.getRows('clients')).toHaveLength(1000));
  expect(server.requests.filter(({ method }) => method === 'POST')).toHaveLength(5);
});

test('a refused permission leaves manual entry', async () => {
  const app = await renderImport(Object.assign(createFakeContacts(), { access: 'refusedAtPrompt' }));

  await pressButton('New client');

  expect(app.getPathname()).toBe('/client/new');
});

test('a failed read can be retried', async () => {
  const contacts = createFakeContacts([buildContact('Ζωή', '6950000201')]);
  jest.spyOn(contacts, 'loadContacts').mockRejectedValueOnce(new Error('The contacts provider is unavailable.'));
  await renderImport(contacts);

  await pressButton('Retry');

  expect(await screen.findByText('Ζωή')).toBeOnTheScreen();
});
