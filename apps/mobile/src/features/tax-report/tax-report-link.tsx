import { hasProAccess } from '@expense-tracker/domain';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';

import { Chevron, IconTile, ListRow, ProBadge, RowGroup } from '../../ui';
import { usePlan } from '../account/use-account';

export function TaxReportLink(): ReactNode {
  const isLocked = !hasProAccess(usePlan());
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Landmark} />}
        title="Tax report"
        subtitle="Totals, tax and receipts"
        trailing={isLocked ? <ProBadge /> : <Chevron />}
        onPress={() => router.navigate('/tax-report')}
      />
    </RowGroup>
  );
}
