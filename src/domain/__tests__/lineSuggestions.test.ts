import { findLineSuggestions, indexEarlierLines } from '../lineSuggestions';

const oldHeater = { description: 'Αντίσταση 4 kW', unitPriceCents: 4500 };
const newHeater = { description: 'αντίσταση 4 kW', unitPriceCents: 5000 };
const labour = { description: 'Εργατικά', unitPriceCents: 3000 };
const index = indexEarlierLines([
  { createdAt: '2027-01-04T08:00:00Z', lines: [labour, oldHeater] },
  { createdAt: '2027-01-08T08:00:00Z', lines: [newHeater] },
]);

test('a repeated description is suggested once, with its last price', () => {
  expect(findLineSuggestions(index, 'ΑΝΤΙΣ')).toEqual([newHeater]);
});

test('an empty query suggests the newest lines first', () => {
  expect(findLineSuggestions(index, '')).toEqual([newHeater, labour]);
});
