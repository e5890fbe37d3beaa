import { compareNames, getSectionLetter } from '../sorting';

test('sorts accented initials in Greek alphabetical order', () => {
  expect(['Ήρα', 'Αλέκος', 'Ώρα'].sort(compareNames)).toEqual(['Αλέκος', 'Ήρα', 'Ώρα']);
});

test('ignores case', () => {
  expect(['ΒΑΣΩ', 'άννα', 'Γιώτα'].sort(compareNames)).toEqual(['άννα', 'ΒΑΣΩ', 'Γιώτα']);
});

test('sorts Greek names before Latin names and numbers last', () => {
  expect(['697 000 0142', 'Anna', 'Ώρα'].sort(compareNames)).toEqual(['Ώρα', 'Anna', '697 000 0142']);
});

test.each([
  ['Άννα', 'Α'],
  ['ώρα', 'Ω'],
  ['«Το Στέκι»', 'Τ'],
  ['Émile', 'E'],
  ['697 000 0142', '#'],
])('the section of %s is %s', (name, expected) => {
  expect(getSectionLetter(name)).toBe(expected);
});
