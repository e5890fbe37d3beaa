import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { buildServiceReminderText } from '../../domain/appointmentMessages';
import { getServiceReminderTime } from '../../domain/appointments';
import { translateErrorCode } from '../../i18n';
import { useAccount, useClientRows, useIsOnline } from '../../state/hooks';
import { useCommand } from '../../state/useCommand';
import { showToast, useDialogs, useFormat } from '../../ui';

const MONTH_COUNTS = [6, 12];

interface ServiceReminder {
  pendingReminder: Row<'scheduledMessages'> | undefined;
  isScheduling: boolean;
  offerReminder(): Promise<void>;
}

/** A client has one service reminder: the offer after a later visit moves it. */
export function useServiceReminder(clientId: string): ServiceReminder {
  const { t } = useTranslation('calendar');
  const account = useAccount();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { chooseAction } = useDialogs();
  const pendingReminder = useClientRows('scheduledMessages', clientId).find(
    (message) => message.isServiceReminder && message.status === 'pending',
  );
  const body = pendingReminder?.body ?? buildServiceReminderText(account);
  const schedule = useCommand((api, sendAt: string) =>
    pendingReminder
      ? api.PATCH('/scheduled-messages/{id}', { params: { path: { id: pendingReminder.id } }, body: { sendAt } })
      : api.POST('/scheduled-messages', { body: { clientId, body, sendAt, isServiceReminder: true } }),
  );

  async function offerReminder(): Promise<void> {
    if (!isOnline) {
      showToast({ message: t('service.offline') });
      return;
    }
    const options = MONTH_COUNTS.map((count) => {
      const value = new Date(getServiceReminderTime(Date.now(), count, account.timezone)).toISOString();
      return {
        value,
        icon: 'service' as const,
        label: t('service.option', { count }),
        description: format.longDate(value),
      };
    });
    const declineLabel = pendingReminder
      ? t('service.keep', { date: format.date(pendingReminder.sendAt) })
      : t('service.decline');
    const sendAt = await chooseAction({
      title: t('service.title'),
      message: t('service.message', { body }),
      options: [...options, { value: null, icon: 'close', label: declineLabel }],
    });
    if (!sendAt) return;
    const result = await schedule.run(sendAt);
    showToast(
      result.ok
        ? { tone: 'success', message: t('service.scheduled', { date: format.date(sendAt) }) }
        : { tone: 'error', message: translateErrorCode(result.error.code, 'calendar') },
    );
  }

  return {
    pendingReminder,
    isScheduling: schedule.isRunning,
    offerReminder,
  };
}
