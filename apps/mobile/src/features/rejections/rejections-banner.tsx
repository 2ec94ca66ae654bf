import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Banner, Sheet, useFormatters, useSheet } from '../../ui';
import { RejectionCard } from './rejection-card';
import { type Rejection, useRejections } from './use-rejections';

function RejectionList({ rejections }: { rejections: Rejection[] }): ReactNode {
  const { formatCount } = useFormatters();
  const { openSheet, control } = useSheet();
  const message = `${formatCount(rejections.length, 'change')} couldn't be synced`;

  function openTransaction(id: string): void {
    control.onClose();
    router.navigate(`/transaction/${id}`);
  }

  return (
    <>
      <Banner tone="danger" icon={CircleAlert} message={message} onPress={openSheet} />
      <Sheet title="Not synced" {...control}>
        {rejections.map(({ id, transactionId, ...card }) => (
          <RejectionCard
            key={id}
            {...card}
            action={transactionId ? { label: 'Open', onPress: () => openTransaction(transactionId) } : undefined}
          />
        ))}
      </Sheet>
    </>
  );
}

/** Shown while any change is rejected. It opens the list of those changes and their reasons. */
export function RejectionsBanner(): ReactNode {
  const rejections = useRejections();
  return rejections.length > 0 && <RejectionList rejections={rejections} />;
}
