import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { ClientPicker } from '../ClientPicker';

async function renderPicker(clients) {
  const onSelect = jest.fn();
  await renderApp({ element: <ClientPicker visible onSelect={onSelect} onClose={jest.fn()} />, rows: { clients } });
  return onSelect;
}

test('selects an existing client', async () => {
  const client = buildClient();
  const onSelect = await renderPicker([client]);

  await fireEvent.press(screen.getByText(client.name));

  expect(onSelect).toHaveBeenCalledWith(client);
});

test('creates and selects a new client, starting from the search text', async () => {
  const onSelect = await renderPicker([buildClient()]);
  await fireEvent.changeText(screen.getByRole('searchbox'), 'Σωτήρης');
  await fireEvent.press(screen.getByRole('button', { name: 'New client' }));
  await fireEvent.changeText(screen.getByLabelText('Phone'), '695 000 0201');

  await fireEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ name: 'Σωτήρης', phones: ['+306950000201'] }));
});

test('a half-typed client is kept while another screen covers the picker', async () => {
  await renderPicker([]);
  await pressButton('New client');
  await fillField('Name', 'Σωτήρης');

  await act(async () => router.push('/tasks'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(async () => router.back());

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Σωτήρης');
});
