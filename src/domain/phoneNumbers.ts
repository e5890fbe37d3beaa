import { AsYouType, parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_COUNTRY = 'GR';

/** Contact books and chat apps wrap numbers in invisible direction marks. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Returns the E.164 form of `text`, or null if it is not a valid number. A number without a prefix is Greek. */
export function parsePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.replace(INVISIBLE_CHARACTERS, ''), DEFAULT_COUNTRY);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats a Greek number without its country code and any other number with it. */
export function formatPhoneNumber(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  if (phoneNumber.country !== DEFAULT_COUNTRY) return phoneNumber.formatInternational();
  return groupGreekDigits(phoneNumber.nationalNumber);
}

/** Formats a number that is still being typed. */
export function formatPartialPhoneNumber(text: string): string {
  if (/^[26]\d{0,9}$/.test(text)) return groupGreekDigits(text);
  return /^\+?\d+$/.test(text) ? new AsYouType(DEFAULT_COUNTRY).input(text) : text;
}

export function isMobileNumber(e164Number: string): boolean {
  const numberType = parsePhoneNumberFromString(e164Number)?.getType();
  return numberType === 'MOBILE' || numberType === 'FIXED_LINE_OR_MOBILE';
}

/** Greeks write 3-3-4, where libphonenumber would give 2-4-4 for Athens. */
function groupGreekDigits(digits: string): string {
  return [digits.slice(0, 3), digits.slice(3, 6), digits.slice(6)].filter(Boolean).join(' ');
}
