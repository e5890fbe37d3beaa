import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createOutbox } from '../../../state/outbox';
import { getStorageLayout } from '../../../state/sync/storageLayout';
import { Button } from '../../../ui';
import { useSignOutPrompt } from '../useSignOutPrompt';

function LeaveButton() {
  return <Button label="Leave" onPress={useSignOutPrompt()} />;
}

async function promptWithUnsyncedClient() {
  const app = await renderApp({ element: <LeaveButton />, isOnline: false });
  await act(async () => createOutbox(app.store).create('clients', buildClient()));
  await userEvent.press(screen.getByRole('button', { name: 'Leave' }));
  return app;
}

test('warns of unsynced work, and Cancel keeps it', async () => {
  const { store } = await promptWithUnsyncedClient();
  expect(screen.getByText('1 change has not synced. If you sign out now, it will be lost.')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(store.getState().outbox.entries).toHaveLength(1);
});

test('confirming erases the storage and the delivered notifications', async () => {
  const { services } = await promptWithUnsyncedClient();

  await userEvent.press(screen.getByRole('button', { name: 'Sign out and erase' }));

  await waitFor(() => expect(services.storage.values.size).toBe(0));
  expect(services.localNotifications.dismissCount).toBe(1);
});

test('warns of the unsynced work that another account left', async () => {
  const { services } = await renderApp({ element: <LeaveButton /> });
  await services.storage.multiSet([[`${getStorageLayout(crypto.randomUUID()).entryPrefix}1`, '{}']]);

  await userEvent.press(screen.getByRole('button', { name: 'Leave' }));

  expect(await screen.findByText(/Another account left unsynced changes/)).toBeOnTheScreen();
});
