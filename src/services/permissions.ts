export type PermissionName = 'microphone' | 'notifications';

/** `undetermined` means that the system can still show its prompt; `denied` that only Settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Returns whether the permission is granted, after showing the system prompt if it is still undetermined. */
export async function ensurePermission(permissions: Permissions, name: PermissionName): Promise<boolean> {
  const status = await permissions.getStatus(name);
  return (status === 'undetermined' ? await permissions.request(name) : status) === 'granted';
}
