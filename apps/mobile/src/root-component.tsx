import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { type DeviceAdapters, DeviceAdaptersContext } from './device/device-adapters';
import { getDeviceSettings } from './device/device-settings';
import { SessionManagerContext } from './features/account/use-session';
import { createSessionManager } from './sync/session-manager';
import { PaletteContext } from './ui';

/** A separate component, because `ExpoRoot` remounts every screen whenever its parent renders again. */
function SystemPaletteProvider({ children }: { children: ReactNode }): ReactNode {
  return <PaletteContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</PaletteContext>;
}

/** Builds the app around the API address and the adapters that an entry point supplies. */
export function createRootComponent(apiUrl: string, adapters: DeviceAdapters): ComponentType {
  void preventAutoHideAsync();
  const { deleteCachedFiles, fileStorage, storageProvider } = adapters;
  const sessionManager = createSessionManager({
    apiUrl,
    deleteCachedFiles,
    fetch,
    fileStorage,
    generateId: randomUUID,
    getDeviceSettings,
    storageProvider,
  });
  const routes = require.context('./app');

  return function Root() {
    return (
      <DeviceAdaptersContext value={adapters}>
        <SessionManagerContext value={sessionManager}>
          <SystemPaletteProvider>
            <ExpoRoot context={routes} />
          </SystemPaletteProvider>
        </SessionManagerContext>
      </DeviceAdaptersContext>
    );
  };
}
