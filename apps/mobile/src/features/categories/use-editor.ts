import { useState } from 'react';

import type { SheetControl } from '../../ui';

export type Editor<Entity> = {
  /** The entity last opened. It stays set while its sheet slides away. */
  entity: Entity | null;
  formControl: SheetControl;
  deletionControl: SheetControl;
  openForm: (entity: Entity) => void;
  openDeletion: () => void;
};

/** Holds which category or tag is being edited, and which of its two sheets is open. */
export function useEditor<Entity>(): Editor<Entity> {
  const [entity, setEntity] = useState<Entity | null>(null);
  const [openSheetName, setOpenSheetName] = useState<'form' | 'deletion' | null>(null);
  const onClose = (): void => setOpenSheetName(null);
  return {
    entity,
    formControl: { isOpen: openSheetName === 'form', onClose },
    deletionControl: { isOpen: openSheetName === 'deletion', onClose },
    openForm(openedEntity) {
      setEntity(openedEntity);
      setOpenSheetName('form');
    },
    openDeletion: () => setOpenSheetName('deletion'),
  };
}
