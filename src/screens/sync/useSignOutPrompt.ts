import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../state/hooks';
import { selectPhotoUploads } from '../../state/photoUploads';
import { useSession } from '../../state/useSession';
import { useDialogs } from '../../ui';

/** Returns the function that asks for confirmation, naming any work that would be lost, and then signs out. */
export function useSignOutPrompt(): () => Promise<void> {
  const { t } = useTranslation('sync');
  const { confirm } = useDialogs();
  const { signOut } = useSession();
  const store = useAppStore();

  return async () => {
    const state = store.getState();
    const unsyncedEntries = state.outbox.entries.filter((entry) => entry.status !== 'accepted');
    const count = unsyncedEntries.length + selectPhotoUploads(state).length;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.unsyncedMessage', { count }) : t('signOut.message'),
      confirmLabel: t(count > 0 ? 'signOut.confirmUnsynced' : 'signOut.confirm'),
      destructive: true,
    });
    if (isConfirmed) await signOut();
  };
}
