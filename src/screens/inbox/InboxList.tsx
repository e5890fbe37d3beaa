import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Client } from '../../state/clients';
import { useAppSelector, useIsCacheLoaded, useRefresh } from '../../state/hooks';
import { groupThreadsByFilter, selectSearchResults, type InboxFilter, type SearchableItem } from '../../state/inbox';
import { EmptyState, FAB_CLEARANCE, FilterBar, SectionHeader, SkeletonList, useToday } from '../../ui';
import { NextAppointmentCard } from '../appointments/NextAppointmentCard';
import { useResultLimit } from '../common/useResultLimit';
import { useSearchListProps } from '../common/useSearchListProps';
import { ItemResultRow } from './ItemResultRow';
import { ThreadRow } from './ThreadRow';

const FILTERS: InboxFilter[] = ['all', 'unread', 'missed'];

/** A string names the section whose header it stands for. */
type ListItem = Client | SearchableItem | 'clients' | 'items';

function buildSection(section: 'clients' | 'items', items: ListItem[]): ListItem[] {
  return items.length > 0 ? [section, ...items] : [];
}

function getKey(item: ListItem): string {
  if (typeof item === 'string') return item;
  return 'row' in item ? item.row.id : item.id;
}

function getType(item: ListItem): string {
  if (typeof item === 'string') return 'header';
  return 'row' in item ? 'item' : 'client';
}

type InboxListProps = { clients: readonly Client[]; query: string };

/** The threads, or the matches of `query`. They share one list, so that a keystroke reuses the mounted rows. */
export const InboxList = memo(function InboxList({ clients, query }: InboxListProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const searchListProps = useSearchListProps(listRef, query);
  const isCacheLoaded = useIsCacheLoaded();
  const { isRefreshing, refresh } = useRefresh();
  const today = useToday();
  const [filter, setFilter] = useState<InboxFilter>('all');
  const threadsByFilter = groupThreadsByFilter(clients);
  const { limit, limitedListProps } = useResultLimit(query);
  const results = useAppSelector((state) => (query ? selectSearchResults(state, query, limit) : null));
  const resultItems = useMemo(
    () => results && [...buildSection('clients', results.clients), ...buildSection('items', results.items)],
    [results],
  );
  const isLimited = results !== null && results.clients.length + results.items.length === limit;

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item === 'string') return <SectionHeader title={t(`results.${item}`)} />;
    // The key renews the rows' relative times after midnight.
    return 'row' in item ? <ItemResultRow item={item} query={query} /> : <ThreadRow key={today} client={item} />;
  }

  function renderHeader() {
    const options = FILTERS.map((value) => {
      const count = value === 'all' ? 0 : threadsByFilter[value].length;
      return { value, label: count > 0 ? `${t(`filters.${value}`)} · ${count}` : t(`filters.${value}`) };
    });
    return (
      <>
        <NextAppointmentCard />
        <FilterBar label={t('filters.label')} options={options} value={filter} onChange={setFilter} />
      </>
    );
  }

  function renderEmptyState() {
    if (!query) {
      return (
        <EmptyState
          icon="done"
          title={t(filter === 'missed' ? 'filters.missedEmpty' : 'filters.unreadEmpty')}
          action={{ label: t('filters.showAll'), onPress: () => setFilter('all') }}
        />
      );
    }
    if (!isCacheLoaded) return <SkeletonList />;
    return <EmptyState icon="search" title={t('common:noResults')} message={t('common:noResultsHelp')} />;
  }

  const items = resultItems ?? threadsByFilter[filter];
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      getItemType={getType}
      renderItem={renderItem}
      {...searchListProps}
      contentContainerStyle={styles.content}
      refreshing={isRefreshing}
      onRefresh={refresh}
      {...(isLimited && limitedListProps)}
      ListHeaderComponent={query ? null : renderHeader()}
      ListEmptyComponent={items.length === 0 ? renderEmptyState() : null}
    />
  );
});

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: FAB_CLEARANCE } });
