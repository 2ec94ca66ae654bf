import { scaleTaxAmount, type Transaction } from '@expense-tracker/domain';

import { enqueueInChunks } from '../../sync/bulk-mutations';
import { useAccount } from '../account/use-account';
import { createDraftResolver, type ReviewedDraft } from './resolve-draft';

type DraftActions = {
  saveDraft: (draft: ReviewedDraft) => void;
  saveDrafts: (drafts: ReviewedDraft[]) => void;
  /** Adds the document and the tax of `draft` to a saved transaction, instead of creating one. */
  attachDraft: (draft: ReviewedDraft, transaction: Transaction) => void;
  discardDrafts: (drafts: { id: string }[]) => void;
};

/** Each action is queued like any write, so it works offline. */
export function useDraftActions(): DraftActions {
  const { syncClient } = useAccount();

  return {
    saveDraft(draft) {
      syncClient.enqueueMutations({ type: 'createTransaction', payload: createDraftResolver(syncClient)(draft) });
    },
    saveDrafts(drafts) {
      const newTransactions = drafts.map(createDraftResolver(syncClient));
      enqueueInChunks(syncClient, newTransactions, (transactions) => ({
        type: 'createTransactions',
        payload: { transactions },
      }));
    },
    attachDraft({ id: draftId, fields }, { id, amount, currency }) {
      syncClient.enqueueMutations({ type: 'attachDraft', payload: { draftId, transactionId: id } });
      if (fields.taxAmount !== null) {
        const taxAmount = scaleTaxAmount({ amount: fields.amount, taxAmount: fields.taxAmount }, { amount, currency });
        syncClient.enqueueMutations({ type: 'updateTransaction', payload: { id, amount, currency, taxAmount } });
      }
    },
    discardDrafts(drafts) {
      const ids = drafts.map(({ id }) => id);
      enqueueInChunks(syncClient, ids, (draftIds) => ({ type: 'discardDrafts', payload: { draftIds } }));
    },
  };
}
