import { useEffect, useState } from 'react';

import { useServices } from '../../services/context';
import { useIsOnline, useMediaSource } from '../../state/hooks';

/** `path` is an API path that serves a JPEG, and its thumbnail at `<path>/thumbnail`. `uri` is a local file. */
export type PhotoSource = { path: string } | { uri: string };

export function getPhotoKey(photo: PhotoSource): string {
  return 'uri' in photo ? photo.uri : photo.path;
}

interface PhotoState {
  uri?: string;
  hasFailed: boolean;
}

/** Resolves `photo` to a local URI. A failed download is repeated when the connection returns. */
export function usePhotoUri(photo: PhotoSource, size: 'thumbnail' | 'full'): PhotoState {
  const { photoCache } = useServices();
  const isOnline = useIsOnline();
  const isLocal = 'uri' in photo;
  const path = getPhotoKey(photo);
  const source = useMediaSource(path + (size === 'thumbnail' ? '/thumbnail' : ''));
  const [outcome, setOutcome] = useState<{ remoteUri: string; localUri?: string }>();

  useEffect(() => {
    if (isLocal) return;
    let isCurrent = true;
    const saveOutcome = (localUri?: string) => isCurrent && setOutcome({ remoteUri: source.uri, localUri });
    photoCache.loadPhoto({ path, ...source }).then(saveOutcome, () => saveOutcome());
    return () => {
      isCurrent = false;
    };
  }, [photoCache, path, source, isLocal, isOnline]);

  if (isLocal) return { uri: photo.uri, hasFailed: false };
  if (outcome?.remoteUri !== source.uri) return { hasFailed: false };
  return { uri: outcome.localUri, hasFailed: !outcome.localUri };
}
