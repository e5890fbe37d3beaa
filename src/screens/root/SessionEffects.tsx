import { useServices } from '../../services/context';
import { useSignOutCleanup } from '../../state/useSession';

/** Holds the work that runs for as long as an account is signed in, whichever screen is open. */
export function SessionEffects() {
  const { fileSharing, photoCache } = useServices();
  useSignOutCleanup(() => fileSharing.clear());
  useSignOutCleanup(() => photoCache.prunePhotos(new Set()));
  return null;
}
