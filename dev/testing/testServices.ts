import type { Services } from '../../src/services/context';
import type { Network } from '../../src/services/network';
import type { Credentials } from '../../src/services/tokenStore';
import { createFakeAudioPlayer } from '../services/audioPlayer';
import { createFakeBilling } from '../services/billing';
import { createFakeClipboard } from '../services/clipboard';
import { createFakeContacts } from '../services/contacts';
import { textDatePicker } from '../services/datePicker';
import { createFakeFileSharing } from '../services/fileSharing';
import { createFakeLocalNotifications } from '../services/localNotifications';
import { createMemoryStorage } from '../services/memoryStorage';
import { createFakePermissions } from '../services/permissions';
import { createFakePhotoCache } from '../services/photoCache';
import { createFakePhotoPicker } from '../services/photoPicker';
import { createFakePushService } from '../services/push';
import { createFakeShareSheet } from '../services/shareSheet';
import { createFakeSystemCallUi } from '../services/systemCallUi';
import { createMemoryTokenStore } from '../services/tokenStore';
import { createFakeUploadFiles } from '../services/uploadFiles';
import { createFakeSoftphone } from './fakeSoftphone';

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices(network: Network, credentials: Credentials | null) {
  const billing = createFakeBilling();
  return {
    audioPlayer: createFakeAudioPlayer(),
    clipboard: createFakeClipboard(),
    contacts: createFakeContacts(),
    createBilling: () => billing,
    datePicker: textDatePicker,
    fileSharing: createFakeFileSharing(),
    localNotifications: createFakeLocalNotifications(),
    network,
    permissions: createFakePermissions(),
    photoCache: createFakePhotoCache(),
    photoPicker: createFakePhotoPicker(),
    push: createFakePushService(),
    shareSheet: createFakeShareSheet(),
    softphone: createFakeSoftphone(),
    storage: createMemoryStorage(),
    systemCallUi: createFakeSystemCallUi(),
    tokenStore: createMemoryTokenStore(credentials),
    uploadFiles: createFakeUploadFiles(),
  } satisfies Services;
}
