import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/context';
import { useAppStore } from '../../state/hooks';
import { countOtherAccountsWrites } from '../../state/sync/storageLayout';
import { selectUnsyncedCount } from '../../state/unsyncedWork';
import { useSession } from '../../state/useSession';
import { useDialogs } from '../../ui';

/** Returns the function that asks for confirmation, naming any work that would be lost, and then signs out. */
export function useSignOutPrompt(): () => Promise<void> {
  const { t } = useTranslation('sync');
  const { confirm } = useDialogs();
  const { signOut } = useSession();
  const { storage } = useServices();
  const store = useAppStore();

  return async () => {
    const state = store.getState();
    const accountId = state.session.credentials?.accountId;
    if (!accountId) return;
    const ownCount = selectUnsyncedCount(state);
    const otherCount = await countOtherAccountsWrites(storage, accountId);
    const sentences = [ownCount > 0 ? t('signOut.unsyncedMessage', { count: ownCount }) : t('signOut.message')];
    if (otherCount > 0) sentences.push(t('signOut.otherAccountMessage'));
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: sentences.join(' '),
      confirmLabel: t(ownCount + otherCount > 0 ? 'signOut.confirmUnsynced' : 'signOut.confirm'),
      destructive: true,
    });
    if (isConfirmed) await signOut();
  };
}
