import { findPhoneNumbersInText } from 'libphonenumber-js/max';
import { tokenize } from 'linkifyjs';

type TextPart = { type: 'text'; text: string } | { type: 'link' | 'phone'; text: string; target: string };

/** A client's text must not open files or another app's scheme. */
const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;
/** Most messages match none of this, which spares both parsers and their set-up on first use. */
const POSSIBLE_LINK_PATTERN = /\S[.:@]\S|\d/;

/** Splits `text` into plain parts, web and e-mail addresses, and phone numbers. Joining the parts gives `text`. */
export function splitLinks(text: string): TextPart[] {
  if (!POSSIBLE_LINK_PATTERN.test(text)) return text ? [{ type: 'text', text }] : [];
  const parts: TextPart[] = [];
  let plainText = '';
  for (const token of tokenize(text)) {
    const target = token.toHref('https');
    if (token.isLink && ALLOWED_SCHEME_PATTERN.test(target)) {
      parts.push(...splitPhoneNumbers(plainText), { type: 'link', text: token.toString(), target });
      plainText = '';
    } else {
      plainText += token.toString();
    }
  }
  return [...parts, ...splitPhoneNumbers(plainText)].filter((part) => part.text !== '');
}

function splitPhoneNumbers(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let index = 0;
  for (const { number, startsAt, endsAt } of findPhoneNumbersInText(text, 'GR')) {
    parts.push(
      { type: 'text', text: text.slice(index, startsAt) },
      { type: 'phone', text: text.slice(startsAt, endsAt), target: number.number },
    );
    index = endsAt;
  }
  return [...parts, { type: 'text', text: text.slice(index) }];
}
