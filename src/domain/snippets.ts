import { findMatchIndex } from './search';
import { collapseWhitespace } from './text';

const LEADING_CHARACTER_COUNT = 20;

/** Returns `text` on one line, starting a few words before the first match of `query` so that a list row shows it. */
export function createSnippet(text: string, query: string): string {
  const line = collapseWhitespace(text);
  const matchIndex = findMatchIndex(line, query);
  const startIndex = line.lastIndexOf(' ', matchIndex - LEADING_CHARACTER_COUNT) + 1;
  return startIndex > 0 ? `…${line.slice(startIndex)}` : line;
}
