import type { Mutation, NewTransaction } from '@expense-tracker/domain';

/** Returns `mutation` without the drafts that the restored server lacks, for which it would reject the transactions. */
export function omitLostDrafts(mutation: Mutation, serverDraftIds: Set<string>): Mutation {
  function omitLostDraft({ draftId, ...transaction }: NewTransaction): NewTransaction {
    return draftId !== undefined && serverDraftIds.has(draftId) ? { ...transaction, draftId } : transaction;
  }

  switch (mutation.type) {
    case 'createTransaction':
      return { ...mutation, payload: omitLostDraft(mutation.payload) };
    case 'createTransactions':
      return { ...mutation, payload: { transactions: mutation.payload.transactions.map(omitLostDraft) } };
    default:
      return mutation;
  }
}
