import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/context';
import { useCommand } from '../../state/useCommand';
import { showToast, useDialogs } from '../../ui';

/** Returns a function that opens the share sheet, records a share in the thread and resolves to whether there was one. */
export function useViberShare(clientId: string): (body: string) => Promise<boolean> {
  const { t } = useTranslation(['messaging', 'common']);
  const { shareSheet } = useServices();
  const { confirm } = useDialogs();
  const createMessage = useCommand((api, body: string) =>
    api.POST('/messages', { body: { clientId, channel: 'viber_share', body } }),
  );

  async function openShareSheet(body: string): Promise<boolean> {
    try {
      const result = await shareSheet.shareText(body);
      if (result !== 'unknown') return result === 'shared';
    } catch {
      showToast({ tone: 'error', message: t('share.failed') });
      return false;
    }
    return confirm({
      title: t('share.confirmTitle'),
      message: t('share.confirmMessage'),
      confirmLabel: t('share.sent'),
      cancelLabel: t('share.notSent'),
    });
  }

  async function recordShare(body: string): Promise<void> {
    const result = await createMessage.run(body);
    if (result.ok) return;
    const action = { label: t('common:retry'), onPress: () => recordShare(body) };
    showToast({ tone: 'error', message: t('share.notRecorded'), action });
  }

  return async (body) => {
    const isShared = await openShareSheet(body);
    if (isShared) await recordShare(body);
    return isShared;
  };
}
