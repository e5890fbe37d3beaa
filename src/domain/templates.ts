export const PLACEHOLDERS = ['name', 'date', 'time', 'business'] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];
export type PlaceholderValues = Partial<Record<Placeholder, string>>;

const PLACEHOLDER_PATTERN = /\{([^{}\n]*)\}/g;

/** `{name}` with the title before it, and the spaces and commas that set it off from the sentence. */
const ADDRESSEE_PATTERN = /([, ]*)(?:(?<!\p{L})(?:κ\.|κα\.?|κύριε|κυρία|mrs?\.?|ms\.?) *)?\{ *name *\}([, ]*)(.?)/giu;

/** Case and inner spaces are ignored, because phone keyboards add both. */
function parsePlaceholder(content: string): Placeholder | undefined {
  const name = content.trim().toLowerCase();
  return PLACEHOLDERS.find((placeholder) => placeholder === name);
}

/** Returns the known placeholders in `text`, each once. */
export function findPlaceholders(text: string): Placeholder[] {
  const found = Array.from(text.matchAll(PLACEHOLDER_PATTERN), ([, content = '']) => parsePlaceholder(content));
  return PLACEHOLDERS.filter((placeholder) => found.includes(placeholder));
}

/** Returns the unknown placeholders in `text` as typed, with their braces, each once. */
export function findUnknownPlaceholders(text: string): string[] {
  const unknown = Array.from(text.matchAll(PLACEHOLDER_PATTERN))
    .filter(([, content = '']) => parsePlaceholder(content) === undefined)
    .map(([token]) => token);
  return [...new Set(unknown)];
}

function removeAddressee(text: string): string {
  return text
    .replace(ADDRESSEE_PATTERN, (_match, before: string, after: string, nextCharacter: string, offset: number) => {
      const precedingText = text.slice(0, offset);
      const isFollowedByPunctuation = /^[.!;?:·]?$/.test(nextCharacter);
      const startsLine = /(^|\n)$/.test(precedingText);
      if (startsLine) return isFollowedByPunctuation ? '' : nextCharacter.toUpperCase();
      if (/[.!;?]$/.test(precedingText)) return isFollowedByPunctuation ? '' : ` ${nextCharacter.toUpperCase()}`;
      if (precedingText.endsWith(':')) return isFollowedByPunctuation ? '' : ` ${nextCharacter}`;
      if (isFollowedByPunctuation) return nextCharacter === '' && after.includes(',') ? ',' : nextCharacter;
      return `${(before + after).includes(',') ? ',' : ''} ${nextCharacter}`;
    })
    .trim();
}

/**
 * Replaces each placeholder that has a value. An empty `name` is removed together with its punctuation.
 * A placeholder without a value stays in the text, where `findPlaceholders` reports it as a gap.
 */
export function fillTemplate(body: string, values: PlaceholderValues): string {
  const text = values.name === '' ? removeAddressee(body) : body;
  return text.replace(PLACEHOLDER_PATTERN, (token, content: string) => {
    const placeholder = parsePlaceholder(content);
    return (placeholder && values[placeholder]) ?? token;
  });
}

/** Replaces the selected range of `text` with the placeholder, and separates it from an adjacent word. */
export function insertPlaceholder(
  text: string,
  placeholder: Placeholder,
  selection: { start: number; end: number },
): { text: string; cursorIndex: number } {
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);
  const head = `${before}${/[^\s(«]$/.test(before) ? ' ' : ''}{${placeholder}}`;
  return { text: `${head}${/^[\p{L}\p{N}]/u.test(after) ? ' ' : ''}${after}`, cursorIndex: head.length };
}
