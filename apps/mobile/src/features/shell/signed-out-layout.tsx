import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryProvider } from './query-provider';
import { useStackOptions } from './use-stack-options';

export function SignedOutLayout(): ReactNode {
  const stackOptions = useStackOptions();
  return (
    <QueryProvider>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="welcome" />
      </Stack>
    </QueryProvider>
  );
}
