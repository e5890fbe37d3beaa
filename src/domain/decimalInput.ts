/** `value` and both readings of an ambiguous input are integers in units of 10^-`scale`. */
export type DecimalParseResult =
  | { kind: 'valid'; value: number }
  | { kind: 'ambiguous'; groupedValue: number; fractionalValue: number }
  | { kind: 'tooPrecise' }
  | { kind: 'invalid' };

/** Whitespace, unit signs, and the invisible format characters of pasted text. */
const IGNORED_CHARACTERS = /[\s€%\u200B-\u200F\u202A-\u202E]/g;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const POINT_GROUPED_NUMBER = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;
const COMMA_GROUPED_NUMBER = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const AMBIGUOUS_NUMBER = /^([1-9]\d{0,2})([.,])(\d{3})$/;

/** Parses a non-negative number that has a comma or a point as its decimal mark, to `scale` decimal places. */
export function parseDecimalInput(input: string, scale: number, decimalMark = ','): DecimalParseResult {
  const text = input.replace(IGNORED_CHARACTERS, '');
  if (!/\d/.test(text)) return { kind: 'invalid' };

  const [, leadingDigits, separator, trailingDigits] = AMBIGUOUS_NUMBER.exec(text) ?? [];
  // Where three decimal places are allowed, the language's own `decimalMark` is not ambiguous.
  if (separator && (separator !== decimalMark || scale < 3)) {
    const groupedValue = Number(`${leadingDigits}${trailingDigits}`) * 10 ** scale;
    return { kind: 'ambiguous', groupedValue, fractionalValue: Math.round(groupedValue / 1000) };
  }

  const match = UNGROUPED_NUMBER.exec(text) ?? POINT_GROUPED_NUMBER.exec(text) ?? COMMA_GROUPED_NUMBER.exec(text);
  if (!match) return { kind: 'invalid' };
  const integerDigits = (match[1] ?? '').replace(/\D/g, '');
  const fractionDigits = (match[2] ?? '').replace(/0+$/, '');
  if (fractionDigits.length > scale) return { kind: 'tooPrecise' };
  return { kind: 'valid', value: Number(integerDigits + fractionDigits.padEnd(scale, '0')) };
}

/** Formats `value` as editable text: no grouping, and no trailing zeros past `minFractionDigits`. */
export function formatDecimalInput(value: number, scale: number, minFractionDigits = 0, decimalMark = ','): string {
  const digits = String(value).padStart(scale + 1, '0');
  const integerDigits = digits.slice(0, -scale);
  const fractionDigits = digits.slice(-scale).replace(/0+$/, '').padEnd(minFractionDigits, '0');
  return fractionDigits ? `${integerDigits}${decimalMark}${fractionDigits}` : integerDigits;
}
