import { weakMapMemoize } from '@reduxjs/toolkit';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSectionLetter } from '../../domain/sorting';
import type { Client } from '../../state/clients';
import { useRefresh } from '../../state/hooks';
import { createStyles, EmptyState, FAB_CLEARANCE, spacing, Text } from '../../ui';
import { useResultLimit } from '../common/useResultLimit';
import { useSearchListProps } from '../common/useSearchListProps';
import { ClientRow } from './ClientRow';
import { SectionIndex } from './SectionIndex';

const MIN_INDEXED_CLIENT_COUNT = 10;

/** A string is the letter of a section header. */
type ListItem = Client | string;

type ClientListProps = {
  /** The client book has section headers, their index and pull to refresh. */
  kind: 'book' | 'picker';
  /** The matches of `query`, in A–Z order. */
  clients: readonly Client[];
  query: string;
  onPress: (client: Client) => void;
  /** Offered when nothing matches. */
  onCreate?: (query: string) => void;
};

/** All clients and the matches of a search share one list, so that a keystroke reuses the mounted rows. */
export const ClientList = memo(function ClientList({ kind, clients, query, onPress, onCreate }: ClientListProps) {
  const { t } = useTranslation(['common', 'clients']);
  const styles = useStyles();
  const { isRefreshing, refresh } = useRefresh();
  const { limit, limitedListProps } = useResultLimit(query);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const searchListProps = useSearchListProps(listRef, query);
  const hasSections = kind === 'book' && query === '';
  const { items, letters } = useMemo(
    () => (hasSections ? insertSectionHeaders(clients) : { items: clients.slice(0, limit), letters: [] }),
    [clients, hasSections, limit],
  );

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item !== 'string') return <ClientRow client={item} onPress={onPress} />;
    return (
      <Text role="heading" variant="headline" color="accent" style={styles.sectionHeader}>
        {item}
      </Text>
    );
  }

  function scrollToLetter(letter: string): void {
    void listRef.current?.scrollToIndex({ index: items.findIndex((item) => item === letter), animated: false });
  }

  return (
    <View style={[styles.container, hasSections && styles.surface]}>
      <View style={styles.list}>
        <FlashList<ListItem>
          ref={listRef}
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={renderItem}
          {...searchListProps}
          showsVerticalScrollIndicator={!hasSections}
          contentContainerStyle={[styles.content, hasSections && styles.fabClearance]}
          {...(kind === 'book' && { refreshing: isRefreshing, onRefresh: refresh })}
          {...(clients.length > limit && limitedListProps)}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('noResults')}
              message={t('noResultsHelp')}
              action={
                onCreate && { label: t('clients:form.newTitle'), icon: 'addPerson', onPress: () => onCreate(query) }
              }
            />
          }
        />
      </View>
      {hasSections && clients.length >= MIN_INDEXED_CLIENT_COUNT && (
        <SectionIndex letters={letters} onSelect={scrollToLetter} />
      )}
    </View>
  );
});

const getClientLetter = weakMapMemoize((client: Client) => getSectionLetter(client.name));

function insertSectionHeaders(clients: readonly Client[]): { items: ListItem[]; letters: string[] } {
  const items: ListItem[] = [];
  const letters: string[] = [];
  for (const client of clients) {
    const letter = getClientLetter(client);
    if (letter !== letters.at(-1)) {
      letters.push(letter);
      items.push(letter);
    }
    items.push(client);
  }
  return { items, letters };
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  surface: { backgroundColor: colors.surface },
  list: { flex: 1 },
  content: { flexGrow: 1 },
  fabClearance: { paddingBottom: FAB_CLEARANCE },
  sectionHeader: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
}));
