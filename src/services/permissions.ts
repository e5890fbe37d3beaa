export type PermissionName = 'microphone' | 'notifications';

/** `undetermined` means that the system can still show its prompt; `denied` that only Settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
