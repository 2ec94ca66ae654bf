import type { ReactNode } from 'react';

import { ScreenHeader } from '../../ui';
import { useReviewRoute } from './review-route';

export function ReviewHeader({ action }: { action?: ReactNode }): ReactNode {
  const { remainingCount } = useReviewRoute();
  return <ScreenHeader title={remainingCount > 0 ? `Review · ${remainingCount} more` : 'Review'} action={action} />;
}
