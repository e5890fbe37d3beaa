import { createSearchKey } from '../search';
import { createSearchIndex, findMatches } from '../searchIndex';

const texts = Array.from({ length: 250 }, (_, index) => (index % 100 === 99 ? `Διαρροή ${index}` : 'Λέβητας'));

test('finds the matches of every chunk, in order', () => {
  const index = createSearchIndex(texts, createSearchKey);

  expect(findMatches(index, 'diarroi', Infinity)).toEqual(['Διαρροή 99', 'Διαρροή 199']);
});

test('stops at the limit', () => {
  const index = createSearchIndex(texts, createSearchKey);

  expect(findMatches(index, 'λεβητας', 3)).toHaveLength(3);
});

test('words that occur only in different items match none of them', () => {
  const index = createSearchIndex(texts, createSearchKey);

  expect(findMatches(index, 'διαρροη λεβητας', Infinity)).toEqual([]);
});
