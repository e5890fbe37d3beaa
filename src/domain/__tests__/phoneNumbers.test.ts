import cases from '../../../test-cases/phone-numbers.json';
import { formatPartialPhoneNumber, formatPhoneNumber, isMobileNumber, parsePhoneNumber } from '../phoneNumbers';

test.each(cases.parsing)('parses "$input" as $expected', ({ input, expected }) => {
  expect(parsePhoneNumber(input)).toBe(expected);
});

test.each(cases.numbers)('formats $number as $formatted', ({ number, formatted }) => {
  expect(formatPhoneNumber(number)).toBe(formatted);
});

test.each(cases.numbers)('reports isMobile $isMobile for $number', ({ number, isMobile }) => {
  expect(isMobileNumber(number)).toBe(isMobile);
});

test.each([
  ['6940', '694 0'],
  ['2100000100', '210 000 0100'],
  ['+4474001', '+44 7400 1'],
  ['*21#', '*21#'],
])('formats the partial number %s as %s', (text, expected) => {
  expect(formatPartialPhoneNumber(text)).toBe(expected);
});
