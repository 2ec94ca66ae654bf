import { hasProAccess } from '@expense-tracker/domain';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Badge, Chevron, IconTile, ListRow, RowGroup } from '../../ui';
import { usePlan } from '../account/use-account';

export function TaxReportLink(): ReactNode {
  const isLocked = !hasProAccess(usePlan());
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Landmark} />}
        title="Tax report"
        subtitle="Totals, tax and receipts"
        trailing={isLocked ? <Badge icon={Lock} label="Pro" /> : <Chevron />}
        onPress={() => router.navigate('/tax-report')}
      />
    </RowGroup>
  );
}
