import '@expo/metro-runtime';
import '../src/i18n/polyfills';
import './browser.css';

import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { deviceAudioPlayer } from '../src/services/audioPlayer';
import { deviceClipboard } from '../src/services/clipboard';
import { deviceDatePicker } from '../src/services/datePicker';
import { devicePhotoPicker } from '../src/services/devicePhotoPicker';
import { deviceUploadFiles } from '../src/services/deviceUploadFiles';
import { deviceFileSharing } from '../src/services/fileSharing';
import { createDeviceNetwork } from '../src/services/network';
import { createDevicePhotoCache } from '../src/services/photoCache';
import { deviceShareSheet } from '../src/services/shareSheet';
import { deviceStorage } from '../src/services/storage';
import { deviceTokenStore } from '../src/services/tokenStore';
import { createDevBilling } from './services/billing';
import { browserAudioPlayer } from './services/browserAudioPlayer';
import { createBrowserNetwork } from './services/browserNetwork';
import { createBrowserPushService } from './services/browserPush';
import { createBrowserStorage } from './services/browserStorage';
import { createFakeContacts } from './services/contacts';
import { browserDatePicker } from './services/datePicker';
import { browserFileSharing } from './services/fileSharing';
import { createFakeLocalNotifications } from './services/localNotifications';
import { createFakePermissions } from './services/permissions';
import { createBrowserPhotoCache } from './services/photoCache';
import { createFakePushService } from './services/push';
import { browserShareSheet } from './services/shareSheet';
import { createDevSoftphone } from './services/softphone';
import { createFakeSystemCallUi } from './services/systemCallUi';
import { browserTokenStore } from './services/tokenStore';
import { browserUploadFiles } from './services/uploadFiles';

const isBrowser = Platform.OS === 'web';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const network = isBrowser ? createBrowserNetwork(apiUrl) : createDeviceNetwork(apiUrl);
const billing = createDevBilling(network.apiUrl);
const contacts = createFakeContacts();
const permissions = createFakePermissions();
// The browser console and the end-to-end tests choose the outcome of a prompt through these globals.
Object.assign(globalThis, { contacts, permissions });

registerApp({
  audioPlayer: isBrowser ? browserAudioPlayer : deviceAudioPlayer,
  clipboard: deviceClipboard,
  contacts,
  createBilling: () => billing,
  datePicker: isBrowser ? browserDatePicker : deviceDatePicker,
  fileSharing: isBrowser ? browserFileSharing : deviceFileSharing,
  localNotifications: createFakeLocalNotifications(),
  network,
  permissions,
  photoCache: isBrowser ? createBrowserPhotoCache() : createDevicePhotoCache(),
  photoPicker: devicePhotoPicker,
  push: isBrowser ? createBrowserPushService(network.apiUrl) : createFakePushService(),
  shareSheet: isBrowser ? browserShareSheet : deviceShareSheet,
  softphone: createDevSoftphone(network.apiUrl),
  storage: isBrowser ? createBrowserStorage() : deviceStorage,
  systemCallUi: createFakeSystemCallUi(),
  tokenStore: isBrowser ? browserTokenStore : deviceTokenStore,
  uploadFiles: isBrowser ? browserUploadFiles : deviceUploadFiles,
});
