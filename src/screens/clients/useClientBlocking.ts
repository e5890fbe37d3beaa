import { useTranslation } from 'react-i18next';

import type { Client } from '../../state/clients';
import { useAppStore } from '../../state/hooks';
import { selectOpenCallback } from '../../state/tasks';
import { useOutbox } from '../../state/useOutbox';
import { showToast, useDialogs } from '../../ui';
import { getClientDisplayName } from './getClientDisplayName';

export function useClientBlocking() {
  const { t } = useTranslation('clients');
  const store = useAppStore();
  const outbox = useOutbox();
  const { confirm } = useDialogs();

  /** Returns whether the user confirmed. */
  async function confirmBlock(client: Client): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('block.confirmTitle', { name: getClientDisplayName(client) }),
      message: t('block.confirmMessage'),
      confirmLabel: t('block.action'),
      destructive: true,
    });
    if (!isConfirmed) return false;
    // The server deletes the callback on blocking; deleting it here too updates the list while offline.
    const callback = selectOpenCallback(store.getState(), client.id);
    if (callback) outbox.remove('tasks', callback.id);
    outbox.update('clients', client.id, { isBlocked: true });
    return true;
  }

  function unblockClient(client: Client): void {
    outbox.update('clients', client.id, { isBlocked: false });
    showToast({ message: t('block.unblocked', { name: getClientDisplayName(client) }), tone: 'success' });
  }

  return { confirmBlock, unblockClient };
}
