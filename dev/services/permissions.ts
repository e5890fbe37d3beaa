import type { PermissionName, Permissions, PermissionStatus } from '../../src/services/permissions';

interface FakePermissions extends Permissions {
  statuses: Record<PermissionName, PermissionStatus>;
  /** What the user answers to the system prompt of an undetermined permission. */
  promptResult: 'granted' | 'denied';
  openSettingsCount: number;
}

export function createFakePermissions(initialStatus: PermissionStatus = 'granted'): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { microphone: initialStatus, notifications: initialStatus },
    promptResult: 'granted',
    openSettingsCount: 0,
    getStatus: async (name) => permissions.statuses[name],
    async request(name) {
      if (permissions.statuses[name] === 'undetermined') permissions.statuses[name] = permissions.promptResult;
      return permissions.statuses[name];
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
