import { registerRootComponent } from 'expo';

import { parseReleaseApiUrl } from './src/api/release-api-url';
import { createNativeAdapters } from './src/device/native-adapters';
import { createRootComponent } from './src/root-component';

// The production entry. Expo inlines the variable when it builds the bundle.
const apiUrl = parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createRootComponent(apiUrl, createNativeAdapters()));
