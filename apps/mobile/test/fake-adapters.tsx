import { TextInput } from 'react-native';

import { createFakeFileStorage, createFakeStorageProvider } from './fake-storage';

function FakeDatePicker({ isOpen, onSelect, onClose }) {
  function selectDate(date) {
    onClose();
    onSelect(date);
  }
  return isOpen && <TextInput aria-label="Selected date" onChangeText={selectDate} />;
}

export function createFakeAdapters(fetch) {
  return {
    compressPhoto: async ({ uri }) => uri,
    DatePicker: FakeDatePicker,
    fileSharing: { shareText: jest.fn(), shareFile: jest.fn() },
    fileStorage: createFakeFileStorage(fetch),
    storageProvider: createFakeStorageProvider(),
  };
}
