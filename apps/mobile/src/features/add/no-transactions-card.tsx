import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { BarsIllustration, Button, Card, EmptyState, useSheet } from '../../ui';
import { AddSheet } from './add-sheet';

export function NoTransactionsCard(): ReactNode {
  const addSheet = useSheet();
  return (
    <Card>
      <EmptyState
        illustration={<BarsIllustration />}
        title="No transactions yet"
        message="Scan a receipt, say what you spent or type it in. Your month takes shape here."
        action={<Button icon={Plus} label="Add transaction" onPress={addSheet.openSheet} />}
      />
      <AddSheet {...addSheet.control} />
    </Card>
  );
}
