import { parseVatNumber } from '../vatNumber';

test.each(['123456783', 'EL123456783', 'el 123 456 783', '\u202a123456783\u202c'])('accepts %s', (text) => {
  expect(parseVatNumber(text)).toBe('123456783');
});

test.each(['123456781', '000000000', '12345678', 'DE123456783', ''])('refuses "%s"', (text) => {
  expect(parseVatNumber(text)).toBeNull();
});
