import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/context';
import { useAppDispatch } from '../../state/hooks';
import { uploadsAdded } from '../../state/photoUploadsSlice';
import { useOutbox } from '../../state/useOutbox';
import { useNotePhotos, useRemoveUpload, type Note } from './useNotePhotos';

/** The unsaved text and photos of `note`, or of a new note for `clientId`. */
export function useNoteDraft(clientId: string, note: Note | undefined) {
  const { uploadFiles } = useServices();
  const dispatch = useAppDispatch();
  const outbox = useOutbox();
  const removeUpload = useRemoveUpload();
  const { photos: savedPhotos, uploads } = useNotePhotos(note);
  const [initialText] = useState(note?.text ?? '');
  const [text, setText] = useState(initialText);
  const [pickedPhotos, setPickedPhotos] = useState<{ id: string; source: { uri: string } }[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const retainedPhotos = savedPhotos.filter(({ id }) => !removedIds.includes(id));

  useEffect(() => () => uploadFiles.deleteTemporaryFiles(), [uploadFiles]);

  function addPhotos(uris: string[]): void {
    const newPhotos = uris.map((uri) => ({ id: randomUUID(), source: { uri } }));
    setPickedPhotos((photos) => [...photos, ...newPhotos]);
  }

  function removePhoto(index: number): void {
    const savedPhoto = retainedPhotos[index];
    if (savedPhoto) setRemovedIds([...removedIds, savedPhoto.id]);
    else setPickedPhotos(pickedPhotos.filter((_, pickedIndex) => pickedIndex !== index - retainedPhotos.length));
  }

  /** Rejects, with nothing saved, if a photo cannot be stored on the phone. */
  async function saveNote(): Promise<void> {
    const noteId = note?.id ?? randomUUID();
    const newUploads = await Promise.all(
      pickedPhotos.map(async ({ id, source }) => {
        return { id, noteId, clientId, fileKey: await uploadFiles.storeFile(source.uri), hasFailed: false };
      }),
    );
    if (note) {
      outbox.update('notes', noteId, {
        ...(text !== initialText && { text: text.trim() }),
        removedPhotoIds: [...note.removedPhotoIds, ...removedIds],
      });
    } else {
      outbox.create('notes', { id: noteId, clientId, text: text.trim(), photoIds: [], removedPhotoIds: [] });
    }
    uploads.filter(({ id }) => removedIds.includes(id)).forEach(removeUpload);
    dispatch(uploadsAdded(newUploads));
    setPickedPhotos([]);
  }

  function deleteNote(noteId: string): void {
    outbox.remove('notes', noteId);
    uploads.forEach(removeUpload);
  }

  return {
    text,
    setText,
    photos: [...retainedPhotos, ...pickedPhotos],
    isDirty: text !== initialText || pickedPhotos.length > 0 || removedIds.length > 0,
    addPhotos,
    removePhoto,
    saveNote,
    deleteNote,
  };
}
