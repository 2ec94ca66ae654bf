import { buildTransaction } from '@expense-tracker/domain/test';
import { describe, expect, it, vi } from 'vitest';

import { buildProfile, buildPullResponse } from '../../test/build-pull-response';
import { createFakeKeyValueStorage } from '../../test/fake-storage';
import { openReplica } from './replica';

function createReplica(transactions) {
  const storage = createFakeKeyValueStorage();
  const replica = openReplica(storage, buildProfile());
  const page = buildPullResponse({ transactions });
  replica.replaceContents([page], page);
  return { replica, storage };
}

describe('openReplica', () => {
  it('moves a transaction whose date changes to another month', () => {
    const transaction = buildTransaction({ date: '2026-02-28' });
    const { replica } = createReplica([transaction]);

    replica.applyPages([buildPullResponse({ transactions: [{ ...transaction, date: '2026-03-01' }] })]);

    expect(replica.listMonths()).toEqual(['2026-03']);
  });

  it('does not double a row when a page is applied twice', () => {
    const { replica } = createReplica([]);
    const page = buildPullResponse({ transactions: [buildTransaction()] });

    replica.applyPages([page]);
    replica.applyPages([page]);

    expect(replica.getMonthTransactions('2026-03')).toHaveLength(1);
  });

  it('keeps the last version of a row that several pages contain', () => {
    const { replica } = createReplica([]);
    const transaction = buildTransaction();
    const pages = ['first', 'second'].map((note) => buildPullResponse({ transactions: [{ ...transaction, note }] }));

    replica.applyPages(pages);

    expect(replica.getMonthTransactions('2026-03')).toMatchObject([{ note: 'second' }]);
  });

  it('writes a month once for all pages', () => {
    const { replica, storage } = createReplica([]);
    const pages = [buildTransaction(), buildTransaction()].map((row) => buildPullResponse({ transactions: [row] }));
    const setValue = vi.spyOn(storage, 'set');

    replica.applyPages(pages);

    expect(setValue.mock.calls.filter(([key]) => key.endsWith('2026-03'))).toHaveLength(1);
  });

  it('reads only the requested month', () => {
    const { replica, storage } = createReplica(
      ['2026-01-15', '2026-02-15', '2026-03-15'].map((date) => buildTransaction({ date })),
    );
    const getString = vi.spyOn(storage, 'getString');

    replica.getMonthTransactions('2026-02');

    expect(getString).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('2026-02'));
  });

  it('keeps no key of the previous contents after a full download', () => {
    const { replica, storage } = createReplica([buildTransaction()]);
    const emptyPage = buildPullResponse();

    replica.replaceContents([emptyPage], emptyPage);

    expect(storage.getAllKeys()).toEqual(['head']);
  });
});
