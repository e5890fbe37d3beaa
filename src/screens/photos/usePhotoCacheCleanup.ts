import { useEffect } from 'react';

import { useServices } from '../../services/context';
import { useIsCacheLoaded, useRows } from '../../state/hooks';
import { useSignOutCleanup } from '../../state/useSession';

/** Deletes cached photos on sign-out, and those of a client that was deleted on any phone. */
export function usePhotoCacheCleanup(): void {
  const { photoCache } = useServices();
  const isCacheLoaded = useIsCacheLoaded();
  const clients = useRows('clients');

  useSignOutCleanup(() => photoCache.prunePhotos(new Set()));
  useEffect(() => {
    if (isCacheLoaded) void photoCache.prunePhotos(new Set(clients.map((client) => client.id)));
  }, [photoCache, clients, isCacheLoaded]);
}
