import { registerRootComponent } from 'expo';

import { createRootComponent } from '../../src/root-component';
import { getDevApiUrl } from '../api-url';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFileSharing } from './browser-file-sharing';
import { browserFileStorage } from './browser-file-storage';
import { browserStorageProvider } from './browser-storage';

// The dev entry for the browser preview. End-to-end tests store the address of their own API under this key.
const apiUrl = localStorage.getItem('preview-api-url') ?? getDevApiUrl(location.hostname);

registerRootComponent(
  createRootComponent(apiUrl, {
    compressPhoto: ({ uri }) => Promise.resolve(uri),
    DatePicker: BrowserDatePicker,
    fileSharing: browserFileSharing,
    fileStorage: browserFileStorage,
    storageProvider: browserStorageProvider,
  }),
);
