import { useTranslation } from 'react-i18next';

import type { Client } from '../../state/clients';
import { useOutbox } from '../../state/useOutbox';
import { Button, showToast, useDialogs } from '../../ui';
import { useRemoveClientUploads } from '../notes/useNotePhotos';
import { getClientDisplayName } from './getClientDisplayName';
import { useClientBlocking } from './useClientBlocking';

export function ClientActions({ client, onDelete }: { client: Client; onDelete: () => void }) {
  const { t } = useTranslation(['clients', 'common']);
  const outbox = useOutbox();
  const removeClientUploads = useRemoveClientUploads();
  const { confirm } = useDialogs();
  const { confirmBlock, unblockClient } = useClientBlocking();

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('delete.confirmTitle', { name: getClientDisplayName(client) }),
      message: client.isBlocked ? `${t('delete.confirmMessage')} ${t('delete.unblocks')}` : t('delete.confirmMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    onDelete();
    removeClientUploads(client.id);
    outbox.remove('clients', client.id);
    showToast({ message: t('delete.done') });
  }

  return (
    <>
      {client.isBlocked && (
        <Button variant="surface" icon="block" label={t('block.unblock')} onPress={() => unblockClient(client)} />
      )}
      {!client.isBlocked && (client.phones.length > 0 || client.isHiddenNumber) && (
        <Button variant="surface" icon="block" label={t('block.action')} onPress={() => void confirmBlock(client)} />
      )}
      <Button variant="destructive" icon="delete" label={t('delete.action')} onPress={() => void confirmDelete()} />
    </>
  );
}
