import { type PeriodSelection, type ReportScope, selectPeriod, type Tag } from '@expense-tracker/domain';
import { useMemo, useState } from 'react';

import { useFormatters } from '../../ui';
import { useReplicaView } from '../account/use-account';

export type ScopeControl = {
  selection: PeriodSelection;
  tag: Tag | undefined;
  onSelectPeriod: (selection: PeriodSelection) => void;
  onSelectTag: (tagId: string | undefined) => void;
};

/** Holds a period, initially the current quarter, and an optional tag. Spread `control` into `ScopePicker`. */
export function useReportScope(): { scope: ReportScope; control: ScopeControl } {
  const { today } = useFormatters();
  const { tags } = useReplicaView();
  const [selection, setSelection] = useState(() => selectPeriod(today, 'quarter'));
  const [selectedTagId, setSelectedTagId] = useState<string>();
  // The selected tag may have been deleted since.
  const tag = tags.find(({ id }) => id === selectedTagId);

  const { from, to } = selection;
  const tagId = tag?.id;
  const scope = useMemo(() => ({ from, to, tagIds: tagId === undefined ? [] : [tagId] }), [from, to, tagId]);
  return { scope, control: { selection, tag, onSelectPeriod: setSelection, onSelectTag: setSelectedTagId } };
}
