interface MergeableFields {
  phones: string[];
  notes: string;
  messageDraft: string;
}

function appendNewLines(text: string, addition: string): string {
  const lines = text === '' ? [] : text.split('\n');
  return [...lines, ...addition.split('\n').filter((line) => line !== '' && !lines.includes(line))].join('\n');
}

/** Rewrites `changes`, made to a client that `target` has since absorbed, so that they keep the values of `target`. */
export function rebaseClientChanges(
  changes: Partial<MergeableFields>,
  target: MergeableFields,
): Partial<MergeableFields> {
  const result = { ...changes };
  if (changes.phones) result.phones = [...new Set([...target.phones, ...changes.phones])];
  for (const field of ['notes', 'messageDraft'] as const) {
    const text = changes[field];
    if (text !== undefined) result[field] = appendNewLines(target[field], text);
  }
  return result;
}
