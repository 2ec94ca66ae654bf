import type { ReactNode } from 'react';

import { Button, Row } from '../../ui';

type EditorButtonsProps = { canDelete: boolean; onDelete: () => void; onSave: () => void };

export function EditorButtons({ canDelete, onDelete, onSave }: EditorButtonsProps): ReactNode {
  return (
    <Row gap="gap">
      {canDelete && <Button variant="danger" label="Delete" onPress={onDelete} />}
      <Button isFlexible label="Save" onPress={onSave} />
    </Row>
  );
}
