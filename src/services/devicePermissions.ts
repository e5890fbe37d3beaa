import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { Permissions } from './permissions';

const nativeFunctionsByName = {
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

export const devicePermissions: Permissions = {
  async getStatus(name) {
    const { granted, canAskAgain } = await nativeFunctionsByName[name].get();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async request(name) {
    const { granted } = await nativeFunctionsByName[name].request();
    return granted ? 'granted' : 'denied';
  },
  openSettings,
};
