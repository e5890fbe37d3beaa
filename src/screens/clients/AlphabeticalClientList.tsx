import { weakMapMemoize } from '@reduxjs/toolkit';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';

import { getSectionLetter } from '../../domain/sorting';
import type { Client } from '../../state/clients';
import { useRefresh } from '../../state/hooks';
import { createStyles, FAB_CLEARANCE, spacing, Text } from '../../ui';
import { ClientRow } from './ClientRow';
import { SectionIndex } from './SectionIndex';

const MIN_INDEXED_CLIENT_COUNT = 10;

/** A string is the letter of a section header. */
type ListItem = Client | string;

type AlphabeticalClientListProps = { clients: readonly Client[]; onPress: (client: Client) => void };

export function AlphabeticalClientList({ clients, onPress }: AlphabeticalClientListProps) {
  const styles = useStyles();
  const { isRefreshing, refresh } = useRefresh();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { items, letters } = useMemo(() => insertSectionHeaders(clients), [clients]);

  return (
    <View style={styles.container}>
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <Text role="heading" variant="headline" color="accent" style={styles.sectionHeader}>
                {item}
              </Text>
            ) : (
              <ClientRow client={item} onPress={onPress} />
            )
          }
          refreshing={isRefreshing}
          onRefresh={refresh}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </View>
      {clients.length >= MIN_INDEXED_CLIENT_COUNT && (
        <SectionIndex
          letters={letters}
          onSelect={(letter) => listRef.current?.scrollToIndex({ index: items.indexOf(letter), animated: false })}
        />
      )}
    </View>
  );
}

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
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  list: { flex: 1 },
  content: { paddingBottom: FAB_CLEARANCE },
  sectionHeader: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
}));
