import type { ErrorBoundaryProps } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button, Column, EmptyState, IconTile, SPACING, useColors } from '../../ui';

/** Replaces the root layout, so it can use none of that layout's providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const colors = useColors();
  return (
    <Column isFlexible style={{ padding: SPACING.margin, backgroundColor: colors.background }}>
      <EmptyState
        illustration={<IconTile icon={TriangleAlert} color={colors.warningFill} size={72} />}
        title="Something went wrong"
        message="What you've saved is safe."
        action={<Button icon={RefreshCw} label="Retry" onPress={() => void retry()} />}
      />
    </Column>
  );
}
