import type { DeviceAdapters } from './device-adapters';
import { expoFileStorage } from './expo-file-storage';
import { nativeFileSharing } from './file-sharing';
import { createMmkvStorageProvider } from './mmkv-storage';
import { NativeDatePicker } from './native-date-picker';
import { compressPhoto } from './photo-compressor';

export function createNativeAdapters(): DeviceAdapters {
  return {
    compressPhoto,
    DatePicker: NativeDatePicker,
    fileSharing: nativeFileSharing,
    fileStorage: expoFileStorage,
    storageProvider: createMmkvStorageProvider(),
  };
}
