import type { Currency } from '@expense-tracker/domain';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Divider, EmptyState, IconTile, OptionRow, SearchField, Text, useColors } from '../../ui';
import { type CurrencyListOptions, listCurrencyOptions } from './currency-options';

export type CurrencyListProps = CurrencyListOptions & {
  selectedCode: string;
  onSelect: (code: string) => void;
  renderScrollComponent?: FlashListProps<Currency>['renderScrollComponent'];
};

function CodeTile({ code, isSelected }: { code: string; isSelected: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted }]}
    >
      <Text variant="caption" weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
        {code}
      </Text>
    </Column>
  );
}

function RowDivider(): ReactNode {
  return <Divider isInset />;
}

/** A search field above the currencies. It fills the height of its parent. */
export function CurrencyList({
  selectedCode,
  onSelect,
  renderScrollComponent,
  ...options
}: CurrencyListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <Column gap="gap" isFlexible>
      <SearchField label="Search currencies" value={searchText} onChangeText={setSearchText} />
      <Card style={styles.card}>
        <FlashList
          // A new search starts at the top.
          key={searchText}
          data={listCurrencyOptions(searchText, options)}
          keyExtractor={({ code }) => code}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          renderScrollComponent={renderScrollComponent}
          showsVerticalScrollIndicator={false}
          ItemSeparatorComponent={RowDivider}
          ListEmptyComponent={
            <Column style={styles.emptyState}>
              <EmptyState
                illustration={<IconTile icon={SearchX} size={56} />}
                title="No currency found"
                message="Try its name or its three-letter code."
              />
            </Column>
          }
          renderItem={({ item: { code, name, isWithdrawn } }) => (
            <OptionRow
              leading={<CodeTile code={code} isSelected={code === selectedCode} />}
              title={isWithdrawn ? `${name} (no longer in use)` : name}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          )}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  tile: { minWidth: 50, minHeight: 32, paddingHorizontal: 6, borderRadius: 10 },
  emptyState: { padding: 16 },
});
