import { buildExtractionContext } from '@expense-tracker/domain/test';

import { parseMessage } from '../src/sentence/parse-message';

/** Parses `message` on Tuesday 2026-03-24 with the home currency EUR. Each draft also has its category's name. */
export function parseDrafts(message, contextOverrides = {}) {
  const context = buildExtractionContext(contextOverrides);
  return parseMessage(message, context).map((draft) => ({
    ...draft,
    category: context.categories.find(({ id }) => id === draft.categoryId)?.name,
  }));
}

/** Returns the only draft of `message`. */
export function parseDraft(message, contextOverrides = {}) {
  const drafts = parseDrafts(message, contextOverrides);
  if (drafts.length !== 1) {
    throw new Error(`expected 1 draft, received ${drafts.length}`);
  }
  return drafts[0];
}
