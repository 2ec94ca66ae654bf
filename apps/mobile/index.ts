import { registerRootComponent } from 'expo';

import { createNativeAdapters } from './src/device/native-adapters';
import { createRootComponent } from './src/root-component';

// The production entry. Expo inlines the variable when it builds the bundle.
const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);
if (!apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, received "${apiUrl}"`);
}

registerRootComponent(createRootComponent(apiUrl, createNativeAdapters()));
