import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Badge } from './badge';
import type { Tone } from './theme';

/** Marks a feature that the free plan lacks. */
export function ProBadge({ tone }: { tone?: Tone }): ReactNode {
  return <Badge tone={tone} icon={Lock} label="Pro" />;
}
