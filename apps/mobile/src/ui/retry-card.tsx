import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Banner } from './banner';
import { Button } from './button';
import { Card } from './card';

type RetryCardProps = { message: string; isDisabled?: boolean; isRetrying?: boolean; onRetry: () => void };

/** Takes the position of a reply that failed in a thread. */
export function RetryCard({ message, isDisabled, isRetrying, onRetry }: RetryCardProps): ReactNode {
  return (
    <Card>
      <Banner icon={CircleAlert} tone="danger" message={message} />
      <Button
        isCompact
        variant="secondary"
        icon={RefreshCw}
        label="Retry"
        isDisabled={isDisabled}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </Card>
  );
}
