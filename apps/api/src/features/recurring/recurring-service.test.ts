import { createSchedule } from '@expense-tracker/domain';
import { buildRecurringRule } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { createUserWithRule, listTransactionValues, setToday } from '../../../test/test-rules';
import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';

const testServer = await createTestServer();

function buildScheduleEdit(replacedDate, nextDate) {
  return { schedule: { ...createSchedule('monthly', nextDate), replacedDate } };
}

describe('createRecurringRule', () => {
  it('creates an occurrence that is due at once', async () => {
    const { user } = await createUserWithRule(testServer, { nextDate: '2026-01-15' });

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-01-15']);
  });

  it('keeps one rule when two devices repeat the same transaction', async () => {
    setToday('2026-03-02');
    const user = await createTestUser(testServer);
    const fields = { nextDate: '2026-04-02', firstOccurrence: await user.createTransaction() };
    const firstRule = buildRecurringRule(fields);

    await user.pushMutation('createRecurringRule', firstRule);
    await user.pushMutation('createRecurringRule', buildRecurringRule(fields));

    expect(await user.pullChanges()).toMatchObject({ recurringRules: [{ id: firstRule.id }] });
  });

  it.each([
    [{ amount: '0' }, 'Enter an amount above zero'],
    [{ frequency: 'hourly' }, 'Choose how often it repeats'],
    [{ nextDate: '1990-01-01' }, 'Choose a next date within the coming five years'],
  ])('rejects %j', async (overrides, error) => {
    const { creationResult } = await createUserWithRule(testServer, overrides);

    expect(creationResult).toMatchObject({ status: 'rejected', error });
  });
});

describe('updateRecurringRule', () => {
  it('applies a new amount only to later dates, also when the worker is behind', async () => {
    const { user, updateRule, runWorker } = await createUserWithRule(testServer);
    setToday('2026-02-10');

    await updateRule('2026-02-10', { template: { amount: '1300' } });
    await runWorker('2026-03-01');

    expect(await listTransactionValues(user, 'amount')).toEqual(['1200.00', '1300.00']);
  });

  it('does not fill in the dates of a pause', async () => {
    const { user, updateRule, runWorker } = await createUserWithRule(testServer);
    await updateRule('2026-01-15', { isPaused: true });
    await runWorker('2026-03-10');

    await updateRule('2026-03-10', { isPaused: false });
    await runWorker('2026-04-01');

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-04-01']);
  });

  it('does not repeat the occurrence of the day on which it resumes', async () => {
    const { user, updateRule, runWorker } = await createUserWithRule(testServer);
    await runWorker('2026-02-01');

    await updateRule('2026-02-01', { isPaused: true });
    await updateRule('2026-02-01', { isPaused: false });

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-02-01']);
  });

  it('dates a pause that was queued offline by changedOn', async () => {
    setToday('2026-03-20');
    const user = await createTestUser(testServer);
    const rule = buildRecurringRule({ frequency: 'weekly', nextDate: '2026-03-01' });

    await user.pushMutations([
      { type: 'createRecurringRule', payload: rule },
      { type: 'updateRecurringRule', payload: { id: rule.id, changedOn: '2026-03-03', isPaused: true } },
    ]);

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-03-01']);
  });

  it('continues from a new next date', async () => {
    const { user, updateRule, runWorker } = await createUserWithRule(testServer);

    await updateRule('2026-01-15', buildScheduleEdit('2026-02-01', '2026-02-03'));
    await runWorker('2026-03-05');

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-02-03', '2026-03-03']);
  });

  it('does not repeat an occurrence that was created while its move was queued', async () => {
    const { user, updateRule, runWorker } = await createUserWithRule(testServer);
    await runWorker('2026-02-04');

    await updateRule('2026-01-30', buildScheduleEdit('2026-02-01', '2026-02-03'));
    await runWorker('2026-03-05');

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-02-01', '2026-03-03']);
  });

  it("rejects another user's rule", async () => {
    const { rule } = await createUserWithRule(testServer);
    const otherUser = await createTestUser(testServer);

    const result = await otherUser.pushMutation('updateRecurringRule', { id: rule.id, changedOn: '2026-01-15' });

    expect(result).toMatchObject({ status: 'rejected', error: "This rule doesn't exist" });
  });
});

describe('deleteRecurringRule', () => {
  it('leaves only the earlier occurrences', async () => {
    const { user, rule, runWorker } = await createUserWithRule(testServer);
    await runWorker('2026-02-10');

    await user.pushMutation('deleteRecurringRule', { id: rule.id, changedOn: '2026-02-10' });
    await runWorker('2026-03-01');

    expect(await listTransactionValues(user, 'date')).toEqual(['2026-02-01']);
  });
});

describe('the references of a recurring rule', () => {
  it("follow a deleted category's reassignment", async () => {
    const { user, updateRule } = await createUserWithRule(testServer);
    const [id, replacementId] = await Promise.all(['housing', 'office'].map(user.getCategoryId));
    await updateRule('2026-01-15', { template: { categoryId: id } });

    await user.pushMutation('deleteCategory', { id, replacementId });

    expect(await user.pullChanges()).toMatchObject({ recurringRules: [{ categoryId: replacementId }] });
  });

  it('omit a deleted tag from an occurrence', async () => {
    const { user, updateRule, runWorker } = await createUserWithRule(testServer);
    const { tags } = await user.pullChanges();
    await updateRule('2026-01-15', { template: { tagIds: [tags[0].id] } });

    await user.pushMutation('deleteTag', { id: tags[0].id });
    await runWorker('2026-02-01');

    expect(await listTransactionValues(user, 'tagIds')).toEqual([[]]);
  });
});
