import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenHeader, useAndroidBack, useFormatters } from '../../../ui';
import type { Selection } from './use-selection';

export function SelectionHeader({ selection: { transactions, endSelection } }: { selection: Selection }): ReactNode {
  const { formatNumber } = useFormatters();
  useAndroidBack({ isOpen: useIsFocused(), onClose: endSelection });
  return <ScreenHeader exit="close" title={`${formatNumber(transactions.length)} selected`} onExit={endSelection} />;
}
