import type { DeviceAdapters } from './device-adapters';
import { expoFileStorage } from './expo-file-storage';
import { createMmkvStorageProvider } from './mmkv-storage';
import { NativeDatePicker } from './native-date-picker';
import { compressPhoto } from './photo-compressor';

export function createNativeAdapters(): DeviceAdapters {
  return {
    compressPhoto,
    DatePicker: NativeDatePicker,
    fileStorage: expoFileStorage,
    storageProvider: createMmkvStorageProvider(),
  };
}
