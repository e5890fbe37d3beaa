import { shallowEqual } from 'react-redux';

import type { Row } from '../../api/types';
import { useServices } from '../../services/context';
import { useAppDispatch, useAppSelector, useAppStore } from '../../state/hooks';
import { selectPhotoUploads, uploadRemoved, type PhotoUpload } from '../../state/photoUploadsSlice';
import { selectClientRows } from '../../state/selectors';
import type { PhotoSource } from '../photos/PhotoGrid';

export type Note = Row<'notes'>;
type NotePhoto = { id: string; source: PhotoSource };

export function getNotePhotoPath(noteId: string, photoId: string): string {
  return `/notes/${noteId}/photos/${photoId}`;
}

export function useNoteUploads(noteId: string | undefined): PhotoUpload[] {
  return useAppSelector(
    (state) => selectPhotoUploads(state).filter((upload) => upload.noteId === noteId),
    shallowEqual,
  );
}

/** Returns the note's photos on the server followed by those that wait in `uploads`. */
export function useNotePhotos(note: Note | undefined): { photos: NotePhoto[]; uploads: PhotoUpload[] } {
  const { uploadFiles } = useServices();
  const uploads = useNoteUploads(note?.id);
  if (!note) return { photos: [], uploads };

  const photos = [
    ...note.photoIds.map((id) => ({ id, source: { path: getNotePhotoPath(note.id, id) } })),
    ...uploads
      .filter(({ id }) => !note.photoIds.includes(id))
      .map(({ id, fileKey }) => ({ id, source: { uri: uploadFiles.getFileUri(fileKey) } })),
  ];
  return { photos: photos.filter(({ id }) => !note.removedPhotoIds.includes(id)), uploads };
}

/** Returns the function that removes an upload from the queue and deletes its file. */
export function useRemoveUpload(): (upload: PhotoUpload) => void {
  const { uploadFiles } = useServices();
  const dispatch = useAppDispatch();
  return (upload) => {
    dispatch(uploadRemoved(upload.id));
    uploadFiles.deleteFile(upload.fileKey);
  };
}

/** Returns the function that removes the uploads of a client's notes. The client must still be in the store. */
export function useRemoveClientUploads(): (clientId: string) => void {
  const store = useAppStore();
  const removeUpload = useRemoveUpload();
  return (clientId) => {
    const state = store.getState();
    const noteIds = selectClientRows(state, 'notes', clientId).map((note) => note.id);
    selectPhotoUploads(state)
      .filter((upload) => noteIds.includes(upload.noteId))
      .forEach(removeUpload);
  };
}
