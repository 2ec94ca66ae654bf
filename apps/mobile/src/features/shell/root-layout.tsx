import { getCalendarDate } from '@expense-tracker/domain';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { subscribeToClock } from '../../device/clock';
import { createFormatters, FONT_FILES, type Formatters, FormattersContext, ToastHost, useColors } from '../../ui';
import { useSessionManager } from '../account/use-session';
import { useStackOptions } from './use-stack-options';

function useDeviceFormatters(): Formatters {
  const [{ languageTag }] = useLocales();
  const today = useSyncExternalStore(subscribeToClock, () => getCalendarDate(new Date()));
  return useMemo(() => createFormatters(languageTag, today), [languageTag, today]);
}

export function RootLayout(): ReactNode {
  const colors = useColors();
  const formatters = useDeviceFormatters();
  const stackOptions = useStackOptions();
  const isSignedIn = useStore(useSessionManager().state, ({ account }) => account !== null);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <FormattersContext value={formatters}>
          <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(signed-out)" />
            </Stack.Protected>
          </Stack>
          <ToastHost />
        </FormattersContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
