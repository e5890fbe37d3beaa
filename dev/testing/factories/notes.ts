import type { Row } from '../../../src/api/types';
import { buildBaseRow } from './base';

export function buildNote(overrides: Partial<Row<'notes'>> & { clientId: string }): Row<'notes'> {
  return { ...buildBaseRow(), text: 'Άλλαξα την αντίσταση.', photoIds: [], removedPhotoIds: [], ...overrides };
}
