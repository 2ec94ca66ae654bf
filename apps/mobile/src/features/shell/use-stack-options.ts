import type { NativeStackNavigationOptions } from 'expo-router';

import { useColors } from '../../ui';

/** Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
