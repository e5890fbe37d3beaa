import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../domain/text';
import type { Client } from '../../state/clients';
import { useIsPending } from '../../state/hooks';
import type { Task } from '../../state/tasks';
import { useFormat, type ColorName } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';

type TaskText = { title: string; subtitle: string; subtitleColor: ColorName };

export function useTaskText(task: Task, client: Client | undefined, now: number): TaskText {
  const { t } = useTranslation(['tasks', 'common']);
  const format = useFormat();
  const isPending = useIsPending(task.id);
  const clientName = client ? getClientDisplayName(client) : '';
  const isCallback = task.kind === 'callback';

  function getStatus(): { text: string; color: ColorName } {
    if (isPending) return { text: t('common:pendingSync'), color: 'warning' };
    if (task.done && task.completedAt) {
      const day = format.relativeDay(task.completedAt, { inline: true });
      return { text: t(isCallback ? 'calledBack' : 'completedOn', { day }), color: 'onSurfaceVariant' };
    }
    if (task.lastMissedAt) {
      return {
        text: t('missed', { count: task.missedCount, time: format.timeAgo(task.lastMissedAt) }),
        color: 'error',
      };
    }
    if (isCallback) return { text: t('callAgain'), color: 'onSurfaceVariant' };
    if (!task.dueAt) return { text: '', color: 'onSurfaceVariant' };

    const day = format.relativeDay(task.dueAt, { inline: true });
    const isOverdue = format.toDateValue(task.dueAt) < format.toDateValue(now);
    return isOverdue ? { text: t('overdue', { day }), color: 'error' } : { text: day, color: 'onSurfaceVariant' };
  }

  const status = getStatus();
  return {
    title: isCallback ? clientName : task.title,
    subtitle: joinDetails(!isCallback && clientName, status.text),
    subtitleColor: status.color,
  };
}
