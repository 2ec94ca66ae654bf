import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import type { LocalTransaction } from '../../sync/transaction-overlay';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  IconTile,
  navigateBack,
  Row,
  Screen,
  ScreenHeader,
  showToast,
  tryWrite,
  useSheet,
} from '../../ui';
import { useAccount, useReplicaView } from '../account/use-account';
import { RejectionCard } from '../rejections/rejection-card';
import { DetailAttachment } from './detail-attachment';
import { DetailFields } from './detail-fields';
import { DetailSummary } from './detail-summary';

type TransactionDetailProps = { transaction: LocalTransaction; onRemove: () => void };

function MissingTransaction(): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        illustration={<IconTile icon={Trash} size={72} />}
        title="This transaction is gone"
        message="It was deleted, perhaps on another of your devices."
        action={<Button variant="tonal" label="Go back" onPress={navigateBack} />}
      />
    </Screen>
  );
}

function TransactionDetail({ transaction, onRemove }: TransactionDetailProps): ReactNode {
  const { syncClient } = useAccount();
  const deleteSheet = useSheet();
  const { id, rejections = [] } = transaction;
  const openEditor = (): void => router.navigate({ pathname: '/entry', params: { editId: id } });
  const openDuplicate = (): void => router.navigate({ pathname: '/entry', params: { duplicateId: id } });

  function deleteTransaction(): void {
    syncClient.enqueueMutations({ type: 'deleteTransaction', payload: { id } });
    syncClient.discardRejections(rejections);
    showToast('success', 'Transaction deleted');
    onRemove();
  }

  function discardRejections(): void {
    syncClient.discardRejections(rejections);
    if (rejections.some(({ mutation }) => mutation.type === 'createTransaction')) {
      onRemove();
    }
  }

  const header = <ScreenHeader action={<IconButton icon={Copy} label="Duplicate" onPress={openDuplicate} />} />;
  const footer = (
    <Row gap="gap">
      <Button variant="danger" label="Delete" onPress={deleteSheet.openSheet} />
      <Button isFlexible label="Edit" onPress={openEditor} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <DetailSummary transaction={transaction} />
      {rejections.length > 0 && (
        <RejectionCard
          title="This change couldn't be synced"
          reason={rejections[0]?.error}
          action={{ label: 'Edit', onPress: openEditor }}
          onDiscard={discardRejections}
        />
      )}
      <DetailFields transaction={transaction} />
      <DetailAttachment transaction={transaction} />
      <ConfirmSheet
        {...deleteSheet.control}
        title="Delete this transaction?"
        message="It will be removed from all your devices. This can't be undone."
        confirmLabel="Delete transaction"
        onConfirm={() => tryWrite(deleteTransaction)}
      />
    </Screen>
  );
}

export function DetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A transaction that was removed here stays visible while the screen slides away.
  const [removedTransaction, setRemovedTransaction] = useState<LocalTransaction>();
  const transaction = useReplicaView().findTransaction(id) ?? removedTransaction;

  function leaveScreen(): void {
    setRemovedTransaction(transaction);
    navigateBack();
  }

  return transaction ? <TransactionDetail transaction={transaction} onRemove={leaveScreen} /> : <MissingTransaction />;
}
