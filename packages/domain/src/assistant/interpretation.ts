import type { Tag } from '../catalog/tag';
import type { CalendarDate } from '../dates/calendar-date';
import type { ExtractionContext } from '../drafts/extraction';
import type { AssistantQuery } from './query';
import type { AssistantReply } from './reply';

export type MerchantName = { key: string; name: string };

export type AssistantContext = Omit<ExtractionContext, 'businessName' | 'merchants'> & {
  tags: Tag[];
  merchants: MerchantName[];
  /** The date of the user's earliest transaction, or null without any. */
  firstDate: CalendarDate | null;
};

/** `previousQuery` is that of the thread's last reply, which a follow-up modifies. */
export type QuestionContext = AssistantContext & { previousQuery: AssistantQuery | null };

/** A query, or the refusal or clarification that replaces it. */
export type Interpretation = { query: AssistantQuery } | { reply: AssistantReply };

/** The JSON body of the model service's `POST /interpret`. */
export type InterpretationRequest = { question: string; context: QuestionContext };
