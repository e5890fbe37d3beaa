import { selectPhotoUploads } from './photoUploadsSlice';
import type { RootState } from './rootReducer';
import { selectRejectedEntries, selectRow } from './selectors';

/** Counts the writes and photos that exist only on this phone. */
export function selectUnsyncedCount(state: RootState): number {
  const entries = state.outbox.entries.filter((entry) => entry.status !== 'accepted');
  return entries.length + selectPhotoUploads(state).length;
}

/** Returns the IDs of the deleted or refused notes that still have unsent photos. */
export function selectOrphanedNoteIds(state: RootState): string[] {
  const { loadStatus, checkpoint, latestVersion } = state.cache;
  // An absent note may still be in storage or on a later page.
  if (loadStatus !== 'complete' || checkpoint.version < latestVersion) return [];
  const noteIds = new Set(selectPhotoUploads(state).map((upload) => upload.noteId));
  return [...noteIds].filter((noteId) => !selectRow(state, 'notes', noteId));
}

/** Counts the cards under "Not saved". */
export function selectNotSavedCount(state: RootState): number {
  return selectRejectedEntries(state).length + selectOrphanedNoteIds(state).length;
}
