import { useServices } from '../../services/context';
import { useSignOutCleanup } from '../../state/useSession';
import { useAppointmentNotifications } from '../appointments/useAppointmentNotifications';
import { usePhotoCacheCleanup } from '../photos/usePhotoCacheCleanup';

/** Holds the work that runs for as long as an account is signed in, whichever screen is open. */
export function SessionEffects() {
  const { fileSharing } = useServices();
  useSignOutCleanup(() => fileSharing.clear());
  usePhotoCacheCleanup();
  useAppointmentNotifications();
  return null;
}
