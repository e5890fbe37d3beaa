import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView } from 'react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { dragList } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { ClientsScreen } from '../ClientsScreen';

const renderClients = (clients) => renderApp({ element: <ClientsScreen />, rows: { clients } });
const buildClients = (...names) =>
  names.map((name, index) => buildClient({ name, phones: [`+3069400001${index + 10}`] }));
const search = (query) => fireEvent.changeText(screen.getByRole('searchbox'), query);
const getTexts = (pattern) => screen.getAllByText(pattern).map((element) => element.props.children);

test('an empty book offers to add a client', async () => {
  await renderClients([]);

  expect(screen.getByRole('button', { name: 'Add client' })).toBeOnTheScreen();
});

test('lists clients in Greek order under unaccented initials', async () => {
  await renderClients(buildClients('Ώρα', 'Ήρα', 'Άννα', 'Αλέκος'));

  expect(getTexts(/^(\p{Script=Greek})+$/u)).toEqual(['Α', 'Αλέκος', 'Άννα', 'Η', 'Ήρα', 'Ω', 'Ώρα']);
});

test('leaves out the hidden number and unnamed blocked numbers', async () => {
  await renderClients([
    buildClient(),
    buildClient({ name: '', phones: [], isHiddenNumber: true }),
    buildClient({ name: '', phones: ['+302100000199'], isBlocked: true }),
  ]);

  expect(screen.getByText('1 client')).toBeOnTheScreen();
});

test.each(['sotiris', 'ΣΩΤΗΡΗΣ', '000 0777', 'λεβητας'])(
  'the search %s shows only the matching client',
  async (query) => {
    await renderClients([buildClient(), buildClient({ name: 'Σωτήρης', phones: ['+306940000777'], notes: 'Λέβητας' })]);

    await search(query);

    expect(screen.getByText('Σωτήρης')).toBeOnTheScreen();
    expect(screen.queryByText('Μαρία Παπαδάκη')).toBeNull();
  },
);

test('dragging the results of a search shows those beyond the first screen', async () => {
  await renderClients(buildClients(...Array.from({ length: 30 }, (_, index) => `Άννα ${index + 10}`)));
  await search('αννα');

  await dragList(screen.getByText('Άννα 10'), 2200);

  expect(await screen.findByText('Άννα 39')).toBeOnTheScreen();
});

test('a keystroke returns to the top of the list without an animation', async () => {
  await renderClients(buildClients('Άννα'));
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await search('αννα');

  expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false });
});

test('dragging the results of a search dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderClients(buildClients(...Array.from({ length: 30 }, (_, index) => `Άννα ${index + 10}`)));
  await search('αννα');
  dismissKeyboard.mockClear();

  await dragList(screen.getByText('Άννα 10'), 100);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a search without results offers a new client with that number', async () => {
  const app = await renderClients([buildClient()]);
  await search('6950000999');

  await fireEvent.press(screen.getByRole('button', { name: 'New client' }));

  expect(app.getSearchParams()).toMatchObject({ phone: '6950000999' });
});

test('a row opens the thread', async () => {
  const client = buildClient();
  const app = await renderClients([client]);

  await fireEvent.press(screen.getByText(client.name));

  expect(app.getPathname()).toBe(`/thread/${client.id}`);
});

test('a screen reader steps through the letters of the index', async () => {
  await renderClients(buildClients(...'ΑΒΓΔΕΖΗΘΙΚ'));
  const index = screen.getByRole('slider', { name: 'Alphabetical index' });

  await fireEvent(index, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(index).toHaveAccessibilityValue({ text: 'Β' });
});

test('Add client offers the import', async () => {
  const app = await renderClients([buildClient()]);
  await fireEvent.press(screen.getByRole('button', { name: 'Add client' }));

  await fireEvent.press(await screen.findByText('From contacts'));

  expect(app.getPathname()).toBe('/client/import');
});

test('with contacts denied, Add client opens manual entry directly', async () => {
  const app = await renderClients([buildClient()]);
  app.services.contacts.access = 'denied';

  await fireEvent.press(screen.getByRole('button', { name: 'Add client' }));

  expect(app.getPathname()).toBe('/client/new');
});

test('shows a client that another phone added', async () => {
  const { server } = await renderClients([]);

  await act(async () => server.putRow('clients', buildClient()));

  expect(await screen.findByText('Μαρία Παπαδάκη')).toBeOnTheScreen();
});
