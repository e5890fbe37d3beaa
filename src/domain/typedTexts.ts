import { formatPhoneNumber } from './phoneNumbers';

/** The fields, of any collection, that hold what the user typed. */
const TEXT_FIELDS = [
  'name',
  'salutation',
  'title',
  'description',
  'phones',
  'email',
  'address',
  'lines',
  'body',
  'text',
  'note',
  'notes',
  'messageDraft',
];

function listValueTexts(field: string, value: unknown): string[] {
  if (Array.isArray(value)) return value.flatMap((element) => listValueTexts(field, element));
  if (typeof value === 'object' && value !== null) return listTypedTexts(value);
  if (typeof value !== 'string' || value === '') return [];
  return [field === 'phones' ? formatPhoneNumber(value) : value];
}

/** Returns the user's text in `fields`, the most identifying first. */
export function listTypedTexts(fields: object): string[] {
  const values = new Map(Object.entries(fields));
  return TEXT_FIELDS.flatMap((field) => listValueTexts(field, values.get(field)));
}
