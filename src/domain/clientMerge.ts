/** The fields of a client in which a merge combines the values of both clients. */
export interface MergeableFields {
  phones?: string[];
  notes?: string;
  messageDraft?: string;
}

const MERGEABLE_FIELD_NAMES = ['phones', 'notes', 'messageDraft'] as const;

export function hasMergeableFields(changes: MergeableFields): boolean {
  return MERGEABLE_FIELD_NAMES.some((name) => name in changes);
}

/** Returns the values of `client` that `changes` replaces, for the mergeable fields. */
export function pickBaseFields(client: MergeableFields, changes: MergeableFields): MergeableFields {
  const names = MERGEABLE_FIELD_NAMES.filter((name) => name in changes);
  return Object.fromEntries(names.map((name) => [name, client[name]]));
}

function splitLines(text = ''): string[] {
  return text === '' ? [] : text.split('\n');
}

function rebaseText(text: string, baseText?: string, mergedText?: string): string {
  const knownLines = [...splitLines(baseText), ...splitLines(text)];
  const addedLines = splitLines(mergedText).filter((line) => !knownLines.includes(line));
  return [...addedLines, ...splitLines(text)].join('\n');
}

function rebasePhones(phones: string[], basePhones?: string[], mergedPhones: string[] = []): string[] {
  // The first phone is the one that lists show, so the order of the surviving client's own list takes precedence.
  if (!basePhones) return [...new Set([...mergedPhones, ...phones])];
  return [...new Set([...phones, ...mergedPhones.filter((phone) => !basePhones.includes(phone))])];
}

/** Rewrites `changes`, which replaced the values in `base`, to keep each line and phone that `merged` has gained. */
export function rebaseClientChanges(
  changes: MergeableFields,
  base: MergeableFields,
  merged: MergeableFields,
): MergeableFields {
  const result = { ...changes };
  if (changes.phones) result.phones = rebasePhones(changes.phones, base.phones, merged.phones);
  for (const name of ['notes', 'messageDraft'] as const) {
    const text = changes[name];
    if (text !== undefined) result[name] = rebaseText(text, base[name], merged[name]);
  }
  return result;
}
