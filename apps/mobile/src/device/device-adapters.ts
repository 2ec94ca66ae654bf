import { invariant } from 'es-toolkit';
import { type ComponentType, createContext, use } from 'react';

import type { AudioCompressor } from './audio-compressor';
import type { Billing } from './billing';
import type { DeviceSecurity } from './device-security';
import type { FileSharing } from './file-sharing';
import type { FileStorage } from './file-storage';
import type { StorageProvider } from './key-value-storage';
import type { DatePickerProps } from './native-date-picker';
import type { PasskeyAuthenticator } from './passkey-authenticator';
import type { PdfViewer } from './pdf-viewer';
import type { PhotoCompressor } from './photo-compressor';

/** The native capabilities that an entry point passes in. Every other Expo module is used directly. */
export type DeviceAdapters = {
  billing: Billing;
  compressAudio: AudioCompressor;
  compressPhoto: PhotoCompressor;
  DatePicker: ComponentType<DatePickerProps>;
  deleteCachedFiles: () => Promise<void>;
  deviceSecurity: DeviceSecurity;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  openPdf: PdfViewer;
  passkeyAuthenticator: PasskeyAuthenticator;
  storageProvider: StorageProvider;
};

export const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function useDeviceAdapters(): DeviceAdapters {
  const adapters = use(DeviceAdaptersContext);
  invariant(adapters, 'useDeviceAdapters must be called inside DeviceAdaptersContext');
  return adapters;
}
