import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ListSheet, type SheetControl } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { CurrencyList, type CurrencyListProps } from './currency-list';
import { listRecentCurrencies } from './recent-currencies';

type SelectionProps = Pick<CurrencyListProps, 'selectedCode' | 'onSelect' | 'isHomeCurrency'>;

function SheetCurrencyList(props: SelectionProps): ReactNode {
  const view = useReplicaView();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const preferredCodes = uniq([props.selectedCode, view.profile.homeCurrency, ...listRecentCurrencies(view)]);
  return <CurrencyList preferredCodes={preferredCodes} renderScrollComponent={renderScrollComponent} {...props} />;
}

export function CurrencySheet({ isOpen, onClose, onSelect, ...props }: SheetControl & SelectionProps): ReactNode {
  function selectCurrency(code: string): void {
    onClose();
    onSelect(code);
  }

  return (
    <ListSheet title={props.isHomeCurrency ? 'Home currency' : 'Currency'} isOpen={isOpen} onClose={onClose}>
      <SheetCurrencyList onSelect={selectCurrency} {...props} />
    </ListSheet>
  );
}
