import { createSnippet } from '../snippets';

test('a match near the start keeps the whole text', () => {
  expect(createSnippet('Στάζει ο θερμοσίφωνας', 'θερμοσιφωνας')).toBe('Στάζει ο θερμοσίφωνας');
});

test('a late match starts the snippet at a whole word shortly before it', () => {
  const text = 'Η πελάτισσα περιέγραψε αναλυτικά το πρόβλημα και είπε ότι στάζει το καζανάκι.';

  expect(createSnippet(text, 'kazanaki')).toBe('…είπε ότι στάζει το καζανάκι.');
});

test('line breaks become spaces', () => {
  expect(createSnippet('Κουδούνι\n\nΠαπαδάκη', 'κουδουνι')).toBe('Κουδούνι Παπαδάκη');
});
