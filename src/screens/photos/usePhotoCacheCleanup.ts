import { useEffect } from 'react';

import { useServices } from '../../services/context';
import { useIsCacheLoaded, useRows } from '../../state/hooks';
import { useSignOutCleanup } from '../../state/useSession';
import { getNotePhotoPath } from '../notes/useNotePhotos';

/** Deletes the cached copy of a photo that was removed on any phone, and every copy on sign-out. */
export function usePhotoCacheCleanup(): void {
  const { photoCache } = useServices();
  const isCacheLoaded = useIsCacheLoaded();
  const requests = useRows('requests');
  const notes = useRows('notes');

  useSignOutCleanup(() => photoCache.prunePhotos([]));
  useEffect(() => {
    if (!isCacheLoaded) return;
    void photoCache.prunePhotos([
      ...requests.flatMap((request) => request.photoPaths),
      ...notes.flatMap((note) => note.photoIds.map((photoId) => getNotePhotoPath(note.id, photoId))),
    ]);
  }, [photoCache, requests, notes, isCacheLoaded]);
}
