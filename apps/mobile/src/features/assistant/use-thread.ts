import type { AssistantMessage, AssistantReply } from '@expense-tracker/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../../api/network-error';
import type { Account } from '../../sync/account';
import { requireSync } from '../../sync/require-sync';
import { showToast } from '../../ui';
import { useAccount, useIsOffline } from '../account/use-account';

/** A question with its outcome. It has neither `reply` nor `error` while the reply is awaited. */
export type Exchange = { id: string; question: string; reply?: AssistantReply; error?: Error };

type Thread = {
  exchanges: Exchange[];
  isLoading: boolean;
  hasLoadFailed: boolean;
  /** False while offline or while a request is in flight. */
  canSend: boolean;
  askQuestion: (question: string) => void;
  clearThread: () => void;
  reloadThread: () => void;
};

const THREAD_QUERY_KEY = ['assistant-thread'];

async function fetchExchanges({ api }: Account): Promise<Exchange[]> {
  const { messages } = await api.requestJson<{ messages: AssistantMessage[] }>('GET', '/assistant/messages');
  return messages.flatMap((message, index) =>
    message.role === 'assistant' ? { id: message.id, question: messages[index - 1]?.text ?? '', reply: message } : [],
  );
}

async function sendQuestion({ api, syncClient }: Account, question: string): Promise<Exchange> {
  // The server computes the figures, so it needs every queued write first.
  await requireSync(syncClient);
  const reply = await api.requestJson<AssistantReply & { id: string }>('POST', '/ask', { question });
  AccessibilityInfo.announceForAccessibility(reply.text);
  return { id: reply.id, question, reply };
}

export function useThread(): Thread {
  const account = useAccount();
  const isOffline = useIsOffline();
  const queryClient = useQueryClient();
  const storedThread = useQuery({
    queryKey: THREAD_QUERY_KEY,
    queryFn: () => fetchExchanges(account),
    enabled: !isOffline,
  });
  const askMutation = useMutation({
    mutationFn: (question: string) => sendQuestion(account, question),
    onSuccess: (exchange) =>
      queryClient.setQueryData<Exchange[]>(THREAD_QUERY_KEY, (exchanges = []) => [
        ...exchanges.filter(({ id }) => id !== exchange.id),
        exchange,
      ]),
  });
  const clearMutation = useMutation({
    mutationFn: () => account.api.requestJson('DELETE', '/assistant/messages'),
    onSuccess() {
      askMutation.reset();
      queryClient.setQueryData(THREAD_QUERY_KEY, []);
    },
    onError: (error) => showToast('error', getErrorMessage(error)),
  });

  const { data: storedExchanges } = storedThread;
  const { error } = askMutation;
  const openQuestion = askMutation.isSuccess ? undefined : askMutation.variables;
  const exchanges = useMemo(() => {
    const openExchanges = openQuestion ? [{ id: 'open', question: openQuestion, error: error ?? undefined }] : [];
    return [...(storedExchanges ?? []), ...openExchanges];
  }, [storedExchanges, openQuestion, error]);

  return {
    exchanges,
    isLoading: storedThread.isLoading,
    hasLoadFailed: storedThread.isLoadingError && !isOffline,
    canSend: !isOffline && !storedThread.isLoading && !askMutation.isPending && !clearMutation.isPending,
    askQuestion: askMutation.mutate,
    clearThread: () => clearMutation.mutate(),
    reloadThread: () => void storedThread.refetch(),
  };
}
