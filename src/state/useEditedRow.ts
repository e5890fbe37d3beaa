import { useState } from 'react';

import type { CollectionName, Row } from '../api/types';
import { useRow } from './hooks';

/**
 * Like `useRow`, but keeps returning a row that another phone deletes. The editor then stays open with the typed
 * text, and saving moves that text to "Not saved".
 */
export function useEditedRow<Name extends CollectionName>(
  collection: Name,
  rowId: string | null | undefined,
): Row<Name> | undefined {
  const row = useRow(collection, rowId);
  const [lastSeen, setLastSeen] = useState({ rowId, row });
  if (row && row !== lastSeen.row) setLastSeen({ rowId, row });
  return row ?? (lastSeen.rowId === rowId ? lastSeen.row : undefined);
}
