import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createNativeAdapters } from '../../src/device/native-adapters';
import { createRootComponent } from '../../src/root-component';
import { getDevApiUrl } from '../api-url';
import { addDevPrompt } from '../dev-prompt';
import { createFakeBilling } from '../fake-billing';

// The dev entry for a phone. The dev API runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

const adapters = { ...createNativeAdapters(), billing: createFakeBilling() };

registerRootComponent(addDevPrompt(createRootComponent(getDevApiUrl(hostname), adapters)));
