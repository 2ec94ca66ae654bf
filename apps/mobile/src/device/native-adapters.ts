import { compressAudio } from './audio-compressor';
import { deleteCachedFiles } from './cached-files';
import type { DeviceAdapters } from './device-adapters';
import { nativeDeviceSecurity } from './device-security';
import { expoFileStorage } from './expo-file-storage';
import { nativeFileSharing } from './file-sharing';
import { createIapBilling } from './iap-billing';
import { createMmkvStorageProvider } from './mmkv-storage';
import { NativeDatePicker } from './native-date-picker';
import { nativePasskeyAuthenticator } from './passkey-authenticator';
import { openPdf } from './pdf-viewer';
import { compressPhoto } from './photo-compressor';

export function createNativeAdapters(): DeviceAdapters {
  return {
    billing: createIapBilling(),
    compressAudio,
    compressPhoto,
    DatePicker: NativeDatePicker,
    deleteCachedFiles,
    deviceSecurity: nativeDeviceSecurity,
    fileSharing: nativeFileSharing,
    fileStorage: expoFileStorage,
    openPdf,
    passkeyAuthenticator: nativePasskeyAuthenticator,
    storageProvider: createMmkvStorageProvider(),
  };
}
