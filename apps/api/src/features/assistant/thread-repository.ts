import { randomUUID } from 'node:crypto';

import type { AssistantMessage, AssistantQuery, AssistantReply } from '@expense-tracker/domain';

import type { UserScope } from '../../database/scope';

const MAX_LISTED_MESSAGES = 200;

/** Returns the id of the stored reply. */
export async function insertExchange(
  { databaseTransaction, userId }: UserScope,
  question: string,
  { text, periodFrom, periodTo, ...details }: AssistantReply,
  query: AssistantQuery | null,
): Promise<string> {
  const replyId = randomUUID();
  await databaseTransaction
    .insertInto('assistantMessages')
    .values([
      { userId, id: randomUUID(), role: 'user', text: question },
      { userId, id: replyId, role: 'assistant', text, periodFrom, periodTo, details, query },
    ])
    .execute();
  return replyId;
}

/** Lists the end of the thread, oldest message first. */
export async function listMessages({ databaseTransaction, userId }: UserScope): Promise<AssistantMessage[]> {
  const rows = await databaseTransaction
    .selectFrom('assistantMessages')
    .select(['id', 'text', 'periodFrom', 'periodTo', 'details'])
    .where('userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_LISTED_MESSAGES)
    .execute();
  return rows
    .toReversed()
    .map(({ details, ...row }) =>
      details ? { role: 'assistant', ...row, ...details } : { role: 'user', id: row.id, text: row.text },
    );
}

export async function findPreviousQuery({ databaseTransaction, userId }: UserScope): Promise<AssistantQuery | null> {
  const row = await databaseTransaction
    .selectFrom('assistantMessages')
    .select('query')
    .where('userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.query ?? null;
}

export async function deleteMessages({ databaseTransaction, userId }: UserScope): Promise<void> {
  await databaseTransaction.deleteFrom('assistantMessages').where('userId', '=', userId).execute();
}
