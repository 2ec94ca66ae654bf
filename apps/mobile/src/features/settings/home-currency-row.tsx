import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useState } from 'react';

import { SettingsRow, useSheet } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { CurrencySheet } from '../currencies/currency-sheet';
import { CurrencyChangeSheet } from './currency-change-sheet';

export function HomeCurrencyRow(): ReactNode {
  const { homeCurrency } = useReplicaView().profile;
  const [newCurrency, setNewCurrency] = useState(homeCurrency);
  const picker = useSheet();
  const confirmation = useSheet();

  function selectCurrency(code: string): void {
    if (code !== homeCurrency) {
      setNewCurrency(code);
      confirmation.openSheet();
    }
  }

  return (
    <>
      <SettingsRow icon={Globe} title="Home currency" value={homeCurrency} onPress={picker.openSheet} />
      <CurrencySheet isHomeCurrency selectedCode={homeCurrency} onSelect={selectCurrency} {...picker.control} />
      <CurrencyChangeSheet currency={newCurrency} {...confirmation.control} />
    </>
  );
}
