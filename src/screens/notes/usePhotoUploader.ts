import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/context';
import { useAppSelector, useAppStore, useIsOnline, useMediaSource } from '../../state/hooks';
import {
  failedUploadsRetried,
  selectPhotoUploads,
  uploadFailed,
  type PhotoUpload,
} from '../../state/photoUploadsSlice';
import type { RootState } from '../../state/rootReducer';
import { useRuntime } from '../../state/RuntimeProvider';
import { selectIsOnline, selectRow } from '../../state/selectors';
import { getNotePhotoPath, useRemoveUpload } from './useNotePhotos';

/** Whether the server has the note `noteId`, with every write that this phone made to it. */
function isNoteSynced(state: RootState, noteId: string): boolean {
  const hasEntries = state.outbox.entries.some((entry) => entry.rowId === noteId);
  return !hasEntries && selectRow(state, 'notes', noteId) !== undefined;
}

function selectNextUpload(state: RootState): PhotoUpload | undefined {
  if (!selectIsOnline(state)) return undefined;
  return selectPhotoUploads(state).find((upload) => !upload.hasFailed && isNoteSynced(state, upload.noteId));
}

/** Sends the photos of job notes one at a time. Mount it once for the whole session. */
export function usePhotoUploader(): void {
  const { uploadFiles } = useServices();
  const runtime = useRuntime();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const removeUpload = useRemoveUpload();
  const nextUpload = useAppSelector(selectNextUpload);
  const target = useMediaSource(nextUpload ? getNotePhotoPath(nextUpload.noteId, nextUpload.id) : '');

  const sendUpload = useEffectEvent(async (upload: PhotoUpload) => {
    const status = await uploadFiles.uploadFile(upload.fileKey, target).catch(() => null);
    if (status !== 204) {
      store.dispatch(uploadFailed(upload.id));
      return;
    }
    // The local file stays on screen until the note lists the server's copy.
    await runtime.getSyncEngine()?.pull();
    removeUpload(upload);
  });

  useEffect(() => {
    if (nextUpload) void sendUpload(nextUpload);
  }, [nextUpload]);

  useEffect(() => {
    if (isOnline) store.dispatch(failedUploadsRetried());
  }, [isOnline, store]);
}
