import type { Transaction } from '@expense-tracker/domain';
import { type ReactNode, useState } from 'react';

import { useReplicaView } from '../../account/use-account';
import { TagPicker } from '../../categories/tag-picker';

type BulkTagPickerProps = {
  transactions: Transaction[];
  onApply: (tagNames: string[], sharedTagIds: string[]) => void;
};

/** Starts with the tags that all `transactions` share. */
export function BulkTagPicker({ transactions, onApply }: BulkTagPickerProps): ReactNode {
  const { tags } = useReplicaView();
  const [sharedTags] = useState(() => tags.filter(({ id }) => transactions.every(({ tagIds }) => tagIds.includes(id))));
  const [selectedNames, setSelectedNames] = useState(sharedTags.map(({ name }) => name));
  const sharedTagIds = sharedTags.map(({ id }) => id);
  return (
    <TagPicker
      selectedNames={selectedNames}
      doneLabel="Apply tags"
      onChange={setSelectedNames}
      onDone={(names) => onApply(names, sharedTagIds)}
    />
  );
}
