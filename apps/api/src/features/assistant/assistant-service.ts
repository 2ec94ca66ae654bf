import {
  type AssistantContext,
  type AssistantMessage,
  type AssistantQuery,
  assistantQuerySchema,
  type AssistantReply,
  getCalendarDate,
} from '@expense-tracker/domain';
import { invariant } from 'es-toolkit';

import { runAsUser, type UserScope, writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import type { DeviceSettings } from '../../http/device-settings';
import { listCategories } from '../categories/category-repository';
import { getProfile } from '../profile/profile-repository';
import { listTags } from '../tags/tag-repository';
import { computeAggregates } from './compute-aggregates';
import { findFirstDate, listMerchantNames } from './history-queries';
import { findPreviousQuery, insertExchange } from './thread-repository';

async function loadAssistantContext(scope: UserScope, { timeZone, locale }: DeviceSettings): Promise<AssistantContext> {
  const { homeCurrency } = await getProfile(scope);
  return {
    today: getCalendarDate(new Date(), timeZone),
    timeZone,
    locale,
    homeCurrency,
    categories: await listCategories(scope),
    tags: await listTags(scope),
    merchants: await listMerchantNames(scope),
    firstDate: await findFirstDate(scope),
  };
}

/** Replies to `question` and stores both. No SQL transaction is open during a call to the model service. */
export async function askQuestion(
  { assistant, database }: Pick<Dependencies, 'assistant' | 'database'>,
  userId: string,
  question: string,
  deviceSettings: DeviceSettings,
): Promise<AssistantMessage> {
  async function saveReply(reply: AssistantReply, query: AssistantQuery | null): Promise<AssistantMessage> {
    const id = await writeAsUser(database, userId, (scope) => insertExchange(scope, question, reply, query));
    return { id, role: 'assistant', ...reply };
  }

  const { context, previousQuery } = await runAsUser(database, userId, async (scope) => ({
    context: await loadAssistantContext(scope, deviceSettings),
    previousQuery: await findPreviousQuery(scope),
  }));
  const interpretation = await assistant.interpretQuestion(question, { ...context, previousQuery });
  if ('reply' in interpretation) {
    return saveReply(interpretation.reply, null);
  }

  const { query } = interpretation;
  invariant(assistantQuerySchema.isValidSync(query), 'interpretQuestion must return a valid query');
  const aggregates = await runAsUser(database, userId, (scope) => computeAggregates(scope, query, context));
  return saveReply(await assistant.answer(question, aggregates), query);
}
