import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Chip, ListRow, RowGroup, Sheet, useSheet } from '../../../ui';
import { isSuggested, type ReviewRow } from './review-row';
import type { RowActions } from './use-review-rows';

const SELECTION_OPTIONS = [
  { title: 'Select suggested', subtitle: 'Leaves out duplicates and transfers', shouldSelect: isSuggested },
  { title: 'Select all', subtitle: 'Every row that can be saved', shouldSelect: () => true },
  { title: 'Select none', subtitle: 'Then pick the rows you want', shouldSelect: () => false },
];

export function SelectionChip({ actions }: { actions: RowActions }): ReactNode {
  const { openSheet, control } = useSheet();

  function selectRows(shouldSelect: (row: ReviewRow) => boolean): void {
    control.onClose();
    actions.selectRows(shouldSelect);
  }

  return (
    <>
      <Chip label="Select" trailingIcon={ChevronDown} onPress={openSheet} />
      <Sheet title="Select rows" {...control}>
        <RowGroup>
          {SELECTION_OPTIONS.map(({ shouldSelect, ...texts }) => (
            <ListRow key={texts.title} onPress={() => selectRows(shouldSelect)} {...texts} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
