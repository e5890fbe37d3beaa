import { fireEvent, screen } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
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
