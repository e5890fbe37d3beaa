import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRejectedEntries } from '../../state/selectors';
import { rejectedEditingChanged } from '../../state/sync/outboxSlice';
import { EmptyState, Screen, spacing } from '../../ui';
import { RejectedEntryCard } from './RejectedEntryCard';

export function NotSavedScreen() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const entries = useAppSelector(selectRejectedEntries);

  const stopEditing = useCallback(() => void dispatch(rejectedEditingChanged(false)), [dispatch]);
  useFocusEffect(stopEditing);
  useEffect(() => stopEditing, [stopEditing]);

  const count = entries.length;
  return (
    <Screen title={t('notSaved.title')} subtitle={count > 0 ? t('notSaved.subtitle', { count }) : undefined}>
      {count === 0 ? (
        <EmptyState icon="done" title={t('notSaved.emptyTitle')} message={t('notSaved.emptyMessage')} />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <RejectedEntryCard entry={item} />}
          contentContainerStyle={{ paddingBottom: spacing.md + insets.bottom }}
        />
      )}
    </Screen>
  );
}
