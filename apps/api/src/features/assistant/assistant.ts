import {
  type AnswerRequest,
  ApiError,
  type AssistantAggregates,
  type AssistantReply,
  type Interpretation,
  type InterpretationRequest,
  type QuestionContext,
} from '@expense-tracker/domain';

import type { ModelServiceClient } from '../../model-service-client';

export type Assistant = {
  interpretQuestion: (question: string, context: QuestionContext) => Promise<Interpretation>;
  /** Writes the reply from `aggregates` alone. */
  answer: (question: string, aggregates: AssistantAggregates) => Promise<AssistantReply>;
};

// A question makes two requests, which together stay within the 30 s of a model call.
const REQUEST_TIMEOUT_MS = 15_000;

export function createModelServiceAssistant(client: ModelServiceClient): Assistant {
  async function sendRequest<Result>(path: string, body: InterpretationRequest | AnswerRequest): Promise<Result> {
    try {
      return await client.postJson<Result>(path, body, AbortSignal.timeout(REQUEST_TIMEOUT_MS));
    } catch (error) {
      throw new ApiError('unavailable', "The assistant isn't available right now. Try again.", { cause: error });
    }
  }

  return {
    interpretQuestion: (question, context) => sendRequest('/interpret', { question, context }),
    answer: (question, aggregates) => sendRequest('/answer', { question, aggregates }),
  };
}
