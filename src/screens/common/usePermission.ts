import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/context';
import type { PermissionName, PermissionStatus } from '../../services/permissions';

interface PermissionControls {
  /** Undefined until the system has replied. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** Reads the status again on each return to the foreground, since the user may have changed it in Settings. */
export function usePermission(name: PermissionName): PermissionControls {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const readStatus = () => void permissions.getStatus(name).then(setStatus);
    readStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readStatus();
    });
    return () => subscription.remove();
  }, [permissions, name]);

  async function request(): Promise<PermissionStatus> {
    const result = await permissions.request(name);
    setStatus(result);
    return result;
  }

  return { status, request, openSettings: permissions.openSettings };
}
