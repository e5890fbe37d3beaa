import * as fc from 'fast-check';

import { formatDecimalInput, parseDecimalInput } from '../decimalInput';

test.each([
  ['45,50', 4550],
  ['45.50', 4550],
  ['45,5', 4550],
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ['1 234,50 €', 123450],
  ['1.000.000', 100_000_000],
  ['\u202A45\u202C', 4500],
  ['45,', 4500],
  [',5', 50],
  ['0,500', 50],
  ['0', 0],
])('the price %j is %i cents', (input, value) => {
  expect(parseDecimalInput(input, 2)).toEqual({ kind: 'valid', value });
});

test.each(['1.234', '1,234'])('the price %j is ambiguous', (input) => {
  expect(parseDecimalInput(input, 2)).toEqual({ kind: 'ambiguous', groupedValue: 123400, fractionalValue: 123 });
});

test('the quantity 1.500 is ambiguous', () => {
  expect(parseDecimalInput('1.500', 3)).toEqual({ kind: 'ambiguous', groupedValue: 1_500_000, fractionalValue: 1500 });
});

test('the quantity 1,500 is ambiguous where the decimal mark is a point', () => {
  expect(parseDecimalInput('1,500', 3, '.')).toMatchObject({ kind: 'ambiguous' });
});

test.each([
  ['1,234', 1234],
  ['0.125', 125],
])('the quantity %j is %i thousandths', (input, value) => {
  expect(parseDecimalInput(input, 3)).toEqual({ kind: 'valid', value });
});

test.each(['', ',', 'δέκα', '-5', '1e3', '1,2,3', '12.34,50'])('%j is invalid', (input) => {
  expect(parseDecimalInput(input, 2)).toEqual({ kind: 'invalid' });
});

test('a fraction of a cent is refused, not rounded', () => {
  expect(parseDecimalInput('0,125', 2)).toEqual({ kind: 'tooPrecise' });
});

test('any formatted value parses back to itself', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), fc.constantFrom(2, 3), fc.constantFrom(',', '.'), (value, scale, mark) => {
      expect(parseDecimalInput(formatDecimalInput(value, scale, 0, mark), scale, mark)).toEqual({
        kind: 'valid',
        value,
      });
    }),
  );
});
