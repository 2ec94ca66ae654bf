import { type MerchantTrend, normalizeText } from '@expense-tracker/domain';
import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Checkbox, ListRow, ListSheet, SearchField, type SheetControl } from '../../ui';
import { ChartNote } from '../charts/chart-card';
import { usePointFormatters } from './use-point-formatters';

type MerchantListProps = {
  merchants: readonly MerchantTrend[];
  selectedKeys: readonly string[];
  maxSelectedCount: number;
  onToggle: (key: string) => void;
};

function MerchantList({ merchants, selectedKeys, maxSelectedCount, onToggle }: MerchantListProps): ReactNode {
  const { formatAmount } = usePointFormatters();
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeText(searchText).trim();
  const matches =
    searchKey === '' ? merchants : merchants.filter(({ name }) => normalizeText(name).includes(searchKey));
  return (
    <>
      <SearchField label="Search merchants" value={searchText} onChangeText={setSearchText} />
      <ChartNote>{`${selectedKeys.length} of ${maxSelectedCount} chosen`}</ChartNote>
      <Card style={styles.list}>
        <FlashList
          data={matches}
          extraData={selectedKeys}
          keyExtractor={({ key }) => key}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderScrollComponent={renderScrollComponent}
          ListEmptyComponent={<ListRow title="No merchant matches your search." titleColor="textSecondary" />}
          renderItem={({ item: { key, name, amount } }) => (
            <ListRow
              role="checkbox"
              title={name}
              subtitle={formatAmount(amount)}
              aria-checked={selectedKeys.includes(key)}
              trailing={<Checkbox isChecked={selectedKeys.includes(key)} />}
              onPress={() => onToggle(key)}
            />
          )}
        />
      </Card>
    </>
  );
}

export function MerchantSheet({ isOpen, onClose, ...listProps }: SheetControl & MerchantListProps): ReactNode {
  return (
    <ListSheet
      title="Merchants"
      isOpen={isOpen}
      onClose={onClose}
      action={<Button isCompact variant="tonal" label="Done" onPress={onClose} />}
    >
      <MerchantList {...listProps} />
    </ListSheet>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, padding: 0, overflow: 'hidden' } });
