import { buildDraftFields } from '@expense-tracker/domain/test';
import { describe, expect, it, vi } from 'vitest';

import { advanceClock } from '../../../test/test-clock';
import { hasStoredFile, PDF_BYTES } from '../../../test/test-files';
import { createTestServer } from '../../../test/test-server';
import { buildTransactionPayload, createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();

async function createDraft() {
  const user = await createTestUser(testServer);
  await user.uploadReceipt();
  await testServer.runQueuedJobs();
  const [draft] = await user.listDrafts();
  return { user, draft };
}

describe('saving a draft', () => {
  it('gives the transaction its attachment', async () => {
    const { user, draft } = await createDraft();

    const transaction = await user.createTransaction({ draftId: draft.id });

    expect(transaction).toMatchObject({ source: 'receipt', attachmentId: draft.attachmentId, documentType: 'receipt' });
  });

  it('closes the draft', async () => {
    const { user, draft } = await createDraft();

    await user.createTransaction({ draftId: draft.id });

    expect(await user.listDrafts()).toEqual([]);
  });

  it('is rejected the second time', async () => {
    const { user, draft } = await createDraft();
    await user.createTransaction({ draftId: draft.id });

    const { error } = await user.pushMutation('createTransaction', buildTransactionPayload({ draftId: draft.id }));

    expect(error).toBe('This draft has already been saved');
  });

  it('works after the trial has ended', async () => {
    const { user, draft } = await createDraft();
    await user.expireTrial();

    expect(await user.createTransaction({ draftId: draft.id })).toMatchObject({ source: 'receipt' });
  });

  it("is rejected for another user's draft", async () => {
    const { draft } = await createDraft();
    const otherUser = await createTestUser(testServer);

    const { error } = await otherUser.pushMutation('createTransaction', buildTransactionPayload({ draftId: draft.id }));

    expect(error).toBe("This draft doesn't exist");
  });
});

describe('attachDraft', () => {
  async function attachToNewTransaction(user, draft, overrides = {}) {
    const { id: transactionId } = await user.createTransaction(overrides);
    const result = await user.pushMutation('attachDraft', { transactionId, draftId: draft.id });
    return { transactionId, result };
  }

  it("gives an existing transaction the draft's document", async () => {
    const { user, draft } = await createDraft();

    const { transactionId } = await attachToNewTransaction(user, draft);

    expect(await user.findTransaction(transactionId)).toMatchObject({
      source: 'manual',
      attachmentId: draft.attachmentId,
      documentType: 'receipt',
    });
  });

  it('marks the draft saved', async () => {
    const { user, draft } = await createDraft();

    await attachToNewTransaction(user, draft);

    expect(await user.listDrafts(draft.batchId)).toMatchObject([{ status: 'saved' }]);
  });

  it('deletes the attachment that it replaces', async () => {
    const { user, draft: firstDraft } = await createDraft();
    const [secondDraft] = await user.listDrafts(await user.submitBatch('/extract', PDF_BYTES));

    await attachToNewTransaction(user, secondDraft, { draftId: firstDraft.id });
    await testServer.runQueuedJobs();

    expect(hasStoredFile(testServer, user.id, firstDraft.attachmentId)).toBe(false);
  });

  it('keeps the attachment when the draft has none', async () => {
    const { user, draft: receiptDraft } = await createDraft();
    const [chatDraft] = await user.listDrafts(await user.submitBatch('/extract', { text: 'coffee 4.50' }));

    const { transactionId } = await attachToNewTransaction(user, chatDraft, { draftId: receiptDraft.id });

    expect(await user.findTransaction(transactionId)).toMatchObject({ attachmentId: receiptDraft.attachmentId });
  });

  it('leaves the draft open when the transaction was deleted', async () => {
    const { user, draft } = await createDraft();
    const { id: transactionId } = await user.createTransaction();
    await user.pushMutation('deleteTransaction', { id: transactionId });

    await user.pushMutation('attachDraft', { transactionId, draftId: draft.id });

    expect(await user.listDrafts()).toEqual([draft]);
  });

  it("is rejected for another user's draft", async () => {
    const { draft } = await createDraft();

    const { result } = await attachToNewTransaction(await createTestUser(testServer), draft);

    expect(result.error).toBe("This draft doesn't exist");
  });
});

describe('discarding a draft', () => {
  it.each([
    ['deletes a file that only it references', 1, false],
    ['keeps a file that another draft references', 2, true],
  ])('%s', async (_, draftCount, expectedHasFile) => {
    vi.spyOn(testServer.extractor, 'extract').mockResolvedValue({ drafts: Array(draftCount).fill(buildDraftFields()) });
    const { user, draft } = await createDraft();

    await user.pushMutation('discardDrafts', { draftIds: [draft.id] });
    await testServer.runQueuedJobs();

    expect(hasStoredFile(testServer, user.id, draft.attachmentId)).toBe(expectedHasFile);
  });
});

describe('delete-expired-rows', () => {
  it.each([
    ['keeps', 23, true],
    ['deletes', 25, false],
  ])('%s the file of a draft that failed %i hours ago', async (_, hours, expectedHasFile) => {
    vi.spyOn(testServer.extractor, 'extract').mockRejectedValue(new Error('Connection refused'));
    const { user, draft } = await createDraft();
    advanceClock({ hours });

    await testServer.runScheduledJob('delete-expired-rows');
    await testServer.runQueuedJobs();

    expect(hasStoredFile(testServer, user.id, draft.attachmentId)).toBe(expectedHasFile);
  });

  it('keeps a ready draft', async () => {
    const { user, draft } = await createDraft();
    advanceClock({ days: 30 });

    await testServer.runScheduledJob('delete-expired-rows');

    expect(await user.listDrafts()).toEqual([draft]);
  });
});
