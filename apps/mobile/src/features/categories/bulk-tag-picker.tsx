import { type ReactNode, useState } from 'react';

import { TagPicker } from './tag-picker';

type BulkTagPickerProps = {
  /** Returns the tags that all selected rows have. It is called once, when the picker opens. */
  listSharedNames: () => string[];
  onApply: (names: string[], sharedNames: string[]) => void;
};

export function BulkTagPicker({ listSharedNames, onApply }: BulkTagPickerProps): ReactNode {
  const [sharedNames] = useState(listSharedNames);
  const [selectedNames, setSelectedNames] = useState(sharedNames);
  return (
    <TagPicker
      selectedNames={selectedNames}
      doneLabel="Apply tags"
      onChange={setSelectedNames}
      onDone={(names) => onApply(names, sharedNames)}
    />
  );
}
