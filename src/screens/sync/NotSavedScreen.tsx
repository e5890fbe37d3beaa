import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRejectedEntries } from '../../state/selectors';
import { rejectedEditingChanged, type OutboxEntry } from '../../state/sync/outboxSlice';
import { selectOrphanedNoteIds } from '../../state/unsyncedWork';
import { EmptyState, Screen, spacing } from '../../ui';
import { OrphanedPhotosCard } from './OrphanedPhotosCard';
import { RejectedEntryCard } from './RejectedEntryCard';

type NotSavedItem = { kind: 'entry'; id: string; entry: OutboxEntry } | { kind: 'photos'; id: string };

function renderItem({ item }: { item: NotSavedItem }) {
  return item.kind === 'entry' ? <RejectedEntryCard entry={item.entry} /> : <OrphanedPhotosCard noteId={item.id} />;
}

export function NotSavedScreen() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const entries = useAppSelector(selectRejectedEntries);
  const orphanedNoteIds = useAppSelector(selectOrphanedNoteIds, shallowEqual);

  const stopEditing = useCallback(() => void dispatch(rejectedEditingChanged(false)), [dispatch]);
  useFocusEffect(stopEditing);
  useEffect(() => stopEditing, [stopEditing]);

  const items = [
    ...entries.map((entry): NotSavedItem => ({ kind: 'entry', id: entry.id, entry })),
    ...orphanedNoteIds.map((id): NotSavedItem => ({ kind: 'photos', id })),
  ];
  const count = items.length;
  return (
    <Screen title={t('notSaved.title')} subtitle={count > 0 ? t('notSaved.subtitle', { count }) : undefined}>
      {count === 0 ? (
        <EmptyState icon="done" title={t('notSaved.emptyTitle')} message={t('notSaved.emptyMessage')} />
      ) : (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          getItemType={(item) => item.kind}
          renderItem={renderItem}
          contentContainerStyle={{ paddingBottom: spacing.md + insets.bottom }}
        />
      )}
    </Screen>
  );
}
