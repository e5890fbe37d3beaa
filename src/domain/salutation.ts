import { createSearchKey } from './search';

const VOCATIVE_BY_TITLE = new Map([
  ['κ', 'κ.'],
  ['κοσ', 'κύριε'],
  ['κυριοσ', 'κύριε'],
  ['κυριε', 'κύριε'],
  ['κα', 'κυρία'],
  ['κυρια', 'κυρία'],
]);

const BUSINESS_WORD =
  /^(ταβερνα|εστιατοριο|καφε|καφετερια|ξενοδοχειο|φουρνοσ|αρτοποιειο|φαρμακειο|ιατρειο|γραφειο|πολυκατοικια|αφοι|αε|επε|ικε|οε)$/;
const SURNAME_ENDING = /(πουλοσ|ου)$/;
const SYLLABLE_NUCLEUS = /ι?(?:ου|αι|ει|οι|αυ|ευ|[αεηιουω])/g;

/** Suggests how a message addresses `name`: the first name in the vocative case, or a business's whole name. */
export function suggestSalutation(name: string): string {
  const words = name.normalize('NFC').split(/\s+/).filter(Boolean);
  const wordKeys = words.map((word) => createSearchKey(word).replace(/\./g, ''));
  if (wordKeys.some((wordKey) => BUSINESS_WORD.test(wordKey))) return words.join(' ');

  const [firstWord = '', secondWord] = words;
  const [firstKey = ''] = wordKeys;
  if (secondWord === undefined) return convertToVocative(firstWord);

  const title = VOCATIVE_BY_TITLE.get(firstKey);
  if (title) return `${title} ${convertToVocative(secondWord)}`;
  return convertToVocative(SURNAME_ENDING.test(firstKey) ? secondWord : firstWord);
}

function convertToVocative(word: string): string {
  const wordKey = createSearchKey(word);
  if (/[αηε]σ$/.test(wordKey)) return word.slice(0, -1);
  if (!wordKey.endsWith('οσ')) return word;

  const stem = word.slice(0, -2);
  if (word.endsWith('ός')) return `${stem}έ`;
  // Two-syllable names (Νίκος) and diminutives (Αλέκος) end in -ο; longer names (Αλέξανδρος) end in -ε.
  const syllableCount = wordKey.match(SYLLABLE_NUCLEUS)?.length ?? 0;
  if (syllableCount <= 2 || /[αει]κοσ$/.test(wordKey)) return word.slice(0, -1);
  return word.endsWith('Σ') ? `${stem}Ε` : `${stem}ε`;
}
