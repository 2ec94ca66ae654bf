import type { ReactNode } from 'react';

import { ConfirmSheet, type SheetControl } from '../../ui';

export function DiscardSheet(props: SheetControl & { onConfirm: () => void }): ReactNode {
  return (
    <ConfirmSheet
      title="Discard this draft?"
      message="Nothing is saved, and its file is deleted."
      confirmLabel="Discard draft"
      {...props}
    />
  );
}
