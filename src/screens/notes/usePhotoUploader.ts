import { createSelector } from '@reduxjs/toolkit';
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

/** The upload to send now. It waits for every write of its note, because the server may not have the note yet. */
const selectNextUpload = createSelector(
  [selectPhotoUploads, selectIsOnline, (state: RootState) => state.outbox.entries],
  (uploads, isOnline, entries) =>
    isOnline
      ? uploads.find((upload) => !upload.hasFailed && !entries.some((entry) => entry.rowId === upload.noteId))
      : undefined,
);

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
    const isNoteDeleted = status === 404 && !selectRow(store.getState(), 'notes', upload.noteId);
    if (status !== 204 && !isNoteDeleted) {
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
