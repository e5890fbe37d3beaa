import { getInitials } from '../Avatar';

test.each([
  ['Μαρία Παπαδάκη', 'ΜΠ'],
  ['άννα ήρα λάμπρου', 'ΑΗ'],
  ['🔧 «Ταβέρνα»', 'Τ'],
  ['694 000 0101', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
