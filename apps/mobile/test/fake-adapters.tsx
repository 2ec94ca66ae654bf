import { TextInput } from 'react-native';

import { createFakeBilling } from '../dev/fake-billing';
import { createFakeFileStorage, createFakeStorageProvider } from './fake-storage';

function FakeDatePicker({ isOpen, onSelect, onClose }) {
  function selectDate(date) {
    onClose();
    onSelect(date);
  }
  return isOpen && <TextInput aria-label="Selected date" onChangeText={selectDate} />;
}

export function createMockBilling(overrides = {}) {
  return { ...createFakeBilling(), charge: jest.fn(), openSubscriptionSettings: jest.fn(), ...overrides };
}

export function createFakeAdapters(fetch) {
  return {
    billing: createMockBilling(),
    compressAudio: async (uri) => uri,
    compressPhoto: async ({ uri }) => uri,
    DatePicker: FakeDatePicker,
    deleteCachedFiles: jest.fn(),
    deviceSecurity: { verifyUser: jest.fn().mockResolvedValue('verified'), setPreviewHidden: jest.fn() },
    fileSharing: { shareText: jest.fn(), shareFile: jest.fn() },
    fileStorage: createFakeFileStorage(fetch),
    openPdf: jest.fn(),
    passkeyAuthenticator: { isSupported: () => true, createCredential: jest.fn(), getCredential: jest.fn() },
    storageProvider: createFakeStorageProvider(),
  };
}
