import { registerRootComponent } from 'expo';

import { createRootComponent } from '../../src/root-component';
import { getDevApiUrl } from '../api-url';
import { addDevPrompt } from '../dev-prompt';
import { createFakeBilling } from '../fake-billing';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFileSharing } from './browser-file-sharing';
import { browserFileStorage } from './browser-file-storage';
import { browserPasskeyAuthenticator } from './browser-passkey-authenticator';
import { browserStorageProvider } from './browser-storage';
import { fakeDeviceSecurity } from './fake-device-security';

// The dev entry for the browser preview. End-to-end tests store the address of their own API under this key.
const apiUrl = localStorage.getItem('preview-api-url') ?? getDevApiUrl(location.hostname);

const Root = createRootComponent(apiUrl, {
  billing: createFakeBilling(),
  compressAudio: (uri) => Promise.resolve(uri),
  compressPhoto: ({ uri }) => Promise.resolve(uri),
  DatePicker: BrowserDatePicker,
  deleteCachedFiles: () => Promise.resolve(),
  deviceSecurity: fakeDeviceSecurity,
  fileSharing: browserFileSharing,
  fileStorage: browserFileStorage,
  openPdf: (uri) => browserFileSharing.shareFile('document.pdf', uri),
  passkeyAuthenticator: browserPasskeyAuthenticator,
  storageProvider: browserStorageProvider,
});

registerRootComponent(addDevPrompt(Root));
