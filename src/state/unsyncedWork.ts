import { selectPhotoUploads } from './photoUploadsSlice';
import type { RootState } from './rootReducer';

/** Counts the writes and photos that exist only on this phone. */
export function selectUnsyncedCount(state: RootState): number {
  const entries = state.outbox.entries.filter((entry) => entry.status !== 'accepted');
  return entries.length + selectPhotoUploads(state).length;
}
