import { i18n, translateErrorCode } from '../index';

beforeAll(() => i18n.changeLanguage('en'));

test('prefers the text of the given namespace', () => {
  expect(translateErrorCode('code_expired', 'auth')).toBe('This code has expired. Ask for a new one.');
});

test('falls back to the shared text of a framework code', () => {
  expect(translateErrorCode('blank', 'auth')).toBe('Fill in this field.');
});

test('never shows an unknown code', () => {
  expect(translateErrorCode('unknown_code', 'auth')).toBe('Something went wrong. Try again.');
});
