import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline, useRow } from '../../state/hooks';
import type { Task } from '../../state/tasks';
import { useOutbox } from '../../state/useOutbox';
import { Checkbox, createStyles, haptics, IconButton, showToast, spacing, Text, Touchable } from '../../ui';
import { useStartCall } from '../call/useStartCall';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { useDraftMessage } from '../messaging/useDraftMessage';
import { useTaskText } from './useTaskText';

export const TaskRow = memo(function TaskRow({ task, now }: { task: Task; now: number }) {
  const { t } = useTranslation(['tasks', 'common']);
  const styles = useStyles();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const startCall = useStartCall();
  const draftMessage = useDraftMessage();
  const client = useRow('clients', task.clientId);
  const { title, subtitle, subtitleColor } = useTaskText(task, client, now);

  function setDone(done: boolean) {
    outbox.update('tasks', task.id, { done, completedAt: done ? new Date().toISOString() : null });
  }

  function toggleTask(done: boolean) {
    setDone(done);
    if (!done) return;
    haptics.success();
    showToast({ message: t('checkedOff'), action: { label: t('common:undo'), onPress: () => setDone(false) } });
  }

  function openTask() {
    if (client && task.messageDraft && !task.done) draftMessage(client.id, task.messageDraft);
    else if (client && task.kind === 'callback') router.push(`/thread/${client.id}`);
    else router.push(`/task/${task.id}`);
  }

  return (
    <View style={styles.row}>
      <Checkbox checked={task.done} onChange={toggleTask} label={title} />
      <Touchable onPress={openTask} style={styles.texts}>
        <Text
          variant="headline"
          color={task.done ? 'onSurfaceVariant' : 'onSurface'}
          numberOfLines={2}
          style={[styles.title, task.done && styles.completedTitle]}
        >
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" color={subtitleColor} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {task.messageDraft !== '' && !task.done && (
          <Text variant="captionStrong" color="accent">
            {t('openDraft')}
          </Text>
        )}
      </Touchable>
      {client && client.phones.length > 0 && !task.done && (
        <IconButton
          icon="call"
          variant="tonal"
          tone="success"
          label={t('callClient', { name: getClientDisplayName(client) })}
          disabled={!isOnline}
          onPress={() => void startCall({ clientId: client.id })}
        />
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  texts: {
    flex: 1,
    minHeight: 68,
    justifyContent: 'center',
    gap: 1,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  title: { fontSize: 16 },
  completedTitle: { fontWeight: '400', textDecorationLine: 'line-through' },
}));
