import { useServices } from '../../services/context';
import { useSelectorWarmup } from '../../state/useSelectorWarmup';
import { useSignOutCleanup } from '../../state/useSession';
import { useAppointmentNotifications } from '../appointments/useAppointmentNotifications';
import { usePhotoUploader } from '../notes/usePhotoUploader';
import { usePhotoCacheCleanup } from '../photos/usePhotoCacheCleanup';
import { usePushes } from '../push/usePushes';

/** Holds the work that runs for as long as an account is signed in, whichever screen is open. */
export function SessionEffects() {
  const { fileSharing } = useServices();
  useSignOutCleanup(() => fileSharing.clear());
  usePhotoCacheCleanup();
  useAppointmentNotifications();
  usePhotoUploader();
  usePushes();
  useSelectorWarmup();
  return null;
}
