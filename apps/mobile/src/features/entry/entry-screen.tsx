import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditEntry } from './edit-entry';
import { NewEntry, type NewEntryParameters } from './new-entry';

export function EntryScreen(): ReactNode {
  const { editId, ...parameters } = useLocalSearchParams<NewEntryParameters & { editId?: string }>();
  return editId === undefined ? <NewEntry {...parameters} /> : <EditEntry transactionId={editId} />;
}
