import { createSearchKey, createSearchMatcher, findMatchIndex } from '../search';

const isMatch = (query, text) => createSearchMatcher(query)(createSearchKey(text));

test.each([
  ['σωτηρης', 'Σωτήρης'],
  ['ΣΩΤΗΡΗΣ', 'Σωτήρης'],
  ['ΚΩΣ', 'Κώστας'],
  ['λαμ', 'Λάμπρου'],
  ['ευθυμιου', 'ΕΥΘΥΜΙΟΥ'],
  ['αιδινης', 'Αϊδίνης'],
])('ignores case, accents and final sigma: %s finds %s', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['sotiris', 'Σωτήρης'],
  ['swthrhs', 'Σωτήρης'],
  ['xristos', 'Χρήστος'],
  ['christos', 'Χρήστος'],
  ['hristos', 'Χρήστος'],
  ['yannis', 'Γιάννης'],
  ['gianis', 'Γιάννης'],
  ['vangelis', 'Βαγγέλης'],
  ['baggelhs', 'Βαγγέλης'],
  ['eleftheria', 'Ελευθερία'],
  ['fotini', 'Φωτεινή'],
  ['alexiou', 'Αλεξίου'],
  ['aleksiou', 'Αλεξίου'],
  ['lambrou', 'Λάμπρου'],
  ['8anasis', 'Θανάσης'],
])('matches Greeklish: %s finds %s', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test('a Greek query finds a name saved in Greeklish', () => {
  expect(isMatch('Χρήστος', 'Christos Papas')).toBe(true);
});

test.each(['0101', '000 0101', '694 000', '694-000', '+30 694', '0030694', '\u202a694 000 0101\u202c'])(
  '%s finds +306940000101',
  (query) => {
    expect(isMatch(query, '+306940000101')).toBe(true);
  },
);

test.each([
  ['sotiris', 'Κώστας'],
  ['μαρια νικου', 'Μαρία Παπαδάκη'],
  ['0101 694', '+306940000101'],
  ['.*', 'Μαρία'],
  ['(α', 'Μαρία'],
])('%s does not find %s', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});

test('words match in any order', () => {
  expect(isMatch('παπαδ μαρ', 'Μαρία Παπαδάκη')).toBe(true);
});

test('a blank query matches everything', () => {
  expect(isMatch('  ', 'Μαρία')).toBe(true);
});

test('findMatchIndex returns the offset in the original text', () => {
  expect(findMatchIndex('Στάζει ο θερμοσίφωνας', 'thermosifonas')).toBe(9);
});

test('findMatchIndex returns -1 without a match', () => {
  expect(findMatchIndex('Στάζει ο θερμοσίφωνας', 'βρύση')).toBe(-1);
});
