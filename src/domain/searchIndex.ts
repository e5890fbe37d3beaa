import { createSearchMatcher } from './search';

const CHUNK_SIZE = 100;

/** Each chunk also holds its search keys as one text, so that one test rules out all its items. */
export type SearchIndex<Item> = { items: Item[]; searchKeys: string[]; joinedKeys: string }[];

export function createSearchIndex<Item>(
  items: readonly Item[],
  getSearchKey: (item: Item) => string,
): SearchIndex<Item> {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, chunkIndex) => {
    const chunkItems = items.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE);
    const searchKeys = chunkItems.map((item) => getSearchKey(item));
    return { items: chunkItems, searchKeys, joinedKeys: searchKeys.join('\n') };
  });
}

/** Returns the first `limit` items that match `query`, in the order of the index. */
export function findMatches<Item>(index: SearchIndex<Item>, query: string, limit: number): Item[] {
  const isMatch = createSearchMatcher(query);
  const matches: Item[] = [];
  for (const { items, searchKeys, joinedKeys } of index) {
    if (matches.length >= limit) break;
    if (isMatch(joinedKeys)) matches.push(...items.filter((_, itemIndex) => isMatch(searchKeys[itemIndex] ?? '')));
  }
  return matches.slice(0, limit);
}
