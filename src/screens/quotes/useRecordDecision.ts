import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '../../i18n';
import { useCommand } from '../../state/useCommand';
import { haptics, showToast, useDialogs } from '../../ui';

type Decision = 'accepted' | 'declined';

/** Asks which answer the client gave by phone, and records it. */
export function useRecordDecision(quoteId: string): { recordDecision: () => Promise<void>; isRunning: boolean } {
  const { t } = useTranslation('quotes');
  const { chooseAction } = useDialogs();
  const command = useCommand((api, status: Decision) =>
    api.POST('/quotes/{id}/decision', { params: { path: { id: quoteId } }, body: { status } }),
  );

  async function recordDecision(): Promise<void> {
    const decision = await chooseAction<Decision>({
      title: t('decision.title'),
      message: t('decision.message'),
      options: [
        { value: 'accepted', icon: 'accepted', label: t('decision.accepted') },
        { value: 'declined', icon: 'declined', label: t('decision.declined'), destructive: true },
      ],
    });
    if (!decision) return;
    const result = await command.run(decision);
    if (result.ok) haptics.success();
    else showToast({ tone: 'error', message: translateErrorCode(result.error.code, 'quotes') });
  }

  return { recordDecision, isRunning: command.isRunning };
}
