import './src/i18n/polyfills';

import { registerApp } from './src/registerApp';
import { deviceAudioPlayer } from './src/services/audioPlayer';
import { createServerBilling } from './src/services/billing';
import { registerCallEndTask } from './src/services/callEndTask';
import { deviceClipboard } from './src/services/clipboard';
import { deviceDatePicker } from './src/services/datePicker';
import { deviceContacts } from './src/services/deviceContacts';
import { createDeviceLocalNotifications } from './src/services/deviceLocalNotifications';
import { devicePermissions } from './src/services/devicePermissions';
import { devicePhotoPicker } from './src/services/devicePhotoPicker';
import { createDevicePushService } from './src/services/devicePush';
import { createDeviceSoftphone } from './src/services/deviceSoftphone';
import { createDeviceSystemCallUi } from './src/services/deviceSystemCallUi';
import { deviceUploadFiles } from './src/services/deviceUploadFiles';
import { deviceFileSharing } from './src/services/fileSharing';
import { createDeviceNetwork } from './src/services/network';
import { createDevicePhotoCache } from './src/services/photoCache';
import { deviceShareSheet } from './src/services/shareSheet';
import { deviceStorage } from './src/services/storage';
import { deviceTokenStore } from './src/services/tokenStore';

registerCallEndTask();

registerApp({
  audioPlayer: deviceAudioPlayer,
  clipboard: deviceClipboard,
  contacts: deviceContacts,
  createBilling: createServerBilling,
  datePicker: deviceDatePicker,
  fileSharing: deviceFileSharing,
  localNotifications: createDeviceLocalNotifications(),
  network: createDeviceNetwork(process.env.EXPO_PUBLIC_API_URL),
  permissions: devicePermissions,
  photoCache: createDevicePhotoCache(),
  photoPicker: devicePhotoPicker,
  push: createDevicePushService(),
  shareSheet: deviceShareSheet,
  softphone: createDeviceSoftphone(),
  storage: deviceStorage,
  systemCallUi: createDeviceSystemCallUi(),
  tokenStore: deviceTokenStore,
  uploadFiles: deviceUploadFiles,
});
