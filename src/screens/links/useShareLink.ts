import { translateErrorCode } from '../../i18n';
import { useServices } from '../../services/context';
import { useCommand } from '../../state/useCommand';
import { showToast } from '../../ui';

/** Returns a function that opens the share sheet and, unless that is dismissed, records the share in the thread. */
export function useShareLink(clientId: string): (body: string) => Promise<void> {
  const { shareSheet } = useServices();
  const recordShare = useCommand((api, body: string) =>
    api.POST('/messages', { body: { clientId, body, channel: 'viber_share' } }),
  );
  return async (body) => {
    if ((await shareSheet.shareText(body)) === 'dismissed') return;
    const result = await recordShare.run(body);
    if (!result.ok) showToast({ tone: 'error', message: translateErrorCode(result.error.code) });
  };
}
