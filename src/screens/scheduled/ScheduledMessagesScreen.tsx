import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Row } from '../../api/types';
import { joinDetails } from '../../domain/text';
import { useAppSelector, useIsCacheLoaded, useRefresh, useRow } from '../../state/hooks';
import { selectScheduledMessages } from '../../state/messaging';
import {
  createStyles,
  EmptyState,
  Fab,
  FAB_CLEARANCE,
  IconTile,
  ListRow,
  Screen,
  SegmentedControl,
  SkeletonList,
  spacing,
  useFormat,
  type IconName,
  type Tone,
} from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';

const LISTED_STATUSES = ['pending', 'sent', 'failed'] as const;

type ListedStatus = (typeof LISTED_STATUSES)[number];

const APPEARANCES: Record<ListedStatus, { icon: IconName; tone: Exclude<Tone, 'neutral'> }> = {
  pending: { icon: 'schedule', tone: 'accent' },
  sent: { icon: 'sent', tone: 'success' },
  failed: { icon: 'failed', tone: 'error' },
};

export function ScheduledMessagesScreen() {
  const { t } = useTranslation('scheduled');
  const styles = useStyles();
  const [status, setStatus] = useState<ListedStatus>('pending');
  const scheduledMessages = useAppSelector((state) => selectScheduledMessages(state, status));
  const isCacheLoaded = useIsCacheLoaded();
  const { isRefreshing, refresh } = useRefresh();

  return (
    <Screen title={t('title')}>
      <View style={styles.filter}>
        <SegmentedControl
          label={t('filter')}
          options={LISTED_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      {!isCacheLoaded && <SkeletonList />}
      {isCacheLoaded && scheduledMessages.length === 0 && (
        <EmptyState icon="schedule" title={t(`empty.${status}.title`)} message={t(`empty.${status}.message`)} />
      )}
      {isCacheLoaded && scheduledMessages.length > 0 && (
        <FlashList
          key={status}
          data={scheduledMessages}
          keyExtractor={(scheduledMessage) => scheduledMessage.id}
          renderItem={({ item }) => <ScheduledMessageRow scheduledMessage={item} status={status} />}
          refreshing={isRefreshing}
          onRefresh={refresh}
          contentContainerStyle={styles.list}
        />
      )}
      <Fab icon="add" label={t('new')} onPress={() => router.push('/scheduled-message/new')} />
    </Screen>
  );
}

type ScheduledMessageRowProps = { scheduledMessage: Row<'scheduledMessages'>; status: ListedStatus };

const ScheduledMessageRow = memo(function ScheduledMessageRow({ scheduledMessage, status }: ScheduledMessageRowProps) {
  const { t } = useTranslation('messaging');
  const format = useFormat();
  const { id, clientId, body, sendAt, failureReason, messageId } = scheduledMessage;
  const client = useRow('clients', clientId);
  if (!client) return null;

  const details = [format.relativeDayTime(sendAt), failureReason && t(`errors.${failureReason}`)];
  return (
    <ListRow
      leading={<IconTile {...APPEARANCES[status]} />}
      title={getClientDisplayName(client)}
      overline={joinDetails(...details)}
      overlineColor={APPEARANCES[status].tone}
      subtitle={body}
      subtitleLines={2}
      onPress={() => router.push(messageId ? `/thread/${client.id}?itemId=${messageId}` : `/scheduled-message/${id}`)}
    />
  );
});

const useStyles = createStyles((colors) => ({
  filter: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  list: { paddingBottom: FAB_CLEARANCE },
}));
