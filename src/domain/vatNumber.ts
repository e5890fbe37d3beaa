/** Returns the nine digits of a Greek VAT number (ΑΦΜ), or null if `text` fails its checksum. */
export function parseVatNumber(text: string): string | null {
  const digits = text.replace(/[\s.\-\p{Cf}]/gu, '').replace(/^(EL|GR|ΕΛ)/i, '');
  if (!/^\d{9}$/.test(digits) || Number(digits) === 0) return null;
  const weightedSum = [...digits.slice(0, 8)].reduce((sum, digit, index) => sum + Number(digit) * 2 ** (8 - index), 0);
  return (weightedSum % 11) % 10 === Number(digits[8]) ? digits : null;
}
