import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { Permissions } from './permissions';

const NATIVE_FUNCTIONS_BY_NAME = {
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

export const devicePermissions: Permissions = {
  async getStatus(name) {
    const { granted, canAskAgain } = await NATIVE_FUNCTIONS_BY_NAME[name].get();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async request(name) {
    const { granted } = await NATIVE_FUNCTIONS_BY_NAME[name].request();
    return granted ? 'granted' : 'denied';
  },
  openSettings,
};
