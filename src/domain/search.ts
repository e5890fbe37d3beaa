/** The Latin spellings that Greeks use for each Greek letter or digraph. Matching applies them in both directions. */
const GREEKLISH_SPELLINGS: Record<string, string[]> = {
  α: ['a'],
  β: ['v', 'b'],
  γ: ['g', 'y'],
  δ: ['d', 'dh'],
  ε: ['e'],
  ζ: ['z'],
  η: ['i', 'h', 'y'],
  θ: ['th', '8'],
  ι: ['i', 'y'],
  κ: ['k', 'c'],
  λ: ['l'],
  μ: ['m'],
  ν: ['n'],
  ξ: ['x', 'ks', '3'],
  ο: ['o'],
  π: ['p'],
  ρ: ['r'],
  σ: ['s'],
  τ: ['t'],
  υ: ['y', 'i', 'u', 'v', 'f'],
  φ: ['f', 'ph'],
  χ: ['x', 'h', 'ch', 'kh'],
  ψ: ['ps'],
  ω: ['o', 'w'],
  αι: ['e'],
  ει: ['i'],
  οι: ['i'],
  ου: ['u'],
  γι: ['y'],
  γγ: ['ng'],
  γκ: ['g', 'ng'],
  μπ: ['b', 'mb'],
  ντ: ['d', 'nd'],
  τζ: ['j'],
};

const equivalentsBySpelling = new Map<string, string[]>();
for (const [greek, latinSpellings] of Object.entries(GREEKLISH_SPELLINGS)) {
  equivalentsBySpelling.set(greek, latinSpellings);
  for (const latin of latinSpellings) {
    equivalentsBySpelling.set(latin, [...(equivalentsBySpelling.get(latin) ?? []), greek]);
  }
}

const DIGRAPHS = [...equivalentsBySpelling.keys()].filter((spelling) => spelling.length === 2);
const CONSONANT = /[bcdfgklmnprstvzβγδζκλμνπρστφ]/;
const TOKEN = new RegExp(`${DIGRAPHS.join('|')}|(${CONSONANT.source})\\1*|.`, 'g');
const PHONE_NUMBER_QUERY = /^[\s()+-]*\d[\d\s()-]*$/;
const MAX_QUERY_LENGTH = 100;

/** Removes case, accents and final sigma. Precomposed text keeps its length, so offsets stay valid. */
export function createSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ');
}

/** Returns a predicate that accepts a search key containing every word of `query`. A blank query accepts all. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const patterns = compileQuery(query);
  return (searchKey) => patterns.every((pattern) => pattern.test(searchKey));
}

/** Returns the offset in `text` of the earliest word of `query`, or -1 if none occurs. */
export function findMatchIndex(text: string, query: string): number {
  const searchKey = createSearchKey(text);
  const indexes = compileQuery(query)
    .map((pattern) => searchKey.search(pattern))
    .filter((index) => index >= 0);
  return indexes.length > 0 ? Math.min(...indexes) : -1;
}

function compileQuery(query: string): RegExp[] {
  const queryKey = createSearchKey(query.slice(0, MAX_QUERY_LENGTH)).replace(/[\u200b-\u200f\u202a-\u202e]/g, '');
  if (PHONE_NUMBER_QUERY.test(queryKey)) return [new RegExp(buildDigitsPattern(queryKey))];
  return queryKey
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => new RegExp(word.replace(TOKEN, buildTokenPattern)));
}

function buildDigitsPattern(query: string): string {
  const digits = query.replace(/\D/g, '');
  const joinDigits = (text: string) => [...text].join('[ -]?');
  // A leading 00 is either the international prefix, stored as +, or two digits from the middle of a number.
  return digits.startsWith('00') && digits.length > 3
    ? `(?:00|\\+)[ -]?${joinDigits(digits.slice(2))}`
    : joinDigits(digits);
}

function buildTokenPattern(token: string): string {
  if (!DIGRAPHS.includes(token)) return buildLetterPattern(token.charAt(0));
  const letterByLetter = [...token].map(buildLetterPattern).join('');
  return `(?:${[letterByLetter, ...(equivalentsBySpelling.get(token) ?? [])].join('|')})`;
}

function buildLetterPattern(letter: string): string {
  const equivalents = equivalentsBySpelling.get(letter);
  if (!equivalents) return letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  const alternatives = `(?:${[letter, ...equivalents].join('|')})`;
  // Double consonants sound like single ones, so people type either.
  return CONSONANT.test(letter) ? `${alternatives}{1,2}` : alternatives;
}
