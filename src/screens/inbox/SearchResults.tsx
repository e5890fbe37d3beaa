import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Row } from '../../api/types';
import { createSnippet } from '../../domain/snippets';
import { useAppSelector, useIsCacheLoaded, useRow } from '../../state/hooks';
import { getItemText, selectSearchResults, type SearchableItem } from '../../state/inbox';
import { EmptyState, FAB_CLEARANCE, IconTile, ListRow, SectionHeader, SkeletonList, useFormat } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { ThreadRow } from './ThreadRow';

type Result =
  { type: 'heading'; section: 'clients' | 'items' } | { type: 'client'; row: Row<'clients'> } | SearchableItem;

const ITEM_ICONS = { call: 'summary', message: 'message', appointment: 'calendar', note: 'note' } as const;

function buildSection(section: 'clients' | 'items', results: Result[]): Result[] {
  return results.length > 0 ? [{ type: 'heading', section }, ...results] : [];
}

export const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation(['inbox', 'common']);
  const isCacheLoaded = useIsCacheLoaded();
  const { clients, items } = useAppSelector((state) => selectSearchResults(state, query));
  const results = useMemo(() => {
    const clientResults = clients.map((row): Result => ({ type: 'client', row }));
    return [...buildSection('clients', clientResults), ...buildSection('items', items)];
  }, [clients, items]);

  if (results.length === 0) {
    if (!isCacheLoaded) return <SkeletonList />;
    return <EmptyState icon="search" title={t('common:noResults')} message={t('common:noResultsHelp')} />;
  }

  function renderResult({ item }: { item: Result }) {
    if (item.type === 'heading') return <SectionHeader title={t(`results.${item.section}`)} />;
    return item.type === 'client' ? <ThreadRow client={item.row} /> : <ItemResultRow item={item} query={query} />;
  }

  return (
    <FlashList
      data={results}
      keyExtractor={(result) => (result.type === 'heading' ? result.section : result.row.id)}
      getItemType={(result) => result.type}
      renderItem={renderResult}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
});

function ItemResultRow({ item, query }: { item: SearchableItem; query: string }) {
  const format = useFormat();
  const client = useRow('clients', item.row.clientId);
  if (!client) return null;
  return (
    <ListRow
      leading={<IconTile icon={ITEM_ICONS[item.type]} size={44} />}
      title={getClientDisplayName(client)}
      subtitle={createSnippet(getItemText(item), query)}
      subtitleLines={2}
      meta={format.listTime(item.occurredAt)}
      onPress={() => router.push(`/thread/${client.id}?itemId=${item.row.id}`)}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: FAB_CLEARANCE } });
