import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Row } from '../../api/types';
import { useAppSelector, useRefresh } from '../../state/hooks';
import { selectThreadsByFilter, type InboxFilter } from '../../state/inbox';
import { FilterBar, EmptyState, FAB_CLEARANCE, useFormat, useNow } from '../../ui';
import { NextAppointmentCard } from '../appointments/NextAppointmentCard';
import { ThreadRow } from './ThreadRow';

const FILTERS: InboxFilter[] = ['all', 'unread', 'missed'];

export function ThreadList() {
  const { t } = useTranslation('inbox');
  const threadsByFilter = useAppSelector(selectThreadsByFilter);
  const [filter, setFilter] = useState<InboxFilter>('all');
  const { isRefreshing, refresh } = useRefresh();
  const today = useFormat().toDateValue(useNow());
  // The key renews the rows' relative times after midnight.
  const renderRow = useCallback(
    ({ item }: { item: Row<'clients'> }) => <ThreadRow key={today} client={item} />,
    [today],
  );

  const options = FILTERS.map((value) => {
    const count = value === 'all' ? 0 : threadsByFilter[value].length;
    return { value, label: count > 0 ? `${t(`filters.${value}`)} · ${count}` : t(`filters.${value}`) };
  });

  return (
    <FlashList
      data={threadsByFilter[filter]}
      keyExtractor={(client) => client.id}
      renderItem={renderRow}
      // A thread that moves to the top must come into view, not push itself above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={refresh}
      ListHeaderComponent={
        <>
          <NextAppointmentCard />
          <FilterBar label={t('filters.label')} options={options} value={filter} onChange={setFilter} />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="done"
          title={t(filter === 'missed' ? 'filters.missedEmpty' : 'filters.unreadEmpty')}
          action={{ label: t('filters.showAll'), onPress: () => setFilter('all') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: FAB_CLEARANCE } });
