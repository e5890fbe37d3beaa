import { createContext, use } from 'react';

import type { Api } from '../api/client';
import type { AudioPlayer } from './audioPlayer';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Contacts } from './contacts';
import type { DatePicker } from './datePicker';
import type { FileSharing } from './fileSharing';
import type { LocalNotifications } from './localNotifications';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { PhotoCache } from './photoCache';
import type { PhotoPicker } from './photoPicker';
import type { PushService } from './push';
import type { ShareSheet } from './shareSheet';
import type { Softphone } from './softphone';
import type { Storage } from './storage';
import type { SystemCallUi } from './systemCallUi';
import type { TokenStore } from './tokenStore';
import type { UploadFiles } from './uploadFiles';

/** Everything outside JavaScript that the app uses. The entry point supplies the implementations. */
export interface Services {
  audioPlayer: AudioPlayer;
  clipboard: Clipboard;
  contacts: Contacts;
  createBilling: (api: Api) => Billing;
  datePicker: DatePicker;
  fileSharing: FileSharing;
  localNotifications: LocalNotifications;
  network: Network;
  permissions: Permissions;
  photoCache: PhotoCache;
  photoPicker: PhotoPicker;
  push: PushService;
  shareSheet: ShareSheet;
  softphone: Softphone;
  storage: Storage;
  systemCallUi: SystemCallUi;
  tokenStore: TokenStore;
  uploadFiles: UploadFiles;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
