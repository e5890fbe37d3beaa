import { createSearchKey } from './search';

const NON_LETTER_SECTION = '#';

/** Returns the unaccented capital initial of `name`, or "#" if it starts with neither a Greek nor a Latin letter. */
export function getSectionLetter(name: string): string {
  const initial = foldName(name).charAt(0);
  return /[α-ωa-z]/.test(initial) ? initial.toUpperCase() : NON_LETTER_SECTION;
}

/**
 * Returns a key whose code point order is Greek names, then Latin names, then the rest.
 * Intl.Collator gives the same order, but Hermes crosses into native code for each comparison.
 */
export function createSortKey(name: string): string {
  const foldedName = foldName(name);
  if (/^[α-ω]/.test(foldedName)) return `0${foldedName}`;
  return /^[a-z]/.test(foldedName) ? `1${foldedName}` : `2${foldedName}`;
}

function compareSortKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns a sorted copy of `items`. It calls `getKey` once for each item, and not in every comparison. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  order: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = order === 'ascending' ? 1 : -1;
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => sign * compareSortKeys(first.key, second.key))
    .map(({ item }) => item);
}

export function compareNames(first: string, second: string): number {
  return compareSortKeys(createSortKey(first), createSortKey(second));
}

function foldName(name: string): string {
  return createSearchKey(name).replace(/^[\s"'«“(]+/, '');
}
