import { isEmailAddress } from '../clientDetails';

test.each(['Nikos.P+erga@example.gr', "o'brien@example.ie", 'info@xn--hxajbheg2az3al.gr'])(
  '%s is an e-mail address',
  (text) => {
    expect(isEmailAddress(text)).toBe(true);
  },
);

test.each(['nikos@example', 'nikos..p@example.gr', 'nikos p@example.gr', 'νίκος@example.gr'])(
  '%s is not an e-mail address',
  (text) => {
    expect(isEmailAddress(text)).toBe(false);
  },
);

test('an e-mail address holds at most 254 characters', () => {
  expect(isEmailAddress('@example.gr'.padStart(255, 'a'))).toBe(false);
});
