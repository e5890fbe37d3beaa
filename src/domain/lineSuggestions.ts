import { createSearchKey, createSearchMatcher } from './search';

const MAX_SUGGESTION_COUNT = 3;

interface IndexedLine<Line> {
  line: Line;
  searchKey: string;
}

/** Returns the latest line for each description, newest first. */
export function indexEarlierLines<Line extends { description: string }>(
  quotes: readonly { createdAt: string; lines: readonly Line[] }[],
): IndexedLine<Line>[] {
  const newestFirst = [...quotes].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const linesByDescription = new Map<string, Line>();
  for (const line of newestFirst.flatMap((quote) => quote.lines)) {
    const description = line.description.toLowerCase();
    if (!linesByDescription.has(description)) linesByDescription.set(description, line);
  }
  return [...linesByDescription.values()].map((line) => ({ line, searchKey: createSearchKey(line.description) }));
}

export function findLineSuggestions<Line>(index: readonly IndexedLine<Line>[], query: string): Line[] {
  const isMatch = createSearchMatcher(query);
  return index
    .filter(({ searchKey }) => isMatch(searchKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ line }) => line);
}
