import { formatPhoneNumber, parsePhoneNumber } from './phoneNumbers';

const EMERGENCY_NUMBERS = ['112', '100', '166', '199', '108'];

/** The prefix 00 and the 15 digits of the longest international number. */
export const MAX_DIAL_STRING_LENGTH = 17;

export function isEmergencyNumber(dialString: string): boolean {
  return EMERGENCY_NUMBERS.includes(dialString);
}

/** Returns the keys that one would press to dial the number in `text`, or an empty string if it has no digits. */
export function extractDialString(text: string): string {
  const phoneNumber = parsePhoneNumber(text);
  const numberText = phoneNumber ? formatPhoneNumber(phoneNumber) : text;
  const digits = numberText.replace(/\D/g, '');
  const prefix = /^\D*\+\D*\d/.test(numberText) ? '+' : '';
  return (prefix + digits).slice(0, MAX_DIAL_STRING_LENGTH);
}
